// Pushes to closed apps, through a gorush gateway that the operator runs.
import type { IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { ANDROID_CHANNELS, CHIME_FILE } from '@team-inbox/contract';
import { z } from 'zod';
import { exchange, jsonPayload, type Payload } from './graph/exchange';
import { ProviderError } from './messaging';
import type { Push, PushGateway, PushOutcome } from './types';

/** gorush refuses a larger request unless its `max_notification` is raised. */
const BATCH = 100;
/** Keeps a push under the 4 KB that Apple and Google allow. */
const BODY_CHARS = 500;
/** The most that Google takes in one message. */
const TOKENS_PER_NOTIFICATION = 500;

/** `BadDeviceToken` is not among these, since the wrong `production` setting gives it too. */
const DEAD_TOKEN = /\b(Unregistered|ExpiredToken|NotRegistered|Requested entity was not found)\b/i;
const GATEWAY_TIMEOUT = 504;
const REPEAT_ELSEWHERE = [307, 308];
const MAX_REDIRECTS = 3;

const Answer = z.object({
  counts: z.number(),
  logs: z
    .array(z.object({ type: z.string(), token: z.string().default(''), error: z.string().default('') }))
    .nullish(),
});

export interface GatewaySettings {
  url: string;
  /** The operator's word that it answers only after sending. Its answer looks the same either way. */
  sync: boolean;
  iosBundleId: string;
  timeoutMs: number;
}

interface Alike {
  push: Push;
  tokens: string[];
}

/** An alert for a whole pool is then sent a few times, not once for each phone. */
function groupAlike(pushes: Push[]): Alike[] {
  const groups = new Map<string, Alike[]>();
  for (const push of pushes) {
    const { collapseKey, token, badge, body, sound } = push;
    const candidates = groups.get(collapseKey) ?? [];
    const alike = candidates.find(
      ({ push: other, tokens }) =>
        other.badge === badge &&
        other.sound === sound &&
        other.body === body &&
        tokens.length < TOKENS_PER_NOTIFICATION,
    );
    if (alike) alike.tokens.push(token);
    else groups.set(collapseKey, [...candidates, { push, tokens: [token] }]);
  }
  return [...groups.values()].flat();
}

function notificationOf({ push, tokens }: Alike, iosBundleId: string): object {
  const { title, body, data, badge, sound, collapseKey } = push;
  const message = body.slice(0, BODY_CHARS).toWellFormed();
  const common = {
    tokens,
    title,
    message,
    data,
    badge,
    priority: 'high',
    ...(sound && { sound: CHIME_FILE }),
  };
  const notification = {
    tag: collapseKey,
    channel_id: sound ? ANDROID_CHANNELS.loud : ANDROID_CHANNELS.silent,
  };
  // On Android a `topic` would address every subscriber, so only iOS gets one.
  return push.platform === 'ios'
    ? { ...common, platform: 1, topic: iosBundleId, collapse_id: collapseKey }
    : { ...common, platform: 2, android: { priority: 'high', notification } };
}

/** Unless told otherwise, gorush hides both ends of a token behind asterisks. */
function mayBe(token: string, logged: string): boolean {
  return (
    token.length === logged.length && logged.split('').every((sign, at) => sign === '*' || sign === token[at])
  );
}

function readAnswer(
  { counts, logs }: z.infer<typeof Answer>,
  tokens: string[],
  sync: boolean,
): PushOutcome[] {
  if (counts < tokens.length) {
    const error = 'The gateway is not set up for this kind of phone';
    return tokens.map((token) => ({ token, state: 'refused', error }));
  }
  const failed = new Map<string, PushOutcome>();
  for (const { type, token: logged, error } of logs ?? []) {
    if (type !== 'failed-push') continue;
    const named = tokens.filter((token) => mayBe(token, logged));
    const state = named.length === 1 && DEAD_TOKEN.test(error) ? 'dead_token' : 'refused';
    // With no token, a whole notification failed, and it could be any of them.
    for (const token of named.length > 0 ? named : tokens) failed.set(token, { token, state, error });
  }
  return tokens.map((token) => failed.get(token) ?? { token, state: sync ? 'confirmed' : 'unconfirmed' });
}

async function post(url: URL, payload: Payload, timeoutMs: number, redirects = 0): Promise<IncomingMessage> {
  const response = await exchange(url, { method: 'POST', credential: null, payload, timeoutMs, once: true });
  const { statusCode = 0, headers } = response;
  if (!REPEAT_ELSEWHERE.includes(statusCode) || !headers.location || redirects === MAX_REDIRECTS)
    return response;
  response.destroy();
  return post(new URL(headers.location, url), payload, timeoutMs, redirects + 1);
}

export function createPushGateway({ url, sync, iosBundleId, timeoutMs }: GatewaySettings): PushGateway {
  const endpoint = new URL(`${url.replace(/(\/api\/push)?\/*$/, '')}/api/push`);

  async function request(groups: Alike[]): Promise<PushOutcome[]> {
    const tokens = [...new Set(groups.flatMap((group) => group.tokens))];
    const all = (state: PushOutcome['state'], error: string): PushOutcome[] =>
      tokens.map((token) => ({ token, state, error }));
    try {
      const payload = jsonPayload({
        notifications: groups.map((group) => notificationOf(group, iosBundleId)),
      });
      const response = await post(endpoint, payload, timeoutMs);
      const [answer, status = 0] = [await text(response), response.statusCode];
      if (status < 300) return readAnswer(Answer.parse(JSON.parse(answer)), tokens, sync);
      return all(
        status === GATEWAY_TIMEOUT ? 'no_answer' : 'not_sent',
        `The push gateway answered ${status}`,
      );
    } catch (error) {
      return error instanceof ProviderError && error.failure === 'retry'
        ? all(
            'not_sent',
            `The push gateway cannot be reached (${(error.cause as NodeJS.ErrnoException).code ?? 'timed out'})`,
          )
        : all('no_answer', 'The push gateway gave no answer that could be read');
    }
  }

  async function sendInBatches(pushes: Push[]): Promise<PushOutcome[]> {
    const groups = groupAlike(pushes);
    const outcomes: PushOutcome[][] = [];
    for (let start = 0; start < groups.length; start += BATCH)
      outcomes.push(await request(groups.slice(start, start + BATCH)));
    return outcomes.flat();
  }

  return {
    async send(pushes) {
      // A platform that is switched off only lowers `counts`, so each gets requests of its own.
      const platforms = ['ios', 'android'].map((platform) =>
        pushes.filter((push) => push.platform === platform),
      );
      return (await Promise.all(platforms.map(sendInBatches))).flat();
    },
  };
}

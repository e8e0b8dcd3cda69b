// A push gateway that speaks gorush's API, answers as gorush does, and only records.
import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

const KEPT_PUSHES = 50_000;
const HIDDEN_CHARS = 10;

const notification = z.looseObject({
  tokens: z.array(z.string().min(1)).min(1).max(500),
  platform: z.literal([1, 2]),
  title: z.string().default(''),
  message: z.string().default(''),
  data: z.record(z.string(), z.string()).default({}),
  badge: z.number().int().optional(),
});
const pushRequest = z.object({ notifications: z.array(notification).min(1).max(100) });

export type RecordedPush = z.infer<typeof notification>;

export interface PushStandin {
  /** What reached a phone: oldest first, and one for each token. */
  pushes: RecordedPush[];
  /** `failing` answers 500. `dead` never answers, and `slow` sends but never answers. */
  mode: 'working' | 'failing' | 'dead' | 'slow';
  /** gorush's `core.sync`. Without it, the answer lists no failures. */
  sync: boolean;
  /** gorush's `log.hide_token`. */
  hideToken: boolean;
  /** 1 is iOS and 2 is Android. The other's pushes are dropped, and only lower `counts`. */
  platforms: (1 | 2)[];
  /** Apple's or Google's error for these tokens, such as `Unregistered`. */
  refusals: Map<string, string>;
  /** Fails whole Android notifications, as bad credentials do. */
  androidError: string | null;
  /** Cuts off the requests that it has not answered. */
  hangUp(): void;
}

function masked(token: string): string {
  const hidden = '*'.repeat(HIDDEN_CHARS);
  return token.length < 2 * HIDDEN_CHARS
    ? '*'.repeat(token.length)
    : `${hidden}${token.slice(HIDDEN_CHARS, -HIDDEN_CHARS)}${hidden}`;
}

/** Returns its failures, as gorush logs them. */
function deliver(gateway: PushStandin, sent: RecordedPush): object[] {
  const failure = { type: 'failed-push', platform: sent.platform === 1 ? 'ios' : 'android' };
  if (sent.platform === 2 && gateway.androidError)
    return [{ ...failure, token: '', error: gateway.androidError }];
  return sent.tokens.flatMap((token) => {
    const error = gateway.refusals.get(token);
    if (error) return { ...failure, token: gateway.hideToken ? masked(token) : token, error };
    if (gateway.pushes.push({ ...sent, tokens: [token] }) > KEPT_PUSHES)
      gateway.pushes.splice(0, KEPT_PUSHES / 2);
    return [];
  });
}

export function servePush(app: FastifyInstance): PushStandin {
  const unanswered: Socket[] = [];
  const gateway: PushStandin = {
    pushes: [],
    mode: 'working',
    sync: true,
    hideToken: true,
    platforms: [1, 2],
    refusals: new Map(),
    androidError: null,
    hangUp() {
      for (const socket of unanswered.splice(0)) socket.destroy();
    },
  };
  app.post('/push/api/push', async (request, reply) => {
    if (gateway.mode === 'failing') return reply.code(500).send({ code: 500, message: 'Failed on request' });
    const { data, error } = pushRequest.safeParse(request.body);
    if (error) return reply.code(400).send({ code: 400, message: z.prettifyError(error) });
    const enabled = data.notifications.filter(({ platform }) => gateway.platforms.includes(platform));
    const logs = gateway.mode === 'dead' ? [] : enabled.flatMap((sent) => deliver(gateway, sent));
    if (gateway.mode !== 'working') {
      unanswered.push(request.socket);
      return reply.hijack();
    }
    const counts = enabled.reduce((sum, { tokens, topic }) => sum + tokens.length + (topic ? 1 : 0), 0);
    return { success: 'ok', counts, logs: gateway.sync ? logs : [] };
  });
  return gateway;
}

// Pushes to closed apps, through a gorush gateway that the operator runs.
import type { Push, PushGateway } from './types';

const TIMEOUT_MS = 3000;
/** gorush refuses a larger request unless its `max_notification` is raised. */
const BATCH = 100;
/** Keeps a push under the 4 KB that Apple and Google allow. */
const BODY_CHARS = 500;
/** The most that Google takes in one message. */
const TOKENS_PER_NOTIFICATION = 500;

interface Alike {
  push: Push;
  tokens: string[];
}

/** An alert for a whole pool is then sent a few times, not once for each phone. */
function groupAlike(pushes: Push[]): Alike[] {
  const groups = new Map<string, Alike[]>();
  for (const push of pushes) {
    const { collapseKey, token, platform, badge, body } = push;
    const candidates = groups.get(collapseKey) ?? [];
    const alike = candidates.find(
      ({ push: other, tokens }) =>
        other.badge === badge &&
        other.platform === platform &&
        other.body === body &&
        tokens.length < TOKENS_PER_NOTIFICATION,
    );
    if (alike) alike.tokens.push(token);
    else groups.set(collapseKey, [...candidates, { push, tokens: [token] }]);
  }
  return [...groups.values()].flat();
}

function notificationOf({ push, tokens }: Alike, iosBundleId: string): object {
  const { title, body, data, badge, collapseKey } = push;
  const message = body.slice(0, BODY_CHARS).toWellFormed();
  const common = { tokens, title, message, data, badge, priority: 'high' };
  // On Android a `topic` would address every subscriber, so only iOS gets one.
  return push.platform === 'ios'
    ? { ...common, platform: 1, topic: iosBundleId, collapse_id: collapseKey, sound: 'default' }
    : { ...common, platform: 2, android: { priority: 'high', notification: { tag: collapseKey } } };
}

export function createPushGateway(gatewayUrl: string, iosBundleId: string): PushGateway {
  const url = `${gatewayUrl.replace(/(\/api\/push)?\/*$/, '')}/api/push`;
  return {
    async send(pushes) {
      const groups = groupAlike(pushes);
      for (let start = 0; start < groups.length; start += BATCH) {
        const notifications = groups
          .slice(start, start + BATCH)
          .map((group) => notificationOf(group, iosBundleId));
        const response = await fetch(url, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify({ notifications }),
          signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        await response.arrayBuffer();
        if (!response.ok) throw new Error(`The push gateway answered ${response.status}`);
      }
    },
  };
}

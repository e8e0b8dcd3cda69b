// Pushes to closed apps, through a gorush gateway that the operator runs.
import type { Push, PushGateway } from './types';

const TIMEOUT_MS = 3000;
/** gorush refuses a larger request unless its `max_notification` is raised. */
const BATCH = 100;
/** Keeps a push under the 4 KB that Apple and Google allow. */
const BODY_CHARS = 500;

function notificationOf(push: Push, iosBundleId: string): object {
  const { token, title, body, data, badge, collapseKey } = push;
  const message = body.slice(0, BODY_CHARS).toWellFormed();
  const common = { tokens: [token], title, message, data, badge, priority: 'high' };
  // On Android a `topic` would address every subscriber, so only iOS gets one.
  return push.platform === 'ios'
    ? { ...common, platform: 1, topic: iosBundleId, collapse_id: collapseKey, sound: 'default' }
    : { ...common, platform: 2, android: { priority: 'high', notification: { tag: collapseKey } } };
}

export function createPushGateway(gatewayUrl: string, iosBundleId: string): PushGateway {
  const url = `${gatewayUrl.replace(/(\/api\/push)?\/*$/, '')}/api/push`;
  return {
    async send(pushes) {
      for (let start = 0; start < pushes.length; start += BATCH) {
        const notifications = pushes
          .slice(start, start + BATCH)
          .map((push) => notificationOf(push, iosBundleId));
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

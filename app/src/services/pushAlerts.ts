// Decides which notification events become a push on this device, and when one is withdrawn.
import { pushText } from '@team-inbox/contract';
import type { Client } from '../client/createClient';
import { throttle } from '../realtime/timing';
import { listedNotifications, watchedChatId } from '../stores/views';
import type { Notifier, PushPayload, PushService } from './pushTypes';

const SHOW_EVERY_MS = 1000;
/** More than this at once, as after a catch-up, become one summary. */
const MAX_AT_ONCE = 3;
const SUMMARY_ID = 'summary';

export interface AlertOutlets extends Pick<PushService, 'send'>, Pick<Notifier, 'keepOnly' | 'setBadge'> {
  summaryTitle(count: number): string;
}

export function followAlerts({ store, sync, faults }: Client, outlets: AlertOutlets): void {
  const fresh = new Set<string>();

  const announce = throttle(() => {
    const state = store.getState();
    const { me } = state;
    const listed = listedNotifications(state);
    const pushes = listed.flatMap((alert): PushPayload[] => {
      const text = me && fresh.has(alert.id) && pushText(alert, me);
      const onScreen = alert.conversation_id !== null && alert.conversation_id === watchedChatId(state);
      return text && !onScreen ? [{ id: alert.id, conversationId: alert.conversation_id, ...text }] : [];
    });
    fresh.clear();
    if (!me) return;
    const summary = {
      id: SUMMARY_ID,
      conversationId: null,
      title: outlets.summaryTitle(listed.length),
      body: '',
    };
    for (const push of pushes.length > MAX_AT_ONCE ? [summary] : pushes.reverse()) {
      outlets.send(me.id, push).catch(faults.emit);
    }
  }, SHOW_EVERY_MS);

  const tidy = throttle(() => {
    const ids = new Set(listedNotifications(store.getState()).map(({ id }) => id));
    outlets.setBadge(ids.size).catch(faults.emit);
    outlets.keepOnly(ids.size > 0 ? ids.add(SUMMARY_ID) : ids).catch(faults.emit);
  }, SHOW_EVERY_MS);

  sync.events.listen((events, before) => {
    for (const event of events) {
      if (event.type !== 'notification.updated') continue;
      const known = before.notifications.get(event.data.id);
      // The answer to "send a test" may have brought that very change here first.
      if (!known || event.data.at > known.at || (event.data.kind === 'test' && event.data.seq === known.seq))
        fresh.add(event.data.id);
    }
    if (fresh.size > 0) announce();
  });

  store.subscribe((state, previous) => {
    if (state.accountStatus === 'loading') return;
    // Until the first connection the cache may lack what a gateway has pushed since.
    if (state.accountStatus === 'member' && state.syncCount === 0) return;
    const changed = state.notifications !== previous.notifications || state.me !== previous.me;
    if (changed || state.accountStatus !== previous.accountStatus) tidy();
  });
}

// Decides which alerts this device announces, which of them sound, and when one is withdrawn. It sets no timers,
// since Android suspends them behind other apps and browsers slow them in a hidden tab.
import { alertTarget, DIGEST_ID, type Notification, pushText } from '@team-inbox/contract';
import type { Client } from '../client/createClient';
import { t } from '../locales';
import type { AppState } from '../stores/state';
import { listedNotifications, watchedChatId } from '../stores/views';
import { alertBanner } from './alertBanner';
import type { Notifier, PushPayload, PushService } from './pushTypes';

/** Alerts that follow each other this closely are one rush, with one sound. One that goes on sounds again. */
const RUSH = { gapMs: 2500, longestMs: 30_000 };
/** Past this many in one rush, the rest share one system notification. */
const MAX_SEPARATE = 5;

export type AlertOutlets = Pick<PushService, 'send'> & Pick<Notifier, 'serve' | 'keepOnly' | 'setBadge'>;

type Alert = Pick<Notification, 'id' | 'kind' | 'title' | 'body' | 'silent' | 'conversation_id' | 'position'>;

function digest(title: string): Alert {
  return {
    id: DIGEST_ID,
    kind: 'summary',
    title,
    body: '',
    silent: false,
    conversation_id: null,
    position: null,
  };
}

function toPushes(state: AppState, alerts: Alert[]): PushPayload[] {
  return alerts.flatMap((alert) => {
    const text = state.me && pushText(alert, state.me);
    const onScreen = alert.conversation_id !== null && alert.conversation_id === watchedChatId(state);
    return text && !onScreen ? { id: alert.id, kind: alert.kind, target: alertTarget(alert), ...text } : [];
  });
}

/** Oldest first. */
function listedAmong(state: AppState, ids: ReadonlySet<string>): Alert[] {
  return listedNotifications(state)
    .filter(({ id }) => ids.has(id))
    .reverse();
}

export function followAlerts({ store, sync, faults }: Client, outlets: AlertOutlets): void {
  const fresh = new Set<string>();
  /** Those that came while the app was behind and that the system did not show. */
  const unshown = new Set<string>();
  let inheritedChats = 0;
  let rush = { from: 0, last: 0, ids: new Set<string>() };
  let standing: ReadonlySet<string> = new Set();
  let turn: Promise<unknown> = Promise.resolve();

  /** The system's calls go one at a time, or a withdrawal could overtake what it withdraws. */
  function inTurn(work: () => Promise<unknown>): void {
    turn = turn.then(work).catch(faults.emit);
  }

  function joinRush(pushes: PushPayload[]): { isNew: boolean } {
    const now = Date.now();
    const isOver = Math.abs(now - rush.last) > RUSH.gapMs || now - rush.from > RUSH.longestMs;
    const isNew = isOver || pushes.some(({ kind }) => kind === 'test');
    if (isNew) rush = { from: now, last: now, ids: new Set() };
    rush.last = now;
    for (const { id } of pushes) rush.ids.add(id);
    return { isNew };
  }

  function announce(state: AppState): void {
    const { me, inFront } = state;
    // Until routing has loaded, nothing is listed.
    if (!me || !state.routing || fresh.size + inheritedChats === 0) return;
    const inherited =
      inheritedChats > 0 ? [digest(t('notifications.inherited', { count: inheritedChats }))] : [];
    const pushes = toPushes(state, [...inherited, ...listedAmong(state, fresh)]);
    fresh.clear();
    inheritedChats = 0;
    if (pushes.length === 0) return;

    const { isNew } = joinRush(pushes);
    if (inFront) alertBanner.show(pushes, isNew);
    const summary = digest(t('notifications.waiting', { count: listedNotifications(state).length }));
    const separate = rush.ids.size > MAX_SEPARATE ? toPushes(state, [summary]) : pushes;
    inTurn(async () => {
      let isShown = inFront;
      for (const push of separate) {
        const sound = isNew && push === separate.at(-1) && me.preferences.sound !== false;
        if (await outlets.send(me.id, { ...push, sound })) isShown = true;
      }
      if (isShown) sync.send({ type: 'shown' });
      else for (const { id } of pushes) unshown.add(id);
    });
  }

  function showWhatWasMissed(state: AppState): void {
    const pushes = toPushes(state, listedAmong(state, unshown));
    unshown.clear();
    if (pushes.length === 0) return;
    alertBanner.show(pushes, true);
    sync.send({ type: 'shown' });
  }

  /** `afresh` is for when a gateway may have changed what the system shows. */
  function tidy(state: AppState, afresh: boolean): void {
    const before = standing;
    const ids = new Set(listedNotifications(state).map(({ id }) => id));
    standing = ids;
    if (afresh || ids.size !== before.size) inTurn(() => outlets.setBadge(ids.size));
    if (!afresh && [...before].every((id) => ids.has(id))) return;
    const kept = ids.size > 0 ? new Set([...ids, DIGEST_ID]) : ids;
    for (const id of unshown) if (!ids.has(id)) unshown.delete(id);
    alertBanner.keepOnly(({ id }) => kept.has(id));
    inTurn(() => outlets.keepOnly(kept));
  }

  sync.events.listen((events, before) => {
    for (const { type, data } of events) {
      if (type === 'notifications.inherited')
        inheritedChats = data.chats[before.me?.id ?? ''] ?? inheritedChats;
      if (type === 'notification.updated' && data.at > (before.notifications.get(data.id)?.at ?? ''))
        fresh.add(data.id);
    }
    announce(store.getState());
  });

  store.subscribe((state, previous) => {
    const memberId = state.me?.id ?? null;
    const isOtherMember = memberId !== (previous.me?.id ?? null);
    const hasLeft = isOtherMember
      ? previous.me !== null
      : !memberId && state.accountStatus !== previous.accountStatus;
    const hasConnected = state.syncCount > previous.syncCount;
    const mayDiffer = (['notifications', 'me', 'members', 'routing'] as const).some(
      (key) => state[key] !== previous[key],
    );
    // Until the first connection the cache may lack what a gateway has pushed since.
    if (hasLeft || hasConnected || (mayDiffer && state.syncCount > 0)) tidy(state, hasLeft || hasConnected);
    if (state.chatOnScreen !== previous.chatOnScreen)
      alertBanner.keepOnly(({ target }) => target.conversation_id !== state.chatOnScreen);
    if (isOtherMember) inTurn(() => outlets.serve(memberId));
    if (state.inFront && !previous.inFront) showWhatWasMissed(state);
    announce(state);
  });
}

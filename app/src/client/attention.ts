// What follows from a chat being on screen: read marks, presence and typing.
import { alertTarget, api, type Conversation } from '@team-inbox/contract';
import type { LocalRead } from '../stores/slices/inbox';
import type { AppState } from '../stores/state';
import { listedNotifications, watchedChatId } from '../stores/views';
import type { Context } from './context';
import type { Sync } from './sync';

const TYPING_REPEAT_MS = 2500;
const TYPING_LAPSE_MS = 4000;

export interface Attention {
  /** Says that the chat is on screen, until the returned function is called. */
  show(chatId: string): () => void;
  /** Call with true on every keystroke. It lapses by itself. */
  setTyping(typing: boolean): void;
  /** Says that whatever is unread in the chat, as it is now, has been in view. Until then it stays unread. */
  caughtUp(chatId: string): void;
  /** The chat's `seq` as the member knows it. On screen, what has arrived out of view is left out. */
  seenSeq(chatId: string): number | undefined;
  markRead(chatId: string): void;
  forgetLocalRead(chatId: string): void;
}

function alertsAbout(state: AppState, chatId: string): string[] {
  return listedNotifications(state)
    .filter((alert) => alert.conversation_id === chatId)
    .map((alert) => alert.at);
}

function hasAlerts(state: AppState, chat: Conversation): boolean {
  const isNewToMe = chat.new_to_assignee && chat.assignee_id === state.me?.id;
  // Only the server knows whether an alert about several chats counts this one.
  const mayBeCounted = listedNotifications(state).some((alert) => alertTarget(alert).group_id);
  return isNewToMe || mayBeCounted || alertsAbout(state, chat.id).length > 0;
}

export function createAttention({ store, call }: Context, sync: Sync): Attention {
  const caughtUpWith = new WeakSet<Conversation>();
  let seenOnScreen: Conversation | undefined;
  let lastSeen = '';
  let typingSentAt = 0;
  let typingLapse: ReturnType<typeof setTimeout> | undefined;

  function setLocalRead(chatId: string, read: LocalRead | null): void {
    const localReads = new Map(store.getState().localReads);
    if (read) localReads.set(chatId, read);
    else if (!localReads.delete(chatId)) return;
    store.setState({ localReads });
  }

  function tellServer({ id: chatId, seq }: Conversation): void {
    const read = store.getState().localReads.get(chatId);
    call(api.markRead, { params: { id: chatId }, query: { seen_seq: seq } }).then(
      () => store.getState().localReads.get(chatId) === read && setLocalRead(chatId, null),
      // It stays owed, and goes on the next connection.
      () => {},
    );
  }

  function markRead(chatId: string): void {
    const state = store.getState();
    const chat = state.chats.get(chatId);
    if (!chat || (chat.unread_count === 0 && !hasAlerts(state, chat))) return;
    const owed = !state.preferences.incognito;
    // If this fails the alerts stay, and opening the chat tries again.
    if (!owed && hasAlerts(state, chat))
      call(api.markSeen, { params: { id: chatId }, query: { seen_seq: chat.seq } }).catch(() => {});
    if (!owed && chat.unread_count === 0) return;
    const unreadFrom = chat.preview && `${chat.preview.position}~`;
    setLocalRead(chatId, { count: chat.unread_count, lastInboundAt: chat.last_inbound_at, unreadFrom, owed });
    if (owed) tellServer(chat);
  }

  /** A mark made offline is not sent if more has arrived since: nobody has read that. */
  function settleOwedReads({ localReads, chats, preferences }: AppState): void {
    if (preferences.incognito) return;
    for (const [id, read] of localReads) {
      const chat = chats.get(id);
      const nothingSince = chat?.unread_count === read.count && chat.last_inbound_at === read.lastInboundAt;
      if (read.owed && nothingSince) tellServer(chat);
    }
  }

  /** A count with no message behind it is no news, so that "Mark unread" holds while the chat stays open. */
  function readWhatIsNew(state: AppState): void {
    const chat = state.chats.get(watchedChatId(state) ?? '');
    if (!chat || !caughtUpWith.has(chat)) return;
    const seen = JSON.stringify([
      chat.last_inbound_at,
      chat.unread_from && chat.unread_count,
      chat.preview?.message_id,
      chat.assignment_version,
      alertsAbout(state, chat.id),
      state.preferences.incognito,
    ]);
    if (seen === lastSeen) return;
    lastSeen = seen;
    markRead(chat.id);
  }

  function sendPresence(typing: boolean): void {
    const state = store.getState();
    clearTimeout(typingLapse);
    typingSentAt = typing ? Date.now() : 0;
    const hidden = state.preferences.incognito;
    sync.send({ type: 'presence', conversation_id: watchedChatId(state), typing, hidden });
  }

  store.subscribe((state, previous) => {
    const connected = state.syncCount > previous.syncCount;
    const moved = watchedChatId(state) !== watchedChatId(previous);
    const incognitoChanged = state.preferences.incognito !== previous.preferences.incognito;
    if (moved || ((connected || incognitoChanged) && watchedChatId(state))) sendPresence(false);
    if (connected) settleOwedReads(state);
    if (moved) lastSeen = '';
    const recordsChanged = state.chats !== previous.chats || state.notifications !== previous.notifications;
    if (moved || incognitoChanged || recordsChanged) readWhatIsNew(store.getState());
  });

  return {
    markRead,
    forgetLocalRead: (chatId) => setLocalRead(chatId, null),
    seenSeq(chatId) {
      const { chats, chatOnScreen } = store.getState();
      return ((chatOnScreen === chatId && seenOnScreen) || chats.get(chatId))?.seq;
    },
    caughtUp(chatId) {
      const chat = store.getState().chats.get(chatId);
      if (store.getState().chatOnScreen === chatId) seenOnScreen = chat;
      if (!chat || caughtUpWith.has(chat)) return;
      caughtUpWith.add(chat);
      readWhatIsNew(store.getState());
    },
    show(chatId) {
      seenOnScreen = store.getState().chats.get(chatId);
      store.setState({ chatOnScreen: chatId });
      return () => {
        if (store.getState().chatOnScreen === chatId) store.setState({ chatOnScreen: null });
      };
    },
    setTyping(typing) {
      if (typing ? Date.now() - typingSentAt > TYPING_REPEAT_MS : typingSentAt > 0) sendPresence(typing);
      clearTimeout(typingLapse);
      if (typing) typingLapse = setTimeout(() => sendPresence(false), TYPING_LAPSE_MS);
    },
  };
}

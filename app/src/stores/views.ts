// What screens show, worked out from the state. Pure, and stable while their inputs are.
import {
  arrivalOf,
  type Conversation,
  type InboxFilter,
  inboxSortKey,
  isListedFor,
  matchesInboxFilter,
  type Notification,
} from '@team-inbox/contract';
import { filterKey } from './slices/inbox';
import type { AppState } from './state';

/** A selector that recomputes only when one of its inputs has changed. */
export function derived<const Inputs extends readonly unknown[], Result>(
  inputs: (state: AppState) => Inputs,
  compute: (...inputs: Inputs) => Result,
): (state: AppState) => Result {
  let last: { inputs: Inputs; result: Result } | undefined;
  return (state) => {
    const now = inputs(state);
    if (!last || now.some((input, index) => input !== last?.inputs[index])) {
      last = { inputs: now, result: compute(...now) };
    }
    return last.result;
  };
}

/** The chats that differ from the server's copy, by a guess or by having been read only here. */
const adjustedChats = derived(
  (state) => [state.chats, state.guesses, state.localReads],
  (chats, guesses, localReads) => {
    const adjusted = new Map<string, Conversation>();
    for (const [id, read] of localReads) {
      const chat = chats.get(id);
      if (!chat?.unread_count) continue;
      const atLeast = chat.last_inbound_at === read.lastInboundAt ? 0 : 1;
      const unread_count = Math.max(atLeast, chat.unread_count - read.count);
      const isAhead = arrivalOf(read.unreadFrom ?? '') > arrivalOf(chat.unread_from ?? '');
      adjusted.set(id, { ...chat, unread_count, unread_from: isAhead ? read.unreadFrom : chat.unread_from });
    }
    for (const { chatId, patch } of guesses) {
      const chat = adjusted.get(chatId) ?? chats.get(chatId);
      if (chat) adjusted.set(chatId, { ...chat, ...patch });
    }
    return adjusted;
  },
);

export function shownChat(state: AppState, id: string): Conversation | undefined {
  return adjustedChats(state).get(id) ?? state.chats.get(id);
}

/** The order of `inboxSortKey`, without building a key for each comparison. */
export function newestFirst(a: Conversation, b: Conversation): number {
  if (a.last_message_at === b.last_message_at) return a.id < b.id ? 1 : -1;
  return (a.last_message_at ?? '') < (b.last_message_at ?? '') ? 1 : -1;
}

function highestKeyFirst(chats: Conversation[], keyOf: (chat: Conversation) => string): typeof newestFirst {
  const keys = new Map(chats.map((chat) => [chat, keyOf(chat)]));
  return (a, b) => ((keys.get(a) ?? '') < (keys.get(b) ?? '') ? 1 : -1);
}

/** A filter's chats, cut where its loaded pages end. Before its first page: whatever is held. */
export function listSelector(filter: InboxFilter): (state: AppState) => Conversation[] {
  const key = filterKey(filter);
  return derived(
    (state) => [state.chats, adjustedChats(state), state.lists.get(key)?.floor ?? '', state.me?.id ?? ''],
    (chats, adjusted, floor, memberId) => {
      const list: Conversation[] = [];
      for (const stored of chats.values()) {
        const chat = adjusted.get(stored.id) ?? stored;
        if (matchesInboxFilter(chat, filter, memberId)) list.push(chat);
      }
      const keyOf = (chat: Conversation): string => inboxSortKey(chat, filter.sort);
      list.sort(filter.sort === 'waiting' ? highestKeyFirst(list, keyOf) : newestFirst);
      return list.slice(0, list.findLastIndex((chat) => keyOf(chat) >= floor) + 1);
    },
  );
}

/** Newest first. */
export const listedNotifications: (state: AppState) => Notification[] = derived(
  (state) => [state.notifications, state.me, state.members, state.routing],
  (notifications, me, members, routing) =>
    me && routing
      ? [...notifications.values()]
          .filter((notification) => isListedFor(notification, me, { members, routing }))
          .sort((a, b) => (a.at === b.at ? b.seq - a.seq : a.at < b.at ? 1 : -1))
      : [],
);

/** The chat that the member can see right now. */
export function watchedChatId(state: AppState): string | null {
  return state.inFront ? state.chatOnScreen : null;
}

// Bounds what is held, in memory and in the cache, without leaving a gap in any list or thread.
import { type Conversation, inboxSortKey, matchesInboxFilter } from '@team-inbox/contract';
import { holdsContent } from '../stores/draftEdits';
import type { InboxSlice, LoadedList } from '../stores/slices/inbox';
import { itemsInRange, quotedMessage, type Thread } from '../stores/slices/threads';
import type { AppState } from '../stores/state';
import { newestFirst } from '../stores/views';

/** Keeps the top of the most recent lists, and every chat with a thread or something unsent. */
export function trimChats(
  state: AppState,
  chatsPerList: number,
  maxLists: number,
): Pick<InboxSlice, 'chats' | 'contacts' | 'lists'> {
  const sorted = [...state.chats.values()].sort(newestFirst);
  const chats = new Map<string, Conversation>();
  const lists = new Map<string, LoadedList>();

  for (const [key, list] of [...state.lists].slice(-maxLists)) {
    let { floor } = list;
    let room = chatsPerList;
    for (const chat of sorted) {
      if (!matchesInboxFilter(chat, list.filter, state.me?.id ?? '')) continue;
      if (floor !== null && inboxSortKey(chat) < floor) break;
      chats.set(chat.id, chat);
      room -= 1;
      if (room === 0) floor = inboxSortKey(chat);
    }
    lists.set(key, { ...list, floor });
  }

  const unsent = state.outbox.map((entry) => entry.conversation_id);
  const drafted = [...state.drafts].flatMap(([id, draft]) => (holdsContent(draft) ? id : []));
  for (const id of [...state.threads.keys(), ...drafted, ...unsent]) {
    const chat = state.chats.get(id);
    if (chat) chats.set(id, chat);
  }
  const contacts = new Map([...chats.values()].map(({ contact }) => [contact.id, contact]));
  return { chats, contacts, lists };
}

/** The newest rows of a thread's range. */
export function trimThread(thread: Thread, maxItems: number): Thread {
  const all = itemsInRange(thread);
  const items = all.slice(-maxItems);
  const oldest = items[0]?.data.position;
  if (!thread.range || oldest === undefined || items.length === all.length) return { ...thread, items };
  const quoted: Record<string, Thread['quoted'][string]> = {};
  for (const item of items) {
    const id = item.type === 'message' ? item.data.meta.reply_to_id : undefined;
    const source = id === undefined ? undefined : quotedMessage(thread, id);
    if (source) quoted[source.id] = source;
  }
  return { items, range: { ...thread.range, from: oldest }, quoted };
}

// The order of a scrolled list. What happens above the rows in view waits until the list is back at its top.
import { type Conversation, type InboxFilter, inboxSortKey } from '@team-inbox/contract';
import { newestFirst } from './views';

export interface InView {
  startIndex: number;
  endIndex: number;
}

function longestWaitFirst(a: Conversation, b: Conversation): number {
  return inboxSortKey(a, 'waiting') < inboxSortKey(b, 'waiting') ? 1 : -1;
}

/**
 * Rows above the view stay as they are, and a row in view keeps its place when a message would lift it. The
 * result holds old copies of those chats, for their order alone: each row reads its chat from the store.
 */
export function steadyOrder(
  shown: readonly Conversation[],
  live: readonly Conversation[],
  { startIndex, endIndex }: InView,
  exists: (chatId: string) => boolean,
  sort?: InboxFilter['sort'],
): readonly Conversation[] {
  const order = sort === 'waiting' ? longestWaitFirst : newestFirst;
  const above = shown.slice(0, Math.max(0, startIndex)).filter(({ id }) => exists(id));
  const edge = above.at(-1);
  if (!edge) return live;
  const aboveIds = new Set(above.map(({ id }) => id));
  const inView = new Map(shown.slice(startIndex, endIndex + 1).map((chat) => [chat.id, chat]));
  const rest = live
    .map((chat) => inView.get(chat.id) ?? chat)
    .filter((chat) => order(chat, edge) > 0 && !aboveIds.has(chat.id));
  return [...above, ...rest.sort(order)];
}

// Which chats a list holds and in what order. The server's SQL gives the same answer.
import type { z } from 'zod';
import type { inboxFilterQuery } from '../calls/conversations';
import type { Conversation } from '../records/conversations';

export type InboxFilter = z.output<typeof inboxFilterQuery>;

export function matchesInboxFilter(chat: Conversation, filter: InboxFilter, memberId: string): boolean {
  const status = filter.status ?? 'open';
  const assignee = filter.assignee === 'me' ? memberId : filter.assignee;
  return (
    chat.last_message_at !== null &&
    (status === 'any' || chat.status === status) &&
    (assignee === undefined || (chat.assignee_id ?? 'unassigned') === assignee) &&
    (filter.channel_id === undefined || chat.channel_id === filter.channel_id) &&
    (filter.unread === undefined || chat.unread_count > 0 === filter.unread) &&
    (filter.is_group === undefined || chat.is_group === filter.is_group) &&
    (filter.needs_reply === undefined || (chat.waiting_since !== null) === filter.needs_reply) &&
    (!filter.tags?.length || filter.tags.some((tag) => chat.contact.tags.includes(tag)))
  );
}

/** Lists run from the highest key down, and a page's `next_cursor` is the key of its last chat. */
export function inboxSortKey(chat: Pick<Conversation, 'last_message_at' | 'id'>): string {
  return `${chat.last_message_at}_${chat.id}`;
}

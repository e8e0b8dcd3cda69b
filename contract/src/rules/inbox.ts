// Which chats a list holds and in what order. The server's SQL gives the same answer.
import type { z } from 'zod';
import type { inboxFilterQuery } from '../calls/conversations';
import type { Conversation } from '../records/conversations';

export type InboxFilter = z.output<typeof inboxFilterQuery>;

const EXACT_FILTERS = [
  'channel_id',
  'department_id',
  'is_group',
  'queued',
  'is_load',
  'wait_stage',
  'blocked',
] as const;

/** The usual lists hide snoozed chats. One over every status, as a search is, does not. */
export function snoozedFilter({ snoozed, status }: InboxFilter): boolean | undefined {
  return snoozed ?? (status === 'any' ? undefined : false);
}

export function matchesInboxFilter(chat: Conversation, filter: InboxFilter, memberId: string): boolean {
  const status = filter.status ?? 'open';
  const assignee = filter.assignee === 'me' ? memberId : filter.assignee;
  const snoozed = snoozedFilter(filter);
  return (
    chat.last_message_at !== null &&
    (status === 'any' || chat.status === status) &&
    (assignee === undefined || (chat.assignee_id ?? 'unassigned') === assignee) &&
    (filter.unread === undefined || chat.unread_count > 0 === filter.unread) &&
    (filter.needs_reply === undefined || (chat.waiting_since !== null) === filter.needs_reply) &&
    (snoozed === undefined || (chat.snoozed_until !== null) === snoozed) &&
    (filter.scheduled === undefined || chat.scheduled_count > 0 === filter.scheduled) &&
    EXACT_FILTERS.every((field) => filter[field] === undefined || filter[field] === chat[field]) &&
    (!filter.tags?.length || filter.tags.some((tag) => chat.contact.tags.includes(tag)))
  );
}

export const WAIT_RANK = { urgent: 0, usual: 1, stale: 2 } as const;

/** The queue's order is by this, then by the start of the wait. */
export function waitRank({ urgent, wait_stage }: Pick<Conversation, 'urgent' | 'wait_stage'>): number {
  if (urgent) return WAIT_RANK.urgent;
  return wait_stage === 'stale' || wait_stage === 'lapsed' ? WAIT_RANK.stale : WAIT_RANK.usual;
}

type Sortable = Pick<
  Conversation,
  'id' | 'last_message_at' | 'waiting_since' | 'wait_order' | 'wait_stage' | 'urgent'
>;

/** Taking a number from this reverses its order, and leaves 15 digits. */
const KEY_CEILING = 5e14;

/** Lists run from the highest key down, and a page's `next_cursor` is the key of its last chat. */
export function inboxSortKey(chat: Sortable, sort?: InboxFilter['sort']): string {
  if (sort !== 'waiting' || chat.waiting_since === null) return `${chat.last_message_at}_${chat.id}`;
  const place = [waitRank(chat), Date.parse(chat.waiting_since), chat.wait_order];
  return `w.${place.map((part) => KEY_CEILING - part).join('.')}`;
}

/** The rank, start and order in a waiting chat's sort key. */
export function placeInSortKey(key: string): [number, number, number] | undefined {
  const parts = /^w\.(\d{15})\.(49\d{13})\.(\d{15})$/.exec(key)?.slice(1);
  return parts?.map((part) => KEY_CEILING - Number(part)) as [number, number, number] | undefined;
}

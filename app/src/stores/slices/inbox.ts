// Chats, how far each list has been loaded, and what this app shows ahead of the server.
import { type Contact, type Conversation, type InboxFilter, snoozedFilter } from '@team-inbox/contract';

export interface LoadedList {
  filter: InboxFilter;
  /** Every matching chat whose sort key is at or above this is held. Null: all of them are. */
  floor: string | null;
}

export interface Counts {
  mine: number;
  unassigned: number;
  all: number;
}

/** A change that is shown while its call is under way. */
export interface Guess {
  chatId: string;
  patch: Partial<Conversation>;
}

/** Messages read here that the server still counts as unread. */
export interface LocalRead {
  count: number;
  lastInboundAt: string | null;
  /** Just past the newest message at the time, in the form of a chat's `unread_from`. */
  unreadFrom: string | null;
  /** False in incognito, where the server is never told. */
  owed: boolean;
}

export interface InboxSlice {
  chats: ReadonlyMap<string, Conversation>;
  contacts: ReadonlyMap<string, Contact>;
  /** By `filterKey`, least recently loaded first. */
  lists: ReadonlyMap<string, LoadedList>;
  counts: ReadonlyMap<string, Counts>;
  guesses: readonly Guess[];
  localReads: ReadonlyMap<string, LocalRead>;
  selectedChannelId: string | null;
  /** The Inbox's tab and filters. The channel is `selectedChannelId`. */
  inboxFilter: InboxFilter;
}

export const emptyInbox: InboxSlice = {
  chats: new Map(),
  contacts: new Map(),
  lists: new Map(),
  counts: new Map(),
  guesses: [],
  localReads: new Map(),
  selectedChannelId: null,
  inboxFilter: {},
};

/** The same text for filters that mean the same. */
export function filterKey(filter: InboxFilter): string {
  const { assignee, channel_id, status = 'open', unread, is_group, needs_reply, tags = [] } = filter;
  const { department_id, queued, is_load, wait_stage, scheduled, blocked, sort = 'newest' } = filter;
  const narrowing = [
    department_id,
    queued,
    is_load,
    wait_stage,
    scheduled,
    blocked,
    snoozedFilter(filter),
    [...tags].sort(),
  ];
  return JSON.stringify([assignee, channel_id, status, unread, is_group, needs_reply, ...narrowing, sort]);
}

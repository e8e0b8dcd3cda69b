// Fills in what a cache of format 1 lacks, so that it can be read offline until the first connection replaces it.
import { type Conversation, DEFAULT_ROUTING } from '@team-inbox/contract';
import { filterKey } from '../stores/slices/inbox';
import type { AppState } from '../stores/state';

function withFields<Item>(
  records: ReadonlyMap<string, Item> | undefined,
  fields: (item: Item) => Partial<Item>,
) {
  return new Map(Array.from(records ?? [], ([id, item]) => [id, { ...fields(item), ...item }]));
}

function newChatFields({ waiting_since, assignee_id, bot_flow_id }: Conversation): Partial<Conversation> {
  const isWaiting = waiting_since !== null;
  return {
    handed_over_by: [],
    department_id: null,
    urgent: false,
    blocked: false,
    scheduled_count: 0,
    snoozed_until: null,
    wait_order: 0,
    wait_stage: isWaiting ? 'open' : null,
    queued: isWaiting && assignee_id === null && bot_flow_id === null,
    is_load: isWaiting && assignee_id !== null,
  };
}

export function fromFormat1(old: Partial<AppState>): Partial<AppState> {
  return {
    ...old,
    // With no cursor, the first connection fetches everything afresh.
    cursor: null,
    routing: old.routing && { ...DEFAULT_ROUTING, ...old.routing },
    chats: withFields(old.chats, newChatFields),
    members: withFields(old.members, () => ({
      invited_by: null,
      off_until: null,
      shifts: null,
      not_responding: false,
    })),
    lists: new Map(Array.from(old.lists?.values() ?? [], (list) => [filterKey(list.filter), list])),
    counts: new Map(),
  };
}

// Which chat a member should answer after the one that they have finished.
import { type Conversation, type InboxFilter, inboxSortKey, matchesInboxFilter } from '@team-inbox/contract';
import type { AppState } from './state';
import { shownChat } from './views';

export function listedFilter({ inboxFilter, selectedChannelId }: AppState): InboxFilter {
  return { ...inboxFilter, channel_id: selectedChannelId ?? undefined };
}

/** Of the list's chats that wait for this member or in the queue: an urgent one, else the next down, else the top one. */
export function chatAfter(state: AppState, finished: Conversation): Conversation | undefined {
  const filter = listedFilter(state);
  const myId = state.me?.id ?? '';
  const answered = state.outbox.filter(({ type, refusal }) => type === 'message' && !refusal);
  const doneIds = new Set([finished.id, ...answered.map((entry) => entry.conversation_id)]);
  const keyOf = (chat: Conversation): string => inboxSortKey(chat, filter.sort);
  const isToAnswer = ({ queued, assignee_id, waiting_since, bot_flow_id }: Conversation): boolean =>
    queued || (assignee_id === myId && waiting_since !== null && bot_flow_id === null);
  const waiting = [...state.chats.keys()]
    .flatMap((id) => shownChat(state, id) ?? [])
    .filter((chat) => isToAnswer(chat) && !doneIds.has(chat.id) && matchesInboxFilter(chat, filter, myId))
    .sort((a, b) => (keyOf(a) < keyOf(b) ? 1 : -1));
  return (
    waiting.find((chat) => chat.urgent) ?? waiting.find((chat) => keyOf(chat) < keyOf(finished)) ?? waiting[0]
  );
}

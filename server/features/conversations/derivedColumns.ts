// Columns worked out from the rest of a chat each time it is saved, so that an index can answer what they ask.
import { LIMITS } from '@team-inbox/contract';
import { iso, later } from '../../core/clock';
import type { ChatRow } from './chatRow';

const BUSY_WHILE_WAITING = '9999-01-01T00:00:00.000Z';

function awaitsPerson(chat: ChatRow): boolean {
  return chat.status === 'open' && chat.waiting_since !== null && chat.bot_flow_id === null;
}

export function isQueued(chat: ChatRow): boolean {
  return awaitsPerson(chat) && (chat.assignee_id === null || chat.needs_cover);
}

/** Until when the chat counts towards its assignee's load. */
export function busyUntil(chat: ChatRow): string | null {
  if (chat.status !== 'open' || chat.assignee_id === null || chat.last_message_at === null) return null;
  return chat.waiting_since ? BUSY_WHILE_WAITING : iso(Date.parse(chat.last_message_at) + LIMITS.busyMs);
}

/** When the unanswered timer started, if it is running. */
export function timerFrom(chat: ChatRow): string | null {
  if (!awaitsPerson(chat) || chat.assignee_id === null || chat.timer_alerted) return null;
  return chat.waiting_since && later(chat.assigned_at, chat.waiting_since);
}

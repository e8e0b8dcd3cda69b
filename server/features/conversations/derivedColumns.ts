// Columns worked out from the rest of a chat each time it is saved, so that an index can answer what they ask.
import { later } from '../../core/clock';
import type { ChatRow } from './chatRow';
import { awaitsPerson, type ChatState, isStale } from './lifecycle/state';

const MAX_TIMER_MOVES = 2;

function isTimed(chat: ChatState): boolean {
  return awaitsPerson(chat) && !isStale(chat);
}

/** The unanswered timer has run out, and the router may still move it. */
export function isOverdue(chat: ChatState): boolean {
  const { routed, queued, wait } = chat;
  const hasMovesLeft = (wait?.timer_moves ?? 0) < MAX_TIMER_MOVES;
  return (
    routed && !queued && !wait?.kept && Boolean(wait?.alarms?.unanswered) && hasMovesLeft && isTimed(chat)
  );
}

/** The pool in whose line the chat stands, if it is waiting for a new assignee. */
export function lineId(chat: ChatRow): string | null {
  return chat.queued || isOverdue(chat) ? (chat.department_id ?? chat.channel_id) : null;
}

/** The members to whom the router must not give it now. */
export function passedOver(chat: ChatState): string[] {
  const { skips = {}, held_by = [] } = chat.wait ?? {};
  const skipped = Object.keys(skips).filter((id) => skips[id] !== null);
  return chat.assignee_id && isOverdue(chat) ? [...skipped, ...held_by, chat.assignee_id] : skipped;
}

/** When the unanswered timer started, if it is running. */
export function timerFrom(chat: ChatState): string | null {
  const { wait, assigned_at } = chat;
  if (!wait || wait.alarms?.unanswered || !isTimed(chat)) return null;
  return later(assigned_at, wait.resumed_at ?? wait.since);
}

/** Since when the assignee has left it unopened, if colleagues are to be told of that. */
export function unopenedFrom(chat: ChatState): string | null {
  const { wait, queued } = chat;
  if (!wait || queued || wait.kept || wait.alarms?.unopened || !isTimed(chat)) return null;
  return wait.unopened_since ?? null;
}

export function groupAlertIds({ group_alerts }: ChatRow): string[] {
  return group_alerts ? [...new Set(Object.values(group_alerts).flat())] : [];
}

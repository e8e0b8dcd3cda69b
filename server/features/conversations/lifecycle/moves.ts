// What a change of assignee or department does to a chat, whoever asks for it.
import { LIMITS } from '@team-inbox/contract';
import { shifted } from '../../../core/clock';
import type { Move } from './events';
import { endAlarms, see, withNews, withWait } from './signals';
import { type ChatState, changed, isOff, type Moment, NO_BOT, type Wait } from './state';
import { reopen, startWait } from './waits';

export function changesPlace(state: ChatState, { to, departmentId = state.department_id }: Move): boolean {
  return to !== state.assignee_id || departmentId !== state.department_id;
}

function skipped(from: string | null, { to, by, reason, manner }: Move): string[] {
  if (from === null || manner === 'leaving') return [];
  if (reason === 'unanswered') return [from];
  return to === null && by !== null ? [from, by] : [];
}

/** What the router must remember of a move for the rest of this wait. */
function waitAfter(wait: Wait, from: string | null, move: Move, { now, team }: Moment): Partial<Wait> {
  const { to, by, reason, manner } = move;
  const newSkips = skipped(from, move).map((id) => [id, shifted(now, LIMITS.skipMs)]);
  const closing = wait.alarms?.closing;
  const hasLeft = manner === 'leaving' && isOff(from, team);
  return {
    kept: (by !== null && isOff(to, team)) || undefined,
    put_by: undefined,
    rest_until: to === null && by !== null && !hasLeft ? shifted(now, LIMITS.undoMs) : undefined,
    skips: newSkips.length > 0 ? { ...wait.skips, ...Object.fromEntries(newSkips) } : wait.skips,
    held_by: from === null ? wait.held_by : [...new Set([...(wait.held_by ?? []), from])],
    timer_moves: reason === 'unanswered' ? (wait.timer_moves ?? 0) + 1 : wait.timer_moves,
    unopened_since: undefined,
    // The unanswered timer runs again for each holder, as does an alarm that made no sound.
    alarms: wait.alarms && {
      ...wait.alarms,
      unanswered: undefined,
      closing: closing !== 'over' && closing?.while_closed ? undefined : closing,
    },
  };
}

/** The router passes on the giver and note of a released chat. A person's move replaces them. */
function withHandOver(state: ChatState, from: string | null, { to, by, note, manner }: Move): ChatState {
  if (by === null) return state;
  if (by === to) return changed(state, { hand_over: null });
  const isSingle = manner === 'handOver';
  const givers = isSingle ? [by, from] : [state.wait && from];
  return changed(state, {
    hand_over: { by, note: note || undefined, in_bulk: !isSingle || undefined },
    handed_over_by: [...new Set(givers)].filter((id): id is string => id !== null && id !== to),
  });
}

export function moved(state: ChatState, move: Move, moment: Moment): ChatState {
  const { to, by, explanation, manner, needsReply, departmentId = state.department_id } = move;
  const from = state.assignee_id;
  const isMove = changesPlace(state, move);
  const placed: ChatState = changed(state, {
    assignee_id: to,
    department_id: departmentId,
    assignment_version: state.assignment_version + (isMove ? 1 : 0),
    routed: explanation !== undefined,
    with_stand_in: explanation?.why === 'oldest_turn',
  });
  const changesHands = to !== from || (isMove && to === null);
  const revives = manner === 'handOver' || needsReply;
  if (!changesHands && !revives) return placed;

  let next = revives ? reopen(changed(placed, NO_BOT), moment) : placed;
  if (needsReply) next = startWait(next, moment.now, moment);
  if (next.wait) next = withWait(next, waitAfter(next.wait, to === from ? null : from, move, moment));
  next = withNews(withHandOver(endAlarms(next, ['unopened', 'closing']), from, move), 'moved', by, moment);
  // Reopening a chat where it lies is no choice of an absent assignee.
  if (to === from) next = withWait(next, { kept: undefined });
  if (manner === 'unseen') next = withWait(next, { unopened_since: moment.now });
  // Whoever lost it to the queue hears so in an alert of their own.
  if (to === null && from !== null && by !== null && from !== by && manner !== 'leaving') {
    next = see(next, from, false);
  }
  return changed(next, {
    // A tag does not overrule a person who took the chat out of its department.
    department_id: move.departmentId === null ? null : next.department_id,
    new_to_assignee: to !== null && (to !== by || manner === 'unseen'),
    assigned_at: moment.now,
    // Or clearing out someone's old chats would put them all ahead of today's customers.
    active_at: manner === 'leaving' || (manner === 'bulk' && to === null) ? state.active_at : moment.now,
  });
}

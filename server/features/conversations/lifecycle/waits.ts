// Starting, ending and resuming a wait.
import { ALARMS, endAlarms, withWait } from './signals';
import { type ChatState, changed, type EndedWait, type Moment, type WaitOutcome } from './state';

/** With this many replies behind it, a wait is answered whichever of them fail. */
const MAX_TRACKED_REPLIES = 20;

function departmentByTag({ assignee_id, department_id }: ChatState, moment: Moment): string | null {
  if (assignee_id !== null || department_id !== null) return department_id;
  const { departments } = moment.team.routing;
  return departments.find(({ tags }) => tags.some((tag) => moment.contactTags.includes(tag)))?.id ?? null;
}

function withoutGivers(state: ChatState): ChatState {
  return state.handed_over_by.length > 0 ? changed(state, { handed_over_by: [] }) : state;
}

/** A wait under way stays as it is. */
export function startWait(state: ChatState, since: string, moment: Moment): ChatState {
  if (state.wait) return state;
  return changed(withoutGivers(state), {
    wait: { since, order: moment.order },
    department_id: departmentByTag(state, moment),
    // Only a reply's failure can still bring an earlier wait back.
    ended_wait: state.ended_wait?.reply_ids.length ? state.ended_wait : null,
  });
}

/** The ended wait comes back with its start, taking in any that has begun since. */
export function resumeWait(state: ChatState): ChatState {
  if (!state.ended_wait) return state;
  const { outcome: _, reply_ids: __, ...earlier } = state.ended_wait;
  const { since, order, asked_at = state.wait?.asked_at, is_first = state.wait?.is_first } = earlier;
  return changed(state, {
    ended_wait: null,
    wait: { ...earlier, ...state.wait, since, order, asked_at, is_first },
  });
}

/** Brings a chat out of the archive or a snooze. A wait that the snooze interrupted goes on. */
export function reopen(state: ChatState, { now }: Moment): ChatState {
  if (state.status === 'open' && state.snoozed_until === null) return state;
  const open: ChatState = changed(state, { status: 'open', snoozed_until: null });
  return state.ended_wait?.outcome === 'snoozed' ? withWait(resumeWait(open), { resumed_at: now }) : open;
}

export function withFurtherReply(ended: EndedWait | null, replyId: string | undefined): EndedWait | null {
  if (!ended || !replyId || (ended.outcome !== 'replied' && ended.outcome !== 'archived')) return ended;
  const reply_ids = [...new Set([...ended.reply_ids, replyId])];
  return reply_ids.length < MAX_TRACKED_REPLIES ? { ...ended, reply_ids } : null;
}

function endedWait(state: ChatState, outcome: WaitOutcome, replyId?: string): EndedWait | null {
  const snoozed = state.ended_wait?.outcome === 'snoozed' ? state.ended_wait : null;
  const wait = endAlarms(state, ALARMS).wait ?? snoozed;
  if (!wait) return withFurtherReply(state.ended_wait, replyId);
  const { since, order, asked_at, is_first, window_missed, held_by, timer_moves, alarms } = wait;
  const reply_ids = replyId ? [replyId] : [];
  return {
    since,
    order,
    asked_at,
    is_first,
    window_missed,
    held_by,
    timer_moves,
    alarms,
    outcome,
    reply_ids,
  };
}

export function endWait(
  state: ChatState,
  outcome: WaitOutcome,
  by: string | null,
  replyId?: string,
): ChatState {
  const { hand_over, assignee_id } = state;
  // Whatever others do, the receiver of a hand-over has yet to learn of it.
  const staysNews = hand_over && !hand_over.in_bulk && assignee_id !== null && assignee_id !== by;
  return changed(
    withoutGivers(state),
    {
      wait: null,
      ended_wait: endedWait(state, outcome, replyId),
    },
    staysNews ? undefined : { news: null, hand_over: null },
  );
}

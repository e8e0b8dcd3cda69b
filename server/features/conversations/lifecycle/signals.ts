// A chat's news and alarms: what people should hear of, from which its alerts are worked out.
import {
  type Alarm,
  type ChatState,
  changed,
  type Moment,
  type NewsCause,
  type Signal,
  type Wait,
} from './state';

export const ALARMS: readonly Alarm[] = ['unanswered', 'unopened', 'closing'];

/** Changes the wait, if there is one. */
export function withWait(state: ChatState, patch: Partial<Wait>): ChatState {
  return state.wait ? changed(state, { wait: { ...state.wait, ...patch } }) : state;
}

/** Whoever caused news knows of it. In the queue that is `put_by`, so that someone else is told. */
export function withNews(state: ChatState, cause: NewsCause, by: string | null, moment: Moment): ChatState {
  const { news, wait, assignee_id } = state;
  const isOwn = by !== null && by === assignee_id;
  const unseen = news?.seen_by.length === 0 ? news.messages : 0;
  return changed(state, {
    news: {
      order: moment.order,
      cause,
      by: by ?? undefined,
      seen_by: isOwn ? [by] : [],
      messages: unseen + (cause === 'message' ? 1 : 0),
    },
    wait: wait && {
      ...wait,
      put_by: assignee_id === null ? (by ?? wait.put_by) : undefined,
      unopened_since: assignee_id === null || isOwn ? undefined : (wait.unopened_since ?? moment.now),
    },
  });
}

function withAlarms(
  state: ChatState,
  which: readonly Alarm[],
  change: (signal: Signal) => Signal | 'over',
): ChatState {
  return which.reduce((current, alarm) => {
    const alarms = current.wait?.alarms;
    const signal = alarms?.[alarm];
    if (!signal || signal === 'over') return current;
    return withWait(current, { alarms: { ...alarms, [alarm]: change(signal) } });
  }, state);
}

export function endAlarms(state: ChatState, which: readonly Alarm[]): ChatState {
  return withAlarms(state, which, () => 'over');
}

export function raiseAlarm(state: ChatState, alarm: Alarm, { order, isClosed }: Moment): ChatState {
  const alarms = state.wait?.alarms;
  return alarms?.[alarm]
    ? state
    : withWait(state, {
        alarms: { ...alarms, [alarm]: { order, seen_by: [], while_closed: isClosed || undefined } },
      });
}

export function see(state: ChatState, by: string, opened: boolean): ChatState {
  const mark = <Kind extends Signal>(signal: Kind): Kind =>
    signal.seen_by.includes(by) ? signal : { ...signal, seen_by: [...signal.seen_by, by] };
  const seen = withAlarms(changed(state, { news: state.news && mark(state.news) }), ALARMS, mark);
  if (by !== state.assignee_id) return seen;
  if (!opened) return changed(seen, { hand_over: null });
  const looked = seen.wait?.unopened_since ? withWait(seen, { unopened_since: undefined }) : seen;
  return changed(endAlarms(looked, ['unopened']), { hand_over: null, new_to_assignee: false });
}

// A blocked contact's chat never waits. The wait that it would have is set aside, and unblocking brings it back.
import type { ChatEvent } from './events';
import { withNews, withWait } from './signals';
import { type ChatState, changed, type Moment, NO_BOT } from './state';
import { endWait, resumeWait } from './waits';

/** Nobody can see the wait that is set aside, so nobody can have meant to end it with one of these. */
const IGNORED: readonly ChatEvent['type'][] = ['archived', 'noReplyNeeded', 'cleared', 'snoozed'];

function withWaitBack(state: ChatState): ChatState {
  return state.ended_wait?.outcome === 'blocked' ? resumeWait(state) : state;
}

export function blocked(state: ChatState, by: string | null): ChatState {
  return changed(endWait(state, 'blocked', by), NO_BOT, {
    blocked: true,
    status: 'archived',
    snoozed_until: null,
    busy_until: null,
  });
}

export function whileBlocked(
  state: ChatState,
  event: ChatEvent,
  react: (state: ChatState) => ChatState,
): ChatState {
  if (IGNORED.includes(event.type)) return state;
  const reacted = react(withWaitBack(state));
  const isByColleague = event.type === 'moved' || event.type === 'undone' || event.type === 'seen';
  return blocked(isByColleague ? reacted : changed(reacted, { news: state.news }), null);
}

export function unblocked(state: ChatState, by: string, moment: Moment): ChatState {
  const free = changed(withWaitBack(state), { blocked: false });
  if (!free.wait) {
    const { status, snoozed_until } = { ...state, ...(state.undo?.of === 'block' && state.undo.earlier) };
    return changed(free, { status, snoozed_until });
  }
  const open = withWait(changed(free, { status: 'open', active_at: moment.now }), { resumed_at: moment.now });
  return withNews(open, 'resumed', by, moment);
}

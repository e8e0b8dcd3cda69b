// The one function that changes a chat's state. It is pure.
import { type Clearing, departmentOf } from '@team-inbox/contract';
import { later } from '../../../core/clock';
import { blocked, unblocked, whileBlocked } from './blocking';
import { deadlinePassed, stageAt, withoutExpired } from './deadlines';
import type { ChatEvent, EventOf } from './events';
import { customerWrote, needsReply, replied, withdrawReply } from './messages';
import { changesPlace, moved } from './moves';
import { endAlarms, raiseAlarm, see, withNews, withWait } from './signals';
import {
  awaitsPerson,
  type ChatState,
  changed,
  differences,
  isOff,
  isStale,
  type Moment,
  NO_BOT,
  type Undo,
} from './state';
import { endWait, reopen, resumeWait } from './waits';

function woke(state: ChatState, by: string | null, moment: Moment): ChatState {
  return state.snoozed_until ? withNews(needsReply(state, by, moment), 'woke', by, moment) : state;
}

/** An assignee whose own reply failed has the alert about that, and needs no second one. */
function replyFailed(state: ChatState, { message }: EventOf<'replyFailed'>, moment: Moment): ChatState {
  const waiting = woke(withdrawReply(state, message.id, moment), null, moment);
  const { assignee_id, news } = state;
  return assignee_id && assignee_id === message.author_id && !news
    ? see(waiting, assignee_id, false)
    : waiting;
}

function archived(state: ChatState, by: string): ChatState {
  const ended = endWait(state, 'archived', by);
  return changed(ended, NO_BOT, { status: 'archived', snoozed_until: null, urgent: false, busy_until: null });
}

function noReplyNeeded(state: ChatState, by: string): ChatState {
  return changed(endWait(state, 'no_reply_needed', by), { busy_until: null });
}

const CLEARINGS: Record<Clearing, (state: ChatState, by: string) => ChatState> = {
  archive: archived,
  no_reply_needed: noReplyNeeded,
  mark_read: (state, by) => see(state, by, true),
};

function unarchived(state: ChatState, by: string, moment: Moment): ChatState {
  const { status, ended_wait } = state;
  if (status === 'open') return state;
  const open = reopen(state, moment);
  if (ended_wait?.outcome !== 'archived' || ended_wait.reply_ids.length > 0) return open;
  return withNews(resumeWait({ ...open, active_at: moment.now }), 'resumed', by, moment);
}

/** A chat that its flow did not answer is announced as a new one is. */
function botEnded(state: ChatState, answered: boolean, moment: Moment): ChatState {
  const left = changed(state, NO_BOT);
  if (answered) return endWait(left, 'bot', null);
  if (!state.wait || !state.news) return left;
  const unopened_since = state.assignee_id ? moment.now : undefined;
  const news = { ...state.news, order: moment.order, seen_by: [] };
  return withWait(changed(left, { news }), { resumed_at: moment.now, unopened_since });
}

function botHandedOff(state: ChatState, event: EventOf<'botHandedOff'>, moment: Moment): ChatState {
  const unanswered = event.unsent && state.ended_wait?.outcome === 'bot' ? resumeWait(state) : state;
  const departmentId = departmentOf(event.departmentId, moment.team.routing)?.id;
  const move = { to: null, by: null, reason: 'bot_handoff', departmentId, needsReply: true } as const;
  const queued = withWait(moved(unanswered, move, moment), { from_bot: true });
  return withNews(queued, 'handoff', null, moment);
}

/** Someone who is back is told afresh of what waits for them. */
function coverChanged(state: ChatState, keep: boolean | undefined, moment: Moment): ChatState {
  if (isOff(state.assignee_id, moment.team)) return withWait(state, { kept: keep ?? state.wait?.kept });
  return withNews(withWait(state, { kept: undefined, unopened_since: undefined }), 'resumed', null, moment);
}

function react(state: ChatState, event: ChatEvent, moment: Moment): ChatState {
  switch (event.type) {
    case 'customerWrote':
      return customerWrote(state, event.message, moment);
    case 'customerCameBy':
      return changed(state, { last_inbound_at: later(state.last_inbound_at, event.at) });
    case 'replied':
      return replied(state, event.message, moment);
    case 'replyFailed':
      return replyFailed(state, event, moment);
    case 'replyCancelled':
      return withdrawReply(state, event.message.id, moment);
    case 'needsReply':
      return needsReply(state, event.by, moment);
    case 'paid':
      return withNews(needsReply(state, null, moment), 'paid', null, moment);
    case 'noReplyNeeded':
      return noReplyNeeded(state, event.by);
    case 'moved':
      return moved(state, event, moment);
    case 'undone': {
      const assignment_version = state.assignment_version + (state.undo?.of === 'move' ? 1 : 0);
      return changed(state, state.undo?.earlier, { assignment_version });
    }
    case 'seen':
      return see(state, event.by, event.opened);
    case 'archived':
      return archived(state, event.by);
    case 'cleared':
      return CLEARINGS[event.action](state, event.by);
    case 'blocked':
      return blocked(state, event.by);
    case 'unblocked':
      return unblocked(state, event.by, moment);
    case 'unarchived':
      return unarchived(state, event.by, moment);
    case 'snoozed': {
      const ended = endWait(state, 'snoozed', event.by);
      const routed = state.routed && event.by !== state.assignee_id;
      return changed(ended, NO_BOT, { status: 'open', snoozed_until: event.until, routed, busy_until: null });
    }
    case 'woke':
      return woke(state, event.by, moment);
    case 'urgencySet':
      return changed(state, { urgent: event.urgent, active_at: event.urgent ? moment.now : state.active_at });
    case 'coverChanged':
      return coverChanged(state, event.keep, moment);
    case 'departmentDeleted':
      return state;
    case 'botStarted':
      return reopen(state, moment);
    case 'botPaused':
      return changed(state, {
        bot_flow_id: event.flowId,
        bot_node_id: event.nodeId,
        bot_state: event.memory,
      });
    case 'botEnded':
      return botEnded(state, event.answered, moment);
    case 'botHandedOff':
      return botHandedOff(state, event, moment);
    case 'timerFired':
      if (event.timer !== 'deadline') return raiseAlarm(state, event.timer, moment);
      return (state.snoozed_until ?? '~') <= moment.now
        ? woke(state, null, moment)
        : deadlinePassed(state, moment);
  }
}

/** Works out what follows from the rest, so that no event can forget to. */
function withConsequences(reacted: ChatState, { now, team }: Moment): ChatState {
  const isAway = isOff(reacted.assignee_id, team);
  const current = withoutExpired(
    reacted.wait?.kept && !isAway ? withWait(reacted, { kept: undefined }) : reacted,
    now,
  );
  const { wait, assignee_id, busy_until } = current;
  const state = changed(current, { wait_stage: stageAt(current, now) });
  state.department_id = departmentOf(state.department_id, team.routing)?.id ?? null;
  state.waiting_since = wait?.since ?? null;
  state.wait_order = wait?.order ?? state.wait_order;
  state.queued = awaitsPerson(state) && (assignee_id === null || (isAway && !wait?.kept));
  state.is_load =
    assignee_id !== null && (wait ? !isStale(state) : isInView(state) && (busy_until ?? '') > now);
  if (assignee_id === null && !wait) Object.assign(state, { news: null, hand_over: null });
  return state.wait_stage === 'closing' ? state : endAlarms(state, ['closing']);
}

function isInView({ status, snoozed_until }: ChatState): boolean {
  return status === 'open' && snoozed_until === null;
}

/** A wait always has news, and entering the queue is news by whatever road. */
function announced(before: ChatState, state: ChatState, event: ChatEvent, moment: Moment): ChatState {
  const wasQueued = event.type === 'undone' ? before.undo?.earlier.queued : before.queued;
  const hasEntered = state.queued && !wasQueued;
  if (!hasEntered) return state.wait && !state.news ? withNews(state, 'resumed', null, moment) : state;
  const entered = endAlarms(state, ['unopened', 'closing']);
  if (state.news?.order === moment.order) return entered;
  return withNews(entered, state.assignee_id ? 'cover' : 'resumed', null, moment);
}

/** These leave the last change as easy to undo as it was. */
const HARMLESS: readonly ChatEvent['type'][] = ['seen', 'urgencySet', 'coverChanged', 'timerFired', 'moved'];

function undoAfter(before: ChatState, after: ChatState, event: ChatEvent, { now }: Moment): Undo | null {
  // A flow that was stopped stays stopped: the answer that it waited for may have been dropped meanwhile.
  const earlier = (): Partial<ChatState> =>
    Object.assign(differences(after.bot_flow_id ? before : changed(before, NO_BOT), after), {
      new_to_assignee: before.new_to_assignee,
      queued: before.queued,
    });
  if (event.type === 'snoozed') return { of: 'snooze', by: event.by, at: now, earlier: earlier() };
  if (event.type === 'blocked') return { of: 'block', by: event.by, at: now, earlier: earlier() };
  if (event.type === 'cleared')
    return { of: 'clearing', by: event.by, at: now, earlier: earlier(), unread: event.unread };
  if (event.type === 'moved' && changesPlace(before, event)) {
    if (event.by === null || event.manner === 'leaving' || event.reason === 'replied') return null;
    return { of: 'move', by: event.by, at: now, earlier: earlier() };
  }
  const isAsItWas =
    before.waiting_since === after.waiting_since &&
    before.status === after.status &&
    before.snoozed_until === after.snoozed_until;
  return isAsItWas && HARMLESS.includes(event.type) ? before.undo : null;
}

export function transition(before: ChatState, event: ChatEvent, moment: Moment): ChatState {
  const reacted =
    before.blocked && event.type !== 'unblocked'
      ? whileBlocked(before, event, (state) => react(state, event, moment))
      : react(before, event, moment);
  const after = announced(before, withConsequences(reacted, moment), event, moment);
  const undo = undoAfter(before, after, event, moment);
  return undo === after.undo ? after : changed(after, { undo });
}

// What a customer's message and a person's reply do to a chat.
import { hasHandedOver, isWindowOpen, LIMITS } from '@team-inbox/contract';
import { later, shifted } from '../../../core/clock';
import type { MessageRow } from '../../../core/schema/rows';
import { endAlarms, withNews, withWait } from './signals';
import { type ChatState, changed, type Moment, NO_BOT, type Wait } from './state';
import { endWait, reopen, resumeWait, startWait, withFurtherReply } from './waits';

/** Nobody reads and answers this fast, so it is a greeting or an away message set up in Meta's app. */
const AUTOMATIC_WITHIN_MS = 10_000;

export function customerWrote(state: ChatState, { created_at: at }: MessageRow, moment: Moment): ChatState {
  const waiting = startWait(reopen(state, moment), at, moment);
  const { since, asked_at, is_first, window_missed } = waiting.wait as Wait;
  const firstAsked = asked_at !== undefined && asked_at < at ? asked_at : at;
  const hadClosed = asked_at !== undefined && !isWindowOpen(state.last_inbound_at, Date.parse(at));
  const asking = withWait(endAlarms(waiting, ['closing']), {
    // Messages can arrive out of order.
    since: since === asked_at ? firstAsked : since,
    asked_at: firstAsked,
    is_first: is_first || state.last_inbound_at === null || state.status === 'archived' || undefined,
    window_missed: window_missed || hadClosed || undefined,
    kept: undefined,
  });
  return changed(withNews(asking, 'message', null, moment), {
    last_inbound_at: later(state.last_inbound_at, at),
    active_at: later(state.active_at, at),
  });
}

export function needsReply(state: ChatState, by: string | null, moment: Moment): ChatState {
  const waiting = startWait(
    reopen(changed(state, NO_BOT, { active_at: moment.now }), moment),
    moment.now,
    moment,
  );
  return withNews(waiting, 'flagged', by, moment);
}

function isAutomatic({ last_inbound_at }: ChatState, { author_id, created_at }: MessageRow): boolean {
  if (author_id !== null || last_inbound_at === null) return false;
  return Math.abs(Date.parse(created_at) - Date.parse(last_inbound_at)) <= AUTOMATIC_WITHIN_MS;
}

/** A reply written before the customer's last message or a hand-over, as a scheduled one may be, does not. */
export function answers(state: ChatState, message: MessageRow): boolean {
  const { author_id, created_at, meta } = message;
  const isCurrent =
    (meta.written_after ?? created_at) >= (state.last_inbound_at ?? '') &&
    created_at >= ((state.hand_over && state.assigned_at) ?? '');
  return isCurrent && !isAutomatic(state, message) && !hasHandedOver(state, author_id ?? '');
}

export function replied(state: ChatState, message: MessageRow, moment: Moment): ChatState {
  if (isAutomatic(state, message)) return state;
  const { id, author_id: by, meta } = message;
  const spoken: ChatState = changed(state, NO_BOT, {
    last_reply_at: moment.now,
    active_at: moment.now,
    busy_until: shifted(moment.now, LIMITS.busyMs),
    routed: state.routed && by !== state.assignee_id,
  });
  // An assignee's own late reply must not mark what they have not seen as seen.
  const isFlagged = meta.holding && (!state.wait || by !== state.assignee_id);
  if (!answers(state, message)) return isFlagged ? needsReply(spoken, by, moment) : spoken;
  if (!meta.holding) return endWait(spoken, 'replied', by, id);
  // A second holding answer leaves the team's own wait running.
  const isTeamsWait = state.wait !== null && state.wait.asked_at === undefined;
  const held = isTeamsWait
    ? changed(spoken, { ended_wait: withFurtherReply(state.ended_wait, id) })
    : endWait(spoken, 'replied', by, id);
  return needsReply(held, by, moment);
}

export function withdrawReply(state: ChatState, replyId: string, moment: Moment): ChatState {
  const ended = state.ended_wait;
  if (!ended?.reply_ids.includes(replyId)) return state;
  const reply_ids = ended.reply_ids.filter((id) => id !== replyId);
  if (reply_ids.length > 0) return changed(state, { ended_wait: { ...ended, reply_ids } });
  return withNews(
    resumeWait(reopen(changed(state, { active_at: moment.now }), moment)),
    'resumed',
    null,
    moment,
  );
}

// What time alone does to a chat.
import { LIMITS, type WaitStage, windowClosesAt } from '@team-inbox/contract';
import { earliest, iso } from '../../../core/clock';
import { raiseAlarm, withWait } from './signals';
import { awaitsPerson, type ChatState, changed, type Moment } from './state';

const STAGES = ['open', 'closing', 'closed', 'stale'] as const;

function stageEnds({ last_inbound_at, active_at }: ChatState): Record<(typeof STAGES)[number], number> {
  const closes = windowClosesAt(last_inbound_at);
  const active = active_at ? Date.parse(active_at) : 0;
  return {
    open: closes - LIMITS.closingSoonMs,
    closing: closes,
    closed: active + LIMITS.staleMs,
    stale: active + LIMITS.lapseMs,
  };
}

export function stageAt(state: ChatState, now: string): WaitStage | null {
  if (!state.wait) return null;
  const ends = stageEnds(state);
  const time = Date.parse(now);
  return STAGES.find((stage) => time < ends[stage]) ?? 'lapsed';
}

function owesClosingAlarm(state: ChatState): boolean {
  return state.wait_stage === 'closing' && awaitsPerson(state) && !state.wait?.alarms?.closing;
}

/** When the chat next changes by itself. The two timers that settings and opening hours move are not among these. */
export function dueAt(state: ChatState): string | null {
  const { wait, wait_stage, snoozed_until, busy_until } = state;
  if (!wait || !wait_stage) return earliest([snoozed_until, state.is_load ? busy_until : null]);
  if (wait_stage === 'lapsed') return null;
  const stageEnd = stageEnds(state)[owesClosingAlarm(state) ? 'open' : wait_stage];
  return earliest([iso(stageEnd), wait.rest_until, ...Object.values(wait.skips ?? {})]);
}

/** Ends the rest and the skips that have run out. */
export function withoutExpired(state: ChatState, now: string): ChatState {
  const { rest_until, skips } = state.wait ?? {};
  const hasPassed = (time: string | null | undefined): boolean => typeof time === 'string' && time <= now;
  const rested = hasPassed(rest_until) ? withWait(state, { rest_until: undefined }) : state;
  if (!skips || !Object.values(skips).some(hasPassed)) return rested;
  const left = Object.entries(skips).map(([id, until]) => [id, hasPassed(until) ? null : until]);
  return withWait(rested, { skips: Object.fromEntries(left) });
}

export function deadlinePassed(state: ChatState, moment: Moment): ChatState {
  const current = changed(state, { wait_stage: stageAt(state, moment.now) });
  return owesClosingAlarm(current) ? raiseAlarm(current, 'closing', moment) : current;
}

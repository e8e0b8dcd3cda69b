// The router: (waiting chats, roster, settings) → decisions with reasons. It is pure.
import {
  type AssignmentReason,
  isInPool,
  type PassedOver,
  type Pools,
  type RoutingExplanation,
  type Teammate,
  WAIT_RANK,
} from '@team-inbox/contract';

export interface Seat extends Teammate {
  not_responding: boolean;
  limit: number | null;
  load: number;
  lastTurn: number;
}

export interface WaitingChat {
  id: string;
  poolId: string;
  rank: number;
  waitingSince: string;
  waitOrder: number;
  contactAssigneeId: string | null;
  cause: 'unassigned' | 'assignee_off' | 'assignee_busy' | 'unanswered';
  /** Members who must not get it. */
  skip: readonly string[];
  /** Members who get it only if nobody else can. */
  lastChoice: readonly string[];
}

export interface Decision {
  chatId: string;
  memberId: string;
  reason: AssignmentReason;
  explanation: RoutingExplanation;
}

export function inQueueOrder(a: WaitingChat, b: WaitingChat): number {
  return (
    a.rank - b.rank || Date.parse(a.waitingSince) - Date.parse(b.waitingSince) || a.waitOrder - b.waitOrder
  );
}

export function roomOf(seat: Seat): number {
  if (seat.availability !== 'available' || seat.not_responding) return 0;
  return Math.max(0, (seat.limit ?? Infinity) - seat.load);
}

/** A stale chat goes only to someone with nothing else to do. */
export function hasRoomFor(seat: Seat, rank: number): boolean {
  return roomOf(seat) > 0 && (rank !== WAIT_RANK.stale || seat.load === 0);
}

export function poolOf(seats: readonly Seat[], poolId: string, settings: Pools): Seat[] {
  return seats.filter((seat) => isInPool(seat, poolId, settings));
}

type Needs = Pick<WaitingChat, 'rank' | 'skip' | 'lastChoice' | 'contactAssigneeId'>;

export const NEW_CHAT: Needs = { rank: WAIT_RANK.usual, skip: [], lastChoice: [], contactAssigneeId: null };
export const NOBODY_PASSED_OVER: PassedOver = { at_limit: 0, on_break: 0, off: 0, had_it: 0 };

function obstacle(seat: Seat, { skip, rank }: Needs): keyof PassedOver | null {
  if (seat.availability === 'off') return 'off';
  if (seat.availability === 'break') return 'on_break';
  if (skip.includes(seat.id)) return 'had_it';
  if (seat.not_responding) return 'not_responding';
  return hasRoomFor(seat, rank) ? null : 'at_limit';
}

function standing({ id }: Seat, { lastChoice, contactAssigneeId }: Needs): number {
  if (lastChoice.includes(id)) return 2;
  return id === contactAssigneeId ? 0 : 1;
}

/** The contact's assignee if they can, else whoever's turn is oldest. Of equal turns, the first in the pool. */
export function choose(
  pool: readonly Seat[],
  chat: Needs,
): { seat: Seat | undefined; explanation: RoutingExplanation } {
  const passed_over = { ...NOBODY_PASSED_OVER };
  let best: Seat | undefined;
  for (const seat of pool) {
    const cause = obstacle(seat, chat);
    if (cause) passed_over[cause] = (passed_over[cause] ?? 0) + 1;
    else if (!best || (standing(seat, chat) - standing(best, chat) || seat.lastTurn - best.lastTurn) < 0)
      best = seat;
  }
  const why = best?.id === chat.contactAssigneeId ? 'contact_assignee' : 'oldest_turn';
  return { seat: best, explanation: { why, passed_over } };
}

/**
 * A large team, less the free seats that these chats cannot reach: each chat uses up at most one of the older turns.
 * Nobody is passed over for being free, so the explanations stay whole.
 */
function withinReach(pool: Seat[], chats: readonly WaitingChat[]): Seat[] {
  const named = new Set(chats.flatMap((chat) => [chat.contactAssigneeId, ...chat.skip, ...chat.lastChoice]));
  const strictest = Math.max(...chats.map(({ rank }) => rank));
  const free = pool.filter((seat) => !named.has(seat.id) && hasRoomFor(seat, strictest));
  const beyond = new Set(free.sort((a, b) => a.lastTurn - b.lastTurn).slice(chats.length));
  return pool.filter((seat) => !beyond.has(seat));
}

export function routeChats(
  chats: readonly WaitingChat[],
  roster: readonly Seat[],
  settings: Pools,
): Decision[] {
  const poolIds = [...new Set(chats.map(({ poolId }) => poolId))];
  const reachable = new Set(poolIds.flatMap((id) => withinReach(poolOf(roster, id, settings), chats)));
  const seats = roster.filter((seat) => reachable.has(seat)).map((seat) => ({ ...seat }));
  const pools = new Map(poolIds.map((id) => [id, poolOf(seats, id, settings)]));
  let turn = roster.reduce((latest, seat) => Math.max(latest, seat.lastTurn), 0);
  const decisions: Decision[] = [];

  for (const chat of chats.toSorted(inQueueOrder)) {
    const { seat, explanation } = choose(pools.get(chat.poolId) ?? [], chat);
    if (!seat) continue;
    const isTurn = explanation.why === 'oldest_turn';
    if (isTurn) seat.lastTurn = ++turn;
    seat.load += 1;
    const firstReason = isTurn ? 'round_robin' : 'contact_assignee';
    const reason = chat.cause === 'unassigned' ? firstReason : chat.cause;
    decisions.push({ chatId: chat.id, memberId: seat.id, reason, explanation });
  }
  return decisions;
}

// The router: (waiting chats, roster, settings) → decisions with reasons. It is pure.
import {
  type AssignmentReason,
  type Member,
  type PassedOver,
  type Routing,
  type RoutingExplanation,
  servesChannel,
} from '@team-inbox/contract';

export interface Seat extends Pick<Member, 'id' | 'role' | 'status' | 'availability'> {
  limit: number | null;
  load: number;
  lastTurn: number;
}

export interface WaitingChat {
  id: string;
  channelId: string;
  waitingSince: string;
  waitOrder: number;
  contactAssigneeId: string | null;
  cause: 'unassigned' | 'assignee_off' | 'unanswered';
  /** Members who must not get it. */
  skip: readonly string[];
}

interface Decision {
  chatId: string;
  memberId: string;
  reason: AssignmentReason;
  explanation: RoutingExplanation;
}

type Pools = Pick<Routing, 'pools' | 'serving_admin_ids'>;

export function byLongestWait(a: WaitingChat, b: WaitingChat): number {
  return Date.parse(a.waitingSince) - Date.parse(b.waitingSince) || a.waitOrder - b.waitOrder;
}

export function roomOf(seat: Seat): number {
  return seat.availability === 'available' ? Math.max(0, (seat.limit ?? Infinity) - seat.load) : 0;
}

export function poolOf(seats: readonly Seat[], channelId: string, settings: Pools): Seat[] {
  return seats.filter((seat) => servesChannel(seat, channelId, settings));
}

function obstacle(seat: Seat, skip: readonly string[]): keyof PassedOver | null {
  if (seat.availability === 'off') return 'off';
  if (seat.availability === 'break') return 'on_break';
  if (skip.includes(seat.id)) return 'had_it';
  return roomOf(seat) > 0 ? null : 'at_limit';
}

/** The contact's assignee if they can, else whoever's turn is oldest. Of equal turns, the first in the pool. */
export function choose(
  pool: readonly Seat[],
  { skip, contactAssigneeId }: Pick<WaitingChat, 'skip' | 'contactAssigneeId'>,
): { seat: Seat | undefined; explanation: RoutingExplanation } {
  const passed_over = { at_limit: 0, on_break: 0, off: 0, had_it: 0 };
  let usual: Seat | undefined;
  let oldestTurn: Seat | undefined;
  for (const seat of pool) {
    const cause = obstacle(seat, skip);
    if (cause) passed_over[cause] += 1;
    else if (seat.id === contactAssigneeId) usual = seat;
    else if (!oldestTurn || seat.lastTurn < oldestTurn.lastTurn) oldestTurn = seat;
  }
  return {
    seat: usual ?? oldestTurn,
    explanation: { why: usual ? 'contact_assignee' : 'oldest_turn', passed_over },
  };
}

export function routeChats(
  chats: readonly WaitingChat[],
  roster: readonly Seat[],
  settings: Pools,
): Decision[] {
  const seats = roster.map((seat) => ({ ...seat }));
  const pools = new Map<string, Seat[]>();
  let turn = seats.reduce((latest, seat) => Math.max(latest, seat.lastTurn), 0);
  const decisions: Decision[] = [];

  for (const chat of chats.toSorted(byLongestWait)) {
    const pool = pools.get(chat.channelId) ?? poolOf(seats, chat.channelId, settings);
    pools.set(chat.channelId, pool);
    const { seat, explanation } = choose(pool, chat);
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

// One routing pass: loads the front of the queue and the roster, asks the router, and saves its decisions.
// It reads what is stored and lays this write's own changes over it, so that a new chat is saved only once.
import { WAIT_RANK, waitRank } from '@team-inbox/contract';
import { raw, sql } from '../../core/database/reader';
import type { WorkspaceRow } from '../../core/schema/rows';
import { members } from '../../core/schema/tables';
import type { RowChange } from '../../core/writes/heldRows';
import { perWrite, type Write } from '../../core/writes/write';
import { lineHead, poolIds } from '../assignment/queue';
import type { ChatRow } from '../conversations/chatRow';
import { heldChat, loadChatsToChange } from '../conversations/chats';
import { conversations } from '../conversations/chatTable';
import { lineId, passedOver } from '../conversations/derivedColumns';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import type { Occasion } from '../conversations/lifecycle/journal';
import { backToUsualPerson, returningChats, withBusyAssignee } from './returning';
import {
  type Decision,
  hasRoomFor,
  inQueueOrder,
  poolOf,
  roomOf,
  routeChats,
  type Seat,
  type WaitingChat,
} from './router';
import { toSeat, toWaitingChat } from './seats';

/** Keeps each commit short, so that other calls get their turn while a backlog drains. */
export const CHATS_PER_PASS = 200;
export const TICK_MS = 400;

/** The tick asks for a full pass with `wanted`, and says whether it follows one that left chats to route. */
export const passOrder = perWrite(() => ({ wanted: false, continuing: false }));

/** Until when a workspace's seats are taken to be full without counting again. */
const fullUntil = new WeakMap<WorkspaceRow, number>();

const STALE_RANK = raw(String(WAIT_RANK.stale));

function makesRoom({ row, before }: RowChange<ChatRow>): boolean {
  return Boolean(before?.is_load && (!row.is_load || row.assignee_id !== before.assignee_id));
}

function joinsLine({ row, before }: RowChange<ChatRow>): boolean {
  if (lineId(row) === null) return false;
  return (
    !before ||
    lineId(before) !== lineId(row) ||
    waitRank(before) !== waitRank(row) ||
    before.wait !== row.wait
  );
}

/** Counting stops at the limit, since all that matters is the room left, and for stale chats whether there is any load. */
async function loadSeats(write: Write, changed: ChatRow[], forStaleChats: boolean): Promise<Seat[]> {
  const active = [...write.members.values()].filter((member) => member.status === 'active');
  const seats = active.map((member) => toSeat(member, write.workspace.routing));
  const counted = new Map(
    seats
      .filter((seat) => (forStaleChats || seat.limit !== null) && roomOf(seat) > 0)
      .map((seat) => [seat.id, seat]),
  );
  if (counted.size === 0) return seats;

  const loads = await write.stored.rows<{ id: string; load: number }>(sql`
    select seat.id, (select count(*) from (
      select 1 from conversations
      where assignee_id = seat.id and is_load and id not in (select unnest(${changed.map((chat) => chat.id)}::uuid[]))
      limit seat.cap) busy) as load
    from unnest(${[...counted.keys()]}::uuid[], ${Array.from(counted.values(), (seat) => seat.limit ?? 1)}::int[]) seat(id, cap)`);
  for (const { id, load } of loads) (counted.get(id) as Seat).load = load;
  for (const chat of changed) {
    const seat = counted.get(chat.assignee_id ?? '');
    if (seat && chat.is_load) seat.load += 1;
  }
  return seats;
}

/** Only chats that someone could take are fetched, so those that nobody can take never block a line. */
async function loadFront(
  write: Write,
  seats: Seat[],
  changed: ChatRow[],
  stale: boolean,
): Promise<{ chats: WaitingChat[]; isCut: boolean }> {
  const { routing } = write.workspace;
  const free = seats.filter((seat) => hasRoomFor(seat, stale ? WAIT_RANK.stale : WAIT_RANK.usual));
  const takers = new Map(
    poolIds(write)
      .map((id) => [id, poolOf(free, id, routing).map((seat) => seat.id)] as const)
      .filter(([, ids]) => ids.length > 0),
  );
  if (takers.size === 0) return { chats: [], isCut: false };

  const count = Math.min(
    CHATS_PER_PASS,
    stale ? free.length : free.reduce((room, seat) => room + roomOf(seat), 0),
  );
  const isTimerOn = routing.unanswered_minutes !== null;
  const canGo = sql`wait_rank ${raw(stale ? '=' : '<')} ${STALE_RANK} and rest_until is null
    and (queued or ${isTimerOn}) and id <> all(${changed.map((chat) => chat.id)}::uuid[])
    and (passed_over = '{}' or not to_jsonb(passed_over) @> (${JSON.stringify(Object.fromEntries(takers))}::text::jsonb -> line_id::text))`;
  // Lines are mostly empty, and finding no ids costs far less than finding no whole rows.
  const heads = await write.stored.rows<{ id: string }>(
    sql`select id from conversations where ${lineHead([...takers.keys()], canGo, count)}`,
  );
  await loadChatsToChange(
    write,
    heads.map(({ id }) => id),
  );
  const stored = heads.flatMap(({ id }) => write.peek(conversations, id) ?? []);
  const fresh = changed.filter(
    (chat) =>
      (waitRank(chat) === WAIT_RANK.stale) === stale &&
      !chat.wait?.rest_until &&
      (chat.queued || isTimerOn) &&
      takers.get(lineId(chat) ?? '')?.some((id) => !passedOver(chat).includes(id)),
  );
  const front = [...stored, ...fresh].map((chat) => toWaitingChat(chat, routing)).sort(inQueueOrder);
  return { chats: front.slice(0, count), isCut: front.length >= count };
}

function carryOut(write: Write, decisions: Decision[], occasion: Occasion): void {
  for (const { chatId, memberId, reason, explanation } of decisions) {
    const move = { type: 'moved', to: memberId, by: null, reason, explanation } as const;
    applyEvent(write, heldChat(write, chatId), move, occasion);
    if (explanation.why !== 'oldest_turn') continue;
    write.update(members, write.actor(memberId), { last_turn: write.nextOrdinal() }, { quiet: true });
  }
}

/** Returns whether there may be chats left to route. */
async function assignWaiting(write: Write, returning: ChatRow[], isFull: boolean): Promise<boolean> {
  const { routing } = write.workspace;
  const occasion = { continuing: passOrder(write).continuing };
  carryOut(
    write,
    returning.flatMap((chat) => backToUsualPerson(write, chat) ?? []),
    occasion,
  );

  const changed = write.changes(conversations).map((change) => change.row);
  const seats = await loadSeats(write, changed, isFull);
  const displaced = withBusyAssignee(returning, seats).map((chat) => toWaitingChat(chat, routing));
  if (!seats.some((seat) => roomOf(seat) > 0)) fullUntil.set(write.workspace, write.now + TICK_MS);
  const fronts = [await loadFront(write, seats, changed, false)];
  if (isFull && !fronts[0]?.isCut) fronts.push(await loadFront(write, seats, changed, true));
  const waiting = fronts.flatMap((front) => front.chats);
  const decisions = routeChats([...waiting, ...displaced], seats, routing);

  occasion.continuing ||= waiting.length >= CHATS_PER_PASS;
  carryOut(write, decisions, occasion);
  return decisions.length > 0 && fronts.some((front) => front.isCut);
}

/**
 * Routes at once what has just come, and everything when the team or the settings have changed. Returns what is
 * left for the tick: the rest of a backlog, or another look because room was made.
 */
export async function runRoutingPass(write: Write): Promise<'backlog' | 'look' | null> {
  const { workspace, workspaceBefore } = write;
  if (!workspace.routing.enabled || workspace.closed_since) return null;
  const isFull =
    passOrder(write).wanted ||
    write.changes(members).length > 0 ||
    workspace.routing !== workspaceBefore.routing ||
    workspaceBefore.closed_since !== null;
  if (isFull || write.changes(conversations).some(makesRoom)) fullUntil.delete(workspace);
  const mayHaveRoom = write.now >= (fullUntil.get(workspace) ?? 0);
  const returning = returningChats(write);
  if (isFull || returning.length > 0 || (mayHaveRoom && write.changes(conversations).some(joinsLine))) {
    if (await assignWaiting(write, returning, isFull)) return 'backlog';
  }
  const isLeft = (change: RowChange<ChatRow>): boolean => makesRoom(change) || (!isFull && joinsLine(change));
  return write.hasRawChanges || write.changes(conversations).some(isLeft) ? 'look' : null;
}

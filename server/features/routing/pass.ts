// One routing pass: loads the front of the queue and the roster, asks the router, and saves its decisions.
// It reads what is stored and lays this write's own changes over it, so that a new chat is saved only once.
import { MINUTE } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import { sql } from '../../core/database/reader';
import type { WorkspaceRow } from '../../core/schema/rows';
import { members } from '../../core/schema/tables';
import type { RowChange } from '../../core/writes/heldRows';
import { perWrite, type Write } from '../../core/writes/write';
import { moveChat } from '../assignment/move';
import { queueHead } from '../assignment/queue';
import type { ChatRow } from '../conversations/chatRow';
import { heldChat, storedChats } from '../conversations/chats';
import { conversations } from '../conversations/chatTable';
import { busyUntil, isQueued, timerFrom } from '../conversations/derivedColumns';
import { newsOf } from '../conversations/news';
import { byLongestWait, poolOf, roomOf, routeChats, type Seat, type WaitingChat } from './router';
import { toSeat, toWaitingChat } from './seats';

/** Keeps each commit short, so that other calls get their turn while a backlog drains. */
const CHATS_PER_PASS = 200;
const MAX_TIMER_MOVES = 2;
export const TICK_MS = 400;

/** Set by the caller to force a pass; `more` comes back true when there may be chats left to route. */
export const passState = perWrite(() => ({ wanted: false, timerDue: false, continuing: false, more: false }));

/** Until when a workspace's seats are taken to be full without counting again. Every tick counts. */
const fullUntil = new WeakMap<WorkspaceRow, number>();

function makesRoom({ row, before }: RowChange<ChatRow>): boolean {
  if (!before?.assignee_id) return false;
  return row.assignee_id !== before.assignee_id || (busyUntil(row) ?? '') < (busyUntil(before) ?? '');
}

async function loadSeats(write: Write, changed: ChatRow[]): Promise<Seat[]> {
  const active = [...write.members.values()].filter((member) => member.status === 'active');
  const seats = active.map((member) => toSeat(member, write.workspace.routing));
  const limited = new Map(
    seats.filter((seat) => seat.limit !== null && roomOf(seat) > 0).map((seat) => [seat.id, seat]),
  );
  if (limited.size === 0) return seats;

  // Counting stops at the limit, since all that matters is the room left.
  const loads = await write.stored.rows<{ id: string; load: number }>(sql`
    select seat.id, (select count(*) from (
      select 1 from conversations
      where assignee_id = seat.id and busy_until > ${write.nowIso} and id <> all(${changed.map((chat) => chat.id)}::uuid[])
      limit seat.cap) busy) as load
    from unnest(${[...limited.keys()]}::uuid[], ${Array.from(limited.values(), (seat) => seat.limit)}::int[]) seat(id, cap)`);
  for (const { id, load } of loads) (limited.get(id) as Seat).load = load;
  for (const chat of changed) {
    const seat = limited.get(chat.assignee_id ?? '');
    if (seat && (busyUntil(chat) ?? '') > write.nowIso) seat.load += 1;
  }
  return seats;
}

/** Only chats that someone could take are fetched, so those that nobody can take never block the line. */
async function loadQueue(
  write: Write,
  seats: Seat[],
  changed: ChatRow[],
): Promise<{ chats: WaitingChat[]; isCut: boolean }> {
  const takers = new Map<string, string[]>();
  for (const channelId of write.channels.keys()) {
    const free = poolOf(seats, channelId, write.workspace.routing).filter((seat) => roomOf(seat) > 0);
    if (free.length > 0)
      takers.set(
        channelId,
        free.map((seat) => seat.id),
      );
  }
  if (takers.size === 0) return { chats: [], isCut: false };

  const count = Math.min(
    CHATS_PER_PASS,
    seats.reduce((room, seat) => room + roomOf(seat), 0),
  );
  const canGo = sql`(rest_until is null or rest_until <= ${write.nowIso})
    and id <> all(${changed.map((chat) => chat.id)}::uuid[])
    and (passed_over = '{}' or not to_jsonb(passed_over) @> (${JSON.stringify(Object.fromEntries(takers))}::text::jsonb -> channel_id::text))`;
  const stored = await storedChats(write, queueHead([...takers.keys()], canGo, count));
  const fresh = changed.filter(
    (chat) =>
      isQueued(chat) &&
      (chat.rest_until ?? '') <= write.nowIso &&
      takers.get(chat.channel_id)?.some((id) => !chat.passed_over.includes(id)),
  );
  const front = [...stored, ...fresh].map((chat) => toWaitingChat(chat)).sort(byLongestWait);
  return { chats: front.slice(0, count), isCut: front.length >= count };
}

async function loadTimedOut(write: Write): Promise<ChatRow[]> {
  const minutes = write.workspace.routing.unanswered_minutes;
  if (minutes === null || !passState(write).timerDue) return [];
  const cutoff = iso(write.now - minutes * MINUTE);
  const chats = await storedChats(
    write,
    sql`workspace_id = ${write.workspace.id} and timer_from <= ${cutoff} order by timer_from limit ${CHATS_PER_PASS}`,
  );
  return chats.filter((chat) => (timerFrom(chat) ?? write.nowIso) <= cutoff);
}

async function assignWaiting(write: Write, changed: ChatRow[], timedOut: ChatRow[]): Promise<void> {
  const state = passState(write);
  const seats = await loadSeats(write, changed);
  if (!seats.some((seat) => roomOf(seat) > 0)) fullUntil.set(write.workspace, write.now + TICK_MS);
  const queue = await loadQueue(write, seats, changed);
  const movable = timedOut.filter(
    (chat) => chat.routed && chat.timer_moves < MAX_TIMER_MOVES && !isQueued(chat),
  );
  const waiting = [...queue.chats, ...movable.map((chat) => toWaitingChat(chat, true))];
  const decisions = routeChats(waiting, seats, write.workspace.routing);

  state.more = queue.isCut && decisions.length > 0;
  const group = { continuing: state.continuing || queue.chats.length === CHATS_PER_PASS };
  for (const { chatId, memberId, reason, explanation } of decisions) {
    moveChat(write, heldChat(write, chatId), { to: memberId, by: null, reason, explanation, group });
    if (explanation.why !== 'oldest_turn') continue;
    write.update(members, write.actor(memberId), { last_turn: write.nextOrdinal() }, { quiet: true });
  }
}

export async function runRoutingPass(write: Write): Promise<void> {
  const { enabled } = write.workspace.routing;
  const changed = write.changes(conversations).map((change) => change.row);
  const timedOut = await loadTimedOut(write);
  const versions = timedOut.map((chat) => chat.assignment_version);
  // Room made in any other way is found by the next tick.
  const isForced = passState(write).wanted || write.changes(members).length > 0;
  if (isForced || write.changes(conversations).some(makesRoom)) fullUntil.delete(write.workspace);
  const mayHaveRoom = write.now >= (fullUntil.get(write.workspace) ?? 0);
  const isCalledFor = isForced || (mayHaveRoom && changed.some(isQueued));
  if (enabled && isCalledFor) await assignWaiting(write, changed, timedOut);

  for (const chat of timedOut.filter((chat, index) => chat.assignment_version === versions[index])) {
    write.update(conversations, chat, { timer_alerted: true }, { quiet: true });
    newsOf(write, chat).unanswered = true;
  }
}

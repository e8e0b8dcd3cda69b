// Read-only views of routing: who carries what, and why a chat still waits.
import { LIMITS, type WaitReason, type Workload } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import { type Reader, sql } from '../../core/database/reader';
import { loadRoster, type Roster } from '../../core/writes/roster';
import { LONGEST_WAIT_FIRST, queueHead } from '../assignment/queue';
import type { ChatRow } from '../conversations/chatRow';
import { isQueued } from '../conversations/derivedColumns';
import { readListedChats } from '../conversations/listedChats';
import { choose, poolOf, type Seat } from './router';
import { toSeat, toWaitingChat } from './seats';

const QUEUE_SHOWN = 50;

type Carried = Workload['members'][number];

async function readSeats(
  db: Reader,
  roster: Roster,
  now: number,
): Promise<{ seats: Seat[]; carried: Carried[] }> {
  const active = [...roster.members.values()].filter((member) => member.status === 'active');
  const rows = await db.rows<Omit<Carried, 'limit'>>(sql`
    select member.id as member_id, busy.*, exists (
        select 1 from notifications where member_id = member.id and follow_up = 'mailed') as unreachable
    from unnest(${active.map((member) => member.id)}::uuid[]) with ordinality member(id, place), lateral (
      select count(*) as load, count(waiting_since) as waiting, min(waiting_since) as oldest_wait_since
      from conversations where assignee_id = member.id and busy_until > ${iso(now)}) busy
    order by member.place`);
  const seats = active.map((member, index) => toSeat(member, roster.workspace.routing, rows[index]?.load));
  return { seats, carried: rows.map((row, index) => ({ ...row, limit: seats[index]?.limit ?? null })) };
}

async function readQueue(db: Reader, channelIds: string[], now: number): Promise<Workload['queue']> {
  const closedBy = now - LIMITS.windowMs;
  const isClosing = sql`last_inbound_at > ${iso(closedBy)} and last_inbound_at <= ${iso(closedBy + LIMITS.closingSoonMs)}`;
  const [longest, totals] = await Promise.all([
    readListedChats(db, queueHead(channelIds, sql`true`, QUEUE_SHOWN)),
    db.row<{ size: number; closing: number; soonest: string[] | null }>(sql`
      select count(*) as size, count(*) filter (where ${isClosing}) as closing,
        (array_agg(id order by last_inbound_at) filter (where ${isClosing}))[1:${QUEUE_SHOWN}] as soonest
      from conversations where queued and channel_id = any(${channelIds})`),
  ]);
  const further = (totals?.soonest ?? []).filter((id) => !longest.some((chat) => chat.id === id));
  const closing = further.length
    ? await readListedChats(db, sql`id = any(${further}) ${LONGEST_WAIT_FIRST}`)
    : [];
  return {
    size: totals?.size ?? 0,
    oldest_wait_since: longest[0]?.waiting_since ?? null,
    closing: totals?.closing ?? 0,
    items: [...longest, ...closing],
  };
}

export async function readWorkload(db: Reader, workspaceId: string, now: number): Promise<Workload> {
  const roster = await loadRoster(db, workspaceId);
  const channelIds = [...roster.channels.keys()];
  const [{ seats, carried }, queue] = await Promise.all([
    readSeats(db, roster, now),
    readQueue(db, channelIds, now),
  ]);
  return {
    members: carried,
    queue,
    channels: channelIds.map((channel_id) => {
      const pool = poolOf(seats, channel_id, roster.workspace.routing);
      const { seat, explanation } = choose(pool, { skip: [], contactAssigneeId: null });
      return {
        channel_id,
        pool_size: pool.length,
        next_member_id: seat?.id ?? null,
        passed_over: explanation.passed_over,
      };
    }),
  };
}

export async function readWaitReason(db: Reader, chat: ChatRow, now: number): Promise<WaitReason> {
  if (!isQueued(chat)) {
    return {
      state: 'not_queued',
      place: null,
      passed_over: choose([], toWaitingChat(chat)).explanation.passed_over,
    };
  }
  const roster = await loadRoster(db, chat.workspace_id);
  const { routing } = roster.workspace;
  const pool = poolOf((await readSeats(db, roster, now)).seats, chat.channel_id, routing);
  const { seat, explanation } = choose(pool, toWaitingChat(chat));
  const line = await db.row<{ place: number }>(sql`select count(*) as place from conversations
    where queued and channel_id = any(${[...roster.channels.keys()]})
      and (waiting_since, wait_order) <= (${chat.waiting_since}::timestamptz, ${chat.wait_order}::bigint)`);

  const causes: [WaitReason['state'], boolean][] = [
    ['routing_off', !routing.enabled],
    ['empty_pool', pool.length === 0],
    ['nobody_free', !seat],
    ['resting', (chat.rest_until ?? '') > iso(now)],
  ];
  const state = causes.find(([, holds]) => holds)?.[0] ?? 'next_up';
  return { state, place: line?.place ?? null, passed_over: explanation.passed_over };
}

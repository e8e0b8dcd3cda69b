// Read-only views of routing: who carries what, and why a chat still waits.
import {
  api,
  WAIT_RANK,
  type WaitCause,
  type WaitReason,
  type Workload,
  waitRank,
} from '@team-inbox/contract';
import { earliest } from '../../core/clock';
import type { Context } from '../../core/context';
import { type Reader, sql } from '../../core/database/reader';
import { fitting } from '../../core/paging';
import { isNotHidden } from '../../core/records';
import type { WorkspaceRow } from '../../core/schema/rows';
import { loadRoster, type Roster } from '../../core/writes/roster';
import { lineHead, poolIds } from '../assignment/queue';
import type { ChatRow } from '../conversations/chatRow';
import { readChats } from '../conversations/chats';
import { lineId } from '../conversations/derivedColumns';
import { QUEUE_ORDER } from '../conversations/inboxQueries';
import { type Reachability, readReachability } from '../notifications/unreachable';
import type { AppUse } from './appUse';
import { choose, NEW_CHAT, NOBODY_PASSED_OVER, poolOf, roomOf, type Seat } from './router';
import { toSeat, toWaitingChat } from './seats';

const QUEUE_SHOWN = 50;

type Carried = Omit<Workload['members'][number], keyof Reachability>;

interface Line {
  line_id: string;
  size: number;
  closing: number;
  oldest: string;
}

async function readSeats(db: Reader, roster: Roster): Promise<{ seats: Seat[]; carried: Carried[] }> {
  const active = [...roster.members.values()].filter((member) => member.status === 'active');
  const rows = await db.rows<Omit<Carried, 'limit'>>(sql`
    select member.id as member_id, busy.*
    from unnest(${active.map((member) => member.id)}::uuid[]) with ordinality member(id, place), lateral (
      select count(*) filter (where is_load) as load, count(waiting_since) as waiting,
        min(waiting_since) filter (where wait_stage <> 'lapsed') as oldest_wait_since
      from conversations where assignee_id = member.id and (is_load or waiting_since is not null)) busy
    order by member.place`);
  const seats = active.map((member, index) => toSeat(member, roster.workspace.routing, rows[index]?.load));
  return { seats, carried: rows.map((row, index) => ({ ...row, limit: seats[index]?.limit ?? null })) };
}

/** Why this chat waits in its pool, or with none, why a new one would. */
function waitCause({ routing, closed_since }: WorkspaceRow, pool: Seat[], chat?: ChatRow): WaitCause {
  const needs = chat ? toWaitingChat(chat, routing) : NEW_CHAT;
  const { seat, explanation } = choose(pool, needs);
  const causes: [WaitCause['state'], boolean][] = [
    ['routing_off', !routing.enabled],
    ['closed', closed_since !== null],
    ['empty_pool', pool.length === 0],
    ['stale', !seat && needs.rank === WAIT_RANK.stale],
    ['nobody_free', !seat],
    ['resting', Boolean(chat?.wait?.rest_until)],
  ];
  return { state: causes.find(([, holds]) => holds)?.[0] ?? 'next_up', passed_over: explanation.passed_over };
}

async function readShownChats(db: Reader, lines: Line[]): Promise<ChatRow[]> {
  if (lines.length === 0) return [];
  const first = await readChats(
    db,
    lineHead(
      lines.map((line) => line.line_id),
      sql`queued and ${isNotHidden('channel_id', 'contact_id')}`,
      QUEUE_SHOWN,
    ),
  );
  const closingIn = lines.filter((line) => line.closing > 0).map((line) => line.line_id);
  if (closingIn.length === 0) return first;
  const closing = await readChats(
    db,
    sql`id <> all(${first.map((chat) => chat.id)}::uuid[]) and id = any(array(
      select id from conversations where queued and line_id = any(${closingIn}) and wait_stage = 'closing'
        and ${isNotHidden('channel_id', 'contact_id')}
      order by last_inbound_at limit ${QUEUE_SHOWN})) ${QUEUE_ORDER}`,
  );
  return [...first, ...closing];
}

async function readWorkload(
  db: Reader,
  workspaceId: string,
  reachability: ReadonlyMap<string, Reachability>,
): Promise<Workload> {
  const roster = await loadRoster(db, workspaceId);
  const { workspace } = roster;
  const [{ seats, carried }, lines, lapsed] = await Promise.all([
    readSeats(db, roster),
    db.rows<Line>(sql`
      select line_id, count(*) as size, count(*) filter (where wait_stage = 'closing') as closing, min(waiting_since) as oldest
      from conversations where queued and line_id = any(${poolIds(roster)}) group by line_id`),
    db.row<{ count: number }>(
      sql`select count(*) from conversations where workspace_id = ${workspaceId} and wait_stage = 'lapsed'`,
    ),
  ]);
  const items = fitting(await readShownChats(db, lines));
  const pools = new Map(poolIds(roster).map((id) => [id, poolOf(seats, id, workspace.routing)]));
  const poolWithId = (id: string | null): Seat[] => pools.get(id ?? '') ?? [];
  const outlook = (id: string): Omit<Workload['channels'][number], 'channel_id'> => ({
    ...waitCause(workspace, poolWithId(id)),
    pool_size: poolWithId(id).length,
    free: poolWithId(id).filter((seat) => roomOf(seat) > 0).length,
    queued: lines.find((line) => line.line_id === id)?.size ?? 0,
    next_member_id: choose(poolWithId(id), NEW_CHAT).seat?.id ?? null,
  });
  const oldestQueued = earliest(lines.map((line) => line.oldest));
  return {
    members: carried.map((row) => ({
      ...row,
      unreachable: false,
      mail_works: true,
      ...reachability.get(row.member_id),
    })),
    oldest_wait_since: earliest([oldestQueued, ...carried.map((row) => row.oldest_wait_since)]),
    lapsed: lapsed?.count ?? 0,
    queue: {
      size: lines.reduce((sum, line) => sum + line.size, 0),
      oldest_wait_since: oldestQueued,
      closing: lines.reduce((sum, line) => sum + line.closing, 0),
      items,
      reasons: Object.fromEntries(
        items.map((chat) => [chat.id, waitCause(workspace, poolWithId(lineId(chat)), chat)]),
      ),
    },
    channels: Array.from(roster.channels.keys(), (id) => ({ channel_id: id, ...outlook(id) })),
    departments: workspace.routing.departments.map(({ id }) => ({ department_id: id, ...outlook(id) })),
  };
}

export function addWorkloadRoute(context: Context, use: AppUse): void {
  context.route(api.getWorkload, async ({ workspaceId, member }) => {
    // Someone who has just come back to the app is no longer unreachable.
    await use.save();
    return readWorkload(context.db, workspaceId, await readReachability(context, member));
  });
}

export async function readWaitReason(db: Reader, chat: ChatRow): Promise<WaitReason> {
  if (!chat.queued) return { state: 'not_queued', place: null, passed_over: NOBODY_PASSED_OVER };
  const roster = await loadRoster(db, chat.workspace_id);
  const pool = poolOf((await readSeats(db, roster)).seats, lineId(chat) ?? '', roster.workspace.routing);
  const line = await db.row<{ place: number }>(sql`select count(*) as place from conversations
    where queued and line_id = any(${poolIds(roster)}) and (wait_rank, waiting_since, wait_order)
      <= (${waitRank(chat)}::smallint, ${chat.waiting_since}::timestamptz, ${chat.wait_order}::bigint)`);
  return { ...waitCause(roster.workspace, pool, chat), place: line?.place ?? null };
}

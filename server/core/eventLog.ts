// The numbered events of each workspace, kept so that a client can catch up from its cursor.
import { type Addressing, DAY, type Reach, reachOf, type Team } from '@team-inbox/contract';
import { iso } from './clock';
import { type Reader, type Sql, sql } from './database/reader';
import type { Announcement } from './schema/table';

/** Serialised once, however many sockets get it. */
export interface LoggedEvent {
  seq: number;
  type: string;
  /** With how far it had to go when it was committed. */
  to: (Addressing & { reach?: Reach }) | null;
  json: Buffer;
}

export interface Commit {
  workspaceId: string;
  firstSeq: number;
  lastSeq: number;
  events: LoggedEvent[];
}

export interface LogTail {
  cursor: number;
  /** Null when the log no longer reaches back that far, holds too much since, or never issued that cursor. */
  events: LoggedEvent[] | null;
}

const KEPT_EVENTS = 5000;
/** A client that is further behind than this reloads, which costs it less. */
const TAIL_BYTES = 12 * 1024 * 1024;
const KEPT_MS = 7 * DAY;

export function loggedEvent(seq: number, { to, type, data }: Announcement, team: Team): LoggedEvent {
  return {
    seq,
    type,
    to: to ? { ...to, reach: reachOf(to, team) } : null,
    json: Buffer.from(JSON.stringify({ seq, type, data })),
  };
}

/** One line an event: its type, its addressing and its JSON, apart by tabs, which JSON never holds bare. */
export function appendToLog({ workspaceId, firstSeq, lastSeq, events }: Commit, at: string): Sql {
  const lines = Buffer.concat(
    events.flatMap(({ type, to, json }) => [Buffer.from(`\n${type}\t${JSON.stringify(to)}\t`), json]),
  ).subarray(1);
  return sql`insert into event_log values (${workspaceId}, ${firstSeq}, ${lastSeq}, ${at}, ${lines})`;
}

export async function readLog(db: Reader, workspaceId: string, since: number | null): Promise<LogTail> {
  const rows = await db.rows<{ seq: number; first_seq: number | null; events: string | null }>(sql`
    select w.seq, log.first_seq, log.events from workspaces w
    left join event_log log
      on log.workspace_id = w.id and log.last_seq > ${since}::bigint and w.seq - ${since}::bigint <= ${KEPT_EVENTS}
      and (select sum(octet_length(events)) from event_log
        where workspace_id = ${workspaceId} and last_seq > ${since}::bigint) <= ${TAIL_BYTES}
    where w.id = ${workspaceId} order by log.last_seq`);
  const cursor = rows[0]?.seq ?? 0;
  if (since === null || since === cursor) return { cursor, events: [] };
  if ((rows[0]?.first_seq ?? Infinity) > since + 1) return { cursor, events: null };
  const events = rows.flatMap((row) =>
    (row.events ?? '').split('\n').map((line, index): LoggedEvent => {
      const [type = '', to = 'null', json = ''] = line.split('\t');
      return { seq: (row.first_seq ?? 0) + index, type, to: JSON.parse(to), json: Buffer.from(json) };
    }),
  );
  return { cursor, events: events.filter((event) => event.seq > since) };
}

/** For erasure. The log must have no holes, so all before the last mention goes too, and clients that far behind reload. */
export function dropLogThrough(workspaceId: string, mentionedId: string): Sql {
  return sql`delete from event_log where workspace_id = ${workspaceId} and last_seq <= (
    select max(last_seq) from event_log where workspace_id = ${workspaceId} and strpos(events, ${mentionedId}) > 0)`;
}

export async function pruneLog(db: Reader, now: number): Promise<void> {
  await db.rows(sql`delete from event_log log using workspaces w
    where w.id = log.workspace_id and (log.last_seq <= w.seq - ${KEPT_EVENTS} or log.at < ${iso(now - KEPT_MS)})`);
}

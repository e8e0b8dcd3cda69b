// Works out a period's figures from its wait rows and its assignment history.
import type { Report, ReportFigures, ReportGrouping } from '@team-inbox/contract';
import { type Reader, raw, type Sql, sql } from '../../core/database/reader';
import { positionAt } from '../../core/writes/write';
import { type Day, endedOn, forEachDay, type Scope } from './period';

/** Longer than any move can wait for its Undo. */
const UNDO_REACH_MS = 60_000;

const KEYS: Record<ReportGrouping, Sql> = {
  member: raw('member_id'),
  department: raw('department_id'),
  channel: raw('channel_id'),
  day: raw('null::uuid'),
};

/** By nearest rank. */
function percentile(sorted: Int32Array, percent: number): number | null {
  return sorted[Math.ceil((sorted.length * percent) / 100) - 1] ?? null;
}

class Tally {
  readonly counts = { waits: 0, windows_missed: 0, assigned: 0, handed_over: 0, timed_out: 0 };
  /** Packed as `packedTimes` writes them. */
  readonly times: Buffer[] = [];

  addWaits(waits: number, missed: number, times: Buffer | null): void {
    this.counts.waits += waits;
    this.counts.windows_missed += missed;
    if (times) this.times.push(times);
  }

  figures(): ReportFigures {
    const bytes = Buffer.concat(this.times);
    const packed = new Int32Array(bytes.length / 4).map((_, index) => bytes.readInt32BE(index * 4)).sort();
    const seconds = (times: Int32Array, percent: number): number | null => {
      const time = percentile(times, percent);
      return time && time >> 1;
    };
    return {
      ...this.counts,
      replied: packed.length,
      median_reply_seconds: seconds(packed, 50),
      p90_reply_seconds: seconds(packed, 90),
      median_first_reply_seconds: seconds(
        packed.filter((time) => time & 1),
        50,
      ),
    };
  }
}

/** Four bytes a reply: twice its seconds, plus one for a first wait. Rows or text would take far longer to pass on. */
function packedTimes(column: 'seconds' | 'held_seconds'): Sql {
  return raw(`string_agg(int4send(${column} * 2 + is_first::int), '') filter (where outcome = 'replied')`);
}

function readWaits(db: Reader, scope: Scope, day: Day, by: ReportGrouping) {
  const isPersonal = scope.onlyMemberId !== null;
  return db.rows<{
    key: string | null;
    waits: number;
    missed: number;
    times: Buffer | null;
    own_times: Buffer | null;
  }>(sql`
    select ${KEYS[by]} as key, count(*) as waits, count(*) filter (where window_missed) as missed,
      ${packedTimes(isPersonal ? 'held_seconds' : 'seconds')} as times,
      ${by === 'member' ? packedTimes('held_seconds') : raw('null')} as own_times
    from waits where ${endedOn(day, scope)} group by 1`);
}

interface Moves {
  key: string | null;
  from_member_id: string | null;
  member_id: string | null;
  moves: number;
  handed_over: number;
  timed_out: number;
}

/** Each row names the member whom the moves left, or the one to whom they went. */
function readMoves(
  db: Reader,
  { workspaceId }: Scope,
  { start, end }: Day,
  by: ReportGrouping,
): Promise<Moves[]> {
  const upTo = (time: number): Sql =>
    sql`workspace_id = ${workspaceId} and position >= ${positionAt(start)} and position < ${positionAt(time)}`;
  return db.rows(sql`
    select ${KEYS[by === 'member' ? 'day' : by]} as key, from_member_id, member_id, count(*) as moves,
      count(*) filter (where reason in ('manual', 'released')) as handed_over,
      count(*) filter (where reason = 'unanswered') as timed_out
    from assignments
    where ${upTo(end)} and channel_id is not null and reason <> 'undone' and from_member_id is distinct from member_id
      and id not in (
        select reversed.id from (select conversation_id, seq from assignments where ${upTo(end + UNDO_REACH_MS)} and reason = 'undone') undo,
          lateral (select id from assignments where conversation_id = undo.conversation_id and seq < undo.seq order by seq desc limit 1) reversed)
    group by 1, grouping sets (from_member_id, member_id)`);
}

export async function readFigures(
  db: Reader,
  scope: Scope,
  by: ReportGrouping,
): Promise<Pick<Report, 'total' | 'rows'>> {
  const total = new Tally();
  const rows = new Map<string | null, Tally>(
    by === 'day' ? scope.days.map(({ date }) => [date, new Tally()]) : [],
  );
  const rowOf = (id: string | null): Tally => rows.get(id) ?? (rows.set(id, new Tally()).get(id) as Tally);

  await forEachDay(scope, async (day) => {
    const idOf = (key: string | null): string | null => (by === 'day' ? day.date : key);
    for (const { key, waits, missed, times, own_times } of await readWaits(db, scope, day, by)) {
      total.addWaits(waits, missed, times);
      if (key !== null || by !== 'member') rowOf(idOf(key)).addWaits(waits, missed, own_times ?? times);
    }
    for (const moves of await readMoves(db, scope, day, by)) {
      const count = (figure: keyof Tally['counts'], memberId: string | null, amount: number): void => {
        if (amount === 0 || memberId === null || memberId !== (scope.onlyMemberId ?? memberId)) return;
        total.counts[figure] += amount;
        rowOf(by === 'member' ? memberId : idOf(moves.key)).counts[figure] += amount;
      };
      count('assigned', moves.member_id, moves.moves);
      count('handed_over', moves.from_member_id, moves.handed_over);
      count('timed_out', moves.from_member_id, moves.timed_out);
    }
  });
  const ids = [...rows.keys()].sort((a, b) => ((a ?? '~') < (b ?? '~') ? -1 : 1));
  return { total: total.figures(), rows: ids.map((id) => ({ id, ...rowOf(id).figures() })) };
}

// Works out a period's figures from its wait rows and its assignment history.
import type { Report, ReportGrouping } from '@team-inbox/contract';
import { type Reader, raw, type Sql, sql } from '../../core/database/reader';
import { positionAt } from '../../core/writes/write';
import { type Day, endedOn, forEachDay, type Scope } from './period';
import { Tally } from './tally';

/** Longer than any move can wait for its Undo. */
const UNDO_REACH_MS = 60_000;

const KEYS: Record<ReportGrouping, Sql> = {
  member: raw('member_id'),
  department: raw('department_id'),
  channel: raw('channel_id'),
  day: raw('null::uuid'),
};

function readWaits(
  db: Reader,
  scope: Scope,
  day: Day,
  by: ReportGrouping,
): Promise<{ key: string | null; packed: Buffer }[]> {
  return db.rows(
    sql`select ${KEYS[by]} as key, string_agg(packed, null) as packed from waits where ${endedOn(day, scope)} group by 1`,
  );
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
  const isPersonal = scope.onlyMemberId !== null;
  const total = new Tally();
  const rows = new Map<string | null, Tally>(
    by === 'day' ? scope.days.map(({ date }) => [date, new Tally()]) : [],
  );
  const rowOf = (id: string | null): Tally => rows.get(id) ?? (rows.set(id, new Tally()).get(id) as Tally);

  await forEachDay(scope, async (day) => {
    const idOf = (key: string | null): string | null => (by === 'day' ? day.date : key);
    for (const { key, packed } of await readWaits(db, scope, day, by)) {
      total.addWaits(packed, isPersonal);
      if (key !== null || by !== 'member') rowOf(idOf(key)).addWaits(packed, isPersonal || by === 'member');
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

// Routes for reports.
import {
  api,
  departmentOf,
  isAdmin,
  type PeriodQuery,
  type Report,
  ReportFigures,
  type ReportGrouping,
} from '@team-inbox/contract';
import type { Membership } from '../../core/callers';
import type { Context } from '../../core/context';
import { type Reader, sql } from '../../core/database/reader';
import { found } from '../../core/errors';
import { CsvFile } from '../../core/http/csvFile';
import { loadRoster, type Roster, readRouting } from '../../core/writes/roster';
import { readArrivals } from './arrivals';
import { readFigures } from './figures';
import { daysOf, type Scope } from './period';

/** Each reads a whole period, so a workspace gets far fewer of these than of other calls. */
const LIMIT = { perMinute: 600 };

function asCsv(
  { members, channels, workspace }: Roster,
  by: ReportGrouping,
  report: Pick<Report, 'total' | 'rows'>,
): CsvFile {
  const names: Record<ReportGrouping, (id: string) => string | undefined> = {
    member: (id) => members.get(id)?.display_name,
    channel: (id) => channels.get(id)?.label,
    department: (id) => departmentOf(id, workspace.routing)?.name,
    day: (id) => id,
  };
  const columns = ReportFigures.keyof().options;
  const line = (name: string, figures: ReportFigures) => [name, ...columns.map((column) => figures[column])];
  return new CsvFile(`report-by-${by}.csv`).add([
    [by, ...columns],
    ...report.rows.map((row) =>
      line(row.id === null ? `No ${by}` : (names[by](row.id) ?? `Deleted ${by}`), row),
    ),
    line('Total', report.total),
  ]);
}

async function readPresent(
  db: Reader,
  { workspaceId, onlyMemberId }: Scope,
): Promise<Omit<Report, 'total' | 'rows'>> {
  const theirs = onlyMemberId ? sql`and assignee_id = ${onlyMemberId}` : sql``;
  const present = await db.row<Report['still_waiting'] & Pick<Report, 'recorded_since'>>(sql`
    select count(*), min(waiting_since) as oldest_since, (select reports_since from workspaces where id = ${workspaceId}) as recorded_since
    from conversations where workspace_id = ${workspaceId} and waiting_since is not null ${theirs}`);
  const { recorded_since, ...still_waiting } = found(present, 'workspace');
  return { still_waiting, recorded_since };
}

export function reportsFeature({ route, db, clock }: Context): void {
  async function scopeOf(member: Membership, query: PeriodQuery): Promise<Scope> {
    const { workspace_id: workspaceId } = member;
    const timeZone = query.time_zone ?? (await readRouting(db, workspaceId)).hours.time_zone;
    return {
      workspaceId,
      timeZone,
      onlyMemberId: isAdmin(member) ? null : member.id,
      days: daysOf(query, timeZone, clock.now()),
    };
  }

  route(
    api.getReport,
    async ({ workspaceId, member, query }) => {
      const scope = await scopeOf(member, query);
      const [present, figures] = await Promise.all([
        readPresent(db, scope),
        readFigures(db, scope, query.by),
      ]);
      if (query.format === 'csv') return asCsv(await loadRoster(db, workspaceId), query.by, figures);
      return { ...figures, ...present };
    },
    LIMIT,
  );
  route(
    api.getArrivals,
    async ({ member, query }) => ({ week: await readArrivals(db, await scopeOf(member, query)) }),
    LIMIT,
  );
}

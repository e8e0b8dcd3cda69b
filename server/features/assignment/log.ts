// The admins' log of every move, to page through or to export.

import { TZDate } from '@date-fns/tz';
import { api, type CheckedInput, departmentOf, LIMITS, type Page } from '@team-inbox/contract';
import { format } from 'date-fns/format';
import type { Context } from '../../core/context';
import { join, type Reader, type Sql, sql } from '../../core/database/reader';
import { invalid } from '../../core/errors';
import { CsvFile, type CsvRow } from '../../core/http/csvFile';
import { toPage } from '../../core/paging';
import type { AssignmentRow } from '../../core/schema/rows';
import { assignments } from '../../core/schema/tables';
import { contactQuery } from '../../core/searchText';
import { loadRoster, type Roster } from '../../core/writes/roster';
import { positionAt } from '../../core/writes/write';

const ROWS_PER_READ = 1000;
const MAX_EXPORT_BYTES = 15_000_000;

type LogQuery = CheckedInput<typeof api.listAssignments>['query'];
type LogRow = AssignmentRow & { contact_name: string };

/** `contactIds` is a query. */
function aboutContacts(contactIds: Sql): Sql {
  return sql`(contact_id = any(array(${contactIds}))
    or conversation_id = any(array(select id from conversations where conversations.contact_id in (${contactIds}))))`;
}

async function readLogPage(db: Reader, workspaceId: string, query: LogQuery): Promise<Page<LogRow>> {
  const { cursor, limit, member_id, department_id, contact_id, q, reason, since, until } = query;
  const conditions = [sql`workspace_id = ${workspaceId}`];
  if (cursor) conditions.push(sql`position < ${cursor}`);
  if (since) conditions.push(sql`position >= ${positionAt(Date.parse(since))}`);
  if (until) conditions.push(sql`position < ${positionAt(Date.parse(until) + 1)}`);
  if (reason) conditions.push(sql`reason = ${reason}`);
  if (member_id) conditions.push(sql`${member_id}::uuid in (member_id, from_member_id, by_id)`);
  if (department_id) conditions.push(sql`department_id = ${department_id}`);
  if (contact_id) conditions.push(aboutContacts(sql`select ${contact_id}::uuid`));
  if (q) {
    const named = sql`workspace_id = ${workspaceId} and search @@ (select ${contactQuery(q)}::tsquery)`;
    conditions.push(aboutContacts(sql`select id from contacts where ${named}`));
  }
  const rows = await db.rows<LogRow>(sql`
    select page.*, chat.channel_id, (select name from contacts where id = coalesce(page.contact_id, chat.contact_id)) as contact_name
    from (select ${assignments.all} from assignments where ${join(conditions, ' and ')} order by position desc limit ${limit + 1}) page
    left join lateral (select channel_id, contact_id from conversations where id = page.conversation_id limit 1) chat on true
    order by position desc`);
  return toPage(rows, limit, (row) => row.position);
}

function csvRow({ workspace: { routing }, members, channels }: Roster, row: LogRow): CsvRow {
  return [
    format(new TZDate(Date.parse(row.at), routing.hours.time_zone), 'yyyy-MM-dd HH:mm:ss'),
    row.contact_name,
    channels.get(row.channel_id ?? '')?.label,
    ...[row.from_member_id, row.member_id, row.by_id].map((id) => members.get(id ?? '')?.display_name),
    departmentOf(row.department_id, routing)?.name,
    row.reason,
    row.note,
  ];
}

async function exportLog(db: Reader, workspaceId: string, query: LogQuery): Promise<CsvFile> {
  const roster = await loadRoster(db, workspaceId);
  const time = `time (${roster.workspace.routing.hours.time_zone})`;
  const file = new CsvFile('assignments.csv').add([
    [time, 'customer', 'channel', 'from', 'to', 'by', 'department', 'reason', 'note'],
  ]);
  let count = 0;
  let cursor: string | undefined;
  do {
    const page = await readLogPage(db, workspaceId, { ...query, cursor, limit: ROWS_PER_READ });
    file.add(page.items.map((row) => csvRow(roster, row)));
    count += page.items.length;
    if (count > LIMITS.exportRows || file.bytes > MAX_EXPORT_BYTES) {
      throw invalid('That is too much for one file. Choose fewer days.', 'since');
    }
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return file;
}

export function addLogRoute({ route, db }: Context): void {
  route(api.listAssignments, ({ workspaceId, query }) =>
    (query.format === 'csv' ? exportLog : readLogPage)(db, workspaceId, query),
  );
}

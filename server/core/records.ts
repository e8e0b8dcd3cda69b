// Reading one row of a workspace by id, outside a write.
import { type Reader, raw, sql } from './database/reader';
import { found } from './errors';
import type { Table, TableRow } from './schema/table';

/** `what` names the record in the 404. */
export async function readOwn<Row extends TableRow & { workspace_id: string }>(
  db: Reader,
  table: Table<Row>,
  { workspaceId, params }: { workspaceId: string; params: { id: string } },
  what: string,
): Promise<Row> {
  const row = await db.row<Row>(sql`select ${table.all} from ${raw(table.name)} where id = ${params.id}`);
  return found(row?.workspace_id === workspaceId ? row : null, what);
}

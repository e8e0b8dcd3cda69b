// Reading one row of a workspace by id, outside a write.
import { type Reader, raw, type Sql, sql } from './database/reader';
import { found } from './errors';
import type { Table, TableRow } from './schema/table';

/**
 * A condition that none of these columns names a record whose removal is under way. Written as an overlap, which
 * the planner takes to be rare, so that it changes no plan.
 */
export function isNotHidden(...columns: string[]): Sql {
  return raw(`not array[${columns}] && array(select hidden_id from removals)`);
}

/** `what` names the record in the 404. */
export async function readOwn<Row extends TableRow & { workspace_id: string }>(
  db: Reader,
  table: Table<Row>,
  { workspaceId, params }: { workspaceId: string; params: { id: string } },
  what: string,
): Promise<Row> {
  const row = await db.row<Row>(
    sql`select ${table.all} from ${raw(table.name)} where id = ${params.id} and ${isNotHidden('id')}`,
  );
  return found(row?.workspace_id === workspaceId ? row : null, what);
}

export async function hasWorkspace(db: Reader): Promise<boolean> {
  return Boolean(await db.row(sql`select 1 from workspaces limit 1`));
}

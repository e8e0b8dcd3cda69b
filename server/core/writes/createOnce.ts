// Makes a create safe to repeat after a lost answer: one `client_id` makes one record.
import { DAY } from '@team-inbox/contract';
import { v5 as idFromText } from 'uuid';
import { iso } from '../clock';
import { type Reader, sql } from '../database/reader';
import type { InWorkspace } from '../schema/rows';
import { defineTable, type Table, type TableRow } from '../schema/table';
import type { Write } from './write';

const REMEMBERED_MS = 7 * DAY;

type OwnRow = TableRow & InWorkspace;
type Repeatable = { client_id?: string };

const creations = defineTable<OwnRow & { record_id: string; input_digest: string; at: string }>()({
  name: 'creations',
  columns: ['id', 'workspace_id', 'record_id', 'input_digest', 'at'],
});

function digest(write: Write, ...parts: unknown[]): string {
  return idFromText(JSON.stringify(parts), write.workspace.id);
}

/** What an earlier try made, if it still exists. `differs` says that the input was edited between the tries. */
export async function earlierCreation<Row extends OwnRow>(
  write: Write,
  table: Table<Row>,
  body: Repeatable,
): Promise<{ record: Row; differs: boolean } | undefined> {
  if (!body.client_id) return undefined;
  const creation = await write.get(creations, digest(write, table.name, body.client_id));
  const record = creation && (await write.get(table, creation.record_id));
  return record && { record, differs: creation?.input_digest !== digest(write, body) };
}

export function rememberCreation<Row extends OwnRow>(
  write: Write,
  table: Table<Row>,
  body: Repeatable,
  record: Row,
): Row {
  if (!body.client_id) return record;
  write.insert(creations, {
    id: digest(write, table.name, body.client_id),
    workspace_id: write.workspace.id,
    record_id: record.id,
    input_digest: digest(write, body),
    at: write.nowIso,
  });
  return record;
}

/** A person may edit the form before saving again, so a repeat with other values updates the record. */
export async function createOnce<Row extends OwnRow, Body extends Repeatable>(
  write: Write,
  table: Table<Row>,
  body: Body,
  ways: {
    create(fields: Omit<Body, 'client_id'>): Promise<Row>;
    update(record: Row, fields: Omit<Body, 'client_id'>): Promise<Row>;
  },
): Promise<Row> {
  const { client_id: _, ...fields } = body;
  const earlier = await earlierCreation(write, table, body);
  if (earlier && !earlier.differs) return earlier.record;
  const record = await (earlier ? ways.update(earlier.record, fields) : ways.create(fields));
  return rememberCreation(write, table, body, record);
}

export async function forgetOldCreations(db: Reader, now: number): Promise<void> {
  await db.rows(sql`delete from creations where at < ${iso(now - REMEMBERED_MS)}`);
}

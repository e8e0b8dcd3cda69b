// A backup is a folder: manifest.json, tables/<name>.jsonl.gz and files/. Each line of a table is one row in
// PostgreSQL's text form, as a JSON string, which every type survives and both databases read alike.
import { join } from 'node:path';
import type { PoolClient } from 'pg';
import { z } from 'zod';

export const manifestSchema = z.object({
  format: z.literal(1),
  created_at: z.string(),
  schema_version: z.int(),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rows: z.int() })),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
  files: z.int(),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const manifestPath = (backup: string): string => join(backup, 'manifest.json');
export const tablesFolder = (backup: string): string => join(backup, 'tables');
export const tablePath = (backup: string, name: string): string =>
  join(tablesFolder(backup), `${name}.jsonl.gz`);

export interface Table {
  name: string;
  columns: string[];
  /** The columns that are not generated. */
  stored: string[];
}

/** Every table but the list of migrations, which a restore fills by running them. */
export async function listTables(client: PoolClient): Promise<Table[]> {
  const { rows } = await client.query<Table>(`
    select relname as name, array_agg(attname::text order by attnum) as columns,
      array_agg(attname::text order by attnum) filter (where attgenerated = '') as stored
    from pg_class join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped
    where relkind = 'r' and relnamespace = quote_ident(current_schema())::regnamespace and relname <> 'schema_versions'
    group by relname order by relname`);
  return rows;
}

/** Null for a database that Team Inbox has never used. */
export async function schemaVersion(client: PoolClient): Promise<number | null> {
  const { rows } = await client.query(`select to_regclass('schema_versions') is not null as present`);
  if (!rows[0].present) return null;
  return (await client.query('select max(version) as version from schema_versions')).rows[0].version;
}

/** Copying files and compressing rows happen between statements, and may take longer than a request ever should. */
export const NO_IDLE_LIMIT = 'set local idle_in_transaction_session_timeout = 0';

// Streams one snapshot of every table into a backup's folder.
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import pg, { type PoolClient } from 'pg';
import { ensureRoom } from '../../adapters/disk';
import { syncTree } from '../../adapters/syncToDisk';
import { listTables, type Manifest, NO_IDLE_LIMIT, schemaVersion, tablePath, tablesFolder } from './format';

export type SavedTables = Pick<Manifest, 'schema_version' | 'tables' | 'sequences'>;

/** A server that makes its own backup encodes each fetch on the thread that answers its calls. */
const CHARACTERS_PER_FETCH = 500_000;
/** Only clients of the server that wrote it can use the event log, and they reload after a restore. */
const LEFT_OUT = ['event_log'];

async function saveTable(
  client: PoolClient,
  name: string,
  path: string,
  signal?: AbortSignal,
): Promise<number> {
  let count = 0;
  async function* lines(): AsyncGenerator<string> {
    await client.query(
      `declare saved no scroll cursor for select (t.*)::text from ${pg.escapeIdentifier(name)} t`,
    );
    for (let wanted = 1; ; ) {
      const { rows } = await client.query({ text: `fetch ${wanted} from saved`, rowMode: 'array' });
      if (rows.length === 0) break;
      count += rows.length;
      const text = rows.map(([row]) => `${JSON.stringify(row)}\n`).join('');
      wanted = Math.ceil(wanted * Math.min(2, CHARACTERS_PER_FETCH / text.length));
      await ensureRoom(dirname(path), text.length);
      yield text;
    }
    await client.query('close saved');
  }
  await pipeline(lines, createGzip({ level: 3 }), createWriteStream(path, { mode: 0o600 }), { signal });
  return count;
}

export async function saveTables(
  client: PoolClient,
  backup: string,
  signal?: AbortSignal,
): Promise<SavedTables> {
  await client.query(`begin isolation level repeatable read read only; ${NO_IDLE_LIMIT}`);
  const version = await schemaVersion(client);
  if (version === null)
    throw new Error('That database holds no Team Inbox data. Check DATABASE_URL and DATA_DIR.');

  await mkdir(tablesFolder(backup), { mode: 0o700 });
  const tables: Manifest['tables'] = [];
  for (const { name, columns } of await listTables(client)) {
    if (LEFT_OUT.includes(name)) continue;
    tables.push({ name, columns, rows: await saveTable(client, name, tablePath(backup, name), signal) });
  }
  const { rows: sequences } = await client.query(`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`);
  await client.query('commit');
  await syncTree(tablesFolder(backup));
  return { schema_version: version, tables, sequences };
}

// `team-inbox backup`: streams one snapshot of every table, then the files, into a new folder.
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import pg, { type PoolClient } from 'pg';
import { syncPath, syncTree } from '../../adapters/syncToDisk';
import { embeddedFolder } from '../../core/database/open';
import { onOneConnection } from '../../core/database/transaction';
import { filesFolder, type Storage, withDatabase } from '../storage';
import { copyFiles, countFiles } from './files';
import { listTables, type Manifest, manifestPath, NO_IDLE_LIMIT, schemaVersion, tablePath } from './format';

const ROWS_PER_FETCH = 1000;
/** Only clients of the server that wrote it can use the event log, and they reload after a restore. */
const LEFT_OUT = ['event_log'];

async function saveTable(client: PoolClient, name: string, path: string): Promise<number> {
  let count = 0;
  async function* lines(): AsyncGenerator<string> {
    await client.query(
      `declare saved no scroll cursor for select (t.*)::text from ${pg.escapeIdentifier(name)} t`,
    );
    for (;;) {
      const { rows } = await client.query({ text: `fetch ${ROWS_PER_FETCH} from saved`, rowMode: 'array' });
      if (rows.length === 0) break;
      count += rows.length;
      yield rows.map(([row]) => `${JSON.stringify(row)}\n`).join('');
    }
    await client.query('close saved');
  }
  await mkdir(dirname(path), { recursive: true });
  await pipeline(lines, createGzip({ level: 3 }), createWriteStream(path));
  return count;
}

async function saveSnapshot(client: PoolClient, backup: string): Promise<Omit<Manifest, 'files'>> {
  await client.query(`begin isolation level repeatable read read only; ${NO_IDLE_LIMIT}`);
  const createdAt = new Date().toISOString();
  const version = await schemaVersion(client);
  if (version === null)
    throw new Error('That database holds no Team Inbox data. Check DATABASE_URL and DATA_DIR.');

  await mkdir(backup, { recursive: true, mode: 0o700 });
  const tables: Manifest['tables'] = [];
  for (const { name, columns } of await listTables(client)) {
    if (LEFT_OUT.includes(name)) continue;
    tables.push({ name, columns, rows: await saveTable(client, name, tablePath(backup, name)) });
  }
  const { rows: sequences } = await client.query(`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`);
  await client.query('commit');
  return { format: 1, created_at: createdAt, schema_version: version, tables, sequences };
}

export async function backUp(storage: Storage, backup: string): Promise<Manifest> {
  if (existsSync(backup) && (await readdir(backup)).length > 0) {
    throw new Error(`${backup} is not empty. Give each backup a new folder.`);
  }
  if (!storage.DATABASE_URL && !existsSync(embeddedFolder(storage.DATA_DIR))) {
    throw new Error(
      `There is no database in ${storage.DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }
  return withDatabase(storage, async ({ pool }) => {
    const snapshot = await onOneConnection(pool, (client) => saveSnapshot(client, backup));
    // Files come second: a row is committed only after its file is stored.
    await copyFiles(filesFolder(storage.DATA_DIR), filesFolder(backup));
    const manifest = { ...snapshot, files: await countFiles(filesFolder(backup)) };

    // The manifest comes last, so a backup that has one is whole.
    await syncTree(backup);
    await writeFile(manifestPath(backup), `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });
    await syncPath(backup);
    return manifest;
  });
}

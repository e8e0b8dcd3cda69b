// `team-inbox restore`: loads a backup into an empty database of either kind, in one transaction.
import { createReadStream, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import pg, { type PoolClient } from 'pg';
import { lockFolder } from '../../core/database/embeddedLock';
import { embeddedFolder } from '../../core/database/open';
import { onOneConnection } from '../../core/database/transaction';
import { applyMigrations, SCHEMA_VERSION } from '../../core/schema/migrate';
import { markAsMoved } from '../moved';
import { filesFolder, type Storage, withDatabase } from '../storage';
import { copyFiles, countFiles } from './files';
import {
  listTables,
  type Manifest,
  manifestPath,
  manifestSchema,
  NO_IDLE_LIMIT,
  schemaVersion,
  type Table,
  tablePath,
} from './format';
import { settleRestoredData } from './settle';

const BATCH_CHARACTERS = 2_000_000;
const quote = pg.escapeIdentifier;
/** Signing in to an empty server, and finding nothing there, writes only to these. */
const SIGN_IN_TABLES = ['users', 'sessions', 'sign_in_codes'].map((name) => quote(name));

async function readManifest(backup: string): Promise<Manifest> {
  if (!existsSync(manifestPath(backup))) {
    throw new Error(`${backup} is not a finished backup: it has no manifest.json.`);
  }
  const { data: manifest } = manifestSchema.safeParse(
    JSON.parse(await readFile(manifestPath(backup), 'utf8')),
  );
  if (!manifest || manifest.schema_version > SCHEMA_VERSION) {
    throw new Error('This backup is from a newer Team Inbox, or its manifest.json is damaged.');
  }
  const files = await countFiles(filesFolder(backup));
  if (files < manifest.files) throw new Error(`The backup has only ${files} of its ${manifest.files} files.`);
  return manifest;
}

/** It would go on answering from what it has cached. */
async function refuseRunningServer(client: PoolClient): Promise<void> {
  const { rowCount } = await client.query(`select from pg_stat_activity
    where datname = current_database() and application_name = 'team-inbox' and query like 'listen %'`);
  if (rowCount) throw new Error('A Team Inbox server is using that database. Stop it first.');
}

/** A server that never had a workspace leaves tables, perhaps of a later version than the backup's. */
async function dropUnusedTables(client: PoolClient): Promise<void> {
  const names = (await listTables(client)).map(({ name }) => quote(name));
  const isOurs = (await schemaVersion(client)) !== null;
  if (isOurs) await client.query(`lock table ${['schema_versions', ...names]}`);
  for (const name of names) {
    if (
      isOurs &&
      (SIGN_IN_TABLES.includes(name) || !(await client.query(`select from ${name} limit 1`)).rowCount)
    )
      continue;
    throw new Error(
      'The target already holds data. Restore into a new DATA_DIR or an empty PostgreSQL database.',
    );
  }
  if (isOurs) await client.query(`drop table ${['schema_versions', ...names]}`);
}

/** Without foreign keys the tables load in any order, and an index builds faster once they are full. */
async function withoutKeysAndIndexes(client: PoolClient, load: () => Promise<void>): Promise<void> {
  const { rows: parts } = await client.query<{ remove: string; add: string }>(`
    select 1 as turn, format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = quote_ident(current_schema())::regnamespace
    union all
    select 2, format('drop index %s', oid::regclass), pg_get_indexdef(oid) from pg_class
    where relkind = 'i' and relnamespace = quote_ident(current_schema())::regnamespace
      and not exists (select from pg_constraint where conindid = pg_class.oid)
    order by turn`);
  for (const { remove } of parts) await client.query(remove);
  await load();
  for (const { add } of parts.toReversed()) await client.query(add);
}

async function loadTable(client: PoolClient, { name, stored }: Table, path: string): Promise<number> {
  const columns = stored.map(quote).join();
  const statement = `insert into ${quote(name)} (${columns}) overriding system value
    select ${columns} from unnest($1::${quote(name)}[])`;
  let count = 0;
  async function insert(lines: string): Promise<void> {
    const rows: string[] = JSON.parse(`[${lines.trimEnd().replaceAll('\n', ',')}]`);
    await client.query(statement, [rows]);
    count += rows.length;
  }
  await pipeline(createReadStream(path), createGunzip().setEncoding('utf8'), async (chunks) => {
    let pending = '';
    for await (const chunk of chunks) {
      pending += chunk;
      if (pending.length < BATCH_CHARACTERS) continue;
      const end = pending.lastIndexOf('\n') + 1;
      await insert(pending.slice(0, end));
      pending = pending.slice(end);
    }
    await insert(pending);
  });
  return count;
}

async function loadTables(client: PoolClient, backup: string, manifest: Manifest): Promise<void> {
  const tables = await listTables(client);
  for (const { name, columns, rows } of manifest.tables) {
    const table = tables.find((candidate) => candidate.name === name);
    if (!table || table.columns.join() !== columns.join()) {
      throw new Error(`The backup's table ${name} does not match version ${manifest.schema_version}.`);
    }
    const loaded = await loadTable(client, table, tablePath(backup, name)).catch((error: Error) => {
      throw new Error(`Cannot load the table ${name}: ${error.message}`);
    });
    if (loaded !== rows) throw new Error(`The backup has ${loaded} of the ${rows} rows of ${name}.`);
  }
  for (const { name, value } of manifest.sequences)
    await client.query('select setval($1, $2)', [quote(name), value]);
}

async function load(client: PoolClient, dataDir: string, backup: string, manifest: Manifest): Promise<void> {
  await client.query(`begin; ${NO_IDLE_LIMIT}`);
  await refuseRunningServer(client);
  await dropUnusedTables(client);
  await applyMigrations(client, manifest.schema_version);
  await withoutKeysAndIndexes(client, () => loadTables(client, backup, manifest));
  await applyMigrations(client, SCHEMA_VERSION);
  await client.query(`analyze ${(await listTables(client)).map(({ name }) => quote(name))}`);
  await settleRestoredData(client, manifest.created_at);
  await copyFiles(filesFolder(backup), filesFolder(dataDir));
  await client.query('commit');
}

export async function restore(storage: Storage, backup: string): Promise<Manifest> {
  const { DATA_DIR: dataDir, DATABASE_URL: url } = storage;
  const manifest = await readManifest(backup);
  const isMove = Boolean(url) && existsSync(embeddedFolder(dataDir));
  // A server still running on the old database would acknowledge messages that never reach the new one.
  const unlock = isMove ? await lockFolder(embeddedFolder(dataDir)) : undefined;
  try {
    await withDatabase(storage, ({ pool }) =>
      onOneConnection(pool, (client) => load(client, dataDir, backup, manifest)),
    );
    if (isMove) await markAsMoved(dataDir);
  } finally {
    await unlock?.();
  }
  return manifest;
}

// `team-inbox backup`: saves one snapshot of the database, then the files, in a new folder. The server may be running.
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { totalmem } from 'node:os';
import { join } from 'node:path';
import { syncPath } from '../../adapters/syncToDisk';
import { connectEngine, openEmbedded } from '../../core/database/embedded';
import { copyRunningDatabase } from '../../core/database/embeddedCopy';
import { FolderInUse } from '../../core/database/embeddedLock';
import { embeddedFolder } from '../../core/database/open';
import { onOneConnection } from '../../core/database/transaction';
import type { Database } from '../../core/database/types';
import { refuseIfMoved } from '../moved';
import { filesFolder, type Storage, withDatabase } from '../storage';
import { type CopyOptions, copyFiles, countFiles } from './files';
import { type Manifest, manifestPath, tablesFolder } from './format';
import { type SavedTables, saveTables } from './tables';

const scratchFolder = (backup: string): string => join(backup, 'scratch');

/** For a second engine, and a little for the system. */
const SPARE_MEMORY_MB = 350;

/** Running out would end a server that makes its own backup, and again at each try. */
function ensureMemory(): void {
  const limit = Math.min(totalmem(), process.constrainedMemory() || Infinity);
  if (limit - process.memoryUsage.rss() < SPARE_MEMORY_MB * 2 ** 20) {
    throw new Error(
      `A backup of the running embedded database needs ${SPARE_MEMORY_MB} MB of memory beside the server's. Add memory, or move to PostgreSQL.`,
    );
  }
}

/** A snapshot would hold a running server's only connection for minutes, so it is taken from a copy. */
async function openEmbeddedOrCopy(folder: string, copy: string, signal?: AbortSignal): Promise<Database> {
  try {
    return await openEmbedded(folder, 0);
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    ensureMemory();
    await copyRunningDatabase(folder, copy, signal);
    return connectEngine({ folder: copy, isScratch: true });
  }
}

async function saveDatabase(storage: Storage, backup: string, signal?: AbortSignal): Promise<SavedTables> {
  const save = ({ pool }: Database): Promise<SavedTables> =>
    onOneConnection(pool, (client) => saveTables(client, backup, signal));
  if (storage.DATABASE_URL) return withDatabase(storage, save);

  refuseIfMoved(storage.DATA_DIR);
  const folder = embeddedFolder(storage.DATA_DIR);
  if (!existsSync(folder)) {
    throw new Error(
      `There is no database in ${storage.DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }
  const database = await openEmbeddedOrCopy(folder, scratchFolder(backup), signal);
  const saved = await save(database).finally(database.close);
  await rm(scratchFolder(backup), { recursive: true, force: true });
  return saved;
}

async function fill(storage: Storage, backup: string, options: CopyOptions): Promise<Manifest> {
  const created_at = new Date().toISOString();
  const saved = await saveDatabase(storage, backup, options.signal);
  // Files come second: a row is committed only after its file is stored.
  await copyFiles(filesFolder(storage.DATA_DIR), filesFolder(backup), options);
  const manifest: Manifest = {
    format: 1,
    created_at,
    ...saved,
    files: await countFiles(filesFolder(backup)),
  };

  // The manifest comes last, so a backup that has one is whole.
  await syncPath(backup);
  await writeFile(manifestPath(backup), `${JSON.stringify(manifest, null, 2)}\n`, {
    mode: 0o600,
    flush: true,
  });
  await syncPath(backup);
  await syncPath(join(backup, '..'));
  return manifest;
}

/** One that fails leaves its folder empty. */
export async function backUp(storage: Storage, backup: string, options: CopyOptions = {}): Promise<Manifest> {
  await mkdir(backup, { recursive: true, mode: 0o700 });
  if ((await readdir(backup)).length > 0)
    throw new Error(`${backup} is not empty. Give each backup a new folder.`);
  // Of two backups started into one folder, the second fails here, before it could clear away the first's work.
  await mkdir(filesFolder(backup), { mode: 0o700 });
  try {
    return await fill(storage, backup, options);
  } catch (error) {
    for (const part of [manifestPath, scratchFolder, tablesFolder, filesFolder])
      await rm(part(backup), { recursive: true, force: true });
    throw error;
  }
}

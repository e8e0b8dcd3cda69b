// The backup that a running server makes each day.
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR, MINUTE } from '@team-inbox/contract';
import { lightFormat } from 'date-fns/lightFormat';
import { NoRoom } from '../../adapters/disk';
import { takeLock } from '../../adapters/kernelLock';
import { syncPath } from '../../adapters/syncToDisk';
import type { Context } from '../../core/context';
import { Chores } from '../../core/jobs/chores';
import { hasWorkspace } from '../../core/records';
import { clearFailedBackups, reportFailedBackup } from '../../features/notifications/backupAlerts';
import { filesFolder, type Storage } from '../storage';
import { backUp } from './backup';

interface DailySettings extends Storage {
  BACKUP_DIR?: string;
  BACKUPS_KEPT: number;
}

const DAILY_NAME = /^daily-\d{4}-\d\d-\d\d$/;
const LOOK_EVERY_MS = 1000;
/** A server that has just started has webhooks to catch up on. */
const AFTER_START_MS = 10 * MINUTE;

const remove = (folder: string): Promise<void> => rm(folder, { recursive: true, force: true });

/** Resolves to the backup's folder, or to null if today has one already. */
async function backUpToday(
  settings: DailySettings,
  root: string,
  now: number,
  signal: AbortSignal,
): Promise<string | null> {
  const today = join(root, `daily-${lightFormat(now, 'yyyy-MM-dd')}`);
  if (existsSync(today)) return null;
  const draft = join(root, 'daily-unfinished');
  if (existsSync(draft)) {
    await remove(draft);
    // Starting again at once could end the server again, as when memory ran out.
    throw new Error('The server was ended in the middle of its last backup.');
  }
  const newestFirst = (await readdir(root))
    .filter((name) => DAILY_NAME.test(name))
    .sort()
    .reverse()
    .map((name) => join(root, name));
  const shareWith = [...newestFirst.slice(0, 1), settings.DATA_DIR].map(filesFolder);
  try {
    await backUp(settings, draft, { shareWith, signal });
    await rename(draft, today);
  } finally {
    await remove(draft);
  }
  await syncPath(root);
  for (const outdated of newestFirst.slice(settings.BACKUPS_KEPT - 1)) await remove(outdated);
  return today;
}

async function backUpIfDue(context: Context, settings: DailySettings, signal: AbortSignal): Promise<void> {
  const { db, clock, log } = context;
  // Backups of an empty server, started by mistake, must not displace the real ones.
  if (!(await hasWorkspace(db))) return;
  const root = settings.BACKUP_DIR ?? join(settings.DATA_DIR, 'backups');
  try {
    await mkdir(root, { recursive: true, mode: 0o700 });
    // Several servers share the folder.
    const unlock = await takeLock(join(root, '.in-use'));
    const folder = unlock && (await backUpToday(settings, root, clock.now(), signal).finally(unlock));
    if (!folder) return;
    log.info({ folder }, 'Made the daily backup');
  } catch (err) {
    if (signal.aborted) return;
    log.error({ err }, 'The daily backup failed');
    const cause = err instanceof NoRoom ? 'The disk is nearly full.' : 'The server’s log says why.';
    return reportFailedBackup(context, cause);
  }
  await clearFailedBackups(context);
}

/** The returned function gives up a backup that is under way. */
export function startDailyBackups(context: Context, settings: DailySettings): () => Promise<void> {
  const { clock, log } = context;
  const chores = new Chores(log);
  const stopping = new AbortController();
  let nextLook = clock.now() + AFTER_START_MS;
  chores.every(LOOK_EVERY_MS, 'daily backup', async () => {
    if (clock.now() < nextLook) return;
    nextLook = clock.now() + HOUR;
    await backUpIfDue(context, settings, stopping.signal);
  });
  if (settings.BACKUPS_KEPT > 0) chores.start();
  return () => {
    stopping.abort();
    return chores.stop();
  };
}

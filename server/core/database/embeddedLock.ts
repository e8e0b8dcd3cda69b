// Keeps a second process out of the embedded database's folder, since two would corrupt it.
import { mkdir, readdir, readlink, realpath, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, sep } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { unlessGone } from '../../adapters/disk';
import { takeLock } from '../../adapters/kernelLock';

/** Lets a process that is just ending go first. */
const PATIENCE_MS = 3000;
/** Version 0.1.0's lock is a folder whose time it renews every 2 seconds, and which lapses after 10. */
const OLD_LOCK_LAPSE_MS = 10_000;
const OLD_LOCK_LOOK_MS = 250;

export class FolderInUse extends Error {
  constructor(folder: string) {
    super(`Another Team Inbox process is using ${dirname(folder)}. Stop it first.`);
  }
}

async function renewalTime(oldLock: string): Promise<number | null> {
  const found = await stat(oldLock).catch(unlessGone);
  return found?.isDirectory() ? found.mtimeMs : null;
}

/** Only Linux tells. */
async function hasOpenFiles(folder: string): Promise<boolean> {
  const inside = `${await realpath(folder).catch(() => folder)}${sep}`;
  const list = (path: string): Promise<string[]> => readdir(path).catch(() => []);
  for (const process of await list('/proc')) {
    for (const descriptor of await list(`/proc/${process}/fd`)) {
      const path = await readlink(`/proc/${process}/fd/${descriptor}`).catch(() => '');
      if (path.startsWith(inside)) return true;
    }
  }
  return false;
}

async function isHeldByFirstRelease(folder: string, oldLock: string): Promise<boolean> {
  const first = await renewalTime(oldLock);
  if (first === null) return false;
  // A paused process renews nothing, but keeps its files open.
  if (await hasOpenFiles(folder)) return true;
  for (let waited = 0; waited < OLD_LOCK_LAPSE_MS; waited += OLD_LOCK_LOOK_MS) {
    await sleep(OLD_LOCK_LOOK_MS);
    const latest = await renewalTime(oldLock);
    if (latest !== first) return latest !== null;
  }
  return false;
}

export async function lockFolder(folder: string, waitMs = PATIENCE_MS): Promise<() => Promise<void>> {
  await mkdir(dirname(folder), { recursive: true, mode: 0o700 });
  const unlock = await takeLock(`${folder}.in-use`, waitMs);
  if (!unlock) throw new FolderInUse(folder);
  const oldLock = `${folder}.lock`;
  try {
    if (await isHeldByFirstRelease(folder, oldLock)) {
      throw new Error(
        `Another Team Inbox process is using ${dirname(folder)}: version 0.1.0. Stop it first.`,
      );
    }
    // 0.1.0 cannot clear a lock that is a file, so this keeps it out too.
    await rm(oldLock, { recursive: true, force: true });
    await writeFile(oldLock, '', { mode: 0o600 });
  } catch (error) {
    unlock();
    throw error;
  }
  return () => rm(oldLock, { force: true }).finally(unlock);
}

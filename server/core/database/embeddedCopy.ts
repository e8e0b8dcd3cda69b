// Copies the folder of a running embedded database, without using its only connection. The copy is what a crash
// would leave: its log, copied last, holds in full every page changed since the last checkpoint, so opening the
// copy mends whatever was caught half-written. That holds only if no checkpoint came in between.
import { constants, copyFile, mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE } from '@team-inbox/contract';
import { ensureRoom, unlessGone } from '../../adapters/disk';
import { takeLock, type Unlock } from '../../adapters/kernelLock';

const LOG = 'pg_wal';
const TURN_WAIT_MS = 5 * MINUTE;
/** A server that starts or stops makes a checkpoint without asking. */
const TRIES = 3;

/** Held for a copy, and for a checkpoint. */
export function takeCheckpointLock(folder: string, waitMs?: number): Promise<Unlock | null> {
  return takeLock(`${folder}.checkpoint`, waitMs);
}

async function copyTree(from: string, to: string, signal: AbortSignal | undefined): Promise<void> {
  await mkdir(to, { mode: 0o700 });
  const names = (await readdir(from).catch(unlessGone)) ?? [];
  for (const name of names.sort().sort((a, b) => Number(a === LOG) - Number(b === LOG))) {
    signal?.throwIfAborted();
    const [source, target] = [join(from, name), join(to, name)];
    const entry = await stat(source).catch(unlessGone);
    if (entry?.isDirectory()) await copyTree(source, target, signal);
    else if (entry) {
      await ensureRoom(to, entry.size);
      await copyFile(source, target, constants.COPYFILE_FICLONE).catch(unlessGone);
    }
  }
}

export async function copyRunningDatabase(folder: string, copy: string, signal?: AbortSignal): Promise<void> {
  const unlock = await takeCheckpointLock(folder, TURN_WAIT_MS);
  if (!unlock) throw new Error('The database is held by another backup, or its server is paused. Try again.');
  const lastCheckpoint = (): Promise<string> => readFile(join(folder, 'global', 'pg_control'), 'base64');
  try {
    for (let tries = 0; tries < TRIES; tries++) {
      const before = await lastCheckpoint();
      await copyTree(folder, copy, signal);
      if ((await lastCheckpoint()) === before) return;
      await rm(copy, { recursive: true });
    }
    throw new Error('The database kept restarting while it was copied. Try again.');
  } finally {
    unlock();
  }
}

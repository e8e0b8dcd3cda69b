// For work beside a running server, which needs room on the disk and may delete a file at any moment.
import { statfs } from 'node:fs/promises';

/** More than the embedded database's log grows between two checkpoints. */
const RESERVE_BYTES = 500 * 2 ** 20;
const RESERVE_SHARE_OF_SMALL_DISK = 0.1;

export class NoRoom extends Error {}

/** Refuses before `bytes` more would eat into the room that is left to the server. */
export async function ensureRoom(folder: string, bytes: number): Promise<void> {
  const { bavail, blocks, bsize } = await statfs(folder);
  const reserve = Math.min(RESERVE_BYTES, blocks * bsize * RESERVE_SHARE_OF_SMALL_DISK);
  if (bavail * bsize - bytes < reserve)
    throw new NoRoom(`There is not enough room on the disk of ${folder}.`);
}

export function unlessGone(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

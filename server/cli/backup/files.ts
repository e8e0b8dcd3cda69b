// Copies a files folder: a folder per workspace, holding files that never change once they have their name.
import { chmod, copyFile, link, mkdir, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { ensureRoom, unlessGone } from '../../adapters/disk';
import { syncPath } from '../../adapters/syncToDisk';

export interface CopyOptions {
  /** Files folders whose files are shared by a hard link, where the disk allows it, instead of being copied. */
  shareWith?: string[];
  signal?: AbortSignal;
}

async function* storedFiles(folder: string): AsyncGenerator<{ workspace: string; names: string[] }> {
  for (const entry of (await readdir(folder, { withFileTypes: true }).catch(unlessGone)) ?? []) {
    if (!entry.isDirectory()) continue;
    const names = (await readdir(join(folder, entry.name)).catch(unlessGone)) ?? [];
    yield { workspace: entry.name, names: names.filter((name) => !name.endsWith('.part')) };
  }
}

export async function countFiles(folder: string): Promise<number> {
  let count = 0;
  for await (const { names } of storedFiles(folder)) count += names.length;
  return count;
}

async function linkToFirst(candidates: string[], target: string): Promise<boolean> {
  for (const candidate of candidates) {
    const failure = await link(candidate, target).catch((error: Error) => error);
    if (!failure) return true;
  }
  return false;
}

async function copyDurably(source: string, target: string): Promise<void> {
  await copyFile(source, target);
  // A copy takes its source's permissions, and a backup may have travelled.
  await chmod(target, 0o600);
  await syncPath(target);
}

/** Files that are already there, whole, are left alone. */
export async function copyFiles(
  from: string,
  to: string,
  { shareWith = [], signal }: CopyOptions = {},
): Promise<void> {
  await mkdir(to, { recursive: true, mode: 0o700 });
  for await (const { workspace, names } of storedFiles(from)) {
    await mkdir(join(to, workspace), { recursive: true, mode: 0o700 });
    for (const name of names) {
      signal?.throwIfAborted();
      const within = (folder: string): string => join(folder, workspace, name);
      const [original, copy] = await Promise.all([from, to].map((at) => stat(within(at)).catch(unlessGone)));
      if (!original || original.size === copy?.size) continue;
      if (await linkToFirst(shareWith.map(within), within(to))) continue;
      await ensureRoom(to, original.size);
      await copyDurably(within(from), within(to)).catch(unlessGone);
    }
    await syncPath(join(to, workspace));
  }
  await syncPath(to);
}

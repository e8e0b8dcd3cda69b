// Copies a files folder: a folder per workspace, holding files that never change once they have their name.
import { copyFile, mkdir, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { syncTree } from '../../adapters/syncToDisk';

/** A running server may delete a file, or a workspace's folder, at any moment. */
function unlessGone(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function* storedFiles(folder: string): AsyncGenerator<{ workspace: string; name: string }> {
  for (const entry of (await readdir(folder, { withFileTypes: true }).catch(unlessGone)) ?? []) {
    if (!entry.isDirectory()) continue;
    for (const name of (await readdir(join(folder, entry.name)).catch(unlessGone)) ?? []) {
      if (!name.endsWith('.part')) yield { workspace: entry.name, name };
    }
  }
}

export async function countFiles(folder: string): Promise<number> {
  let count = 0;
  for await (const _file of storedFiles(folder)) count += 1;
  return count;
}

/** Files that are already there, whole, are left alone. */
export async function copyFiles(from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true, mode: 0o700 });
  for await (const { workspace, name } of storedFiles(from)) {
    const [source, target] = [join(from, workspace, name), join(to, workspace, name)];
    const [original, copy] = await Promise.all([
      stat(source).catch(unlessGone),
      stat(target).catch(unlessGone),
    ]);
    if (original?.size === copy?.size) continue;
    await mkdir(join(to, workspace), { recursive: true, mode: 0o700 });
    await copyFile(source, target).catch(unlessGone);
  }
  await syncTree(to);
}

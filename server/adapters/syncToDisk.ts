// Makes written files survive a power cut.
import { open, readdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Windows refuses to sync folders, and files that are open only for reading. */
export function ignoreUnsyncable(error: unknown): void {
  if (process.platform !== 'win32' || (error as NodeJS.ErrnoException).code !== 'EPERM') throw error;
}

export async function syncPath(path: string): Promise<void> {
  const file = await open(path, process.platform === 'win32' ? 'r+' : 'r');
  await file
    .sync()
    .catch(ignoreUnsyncable)
    .finally(() => file.close());
}

/** A folder, all that it holds, and its name. */
export async function syncTree(folder: string): Promise<void> {
  for (const name of await readdir(folder, { recursive: true })) await syncPath(join(folder, name));
  await syncPath(folder);
  await syncPath(dirname(folder));
}

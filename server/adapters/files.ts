// Files in a folder, which several servers may share.
import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from './types';

/** A new name survives a power cut only once its folder is synced. Windows cannot open a folder. */
async function syncFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

export function createFileStore(root: string): FileStore {
  function pathOf(...names: string[]): string {
    if (!names.every((name) => /^[\w-]+$/.test(name))) throw new Error('Files are named by id');
    return join(root, ...names);
  }

  return {
    async save(workspaceId, id, content) {
      const path = pathOf(workspaceId, id);
      const partial = `${path}.${randomUUID()}.part`;
      // The stream may fail while the folder is being made; the pipeline then reports it.
      content.on('error', () => {});
      try {
        if (await mkdir(dirname(path), { recursive: true, mode: 0o700 })) await syncFolder(root);
        const output = createWriteStream(partial, { fd: await open(partial, 'wx', 0o600), flush: true });
        await pipeline(content, output);
        await rename(partial, path);
        await syncFolder(dirname(path));
        return output.bytesWritten;
      } catch (error) {
        content.destroy();
        await rm(partial, { force: true });
        throw error;
      }
    },
    open: (workspaceId, id, range) => createReadStream(pathOf(workspaceId, id), range),
    remove: (workspaceId, id) => rm(pathOf(workspaceId, id), { force: true }),
    removeWorkspace: (workspaceId) => rm(pathOf(workspaceId), { recursive: true, force: true }),
  };
}

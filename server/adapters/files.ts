// Files in a folder, which several servers may share.
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { syncPath } from './syncToDisk';
import type { FileStore } from './types';

export function createFileStore(root: string): FileStore {
  function pathOf(...names: string[]): string {
    if (!names.every((name) => /^[\w-]+$/.test(name))) throw new Error('Files are named by id');
    return join(root, ...names);
  }

  return {
    async save(workspaceId, id, content) {
      const path = pathOf(workspaceId, id);
      const partial = `${path}.part`;
      // The stream may fail while the folder is being made; the pipeline then reports it.
      content.on('error', () => {});
      try {
        if (await mkdir(dirname(path), { recursive: true, mode: 0o700 })) await syncPath(root);
        const output = createWriteStream(partial, { fd: await open(partial, 'w', 0o600), flush: true });
        await pipeline(content, output);
        await rename(partial, path);
        await syncPath(dirname(path));
        return output.bytesWritten;
      } catch (error) {
        content.destroy();
        await rm(partial, { force: true });
        throw error;
      }
    },
    open: (workspaceId, id, range) => createReadStream(pathOf(workspaceId, id), range),
    async remove(workspaceId, id) {
      const path = pathOf(workspaceId, id);
      // A crash may have left half of the file.
      await Promise.all([rm(path, { force: true }), rm(`${path}.part`, { force: true })]);
    },
    removeWorkspace: (workspaceId) => rm(pathOf(workspaceId), { recursive: true, force: true }),
  };
}

// Release 0.1.0 kept a browser's cache in SQLite, whose worker took longer to start than the app.
import type { RowStore } from './types';

const FOLDER = 'expo-sqlite';
/** A worker that fails to download reports nothing. */
const OPEN_WAIT_MS = 15_000;

async function moveRows(into: RowStore): Promise<void> {
  const { openDatabaseAsync } = await import('expo-sqlite');
  const tooLate = new Promise<never>((_, reject) => setTimeout(reject, OPEN_WAIT_MS));
  const old = await Promise.race([openDatabaseAsync('cache.db'), tooLate]);
  const rows = await old.getAllAsync<{ scope: string; key: string; value: string }>('SELECT * FROM entries');
  for (const scope of new Set(rows.map((row) => row.scope))) {
    const own = rows.filter((row) => row.scope === scope);
    await into.write(scope, new Map(own.map(({ key, value }) => [key, value])));
  }
  await old.execAsync('PRAGMA secure_delete = ON; DELETE FROM entries');
}

async function removeFiles(): Promise<void> {
  await (await navigator.storage.getDirectory()).removeEntry(FOLDER, { recursive: true });
}

/** SQLite holds its files for the life of the page, so one launch moves the rows and the next removes the files. */
async function retire(rows: RowStore, hasMoved: Promise<boolean>): Promise<void> {
  await (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER);
  await ((await hasMoved) ? removeFiles() : moveRows(rows));
}

/** `rows`, with what SQLite held. `hasRows` says whether it had been written to before this launch. */
export function withSqliteCache(rows: RowStore, hasRows: Promise<boolean>): RowStore {
  // Most browsers have no such folder. After any other failure the server still has it all.
  const retired = retire(rows, hasRows).catch(() => {});
  return {
    async read(scope) {
      const found = await rows.read(scope);
      return found.size > 0 ? found : retired.then(() => rows.read(scope));
    },
    write: (scope, changes) => retired.then(() => rows.write(scope, changes)),
    wipe: (scope) => retired.then(() => rows.wipe(scope)).then(() => removeFiles().catch(() => {})),
  };
}

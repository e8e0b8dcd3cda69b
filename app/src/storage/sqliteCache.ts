// Release 0.1.0 kept a browser's cache in SQLite, whose worker took longer to start than the app.
import type { RowStore } from './types';

const FOLDER = 'expo-sqlite';

async function moveRows(into: RowStore): Promise<void> {
  const { openDatabaseAsync } = await import('expo-sqlite');
  const old = await openDatabaseAsync('cache.db');
  const rows = await old.getAllAsync<{ scope: string; key: string; value: string }>('SELECT * FROM entries');
  for (const scope of new Set(rows.map((row) => row.scope))) {
    const own = rows.filter((row) => row.scope === scope);
    await into.write(scope, new Map(own.map(({ key, value }) => [key, value])));
  }
  await old.execAsync('PRAGMA secure_delete = ON; DELETE FROM entries');
}

/** SQLite holds its files for the life of the page, so one launch moves the rows and the next removes the files. */
async function retire(rows: RowStore, count: Promise<number>): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await root.getDirectoryHandle(FOLDER);
  await ((await count) > 0 ? root.removeEntry(FOLDER, { recursive: true }) : moveRows(rows));
}

/** `rows`, with what SQLite held. `count` is how many it had at launch. */
export function withSqliteCache(rows: RowStore, count: Promise<number>): RowStore {
  // Most browsers have no such folder. After any other failure the server still has it all.
  const retired = retire(rows, count).catch(() => {});
  return {
    async read(scope) {
      const found = await rows.read(scope);
      return found.size > 0 ? found : retired.then(() => rows.read(scope));
    },
    write: (scope, changes) => retired.then(() => rows.write(scope, changes)),
    wipe: (scope) => retired.then(() => rows.wipe(scope)),
  };
}

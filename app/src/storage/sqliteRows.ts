// Rows in a SQLite database.
import type { SQLiteDatabase } from 'expo-sqlite';
import type { RowStore } from './types';

const ROWS_PER_STATEMENT = 200;

// With secure_delete, an unsent or erased message does not linger in free pages.
const SCHEMA = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS entries (
    scope TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (scope, key)
  );`;

function inChunks<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

export function sqliteRows(open: () => Promise<SQLiteDatabase>): RowStore {
  let database: SQLiteDatabase | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  /** One at a time: expo-sqlite would otherwise take any concurrent statement into a transaction. */
  function inTurn<Result>(work: (database: SQLiteDatabase) => Promise<Result>): Promise<Result> {
    const result = queue.then(async () => {
      if (!database) {
        const opened = await open();
        await opened.execAsync(SCHEMA);
        database = opened;
      }
      return work(database);
    });
    queue = result.catch(() => {});
    return result;
  }

  return {
    read: (scope) =>
      inTurn(async (db) => {
        const rows = await db.getAllAsync<{ key: string; value: string }>(
          'SELECT key, value FROM entries WHERE scope = ?',
          [scope],
        );
        return new Map(rows.map(({ key, value }) => [key, value]));
      }),

    write: (scope, rows) =>
      inTurn((db) =>
        db.withTransactionAsync(async () => {
          for (const keys of inChunks([...rows.keys()].filter((key) => rows.get(key) === null))) {
            const marks = keys.map(() => '?').join();
            await db.runAsync(`DELETE FROM entries WHERE scope = ? AND key IN (${marks})`, [scope, ...keys]);
          }
          for (const chunk of inChunks([...rows].filter(([, value]) => value !== null))) {
            const marks = chunk.map(() => '(?, ?, ?)').join();
            const values = chunk.flatMap((row) => [scope, ...row]);
            await db.runAsync(`INSERT OR REPLACE INTO entries VALUES ${marks}`, values);
          }
        }),
      ),

    wipe: (scope) =>
      inTurn(async (db) => {
        await db.runAsync('DELETE FROM entries WHERE scope = coalesce(?, scope)', [scope ?? null]);
      }),
  };
}

// Rows in a browser's IndexedDB, keyed by scope and key.
import { clear, promisifyRequest, type UseStore } from 'idb-keyval';
import type { RowStore } from './types';

/** A list sorts after any text. */
const within = (scope: string): IDBKeyRange => IDBKeyRange.bound([scope], [scope, []]);

export function indexedRows(inStore: UseStore): RowStore {
  const change = (work: (store: IDBObjectStore) => void): Promise<void> =>
    inStore('readwrite', (store) => {
      work(store);
      return promisifyRequest(store.transaction);
    });

  return {
    read: (scope) =>
      inStore('readonly', async (store) => new Map(await promisifyRequest(store.getAll(within(scope))))),
    write: (scope, rows) =>
      change((store) => {
        for (const [key, value] of rows) {
          if (value === null) store.delete([scope, key]);
          else store.put([key, value], [scope, key]);
        }
      }),
    wipe: (scope) => (scope === undefined ? clear(inStore) : change((store) => store.delete(within(scope)))),
  };
}

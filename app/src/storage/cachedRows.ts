// Rows in a browser's Cache Storage, as one entry for each scope. Replacing the entry takes what was erased off the
// disk, whereas IndexedDB would keep it in its log.
import type { RowStore } from './types';

/** The service worker spares the cache of this name. */
const NAME = 'records';

type Rows = Map<string, string>;

const addressOf = (scope: string): string => `/${NAME}/${encodeURIComponent(scope)}`;

/** Keys and values take a line each, in turn. Values are JSON, which holds no line break. */
async function readStored(scope: string): Promise<Rows> {
  const entry = await caches.match(addressOf(scope), { cacheName: NAME });
  const lines = (await entry?.text())?.split('\n') ?? [];
  const rows: Rows = new Map();
  for (let line = 1; line < lines.length; line += 2)
    rows.set(lines[line - 1] as string, lines[line] as string);
  return rows;
}

export function hasCachedRows(): Promise<boolean> {
  return caches.has(NAME);
}

export function cachedRows(): RowStore {
  const held = new Map<string, Rows>();
  let last: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = last.then(work, work);
    last = result;
    return result;
  }

  async function copyOf(scope: string): Promise<Rows> {
    if (!held.has(scope)) held.set(scope, await readStored(scope));
    return new Map(held.get(scope));
  }

  return {
    read: (scope) => inTurn(() => copyOf(scope)),
    write: (scope, changes) =>
      inTurn(async () => {
        const rows = await copyOf(scope).catch((): Rows => new Map());
        for (const [key, value] of changes) {
          if (value === null) rows.delete(key);
          else rows.set(key, value);
        }
        await (await caches.open(NAME)).put(addressOf(scope), new Response([...rows].flat().join('\n')));
        held.set(scope, rows);
      }),
    wipe: (scope) =>
      inTurn(async () => {
        held.clear();
        const cache = await caches.open(NAME);
        const entries = scope === undefined ? await cache.keys() : [addressOf(scope)];
        await Promise.all(entries.map((entry) => cache.delete(entry)));
      }),
  };
}

// A browser's storage. One tab keeps the cache, and all share what must never be lost.
import { createStore, del, entries, get, set, type UseStore } from 'idb-keyval';
import { cachedRows, hasCachedRows } from './cachedRows';
import { withSqliteCache } from './sqliteCache';
import type { DeviceStorage, FileStore, OtherTabs, PictureStore, RowStore, SecretStore } from './types';

/** Long enough for a page that is being reloaded to let go. */
const LOCK_TRIES = 4;
const LOCK_RETRY_MS = 100;

const noCache: RowStore = { read: async () => new Map(), write: async () => {}, wipe: async () => {} };

/** Keeps the lock for the life of the page. No timeout is used: on a slow launch it would beat the grant. */
function takeLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('team-inbox-cache', { ifAvailable: true }, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

async function winsCacheLock(): Promise<boolean> {
  for (let tries = 1; !(await takeLock()); tries++) {
    if (tries === LOCK_TRIES) return false;
    await new Promise((resolve) => setTimeout(resolve, LOCK_RETRY_MS));
  }
  return true;
}

async function openTabCache(): Promise<RowStore> {
  // Locks exist only on https and localhost.
  if (!navigator.locks) return noCache;
  // Asked first, so that the storage opens while the lock is awaited. A failure shows again at the first read.
  const hasRows = hasCachedRows().catch(() => false);
  return (await winsCacheLock()) ? withSqliteCache(cachedRows(), hasRows) : noCache;
}

const tabCache = openTabCache();

const cache: RowStore = {
  read: async (scope) => (await tabCache).read(scope),
  write: async (scope, rows) => (await tabCache).write(scope, rows),
  wipe: async (scope) => (await tabCache).wipe(scope),
};

const prefixOf = (scope?: string) => (scope === undefined ? 'team-inbox|' : `team-inbox|${scope}|`);
const keysIn = (scope?: string) => Object.keys(localStorage).filter((key) => key.startsWith(prefixOf(scope)));

function setOrRemove(key: string, value: string | null): void {
  if (value === null) localStorage.removeItem(key);
  else localStorage.setItem(key, value);
}

const own: RowStore = {
  read: async (scope) =>
    new Map(keysIn(scope).map((key) => [key.slice(prefixOf(scope).length), localStorage.getItem(key) ?? ''])),
  async write(scope, rows) {
    for (const [key, value] of rows) setOrRemove(prefixOf(scope) + key, value);
  },
  async wipe(scope) {
    for (const key of keysIn(scope)) localStorage.removeItem(key);
  },
};

const secretKey = (key: string) => `team-inbox.${key}`;

const secrets: SecretStore = {
  read: async (key) => localStorage.getItem(secretKey(key)),
  write: async (key, value) => setOrRemove(secretKey(key), value),
};

const otherTabs: OtherTabs = {
  onWrite(listener) {
    window.addEventListener('storage', ({ key, newValue }) => {
      const [, scope, row] = /^team-inbox\|(.*)\|(.*)$/.exec(key ?? '') ?? [];
      if (scope && row) listener(scope, row, newValue);
    });
  },
  onSecretRemoved(name, listener) {
    window.addEventListener('storage', ({ key, newValue }) => {
      if (key === secretKey(name) && newValue === null) listener();
    });
  },
  async takeTurn(name, work) {
    // Without locks two tabs may both send, which the server takes as one.
    if (!navigator.locks) return work().then(() => true);
    return navigator.locks.request(`team-inbox ${name}`, { ifAvailable: true }, async (lock) => {
      if (lock) await work();
      return lock !== null;
    });
  },
};

/** Blobs in IndexedDB, shown through object URLs. */
function blobsIn(store?: UseStore): Pick<FileStore, 'locate' | 'remove'> {
  const objectUrls = new Map<string, string>();
  return {
    async locate(id) {
      const blob = objectUrls.has(id) ? undefined : await get<Blob>(id, store);
      if (blob && !objectUrls.has(id)) objectUrls.set(id, URL.createObjectURL(blob));
      return objectUrls.get(id) ?? null;
    },
    async remove(id) {
      await del(id, store);
      URL.revokeObjectURL(objectUrls.get(id) ?? '');
      objectUrls.delete(id);
    },
  };
}

const files: FileStore = {
  ...blobsIn(),
  keep: async (id, { uri }) => set(id, await (await fetch(uri)).blob()),
  async attach(id, { name, mime_type }, form) {
    const blob = await get<Blob>(id);
    if (blob) form.append('file', blob.slice(0, blob.size, mime_type), name);
    return blob !== undefined;
  },
};

const pictureBlobs = createStore('team-inbox-pictures', 'pictures');

const pictures: PictureStore = {
  ...blobsIn(pictureBlobs),
  async list() {
    // They go with the cached threads, so they belong to the tab that has those.
    if ((await tabCache) === noCache) return null;
    const kept = await entries<string, File>(pictureBlobs);
    kept.sort(([, a], [, b]) => a.lastModified - b.lastModified);
    return new Map(kept.map(([id, { size }]) => [id, size]));
  },
  async save(id, uri) {
    // A copy in the browser's own cache could not be erased.
    const response = await fetch(uri, { cache: 'no-store' });
    if (!response.ok) throw new Error(`The picture's link answered ${response.status}`);
    const blob = await response.blob();
    await set(id, new File([blob], id, { type: blob.type }), pictureBlobs);
    return blob.size;
  },
};

export const deviceStorage: DeviceStorage = { cache, own, secrets, files, pictures, otherTabs };

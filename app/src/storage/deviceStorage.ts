// A phone's storage: SQLite, the keychain and the app's folders.
import { Directory, File, Paths } from 'expo-file-system';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { sqliteRows } from './sqliteRows';
import type { DeviceStorage, FileStore, PictureStore, SecretStore } from './types';

const KEYCHAIN = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secrets: SecretStore = {
  read: (key) => getItemAsync(key, KEYCHAIN),
  write: (key, value) =>
    value === null ? deleteItemAsync(key, KEYCHAIN) : setItemAsync(key, value, KEYCHAIN),
};

const uriOf = (file: File) => (file.exists ? file.uri : null);

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

// Looked up each time, since iOS moves the documents folder when the app is updated.
const copyOf = (id: string) => new File(Paths.document, 'outbox', id);

const files: FileStore = {
  async keep(id, { uri }) {
    new Directory(Paths.document, 'outbox').create({ idempotent: true });
    await new File(uri).copy(copyOf(id));
  },
  locate: async (id) => uriOf(copyOf(id)),
  async attach(id, { name, mime_type }, form) {
    const uri = await files.locate(id);
    // React Native streams a part of this shape from disk.
    if (uri) form.append('file', { uri, name, type: mime_type } as unknown as Blob);
    return uri !== null;
  },
  remove: async (id) => deleteIfThere(copyOf(id)),
};

// The system may empty its cache folder, and leaves it out of backups.
const pictureOf = (id: string) => new File(Paths.cache, 'pictures', id);

const pictures: PictureStore = {
  async list() {
    const folder = new Directory(Paths.cache, 'pictures');
    const kept = folder.exists ? folder.list().map((file) => ({ name: file.name, ...file.info() })) : [];
    kept.sort((a, b) => (a.modificationTime ?? 0) - (b.modificationTime ?? 0));
    return new Map(kept.map(({ name, size = 0 }) => [name, size]));
  },
  async save(id, uri) {
    new Directory(Paths.cache, 'pictures').create({ idempotent: true });
    // Android leaves half a file when a download fails, so it gets its name only once it is whole.
    const partial = pictureOf(`${id}.part`);
    try {
      if (uri.startsWith('file:')) await new File(uri).copy(partial);
      else await File.downloadFileAsync(uri, partial, { idempotent: true });
      await partial.move(pictureOf(id));
    } finally {
      await pictures.remove(`${id}.part`);
    }
    return pictureOf(id).size;
  },
  locate: async (id) => uriOf(pictureOf(id)),
  remove: async (id) => deleteIfThere(pictureOf(id)),
};

const CACHE_FILE = 'cache.db';

/** Customers' messages stay out of iCloud, which backs up the documents folder where 0.1.0 kept them. */
async function openCache(): Promise<SQLiteDatabase> {
  // The journal first: a database that is opened without it keeps half a write.
  for (const name of [`${CACHE_FILE}-journal`, CACHE_FILE]) {
    const old = new File(Paths.document, 'SQLite', name);
    if (old.exists) await old.move(new File(Paths.cache, name), { overwrite: true });
  }
  return openDatabaseAsync(CACHE_FILE, {}, Paths.cache.uri);
}

export const deviceStorage: DeviceStorage = {
  cache: sqliteRows(openCache),
  own: sqliteRows(() => openDatabaseAsync('own.db')),
  secrets,
  files,
  pictures,
};

// A phone's storage: SQLite, the keychain and the app's documents folder.
import { Directory, File, Paths } from 'expo-file-system';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { sqliteRows } from './sqliteRows';
import type { DeviceStorage, FileStore, SecretStore } from './types';

const KEYCHAIN = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secrets: SecretStore = {
  read: (key) => getItemAsync(key, KEYCHAIN),
  write: (key, value) =>
    value === null ? deleteItemAsync(key, KEYCHAIN) : setItemAsync(key, value, KEYCHAIN),
};

// Looked up each time, since iOS moves the documents folder when the app is updated.
const copyOf = (id: string) => new File(Paths.document, 'outbox', id);

const files: FileStore = {
  async keep(id, { uri }) {
    new Directory(Paths.document, 'outbox').create({ idempotent: true });
    await new File(uri).copy(copyOf(id));
  },
  async locate(id) {
    const copy = copyOf(id);
    return copy.exists ? copy.uri : null;
  },
  async attach(id, { name, mime_type }, form) {
    const uri = await files.locate(id);
    // React Native streams a part of this shape from disk.
    if (uri) form.append('file', { uri, name, type: mime_type } as unknown as Blob);
    return uri !== null;
  },
  async remove(id) {
    const copy = copyOf(id);
    if (copy.exists) copy.delete();
  },
};

export const deviceStorage: DeviceStorage = {
  cache: sqliteRows('cache.db'),
  own: sqliteRows('own.db'),
  secrets,
  files,
};

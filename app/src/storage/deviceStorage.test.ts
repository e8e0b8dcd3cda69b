// A phone's storage against stand-ins for its native modules. The SQL itself runs in the browser tests.
import { openDatabaseAsync } from 'expo-sqlite';
import { deviceStorage } from './deviceStorage';

const mockFiles = new Set(['file:///picker/photo.jpg']);
const mockKeychain = new Map();
const mockStatements = [];

jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents', cache: { uri: 'file:///cache' } },
  Directory: class {
    exists = true;
    create() {}
    list() {
      const uris = [...mockFiles].filter((uri) => uri.startsWith('file:///cache/pictures/'));
      return uris.map((uri) => ({ name: uri.split('/').pop(), info: () => ({ size: 7 }) }));
    }
  },
  File: class {
    size = 7;
    static async downloadFileAsync(url, to) {
      mockFiles.add(to.uri);
      if (url.endsWith('cut')) throw new Error('The connection was lost');
    }
    async move(to) {
      await this.copy(to);
      this.delete();
      this.uri = to.uri;
    }
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    async copy(to) {
      if (!this.exists) throw new Error('No such file');
      mockFiles.add(to.uri);
    }
    delete() {
      mockFiles.delete(this.uri);
    }
  },
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({
    async execAsync() {},
    async runAsync(sql, values) {
      if (values.includes('too much')) throw new Error('database or disk is full');
      mockStatements.push(sql.split(' ')[0]);
    },
    async withTransactionAsync(work) {
      mockStatements.push('BEGIN');
      await work();
      mockStatements.push('COMMIT');
    },
  })),
}));

test("a queued file outlives the picker's copy, is uploaded from disk and is then removed", async () => {
  const { files } = deviceStorage;
  const photo = { uri: 'file:///picker/photo.jpg', name: 'photo.jpg', mime_type: 'image/jpeg', size: 9 };
  const form = { append: jest.fn() };
  await files.keep('one', photo);
  mockFiles.delete(photo.uri);

  expect(await files.attach('one', photo, form)).toBe(true);
  const part = { uri: 'file:///documents/outbox/one', name: 'photo.jpg', type: 'image/jpeg' };
  expect(form.append).toHaveBeenCalledWith('file', part);
  await files.remove('one');
  expect(await files.attach('one', photo, form)).toBe(false);
});

test('a picture is kept only once it is whole', async () => {
  const { pictures } = deviceStorage;
  await expect(pictures.save('half', 'https://inbox.example/cut')).rejects.toThrow('lost');
  await pictures.save('whole', 'https://inbox.example/whole');
  expect([...(await pictures.list())]).toEqual([['whole', 7]]);
  expect(await pictures.locate('whole')).toBe('file:///cache/pictures/whole');
  await pictures.remove('whole');
  expect(await pictures.locate('whole')).toBeNull();
});

test('the token lives in the keychain', async () => {
  await deviceStorage.secrets.write('token', 'secret');
  expect([...mockKeychain]).toEqual([['token', 'secret']]);
  await deviceStorage.secrets.write('token', null);
  expect(await deviceStorage.secrets.read('token')).toBeNull();
});

test('writes take turns, each as one transaction, and a failed one throws without blocking the next', async () => {
  const write = (rows) => deviceStorage.own.write('scope', new Map(Object.entries(rows)));
  const results = await Promise.allSettled([
    write({ a: '1', b: null }),
    write({ c: 'too much' }),
    write({ d: '4' }),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(mockStatements.join(' ')).toBe('BEGIN DELETE INSERT COMMIT BEGIN BEGIN INSERT COMMIT');
});

test('the cache moves out of the folder that is backed up', async () => {
  mockFiles.add('file:///documents/SQLite/cache.db');
  await deviceStorage.cache.wipe('scope');
  expect([...mockFiles].filter((uri) => uri.endsWith('.db'))).toEqual(['file:///cache/cache.db']);
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('cache.db', {}, 'file:///cache');
});

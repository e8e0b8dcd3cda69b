// What each release stored opens whole with today's code. Later code may add fields, and must lose none.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { api } from '@team-inbox/contract';
import { expect, onTestFinished, test } from 'vitest';
import { copyIdOf, locateCopy } from '../../app/src/client/fileCopies';
import { restore } from '../../server/cli/backup/restore';
import { embeddedFolder } from '../../server/core/database/open';
import { createTestDatabase } from '../../server/testing/databases';
import { createDevice } from '../client/device';
import { callerFor } from '../support/person';
import { startSystem } from '../support/system';
import { deviceHolds, FIXTURES, fromJson, OWNER, serverHolds } from './frozen';

const versions = readdirSync(FIXTURES);
const read = (version, name) =>
  fromJson(`${gunzipSync(readFileSync(join(FIXTURES, version, `${name}.json.gz`)))}`);

test.each(versions)('the server database of %s opens whole', async (version) => {
  const home = await createTestDatabase();
  const backup = join(FIXTURES, version, 'backup');
  await restore({ DATA_DIR: home.dataDir, DATABASE_URL: home.url }, backup);
  const { created_at } = JSON.parse(readFileSync(join(backup, 'manifest.json')));
  const system = await startSystem({ home, startsAt: Date.parse(created_at) });
  onTestFinished(() => system.close());

  const { server } = read(version, 'held');
  expect(server.chats.length).toBeGreaterThan(20);
  const owner = await system.signIn(OWNER);
  expect(await serverHolds(owner)).toMatchObject(server);

  const found = async (q) =>
    (await owner.call(api.listConversations, { query: { q } })).items.map(({ id }) => id);
  const note = server.threads.flat().find(({ type }) => type === 'note').data;
  const tagged = server.chats.find(({ contact }) => contact.tags.length > 0);
  const backlog = async () => (await system.database.pool.query('select from search_backlog')).rowCount;
  await expect.poll(backlog, { timeout: 30_000 }).toBe(0);
  expect(await found(note.body.slice(0, 60))).toContain(note.conversation_id);
  expect(await found(tagged.contact.tags[0])).toContain(tagged.id);
});

test.each(versions)(
  'the data folder that a killed %s left opens whole, with its sign-ins',
  async (version) => {
    const home = await createTestDatabase('embedded');
    rmSync(embeddedFolder(home.dataDir), { recursive: true });
    const input = brotliDecompressSync(readFileSync(join(FIXTURES, version, 'folder.tar.br')));
    execFileSync('tar', ['-xpmf', '-', '-C', home.dataDir], { input });
    const { at, token, server } = read(version, 'folder');
    const system = await startSystem({ home, startsAt: at, config: { logLevel: 'silent' } });
    onTestFinished(() => system.close());

    const call = callerFor(system.url, token);
    expect(server.chats.length).toBeGreaterThan(20);
    expect(await serverHolds({ call })).toMatchObject(server);
    const { rows: files } = await system.database.pool.query('select id, size from media_files');
    expect(files.length).toBeGreaterThan(0);
    for (const { id, size } of files) {
      const { url } = await call(api.mediaLink, { params: { id } });
      expect((await (await fetch(system.url + url)).blob()).size).toBe(size);
    }
    expect(statSync(embeddedFolder(home.dataDir)).mode & 0o077).toBe(0);
  },
);

test.each(versions)('the app cache and outbox of %s open whole, offline', async (version) => {
  const { serverUrl, disk } = read(version, 'device');
  const device = createDevice(serverUrl, disk);
  onTestFinished(() => void device.kill());
  device.setNetwork(false);
  await device.account.restore();

  await expect.poll(() => deviceHolds(device)).toMatchObject(read(version, 'held').device);
  expect(device.state().outbox).toMatchObject([
    { type: 'message' },
    { type: 'message', file: { name: 'terms.txt' } },
    { type: 'note' },
  ]);
  expect(await locateCopy(device, copyIdOf(device.state().outbox[1]))).toMatch(/^kept:/);
  expect(device.seenFaults).toEqual([]);
});

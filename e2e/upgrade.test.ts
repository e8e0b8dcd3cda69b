// The server is upgraded while the web app is open.
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { findWebApp } from '../server/cli/running';
import { bubble, teamWithChat } from './support/chatting';
import { fill, press } from './support/controls';
import { cutOffApi, oldCacheText } from './support/cutOff';
import { startSystem } from './support/system';

let system = null;
let webRoot = '';
beforeAll(async () => {
  webRoot = await mkdtemp(join(tmpdir(), 'team-inbox-web-'));
  await cp(findWebApp(process.env.WEB_ROOT), webRoot, {
    recursive: true,
    filter: (path) => !/\.(gz|br)$/.test(path),
  });
  system = await startSystem({ config: { webRoot } });
});
afterEach(() => system.closePages());
afterAll(async () => {
  await system.close();
  await rm(webRoot, { recursive: true });
});

/** Gives every script another hash, as a new build does. */
async function upgrade(mark) {
  const renamed = (text) =>
    text.replace(/(-[0-9a-f]{32})\w*\.js/g, `$1${mark}.js`).replace('self.build = {"version":"', `$&${mark}`);
  for (const name of await readdir(webRoot, { recursive: true })) {
    if (!/\.(js|html)$/.test(name)) continue;
    const content = await readFile(join(webRoot, name), 'utf8');
    await rm(join(webRoot, name));
    await writeFile(join(webRoot, renamed(name)), renamed(content));
  }
}

const scripts = (page) => page.evaluate(() => [...document.scripts].map(({ src }) => src).join());
const storedVersions = async (page) =>
  (await page.evaluate(() => caches.keys())).filter((name) => name !== 'records');

test('a screen that the old app can no longer fetch offers a reload, which keeps the draft', async () => {
  const { agent, path } = await teamWithChat(system);
  const { page } = await system.open(agent, { path });
  await fill(page, 'Message', 'Half a thought');
  await page.route('**/later-*.js', (route) => upgrade('x').then(() => route.continue()), { times: 1 });
  await page.reload();
  await page.getByText('Team Inbox has been updated').waitFor();
  await press(page, 'Reload');
  await page.getByText('+15555550101').filter({ visible: true }).first().waitFor();
  expect(await page.getByLabel('Message', { exact: true }).inputValue()).toBe('Half a thought');
});

test('the stored app gives way to the new one at the next load, and holds no data', async () => {
  const { agent, path } = await teamWithChat(system);
  const { page } = await system.open(agent, { path, serviceWorker: true });
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
  const [old] = await storedVersions(page);
  await upgrade('y');
  await page.reload();
  await page.getByLabel('Message', { exact: true }).waitFor();
  expect(await scripts(page)).toContain('y.js');
  await expect.poll(() => storedVersions(page)).toEqual([`y${old}`]);

  const stored = await page.evaluate(
    async (name) => (await (await caches.open(name)).keys()).map(({ url }) => new URL(url).pathname),
    `y${old}`,
  );
  expect(stored.filter((name) => !/^\/(_expo|assets)\//.test(name)).sort()).toEqual([
    '/',
    '/favicon.ico',
    '/offline-register.js',
  ]);
  expect(await (await page.goto('/openapi.json')).json()).toHaveProperty('openapi');
});

test('the SQLite cache of 0.1.0 is read offline, and then leaves nothing behind', async () => {
  const sample = await readFile(new URL('support/files/browser-cache-0.1.0.json.gz', import.meta.url));
  const { serverUrl, memberId, files } = JSON.parse(gunzipSync(sample).toString());
  const { agent } = await system.createTeam();
  const { page, crashes } = await system.open(agent);
  await page.getByText('No conversations yet').waitFor();
  await page.goto('/health');
  // The sample becomes this member's. Each text keeps its length, so the database stays whole.
  expect(system.url).toHaveLength(serverUrl.length);
  const own = files.map((file) => file.replaceAll(serverUrl, system.url).replaceAll(memberId, agent.id));
  await page.evaluate(async (contents) => {
    await caches.delete('records');
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
    for (const [index, bytes] of contents.entries()) {
      const file = await (await folder.getFileHandle(`file${index}`, { create: true })).createWritable();
      await file.write(Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)));
      await file.close();
    }
  }, own);
  expect(await oldCacheText(page)).toContain('parcel');

  await cutOffApi(page);
  await page.goto('/');
  await press(page, /^Maya Lind/);
  await bubble(page, 'Where is my parcel?').waitFor();
  expect(await oldCacheText(page)).not.toContain('parcel');

  // The last page's worker may not have let go of the files yet, which leaves them to the next launch.
  async function leftAfterLaunch() {
    await page.reload();
    await bubble(page, 'Where is my parcel?').waitFor();
    return oldCacheText(page);
  }
  await expect.poll(leftAfterLaunch, { timeout: 60_000 }).toBe('');
  expect(crashes).toEqual([]);
});

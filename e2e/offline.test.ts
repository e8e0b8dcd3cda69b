// The app in a browser without its server, and in two tabs.
import { api } from '@team-inbox/contract';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { screenshot } from './support/browser';
import { startSystem } from './support/system';

let system = null;
beforeAll(async () => {
  system = await startSystem();
});
afterEach(() => system.closePages());
afterAll(() => system.close());

const MARIA = { name: 'María González', phone: '+34600111222' };

const banner = (page) => page.getByTestId('offline-banner').filter({ visible: true });
const clocks = (page) => page.getByRole('img', { name: 'Queued', exact: true }).count();

async function openChat(page) {
  await page.getByTestId('chat-row').click();
  await expect.poll(() => page.getByText('Where is my parcel?').count()).toBe(2);
}

async function send(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function inChat() {
  const { agent, number } = await system.createTeam();
  await system.standins.meta.write(number, MARIA, 'Where is my parcel?');
  const { page, crashes } = await system.open(agent);
  await openChat(page);
  const received = () => system.standins.meta.received(number, MARIA).map(({ body }) => body);
  return { agent, page, crashes, received };
}

/** The cache shows no sign of having been saved, so its files are read. */
function cacheText(page) {
  return page.evaluate(async () => {
    let text = '';
    const entries = [await navigator.storage.getDirectory()];
    for (const entry of entries) {
      if (entry.kind === 'file') text += await (await entry.getFile()).text();
      else for await (const child of entry.values()) entries.push(child);
    }
    return text;
  });
}

/** The app's own files still load, as an installed app's do. Returns the way back online. */
async function cutOffApi(page) {
  let cut = true;
  await page.route('**/*', (route) =>
    cut && route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.routeWebSocket('**/realtime', (socket) => (cut ? socket.close() : socket.connectToServer()));
  return () => {
    cut = false;
    return page.evaluate(() => window.dispatchEvent(new Event('online')));
  };
}

test('acceptance check 10: offline send', async () => {
  const { page, received } = await inChat();
  await page.context().setOffline(true);
  await banner(page).waitFor();
  await send(page, 'First');
  await send(page, 'Second');
  await expect.poll(() => clocks(page)).toBe(2);
  await screenshot(page, 'offline-send');
  expect(received()).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(received).toEqual(['First', 'Second']);
  await expect.poll(() => clocks(page)).toBe(0);
  await banner(page).waitFor({ state: 'hidden' });
});

test('a cold start with the API unreachable shows the cache, and what is queued outlives another', async () => {
  const { page, crashes, received } = await inChat();
  await expect.poll(() => cacheText(page), { timeout: 30_000 }).toContain('thread/');
  const reconnect = await cutOffApi(page);
  await page.goto('/');
  await banner(page).waitFor();
  await openChat(page);
  await send(page, 'Written offline');
  await expect.poll(() => clocks(page)).toBe(1);

  await page.reload();
  await expect.poll(() => clocks(page)).toBe(1);
  await reconnect();
  await expect.poll(received).toEqual(['Written offline']);
  expect(crashes).toEqual([]);
});

test('a second tab works, and what it could not send goes from the first', async () => {
  const { agent, page, received } = await inChat();
  const second = await page.context().newPage();
  await second.goto('/');
  await openChat(second);
  await send(second, 'From the second tab');
  await page.getByTestId('thread').getByText('From the second tab', { exact: true }).waitFor();

  await second.route('**/messages', (route) => route.abort());
  await send(second, 'Left behind');
  await second.getByTestId('thread').getByText('Left behind', { exact: true }).waitFor();
  await second.close();
  await page.reload();
  await expect.poll(received).toEqual(['From the second tab', 'Left behind']);
  expect(await agent.call(api.countConversations)).toMatchObject({ mine: 1 });
});

// The app in a browser without its server, and in two tabs.
import { api } from '@team-inbox/contract';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { screenshot } from './support/browser';
import { bubble, discard } from './support/chatting';
import { cacheText, cutOffApi } from './support/cutOff';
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

async function inChat(device = {}) {
  const { agent, number } = await system.createTeam();
  await system.standins.meta.write(number, MARIA, 'Where is my parcel?');
  const { page, crashes } = await system.open(agent, device);
  await openChat(page);
  const received = () => system.standins.meta.received(number, MARIA).map(({ body }) => body);
  return { agent, page, crashes, received };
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

test('a cold start with no network at all shows the cache', async () => {
  const { page: first, received } = await inChat({ serviceWorker: true });
  await expect.poll(() => cacheText(first), { timeout: 30_000 }).toContain('thread/');
  await expect.poll(() => first.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
  const context = first.context();
  await context.setOffline(true);
  // Playwright's offline switch leaves out a service worker's own requests, and the browser's cache.
  await context.route('**/*', (route) => route.abort());
  const page = await context.newPage();
  await first.close();
  await page.goto('/');
  await banner(page).waitFor();
  await openChat(page);
  await send(page, 'From the train');
  await expect.poll(() => clocks(page)).toBe(1);

  await context.unroute('**/*');
  await context.setOffline(false);
  await expect.poll(received).toEqual(['From the train']);
});

test('a second tab works, and what it could not send goes from the first', async () => {
  const { agent, page, received } = await inChat();
  const second = await page.context().newPage();
  await second.goto('/');
  await openChat(second);
  await send(second, 'From the second tab');
  await page.getByTestId('thread').getByText('From the second tab', { exact: true }).waitFor();

  await page.context().route('**/messages', (route) => route.abort());
  await send(second, 'Thought better of');
  await discard(page, 'Thought better of');
  await bubble(second, 'Thought better of').waitFor({ state: 'detached' });

  await send(second, 'Left behind');
  await second.getByTestId('thread').getByText('Left behind', { exact: true }).waitFor();
  await second.close();
  await page.context().unroute('**/messages');
  await expect.poll(received, { timeout: 30_000 }).toEqual(['From the second tab', 'Left behind']);
  expect(await agent.call(api.countConversations)).toMatchObject({ mine: 1 });
});

// One member in two tabs of a browser.
import { readFileSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { findChromium } from '../scripts/steps/chromium.js';
import { bubble, reply, teamWithChat } from './support/chatting';
import { fill, press } from './support/controls';
import { cacheText } from './support/cutOff';
import { startSystem } from './support/system';

let system = null;
beforeAll(async () => {
  system = await startSystem();
});
afterEach(() => system.closePages());
afterAll(() => system.close());

const typed = (page, label = 'Message') => page.getByLabel(label, { exact: true }).inputValue();

async function inTwoTabs() {
  const { agent, path, received } = await teamWithChat(system);
  const { page: first } = await system.open(agent, { path });
  await bubble(first, 'Where is my parcel?').waitFor();
  const second = await first.context().newPage();
  await second.goto(path);
  await bubble(second, 'Where is my parcel?').waitFor();
  return { first, second, bodies: () => received().map(({ body }) => body) };
}

test('what two tabs queue in one chat goes once and in order', async () => {
  const { first, second, bodies } = await inTwoTabs();
  const texts = ['One', 'Two', 'Three', 'Four'];
  await first.context().setOffline(true);
  for (const [index, text] of texts.entries()) {
    await reply(index % 2 ? second : first, text);
    for (const page of [first, second]) await bubble(page, text).waitFor();
  }
  await first.context().setOffline(false);
  await expect.poll(bodies).toEqual(texts);
});

test('a draft follows the member to the other tab, and leaves both when it is sent', async () => {
  const { first, second, bodies } = await inTwoTabs();
  await fill(first, 'Message', 'It left today');
  await expect.poll(() => typed(second)).toBe('It left today');
  await press(second, 'Send');
  await expect.poll(() => typed(first)).toBe('');
  await expect.poll(bodies).toEqual(['It left today']);

  await first.getByRole('switch', { name: 'Internal note' }).click();
  await fill(first, 'Note', 'Check the courier');
  await expect.poll(() => typed(second, 'Note')).toBe('Check the courier');
  await fill(second, 'Note', '');
  await expect.poll(() => typed(first, 'Note')).toBe('');
});

test('incognito holds in both tabs, and says that its Mark read is private', async () => {
  const { agent } = await teamWithChat(system);
  const { page: first } = await system.open(agent);
  const second = await first.context().newPage();
  await second.goto('/');
  await second.getByTestId('chat-row').waitFor();
  await first.getByRole('switch', { name: 'Incognito' }).click();
  await second.getByRole('switch', { name: 'Incognito', checked: true }).waitFor();
  await second.getByTestId('chat-row').click({ button: 'right' });
  expect(await second.getByRole('dialog').innerText()).toContain('Mark read only for me');
});

test('signing out with no connection signs out the other tab too, and leaves nothing', async () => {
  const { first, second } = await inTwoTabs();
  await expect.poll(() => cacheText(first), { timeout: 30_000 }).toContain('thread/');
  await fill(first, 'Message', 'Half a thought');
  await second.goto('/app/settings');
  await second.getByRole('button', { name: 'Sign out' }).waitFor();
  await first.context().route('**/auth/**', (route) => route.abort());
  await press(second, 'Sign out');
  await second.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await first.getByText('Sign in to Team Inbox').waitFor();
  await expect.poll(() => cacheText(first)).not.toContain('Where is my parcel?');
  expect(await first.evaluate(() => JSON.stringify(localStorage))).not.toContain('Half a thought');
});

test('after signing out, no file of the browser holds a customer’s message', async () => {
  const { agent, path } = await teamWithChat(system);
  const profile = await mkdtemp(join(tmpdir(), 'team-inbox-profile-'));
  onTestFinished(() => rm(profile, { recursive: true, force: true, maxRetries: 5 }));
  async function filesWithMessageAfter(visit) {
    const options = { executablePath: await findChromium(), baseURL: system.url, locale: 'en-US' };
    const context = await chromium.launchPersistentContext(profile, options);
    await visit(await context.newPage()).finally(() => context.close());
    const entries = await readdir(profile, { recursive: true, withFileTypes: true });
    const files = entries
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => join(parentPath, name));
    return files.filter((file) => readFileSync(file).includes('Where is my parcel?'));
  }

  const whileSignedIn = await filesWithMessageAfter(async (page) => {
    await page.goto('/health');
    await page.evaluate((token) => localStorage.setItem('team-inbox.token', token), agent.token);
    await page.goto(path);
    await expect.poll(() => cacheText(page)).toContain('thread/');
  });
  expect(whileSignedIn).not.toEqual([]);
  const left = await filesWithMessageAfter(async (page) => {
    await page.goto('/app/settings');
    await press(page, 'Sign out');
    await page.getByText('Sign in to Team Inbox').waitFor();
    await expect.poll(() => cacheText(page)).toBe('');
  });
  expect(left).toEqual([]);
});

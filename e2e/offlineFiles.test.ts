// Files with no connection, in the browser: queued, in a draft, and already seen.
import { api, HOUR } from '@team-inbox/contract';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { attach, chip, fromCustomer, pictureWidths, SAMPLES, stage } from './support/attaching';
import { screenshot } from './support/browser';
import { bubble, maya, reply, teamWithChat } from './support/chatting';
import { fill, press } from './support/controls';
import { cacheText, cutOffApi, keptFiles } from './support/cutOff';
import { type System, startSystem } from './support/system';

let system: System;
beforeAll(async () => {
  system = await startSystem();
});
afterEach(() => system.closePages());
afterAll(() => system.close());

const SLOWLY = { timeout: 30_000 };
const clocks = (page) => page.getByTestId('thread').getByRole('img', { name: 'Queued', exact: true }).count();
const isCached = (page, text) => expect.poll(() => cacheText(page), SLOWLY).toContain(text);

/** Closes the tab with no notice and opens another. */
async function killAndReopen(page, path) {
  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto(path);
  return reopened;
}

test('text, a photo and a document queued offline outlive a kill, and go once and in order though answers are lost', async () => {
  const { agent, path, received } = await teamWithChat(system);
  const { page: first } = await system.open(agent, { path });
  await isCached(first, 'thread/');
  const reconnect = await cutOffApi(first);
  await first.reload();
  await reply(first, 'First');
  await stage(first, 'Photo', SAMPLES.photo);
  await stage(first, 'Document', SAMPLES.document);
  await reply(first, 'The mug');
  await reply(first, 'Last');
  await expect.poll(() => clocks(first)).toBe(4);

  const page = await killAndReopen(first, path);
  await expect.poll(() => clocks(page)).toBe(4);
  await expect.poll(() => pictureWidths(page)).toEqual([expect.toSatisfy((width) => width > 0)]);
  await screenshot(page, 'offline-files');
  expect(received()).toEqual([]);

  // The server acts on each, and the app hears neither the first answer nor any event.
  let posts = 0;
  await page.route(/\/(media|messages)$/, async (route) => {
    const isUpload = route.request().url().endsWith('/media');
    if (isUpload || route.request().method() !== 'POST') return route.continue();
    const response = await route.fetch();
    return posts++ % 2 === 0 ? route.abort() : route.fulfill({ response });
  });
  await expect.poll(() => posts, { timeout: 60_000 }).toBe(8);
  await reconnect();
  await expect.poll(() => clocks(page), SLOWLY).toBe(0);
  await expect
    .poll(() => received().map(({ kind, body }) => [kind, body]))
    .toEqual([
      ['text', 'First'],
      ['image', 'The mug'],
      ['document', ''],
      ['text', 'Last'],
    ]);
  expect(await system.standins.meta.mediaBytes(received()[1].media)).toEqual(SAMPLES.photo.buffer);
  expect(await system.standins.meta.mediaBytes(received()[2].media)).toEqual(SAMPLES.document.buffer);
  // What is left is the photo as a seen picture.
  await expect.poll(() => keptFiles(page)).toBe(1);
});

test('with no network a photo is converted, and a queued video and audio play', async () => {
  const { agent, path } = await teamWithChat(system);
  const { page, crashes } = await system.open(agent, { path });
  await bubble(page, 'Where is my parcel?').waitFor();
  await page.context().setOffline(true);
  await attach(page, 'Photo', SAMPLES.sticker);
  await chip(page, 'sticker.jpg').waitFor();
  await stage(page, 'Video', SAMPLES.video);
  await stage(page, 'Audio', SAMPLES.audio);
  await press(page, 'Send');
  await expect.poll(() => page.locator('video').evaluate((poster) => poster.videoWidth)).toBe(160);
  await press(page, /^voice.ogg/);
  await page.getByText(/0:0[1-9] \/ 0:20/).waitFor();
  expect(crashes).toEqual([]);
});

test("a draft's file and send time outlive leaving and a kill, and go with it", async () => {
  const { agent, path, params } = await teamWithChat(system);
  const { page: first } = await system.open(agent, { path });
  await stage(first, 'Photo', SAMPLES.photo);
  await stage(first, 'Document', SAMPLES.document);
  await press(first, 'Send later');
  await press(first, 'In an hour');
  await first.goto('/');
  await first
    .getByTestId('chat-row')
    .getByText(/Draft.*Photo/)
    .waitFor();

  const page = await killAndReopen(first, path);
  await page
    .getByTestId('composer')
    .getByText(/^Scheduled/)
    .waitFor();
  const thumbnail = page.getByTestId('composer').locator('img');
  await expect.poll(() => thumbnail.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await screenshot(page, 'chat-draft');
  await chip(page, 'mug.png').click();
  await expect.poll(() => keptFiles(page)).toBe(1);
  await fill(page, 'Message', 'As promised');
  await press(page, 'Schedule');
  await expect
    .poll(async () => (await agent.call(api.listMessages, { params })).items[0])
    .toMatchObject({ kind: 'document', body: 'As promised', status: 'scheduled' });
  await expect.poll(() => keptFiles(page)).toBe(0);
});

test('seen pictures show offline, and leave the device on unsending and with their contact', async () => {
  const { agent, admin, number, chat, path } = await teamWithChat(system);
  const { meta } = system.standins;
  const { id } = await meta.write(number, maya, fromCustomer('image', SAMPLES.photo));
  await meta.write(number, maya, fromCustomer('sticker', SAMPLES.sticker));
  await meta.write(number, maya, 'Both are broken');
  await system.server().context.jobs.idle();
  const { page, crashes } = await system.open(agent, { path });
  await expect.poll(() => keptFiles(page)).toBe(2);
  await isCached(page, 'image/webp');

  const reconnect = await cutOffApi(page);
  await page.reload();
  await page.getByTestId('offline-banner').filter({ visible: true }).waitFor();
  await expect.poll(() => pictureWidths(page)).toEqual([expect.toSatisfy((width) => width > 0), 64]);
  await reconnect();

  await meta.write(number, maya, {
    kind: 'raw',
    fields: { type: 'revoke', revoke: { original_message_id: id } },
  });
  await expect.poll(() => keptFiles(page)).toBe(1);
  await stage(page, 'Document', SAMPLES.document);
  await admin.call(api.deleteContact, { params: { id: chat.contact_id } });
  await expect.poll(() => keptFiles(page)).toBe(0);
  expect(crashes).toEqual([]);
});

test('signing out asks about a draft, and leaves no file or picture', async () => {
  const { agent, number, path } = await teamWithChat(system);
  await system.standins.meta.write(number, maya, fromCustomer('image', SAMPLES.photo));
  const { page } = await system.open(agent, { path });
  await stage(page, 'Document', SAMPLES.document);
  await expect.poll(() => keptFiles(page)).toBe(2);
  await page.goto('/app/settings');
  await press(page, 'Sign out');
  const question = page.getByRole('dialog').filter({ hasText: 'Sign out with 1 unsent message?' });
  await question.getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => keptFiles(page)).toBe(0);
});

// Last, since it moves the clock.
test('a file that can no longer be sent keeps its caption and the reason, and can go back to the composer', async () => {
  const { agent, number, path, received } = await teamWithChat(system, { ago: 23 * HOUR });
  const { page } = await system.open(agent, { path });
  await stage(page, 'Photo', SAMPLES.photo);
  await page.context().setOffline(true);
  await reply(page, 'Is it this one?');
  system.advanceClock(2 * HOUR);
  await page.context().setOffline(false);
  const refused = bubble(page, 'Is it this one?');
  await refused.getByText(/^Not sent\. .*24/).waitFor();
  await page.reload();
  await refused.getByText(/^Not sent\./).waitFor();
  await screenshot(page, 'chat-refused-file');

  await system.standins.meta.write(number, maya, 'Still there?');
  await refused.click({ button: 'right' });
  await page.getByRole('dialog').getByText('Edit').click();
  await chip(page, 'mug.png').waitFor();
  await press(page, 'Send');
  await expect.poll(received).toMatchObject([{ kind: 'image', body: 'Is it this one?' }]);
});

// What a chat carries, in the browser: attachments both ways, every kind of message, and a long thread.
import { readFile } from 'node:fs/promises';
import { api, MINUTE } from '@team-inbox/contract';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { attach, fromCustomer, SAMPLES } from './support/attaching';
import { accessibilityFaults, screenshot } from './support/browser';
import { bubble, isInView, maya, reply, teamWithChat, ticks } from './support/chatting';
import { fill, press } from './support/controls';
import { type System, startSystem } from './support/system';

const MB = 1024 * 1024;
const pdf = Buffer.from('%PDF-1.4\nAn invoice\n%%EOF');

let system: System;
let meta: System['standins']['meta'];
let png: Buffer;
beforeAll(async () => {
  system = await startSystem();
  meta = system.standins.meta;
  png = await readFile('app/assets/icon.png');
});
afterEach(() => system.closePages());
afterAll(() => system.close());

/** Drawn by the browser, as no encoder is at hand here. Noise does not compress. */
async function noisyPng(page, edge) {
  const url = await page.evaluate((size) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
    const image = new ImageData(size, size);
    for (let at = 0; at < image.data.length; at += 1)
      image.data[at] = at % 4 === 3 ? 255 : Math.random() * 256;
    canvas.getContext('2d').putImageData(image, 0, 0);
    return canvas.toDataURL();
  }, edge);
  return Buffer.from(url.split(',')[1], 'base64');
}

test('attachments reach the customer whole, large photos shrunk, and unfit files are refused before upload', async () => {
  const { agent, path, received } = await teamWithChat(system);
  const { page, crashes } = await system.open(agent, { path, permissions: ['geolocation'] });
  await page.context().setGeolocation({ latitude: 52.5163, longitude: 13.3777 });
  const uploads = [];
  page.on('request', (request) => request.url().endsWith('/media') && uploads.push(request));

  await attach(page, 'Video', { name: 'long.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(17 * MB) });
  await page.getByText('It is 17 MB, and the limit is 16 MB.').waitFor();
  await attach(page, 'Document', { name: 'all.zip', mimeType: 'application/zip', buffer: pdf });
  await page.getByText('WhatsApp does not take all.zip').waitFor();
  await attach(page, 'Photo', { name: 'broken.heic', mimeType: 'image/heic', buffer: pdf });
  await page.getByText('broken.heic could not be read as a photo').waitFor();
  expect(uploads).toEqual([]);

  const big = await noisyPng(page, 1500);
  expect(big.length).toBeGreaterThan(5 * MB);
  await attach(page, 'Photo', { name: 'shelf.png', mimeType: 'image/png', buffer: big });
  await page.getByText('shelf.jpg').waitFor();
  await attach(page, 'Document', { name: 'Facture été.pdf', mimeType: 'application/pdf', buffer: pdf });
  await page.getByText('Facture été.pdf').waitFor();
  await screenshot(page, 'chat-staged');
  await reply(page, 'Here you are');
  await ticks(page, 'Facture été.pdf', 'Delivered').waitFor();

  const sendSheet = () => page.getByRole('dialog').getByRole('button', { name: 'Send' }).click();
  await press(page, 'Attach');
  await press(page, /^Location/);
  await press(page, 'Use my current location');
  await expect.poll(() => page.getByLabel('Coordinates').inputValue()).toBe('52.516300, 13.377700');
  await fill(page, 'Name (optional)', 'Our shop');
  await sendSheet();
  await press(page, 'Attach');
  await press(page, /^Contact card/);
  await fill(page, 'Name', 'Repairs desk');
  await fill(page, 'Phone', '+1 555 555 0199');
  await sendSheet();
  await ticks(page, 'Repairs desk', 'Delivered').waitFor();
  await screenshot(page, 'chat-sent-files');

  const [photo, document, place, card] = received();
  expect(photo).toMatchObject({ body: 'Here you are', media: { mimeType: 'image/jpeg' } });
  expect(photo.media.size).toBeLessThan(5 * MB);
  expect(document.media.filename).toBe('Facture été.pdf');
  expect(await meta.mediaBytes(document.media)).toEqual(pdf);
  expect([place.body, card.body]).toEqual([
    expect.stringContaining('Our shop'),
    expect.stringContaining('Repairs desk'),
  ]);
  expect(crashes).toEqual([]);
});

test("a customer's photo opens, audio plays and a document downloads whole", async () => {
  const { agent, number, path } = await teamWithChat(system);
  const { page, crashes } = await system.open(agent, { path });
  await meta.write(number, maya, { kind: 'image', bytes: png, mimeType: 'image/png', caption: 'This one' });
  await meta.write(number, maya, fromCustomer('audio', SAMPLES.audio));
  await meta.write(number, maya, {
    kind: 'document',
    bytes: pdf,
    mimeType: 'application/pdf',
    filename: 'receipt.pdf',
  });

  await press(page, 'View Photo');
  const shown = page.getByRole('dialog').locator('img');
  await expect.poll(() => shown.evaluate((image) => image.naturalWidth)).toBe(1024);
  await screenshot(page, 'chat-viewer');
  const { width } = await shown.boundingBox();
  await expect
    .poll(async () => {
      await page.mouse.dblclick(195, 420);
      return (await shown.boundingBox()).width;
    })
    .toBeGreaterThan(width);
  await press(page, 'Close');

  await press(page, /^(Audio|Voice message)/);
  await page.getByText(/0:0[1-9] \/ 0:20/).waitFor();
  await press(page, /^Pause/);
  await screenshot(page, 'chat-received-files');
  expect(await accessibilityFaults(page)).toEqual([]);

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, /^receipt.pdf/)]);
  expect(download.suggestedFilename()).toBe('receipt.pdf');
  expect(await readFile(await download.path())).toEqual(pdf);
  expect(crashes).toEqual([]);
});

test('a finger swiping a bubble left quotes it, and a short swipe, a scroll or a mouse does not', async () => {
  const { agent, path, received } = await teamWithChat(system);
  const { page } = await system.open(agent, { path });
  const screen = await page.context().newCDPSession(page);
  const asked = bubble(page, 'Where is my parcel?');
  async function swipe(dx, dy) {
    const { y } = await asked.boundingBox();
    const touch = (type, share?) => {
      const touchPoints = share === undefined ? [] : [{ x: 200 + dx * share, y: y + 30 + dy * share }];
      return screen.send('Input.dispatchTouchEvent', { type, touchPoints });
    };
    await touch('touchStart', 0);
    for (const share of [0.25, 0.5, 0.75, 1]) await touch('touchMove', share);
    await touch('touchEnd');
  }

  await swipe(-40, 0);
  await swipe(-80, -200);
  const { y } = await asked.boundingBox();
  await page.mouse.move(200, y + 30);
  await page.mouse.down();
  await page.mouse.move(60, y + 30, { steps: 4 });
  await page.mouse.up();
  await reply(page, 'Plain');
  await ticks(page, 'Plain', 'Delivered').waitFor();
  await swipe(-120, 5);
  await page.getByTestId('quoting').waitFor();
  await reply(page, 'Quoting');
  await expect.poll(() => received().map(({ quotedId }) => Boolean(quotedId))).toEqual([false, true]);
});

test.each([
  ['phone', 'light'],
  ['phone', 'dark'],
  ['desktop', 'light'],
  ['desktop', 'dark'],
])('rich messages are drawn, and axe finds nothing serious (%s, %s)', async (size, scheme) => {
  const text = 'Is *this* _still_ in stock? example.com/a_b_c';
  const { agent, admin, number, path, params, received } = await teamWithChat(system, { text });
  const raw = (fields) => meta.write(number, maya, { kind: 'raw', fields });
  await admin.call(api.sendMessage, { params, body: { body: 'Yes, two are left.' } });
  await expect.poll(() => received().length).toBe(1);
  const [{ id }] = received();
  await meta.write(number, maya, { kind: 'reaction', targetId: id, emoji: '👍' });
  await meta.write(number, maya, 'شكرا! سآخذ الاثنين', { quotedId: id });
  const item = { product_retailer_id: 'Blue mug', quantity: 2, item_price: 12.5, currency: 'EUR' };
  await raw({ type: 'order', order: { catalog_id: '1', product_items: [item] } });
  await admin.call(api.addNote, { params, body: { body: 'Yours, @Bea Brandt', mention_ids: [agent.id] } });
  await admin.call(api.assign, { params, body: { member_id: agent.id } });

  const { page, crashes } = await system.open(agent, { path, size, scheme });
  await bubble(page, '2 × Blue mug').getByText('€25.00').last().waitFor();
  await page.getByRole('img', { name: 'Reactions: 👍' }).waitFor();
  expect(await page.getByRole('link', { name: 'example.com/a_b_c' }).getAttribute('href')).toBe(
    'https://example.com/a_b_c',
  );
  await screenshot(page, `chat-${size}-${scheme}`);
  expect(await accessibilityFaults(page)).toEqual([]);
  expect(crashes).toEqual([]);
});

test('a long thread opens at its first unread or at a hit, holds its place as it pages, and counts what arrives', async () => {
  const { agent, number, path, params } = await teamWithChat(system);
  for (let count = 1; count <= 260; count += 1) {
    await meta.write(number, maya, `Line ${count}. ${'And so on. '.repeat(count % 9)}`);
  }
  const unread = async () => (await agent.call(api.getConversation, { params })).unread_count;
  const { page: first } = await system.open(agent, { path });
  await expect.poll(() => isInView(first.getByText('261 unread messages'))).toBe(true);
  await screenshot(first, 'chat-first-unread');
  expect(await unread()).toBe(261);
  await press(first, /^Go to the newest message, 2\d\d$/);
  await expect.poll(unread).toBe(0);
  await first.close();

  const { page } = await system.open(agent, { path });
  const line = (count) => bubble(page, `Line ${count}.`);
  await expect.poll(() => isInView(line(260))).toBe(true);

  let release = () => {};
  const held = new Promise((resolve) => {
    release = resolve;
  });
  await page.route(/thread\?.*cursor/, (route) => held.then(() => route.continue()));
  await page.mouse.move(195, 400);
  await expect.poll(() => page.mouse.wheel(0, -1500).then(() => isInView(line(211)))).toBe(true);
  await page.getByRole('progressbar').waitFor();
  const { y } = await line(213).boundingBox();
  release();
  await line(210).waitFor();
  await expect.poll(async () => Math.abs((await line(213).boundingBox()).y - y)).toBeLessThan(2);

  await meta.write(number, maya, 'Line 261. Hello?');
  await press(page, 'Go to the newest message, 1');
  await expect.poll(() => isInView(line(261))).toBe(true);

  await expect.poll(unread).toBe(0);
  await meta.write(number, maya, 'Held up', { at: system.clock.now() - 15 * MINUTE });
  await page.getByRole('button', { name: 'Go to the unread message above, 1' }).waitFor();
  await screenshot(page, 'chat-late-above');
  expect(await unread()).toBe(1);
  await press(page, 'Go to the unread message above, 1');
  await expect.poll(() => page.getByTestId('thread').innerText()).toMatch(/1 unread message\s+Held up/);
  await expect.poll(unread).toBe(0);

  const { items } = await agent.call(api.listMessages, { params, query: { limit: 200 } });
  const hit = items.find(({ body }) => body.startsWith('Line 70.'));
  await page.goto('/health');
  await meta.write(number, maya, 'Line 262. Before the search');
  await page.goto(`${path}?position=${encodeURIComponent(hit.position)}`);
  await page.getByTestId('found-row').getByText('Line 70.').waitFor();
  await expect.poll(() => isInView(line(70))).toBe(true);
  await meta.write(number, maya, 'Line 263. During it');
  await page.getByRole('button', { name: 'Go to the newest message, 2' }).waitFor();
  await screenshot(page, 'chat-hit');
  expect(await unread()).toBe(2);
  await reply(page, 'Sorry for the wait');
  await expect.poll(() => isInView(bubble(page, 'Sorry for the wait'))).toBe(true);
  await expect.poll(unread).toBe(0);
});

// From one customer to the next: by keyboard, by thumb, and many at a time.
import { api, DAY, HOUR } from '@team-inbox/contract';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { customer, openShop, times } from '../server/testing/shop';
import { chatRow, choose, sees } from './support/assigning';
import { accessibilityFaults, screenshot } from './support/browser';
import { press } from './support/controls';
import { cacheText } from './support/cutOff';
import { type System, startSystem } from './support/system';

const LONG_TEST_MS = 600_000;

let system: System;
beforeAll(async () => {
  system = await startSystem();
});
afterEach(() => system.closePages());
afterAll(() => system.close());

const names = (chats) => chats.map(({ contact }) => contact.name);
const opens = (page, { contact }) =>
  page.getByTestId('chat-contact').getByRole('heading', { name: contact.name, exact: true }).waitFor();

/** The chats come in the list's order. */
async function shopWithWaiting(count) {
  const shop = await openShop(system);
  await shop.admin.call(api.createQuickReply, { body: { shortcut: 'done', body: 'That is sorted now.' } });
  for (const from of times(count, customer)) await system.standins.meta.write(shop.number, from, 'Hello');
  return { shop, chats: await shop.chats() };
}

test(
  '30 waiting chats are cleared by keyboard alone',
  async () => {
    const { shop, chats } = await shopWithWaiting(30);
    const { page, crashes } = await system.open(shop.agent, { size: 'desktop' });
    const { keyboard } = page;
    const dialog = page.getByRole('dialog');
    const hasFocus = (control) => control.evaluate((element) => element === document.activeElement);
    const typesIn = (label) =>
      expect.poll(() => hasFocus(page.getByLabel(label, { exact: true }))).toBe(true);
    async function tabTo(control) {
      await control.waitFor();
      for (let tabs = 0; tabs < 20 && !(await hasFocus(control)); tabs++) await keyboard.press('Tab');
      await keyboard.press('Space');
    }
    async function leadsTo(key, chat) {
      await keyboard.press(key);
      await opens(page, chat);
    }

    await chatRow(page, chats[0].contact.name).first().waitFor();
    await keyboard.press('?');
    await dialog.getByText('Send and archive').waitFor();
    await screenshot(page, 'next-shortcuts');
    await keyboard.press('Escape');
    await dialog.waitFor({ state: 'detached' });

    await leadsTo('j', chats[0]);
    await leadsTo('j', chats[1]);
    await leadsTo('k', chats[0]);
    await leadsTo('e', chats[1]);
    await sees(page, 'toast', 'Chat archived');
    await keyboard.press('z');
    await expect.poll(() => shop.fresh(chats[0])).toMatchObject({ status: 'open' });

    await keyboard.press('s');
    await tabTo(dialog.getByRole('button', { name: /^In an hour/ }));
    await opens(page, chats[2]);
    await keyboard.press('a');
    await tabTo(dialog.getByRole('radio', { name: /Adam Adler/ }));
    await opens(page, chats[3]);

    await keyboard.press('n');
    await typesIn('Note');
    await keyboard.type('A regular\n');
    await page.getByTestId('thread').getByText('A regular').waitFor();
    await keyboard.press('Escape');
    await keyboard.press('r');
    for (const chat of [...chats.slice(3), chats[0]]) {
      await opens(page, chat);
      await typesIn('Message');
      await keyboard.type('/d\n');
      await keyboard.press('Control+Enter');
    }

    await page.getByText('Choose a chat').waitFor();
    await expect.poll(() => shop.chats({ status: 'archived' })).toHaveLength(28);
    expect(await shop.chats({ needs_reply: true })).toMatchObject([
      { id: chats[2].id, assignee_id: shop.admin.id },
    ]);
    const received = () =>
      chats.flatMap(({ contact }) => system.standins.meta.received(shop.number, contact));
    await expect.poll(received).toMatchObject(times(28, () => ({ body: 'That is sorted now.' })));

    await leadsTo('t', await shop.write(customer(99)));
    await keyboard.press('/');
    await keyboard.type('regular');
    await sees(page, 'chat-row', 'Note: A regular');
    await leadsTo('Alt+ArrowDown', chats[3]);
    expect(crashes).toEqual([]);
  },
  LONG_TEST_MS,
);

test('on a phone, a quick reply, archiving and reaching the next chat take four taps', async () => {
  const { shop, chats } = await shopWithWaiting(4);
  await shop.assign(shop.admin, chats[1], shop.admin);
  await shop.do(shop.admin, api.changeTags, chats[0].contact, { add: ['vip', 'wholesale'] });
  const { page } = await system.open(shop.agent);
  await chatRow(page, chats[0].contact.name).click();
  await opens(page, chats[0]);
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => window.taps++, true);
  });

  await press(page, 'Quick replies');
  await choose(page, '/done');
  await screenshot(page, 'next-phone-reply');
  await press(page, 'Send and archive');
  await sees(page, 'next-chat', chats[2].contact.name);
  await screenshot(page, 'next-phone-offer');
  await page.getByTestId('next-chat').click();
  await opens(page, chats[2]);
  expect(await page.evaluate(() => window.taps)).toBe(4);
  await expect
    .poll(() => shop.fresh(chats[0]))
    .toMatchObject({ status: 'archived', preview: { body: 'That is sorted now.' } });

  await page.getByTestId('assign-chat').click();
  await choose(page, 'Adam Adler');
  await page.getByRole('button', { name: /Next: / }).click();
  await opens(page, chats[3]);
  await page.getByTestId('chat-contact').click();
  await page.getByRole('dialog').getByText('None on other channels.').waitFor();
  await screenshot(page, 'next-phone-customer');
});

test('a selection is tagged and archived with Undo, rows show their marks, and an admin archives what is quiet', async () => {
  const { shop, chats } = await shopWithWaiting(2);
  await shop.write(customer(7), 'Anyone?', { at: system.clock.now() - 40 * DAY });
  await shop.reply(shop.admin, chats[0], 'Later', {
    send_at: new Date(system.clock.now() + HOUR).toISOString(),
  });
  await shop.do(shop.admin, api.changeTags, chats[0].contact, { add: ['vip'] });
  const { page } = await system.open(shop.admin, { scheme: 'dark' });
  async function withAll(action) {
    await press(page, 'Select chats');
    await press(page, 'Select all');
    await press(page, 'More for the selection');
    await screenshot(page, 'next-selection');
    await press(page, action);
  }
  await chatRow(page, 'Customer 7').getByText('Window closed').waitFor();
  await chatRow(page, chats[0].contact.name).getByText('Scheduled').waitFor();
  await press(page, /^Switch channel/);
  await page.getByRole('radio', { name: /Support.*3 waiting/ }).waitFor();
  await screenshot(page, 'next-channels');
  await press(page, 'Close');

  await withAll('Add tags');
  await page.getByRole('textbox', { name: 'Tags' }).fill('VIP');
  await press(page, 'Add tags');
  await sees(page, 'toast', '2 contacts tagged');
  await press(page, 'Undo');
  await sees(page, 'toast', 'Undone');
  expect(names(await shop.chats({ tags: ['vip'] }))).toEqual(names([chats[0]]));

  await withAll('Archive');
  await sees(page, 'toast', '3 chats archived');
  await press(page, 'Undo');
  await chatRow(page, 'Customer 7').waitFor();
  expect(await shop.chats({ needs_reply: true })).toHaveLength(3);

  await withAll(/^Archive quiet chats/);
  await page.getByRole('switch', { name: 'Also 1 that still needs a reply' }).click();
  await screenshot(page, 'next-quiet');
  await press(page, 'Archive 1 chat');
  await sees(page, 'toast', 'Quiet chats archived');
  expect(names(await shop.chats())).toEqual(names(chats));

  await page.getByRole('tab', { name: /^Unassigned/ }).click();
  await press(page, 'Filters');
  await page.getByRole('switch', { name: /^Scheduled/ }).click();
  await expect.poll(() => cacheText(page), { timeout: 30_000 }).toContain('"scheduled":true');
  await page.reload();
  await page.getByRole('tab', { name: /^Unassigned/, selected: true }).waitFor();
  await expect.poll(() => page.getByTestId('chat-row').count()).toBe(1);
});

test('beside the chat, the customer is edited in place, and can be blocked and unblocked', async () => {
  const { shop, chats } = await shopWithWaiting(2);
  const [chat, next] = chats;
  const sales = system.standins.meta.addWhatsAppNumber();
  await shop.admin.call(api.connectChannel, {
    body: { kind: 'whatsapp', label: 'Sales', external_id: sales.id, credential: sales.credential },
  });
  await shop.assign(shop.admin, await shop.write(chat.contact, 'A quote?', { to: sales }), shop.admin);
  await shop.admin.call(api.createCustomField, { body: { label: 'Orders', type: 'number' } });
  const { page } = await system.open(shop.agent, {
    size: 'desktop',
    scheme: 'dark',
    path: `/app/inbox/${chat.id}`,
  });
  const panel = page.getByTestId('customer');
  const orders = panel.getByLabel('Orders');

  await sees(page, 'other-chat', /Sales.*Adam Adler/);
  await orders.fill('many');
  await panel.getByRole('textbox', { name: 'Tags' }).fill('VIP,');
  await panel.getByText('Enter a number').waitFor();
  await sees(page, 'chat-tags', 'vip');
  await page.getByLabel('Message', { exact: true }).fill('One moment');
  await screenshot(page, 'next-customer');
  expect(await accessibilityFaults(page)).toEqual([]);
  const untitled = await page
    .locator('[role=button]:has(svg), [role=switch]:has(svg)')
    .evaluateAll((all) => all.filter((one) => !one.textContent && !one.title).map((one) => one.ariaLabel));
  expect(untitled).toEqual([]);

  await page.getByLabel('Message', { exact: true }).fill('');
  await orders.fill('12');
  await press(page, 'More actions');
  await press(page, /^Block/);
  await opens(page, next);
  await shop.write(chat.contact, 'I am no spammer');
  expect((await shop.fresh(chat)).contact).toMatchObject({
    blocked: true,
    tags: ['vip'],
    custom: { orders: 12 },
  });
  await press(page, 'Filters');
  await page.getByRole('switch', { name: /^Blocked/ }).click();
  await press(page, 'Show chats');
  await chatRow(page, 'I am no spammer').click();
  await opens(page, chat);
  await page.emulateMedia({ colorScheme: 'light' });
  await sees(page, 'other-chat', 'Archived');
  await screenshot(page, 'next-blocked');
  await press(page, 'Unblock');
  await expect
    .poll(() => shop.fresh(chat))
    .toMatchObject({ waiting_since: chat.waiting_since, queued: true });
});

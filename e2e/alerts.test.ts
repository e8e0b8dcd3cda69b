// Alerts in a browser, with the real service worker.
import { api, MINUTE } from '@team-inbox/contract';
import { afterAll, afterEach, expect, test } from 'vitest';
import { customer, openShop, times } from '../server/testing/shop';
import { chatRow, sees } from './support/assigning';
import { accessibilityFaults } from './support/browser';
import { bubble, isInView } from './support/chatting';
import { press } from './support/controls';
import { startSystem } from './support/system';

const system = await startSystem();
afterEach(() => system.closePages());
afterAll(() => system.close());

const banner = (page) => page.getByTestId('alert-banner');
const mailsTo = ({ email }) =>
  system.standins.mailbox.mails.filter(({ to, text }) => to === email && /could not reach/.test(text));
const chimes = (page) => page.evaluate(() => window.chimes);
const tray = (page) =>
  page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ title, body }) => `${title}: ${body}`).sort();
  });

async function isReached({ id }) {
  const { rowCount } = await system.database.pool.query(
    'select from member_reach where member_id = $1 and reached_at is not null',
    [id],
  );
  return rowCount === 1;
}

/** A headless browser's tabs are all visible and focused, so the page is told otherwise. */
function setHidden(page, hidden) {
  return page.evaluate((isHidden) => {
    const facts = {
      hidden: isHidden,
      visibilityState: isHidden ? 'hidden' : 'visible',
      hasFocus: () => !isHidden,
    };
    for (const [name, value] of Object.entries(facts))
      Object.defineProperty(document, name, { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
    dispatchEvent(new Event(isHidden ? 'blur' : 'focus'));
  }, hidden);
}

/** Waits for the app and its worker, and counts its chimes from then on. */
async function listenTo(page) {
  await page.getByText('No conversations yet').waitFor();
  await page.keyboard.press('a');
  await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    window.chimes = 0;
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
      window.chimes += 1;
      start.call(this);
    };
  });
  return page;
}

const openTab = async (person, device) =>
  listenTo((await system.open(person, { serviceWorker: true, ...device })).page);

test('on a phone, a rush is one banner and one chime, and a banner leaves the composer alone', async () => {
  const shop = await openShop(system);
  const page = await openTab(shop.agent, { android: true });
  await Promise.all([sees(page, 'alert-banner', '8 new notifications'), shop.writeMany(times(8, customer))]);
  await expect.poll(() => isReached(shop.agent)).toBe(true);
  expect([await chimes(page), await tray(page)]).toEqual([1, []]);

  await chatRow(page, 'Customer 7').click();
  const composer = page.getByLabel('Message', { exact: true });
  await composer.fill('Half a sen');
  await banner(page).waitFor({ state: 'detached' });
  // Read and pressed within one frame, since a loaded machine can take longer than a banner stays.
  const pressing = page.waitForFunction(() => {
    const shown = document.querySelector('[data-testid=alert-banner]');
    if (!shown) return null;
    const typing = document.activeElement;
    const isClear = shown.getBoundingClientRect().bottom < typing.getBoundingClientRect().top;
    const seen = { text: shown.textContent, typed: typing.value, isClear };
    shown.querySelector('[role=button]').click();
    return seen;
  });
  await shop.write(customer(7), 'On screen');
  await shop.write(customer(1), 'Elsewhere');
  expect(await (await pressing).jsonValue()).toEqual({
    text: 'Customer 1Elsewhere',
    typed: 'Half a sen',
    isClear: true,
  });
  await bubble(page, 'Elsewhere').waitFor();

  await setHidden(page, true);
  await shop.write(customer(2), 'In a pocket');
  await expect.poll(() => tray(page)).toHaveLength(1);
  const session = await page.context().newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([errors, display]).toEqual([[], 'standalone']);
  for (const { src, type } of icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe(type);
});

test('of two hidden tabs one rings, both count, a click opens the chat, and a handled alert closes', async () => {
  const shop = await openShop(system);
  const first = await openTab(shop.agent, { size: 'desktop' });
  const second = await first.context().newPage();
  await second.goto('/');
  const tabs = [first, await listenTo(second)];
  for (const tab of tabs) await setHidden(tab, true);
  const chat = await shop.write(customer(1), 'Anyone?');
  await expect.poll(() => tray(first)).toEqual(['Customer 1: Anyone?']);
  for (const tab of tabs) {
    await expect.poll(() => tab.title()).toBe('(1) Inbox · Team Inbox');
    expect(await tab.locator('link[rel~=icon]').getAttribute('href')).toMatch(/^data:/);
  }
  await expect.poll(() => isReached(shop.agent)).toBe(true);
  expect(await Promise.all(tabs.map(chimes))).toEqual([0, 1]);
  await shop.reply(shop.admin, chat);
  await expect.poll(() => tray(first)).toEqual([]);

  await second.close();
  await expect
    .poll(() =>
      first.evaluate(async () =>
        (await navigator.locks.query()).pending.filter(({ name }) => name.startsWith('alerts')),
      ),
    )
    .toEqual([]);
  await shop.write(customer(2), 'Where is my parcel?');
  await expect.poll(() => tray(first)).toEqual(['Customer 2: Where is my parcel?']);
  // The system's tray is out of a test's reach, so the click is raised in the worker.
  await first
    .context()
    .serviceWorkers()[0]
    .evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
    });
  await setHidden(first, false);
  await bubble(first, 'Where is my parcel?').waitFor();
  await expect.poll(() => first.title()).not.toMatch(/^\(/);
  expect(await tray(first)).toEqual([]);
});

test('with permission denied a hidden tab reaches nobody, and Settings says what works', async () => {
  const shop = await openShop(system);
  const page = await openTab(shop.agent, { permissions: [] });
  await page.getByText('Notifications are blocked').waitFor();
  await setHidden(page, true);
  await shop.write(customer(1), 'Anyone?');
  await expect.poll(() => chimes(page)).toBe(1);
  await shop.settle(3 * MINUTE);
  expect(mailsTo(shop.agent)).toHaveLength(1);
  await setHidden(page, false);
  await sees(page, 'alert-banner', 'Anyone?');

  await page.goto('/app/settings');
  await press(page, 'Send a test');
  for (const finding of ['only while you are looking', 'No phone of yours', `Sent to ${shop.agent.email}`])
    await sees(page, 'reach-result', finding);
  expect(await accessibilityFaults(page)).toEqual([]);
});

test("a closed app is mailed, and a mention's link opens the note after a sign-in", async () => {
  const shop = await openShop(system);
  const { agent, admin } = shop;
  const chat = await shop.assign(admin, await shop.write(customer(1)), admin);
  await shop.do(admin, api.addNote, chat, { body: '@Bea is this yours?', mention_ids: [agent.id] });
  system.advanceClock(MINUTE);
  await shop.writeMany(times(25, () => customer(1)));
  await shop.settle(2 * MINUTE);
  const [path] = mailsTo(agent)[0].text.match(/\/app\/chats\/\S+/);
  const { page } = await system.open(null, { path, size: 'desktop', serviceWorker: true });
  await system.signInOnScreen(page, agent.email);
  await page.getByTestId('thread').waitFor();
  await expect.poll(() => isInView(page.getByTestId('note'))).toBe(true);
});

test('an alert about several chats opens those and counts down, and Back returns, in incognito too', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [bea, cy] = shop.agents;
  await shop.writeMany(times(7, customer));
  const chats = await shop.chats();
  const move = (some, to) =>
    shop.admin.call(api.assignMany, {
      body: { chats: some.map(({ id }) => ({ id })), member_id: to.id },
    });
  await move(chats.slice(0, 5), bea);
  await move(chats.slice(3, 5), cy);
  for (const chat of chats) await shop.do(shop.admin, api.markRead, chat);
  const { page } = await system.open(bea, { size: 'desktop', path: '/app/settings' });
  await page.getByRole('switch', { name: 'Incognito' }).click();
  await page.getByRole('link', { name: 'Inbox' }).click();
  await press(page, /^Notifications, /);

  const rows = page.getByTestId('alert-chat');
  for (const [title, counted] of [
    ['assigned # to you', chats.slice(0, 3)],
    [`moved # from you to ${cy.name}`, chats.slice(3, 5)],
  ]) {
    const named = (count) => new RegExp(title.replace('#', `${count} chats?`));
    await page
      .getByTestId('notification')
      .filter({ hasText: named(counted.length) })
      .click();
    for (const { contact } of counted) await sees(page, 'alert-chat', contact.name);
    expect(await rows.count()).toBe(counted.length);
    await rows.first().click();
    await bubble(page, 'Hello').waitFor();
    await page.goBack();
    await page.getByRole('heading', { name: named(counted.length - 1) }).waitFor();
    await expect.poll(() => rows.count()).toBe(counted.length - 1);
    await press(page, 'Back');
  }
  await page.getByTestId('notification').filter({ hasText: chats[6].contact.name }).click();
  await bubble(page, 'Hello').waitFor();
  await press(page, 'Back');
  await expect.poll(() => page.getByTestId('notification').filter({ visible: true }).count()).toBe(3);
});

// The Inbox in a browser.
import { api } from '@team-inbox/contract';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { accessibilityFaults, screenshot } from './support/browser';
import { fill, press } from './support/controls';
import { startSystem } from './support/system';

let system = null;
beforeAll(async () => {
  system = await startSystem();
});
afterEach(() => system.closePages());
afterAll(() => system.close());

const MARIA = { name: 'María González', phone: '+34600111222' };
const OMAR = { name: 'Omar Haddad', phone: '+447700900123' };
const LENA = { name: 'Lena Fischer', phone: '+4915112345678' };

const row = (page, { name }) => page.getByTestId('chat-row').filter({ hasText: name });
const tab = (page, name) => page.getByRole('tab', { name });
const expectRows = (page, customers) =>
  expect
    .poll(async () =>
      (await page.getByTestId('chat-row').allInnerTexts())
        .map((text) => text.match(/\p{L}+ \p{L}+/u)[0])
        .sort(),
    )
    .toEqual(customers.map(({ name }) => name).sort());

/** María waits unassigned, Omar is the agent's, and Lena is a read vip. */
async function busyTeam() {
  const team = await system.createTeam();
  const write = (customer, text) => system.standins.meta.write(team.number, customer, text);
  await write(LENA, 'Thanks, that worked');
  await write(OMAR, 'Can I change my address?');
  await write(MARIA, 'Where is my parcel?');
  const { items } = await team.owner.call(api.listConversations);
  const chatOf = ({ name }) => items.find(({ contact }) => contact.name === name);
  const params = (customer) => ({ id: chatOf(customer).id });
  await team.owner.call(api.assign, { params: params(OMAR), body: { member_id: team.agent.id } });
  await team.owner.call(api.markRead, { params: params(LENA) });
  await team.owner.call(api.noReplyNeeded, { params: params(LENA) });
  await team.owner.call(api.changeTags, { params: { id: chatOf(LENA).contact_id }, body: { add: ['vip'] } });
  return { ...team, write, params };
}

async function swipe(page, customer) {
  await row(page, customer).hover({ position: { x: 250, y: 70 } });
  const { y } = await row(page, customer).boundingBox();
  await page.mouse.down();
  await page.mouse.move(30, y + 70, { steps: 8 });
  await page.mouse.up();
}

test('a first message replaces the empty state, unread and with a push that logs no text', async () => {
  const { agent, number } = await system.createTeam();
  const { page, logs } = await system.open(agent);
  await page.getByText('No conversations yet').waitFor();
  await system.standins.meta.write(number, MARIA, 'Where is my parcel?');
  await page
    .getByRole('button', { name: /^María González, 1 unread, Where is my parcel.*Waiting/ })
    .waitFor();
  await page.getByRole('button', { name: 'Notifications, 1' }).waitFor();
  await expect.poll(() => logs.join()).toContain('[push]');
  expect(logs.join()).not.toContain('parcel');
});

test('tabs count and narrow the list, as do the filters', async () => {
  const { agent } = await busyTeam();
  const { page } = await system.open(agent);
  await expect
    .poll(() => page.getByRole('tab').allTextContents())
    .toEqual(['Assigned to me1', 'Unassigned2', 'All3']);
  await tab(page, 'Assigned to me').click();
  await expectRows(page, [OMAR]);
  await page.getByText('New to you').waitFor();

  await tab(page, 'Unassigned').click();
  await page.getByRole('checkbox', { name: 'Needs reply' }).click();
  await expectRows(page, [MARIA]);
  await expect
    .poll(() => page.getByRole('tab').allTextContents())
    .toEqual(['Assigned to me1', 'Unassigned1', 'All2']);
  await press(page, 'Filters');
  await page.getByRole('checkbox', { name: 'vip' }).click();
  await press(page, 'Show chats');
  await page.getByText('No chats match these filters').waitFor();
  await page.getByRole('checkbox', { name: 'Needs reply' }).click();
  await expectRows(page, [LENA]);
});

test('a swipe archives with undo, and takes a chat in one tap', async () => {
  const { agent, params } = await busyTeam();
  const { page } = await system.open(agent);
  await swipe(page, MARIA);
  await press(page, 'Archive');
  await expectRows(page, [OMAR, LENA]);
  await press(page, 'Undo');
  await expectRows(page, [MARIA, OMAR, LENA]);

  await swipe(page, MARIA);
  await page.getByRole('button', { name: 'Archive', exact: true }).waitFor();
  // A row that fails to stay open comes to rest back over its actions.
  await (await row(page, MARIA).elementHandle()).waitForElementState('stable');
  expect((await row(page, MARIA).boundingBox()).x).toBeLessThan(0);
  expect(await page.getByRole('button', { name: 'Archive', exact: true }).count()).toBe(1);

  await swipe(page, LENA);
  await expect.poll(() => page.getByRole('button', { name: 'Take', exact: true }).count()).toBe(1);
  await press(page, 'Take');
  await expect
    .poll(() => agent.call(api.getConversation, { params: params(LENA) }))
    .toMatchObject({ assignee_id: agent.id });
});

test('a finger opens a row and a tap closes it, and dragging a sheet down dismisses it', async () => {
  const { agent } = await busyTeam();
  const { page } = await system.open(agent, { android: true });
  const session = await page.context().newCDPSession(page);
  async function drag(target, dx, dy) {
    await target.tap({ trial: true });
    const box = await target.boundingBox();
    const at = (share) => [{ x: box.x + 280 + dx * share, y: box.y + box.height / 2 + dy * share }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
    for (const share of [0.1, 0.2, 0.5, 1])
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(share) });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    return box;
  }

  const archive = page.getByRole('button', { name: 'Archive', exact: true });
  const { y } = await drag(row(page, MARIA), -200, 0);
  await archive.tap({ trial: true });
  await screenshot(page, 'inbox-swiped');
  await page.touchscreen.tap(30, y + 30);
  await archive.waitFor({ state: 'detached' });

  await row(page, LENA).click({ button: 'right' });
  await drag(page.getByRole('dialog').getByRole('heading'), 0, 220);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await expectRows(page, [MARIA, OMAR, LENA]);
});

test("a row's menu marks unread and ends a wait", async () => {
  const { agent } = await busyTeam();
  const { page } = await system.open(agent);
  await row(page, LENA).click({ button: 'right' });
  await press(page, 'Mark unread');
  await page.getByRole('button', { name: /^Lena Fischer, 1 unread/ }).waitFor();
  await row(page, MARIA).click({ button: 'right' });
  await press(page, 'No reply needed');
  await page.getByRole('checkbox', { name: 'Needs reply' }).click();
  await expectRows(page, [OMAR]);
});

test('archiving a row from its menu leaves the list where it was', async () => {
  const { agent, number } = await system.createTeam();
  for (let count = 10; count < 40; count += 1) {
    await system.standins.meta.write(number, { name: `Guest ${count}`, phone: `+155555502${count}` }, 'Hi');
  }
  const { page } = await system.open(agent, { size: 'desktop' });
  const guest = (count) => page.getByTestId('chat-row').filter({ hasText: `Guest ${count}` });
  await guest(35).click({ button: 'right' });
  await page.getByRole('dialog').getByRole('button', { name: 'Archive' }).click();
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  const scrolled = (list) => Math.max(...[list, ...list.querySelectorAll('*')].map((box) => box.scrollTop));
  expect(await page.getByTestId('chat-list').evaluate(scrolled)).toBe(0);
});

test('scrolling the list leaves the composer its focus', async () => {
  const { admin, number } = await system.createTeam();
  for (let index = 10; index < 24; index++)
    await system.standins.meta.write(
      number,
      { name: `Guest ${index}`, phone: `+155555501${index}` },
      'Hello',
    );
  const { page } = await system.open(admin, { size: 'desktop' });
  await page.getByTestId('chat-row').first().click();
  await fill(page, 'Message', 'H');
  await page.getByTestId('chat-list').hover();
  await page.mouse.wheel(0, 200);
  await page.waitForFunction(() => document.querySelector('[data-testid=chat-list]').scrollTop > 0);
  await page.keyboard.type('ello');
  expect(await page.getByLabel('Message', { exact: true }).inputValue()).toBe('Hello');
});

test('a quick drag closes a sheet', async () => {
  const { admin } = await busyTeam();
  const { page } = await system.open(admin, { size: 'phone' });
  await press(page, 'Filters');
  const title = page.getByRole('dialog').getByRole('heading').first();
  await title.hover();
  const { x, y } = await title.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + 300, { steps: 3 });
  await page.mouse.up();
  await expect.poll(() => page.getByRole('dialog').count()).toBe(0);
});

test('selected chats are assigned together', async () => {
  const { admin, agent } = await busyTeam();
  const { page } = await system.open(admin);
  await tab(page, 'Unassigned').click();
  await expectRows(page, [MARIA, LENA]);
  await press(page, 'Select chats');
  await press(page, 'Select all');
  await press(page, 'Assign 2 chats');
  await page.getByRole('dialog').getByText(agent.name).click();
  await page.getByText('Every chat has someone').waitFor();
  await expect.poll(() => agent.call(api.countConversations)).toMatchObject({ mine: 3 });
});

test('search finds a name, a phone however typed and an old message, and opens at that message', async () => {
  const { agent, write } = await busyTeam();
  await write(OMAR, 'Leave it at the café');
  for (let number = 0; number < 70; number++) await write(OMAR, `Later message ${number}`);
  const { page } = await system.open(agent);
  await fill(page, 'Search chats', 'MARIA gonz');
  await expectRows(page, [MARIA]);
  await fill(page, 'Search chats', '0049 151 1234-5678');
  await expectRows(page, [LENA]);
  await fill(page, 'Search chats', 'cafe');
  await row(page, OMAR).filter({ hasText: 'café' }).click();
  await page.getByText('Later message 0', { exact: true }).waitFor();
});

test('search says when the chosen channel hides matches, and a hit in a note opens there', async () => {
  const { owner, agent, write } = await busyTeam();
  const { id, credential } = system.standins.meta.addWhatsAppNumber();
  await owner.call(api.connectChannel, { body: { label: 'Sales', external_id: id, credential } });
  await write(OMAR, 'مرحبا\nOrder 12 is ready.');
  const [chat] = (await agent.call(api.listConversations, { query: { q: OMAR.name } })).items;
  await agent.call(api.addNote, { params: { id: chat.id }, body: { body: 'Refund agreed' } });
  const { page } = await system.open(agent, { size: 'desktop' });
  await page.getByText('Sales', { exact: true }).first().click();
  await fill(page, 'Search chats', 'agreed');
  await page.getByText('Other channels have matches').waitFor();
  await screenshot(page, 'inbox-hidden-matches');
  await press(page, 'Search all');
  await row(page, OMAR).filter({ hasText: 'Refund agreed' }).click();
  const directionOf = (text) =>
    page
      .getByText(text, { exact: true })
      .last()
      .evaluate((line) => getComputedStyle(line).direction);
  expect([await directionOf('مرحبا'), await directionOf('Order 12 is ready.')]).toEqual(['rtl', 'ltr']);
  await screenshot(page, 'inbox-note-hit');
});

test('scrolling pages to the last chat', async () => {
  const { agent, number } = await system.createTeam();
  const write = (index) =>
    system.standins.meta.write(
      number,
      { name: `Customer ${index}`, phone: `+1555030${1000 + index}` },
      'Hi',
      { at: Date.now() - (index + 1) * 60_000 },
    );
  await write(150);
  for (let index = 149; index >= 0; index--) await write(index);
  const { page } = await system.open(agent);
  await row(page, { name: 'Customer 0' }).hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 1500);
        return row(page, { name: 'Customer 150' }).count();
      },
      { timeout: 30_000 },
    )
    .toBe(1);
});

test('a scrolled list holds still as messages arrive, and shows them once back at its top', async () => {
  const { agent, number } = await system.createTeam();
  const customer = (index) => ({ name: `Customer ${index}`, phone: `+1555030${1000 + index}` });
  const write = (index, text, at = Date.now()) =>
    system.standins.meta.write(number, customer(index), text, { at });
  for (let index = 39; index >= 10; index--) await write(index, 'Hi', Date.now() - index * 60_000);
  const { page } = await system.open(agent);
  await row(page, customer(10)).hover();
  await page.mouse.wheel(0, 900);
  const topOf = async (index) => (await row(page, customer(index)).boundingBox()).y;
  await expect.poll(() => topOf(22)).toBeLessThan(500);
  const before = [await topOf(22), await topOf(23)];

  for (const index of [50, 39]) await write(index, 'From out of sight');
  await write(22, 'From in view');
  await row(page, customer(22)).getByText('From in view').waitFor();
  expect([await topOf(22), await topOf(23)]).toEqual(before);

  await page.mouse.wheel(0, -2000);
  await row(page, customer(50)).waitFor();
  for (const index of [50, 39, 22])
    await expect.poll(async () => (await topOf(index)) < (await topOf(10))).toBe(true);
});

test("a refused credential shows admins a banner that leads to the fix, and a break shows one's own", async () => {
  const { admin, number, params } = await busyTeam();
  const { page } = await system.open(admin);
  const credential = system.standins.meta.revokeCredential(number);
  await admin.call(api.sendMessage, { params: params(MARIA), body: { body: 'On its way' } });
  await admin.call(api.updateMember, { params: { id: admin.id }, body: { availability: 'break' } });
  await press(page, 'I’m back');
  await page.getByRole('button', { name: 'Your availability: Available' }).waitFor();
  await press(page, 'Fix');
  await press(page, 'Replace credential');
  await fill(page, 'Access token', credential);
  await press(page, 'Save');
  await page.getByText('Connected', { exact: true }).waitFor();
});

test.each([
  ['phone', 'light'],
  ['phone', 'dark'],
  ['desktop', 'light'],
  ['desktop', 'dark'],
])('axe finds nothing serious on a %s in %s', async (size, scheme) => {
  const { agent } = await busyTeam();
  const { page, crashes } = await system.open(agent, { size, scheme });
  await expectRows(page, [MARIA, OMAR, LENA]);
  if (size === 'desktop') {
    await row(page, MARIA).click();
    await expect.poll(() => page.getByText('Where is my parcel?').count()).toBe(2);
  }
  await screenshot(page, `inbox-${size}-${scheme}`);
  expect(await accessibilityFaults(page)).toEqual([]);
  expect(crashes).toEqual([]);
});

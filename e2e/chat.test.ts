// Writing in a chat, in the browser: notes, ticks, the window, scheduling, incognito and colleagues.
import { api, HOUR, MINUTE } from '@team-inbox/contract';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { SAMPLES, stage } from './support/attaching';
import { accessibilityFaults, screenshot } from './support/browser';
import { bubble, maya, reply, teamWithChat, ticks } from './support/chatting';
import { fill, press } from './support/controls';
import { cacheText } from './support/cutOff';
import { type System, startSystem } from './support/system';

let system: System;
let meta: System['standins']['meta'];
beforeAll(async () => {
  system = await startSystem({ standins: { autoStatuses: false } });
  meta = system.standins.meta;
});
afterEach(() => system.closePages());
afterAll(() => system.close());

test('acceptance check 4: internal note', async () => {
  const { agent, admin, owner, path, received } = await teamWithChat(system);
  const sends = meta.callsOf('send').length;
  const { page } = await system.open(agent, { path });
  await page.getByRole('switch', { name: 'Internal note' }).click();
  await fill(page, 'Note', 'Refund agreed @ada');
  await page.getByRole('menuitem', { name: 'Adam Adler' }).waitFor();
  await screenshot(page, 'chat-mention');
  await page.keyboard.press('Enter');
  await press(page, 'Add note');

  const note = page.getByTestId('note').filter({ hasText: 'Refund agreed @Adam Adler' });
  await note.getByText('Internal', { exact: true }).waitFor();
  const alertKinds = async (of) =>
    (await of.call(api.listNotifications, { query: {} })).items.map(({ kind }) => kind);
  await expect.poll(() => alertKinds(admin)).toContain('mention');
  expect(await accessibilityFaults(page)).toEqual([]);

  await press(page, 'Back');
  await page.getByTestId('chat-row').click();
  await page.reload();
  await fill(page, 'Note', 'Does @olivia owens agree?');
  await page.keyboard.press('Enter');
  await page.getByTestId('note').getByText('@Olivia Owens').waitFor();
  await expect.poll(() => alertKinds(owner)).toContain('mention');

  // Sends leave in order, so once this reply is out, a leaked note would have been too.
  await page.getByRole('switch', { name: 'Internal note' }).click();
  await reply(page, 'On its way');
  await expect.poll(() => received().map(({ body }) => body)).toEqual(['On its way']);
  expect(meta.callsOf('send')).toHaveLength(sends + 1);
});

test('acceptance check 5: delivery ticks', async () => {
  const { agent, path, params, received } = await teamWithChat(system);
  const { page } = await system.open(agent, { path });
  await reply(page, 'It arrives today');
  await expect.poll(() => received().length).toBe(1);
  const [{ id }] = received();
  for (const name of ['Sent', 'Delivered', 'Read']) {
    await meta.sendStatus(id, name.toLowerCase());
    await ticks(page, 'It arrives today', name).waitFor();
  }
  await meta.sendStatus(id, 'delivered');
  await agent.call(api.addNote, { params, body: { body: 'After the late status' } });
  await page.getByText('After the late status').waitFor();
  expect(await ticks(page, 'It arrives today', 'Read').count()).toBe(1);
});

test('acceptance check 6: closed window', async () => {
  const { agent, owner, path, received } = await teamWithChat(system, { ago: 25 * HOUR });
  await owner.call(api.createTemplate, {
    body: { name: 'order_update', body: 'Hello {{1}}, order {{2}} has left.' },
  });
  await expect
    .poll(async () => (await owner.call(api.listTemplates, { query: {} })).items[0].approval)
    .toBe('approved');
  const { page } = await system.open(agent, { path });
  await page.getByText('The 24-hour window has closed').waitFor();
  const field = page.getByLabel('Message', { exact: true });
  expect(await field.isEditable()).toBe(false);
  await field.focus();
  await page.keyboard.type('a');
  expect(await page.getByRole('dialog').count(), 'typing there is no shortcut').toBe(0);
  expect(await field.evaluate((element) => element === document.activeElement)).toBe(true);
  await screenshot(page, 'chat-closed');

  await press(page, 'Choose a template');
  await page.getByRole('radio', { name: /order_update/ }).click();
  expect(await page.getByLabel('Variable 1').inputValue()).toBe('Maya');
  await page.getByRole('dialog').getByRole('button', { name: 'Send' }).click();
  await page.getByText('Fill in every variable').waitFor();
  await fill(page, 'Variable 2', '1042');
  await page.getByTestId('template-preview').getByText('Hello Maya, order 1042 has left.').waitFor();
  await screenshot(page, 'chat-template');
  await page.getByRole('dialog').getByRole('button', { name: 'Send' }).click();
  await ticks(page, 'Hello Maya, order 1042 has left.', 'Sent').waitFor();
  expect(received().map(({ body }) => body)).toEqual(['Hello Maya, order 1042 has left.']);
});

test('acceptance check 9: incognito', async () => {
  const { agent, admin, params } = await teamWithChat(system);
  const marks = meta.callsOf('read').length;
  const colleague = await system.open(admin);
  const { page } = await system.open(agent);
  const unreadRow = (on) => on.getByRole('button', { name: /Maya Lind.*1 unread/ });
  await unreadRow(page).waitFor();
  await page.getByRole('switch', { name: 'Incognito' }).click();
  await unreadRow(page).click();
  await bubble(page, 'Where is my parcel?').waitFor();
  await press(page, 'Back');
  await unreadRow(page).waitFor({ state: 'detached' });

  await colleague.page.reload();
  await unreadRow(colleague.page).waitFor();
  expect((await admin.call(api.getConversation, { params })).unread_count).toBe(1);
  expect(meta.callsOf('read')).toHaveLength(marks);

  await page.getByTestId('chat-row').click();
  await page.getByRole('switch', { name: 'Incognito' }).last().click();
  await expect.poll(() => meta.callsOf('read').length).toBe(marks + 1);
  await unreadRow(colleague.page).waitFor({ state: 'detached' });
});

test("a toast leaves the chat's actions in reach", async () => {
  const { agent, path } = await teamWithChat(system);
  const { page } = await system.open(agent, { path });
  await press(page, 'Take');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await page.getByRole('button', { name: 'Tags', exact: true }).click({ trial: true, timeout: 5000 });
  expect(await page.getByTestId('toast').isVisible()).toBe(true);
});

test("in a colleague's chat, each sees the other and a reply asks first", async () => {
  const { agent, admin, path, params, received } = await teamWithChat(system);
  await admin.call(api.assign, { params, body: { member_id: admin.id, note: 'I know this order' } });
  const holder = await system.open(admin, { path });
  const { page } = await system.open(agent, { path });
  await page.getByTestId('assignment-line').getByText('I know this order').waitFor();
  await holder.page.getByText('Bea Brandt is viewing this chat').waitFor();
  await fill(page, 'Message', 'Let me check');
  await holder.page.getByText('Bea Brandt is typing…').waitFor();
  await screenshot(page, 'chat-colleague');

  await press(page, 'Send');
  await page.getByRole('dialog').getByRole('button', { name: 'Reply anyway' }).click();
  await expect.poll(() => received().map(({ body }) => body)).toEqual(['Let me check']);
  expect((await admin.call(api.getConversation, { params })).assignee_id).toBe(admin.id);

  await page.reload();
  await press(page, 'Take over');
  await page.getByRole('dialog').getByRole('button', { name: 'Take over' }).click();
  await holder.page.getByText('Bea Brandt has this chat').waitFor();
});

test('on a desktop: quick replies, Enter, quoting, a kept draft, tags and a failure retried', async () => {
  const { agent, owner, path, params, received } = await teamWithChat(system);
  await owner.call(api.createQuickReply, {
    body: { shortcut: 'hours', body: '{{first_name}}, we are open 9 to 5.' },
  });
  const { page, crashes } = await system.open(agent, { path, size: 'desktop' });
  const field = page.getByLabel('Message', { exact: true });
  await bubble(page, 'Where is my parcel?').click({ button: 'right' });
  await press(page, 'Reply');
  await page.keyboard.type('/huors\n');
  await press(page, 'Keep editing');
  await field.fill('/ho');
  await page.getByRole('menuitem', { name: /hours/ }).waitFor();
  await screenshot(page, 'chat-desktop-slash');
  await field.press('Enter');
  await field.press('Shift+Enter');
  await field.pressSequentially('Come by!');
  meta.failNext({ code: 131026 });
  await field.press('Enter');
  await ticks(page, 'Come by!', 'Failed').waitFor();
  await screenshot(page, 'chat-desktop-failed');
  await field.fill('Sorry');
  await press(page, 'Close chat');
  await page.getByRole('button', { name: /Maya Lind.*Not sent/ }).click();
  const refused = page.waitForResponse((response) => response.status() === 409);
  await page.getByRole('button', { name: 'Retry' }).evaluate((button) => [button.click(), button.click()]);
  await refused;
  await ticks(page, 'Come by!', 'Sent').waitFor();
  expect(await page.getByTestId('toast').count()).toBe(0);
  expect(received()).toMatchObject([
    { body: 'Maya, we are open 9 to 5.\nCome by!', quotedId: expect.any(String) },
  ]);

  await page.getByRole('switch', { name: 'Internal note' }).click();
  await fill(page, 'Note', 'Half a thought');
  await press(page, 'Tags');
  await page.getByRole('dialog').getByRole('textbox', { name: 'Tags' }).fill('VIP,');
  await expect
    .poll(async () => (await agent.call(api.getConversation, { params })).contact.tags)
    .toEqual(['vip']);
  await press(page, 'Done');
  await press(page, 'Close chat');
  await page.getByTestId('chat-row').click();
  expect(await page.getByLabel('Note', { exact: true }).inputValue()).toBe('Half a thought');
  expect(crashes).toEqual([]);
});

test('the unread line shows when a link opens the chat, with no cache and with a stale one', async () => {
  const { agent, number, path, params } = await teamWithChat(system);
  const { page } = await system.open(agent, { path });
  await page.getByText('1 unread message').waitFor();
  await expect.poll(() => agent.call(api.getConversation, { params })).toMatchObject({ unread_count: 0 });
  await expect.poll(() => cacheText(page), { timeout: 30_000 }).toContain('"unread_count":0');

  await page.goto('/health');
  for (const text of ['Hello?', 'Anyone?']) await system.standins.meta.write(number, maya, text);
  await page.goto(path);
  await page.getByText('2 unread messages').waitFor();
});

test('the unread line shows when the list of chats is slow to arrive', async () => {
  const { agent, path } = await teamWithChat(system);
  const { page } = await system.open(agent, { path: '/health' });
  const threadArrived = page.waitForResponse(/\/thread\b/).then((response) => response.finished());
  await page.route('**/conversations?*', async (route) => {
    await threadArrived;
    await route.continue().catch(() => {});
  });
  await page.goto(path);
  await page.getByText('1 unread message').waitFor();
});

test('a chat that does not load stays unread, and then marks a late message as the new one', async () => {
  const { agent, number, params } = await teamWithChat(system);
  await agent.call(api.markRead, { params });
  await meta.write(number, maya, 'Held up', { at: system.clock.now() - 15 * MINUTE });
  const { page } = await system.open(agent, { path: '/health' });
  await page.route('**/thread?*', (route) => route.abort());
  await page.goto('/');
  const unreadRow = page.getByRole('button', { name: /Maya Lind.*1 unread/ });
  await unreadRow.waitFor();
  await page.context().setOffline(true);
  await unreadRow.click();
  await page.getByRole('region', { name: 'Messages' }).getByRole('button').waitFor();
  await press(page, 'Back');
  await page.unroute('**/thread?*');
  await page.context().setOffline(false);
  await agent.call(api.sendMessage, { params, body: { body: 'Back online' } });
  await page.getByTestId('chat-row').getByText('Back online').waitFor();
  expect((await agent.call(api.getConversation, { params })).unread_count).toBe(1);

  await unreadRow.click();
  await expect.poll(() => page.getByTestId('thread').innerText()).toMatch(/1 unread message\s+Held up/);
  await expect.poll(() => agent.call(api.getConversation, { params })).toMatchObject({ unread_count: 0 });
});

test('a chat whose contact is deleted says so, also after a reload', async () => {
  const { agent, owner, chat, path } = await teamWithChat(system);
  const { page } = await system.open(agent, { path });
  await bubble(page, 'Where is my parcel?').waitFor();
  await owner.call(api.deleteContact, { params: { id: chat.contact_id } });
  await page.getByText('This chat was deleted').waitFor();
  await page.reload();
  await page.getByText('This chat was deleted').waitFor();
});

test('on a small phone, banners and files leave room for the thread', async () => {
  const { agent, admin, path, params } = await teamWithChat(system, { ago: 23.5 * HOUR });
  await admin.call(api.assign, { params, body: { member_id: admin.id } });
  await admin.call(api.archive, { params });
  const { page } = await system.open(agent, { path });
  await bubble(page, 'Where is my parcel?').click({ button: 'right' });
  await press(page, 'Reply');
  await stage(page, 'Photo', SAMPLES.photo);
  await press(page, 'Send later');
  await press(page, 'In an hour');
  await page.setViewportSize({ width: 320, height: 568 });
  await screenshot(page, 'chat-small-phone');
  expect((await page.getByTestId('thread').boundingBox()).height).toBeGreaterThan(100);
  const { y, height } = await page.getByLabel('Message', { exact: true }).boundingBox();
  expect(y + height).toBeLessThanOrEqual(568);
});

test('a message scheduled offline that reaches the server too late offers Send now', async () => {
  const { agent, path, received } = await teamWithChat(system);
  const { page } = await system.open(agent, { path });
  await bubble(page, 'Where is my parcel?').waitFor();
  await page.context().setOffline(true);
  await press(page, 'Send later');
  await press(page, 'In an hour');
  await fill(page, 'Message', 'It is on the van');
  await press(page, 'Schedule');
  system.advanceClock(HOUR - 20_000);
  onTestFinished(() => system.advanceClock(20_000 - HOUR));
  await page.context().setOffline(false);
  await page.getByText(/too late to schedule/).waitFor();
  await screenshot(page, 'chat-missed-time');
  await press(page, 'Send now');
  await expect.poll(() => received().map(({ body }) => body)).toEqual(['It is on the van']);
});

// Last, because it leaves the server's clock ahead of the browser's.
test('acceptance check 7: scheduled message', async () => {
  const { agent, path, received } = await teamWithChat(system);
  const { page } = await system.open(agent, { path });
  async function chooseTime(at) {
    await press(page, 'Send later');
    await fill(page, 'Date and time', new Date(at).toISOString().slice(0, 16));
    await press(page, 'Set time');
  }
  await chooseTime(Date.now());
  await page.getByText('Choose a time at least 1 minute from now.').waitFor();
  await page.keyboard.press('Escape');
  await chooseTime(Date.now() + 30 * HOUR);
  await page.getByRole('button', { name: 'Use a template' }).waitFor();

  const sendAt = Math.ceil(Date.now() / MINUTE + 2) * MINUTE;
  for (const text of ['Never mind', 'Your parcel is here']) {
    await chooseTime(sendAt);
    await fill(page, 'Message', text);
    await press(page, 'Schedule');
    await ticks(page, text, 'Scheduled').waitFor();
  }
  await bubble(page, 'Never mind').getByRole('button', { name: 'Cancel sending' }).click();
  await ticks(page, 'Never mind', 'Cancelled').waitFor();
  await screenshot(page, 'chat-scheduled');

  system.advanceClock(sendAt - system.clock.now() - 10_000);
  await system.server().context.jobs.idle();
  expect(received()).toEqual([]);
  system.advanceClock(10_000);
  await ticks(page, 'Your parcel is here', 'Sent').waitFor();
  const [, minute] = /:(\d\d)/.exec(await bubble(page, 'Your parcel is here').innerText());
  expect([sendAt, system.clock.now()].map((at) => new Date(at).getUTCMinutes())).toContain(Number(minute));
  expect(received().map(({ body }) => body)).toEqual(['Your parcel is here']);
});

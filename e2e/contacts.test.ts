import { api } from '@team-inbox/contract';
import { afterAll, afterEach, expect, test } from 'vitest';
import { accessibilityFaults, screenshot } from './support/browser';
import { fill, press } from './support/controls';
import { addContacts } from './support/outreach';
import { startSystem } from './support/system';

const system = await startSystem();
afterEach(() => system.closePages());
afterAll(() => system.close());

const sheetClosed = (page) => page.getByRole('dialog').waitFor({ state: 'detached' });

test('an admin defines a field, and an agent adds, edits and messages a contact', async () => {
  const { admin, agent } = await system.createTeam();
  await admin.call(api.createCustomField, { body: { label: 'Birthday', type: 'date' } });
  const settings = (await system.open(admin, { path: '/app/settings/custom-fields' })).page;
  await settings.getByRole('button', { name: 'New field' }).first().click();
  await fill(settings, 'Name', 'Seats');
  await settings.getByRole('radio', { name: 'Number' }).click();
  await press(settings, 'Save');
  await sheetClosed(settings);

  const { page, crashes } = await system.open(agent, { path: '/app/contacts' });
  await page.getByRole('button', { name: 'New contact' }).first().click();
  await fill(page, 'Name', 'Maya Cole');
  await fill(page, 'Phone', '07700 900123');
  await fill(page, 'Seats', 'many');
  await page.getByRole('textbox', { name: 'Tags' }).fill(' VIP,');
  await press(page, 'Save');
  await page.getByText('Start with the country code').waitFor();
  await fill(page, 'Phone', '+44 (0) 7700-900123');
  await press(page, 'Save');
  await page.getByText('Enter a number').waitFor();
  await fill(page, 'Seats', '12');
  await page.getByLabel('Birthday').pressSequentially('02211990');
  await press(page, 'Save');
  await press(page, 'Edit contact');
  await page.getByRole('switch', { name: /Opted in/ }).click();
  await press(page, 'Save');
  await sheetClosed(page);
  expect((await agent.call(api.listContacts)).items).toMatchObject([
    { phone: '+447700900123', tags: ['vip'], custom: { seats: 12, birthday: '1990-02-21' }, opted_in: true },
  ]);
  expect(await page.getByRole('button', { name: 'Delete contact' }).count()).toBe(0);
  expect(await accessibilityFaults(page)).toEqual([]);

  await press(page, 'Message');
  await page
    .getByRole('button', { name: /template/i })
    .first()
    .waitFor();
  expect(page.url()).toContain('/app/chats/');
  expect(crashes).toEqual([]);
});

test('contacts are searched, filtered and saved as a segment, and a duplicate leads to its holder', async () => {
  const team = await system.createTeam();
  const [zoe] = await addContacts(team, [{ name: 'Zoë Ng' }, { name: 'Ana Lima', tags: ['lead'] }]);
  const { page } = await system.open(team.admin, { path: '/app/contacts', size: 'desktop' });
  const rows = () => page.getByTestId('contact-row').allInnerTexts();
  await fill(page, 'Search contacts', 'zoe');
  await expect.poll(rows).toEqual([expect.stringContaining('Zoë Ng')]);
  await fill(page, 'Search contacts', '');

  await press(page, 'Tags');
  await page.getByRole('textbox', { name: 'With any of these tags' }).fill('lead,');
  await press(page, 'Done');
  await expect.poll(rows).toEqual([expect.stringContaining('Ana Lima')]);
  await press(page, 'Save as segment');
  await fill(page, 'Segment name', 'Leads');
  await press(page, 'Save');
  await page.getByRole('checkbox', { name: 'Leads' }).click();
  await expect.poll(rows).toHaveLength(2);

  await press(page, 'New contact');
  await fill(page, 'Name', 'Zoe again');
  await fill(page, 'Phone', zoe.phone);
  await press(page, 'Save');
  await press(page, 'Open that contact');
  await press(page, 'Delete contact');
  await press(page, 'Delete');
  await expect.poll(rows).toEqual([expect.stringContaining('Ana Lima')]);
});

test('a contact with no number or handle is listed with their channel, and their alert has their name', async () => {
  const { owner, agent } = await system.createTeam();
  const account = system.standins.meta.addPage();
  const body = {
    kind: 'facebook',
    label: 'Our page',
    external_id: account.id,
    credential: account.credential,
  };
  await owner.call(api.connectChannel, { body });
  await system.standins.meta.write(account, { name: 'Igor Petrenko' }, 'Hello');
  const { page } = await system.open(agent, { path: '/app/contacts' });
  await expect.poll(() => page.getByTestId('contact-row').innerText()).toMatch(/Igor Petrenko\s+Messenger/);
  await page.goto('/app/notifications');
  await page.getByTestId('notification').getByText('Igor Petrenko').waitFor();
});

test('a screen that cannot be downloaded says so, and opens on another try', async () => {
  const { page } = await system.open((await system.createTeam()).agent, { size: 'desktop' });
  await page.route('**/later-*.js', (route) => route.abort());
  await page.reload();
  await page.getByText('No conversations yet').waitFor();
  await page.getByText('Contacts', { exact: true }).click();
  await page.getByText('cannot be reached').waitFor();
  await page.unroute('**/later-*.js');
  await press(page, 'Try again');
  await page.getByText('No contacts yet').waitFor();
});

test('Contacts says when it is offline', async () => {
  const { page } = await system.open((await system.createTeam()).agent, { path: '/app/contacts' });
  await page.getByText('No contacts yet').waitFor();
  await page.context().setOffline(true);
  await page.getByTestId('offline-banner').filter({ visible: true }).waitFor();
});

const define = (admin, label, type = 'text') => admin.call(api.createCustomField, { body: { label, type } });
const stored = (person, { id }) => person.call(api.getContact, { params: { id } });
const isInView = (locator) =>
  locator.evaluate((element) => {
    const { left, top, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(left + 2, top + height / 2));
  });

test('a pressed suggestion replaces what was typed, and a tag that is only typed is saved', async () => {
  const team = await system.createTeam();
  const [ana] = await addContacts(team, [{ tags: [] }, { tags: ['newsletter', 'wholesale'] }]);
  const { page } = await system.open(team.agent, { path: `/app/contacts/${ana.id}` });
  const tags = page.getByRole('textbox', { name: 'Tags' });
  const pressWithoutBlur = (name) => page.getByRole('button', { name, exact: true }).dispatchEvent('click');
  await press(page, 'Edit contact');
  await tags.pressSequentially('news');
  await press(page, 'newsletter');
  await tags.pressSequentially('Trade Fair');
  await pressWithoutBlur('Save');
  await sheetClosed(page);
  expect((await stored(team.agent, ana)).tags).toEqual(['newsletter', 'trade fair']);

  await press(page, 'Message');
  await press(page, /^Tags/);
  await tags.pressSequentially('whole');
  await press(page, 'wholesale');
  await tags.pressSequentially('late');
  await pressWithoutBlur('Done');
  await expect
    .poll(async () => (await stored(team.agent, ana)).tags.sort())
    .toEqual(['late', 'newsletter', 'trade fair', 'wholesale']);
});

test('a bad date is refused and brought into view, and a field named Constructor keeps its value', async () => {
  const { admin } = await system.createTeam();
  for (const label of ['Constructor', ...'ABCDEFGH']) await define(admin, label);
  await define(admin, 'Birthday', 'date');
  const [ana] = await addContacts({ admin }, [{ custom: { birthday: '1985-11-30' } }]);
  const { page, crashes } = await system.open(admin, { path: `/app/contacts/${ana.id}` });
  const typeDate = async (keys) => {
    await page.getByLabel('Birthday', { exact: true }).click({ position: { x: 20, y: 20 } });
    await page.keyboard.type(keys);
  };
  await press(page, 'Edit contact');
  await typeDate('11311985');
  for (const name of ['Ana', 'Ana Lima']) {
    await fill(page, 'Name', name);
    await page.getByLabel('Name', { exact: true }).click();
    await press(page, 'Save');
    await expect.poll(() => isInView(page.getByText('does not exist'))).toBe(true);
  }
  await screenshot(page, 'contact-bad-date');
  await typeDate('113085');
  await press(page, 'Save');
  await page.getByText('Write the year in full').waitFor();
  expect((await stored(admin, ana)).custom).toEqual({ birthday: '1985-11-30' });

  const long = `${'Builds houses. '.repeat(30)}The end`;
  await typeDate('11291985');
  await fill(page, 'Constructor', long);
  await press(page, 'Save');
  await sheetClosed(page);
  expect(Object.values((await stored(admin, ana)).custom)).toEqual(['1985-11-29', long]);
  expect(await page.getByText(long).evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
  expect(crashes).toEqual([]);
});

test('a field that is deleted and added again has no value, whatever its type', async () => {
  const { admin } = await system.createTeam();
  const fields = [await define(admin, 'Since'), await define(admin, 'Town')];
  const [ana] = await addContacts({ admin }, [{ custom: { since: 'last spring', town: 'Leeds' } }]);
  const { page, crashes } = await system.open(admin, { path: `/app/contacts/${ana.id}` });
  await page.getByText('last spring').waitFor();
  for (const { id } of fields) await admin.call(api.deleteCustomField, { params: { id } });
  await system.server().context.jobs.idle();
  await define(admin, 'Since', 'date');
  await define(admin, 'Town');
  await expect.poll(() => page.getByText('Not set').count()).toBe(2);
  expect(crashes).toEqual([]);
});

test('saving a new contact again after a lost answer makes one, with what was edited since', async () => {
  const { agent } = await system.createTeam();
  const { page } = await system.open(agent, { path: '/app/contacts' });
  await page.getByRole('button', { name: 'New contact' }).first().click();
  await fill(page, 'Name', 'Ana');
  let isLost = false;
  await page.route(`${system.url}/contacts`, async (route) => {
    if (isLost || route.request().method() !== 'POST') return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
  await press(page, 'Save');
  await page.getByText('cannot be reached').waitFor();
  await fill(page, 'Name', 'Ana Lima');
  await press(page, 'Save');
  await sheetClosed(page);
  expect((await agent.call(api.listContacts)).items).toMatchObject([{ name: 'Ana Lima' }]);
});

test('of two segments with the same tags, the one pressed is chosen and edited', async () => {
  const { agent } = await system.createTeam();
  for (const name of ['Best', 'Gold'])
    await agent.call(api.createSegment, { body: { name, include_tags: ['vip'] } });
  const { page } = await system.open(agent, { path: '/app/contacts', size: 'desktop' });
  await page.getByRole('checkbox', { name: 'Gold' }).click();
  expect(await page.getByRole('checkbox', { checked: true }).allInnerTexts()).toEqual(['Gold']);
  await press(page, 'Edit segment');
  expect(await page.getByLabel('Segment name').inputValue()).toBe('Gold');
});

test('an agent opens a long quick reply in full', async () => {
  const { admin, agent } = await system.createTeam();
  const body = `${'One of our terms.\n'.repeat(8)}The last term.`;
  await admin.call(api.createQuickReply, { body: { shortcut: 'terms', body } });
  const { page } = await system.open(agent, { path: '/app/templates' });
  await page.getByRole('tab', { name: 'Quick replies' }).click();
  await page.getByTestId('quick-reply-row').click();
  await page.getByRole('dialog').getByText('The last term.').waitFor();
});

test('after a phone edit, the old chat’s header names the number that it writes to', async () => {
  const { agent, number } = await system.createTeam();
  await system.standins.meta.write(number, { name: 'Ana', phone: '+12025550142' }, 'Hello');
  const [{ id, contact }] = (await agent.call(api.listConversations)).items;
  const { page } = await system.open(agent, { path: `/app/chats/${id}` });
  await agent.call(api.updateContact, { params: contact, body: { name: 'Ana Lima', phone: '+12025550177' } });
  await expect.poll(() => page.getByTestId('chat-contact').innerText()).toMatch(/Ana Lima[^+]*\+12025550142/);
});

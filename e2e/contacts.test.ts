import { api } from '@team-inbox/contract';
import { afterAll, afterEach, expect, test } from 'vitest';
import { accessibilityFaults } from './support/browser';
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
  await page.getByText('No conversations yet').waitFor();
  await page.route('**/ContactsScreen-*.js', (route) => route.abort(), { times: 1 });
  await page.getByText('Contacts', { exact: true }).click();
  await page.getByText('cannot be reached').waitFor();
  // A failed download is remembered for half a second.
  await page.waitForTimeout(600);
  await press(page, 'Try again');
  await page.getByText('No contacts yet').waitFor();
});

test('Contacts says when it is offline', async () => {
  const { page } = await system.open((await system.createTeam()).agent, { path: '/app/contacts' });
  await page.getByText('No contacts yet').waitFor();
  await page.context().setOffline(true);
  await page.getByTestId('offline-banner').filter({ visible: true }).waitFor();
});

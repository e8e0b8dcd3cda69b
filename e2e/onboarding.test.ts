import { api } from '@team-inbox/contract';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { accessibilityFaults } from './support/browser';
import { fill, press } from './support/controls';
import { type System, startSystem } from './support/system';

let system: System;
beforeAll(async () => {
  system = await startSystem();
});
afterEach(() => system.closePages());
afterAll(() => system.close());

async function nameWorkspace(page) {
  await fill(page, 'Workspace name', 'Corner Bakery');
  await fill(page, 'Your name', 'Nora Lind');
  await press(page, 'Continue');
}

test('acceptance check 1: onboarding', async () => {
  const number = system.standins.meta.addWhatsAppNumber();
  const { page, crashes } = await system.open(null);
  await system.signInOnScreen(page, 'nora@bakery.example');
  await nameWorkspace(page);

  await fill(page, 'Phone number ID', ` ${number.id} `);
  await fill(page, 'Access token', 'not-the-token');
  await press(page, 'Test and connect');
  await page.getByRole('alert').waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  await fill(page, 'Access token', number.credential);
  await press(page, 'Test and connect');
  await page.getByText('Connected', { exact: true }).waitFor();
  await page.reload();
  await page.getByText(/\/webhooks\/meta$/).waitFor();
  await press(page, 'Continue');

  await fill(page, 'E-mail address', ' Omar@Bakery.example ');
  await press(page, 'Send invitation');
  await press(page, 'Open Inbox');
  await page.getByText('No conversations yet').waitFor();

  const omar = await system.signIn('omar@bakery.example');
  expect(await omar.call(api.me)).toMatchObject({
    member: { role: 'agent' },
    workspace: { name: 'Corner Bakery' },
  });
  expect((await omar.call(api.listChannels)).items).toMatchObject([
    { external_id: number.id, status: 'connected' },
  ]);
  expect(crashes).toEqual([]);
});

test('without a channel, Inbox only offers to connect one', async () => {
  const { page } = await system.open(await system.signIn('ines@later.example'));
  await nameWorkspace(page);
  await press(page, 'Later');
  await page.waitForURL('**/app/inbox');
  expect(await page.getByRole('heading', { level: 2 }).innerText()).toBe('Connect a channel');
});

test('where there is little room, as with large text, no choice breaks inside a word', async () => {
  const { page } = await system.open(await system.signIn('uma@narrow.example'));
  await nameWorkspace(page);
  await page.setViewportSize({ width: 220, height: 600 });
  for (const kind of ['WhatsApp', 'Instagram', 'Messenger']) {
    expect((await page.getByRole('radio').getByText(kind).boundingBox()).height).toBeLessThan(24);
  }
});

test('an invited person lands in Inbox and is asked their name', async () => {
  const { owner } = await system.createTeam();
  await owner.call(api.inviteMember, { body: { email: 'kai@invited.example' } });
  const { page } = await system.open(null);
  await system.signInOnScreen(page, 'kai@invited.example');
  await fill(page, 'Your name', 'Kai Berg');
  await press(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect((await owner.call(api.listMembers)).items.map((member) => member.display_name)).toContain(
    'Kai Berg',
  );
});

test('a newcomer with two invitations chooses between them', async () => {
  const [first, second] = [await system.createTeam(), await system.createTeam()];
  await second.owner.call(api.renameWorkspace, { body: { name: 'Other Shop' } });
  for (const { admin } of [first, second])
    await admin.call(api.inviteMember, { body: { email: 'lea@twice.example', display_name: 'Lea' } });
  const { page } = await system.open(null);
  await system.signInOnScreen(page, 'lea@twice.example');
  await page.getByText('Choose a workspace').waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, new RegExp(`Corner Shop.*Invited by ${first.admin.email}`));
  await page.getByText('No conversations yet').waitFor();
  const statusIn = async ({ owner }) => (await owner.call(api.listMembers)).items.at(-1).status;
  expect([await statusIn(first), await statusIn(second)]).toEqual(['active', 'invited']);
});

test('a lost answer to the first step makes one workspace, under the name typed last', async () => {
  const person = await system.signIn('max@lost.example');
  const { page } = await system.open(person);
  await page.getByText('Name your workspace').waitFor();
  await page.route('**/workspaces', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await nameWorkspace(page);
  await page.getByRole('alert').waitFor();
  await fill(page, 'Workspace name', 'Corner Café');
  await press(page, 'Continue');
  await page.getByLabel('Phone number ID').waitFor();
  await expect
    .poll(async () => (await person.call(api.listWorkspaces)).items)
    .toMatchObject([{ name: 'Corner Café' }]);
});

test('a wrong code is refused beside the field, and the right one still works', async () => {
  const { page } = await system.open(null);
  await fill(page, 'E-mail address', 'pia@code.example');
  await press(page, 'Send code');
  const code = await system.standins.mailbox.latestCode('pia@code.example');
  await fill(page, 'Code', code === '000000' ? '111111' : '000000');
  expect(await page.getByRole('alert').innerText()).toMatch(/code/i);
  await fill(page, 'Code', code);
  await page.getByText('Name your workspace').waitFor();
});

test('an unreachable server offers a retry with the address kept', async () => {
  const { page } = await system.open(null);
  await page.route('**/auth/request', (route) => route.abort(), { times: 1 });
  await fill(page, 'E-mail address', 'raul@retry.example');
  await press(page, 'Send code');
  expect(await page.getByRole('alert').innerText()).toContain('cannot be reached');
  await press(page, 'Try again');
  await page.getByText('We sent a six-digit code to raul@retry.example.').waitFor();
});

test('a 401 on a later call returns to Sign-in', async () => {
  const person = await system.signIn('sam@expired.example');
  const { page } = await system.open(person);
  await page.getByText('Name your workspace').waitFor();
  await person.call(api.signOut);
  await nameWorkspace(page);
  expect(await page.getByRole('status').innerText()).toBe('Your session has ended. Sign in again.');
});

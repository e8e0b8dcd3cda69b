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

const sheetClosed = (page) => page.getByRole('dialog').waitFor({ state: 'detached' });

test('an agent has personal settings only, and they survive a reload', async () => {
  const { agent } = await system.createTeam();
  const { page } = await system.open(agent, { path: '/app/settings' });
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('switch', { name: 'Incognito' }).click();
  await page.getByRole('switch', { name: 'Show previews' }).click();
  await press(page, /^What to be told about/);
  await page.getByRole('switch', { name: 'Mentions in notes' }).click();
  await expect
    .poll(async () => (await agent.call(api.me)).member.preferences)
    .toEqual({ muted_kinds: ['mention'], show_previews: false, sound: true, mail: true });

  await page.reload();
  expect(await page.getByRole('radio', { name: 'Dark' }).isChecked()).toBe(true);
  expect(await page.getByRole('switch', { name: 'Incognito' }).isChecked()).toBe(true);
  expect(await page.getByRole('heading', { name: 'Workspace', exact: true }).count()).toBe(0);
  expect(await accessibilityFaults(page)).toEqual([]);

  await press(page, 'Sign out');
  await page.getByText('Sign in to Team Inbox').waitFor();
  await expect.poll(() => agent.call(api.me).catch((error) => error.status)).toBe(401);
});

test('the owner adds, renames and removes a channel, and a bad credential is refused', async () => {
  const { owner } = await system.createTeam();
  const number = system.standins.meta.addWhatsAppNumber();
  const labels = async () => (await owner.call(api.listChannels)).items.map(({ label }) => label).sort();
  const { page } = await system.open(owner, { path: '/app/settings/channels', size: 'desktop' });

  await press(page, 'Add channel');
  await fill(page, 'Phone number ID', number.id);
  await fill(page, 'Access token', number.credential);
  await fill(page, 'Name (optional)', 'Sales');
  await press(page, 'Connect');
  await press(page, 'Manage Sales');
  await press(page, 'Rename');
  await fill(page, 'Name', 'Orders');
  await press(page, 'Save');
  await expect.poll(labels).toEqual(['Orders', 'Support']);

  await press(page, 'Manage Orders');
  await press(page, 'Replace credential');
  await fill(page, 'Access token', 'not-the-token');
  await press(page, 'Save');
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await fill(page, 'Access token', number.credential);
  await press(page, 'Save');
  await sheetClosed(page);

  await press(page, 'Manage Orders');
  await press(page, 'Remove channel');
  await press(page, 'Remove');
  await page.getByRole('button', { name: 'Manage Orders' }).waitFor({ state: 'detached' });
  expect(await labels()).toEqual(['Support']);
});

test('the owner renames the workspace, and deletes it only by its name', async () => {
  const { owner, agent } = await system.createTeam();
  const { page } = await system.open(owner, { path: '/app/settings' });
  await press(page, /^Rename workspace/);
  await fill(page, 'Workspace name', 'Harbour Shop');
  await press(page, 'Save');
  await sheetClosed(page);

  await press(page, 'Delete workspace');
  await fill(page, 'Type the workspace’s name to confirm', 'Corner Shop');
  await page.keyboard.press('Enter');
  await page.locator('[aria-invalid="true"]').waitFor();
  expect((await agent.call(api.me)).workspace.name).toBe('Harbour Shop');
  await fill(page, 'Type the workspace’s name to confirm', 'Harbour Shop');
  await press(page, 'Delete');
  await page.getByText('Sign in to Team Inbox').waitFor();
  await expect(agent.call(api.listChannels)).rejects.toMatchObject({ status: 401 });
});

test('a sheet under a question is hidden from screen readers, and comes back with its text', async () => {
  const { owner } = await system.createTeam();
  const { page } = await system.open(owner, { path: '/app/settings' });
  await press(page, /^Rename workspace/);
  await fill(page, 'Workspace name', 'Harbour Shop');
  await press(page, 'Cancel');
  await page.getByRole('button', { name: 'Discard' }).click({ trial: true });
  await expect.poll(() => accessibilityFaults(page)).toEqual([]);
  await page.keyboard.press('Escape');
  expect(await page.getByRole('textbox', { name: 'Workspace name' }).inputValue()).toBe('Harbour Shop');
});

test('a second workspace is made from the drawer, and the first is a switch away', async () => {
  const { owner } = await system.createTeam();
  const { page } = await system.open(owner, { size: 'desktop' });
  const switcher = page.getByTestId('workspace-switcher');
  await switcher.click();
  await press(page, 'New workspace');
  await fill(page, 'Workspace name', 'Market Stall');
  await press(page, 'Create');
  await press(page, 'Later');
  await expect.poll(() => switcher.innerText()).toContain('Market Stall');
  await switcher.click();
  await page.getByRole('radio', { name: 'Corner Shop' }).click();
  await expect.poll(() => switcher.innerText()).toContain('Corner Shop');
});

import { api } from '@team-inbox/contract';
import { afterAll, afterEach, expect, test } from 'vitest';
import { accessibilityFaults } from './support/browser';
import { fill, press } from './support/controls';
import { approvedTemplate } from './support/outreach';
import { startSystem } from './support/system';

const system = await startSystem();
afterEach(() => system.closePages());
afterAll(() => system.close());

test('an admin submits a template, mends it after a rejection, and keeps a quick reply', async () => {
  const { admin } = await system.createTeam();
  const { page } = await system.open(admin, { path: '/app/templates' });
  const row = page.getByTestId('template-row');
  await page.getByRole('button', { name: 'New template' }).first().click();
  await page.getByText('Write {{1}}, {{2}} for what changes').waitFor();
  await fill(page, 'Name', 'Order ready');
  await fill(page, 'Text', 'Hello {{1}}, reject me.');
  await press(page, 'Submit');
  await row.getByText('asks to be rejected').click();
  await fill(page, 'Text', 'Hello {{1}}, your order is ready.');
  await press(page, 'Submit');
  await row.getByText('Approved').waitFor();

  await page.getByRole('tab', { name: 'Quick replies' }).click();
  await page.getByRole('button', { name: 'New quick reply' }).first().click();
  await fill(page, 'Shortcut', 'Hours');
  await fill(page, 'Text', 'We open at 9.');
  await press(page, 'Save');
  await page.getByTestId('quick-reply-row').getByText('/hours').click();
  await press(page, 'Delete quick reply');
  await press(page, 'Delete');
  await page.getByText('No quick replies yet').waitFor();
});

test('acceptance check 11: agent limits', async () => {
  const team = await system.createTeam();
  const template = await approvedTemplate(system, team);
  await team.admin.call(api.createQuickReply, { body: { shortcut: 'hours', body: 'We open at 9.' } });
  const { page } = await system.open(team.agent, { path: '/app/templates' });
  const editControls = page.getByRole('button', { name: /New |Edit|Delete|sale|hours/ });

  await page.getByTestId('template-row').getByText('Approved').click();
  expect(await editControls.count()).toBe(0);
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.getByRole('tab', { name: 'Quick replies' }).click();
  await page.getByText('/hours').click();
  expect(await editControls.count()).toBe(0);
  expect(await page.getByRole('dialog').count()).toBe(0);

  const input = { params: { id: template.id }, body: { name: 'mine', body: 'Changed' } };
  for (const refused of [api.createTemplate, api.updateTemplate, api.deleteTemplate]) {
    await expect(team.agent.call(refused, input)).rejects.toMatchObject({ status: 403 });
  }
});

import { api, HOUR } from '@team-inbox/contract';
import { afterAll, afterEach, expect, test } from 'vitest';
import { pictureWidths, SAMPLES } from './support/attaching';
import { accessibilityFaults, screenshot } from './support/browser';
import { bubble, teamWithChat } from './support/chatting';
import { fill, press } from './support/controls';
import { addContacts, approvedTemplate, headerTemplate } from './support/outreach';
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
  const editControls = page.getByRole('button', { name: /New |Edit|Delete|sale|Save/ });

  await page.getByTestId('template-row').getByText('Approved').click();
  expect(await editControls.count()).toBe(0);
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.getByRole('tab', { name: 'Quick replies' }).click();
  await page.getByText('/hours').click();
  await page.getByRole('dialog').getByText('We open at 9.').waitFor();
  expect(await editControls.count()).toBe(0);
  expect(await page.getByRole('dialog').getByRole('textbox').count()).toBe(0);

  const input = { params: { id: template.id }, body: { name: 'mine', body: 'Changed' } };
  for (const refused of [api.createTemplate, api.updateTemplate, api.deleteTemplate]) {
    await expect(team.agent.call(refused, input)).rejects.toMatchObject({ status: 403 });
  }
});

test('the composer and the builder both ask for a template’s file and button value', async () => {
  const team = await teamWithChat(system, { ago: 25 * HOUR });
  const button = { type: 'URL', text: 'Track', url: 'https://shop.example/t/{{1}}' };
  const components = [
    { type: 'HEADER', format: 'IMAGE' },
    { type: 'FOOTER', text: 'Corner Shop' },
    { type: 'BUTTONS', buttons: [button] },
  ];
  await headerTemplate(system, team, { name: 'ready', components });
  const [ana] = await addContacts(team, [{ name: 'Ana' }]);
  const { page } = await system.open(team.admin, { path: team.path });
  const arrival = (name) => [
    {
      body: `Hello ${name}, it is ready.\nCorner Shop\n[Track] https://shop.example/t/A17`,
      media: { size: SAMPLES.photo.buffer.length },
    },
  ];
  async function completeForm(goOn, picture) {
    await goOn();
    await page.getByText('This template needs a file').waitFor();
    await screenshot(page, picture);
    const choosing = page.waitForEvent('filechooser');
    await fill(page, 'End of the link for “Track”', 'A17');
    await press(page, 'Photo at the top: Choose');
    await (await choosing).setFiles(SAMPLES.photo);
    await page.getByRole('button', { name: 'Photo at the top: mug.png' }).waitFor();
    await goOn();
  }

  await press(page, 'Choose a template');
  await page.getByRole('radio', { name: /ready/ }).click();
  await fill(page, 'Variable 1', 'Maya');
  await completeForm(
    () => page.getByRole('dialog').getByRole('button', { name: 'Send' }).click(),
    'template-values',
  );
  await expect.poll(team.received).toMatchObject(arrival('Maya'));
  await bubble(page, 'Track: https://shop.example/t/A17').waitFor();
  await expect.poll(async () => (await pictureWidths(page))[0]).toBeGreaterThan(0);
  await screenshot(page, 'template-sent');

  await page.goto('/app/broadcasts');
  await page.getByRole('button', { name: 'New broadcast' }).first().click();
  await press(page, 'Template: Choose');
  await page.getByRole('radio', { name: /ready/ }).click();
  await press(page, 'Continue');
  await page.getByText('1 contact will get it').waitFor();
  await press(page, 'Continue');
  await fill(page, 'Value for {{1}}', '{{name}}');
  await completeForm(() => press(page, 'Continue'), 'template-builder');
  await press(page, 'Send now');
  await expect.poll(() => system.standins.meta.received(team.number, ana)).toMatchObject(arrival('Ana'));
});

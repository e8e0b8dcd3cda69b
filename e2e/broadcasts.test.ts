import { api } from '@team-inbox/contract';
import { afterAll, afterEach, expect, test } from 'vitest';
import { accessibilityFaults, SIZES } from './support/browser';
import { fill, press } from './support/controls';
import { addContacts, approvedTemplate } from './support/outreach';
import { startSystem } from './support/system';

const system = await startSystem({ standins: { autoStatuses: false } });
const { meta } = system.standins;
afterEach(() => system.closePages());
afterAll(() => system.close());

async function beginBroadcast(admin) {
  const { page } = await system.open(admin, { path: '/app/broadcasts' });
  await page.getByRole('button', { name: 'New broadcast' }).first().click();
  await press(page, 'Template: Choose');
  await page.getByRole('radio', { name: /sale/ }).click();
  await press(page, 'Continue');
  return page;
}

test('acceptance check 8: broadcast targeting', async () => {
  const team = await system.createTeam();
  await approvedTemplate(system, team);
  const people = await addContacts(team, [
    { name: 'Ana' },
    { name: 'Bo' },
    { opted_in: false },
    { tags: ['lead'] },
  ]);
  const received = () => people.map((person) => meta.received(team.number, person));
  const page = await beginBroadcast(team.admin);
  await page.getByRole('textbox', { name: 'With any of these tags' }).fill('vip,');
  await page.getByText('2 contacts will get it').waitFor();
  await page.getByText('Left out, not opted in: 1').waitFor();
  await page.setViewportSize({ width: 320, height: 480 });
  const { y, height } = await page.getByRole('button', { name: 'Continue' }).boundingBox();
  expect(y + height).toBeLessThan(480);
  await page.setViewportSize(SIZES.phone);
  await press(page, 'Continue');
  await press(page, 'Continue');
  await page.getByText('Give a value').waitFor();
  await fill(page, 'Value for {{1}}', '{{first_name}}');
  await page.getByText('Only {{name}} can be filled in').waitFor();
  await fill(page, 'Value for {{1}}', '{{name}}');
  await press(page, 'Continue');
  await press(page, 'Send now');

  await expect.poll(() => received().map((messages) => messages.length)).toEqual([1, 1, 0, 0]);
  const [toAna, toBo] = received().flat();
  expect(toAna.body).toBe('Hello Ana, our sale starts today.');
  await meta.sendStatus(toAna.id, 'read');
  await meta.sendStatus(toBo.id, 'delivered');
  await meta.write(team.number, people[0], 'Count me in');
  await expect
    .poll(async () => (await page.getByTestId('broadcast-results').innerText()).replace(/\s+/g, ' '))
    .toBe('Results 2 Recipients 2 Sent 0 Failed 2 Delivered 100% of sent 1 Read 50% of sent 1 Replied');
  expect(await accessibilityFaults(page)).toEqual([]);

  await press(page, 'Re-target non-repliers');
  await press(page, 'Continue');
  await page.getByText('1 contact will get it').waitFor();
  await press(page, 'Continue');
  await press(page, 'Continue');
  await press(page, 'Send now');
  await expect.poll(() => received().map((messages) => messages.length)).toEqual([1, 2, 0, 0]);
});

test('a draft is kept, then scheduled and cancelled', async () => {
  const team = await system.createTeam();
  await approvedTemplate(system, team, 'Our sale starts today.');
  const page = await beginBroadcast(team.admin);
  await press(page, 'Save as draft');
  await press(page, 'Edit');
  for (const next of ['Choose who gets it', 'Set the variables', 'Send now or later']) {
    await press(page, 'Continue');
    await page.getByText(next).waitFor();
  }
  await page.getByRole('radio', { name: 'Later' }).click();
  await press(page, 'Schedule');
  await press(page, 'Cancel broadcast');
  await press(page, 'Stop sending');
  await page.getByRole('button', { name: 'Delete broadcast' }).waitFor();
  expect((await team.admin.call(api.listBroadcasts)).items).toMatchObject([
    { status: 'cancelled', send_at: expect.any(String) },
  ]);
});

import { api, DAY } from '@team-inbox/contract';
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

async function openSaved(team, template, sendBody) {
  const body = { template_id: template.id, include_tags: ['vip'], vars: ['{{name}}'] };
  const params = { id: (await team.admin.call(api.createBroadcast, { body })).id };
  await team.admin.call(api.sendBroadcast, { params, body: sendBody });
  const { page } = await system.open(team.admin, { path: `/app/broadcasts/${params.id}` });
  return { page, read: () => team.admin.call(api.getBroadcast, { params }) };
}

test('a scheduled broadcast stays as it was after a refused Send now and Discard', async () => {
  const team = await system.createTeam();
  const template = await approvedTemplate(system, team);
  const send_at = new Date(system.clock.now() + DAY).toISOString();
  const { page, read } = await openSaved(team, template, { send_at });
  const before = await read();
  await press(page, 'Edit');
  for (const next of ['Choose who gets it', 'Set the variables', 'Send now or later']) {
    await press(page, 'Continue');
    await page.getByText(next).waitFor();
  }
  await page.getByTestId('audience').getByText('Tagged vip').waitFor();
  await page.getByRole('radio', { name: 'Now' }).click();
  await press(page, 'Send now');
  await page.getByText('Nobody would receive this').waitFor();
  await press(page, 'Cancel');
  await press(page, 'Discard');
  await page.getByRole('button', { name: 'Cancel broadcast' }).waitFor();
  expect(await read()).toEqual(before);
});

test('a paused broadcast lists who failed, and goes to the rest once its new text is confirmed', async () => {
  const team = await system.createTeam();
  const template = await approvedTemplate(system, team);
  const people = await addContacts(team, [{}, {}]);
  const received = () => people.flatMap((person) => meta.received(team.number, person));
  const { page, read } = await openSaved(team, template, {});
  await expect.poll(read).toMatchObject({ status: 'done' });
  await meta.sendStatus(received()[1].id, 'failed', 132015);
  await page.getByText('This broadcast is paused. Meta has paused this template').waitFor();
  await page.getByTestId('broadcast-failures').getByText('Customer 1').waitFor();

  const body = 'Hello {{1}}, our sale is on.';
  await team.admin.call(api.updateTemplate, { params: { id: template.id }, body: { body } });
  await meta.reviewTemplate(template.providerId, 'APPROVED');
  await system.server().context.jobs.idle();
  await press(page, 'Review and send');
  await page.getByText(body).waitFor();
  await press(page, 'Continue');
  await press(page, 'Send to the rest');
  await expect.poll(read).toMatchObject({ status: 'done', counts: { sent: 2, failed: 0 } });
  expect(received().slice(2)).toMatchObject([{ body: 'Hello Customer 1, our sale is on.' }]);
});

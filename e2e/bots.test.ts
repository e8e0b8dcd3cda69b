import { api } from '@team-inbox/contract';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { botTeam } from './support/botTeam';
import { accessibilityFaults } from './support/browser';
import { fill, press } from './support/controls';
import { type System, startSystem } from './support/system';

let system: System;
beforeAll(async () => {
  system = await startSystem();
});
afterEach(() => system.closePages());
afterAll(() => system.close());

const sheetsClosed = (page) => expect.poll(() => page.getByRole('dialog').count()).toBe(0);

async function addStep(page, kind, fillIn) {
  await press(page, 'Add step');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${kind}`) })
    .click();
  if (fillIn) {
    await fillIn();
    await press(page, 'Done');
  }
  await sheetsClosed(page);
}

async function choose(page, label, option) {
  await press(page, new RegExp(`^${label}:`));
  await page.getByRole('radio', { name: option }).click();
}

test('an admin builds a flow, a customer goes through it, and the admin switches it off', async () => {
  const team = await botTeam(system);
  await team.addField('seats', 'number');
  const { page, crashes } = await system.open(team.admin, { path: '/app/bot-flows' });
  await page.getByText('No bot flows yet').waitFor();
  await page.getByRole('button', { name: 'New flow' }).last().click();
  await press(page, 'Save');
  await page.getByText('Add at least one step').waitFor();
  await page.getByText('Add a keyword').waitFor();
  await fill(page, 'Name', 'Quotes');
  await fill(page, 'Keywords', 'quote, Price');

  await addStep(page, 'Question', async () => {
    await fill(page, 'Text', 'How many seats?');
    await choose(page, 'Save the answer to', 'seats');
  });
  await addStep(page, 'Message', async () => {
    await fill(page, 'Text', 'Thanks, we will write soon.');
    await choose(page, 'Then', '1. Question');
  });
  await press(page, 'Save');
  await page.getByText('Step 1 is caught in a loop').waitFor();
  await page.getByTestId('flow-step').nth(1).click();
  await choose(page, 'Then', 'End the flow');
  await press(page, 'Done');
  await addStep(page, 'Handoff', null);
  await addStep(page, 'Buttons', async () => {
    await fill(page, 'Text', 'Shall we call you?');
    await fill(page, 'Button 1', 'No');
    await press(page, 'Add button');
    await fill(page, 'Button 2', 'Yes');
    await choose(page, 'Button 2 leads to', 'Handoff');
  });
  for (const number of [4, 3]) {
    await press(page, `More for step ${number}`);
    await press(page, 'Move up');
  }
  await sheetsClosed(page);
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, 'Save');
  await page.getByText('Keyword: quote, Price · 4 steps').waitFor();

  const maya = team.customer();
  expect(await maya.say('What is the price?')).toEqual(['How many seats?']);
  expect(await maya.say('12')).toEqual(['Shall we call you?']);
  expect(await maya.tap(0)).toEqual(['Thanks, we will write soon.']);

  await page.getByRole('switch', { name: 'Quotes is on' }).click();
  await expect.poll(async () => (await team.admin.call(api.listBotFlows)).items[0].active).toBe(false);
  await press(page, /^Quotes/);
  await press(page, 'Delete flow');
  await press(page, 'Delete');
  await page.getByText('No bot flows yet').waitFor();
  expect(crashes).toEqual([]);
});

test('an admin sets up a payment, an agent sends it, and the customer pays', async () => {
  const team = await botTeam(system);
  const { checkout_url, webhook_secret } = system.standins.checkout.settingsFor(team.workspace.id);
  const { page } = await system.open(team.admin, { path: '/app/bot-flow', size: 'desktop' });
  await fill(page, 'Name', 'Deposit');
  await page.getByRole('radio', { name: 'Manual start' }).click();
  await addStep(page, 'Payment link', async () => {
    await fill(page, 'Text', 'Your deposit:');
    await fill(page, 'Amount', '12,5');
    await fill(page, 'Currency', 'jpy');
    await press(page, 'Done');
    await page.getByText('Enter a whole amount in JPY').waitFor();
    await fill(page, 'Currency', 'eur');
    await press(page, 'Set up');
    await fill(page, 'Checkout address', checkout_url);
    await fill(page, 'Webhook secret', webhook_secret);
    await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
    await page.getByText('No checkout is set').waitFor({ state: 'detached' });
  });
  await press(page, 'Save');
  await page.getByText('Manual start · 1 step').waitFor();

  const maya = team.customer();
  await maya.say('How do I pay?');
  const { page: chat } = await system.open(team.agent, { path: `/app/chats/${(await maya.chat()).id}` });
  await press(chat, 'Run workflow');
  await press(chat, /^Deposit/);
  await chat.getByText('The bot is running Deposit').waitFor();
  await team.settle();

  await page.goto(maya.link());
  await page.getByRole('heading', { name: '12.50 EUR' }).waitFor();
  await press(page, 'Pay');
  await page.getByText('Paid. Thank you!').waitFor();
  await chat.getByText('Payment received: 12.50 EUR').waitFor();
  await chat.getByTestId('running-flow').waitFor({ state: 'detached' });
});

test('acceptance check 12: bot handoff', async () => {
  const team = await botTeam(system);
  await team.addFlow([{ type: 'ai_answer', faq: 'When are you open? From nine to five.' }], {
    trigger: undefined,
  });
  const maya = team.customer();
  await maya.say('When are you open?');
  const params = await maya.params();
  await team.agent.call(api.assign, { params, body: { member_id: team.agent.id } });
  system.standins.ai.mode = 'failing';

  const { page } = await system.open(team.agent, { path: `/app/chats/${params.id}` });
  await press(page, 'Run workflow');
  await press(page, /^Front desk/);

  await page.getByTestId('note').filter({ hasText: 'Bot handoff' }).waitFor();
  await page.getByTestId('running-flow').waitFor({ state: 'detached' });
  expect(system.standins.ai.questions).toEqual(['When are you open?']);
  expect(await maya.chat()).toMatchObject({ bot_flow_id: null, bot_node_id: null, assignee_id: null });
  expect(maya.heard()).toEqual([]);
});

test('the second of two admins who edit one flow is warned', async () => {
  const team = await botTeam(system);
  const params = { id: (await team.addFlow([{ type: 'message', text: 'Hello' }])).id };
  const name = async () => (await team.owner.call(api.getBotFlow, { params })).name;
  const { page } = await system.open(team.admin, { path: `/app/bot-flow/${params.id}` });
  await fill(page, 'Name', 'Second');
  await team.owner.call(api.updateBotFlow, { params, body: { name: 'First' } });
  await press(page, 'Save');
  await press(page, 'Keep editing');
  await sheetsClosed(page);
  expect(await name()).toBe('First');
  await press(page, 'Save');
  await press(page, 'Replace their version');
  await expect.poll(name).toBe('Second');
});

test('a booking is listed and cancelled, and a field in use warns before it goes', async () => {
  const team = await botTeam(system);
  await team.addField('city', 'text');
  await team.addFlow([
    { type: 'book_slot', text: 'When?', time_zone: 'UTC', days: [(new Date().getDay() + 3) % 7] },
    { type: 'question', text: 'Where?', field: 'city' },
  ]);
  const { page } = await system.open(team.admin, { path: '/app/bot-flows' });
  await press(page, 'Bookings');
  await page.getByText('No bookings to come').waitFor();
  const maya = team.customer();
  await maya.say('menu');
  await maya.tap(0);
  await page.getByTestId('booking-row').getByText('Maya Chen').waitFor();
  await press(page, 'Cancel');
  await press(page, 'Free this time');
  await page.getByText('No bookings to come').waitFor();
  expect(await maya.notices()).toEqual([expect.stringContaining('Adam Adler cancelled the booking')]);

  await page.goto('/app/settings/custom-fields');
  await press(page, /^city/);
  await press(page, 'Delete field');
  await press(page, 'Delete');
  await page.getByText('The flow “Front desk” would stop working').waitFor();
  await press(page, 'Delete anyway');
  await expect.poll(async () => (await team.admin.call(api.listCustomFields)).items).toEqual([]);
});

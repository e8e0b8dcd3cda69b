// The main job, as one story at phone size: each test carries on from the one before.
import { api } from '@team-inbox/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { chatRow, choose, sees, type Team } from './support/assigning';
import { accessibilityFaults, type Visitor } from './support/browser';
import { fill, press } from './support/controls';
import { type System, startSystem } from './support/system';

const QUESTION = 'Is the blue kettle back in stock?';
const NOTE = 'She ordered twice last month, so offer free delivery';
const REPLY = 'Yes, it came in this morning!';
const MARIA = { name: 'Maria Lopez', phone: '+15550100123' };

let system: System;
let team: Team;
let admin: Visitor;
let agent: Visitor;
let customer: Visitor['page'];

async function signedIn(person) {
  const visitor = await system.open(null);
  await system.signInOnScreen(visitor.page, person.email);
  await visitor.page.getByRole('tab', { name: /^All/ }).click();
  await visitor.page.getByText('No conversations yet').waitFor();
  return visitor;
}

const pushes = ({ logs }) => logs.filter((line) => line.startsWith('[push]'));
const tick = (name) =>
  agent.page.getByTestId('message').filter({ hasText: REPLY }).getByRole('img', { name, exact: true });

beforeAll(async () => {
  system = await startSystem({ standins: { autoStatuses: false } });
  team = await system.createTeam();
  [admin, agent] = await Promise.all([signedIn(team.admin), signedIn(team.agent)]);
  customer = (await system.open(null, { path: `${system.standins.url}/?account=${team.number.id}` })).page;
});
afterAll(() => system.close());

test('acceptance check 2: inbound message', async () => {
  await fill(customer, 'Name', MARIA.name);
  await fill(customer, 'Phone (optional)', MARIA.phone);
  await press(customer, 'Start chat');
  await customer.getByText(`You are ${MARIA.name}`).waitFor();
  await fill(customer, 'Message', QUESTION);
  await press(customer, 'Send');

  for (const { page } of [admin, agent]) {
    await chatRow(page, QUESTION).waitFor();
    expect(await chatRow(page, MARIA.name).ariaSnapshot()).toContain('1 unread');
  }
  const [chat] = (await team.agent.call(api.listConversations, { query: {} })).items;
  await expect
    .poll(() => pushes(agent))
    .toEqual([expect.stringContaining(`for member ${team.agent.id}, chat ${chat.id}`)]);
});

test('acceptance check 3: assignment', async () => {
  await agent.page.getByRole('tab', { name: /^(Assigned to me|Mine)/ }).click();
  await agent.page.getByText('Nothing is assigned to you').waitFor();

  await chatRow(admin.page, MARIA.name).click();
  await admin.page.getByTestId('assign-chat').click();
  await choose(admin.page, 'Bea Brandt');
  await sees(admin.page, 'assignment-line', 'You assigned this chat to Bea Brandt');

  await expect.poll(() => pushes(agent).length).toBe(2);
  await chatRow(agent.page, 'New to you').waitFor();
  await press(agent.page, 'Notifications, 1');
  await sees(agent.page, 'notification', 'Adam Adler assigned Maria Lopez to you');
  await press(agent.page, 'Back');

  await chatRow(agent.page, MARIA.name).click();
  await sees(agent.page, 'assignment-line', 'Adam Adler assigned this chat to you');
  await press(agent.page, 'More actions');
  await press(agent.page, 'Assignment history');
  const moves = agent.page.getByRole('dialog').getByRole('listitem');
  await expect
    .poll(() => moves.allInnerTexts())
    .toEqual([expect.stringMatching(/Adam Adler assigned this chat to you.*Held for/s)]);
  expect(await accessibilityFaults(agent.page)).toEqual([]);
  await agent.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect
    .poll(async () => (await team.agent.call(api.listNotifications, { query: {} })).items)
    .toEqual([]);
});

test('the agent adds a note and replies, and the customer sees only the reply', async () => {
  await agent.page.getByRole('switch', { name: 'Internal note' }).click();
  await agent.page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await press(agent.page, 'Add note');
  await sees(admin.page, 'note', NOTE);
  await sees(agent.page, 'note', 'Internal');

  await agent.page.getByRole('switch', { name: 'Internal note' }).setChecked(false);
  await agent.page.getByRole('textbox', { name: 'Message' }).fill(REPLY);
  await press(agent.page, 'Send');
  await sees(customer, 'from-business', REPLY);
  await sees(admin.page, 'message', REPLY);
  expect(await customer.getByTestId('from-business').count()).toBe(1);
  expect(JSON.stringify(system.standins.meta.calls)).not.toContain('free delivery');
});

test('the ticks of the reply reach read', async () => {
  const [{ id }] = system.standins.meta.received(team.number, MARIA);
  for (const status of ['Sent', 'Delivered', 'Read']) {
    await system.standins.meta.sendStatus(id, status.toLowerCase());
    await tick(status).waitFor();
  }
  expect([...admin.crashes, ...agent.crashes]).toEqual([]);
});

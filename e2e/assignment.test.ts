// Moving chats by hand, with two people on their phones.
import { api, HOUR } from '@team-inbox/contract';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { assigneeOf, chatRow, choose, customersWrite, historyOf, sees } from './support/assigning';
import { accessibilityFaults } from './support/browser';
import { fill, press } from './support/controls';
import { type System, startSystem } from './support/system';

let system: System;
beforeAll(async () => {
  system = await startSystem();
});
afterEach(() => system.closePages());
afterAll(() => system.close());

const inChat = async (person, chat) => (await system.open(person, { path: `/app/chats/${chat.id}` })).page;
const openAssignSheet = (page) => page.getByTestId('assign-chat').click();
const assign = (by, chat, to) => by.call(api.assign, { params: { id: chat.id }, body: { member_id: to.id } });

/** A recycling list keeps its rows in any order. */
const topFirst = (rows) =>
  rows
    .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
    .map((row) => row.textContent);

/** Keeps the page's next move from reaching the server until `release` is called. */
async function holdNextMove(page) {
  let release: (value?: unknown) => void;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  await page.route('**/assign', (route) => released.then(() => route.continue()), { times: 1 });
  return release;
}

test('the loser of a race learns who has the chat, and can take it over after confirming', async () => {
  const team = await system.createTeam();
  const carl = await system.invite(team.owner, 'Carl Cole', 'agent');
  const [chat] = await customersWrite(system, team, 'Maria Lopez');
  const [winner, loser] = await Promise.all([inChat(team.agent, chat), inChat(carl, chat)]);

  const release = await holdNextMove(loser);
  await openAssignSheet(loser);
  await choose(loser, 'Me');
  await openAssignSheet(winner);
  await choose(winner, 'Me');
  await sees(winner, 'toast', 'Assigned to you');
  release();

  await sees(loser, 'toast', 'Bea Brandt has this chat now');
  await sees(loser, 'assignment-line', 'Bea Brandt took this chat');
  expect(await historyOf(team, chat)).toEqual(['taken']);

  await openAssignSheet(loser);
  await expect.poll(() => loser.getByRole('dialog').getByRole('radio').count()).toBe(2);
  await choose(loser, 'Me');
  await loser
    .getByRole('dialog', { name: 'Take over from Bea Brandt?' })
    .getByRole('button', { name: 'Take over' })
    .click();
  await sees(winner, 'assignment-line', 'Carl Cole took this chat over from you');
});

test('a hand-over note reaches the colleague and the history, and never the customer', async () => {
  const team = await system.createTeam();
  const note = 'Wants a refund above my limit';
  const [chat] = await customersWrite(system, team, 'Maria Lopez');
  await assign(team.agent, chat, team.agent);
  const [giver, { page: taker }] = await Promise.all([
    inChat(team.agent, chat),
    system.open(team.admin, { path: '/app/notifications' }),
  ]);

  await openAssignSheet(giver);
  await press(giver, 'Add a hand-over note');
  await fill(giver, 'Hand-over note', note);
  expect(await accessibilityFaults(giver)).toEqual([]);
  await giver.route('**/assign', (route) => route.abort(), { times: 2 });
  await choose(giver, 'Adam Adler');
  await sees(giver, 'toast', 'cannot be reached');
  expect(await giver.getByLabel('Hand-over note', { exact: true }).inputValue()).toBe(note);
  await choose(giver, 'Adam Adler');

  await sees(taker, 'notification', 'Bea Brandt assigned Maria Lopez to you');
  await taker.getByTestId('notification').filter({ hasText: note }).click();
  await sees(taker, 'assignment-line', 'Bea Brandt handed this chat to you');
  await sees(taker, 'assignment-line', note);
  expect(system.standins.meta.callsOf('send')).toEqual([]);
  await sees(giver, 'handed-over', 'Handed to Adam Adler. A reply from you will not end the wait');
});

test('a move whose answer is lost is still confirmed, and its Undo outlives a failed request', async () => {
  const team = await system.createTeam();
  const [chat] = await customersWrite(system, team, 'Maria Lopez');
  const { page } = await system.open(team.admin);
  await page.route('**/assign', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.route('**/undo', (route) => route.abort(), { times: 2 });
  await chatRow(page, 'Maria Lopez').click({ button: 'right' });
  await press(page, 'Assign');
  await choose(page, 'Bea Brandt');
  await sees(page, 'toast', 'Assigned to Bea Brandt');
  for (const name of ['Filters', 'Select chats'])
    await page.getByRole('button', { name }).click({ trial: true });

  await press(page, 'Undo');
  await sees(page, 'toast', 'cannot be reached');
  await press(page, 'Undo');
  await expect.poll(() => historyOf(team, chat)).toEqual(['manual', 'undone']);
});

test('an open assign sheet says that the chat has moved, holds its rows still, and asks before moving it on', async () => {
  const team = await system.createTeam();
  const [chat] = await customersWrite(system, team, 'Maria Lopez');
  const { page } = await system.open(team.admin, { size: 'desktop', path: `/app/chats/${chat.id}` });
  await openAssignSheet(page);
  const rows = page.getByRole('dialog').getByRole('radio');
  await rows.filter({ hasText: /Olivia Owens.*0 of 10/ }).waitFor();
  const places = () =>
    rows.evaluateAll((all) => {
      const { top } = document.querySelector('[role=dialog] [role=heading]').getBoundingClientRect();
      return all.map((row) => Math.round(row.getBoundingClientRect().top - top));
    });
  const before = await places();

  await assign(team.agent, chat, team.agent);
  await sees(page, 'whereabouts', 'Just moved: now with Bea Brandt');
  expect(await places()).toEqual(before);
  await choose(page, 'Olivia Owens');
  await press(page, 'Move it anyway');
  await expect.poll(() => assigneeOf(team, chat)).toBe(team.owner.id);
});

test('undo gives the chat back as a new row, and is refused once the chat has moved again', async () => {
  const team = await system.createTeam();
  const [chat] = await customersWrite(system, team, 'Maria Lopez');
  await assign(team.agent, chat, team.agent);
  const [admin, agent] = await Promise.all([inChat(team.admin, chat), inChat(team.agent, chat)]);

  await openAssignSheet(admin);
  await choose(admin, 'Unassign');
  await press(admin, 'Undo');
  await sees(agent, 'assignment-line', 'Adam Adler undid the move, so this chat went back to you');
  expect(await historyOf(team, chat)).toEqual(['taken', 'released', 'undone']);

  await openAssignSheet(admin);
  await choose(admin, 'Unassign');
  await sees(admin, 'toast', 'Returned to the queue');
  await assign(team.owner, chat, team.owner);
  await press(admin, 'Undo');
  await sees(admin, 'toast', 'Olivia Owens has this chat now');
  expect(await assigneeOf(team, chat)).toBe(team.owner.id);
});

test('a bulk move warns past the limit, and refuses a chat taken since it was ticked', async () => {
  const team = await system.createTeam();
  const chats = await customersWrite(system, team, 'Ada One', 'Ben Two', 'Cy Three');
  await team.owner.call(api.updateRouting, { body: { limit: 2 } });
  const { page } = await system.open(team.admin);
  await page.getByRole('tab', { name: /^All/ }).click();
  await chatRow(page, 'Ada One').waitFor();
  await press(page, 'Select chats');
  await press(page, 'Select all');
  await page.getByText('3 selected').waitFor();
  await assign(team.owner, chats[1], team.owner);
  await chatRow(page, 'Olivia').waitFor();
  await press(page, 'Assign 3 chats');
  await choose(page, 'Bea Brandt');
  await page.getByText('This would make 3 active chats, and the limit is 2.').waitFor();
  await press(page, 'Assign anyway');

  const results = page.getByRole('dialog', { name: '2 of 3 chats moved' });
  expect(await results.innerText()).toMatch(/Ben Two\s+Olivia Owens has this chat now.\s+Not moved/);
  expect(await Promise.all(chats.map((chat) => assigneeOf(team, chat)))).toEqual([
    team.agent.id,
    team.owner.id,
    team.agent.id,
  ]);
});

test('a bulk move counts only the chats that moved, and Undo returns just those', async () => {
  const team = await system.createTeam();
  const chats = await customersWrite(system, team, 'Ada One', 'Ben Two', 'Cy Three');
  await assign(team.agent, chats[0], team.agent);
  const { page } = await system.open(team.admin);
  await chatRow(page, 'Ada One').waitFor();
  await press(page, 'Select chats');
  await press(page, 'Select all');
  await press(page, 'Assign 3 chats');
  await choose(page, 'Bea Brandt');
  await sees(page, 'toast', /^2 moved.*1 was there already/);
  await press(page, 'Undo');
  await expect
    .poll(() => Promise.all(chats.map((chat) => assigneeOf(team, chat))))
    .toEqual([team.agent.id, null, null]);
});

test('take next opens the longest wait, and going off offers to hand it over', async () => {
  const team = await system.createTeam();
  const [oldest] = await customersWrite(system, team, 'Ada One', 'Ben Two');
  const { page } = await system.open(team.agent);
  await page.getByRole('tab', { name: /^Unassigned/ }).click();
  await press(page, 'Take next');
  await sees(page, 'message', 'Hello, this is Ada One');
  await press(page, 'Back');

  await page.getByRole('img', { name: 'Your availability: Available' }).click();
  await choose(page, 'Off');
  await page.getByText('1 customer is waiting for you').waitFor();
  await choose(page, 'Give to one person');
  await choose(page, 'Adam Adler');
  await press(page, 'Go off');
  await page.getByText('You are off').waitFor();
  expect(await assigneeOf(team, oldest)).toBe(team.admin.id);
});

test('a chat shows which colleague is viewing or typing in it', async () => {
  const team = await system.createTeam();
  const [chat] = await customersWrite(system, team, 'Maria Lopez');
  const [admin, agent] = await Promise.all([inChat(team.admin, chat), inChat(team.agent, chat)]);
  await sees(admin, 'presence', /Bea.* is viewing/);
  await sees(agent, 'presence', /Adam.* is viewing/);

  await agent.getByRole('textbox', { name: 'Message' }).pressSequentially('One moment');
  await sees(admin, 'presence', /Bea.* is typing/);
  await press(agent, 'Back');
  await expect.poll(() => admin.getByText(/Bea.* is (viewing|typing)/).count()).toBe(0);
});

test('changing the usual person shows in the contact’s history, and moves no chat', async () => {
  const team = await system.createTeam();
  const [chat] = await customersWrite(system, team, 'Maria Lopez');
  await assign(team.agent, chat, team.agent);
  const { page } = await system.open(team.admin, { path: `/app/contacts/${chat.contact_id}` });
  await press(page, /^Usual person/);
  await choose(page, 'Olivia Owens');
  await expect
    .poll(() => page.getByRole('listitem').allInnerTexts())
    .toEqual([
      expect.stringContaining('You made Olivia Owens the usual person'),
      expect.stringMatching(/Bea Brandt took this chat.*Held for/s),
    ]);
  expect(await assigneeOf(team, chat)).toBe(team.agent.id);
});

// Last, since it leaves the server's clock ahead of the browser's.
test('a snoozed chat leaves the list until its time, and an urgent one heads the queue', async () => {
  const team = await system.createTeam();
  await customersWrite(system, team, 'Ada One', 'Ben Two', 'Cy Three');
  const { page } = await system.open(team.agent);
  const names = async () =>
    (await page.getByTestId('chat-row').evaluateAll(topFirst)).map((text) => /Ada|Ben|Cy/.exec(text)[0]);
  await page.getByRole('checkbox', { name: 'Queue 3' }).click();
  await chatRow(page, 'Cy Three').click({ button: 'right' });
  await press(page, 'Mark urgent');
  await expect.poll(names).toEqual(['Cy', 'Ada', 'Ben']);
  await sees(page, 'chat-row', /Urgent.*Waiting for someone to take it/);
  expect(await accessibilityFaults(page)).toEqual([]);

  await press(page, 'Select chats');
  await press(page, 'Select all');
  await press(page, 'Snooze');
  await press(page, 'Choose a time');
  await fill(page, 'Snooze until', new Date(Date.now() + 72 * HOUR).toISOString().slice(0, 16));
  await page.getByRole('dialog').getByRole('button', { name: 'Snooze', exact: true }).click();
  await press(page, 'Snooze anyway');
  await sees(page, 'toast', '3 snoozed until');
  await press(page, 'Undo');
  await expect.poll(names).toEqual(['Cy', 'Ada', 'Ben']);

  await chatRow(page, 'Ada One').click();
  await press(page, 'Snooze');
  await press(page, /^In an hour/);
  await expect.poll(names).toEqual(['Cy', 'Ben']);
  await press(page, 'Filters');
  await page.getByRole('switch', { name: /^Snoozed/ }).click();
  await press(page, 'Show chats');
  await expect.poll(names).toEqual(['Ada']);
  await chatRow(page, 'Ada One').click();
  await sees(page, 'snooze-line', 'You snoozed this chat (until');
  await sees(page, 'snoozed', 'Snoozed until');
  system.advanceClock(HOUR);
  await page.getByTestId('snoozed').waitFor({ state: 'detached' });
  expect(await team.agent.call(api.countConversations, { query: { queued: true } })).toMatchObject({
    all: 3,
  });
});

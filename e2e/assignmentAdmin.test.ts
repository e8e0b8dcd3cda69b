// What a team lead does: routing, workload, the log and the team.
import { api, LIMITS } from '@team-inbox/contract';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { assigneeOf, chatRow, choose, customersWrite, historyOf, sees } from './support/assigning';
import { accessibilityFaults, SIZES } from './support/browser';
import { fill, press } from './support/controls';
import { type System, startSystem } from './support/system';

let system: System;
beforeAll(async () => {
  system = await startSystem();
});
afterEach(() => system.closePages());
afterAll(() => system.close());

const assign = (by, chat, to) => by.call(api.assign, { params: { id: chat.id }, body: { member_id: to.id } });
const openMember = (page, name) => page.getByTestId('member-row').filter({ hasText: name }).click();
const offered = (page) => page.getByRole('dialog').getByRole('button').allInnerTexts();

test('routing goes from off to a drained queue, within the limit and longest wait first', async () => {
  const team = await system.createTeam();
  const carl = await system.invite(team.owner, 'Carl Cole', 'agent');
  await carl.call(api.updateMember, { params: { id: carl.id }, body: { availability: 'break' } });
  const chats = await customersWrite(system, team, 'Ada One', 'Ben Two', 'Cy Three', 'Di Four', 'Ed Five');
  const assignees = () => Promise.all(chats.map((chat) => assigneeOf(team, chat)));
  const [{ page: lead }, { page: carls }] = await Promise.all([
    system.open(team.admin, { path: '/app/routing' }),
    system.open(carl, { path: `/app/chats/${chats[3].id}` }),
  ]);
  await lead.getByText('5 chats are waiting').waitFor();
  await lead.getByText('First in turn: Bea Brandt').waitFor();

  await press(lead, /^Limit per person/);
  await fill(lead, 'Active chats at a time', '2.5');
  await press(lead, 'Save');
  await lead.getByText('Enter a whole number from 1 to 1,000.').waitFor();
  await fill(lead, 'Active chats at a time', ' 2 ');
  await press(lead, 'Save');
  await lead.getByRole('switch', { name: /^Assign chats automatically/ }).click();
  await lead.getByText('3 chats are waiting').waitFor();
  expect(await assignees()).toEqual([team.agent.id, team.agent.id, null, null, null]);
  await sees(carls, 'wait-reason', 'Number 2 in the queue. Nobody is free: 1 at their limit, 1 on break.');
  expect(await accessibilityFaults(lead)).toEqual([]);

  await press(carls, 'Back');
  await press(carls, 'I’m back');
  await lead.getByText('1 chat is waiting').waitFor();
  await lead.getByRole('switch', { name: /^Route chats to me too/ }).click();
  await lead.getByText('No chat is waiting').waitFor();
  expect(await assignees()).toEqual([team.agent.id, team.agent.id, carl.id, carl.id, team.admin.id]);

  await press(lead, 'No chat is waiting');
  await sees(lead, 'workload-row', /Carl Cole.*Longest wait/);
  expect(await accessibilityFaults(lead)).toEqual([]);
  await press(lead, '2/2 At limit, Carl Cole');
  await chatRow(lead, 'Di Four').waitFor();
  await expect.poll(() => lead.getByTestId('chat-row').count()).toBe(2);

  await carls.getByRole('button', { name: /^Notifications/ }).click();
  await carls.getByTestId('notification').filter({ hasText: '2 chats' }).click();
  await carls.getByTestId('alert-chat').filter({ hasText: 'Cy Three' }).click();
  await sees(carls, 'assignment-line', /Routing assigned this chat to you.*Passed over: 1 at their limit/);
  await expect
    .poll(async () =>
      (await carl.call(api.listNotifications, { query: {} })).items.filter(
        ({ kind }) => kind === 'assignment',
      ),
    )
    .toMatchObject([{ count: 1 }]);
});

test('a narrowed channel is routed only to its chosen people', async () => {
  const team = await system.createTeam();
  await team.owner.call(api.updateRouting, { body: { enabled: true } });
  const { page } = await system.open(team.admin, { path: '/app/routing' });
  await press(page, /^Support/);
  await choose(page, 'Olivia Owens');
  await press(page, 'Only this person');
  await page.getByText('Next: Olivia Owens').waitFor();
  const [chat] = await customersWrite(system, team, 'Maria Lopez');
  expect(chat.assignee_id).toBe(team.owner.id);

  await press(page, /^Support/);
  await press(page, 'All agents');
  await page.getByText('Next: Bea Brandt').waitFor();
});

test('an admin sets the unanswered timer, and a break with an end for an agent', async () => {
  const team = await system.createTeam();
  const { page } = await system.open(team.admin, { path: '/app/routing' });
  await press(page, /^Unanswered timer/);
  await choose(page, '15 min');
  await press(page, 'Save');
  await page.getByText('After 15 min without a reply').waitFor();

  await press(page, 'No chat is waiting');
  await page.getByTestId('workload-row').filter({ hasText: 'Bea Brandt' }).click();
  await press(page, /^Availability/);
  await press(page, 'Until…');
  const end = new Date(Date.now() + 20 * 3_600_000).toISOString().slice(0, 16);
  await fill(page, 'Back at', end.slice(11));
  await press(page, 'Start break');
  await sees(page, 'workload-row', /Bea Brandt.*On a break until/);

  await page.getByTestId('workload-row').filter({ hasText: 'Bea Brandt' }).click();
  await press(page, /^Availability/);
  await page.getByRole('radio', { name: /^On a break until/ }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect((await team.agent.call(api.me)).member.break_until).toBe(`${end}:00.000Z`);
});

test('removing a member shows what they hold, moves it, signs them out and keeps their name', async () => {
  const team = await system.createTeam();
  const chats = await customersWrite(system, team, 'Ada One', 'Ben Two');
  for (const chat of chats) await assign(team.agent, chat, team.agent);
  const later = { body: 'Any news?', send_at: new Date(Date.now() + 3_600_000).toISOString() };
  await team.agent.call(api.sendMessage, { params: { id: chats[0].id }, body: later });
  await team.owner.call(api.updateMember, { params: { id: team.owner.id }, body: { availability: 'off' } });
  const [{ page }, { page: removed }] = await Promise.all([
    system.open(team.admin, { path: '/app/team' }),
    system.open(team.agent),
  ]);
  await chatRow(removed, 'Ada One').waitFor();

  await openMember(page, 'Bea Brandt');
  await press(page, 'Remove from the team');
  await expect.poll(() => page.getByRole('dialog').innerText()).toMatch(/2\s+Open chats/);
  await page.getByText('1 scheduled message will be cancelled').waitFor();
  await page.getByText('Nobody else serves Support').waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, 'Their chats and contacts go to: The queue');
  await choose(page, 'Olivia Owens');
  await press(page, 'Assign anyway');
  await page.getByText('Olivia Owens is off, so').waitFor();
  await press(page, 'Remove');

  await removed.getByText('Sign in to Team Inbox').waitFor();
  await expect.poll(() => page.getByTestId('member-row').count()).toBe(2);
  expect(await assigneeOf(team, chats[0])).toBe(team.owner.id);
  expect(await historyOf(team, chats[1])).toEqual(['taken', 'member_removed']);

  await page.goto('/app/assignment-log');
  const rows = page.getByTestId('log-row');
  await expect.poll(() => rows.count()).toBe(4);
  await press(page, 'Date');
  await press(page, 'Last 7 days');
  await press(page, 'Reason');
  await choose(page, 'Member removed');
  await expect.poll(() => rows.count()).toBe(2);
  await sees(page, 'log-row', 'Bea Brandt left the team, so this chat went to Olivia Owens');
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, 'Remove Member removed');
  await press(page, 'Person');
  await choose(page, 'Olivia Owens');
  await expect.poll(() => rows.count()).toBe(2);

  await page.setViewportSize(SIZES.desktop);
  await fill(page, 'Search customers', 'ben');
  await expect.poll(() => rows.allInnerTexts()).toEqual([expect.stringMatching(/Ben Two.*Support/s)]);
  await rows.click();
  await sees(page, 'message', 'Hello, this is Ben Two');
  await page.goBack();
  await page.getByRole('button', { name: 'Remove Olivia Owens' }).waitFor();
  expect(await page.getByLabel('Search customers').inputValue()).toBe('ben');
});

test('a department is made, handed a chat that only its people get, and deleted', async () => {
  const team = await system.createTeam();
  const [chat] = await customersWrite(system, team, 'Maria Lopez', 'Omar Haddad');
  const [{ page: lead }, { page: agent }] = await Promise.all([
    system.open(team.admin, { path: '/app/routing' }),
    system.open(team.agent),
  ]);
  await press(lead, /^Add a department/);
  await fill(lead, 'Name', 'Billing');
  await press(lead, 'Save');
  await lead.getByText('Choose at least one person').first().waitFor();
  await press(lead, /^People/);
  await choose(lead, 'Olivia Owens');
  await press(lead, 'Done');
  await press(lead, 'Save');
  await lead.getByText('First in turn: Olivia Owens').waitFor();

  await press(agent, 'Filters');
  await choose(agent, 'Billing');
  await agent.getByText('No chats match these filters').waitFor();
  await choose(agent, 'Billing');
  await press(agent, 'Show chats');
  await chatRow(agent, 'Maria Lopez').click();
  await agent.getByTestId('assign-chat').click();
  await expect.poll(() => agent.getByRole('radio').first().innerText()).toMatch(/Billing\s+1 of 1 free/);
  await choose(agent, 'Billing');
  await sees(agent, 'assignment-line', 'You handed this chat to Billing');
  await sees(agent, 'assign-chat', 'Billing');

  system.advanceClock(LIMITS.undoMs);
  await lead.getByRole('switch', { name: /^Assign chats automatically/ }).click();
  await sees(agent, 'assignment-line', 'Routing assigned this chat to Olivia Owens in Billing');
  await press(agent, 'Back');
  await chatRow(agent, 'Billing').waitFor();

  await press(lead, /^Billing/);
  await press(lead, 'Delete department');
  await press(lead, 'Delete');
  await chatRow(agent, 'Billing').waitFor({ state: 'detached' });
  expect(await assigneeOf(team, chat)).toBe(team.owner.id);
});

test('an admin invites and manages agents, and only the owner manages admins', async () => {
  const team = await system.createTeam();
  const email = `dana@${team.owner.email.split('@')[1]}`;
  const invitations = () => system.standins.mailbox.mails.filter(({ to }) => to.includes(email)).length;
  const { page } = await system.open(team.admin, { path: '/app/team' });

  await press(page, 'Invite');
  await fill(page, 'E-mail address', ` ${email.toUpperCase()} `);
  await press(page, 'Send');
  await sees(page, 'member-row', `Invited · ${email}`);
  await openMember(page, email);
  await press(page, 'Send the invitation again');
  await expect.poll(invitations).toBe(2);

  await openMember(page, 'Bea Brandt');
  await press(page, /^Personal limit/);
  await choose(page, '5');
  await press(page, 'Save');
  await expect.poll(async () => (await team.agent.call(api.me)).member.chat_limit).toBe(5);

  await openMember(page, 'Bea Brandt');
  await press(page, 'Make admin');
  await page
    .getByRole('dialog', { name: 'Make Bea Brandt an admin?' })
    .getByRole('button', { name: 'Make admin' })
    .click();
  await sees(page, 'member-row', /Bea Brandt.*Admin/);
  await openMember(page, 'Bea Brandt');
  await expect.poll(() => offered(page)).toContain('Show open chats');
  expect(await offered(page)).not.toContain('Remove from the team');

  const { page: owner } = await system.open(team.owner, { path: '/app/team' });
  await openMember(owner, 'Bea Brandt');
  await expect
    .poll(() => offered(owner))
    .toEqual(expect.arrayContaining(['Make agent', 'Remove from the team']));
});

test('notifications say what happened, and are dismissed one by one or all at once', async () => {
  const team = await system.createTeam();
  const [ada] = await customersWrite(system, team, 'Ada One', 'Ben Two', 'Cy Three');
  await assign(team.admin, ada, team.admin);
  await assign(team.admin, ada, { id: null });
  const { page } = await system.open(team.agent, { path: '/app/notifications' });
  const rows = page.getByTestId('notification');
  await expect.poll(() => rows.count()).toBe(3);
  expect(await accessibilityFaults(page)).toEqual([]);
  await sees(page, 'notification', 'Back in the queue: Ada One');
  await press(page, /^Dismiss.*Ben Two/);
  await expect.poll(() => rows.count()).toBe(2);
  await press(page, 'Clear all');
  await press(page, 'Clear');
  await page.getByText('You are all caught up').waitFor();
  expect((await team.agent.call(api.listNotifications, { query: {} })).items).toEqual([]);
});

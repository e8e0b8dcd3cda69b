// A whole shift, in which each agent works only from their bell and their own list.
import { api, LIMITS } from '@team-inbox/contract';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { assigneeOf, chatRow, choose, customersWrite, sees } from './support/assigning';
import { press } from './support/controls';
import { type System, startSystem } from './support/system';

const ANSWER = 'That is sorted now.';
const SHIFT_TIMEOUT_MS = 300_000;

let system: System;
beforeAll(async () => {
  system = await startSystem();
});
afterEach(() => system.closePages());
afterAll(() => system.close());

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const bell = (page) => page.getByRole('button', { name: /^Notifications/ });

/** Their list stays on their own chats that need a reply. */
async function startWork(person) {
  const { page } = await system.open(person);
  await page.getByRole('tab', { name: /^Assigned to me/ }).click();
  await page.getByRole('checkbox', { name: 'Needs reply' }).click();
  return page;
}

async function backToList(page) {
  const back = page.getByRole('button', { name: 'Back', exact: true });
  await expect
    .poll(async () => {
      const from = page.url();
      if (!(await back.isVisible())) return bell(page).isVisible();
      await back.click();
      await page.waitForURL((url) => url.href !== from);
      return false;
    })
    .toBe(true);
}

/** An alert about several chats leads to a list of them. */
async function openFromBell(page, about = '') {
  await bell(page).click();
  await shown(page, 'notification').filter({ hasText: about }).first().click();
  const listed = shown(page, 'alert-chat').filter({ hasText: 'Waiting' }).first();
  await shown(page, 'composer').or(listed).first().waitFor();
  if (!(await shown(page, 'composer').isVisible())) await listed.click();
}

async function makeOwn(page) {
  if (!(await shown(page, 'assign-chat').innerText()).includes('Assigned to you')) {
    await page.getByRole('button', { name: 'Take', exact: true }).first().click();
  }
  await sees(page, 'assign-chat', 'Assigned to you');
}

async function say(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await press(page, 'Send');
  await shown(page, 'message')
    .filter({ hasText: text })
    .getByRole('img', { name: /^(Sent|Delivered|Read)$/ })
    .waitFor();
}

async function moveTo(page, name) {
  await shown(page, 'assign-chat').click();
  await choose(page, name);
}

async function setAvailability(page, name) {
  await backToList(page);
  await page.getByRole('img', { name: /^Your availability/ }).click();
  await choose(page, name);
}

test.each([true, false])(
  'nobody is left unanswered after a shift with routing enabled: %s',
  async (enabled) => {
    const team = await system.createTeam();
    const carlCole = await system.invite(team.owner, 'Carl Cole', 'agent');
    const danaDiaz = await system.invite(team.owner, 'Dana Diaz', 'agent');
    await team.admin.call(api.updateRouting, { body: { enabled } });
    const [bea, carl, dana] = [
      await startWork(team.agent),
      await startWork(carlCole),
      await startWork(danaDiaz),
    ];
    const waiting = async () =>
      (await team.admin.call(api.countConversations, { query: { needs_reply: true } })).all;

    const chats = await customersWrite(system, team, 'Ada One', 'Ben Two', 'Cy Three');
    const untaken = [...chats];
    for (const page of [bea, carl, dana]) {
      await openFromBell(page, enabled ? '' : untaken.shift().contact.name);
      await makeOwn(page);
    }

    // Bea hands hers to Carl, and tells the customer so.
    await moveTo(bea, 'Carl Cole');
    await sees(bea, 'handed-over', 'Handed to Carl Cole');
    await say(bea, 'My colleague will take it from here.');

    // Carl returns his by mistake, and then buys time.
    await moveTo(carl, 'Unassign');
    await carl
      .getByTestId('toast')
      .filter({ hasText: 'Returned' })
      .getByRole('button', { name: 'Undo' })
      .click();
    await sees(carl, 'assignment-line', 'You undid the move');
    await carl.getByRole('switch', { name: 'Still needs reply' }).click();
    await say(carl, 'Let me check.');

    // Dana promises a colleague, returns hers and takes a break.
    const returned = await dana.getByRole('heading', { level: 1 }).innerText();
    await say(dana, 'A colleague will help you.');
    await moveTo(dana, 'Unassign');
    await sees(dana, 'assignment-line', 'You returned this chat');
    await setAvailability(dana, 'On a break');
    await dana.getByText('You are on a break').waitFor();
    expect(await waiting()).toBe(3);

    // Carl goes home with two customers waiting.
    await setAvailability(carl, 'Off');
    await press(carl, 'Go off');
    await carl.getByText('You are off').waitFor();
    await carl.close();

    // Bea is the only one left to get, or hear of, the chat that Dana returned.
    system.advanceClock(LIMITS.undoMs);
    await backToList(bea);
    if (enabled) await chatRow(bea, returned).click();
    else await openFromBell(bea, returned);
    await makeOwn(bea);
    await say(bea, ANSWER);

    // The admin gives Bea a new customer, and she signs out without answering.
    chats.push(...(await customersWrite(system, team, 'Di Four')));
    await team.admin.call(api.assign, { params: { id: chats[3].id }, body: { member_id: team.agent.id } });
    await backToList(bea);
    await chatRow(bea, 'Di Four').waitFor();
    await press(bea, 'Open menu');
    await press(bea, 'Settings');
    await press(bea, 'Sign out');
    await choose(bea, 'Unassign');
    await bea.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect.poll(() => assigneeOf(team, chats[3])).toBeNull();
    await bea.close();

    // Dana comes back to the other three.
    await press(dana, 'I’m back');
    for (let left = 3; left > 0; left--) {
      await expect.poll(waiting).toBe(left);
      if (enabled) {
        await expect.poll(() => shown(dana, 'chat-row').count()).toBe(left);
        await shown(dana, 'chat-row').first().click();
      } else {
        await openFromBell(dana);
      }
      await makeOwn(dana);
      await say(dana, ANSWER);
      await backToList(dana);
    }

    const { items } = await team.admin.call(api.listConversations, { query: {} });
    expect(items.map(({ preview }) => preview.body)).toEqual(chats.map(() => ANSWER));
    expect(await waiting()).toBe(0);
  },
  SHIFT_TIMEOUT_MS,
);

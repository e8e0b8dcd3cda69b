// The top chats are drawn before anyone opens them, which must change nothing but the wait.
import { api } from '@team-inbox/contract';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { bubble, maya, teamWithChat } from './support/chatting';
import { fill, press } from './support/controls';
import { startSystem } from './support/system';

let system = null;
beforeAll(async () => {
  system = await startSystem();
});
afterEach(() => system.closePages());
afterAll(() => system.close());

/** A ready chat lies outside the page, so each thread is noted as it is made. */
function noteThreads() {
  window.threads = [];
  const { setAttribute } = Element.prototype;
  Element.prototype.setAttribute = function (name, value) {
    if (value === 'thread') window.threads.push(this);
    setAttribute.call(this, name, value);
  };
}

const whenReady = (page, text) =>
  page.waitForFunction(
    (wanted) =>
      window.threads.findLast(
        (one) => one.textContent.includes(wanted) && one.closest('[style*="display: none"]'),
      ),
    text,
  );

async function inInbox(size) {
  const team = await teamWithChat(system);
  const visitor = await system.open(team.agent, { size, path: '/health' });
  await visitor.page.addInitScript(noteThreads);
  await visitor.page.goto('/');
  await whenReady(visitor.page, 'Where is my parcel?');
  return { ...team, ...visitor };
}

test.each(['phone', 'desktop'])(
  'a ready chat keeps up, and stays unread until it is opened (%s)',
  async (size) => {
    const { page, crashes, agent, number, params } = await inInbox(size);
    const unread = async () => (await agent.call(api.getConversation, { params })).unread_count;
    await system.standins.meta.write(number, maya, 'It is order 1042');
    const ready = await whenReady(page, 'It is order 1042');
    expect(await unread()).toBe(2);
    expect(await page.getByTestId('composer').count()).toBe(0);

    await page.getByTestId('chat-row').click();
    await bubble(page, 'It is order 1042').waitFor();
    expect(await ready.evaluate((thread) => thread.isConnected)).toBe(true);
    await expect.poll(unread).toBe(0);
    expect(crashes).toEqual([]);
  },
);

test('a ready chat opens with the draft that another tab has written since', async () => {
  const { page, path } = await inInbox('phone');
  const second = await page.context().newPage();
  await second.goto(path);
  await fill(second, 'Message', 'Half a thought');
  await press(page, /^Maya Lind.*Half a thought/);
  expect(await page.getByLabel('Message', { exact: true }).inputValue()).toBe('Half a thought');
});

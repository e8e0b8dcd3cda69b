// A team with one customer's chat, and ways to look at that chat on screen.
import { api } from '@team-inbox/contract';
import type { Locator, Page } from 'playwright-core';
import { fill, press } from './controls';
import type { System } from './system';

export const maya = { name: 'Maya Lind', phone: '+15555550101' };

export async function teamWithChat(system: System, { ago = 0, text = 'Where is my parcel?' } = {}) {
  const team = await system.createTeam();
  await system.standins.meta.write(team.number, maya, text, { at: system.clock.now() - ago });
  const [chat] = (await team.owner.call(api.listConversations, { query: {} })).items;
  return {
    ...team,
    chat,
    params: { id: chat.id },
    path: `/app/chats/${chat.id}`,
    received: () => system.standins.meta.received(team.number, maya),
  };
}

export function bubble(page: Page, text: string): Locator {
  return page.getByTestId('message').filter({ hasText: text });
}

export function ticks(page: Page, text: string, name: string): Locator {
  return bubble(page, text).getByRole('img', { name, exact: true });
}

export async function reply(page: Page, text: string): Promise<void> {
  await fill(page, 'Message', text);
  await press(page, 'Send');
}

/** Whether the row is drawn inside the thread's visible part. */
export async function isInView(row: Locator): Promise<boolean> {
  if ((await row.count()) === 0) return false;
  const [box, frame] = await Promise.all([row.boundingBox(), row.page().getByTestId('thread').boundingBox()]);
  return box.y >= frame.y - 1 && box.y + box.height <= frame.y + frame.height + 1;
}

export async function discard(page: Page, text: string): Promise<void> {
  await bubble(page, text).click({ button: 'right' });
  await page.getByRole('dialog').getByText('Discard').click();
  const question = page.getByRole('dialog').filter({ hasText: /Discard.*\?/ });
  await question.getByRole('button', { name: 'Discard' }).click();
}

// Steps that the assignment tests share.
import { api, type Conversation } from '@team-inbox/contract';
import type { Locator, Page } from 'playwright-core';
import type { System } from './system';

export type Team = Awaited<ReturnType<System['createTeam']>>;

let phones = 0;

/** Each customer writes once, in order. Their chats come back in that order. */
export async function customersWrite(
  system: System,
  team: Team,
  ...names: string[]
): Promise<Conversation[]> {
  for (const name of names) {
    phones += 1;
    const phone = `+1555020${String(phones).padStart(4, '0')}`;
    await system.standins.meta.write(team.number, { name, phone }, `Hello, this is ${name}`);
  }
  const { items } = await team.owner.call(api.listConversations, { query: { limit: 200 } });
  return names.map((name) => items.find((chat) => chat.contact.name === name));
}

export async function assigneeOf(team: Team, { id }: Conversation): Promise<string | null> {
  return (await team.owner.call(api.getConversation, { params: { id } })).assignee_id;
}

export async function historyOf(team: Team, { id }: Conversation): Promise<string[]> {
  const { items } = await team.owner.call(api.listChatAssignments, { params: { id }, query: {} });
  return items.map(({ reason }) => reason);
}

export function chatRow(page: Page, name: string): Locator {
  return page.getByTestId('chat-row').filter({ hasText: name });
}

/** Presses the choice in the topmost sheet that has this title. */
export function choose(page: Page, name: string): Promise<void> {
  const title = page.getByText(name, { exact: true });
  return page
    .getByRole('dialog')
    .last()
    .locator('[role=radio], [role=checkbox]')
    .filter({ has: title })
    .click();
}

export function sees(page: Page, testId: string, text: string | RegExp): Promise<void> {
  return page.getByTestId(testId).filter({ hasText: text }).first().waitFor();
}

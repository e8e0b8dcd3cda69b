// Where each membership's drafts and outbox are kept, and which memberships on this device are one person's.
import { holdsContent } from '../stores/draftEdits';
import type { Context } from './context';
import { readDrafts, wipeDrafts } from './drafts';
import { readEntries, wipeEntries } from './outboxRows';

export function scopeOf({ store }: Context, kind: string, holder: string): string {
  return `${kind} ${store.getState().serverUrl} ${holder}`;
}

export function noteMemberships(context: Context, email: string, memberIds: string[]): Promise<void> {
  const rows = new Map(memberIds.map((id) => [id, '']));
  return context.platform.storage.own.write(scopeOf(context, 'memberships', email), rows);
}

export async function readMemberships(context: Context, email: string): Promise<string[]> {
  return [...(await context.platform.storage.own.read(scopeOf(context, 'memberships', email))).keys()];
}

/** In all of the person's workspaces. */
export async function countUnsent(context: Context, email: string): Promise<number> {
  const { storage } = context.platform;
  let count = 0;
  for (const id of await readMemberships(context, email)) {
    const drafts = await readDrafts(storage, scopeOf(context, 'drafts', id));
    const entries = await readEntries(storage, scopeOf(context, 'outbox', id));
    count += entries.length + [...drafts.values()].filter(holdsContent).length;
  }
  return count;
}

export async function wipeMembership(context: Context, memberId: string): Promise<void> {
  await wipeEntries(context.platform.storage, scopeOf(context, 'outbox', memberId));
  await wipeDrafts(context.platform.storage, scopeOf(context, 'drafts', memberId));
}

export async function wipePerson(context: Context, email: string): Promise<void> {
  for (const id of await readMemberships(context, email)) await wipeMembership(context, id);
  await context.platform.storage.own.wipe(scopeOf(context, 'memberships', email));
}

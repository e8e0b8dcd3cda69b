// How chats, contacts and lists change.
import type { Contact, Conversation, FoundConversation, InboxFilter, Page } from '@team-inbox/contract';
import { filterKey } from '../stores/slices/inbox';
import { isUnchanged, type StateDraft, supersedes } from './stateDraft';

const MAX_LISTS = 24;
const MAX_TOMBSTONES = 5000;

export function markDeleted(next: StateDraft, id: string, seq: number): void {
  next.putRecent('deleted', id, seq, MAX_TOMBSTONES);
}

export function putContact(next: StateDraft, contact: Contact): void {
  const held = next.state.contacts.get(contact.id);
  if (next.isDeleted(contact.id) || (held && held.seq >= contact.seq)) return;
  next.edit('contacts').set(contact.id, contact);
  if (!held) return;
  for (const chat of next.state.chats.values()) {
    if (chat.contact_id === contact.id) next.edit('chats').set(chat.id, { ...chat, contact });
  }
}

/** The server erases a deleted field's values without an event for each contact. */
export function dropCustomValues(next: StateDraft, key: string, deletedAtSeq: number): void {
  for (const held of next.state.contacts.values()) {
    if (held.seq > deletedAtSeq || !Object.hasOwn(held.custom, key)) continue;
    const { [key]: _, ...custom } = held.custom;
    next.edit('contacts').set(held.id, { ...held, custom });
  }
  for (const chat of next.state.chats.values()) {
    const contact = next.state.contacts.get(chat.contact_id);
    if (contact && contact !== chat.contact) next.edit('chats').set(chat.id, { ...chat, contact });
  }
}

/** A new tag can bring chats that are not held into a tag's list, which must then be fetched again. */
export function unloadListsGaining(next: StateDraft, contact: Contact): void {
  const had = next.state.contacts.get(contact.id)?.tags ?? [];
  const gained = contact.tags.filter((tag) => !had.includes(tag));
  next.removeWhere('lists', ({ filter }) => gained.some((tag) => filter.tags?.includes(tag)));
}

export function putChat(next: StateDraft, { match: _, ...chat }: FoundConversation): void {
  if (next.isDeleted(chat.contact_id, chat.channel_id)) return;
  putContact(next, chat.contact);
  const held = next.state.chats.get(chat.id);
  if (!supersedes(chat, held)) return;
  const contact = next.state.contacts.get(chat.contact_id) ?? chat.contact;
  if (!isUnchanged(chat, held)) next.edit('chats').set(chat.id, { ...chat, contact });
  const read = next.state.localReads.get(chat.id);
  if (read && chat.unread_count < read.count) next.remove('localReads', chat.id);
}

/** `after` is the cursor that the page was asked for with. */
export function putListPage(
  next: StateDraft,
  filter: InboxFilter,
  after: string | undefined,
  page: Page<Conversation>,
): void {
  for (const chat of page.items) putChat(next, chat);
  const key = filterKey(filter);
  const held = next.state.lists.get(key);
  if (after !== undefined && (!held || (held.floor ?? '') > after)) return;
  // Events have kept the pages below this one complete, so the lower floor stands.
  const floor = held && (held.floor ?? '') < (page.next_cursor ?? '') ? held.floor : page.next_cursor;
  next.putRecent('lists', key, { filter, floor }, MAX_LISTS);
}

/** Erasure: nothing of these chats stays, not even what was written to them and never sent. */
export function eraseChats(next: StateDraft, seq: number, doomed: (chat: Conversation) => boolean): void {
  const ids = new Set([...next.state.chats.values()].filter(doomed).map((chat) => chat.id));
  if (ids.size === 0) return;
  for (const id of ids) {
    markDeleted(next, id, seq);
    for (const key of ['chats', 'threads', 'drafts', 'localReads'] as const) next.remove(key, id);
  }
  next.removeWhere('notifications', ({ conversation_id }) => ids.has(conversation_id ?? ''));
  next.state.outbox = next.state.outbox.filter(({ conversation_id }) => !ids.has(conversation_id));
}

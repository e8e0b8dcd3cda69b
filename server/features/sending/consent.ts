// A stop belongs to the number that sent it. A contact's `marketing_stopped` shows the choice of the number that
// they have now, so it outlasts a phone edit and back, and even the contact's deletion.
import { createHash } from 'node:crypto';
import type { CustomerAddress } from '../../adapters/messaging';
import { iso } from '../../core/clock';
import { sql } from '../../core/database/reader';
import { phoneKey } from '../../core/schema/derived';
import type { ContactRow } from '../../core/schema/rows';
import { defineTable } from '../../core/schema/table';
import { contacts, messages } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { isSamePhone, mayBeSamePhone } from '../conversations/chatNumbers';
import { heldChat, selectChats } from '../conversations/chats';
import { allArrivals } from '../conversations/lifecycle/journal';
import { consentWordIn } from './consentWords';
import { addressOf } from './deliver';

interface Choice {
  contact: ContactRow | undefined;
  address: CustomerAddress;
  stopped: boolean;
  at: string;
}

type ChoiceRow = Pick<Choice, 'stopped' | 'at'> & { id: string; workspace_id: string };

const marketingChoices = defineTable<ChoiceRow>()({
  name: 'marketing_choices',
  columns: ['id', 'workspace_id', 'stopped', 'at'],
});

/** Hashed, so that an erased contact's number is not left in the clear. */
function idsOf(write: Write, { userId, phone }: CustomerAddress): string[] {
  return [userId, phone && phoneKey(phone)].flatMap((key) =>
    key ? createHash('sha256').update(`${write.workspace.id} ${key}`).digest('hex') : [],
  );
}

/** Whether the latest choice made under any of these addresses is a stop. */
export async function hasStopped(write: Write, addresses: CustomerAddress[]): Promise<boolean> {
  const ids = addresses.flatMap((address) => idsOf(write, address));
  const stored = await write.load(marketingChoices, ids);
  const [latest] = ids.flatMap((id) => stored.get(id) ?? []).sort((a, b) => b.at.localeCompare(a.at));
  return latest?.stopped ?? false;
}

/** A chat that shows no phone may be with the contact's, so it can stop them. It cannot lift that phone's stop. */
async function showChoiceOfNumber(write: Write, contact: ContactRow): Promise<void> {
  const chats = write.isNew(contacts, contact.id)
    ? []
    : await selectChats(write, sql`contact_id = ${contact.id}`);
  const possible = [{ userId: null, phone: contact.phone }, ...chats.map(addressOf)].filter(({ phone }) =>
    mayBeSamePhone(contact.phone, phone),
  );
  const certain = possible.filter(({ phone }) => isSamePhone(contact.phone, phone));
  const marketing_stopped = (await hasStopped(write, possible)) || (await hasStopped(write, certain));
  write.update(contacts, contact, { marketing_stopped });
}

/** One that is older than the number's last changes nothing. */
export async function recordChoices(write: Write, choices: Choice[]): Promise<void> {
  const stored = await write.load(
    marketingChoices,
    choices.flatMap(({ address }) => idsOf(write, address)),
  );
  for (const { contact, address, stopped, at } of choices) {
    const ids = idsOf(write, address);
    if (ids.some((id) => at < (stored.get(id)?.at ?? ''))) continue;
    for (const id of ids) {
      const row = stored.get(id);
      if (row) write.update(marketingChoices, row, { stopped, at });
      else write.insert(marketingChoices, { id, workspace_id: write.workspace.id, stopped, at });
    }
    if (!contact || !mayBeSamePhone(contact.phone, address.phone)) continue;
    if (stopped) write.update(contacts, contact, { marketing_stopped: true });
    else if (contact.marketing_stopped) await showChoiceOfNumber(write, contact);
  }
}

function writtenChoices(write: Write): Choice[] {
  return allArrivals(write).flatMap(({ message }) => {
    const word = consentWordIn(message);
    const chat = heldChat(write, message.conversation_id);
    if (!word || chat.is_group) return [];
    return {
      contact: chat.contact,
      address: addressOf(chat),
      stopped: word === 'stop',
      at: message.created_at,
    };
  });
}

/** Such a stop is as old as the refused message at least, to the whole second that the provider's times have. */
function refusedChoices(write: Write): Choice[] {
  return write.changes(messages).flatMap(({ row, before }) => {
    if (row.meta.failure !== 'marketing_stopped' || before?.status === 'failed') return [];
    const chat = heldChat(write, row.conversation_id);
    const at = iso(new Date(row.created_at).setMilliseconds(0));
    return { contact: chat.contact, address: addressOf(chat), stopped: true, at };
  });
}

/** A last step. It reads nothing for a new customer who writes in, since they have not opted in. */
export async function followConsent(write: Write): Promise<void> {
  await recordChoices(write, [...refusedChoices(write), ...writtenChoices(write)]);
  for (const { row, before, deleted } of write.changes(contacts)) {
    const hasOptedIn = row.opted_in && !before?.opted_in;
    if (!deleted && (hasOptedIn || (before && before.phone !== row.phone)))
      await showChoiceOfNumber(write, row);
  }
}

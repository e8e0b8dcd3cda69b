// A contact's name follows the customer's profile, unless the team has typed one.
import type { Customer } from '../../adapters/messaging';
import { contacts } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { mayBeSamePhone } from '../conversations/chatNumbers';
import type { ChatRow } from '../conversations/chatRow';

/** A late message, or one from a number that the contact no longer has, renames nobody. */
export function followProfileName(write: Write, chat: ChatRow, { name, handle }: Customer, at: string): void {
  const { contact } = chat;
  if (contact.named_by === null && (contact.name === name || contact.name === handle))
    write.update(contacts, contact, { named_by: 'profile' }, { quiet: true });
  if (contact.named_by !== 'profile' || !name || name === contact.name) return;
  if (at >= (chat.last_inbound_at ?? '') && mayBeSamePhone(chat.customer_phone, contact.phone))
    write.update(contacts, contact, { name });
}

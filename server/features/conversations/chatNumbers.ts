// A chat is with one number. After a phone edit, a contact can so have several chats on one channel.
import { phoneKey } from '../../core/schema/derived';
import type { ChatRow } from './chatRow';

export function isSamePhone(one: string | null, other: string | null): boolean {
  return one !== null && other !== null && phoneKey(one) === phoneKey(other);
}

/** Nothing tells them apart when either is unknown. */
export function mayBeSamePhone(one: string | null, other: string | null): boolean {
  return one === null || other === null || isSamePhone(one, other);
}

/** Of one contact's chats on one channel, the one that reaches the number they have now. */
export function currentChat(chats: readonly ChatRow[]): ChatRow | undefined {
  const latestFirst = chats.toSorted((a, b) =>
    (b.last_inbound_at ?? '').localeCompare(a.last_inbound_at ?? ''),
  );
  return (
    latestFirst.find((chat) => isSamePhone(chat.customer_phone, chat.contact.phone)) ??
    latestFirst.find((chat) => mayBeSamePhone(chat.customer_phone, chat.contact.phone))
  );
}

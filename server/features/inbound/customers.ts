// Finds, or makes, the contact and chat for the customers named in a batch of provider events.
import type { Customer, CustomerAddress } from '../../adapters/messaging';
import { sql } from '../../core/database/reader';
import { defineJob } from '../../core/jobs/job';
import { phoneKey } from '../../core/schema/derived';
import type { ChannelRow, ContactRow } from '../../core/schema/rows';
import { contacts } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { formerNumberKey, saveIdentity } from '../contacts/identities';
import { insertContact } from '../contacts/insertContact';
import { isSamePhone, mayBeSamePhone } from '../conversations/chatNumbers';
import type { ChatRow } from '../conversations/chatRow';
import { insertChat, selectChats } from '../conversations/chats';
import { conversations } from '../conversations/chatTable';

export const lookUpNameJob = defineJob<{ chatId: string }>('look_up_name', { maxAttempts: 3 });

const UNNAMED = {
  whatsapp: 'WhatsApp customer',
  instagram: 'Instagram customer',
  facebook: 'Messenger customer',
};

/** A WhatsApp user id holds across a business's numbers; the others are scoped to one account. */
export function identityKey(channel: ChannelRow, userId: string): string {
  return `${channel.workspace_id} ${channel.kind === 'whatsapp' ? 'whatsapp' : channel.external_id} ${userId}`;
}

/** A chat that has no address yet is with the contact's phone. */
function chatWith(chats: ChatRow[], { userId, phone }: CustomerAddress): ChatRow | undefined {
  return (
    chats.find((chat) => userId !== null && chat.customer_user_id === userId) ??
    chats.find((chat) => isSamePhone(chat.customer_phone, phone)) ??
    chats.find(
      (chat) => !chat.customer_user_id && !chat.customer_phone && mayBeSamePhone(chat.contact.phone, phone),
    )
  );
}

export class Customers {
  private readonly byIdentity = new Map<string, ContactRow>();
  private readonly byPhone = new Map<string, ContactRow>();
  private readonly successors = new Map<string, string>();
  private readonly chats = new Map<string, Set<ChatRow>>();
  private readonly lookedUp = new Set<ChatRow>();

  constructor(private readonly write: Write) {}

  /** One round trip for any number of customers, and a second if some of them have no chat. */
  async load(named: { channel: ChannelRow; address: CustomerAddress }[]): Promise<void> {
    if (named.length === 0) return;
    const { write } = this;
    const keys = named.flatMap(({ channel, address: { userId, phone } }) => [
      ...(userId ? [identityKey(channel, userId)] : []),
      ...(phone ? [formerNumberKey(channel.workspace_id, phone)] : []),
    ]);
    const phones = named.flatMap(({ address }) => (address.phone ? phoneKey(address.phone) : []));
    const matching = sql`select contact_id, id as identity, replaced_by from contact_identities where id = any(${keys})
      union all
      select id, null, null from contacts where workspace_id = ${write.workspace.id} and phone_key = any(${phones})`;
    const [matches, chats] = await Promise.all([
      write.query<{ contact_id: string; identity: string | null; replaced_by: string | null }>(matching),
      selectChats(write, sql`contact_id = any(array(select contact_id from (${matching}) matching))`),
    ]);
    for (const chat of chats) this.chatsOf(chat.contact_id, chat.channel_id).add(chat);
    const held = await write.load(contacts, new Set(matches.map((match) => match.contact_id)));
    for (const { contact_id, identity, replaced_by } of matches) {
      const contact = held.get(contact_id) as ContactRow;
      if (identity) this.byIdentity.set(identity, contact);
      if (identity && replaced_by) this.successors.set(identity, replaced_by);
      if (contact.phone) this.byPhone.set(phoneKey(contact.phone), contact);
    }
  }

  contact(channel: ChannelRow, { userId, phone }: CustomerAddress): ContactRow | undefined {
    const identified = userId ? this.byIdentity.get(identityKey(channel, userId)) : undefined;
    if (identified || !phone) return identified;
    return (
      this.byPhone.get(phoneKey(phone)) ?? this.byIdentity.get(formerNumberKey(channel.workspace_id, phone))
    );
  }

  /** A late message under an id that the provider has replaced still belongs in the chat. */
  chat(channel: ChannelRow, address: CustomerAddress): ChatRow | undefined {
    const chats = [...this.chatsOf(this.contact(channel, address)?.id ?? '', channel.id)];
    const successor = this.successors.get(identityKey(channel, address.userId ?? ''));
    return (
      chatWith(chats, address) ??
      (successor ? chatWith(chats, { userId: successor, phone: successor }) : undefined)
    );
  }

  /** Creates the contact and the chat if they are new, and records whatever was not yet known of them. */
  chatFor(channel: ChannelRow, customer: Customer, isGroup: boolean): ChatRow {
    const { write } = this;
    const name = customer.name ?? customer.handle;
    const standIn = isGroup ? 'WhatsApp group' : (customer.phone ?? UNNAMED[channel.kind]);
    const contact =
      this.contact(channel, customer) ??
      insertContact(write, { name: standIn, has_name: false, is_group: isGroup });
    if (name && !contact.has_name)
      write.update(contacts, contact, { name, has_name: true, named_by: 'profile' });
    write.update(contacts, contact, { handle: customer.handle ?? undefined });

    const chat = this.chat(channel, customer) ?? insertChat(write, contact, channel.id);
    this.chatsOf(contact.id, channel.id).add(chat);
    this.link(channel, chat, customer);
    const providerHasName = isGroup || channel.kind !== 'whatsapp';
    // A look-up that failed before may work now, so each new message asks again.
    if (!contact.has_name && providerHasName && !this.lookedUp.has(chat)) {
      this.lookedUp.add(chat);
      write.enqueue(lookUpNameJob, { chatId: chat.id });
    }
    return chat;
  }

  /** Fills in the user id or phone that was missing. A late message under an old id changes nothing. */
  link(channel: ChannelRow, chat: ChatRow, address: CustomerAddress): void {
    const isNewId = this.remember(channel, chat.contact, address.userId);
    if (chat.contact.phone === null) this.givePhone(chat.contact, address.phone);
    this.setAddress(chat, {
      userId: isNewId ? address.userId : (chat.customer_user_id ?? address.userId),
      phone: isNewId ? (address.phone ?? chat.customer_phone) : (chat.customer_phone ?? address.phone),
    });
  }

  /** The customer keeps their chats through a new number or user id. */
  readdress(
    channel: ChannelRow,
    contact: ContactRow,
    previous: CustomerAddress,
    address: CustomerAddress,
  ): void {
    const { write } = this;
    const chats = [...write.channels.values()].flatMap(
      (one) => (one.kind === 'whatsapp' && this.chat(one, previous)) || [],
    );
    if (mayBeSamePhone(chats[0]?.customer_phone ?? previous.phone, contact.phone))
      this.givePhone(contact, address.phone);
    for (const chat of chats) this.setAddress(chat, address);
    this.remember(channel, contact, address.userId);

    const replaced_by = address.userId ?? address.phone;
    if (!previous.userId || !replaced_by) return;
    const id = identityKey(channel, previous.userId);
    this.successors.set(id, replaced_by);
    this.byIdentity.set(id, contact);
    saveIdentity(write, { id, contact_id: contact.id, replaced_by });
  }

  private chatsOf(contactId: string, channelId: string): Set<ChatRow> {
    const chats = this.chats.get(contactId + channelId) ?? new Set();
    this.chats.set(contactId + channelId, chats);
    return chats;
  }

  /** Clients see only the phone, and do not hold the many chats that a broadcast's statuses address. */
  private setAddress(chat: ChatRow, { userId, phone }: CustomerAddress): void {
    const quiet = phone === chat.customer_phone || chat.last_message_at === null;
    this.write.update(conversations, chat, { customer_user_id: userId, customer_phone: phone }, { quiet });
  }

  private remember(channel: ChannelRow, contact: ContactRow, userId: string | null): boolean {
    const id = userId && identityKey(channel, userId);
    if (!id || this.byIdentity.has(id)) return false;
    this.byIdentity.set(id, contact);
    saveIdentity(this.write, { id, contact_id: contact.id, replaced_by: null });
    return true;
  }

  /** A phone belongs to one contact, so one that another already has stays only on the chat. */
  private givePhone(contact: ContactRow, phone: string | null): void {
    if (!phone || this.byPhone.has(phoneKey(phone))) return;
    if (contact.phone) this.byPhone.delete(phoneKey(contact.phone));
    this.byPhone.set(phoneKey(phone), contact);
    this.write.update(contacts, contact, { phone });
  }
}

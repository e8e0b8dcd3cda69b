// Finds, or makes, the contact and chat for the customers named in a batch of provider events.
import type { Customer, CustomerAddress } from '../../adapters/messaging';
import { sql } from '../../core/database/reader';
import { defineJob } from '../../core/jobs/job';
import { phoneKey } from '../../core/schema/derived';
import type { ChannelRow, ContactRow } from '../../core/schema/rows';
import { contacts, identities } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { insertContact } from '../contacts/insertContact';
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
function identityKey(channel: ChannelRow, userId: string): string {
  return `${channel.workspace_id} ${channel.kind === 'whatsapp' ? 'whatsapp' : channel.external_id} ${userId}`;
}

export class Customers {
  private readonly byIdentity = new Map<string, ContactRow>();
  private readonly byPhone = new Map<string, ContactRow>();
  private readonly chats = new Map<string, ChatRow>();

  constructor(private readonly write: Write) {}

  /** One round trip for any number of customers, and a second if some of them have no chat. */
  async load(named: { channel: ChannelRow; address: CustomerAddress }[]): Promise<void> {
    if (named.length === 0) return;
    const { write } = this;
    const keys = named.flatMap(({ channel, address }) =>
      address.userId ? identityKey(channel, address.userId) : [],
    );
    const phones = named.flatMap(({ address }) => (address.phone ? phoneKey(address.phone) : []));
    const matching = sql`select contact_id, id as identity from contact_identities where id = any(${keys})
      union all
      select id, null from contacts where workspace_id = ${write.workspace.id} and phone_key = any(${phones})`;
    const [matches, chats] = await Promise.all([
      write.query<{ contact_id: string; identity: string | null }>(matching),
      selectChats(write, sql`contact_id = any(array(select contact_id from (${matching}) matching))`),
    ]);
    for (const chat of chats) this.chats.set(chat.contact_id + chat.channel_id, chat);
    const held = await write.load(contacts, new Set(matches.map((match) => match.contact_id)));
    for (const { contact_id, identity } of matches) {
      const contact = held.get(contact_id) as ContactRow;
      if (identity) this.byIdentity.set(identity, contact);
      if (contact.phone) this.byPhone.set(phoneKey(contact.phone), contact);
    }
  }

  contact(channel: ChannelRow, { userId, phone }: CustomerAddress): ContactRow | undefined {
    const identified = userId ? this.byIdentity.get(identityKey(channel, userId)) : undefined;
    return identified ?? (phone ? this.byPhone.get(phoneKey(phone)) : undefined);
  }

  chat(channel: ChannelRow, address: CustomerAddress): ChatRow | undefined {
    return this.chats.get((this.contact(channel, address)?.id ?? '') + channel.id);
  }

  /** Creates the contact and the chat if they are new, and records whatever was not yet known of them. */
  chatFor(channel: ChannelRow, customer: Customer, isGroup: boolean): ChatRow {
    const { write } = this;
    const name = customer.name ?? customer.handle;
    const standIn = isGroup ? 'WhatsApp group' : (customer.phone ?? UNNAMED[channel.kind]);
    const contact =
      this.contact(channel, customer) ??
      insertContact(write, { name: standIn, has_name: false, is_group: isGroup });
    if (name && !contact.has_name) write.update(contacts, contact, { name, has_name: true });
    write.update(contacts, contact, { handle: customer.handle ?? undefined });

    const known = this.chats.get(contact.id + channel.id);
    const chat = known ?? insertChat(write, contact, channel.id);
    this.chats.set(contact.id + channel.id, chat);
    this.link(channel, chat, customer);
    const providerHasName = isGroup || channel.kind !== 'whatsapp';
    if (!known && !contact.has_name && providerHasName) write.enqueue(lookUpNameJob, { chatId: chat.id });
    return chat;
  }

  /** Fills in the user id or phone that was missing. A late message under an old id changes nothing. */
  link(channel: ChannelRow, chat: ChatRow, address: CustomerAddress): void {
    const isNewId = this.remember(channel, chat.contact, address.userId);
    if (chat.contact.phone === null) this.givePhone(chat.contact, address.phone);
    const patch = {
      customer_user_id: isNewId ? address.userId : (chat.customer_user_id ?? address.userId),
      customer_phone: isNewId
        ? (address.phone ?? chat.customer_phone)
        : (chat.customer_phone ?? address.phone),
    };
    this.write.update(conversations, chat, patch, { quiet: true });
  }

  /** The customer keeps their chats through a new number or user id. */
  readdress(channel: ChannelRow, contact: ContactRow, address: CustomerAddress): void {
    this.remember(channel, contact, address.userId);
    this.givePhone(contact, address.phone);
    for (const { id, kind } of this.write.channels.values()) {
      const chat = kind === 'whatsapp' && this.chats.get(contact.id + id);
      const patch = { customer_user_id: address.userId, customer_phone: address.phone };
      if (chat) this.write.update(conversations, chat, patch, { quiet: true });
    }
  }

  private remember(channel: ChannelRow, contact: ContactRow, userId: string | null): boolean {
    const id = userId && identityKey(channel, userId);
    if (!id || this.byIdentity.has(id)) return false;
    this.byIdentity.set(id, contact);
    this.write.insert(identities, { id, contact_id: contact.id });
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

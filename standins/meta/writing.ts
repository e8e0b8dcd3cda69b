// A customer writes, or the business answers from Meta's own app: the message is kept and announced.
import { digitsOf, identify, newId } from './store';
import type { Account, Customer, CustomerContent, Group, Shown, StoredMedia } from './types';
import { announceOnNumber, announceOnPage, mediaUrl, seconds, type World, whatsappContact } from './world';

export interface WriteOptions {
  /** When it was written, in milliseconds. */
  at?: number;
  group?: Group;
  quotedId?: string;
}

export interface Written {
  /** The provider's id for the message. */
  id: string;
  /** The webhook's HTTP status, or 0 if nothing is subscribed or listening. */
  status: number;
}

async function shownOf(world: World, content: CustomerContent): Promise<Shown> {
  const { kind } = content;
  switch (content.kind) {
    case 'text':
      return { kind, body: content.body };
    case 'choice':
      return { kind, body: content.title };
    case 'location':
      return { kind, body: content.name ?? `${content.latitude}, ${content.longitude}` };
    case 'contact':
      return { kind, body: `${content.name}\n${content.phone}` };
    case 'reaction':
      return { kind, body: content.emoji ?? '' };
    case 'raw':
      return { kind, body: '' };
    default:
      return {
        kind,
        body: content.caption ?? '',
        media: await world.store.addMedia(content, [content.bytes]),
      };
  }
}

function whatsappFields(content: CustomerContent, media: StoredMedia | undefined): object {
  const typed = (type: string, part: unknown): object => ({ type, [type]: part });
  switch (content.kind) {
    case 'text':
      return typed('text', { body: content.body });
    case 'choice':
      return typed('interactive', typed('button_reply', { id: content.id, title: content.title }));
    case 'location':
      return typed('location', { ...content, kind: undefined });
    case 'contact':
      return typed('contacts', [
        { name: { formatted_name: content.name }, phones: [{ phone: content.phone }] },
      ]);
    case 'reaction':
      return typed('reaction', { message_id: content.targetId, emoji: content.emoji });
    case 'raw':
      return content.fields;
    default: {
      const { kind, mimeType, caption, filename } = content;
      return typed(kind, {
        id: media?.id,
        mime_type: mimeType,
        caption,
        ...(kind === 'document' && { filename }),
      });
    }
  }
}

function messengerFields(world: World, content: CustomerContent, { body, media }: Shown): object {
  if (content.kind === 'raw') return content.fields;
  if (content.kind === 'choice') return { text: body, quick_reply: { payload: content.id } };
  if (!media) return { text: body };
  const type = content.kind === 'document' ? 'file' : content.kind;
  return {
    text: body || undefined,
    attachments: [{ type, payload: { url: mediaUrl(world, media, 'open') } }],
  };
}

export async function writeAsCustomer(
  world: World,
  account: Account,
  person: Customer,
  content: CustomerContent,
  { at = world.now(), group, quotedId }: WriteOptions,
): Promise<Written> {
  const customer = identify(account, person);
  const chat = world.store.chatWith(account, person, group);
  const shown = await shownOf(world, content);
  const senderName = group && customer.name;
  const { id } = world.store.addMessage(chat, {
    ...shown,
    quotedId,
    senderName,
    from: 'customer',
    at,
    status: 'delivered',
  });
  if (content.kind !== 'reaction') chat.lastInboundAt = Math.max(chat.lastInboundAt, at);

  if (account.kind === 'whatsapp') {
    const message = {
      from: customer.phone,
      from_user_id: customer.userId,
      id,
      timestamp: seconds(at),
      group_id: group?.id,
      context: quotedId && { id: quotedId },
      ...whatsappFields(content, shown.media),
    };
    const value = { contacts: [whatsappContact(customer)], messages: [message] };
    return { id, status: await announceOnNumber(world, account, 'messages', value) };
  }
  const event =
    content.kind === 'reaction'
      ? {
          reaction: {
            mid: content.targetId,
            action: content.emoji ? 'react' : 'unreact',
            emoji: content.emoji,
          },
        }
      : {
          message: {
            mid: id,
            reply_to: quotedId && { mid: quotedId },
            ...messengerFields(world, content, shown),
          },
        };
  return { id, status: await announceOnPage(world, chat, 'customer', { timestamp: at, ...event }) };
}

export async function writeFromBusinessApp(
  world: World,
  account: Account,
  person: Customer,
  body: string,
  at: number,
): Promise<Written> {
  const chat = world.store.chatWith(account, person);
  const { id } = world.store.addMessage(chat, { kind: 'text', body, from: 'business', at, status: 'sent' });
  if (account.kind !== 'whatsapp') {
    const message = { mid: id, is_echo: true, text: body };
    return { id, status: await announceOnPage(world, chat, 'business', { timestamp: at, message }) };
  }
  const echo = {
    from: digitsOf(account.address),
    to: chat.customer.phone,
    to_user_id: chat.customer.userId,
    id,
    timestamp: seconds(at),
    type: 'text',
    text: { body },
  };
  return {
    id,
    status: await announceOnNumber(world, account, 'smb_message_echoes', { message_echoes: [echo] }),
  };
}

/** A customer rings a WhatsApp number. With no `duration`, in seconds, nobody answers. */
export async function callAsCustomer(
  world: World,
  account: Account,
  person: Customer,
  duration: number | undefined,
): Promise<void> {
  const chat = world.store.chatWith(account, person);
  chat.lastInboundAt = world.now();
  const { phone: from, userId: from_user_id } = chat.customer;
  const call = { id: `wacid.${newId()}`, from, from_user_id, direction: 'USER_INITIATED' };
  for (const stage of [{ event: 'connect' }, { event: 'terminate', duration }]) {
    const calls = [{ ...call, ...stage, timestamp: seconds(world.now()) }];
    await announceOnNumber(world, account, 'calls', { contacts: [whatsappContact(chat.customer)], calls });
  }
}

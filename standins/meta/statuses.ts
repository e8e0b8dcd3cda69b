// What becomes of a business's message once Meta has accepted it.
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Chat, DeliveryStatus, PhoneMessage, Shown } from './types';
import { announceOnNumber, announceOnPage, seconds, type World, whatsappContact } from './world';

const PROGRESS = ['accepted', 'sent', 'delivered', 'read', 'failed'];

function announceWhatsApp(
  world: World,
  chat: Chat,
  message: PhoneMessage,
  status: string,
  code: number,
): Promise<number> {
  const recipient = chat.group
    ? { recipient_type: 'group', recipient_id: chat.id }
    : { recipient_id: chat.customer.phone, recipient_user_id: chat.customer.userId };
  const report = {
    id: message.id,
    status,
    timestamp: seconds(world.now()),
    biz_opaque_callback_data: message.reference,
    ...recipient,
    ...(status === 'failed' && { errors: [{ code, title: 'Message failed', message: 'Message failed' }] }),
  };
  return announceOnNumber(world, world.store.account({ id: chat.accountId }), 'messages', {
    ...(status !== 'failed' && { contacts: [whatsappContact(chat.customer)] }),
    statuses: [report],
  });
}

/** Resolves to the webhook's HTTP status, or to 0 where the channel has no such report. */
export async function reportStatus(
  world: World,
  messageId: string,
  status: DeliveryStatus,
  code = 131026,
): Promise<number> {
  const found = world.store.messages.get(messageId);
  if (!found) throw new Error(`The stand-in has no message ${messageId}`);
  const { chat, message } = found;
  if (PROGRESS.indexOf(status) > PROGRESS.indexOf(message.status)) message.status = status;
  world.store.changed();

  const { kind } = world.store.account({ id: chat.accountId });
  if (kind === 'whatsapp') return announceWhatsApp(world, chat, message, status, code);
  const timestamp = world.now();
  if (status === 'sent') {
    const echo = {
      mid: message.id,
      is_echo: true,
      text: message.body || undefined,
      metadata: message.reference,
    };
    return announceOnPage(world, chat, 'business', { timestamp: message.at, message: echo });
  }
  if (status === 'read') {
    const read = kind === 'facebook' ? { watermark: timestamp } : { mid: message.id };
    return announceOnPage(world, chat, 'customer', { timestamp, read });
  }
  if (status === 'failed' || kind === 'instagram') return 0;
  return announceOnPage(world, chat, 'customer', {
    timestamp,
    delivery: { mids: [message.id], watermark: message.at },
  });
}

export function acceptFromBusiness(
  world: World,
  chat: Chat,
  shown: Shown,
  reference: string | undefined,
): PhoneMessage {
  const message = world.store.addMessage(chat, {
    ...shown,
    from: 'business',
    at: world.now(),
    status: 'accepted',
    reference,
  });
  if (world.settings.autoStatuses) {
    world.webhooks.track(
      nextTurn()
        .then(() => reportStatus(world, message.id, 'sent'))
        .then(() => reportStatus(world, message.id, 'delivered')),
    );
  }
  return message;
}

/** The customer looks at the chat. */
export async function readChat(world: World, chat: Chat): Promise<void> {
  const unread = chat.messages.filter(
    ({ from, status }) => from === 'business' && status !== 'read' && status !== 'failed',
  );
  await Promise.all(unread.map(({ id }) => reportStatus(world, id, 'read')));
}

/** The business's read mark covers every earlier message too. */
export function markCustomerRead(world: World, chat: Chat, upTo?: PhoneMessage): void {
  for (const message of chat.messages) {
    if (message.from === 'customer') message.status = 'read';
    if (message === upTo) break;
  }
  world.store.changed();
}

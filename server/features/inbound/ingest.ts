// Applies a batch of provider events, in arrival order, each seeing the earlier ones. Repeats change nothing.
import type { Customer, CustomerAddress, ProviderEvent } from '../../adapters/messaging';
import { iso } from '../../core/clock';
import { sql } from '../../core/database/reader';
import type { ChannelRow, MessageRow } from '../../core/schema/rows';
import { channels, messages } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { Batch } from '../../core/writes/writeQueue';
import type { ChatRow } from '../conversations/chatRow';
import { heldChat } from '../conversations/chats';
import { insertMessage, updateMessage } from '../conversations/messageRows';
import { applyAccountEvent } from '../providers/health';
import { hasStopped, recordChoices } from '../sending/consent';
import { addressOf } from '../sending/deliver';
import { reportDelivery } from '../sending/delivery';
import { applyTemplateReview } from '../templates/review';
import { amend, applyWatermark } from './amend';
import { Customers } from './customers';
import { KnownMessages } from './knownMessages';
import { followProfileName } from './profileName';
import { eventPosition, eventTime, type MessageEvent, storeMessage } from './receive';

export interface ChannelEvent {
  channelId: string;
  event: ProviderEvent;
}

interface Ingest {
  write: Write;
  channel: ChannelRow;
  customers: Customers;
  known: KnownMessages;
}

/** Saving the time with every webhook would make other processes reload the roster as often. */
const LAST_EVENT_PRECISION_MS = 30_000;

/** A group's chat is with the group, whichever member wrote. */
function counterpart({ groupId, groupName = null, customer }: MessageEvent): Customer {
  return groupId ? { userId: groupId, phone: null, name: groupName, handle: null } : customer;
}

function addressesIn(event: ProviderEvent): CustomerAddress[] {
  if (event.type === 'message') return [counterpart(event)];
  if (event.type === 'identity') return [event.previous, event.current];
  return event.type === 'marketing' || event.type === 'watermark' ? [event.customer] : [];
}

/** A status can tell the user id of someone whom we know only by phone. */
function addressLearntFrom(
  event: ProviderEvent,
  known: KnownMessages,
  { id, kind }: ChannelRow,
  write: Write,
): CustomerAddress[] {
  if (event.type !== 'status' || kind !== 'whatsapp' || !event.customer?.userId) return [];
  const message = known.get(id, event.externalId) ?? known.referencedBy(id, event);
  return message && heldChat(write, message.conversation_id).customer_user_id === null
    ? [event.customer]
    : [];
}

/** Instagram's echo of our own send carries no reference, and can arrive before the call's answer. */
async function sendInFlight(
  write: Write,
  chat: ChatRow,
  { content }: MessageEvent,
): Promise<MessageRow | undefined> {
  const unconfirmed = await write.select(
    messages,
    sql`conversation_id = ${chat.id} and started_at is not null and external_id is null
      and (status = 'queued' or meta ->> 'failure' = 'uncertain') order by position desc`,
  );
  return unconfirmed.find((message) =>
    message.kind === 'text' ? message.body === content.body : message.status === 'queued',
  );
}

function learnExternalId({ write, known }: Ingest, message: MessageRow, externalId: string): void {
  if (message.external_id !== null) return;
  known.add(
    updateMessage(write, heldChat(write, message.conversation_id), message, { external_id: externalId }),
  );
}

async function applyMessage(ingest: Ingest, event: MessageEvent): Promise<void> {
  const { write, channel, customers, known } = ingest;
  if (known.get(channel.id, event.externalId) || known.isErased(channel.id, event.externalId)) return;
  const chat = customers.chatFor(channel, counterpart(event), event.groupId !== null);
  if (event.direction === 'in') followProfileName(write, chat, counterpart(event), eventTime(write, event));
  const mayBeOurs = event.direction === 'out' && channel.kind !== 'whatsapp';
  const ours = mayBeOurs
    ? (known.referencedBy(channel.id, event) ?? (await sendInFlight(write, chat, event)))
    : undefined;
  if (ours) {
    learnExternalId(ingest, ours, event.externalId);
    reportDelivery(write, chat, ours, 'sent');
  }
  const message =
    ours ?? storeMessage(write, chat, event, known.get(channel.id, event.content.quotedExternalId));
  known.add(message);
  for (const early of known.unpark(channel.id, event.externalId)) await amend(write, message, early);
}

async function applyStatus(ingest: Ingest, event: Extract<ProviderEvent, { type: 'status' }>): Promise<void> {
  const { write, channel, customers, known } = ingest;
  const message = known.get(channel.id, event.externalId) ?? known.referencedBy(channel.id, event);
  if (!message) {
    if (event.reference === null) known.park(channel.id, event.externalId, event);
    return;
  }
  learnExternalId(ingest, message, event.externalId);
  await amend(write, message, event);
  const chat = heldChat(write, message.conversation_id);
  if (event.customer?.userId && channel.kind === 'whatsapp' && chat.customer_user_id === null) {
    customers.link(channel, chat, event.customer);
  }
}

async function applyIdentity(
  { write, channel, customers, known }: Ingest,
  event: Extract<ProviderEvent, { type: 'identity' }>,
): Promise<void> {
  if (known.get(channel.id, event.externalId)) return;
  const contact = customers.contact(channel, event.previous);
  const chat = customers.chat(channel, event.previous);
  // The number is asked, since its contact may have been erased or given another.
  const stopped = await hasStopped(write, chat ? [event.previous, addressOf(chat)] : [event.previous]);
  if (contact) customers.readdress(channel, contact, event.previous, event.current);
  if (stopped)
    await recordChoices(write, [{ contact, address: event.current, stopped, at: eventTime(write, event) }]);
  if (!chat) return;
  const notice = insertMessage(write, chat, {
    direction: 'in',
    kind: 'notice',
    body: event.notice,
    status: 'delivered',
    external_id: event.externalId,
    position: eventPosition(write, chat, event),
    created_at: eventTime(write, event),
  });
  known.add(notice);
}

async function apply(ingest: Ingest, event: ProviderEvent): Promise<void> {
  const { write, channel, customers, known } = ingest;
  switch (event.type) {
    case 'message':
      return applyMessage(ingest, event);
    case 'status':
      return applyStatus(ingest, event);
    case 'identity':
      return applyIdentity(ingest, event);
    case 'template':
      return applyTemplateReview(write, channel.id, event);
    case 'account':
      return applyAccountEvent(write, channel, event);
    case 'watermark': {
      const chat = customers.chat(channel, event.customer);
      return chat && applyWatermark(write, chat, event);
    }
    case 'marketing': {
      const contact = customers.contact(channel, event.customer);
      const { customer: address, stopped } = event;
      return recordChoices(write, [{ contact, address, stopped, at: eventTime(write, event) }]);
    }
    default: {
      const message = known.get(channel.id, event.targetId);
      return message ? amend(write, message, event) : known.park(channel.id, event.targetId, event);
    }
  }
}

function noteActivity(write: Write, channel: ChannelRow): void {
  const stale = iso(write.now - LAST_EVENT_PRECISION_MS);
  const saved = channel.last_event_at ?? '';
  if (saved > stale && saved >= (channel.last_bad_signature_at ?? '')) return;
  write.update(channels, channel, { last_event_at: write.nowIso }, { quiet: true });
}

export const ingestEvents: Batch<ChannelEvent, void> = async (write, inputs) => {
  const items = inputs.flatMap(({ channelId, event }) => {
    const channel = write.channels.get(channelId);
    return channel ? { channel, event } : [];
  });
  const known = new KnownMessages(write);
  const customers = new Customers(write);
  const loadCustomers = (
    named: (event: ProviderEvent, channel: ChannelRow) => CustomerAddress[],
  ): Promise<void> =>
    customers.load(
      items.flatMap(({ channel, event }) => named(event, channel).map((address) => ({ channel, address }))),
    );
  await Promise.all([known.load(items.map((item) => item.event)), loadCustomers(addressesIn)]);
  await loadCustomers((event, channel) => addressLearntFrom(event, known, channel, write));
  for (const { channel, event } of items) {
    noteActivity(write, channel);
    await apply({ write, channel, customers, known }, event);
  }
  return inputs.map(() => undefined);
};

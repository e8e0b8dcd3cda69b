// Hands one queued message to the provider, at most once. It is marked started first, and if the outcome is
// then unknown it waits for the provider's status and is never sent again by itself.
import { DAY, fillParts, fillTemplate, HOUR, isWindowOpen, MINUTE } from '@team-inbox/contract';
import { type AcceptedMessage, type CustomerAddress, ProviderError } from '../../adapters/messaging';
import { later } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { defineJob, type Job } from '../../core/jobs/job';
import type { ChannelRow, MessageRow, TemplateRow } from '../../core/schema/rows';
import { messages, parkedEvents, templates } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { Batch } from '../../core/writes/writeQueue';
import type { ChatRow } from '../conversations/chatRow';
import { heldChat, loadChats } from '../conversations/chats';
import { updateMessage } from '../conversations/messageRows';
import { noteChannelWorks, providerAccount } from '../providers/account';
import { failMessage, MAY_HAVE_BEEN_SENT, referenceOf, reportDelivery, WINDOW_CLOSED } from './delivery';
import { outgoingContent } from './outgoingContent';
import { MAX_PROVIDER_CALLS, type SendOrder } from './queue';
import { putBack, setbacks } from './setbacks';

const STATUS_WAIT_MS = 2 * MINUTE;
/** The provider usually decides on a held message within an hour. */
const HELD_WAIT_MS = DAY;

const TOO_LATE = {
  failure: 'rejected',
  message: 'This was not sent, because it would have gone over an hour late. Retry if it still holds.',
} as const;

const TEMPLATE_CHANGED = {
  failure: 'template',
  message: 'The template’s text has changed since this was written. Send the template anew.',
} as const;

const RESTORED = {
  failure: 'uncertain',
  message: 'This came back with a backup, and may have been sent or cancelled since. Check before retrying.',
} as const;

export const giveUpJob = defineJob<SendOrder>('give_up_on_send', { maxAttempts: 300 });

interface StartedSend {
  message: MessageRow;
  chat: ChatRow;
  channel: ChannelRow;
  template: TemplateRow | undefined;
  quotedExternalId: string | null;
}

type Outcome = SendOrder & { result: AcceptedMessage | ProviderError; mayRetry: boolean };

export function addressOf(chat: ChatRow): CustomerAddress {
  const { customer_user_id: userId, customer_phone: phone } = chat;
  return { userId, phone: userId || phone ? phone : chat.contact.phone };
}

/** Each order's message, or undefined where it has been erased or retried since. */
async function loadOrdered(write: Write, orders: SendOrder[]): Promise<(MessageRow | undefined)[]> {
  const held = await write.load(
    messages,
    orders.map((order) => order.messageId),
  );
  const ordered = orders.map(({ messageId, resends }) =>
    held.get(messageId)?.resends === resends ? held.get(messageId) : undefined,
  );
  await loadChats(
    write,
    ordered.flatMap((message) => message?.conversation_id ?? []),
  );
  return ordered;
}

function awaitStatus(write: Write, message: MessageRow, trouble?: string): void {
  const order = { messageId: message.id, resends: message.resends };
  const isHeld = message.external_id !== null;
  write.enqueue(giveUpJob, order, { at: write.now + (isHeld ? HELD_WAIT_MS : STATUS_WAIT_MS) });
  setbacks(write).set(message, { kind: 'unconfirmed', trouble });
}

/** A retry renews `created_at`, so it counts from then. */
function isLate({ send_at, created_at }: MessageRow, now: number): boolean {
  return now - Date.parse(later(send_at, created_at)) > HOUR;
}

function isReworded({ body, meta }: MessageRow, template: TemplateRow | undefined): boolean {
  if (!template || !meta.template) return false;
  const { variables } = meta.template;
  const now = fillParts(template, variables);
  const written = { ...now, ...meta.template };
  return (
    fillTemplate(template.body, variables) !== body ||
    written.header !== now.header ||
    written.footer !== now.footer
  );
}

function start(write: Write, message: MessageRow | undefined): StartedSend | null {
  const channel = write.channels.get(message?.channel_id ?? '');
  if (message?.status !== 'queued' || !channel) return null;
  const chat = heldChat(write, message.conversation_id);
  if (write.isHidden(chat)) return null;
  if (message.started_at !== null) {
    awaitStatus(write, message);
    return null;
  }
  if (message.kind !== 'template' && !isWindowOpen(chat.last_inbound_at, write.now)) {
    failMessage(write, chat, message, WINDOW_CLOSED);
    return null;
  }
  if (message.meta.source === 'broadcast' && (chat.contact.marketing_stopped || !chat.contact.opted_in)) {
    updateMessage(write, chat, message, { status: 'cancelled' });
    return null;
  }
  if (isLate(message, write.now)) {
    if (message.meta.source === 'broadcast') putBack(write, chat, message);
    else failMessage(write, chat, message, TOO_LATE);
    return null;
  }
  const template = write.peek(templates, message.meta.template?.id ?? '');
  if (isReworded(message, template)) {
    failMessage(write, chat, message, TEMPLATE_CHANGED);
    return null;
  }
  write.update(messages, message, { started_at: write.nowIso }, { quiet: true });
  const quotedExternalId = write.peek(messages, message.meta.reply_to_id ?? '')?.external_id ?? null;
  return { message, chat, channel: { ...channel }, template, quotedExternalId };
}

const startSends: Batch<SendOrder, StartedSend | null> = async (write, orders) => {
  const ordered = await loadOrdered(write, orders);
  await write.load(
    templates,
    ordered.flatMap((message) => message?.meta.template?.id ?? []),
  );
  await write.load(
    messages,
    ordered.flatMap((message) => message?.meta.reply_to_id ?? []),
  );
  return ordered.map((message) => start(write, message));
};

/** Yields whether each send should be tried again. */
const finishSends: Batch<Outcome, boolean> = async (write, outcomes) => {
  const ordered = await loadOrdered(write, outcomes);
  const externalIds = outcomes.flatMap(({ result }) =>
    result instanceof ProviderError ? [] : result.externalId,
  );
  const early = await write.select(
    parkedEvents,
    sql`external_id = any(${externalIds}) and event is not null order by id`,
  );

  return outcomes.map(({ result, mayRetry }, index) => {
    const message = ordered[index];
    if (!message) return false;
    const chat = heldChat(write, message.conversation_id);
    if (!(result instanceof ProviderError)) {
      updateMessage(write, chat, message, { external_id: result.externalId });
      if (result.isHeld) awaitStatus(write, message);
      else reportDelivery(write, chat, message, 'sent');
      if (message.status !== 'failed') noteChannelWorks(write, chat.channel_id);
      for (const parked of early.filter(
        (row) => row.external_id === result.externalId && row.channel_id === chat.channel_id,
      )) {
        if (parked.event?.type === 'status')
          reportDelivery(write, chat, message, parked.event.status, parked.event.error);
        write.delete(parkedEvents, parked);
      }
      return false;
    }
    // A status has overtaken the call's answer, and it knows better.
    if (message.status !== 'queued') return false;
    if (result.failure === 'retry' && message.meta.source === 'broadcast') {
      putBack(write, chat, message, result.message);
      return false;
    }
    const retries = result.failure === 'retry' && mayRetry;
    if (retries) write.update(messages, message, { started_at: null }, { quiet: true });
    else if (result.failure === 'uncertain') awaitStatus(write, message, result.message);
    else failMessage(write, chat, message, result);
    return retries;
  });
};

async function callProvider(context: Context, send: StartedSend): Promise<AcceptedMessage | ProviderError> {
  const { message, chat, channel, template, quotedExternalId } = send;
  try {
    return await context.adapters.messaging[channel.kind].send(providerAccount(context.secrets, channel), {
      to: addressOf(chat),
      isGroup: chat.is_group,
      content: outgoingContent(context, message, template),
      quotedExternalId,
      reference: referenceOf(message),
    });
  } catch (error) {
    if (error instanceof ProviderError) return error;
    throw error;
  }
}

export async function deliver(
  context: Context,
  { workspaceId, payload, attempt }: Job<SendOrder>,
): Promise<void> {
  const started = await context.writes.batch(workspaceId, startSends, payload);
  if (!started) return;
  const result = await callProvider(context, started);
  const outcome = { ...payload, result, mayRetry: attempt < MAX_PROVIDER_CALLS };
  // Throwing keeps the job, and so holds back the chat's later messages until this one has gone.
  if (await context.writes.batch(workspaceId, finishSends, outcome)) throw result;
}

/** Only a restore gives up on a message that is still scheduled. */
export const giveUpOnSends: Batch<SendOrder, void> = async (write, orders) =>
  (await loadOrdered(write, orders)).map((message) => {
    if (message?.status !== 'queued' && message?.status !== 'scheduled') return undefined;
    const reason = message.status === 'queued' ? MAY_HAVE_BEEN_SENT : RESTORED;
    return failMessage(write, heldChat(write, message.conversation_id), message, reason);
  });

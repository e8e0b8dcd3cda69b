// The one gate before the provider. Replies, schedules, bots and broadcasts all leave through `queueMessage`.
import { defineJob } from '../../core/jobs/job';
import type { MessageRow } from '../../core/schema/rows';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import { insertMessage, updateMessage } from '../conversations/messageRows';
import { nextPosition } from '../conversations/nextPosition';

export interface SendOrder {
  messageId: string;
  /** The job is void once the message has been retried since. */
  resends: number;
}

/** The provider is called this often at most. The tries beyond it are for a database that was down. */
export const MAX_PROVIDER_CALLS = 7;
const maxAttempts = 300;

export const sendJob = defineJob<SendOrder>('send', { concurrency: 32, maxAttempts });
/** A kind of its own, outside the chat's lane, so that no reply ever waits for a broadcast. */
export const broadcastSendJob = defineJob<SendOrder>('send_broadcast', { concurrency: 500, maxAttempts });
export const releaseScheduledJob = defineJob<{ messageId: string }>('release_scheduled', {
  concurrency: 32,
  maxAttempts,
});

export type Outgoing = Pick<MessageRow, 'kind' | 'body'> &
  Partial<Pick<MessageRow, 'id' | 'client_id' | 'author_id' | 'meta' | 'media_url' | 'send_at'>>;

function enqueueSend(write: Write, chat: ChatRow, message: MessageRow): MessageRow {
  const order = { messageId: message.id, resends: message.resends };
  if (message.meta.source === 'broadcast') write.enqueue(broadcastSendJob, order);
  else write.enqueue(sendJob, order, { lane: chat.id });
  if (message.author_id) applyEvent(write, chat, { type: 'replied', message });
  return message;
}

/** The caller has checked the content. The window is checked again when the message goes out. */
export function queueMessage(write: Write, chat: ChatRow, outgoing: Outgoing): MessageRow {
  if (!outgoing.send_at) {
    return enqueueSend(
      write,
      chat,
      insertMessage(write, chat, { ...outgoing, direction: 'out', status: 'queued' }),
    );
  }
  const at = Date.parse(outgoing.send_at);
  const message = insertMessage(write, chat, { ...outgoing, direction: 'out', status: 'scheduled' });
  write.enqueue(releaseScheduledJob, { messageId: message.id }, { at });
  return message;
}

/** A scheduled message that is due, or a failed one retried. It moves to where the customer will see it. */
export function queueAgain(
  write: Write,
  chat: ChatRow,
  message: MessageRow,
  patch: Partial<MessageRow> = {},
): MessageRow {
  updateMessage(write, chat, message, {
    ...patch,
    status: 'queued',
    reached: 'queued',
    position: nextPosition(write, chat),
  });
  return enqueueSend(write, chat, message);
}

// Moves an outgoing message's state on the provider's word, and keeps the customer's wait true to it.
import { advanceDelivery, type ReportedStatus } from '@team-inbox/contract';
import type { FailureClass } from '../../adapters/messaging';
import type { MessageRow } from '../../core/schema/rows';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import { updateMessage } from '../conversations/messageRows';
import { noteChannelFailure } from '../providers/account';

interface Failure {
  failure: FailureClass;
  message: string;
}

const UNEXPLAINED: Failure = { failure: 'rejected', message: 'The provider could not deliver this message.' };

export const WINDOW_CLOSED: Failure = {
  failure: 'window_closed',
  message: 'More than 24 hours have passed since the customer last wrote.',
};

export const MAY_HAVE_BEEN_SENT: Failure = {
  failure: 'uncertain',
  message: 'The provider did not confirm this message, so it may have been sent. Check before retrying.',
};

/** What a send carries so that its statuses can be matched. Each retry has its own. */
export function referenceOf(message: MessageRow): string {
  return message.resends === 0 ? message.id : `${message.id}:${message.resends}`;
}

export function failMessage(write: Write, chat: ChatRow, message: MessageRow, error: Failure): void {
  if (message.status === 'failed' && message.meta.failure !== 'uncertain') return;
  const failure = error.failure === 'retry' ? 'rejected' : error.failure;
  updateMessage(write, chat, message, {
    status: 'failed',
    error: error.message,
    meta: { ...message.meta, failure },
  });
  if (message.author_id || message.meta.source === 'provider_app')
    applyEvent(write, chat, { type: 'replyFailed', message });
  noteChannelFailure(write, chat.channel_id, error);
}

export function reportDelivery(
  write: Write,
  chat: ChatRow,
  message: MessageRow,
  reported: ReportedStatus,
  error: Failure | null = null,
): void {
  if (message.direction !== 'out' || message.status === 'cancelled' || message.status === 'scheduled') return;
  if (reported === 'failed') {
    failMessage(write, chat, message, error ?? UNEXPLAINED);
    return;
  }
  // "May have been sent" is only our doubt, which any word from the provider ends.
  const { failure, ...meta } = message.meta;
  const current = failure === 'uncertain' ? { status: message.reached, reached: message.reached } : message;
  const next = advanceDelivery(current, reported);
  const recovered = message.status === 'failed' && next.status !== 'failed';
  updateMessage(write, chat, message, recovered ? { ...next, error: null, meta } : next);
  if (recovered && message.author_id) applyEvent(write, chat, { type: 'replied', message });
}

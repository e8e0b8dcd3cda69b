// What became of sends that neither left nor failed in this write. A broadcast sets its pace by them.
import type { MessageRow } from '../../core/schema/rows';
import { perWrite, type Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { updateMessage } from '../conversations/messageRows';

export interface Setback {
  /** A message that is put back surely did not leave. An unconfirmed one waits for the provider's status. */
  kind: 'put_back' | 'unconfirmed';
  /** What the provider said, if it was in trouble. */
  trouble?: string;
}

export const setbacks = perWrite(() => new Map<MessageRow, Setback>());

/** Returns a message to its broadcast, which decides when to try again. */
export function putBack(write: Write, chat: ChatRow, message: MessageRow, trouble?: string): void {
  updateMessage(write, chat, message, { status: 'cancelled', started_at: null });
  setbacks(write).set(message, { kind: 'put_back', trouble });
}

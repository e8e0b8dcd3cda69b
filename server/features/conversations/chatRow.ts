// A chat as the server holds it.
import type { Conversation } from '@team-inbox/contract';
import { conflict } from '../../core/errors';
import type { ContactRow, InWorkspace } from '../../core/schema/rows';
import type { Alarm, ChatState } from './lifecycle/state';

/** A chat has at most one alert in each of these. `call` is the one that asks someone to answer it. */
export type AlertSlot = 'call' | Alarm | 'moved_away' | 'summary';

export interface ChatRow extends Conversation, ChatState, InWorkspace {
  contact: ContactRow;
  customer_user_id: string | null;
  /** The newest customer message for which no read mark has gone out. */
  unmarked_external_id: string | null;
  /** The chat's `seq` when the customer last wrote. */
  inbound_seq: number;
  /** When the thread last gained a row. */
  thread_end: string | null;
  away_sent_at: string | null;
  /** The alerts about several chats that count this one. */
  group_alerts: Partial<Record<AlertSlot, string[]>> | null;
}

/** `seenSeq` is the `seq` of the chat as someone last saw it. */
export function hasWrittenSince(chat: ChatRow, seenSeq: number = chat.seq): boolean {
  return chat.inbound_seq > seenSeq;
}

/** For a request that would put away a message which its caller has not seen. */
export function refuseIfWrittenSince(chat: ChatRow, seenSeq: number | undefined): void {
  if (hasWrittenSince(chat, seenSeq))
    throw conflict('customer_wrote', `${chat.contact.name} has written again. Read that first.`);
}

// What handing a chat on means for its wait.
import type { Conversation } from '../records/conversations';
import { isWindowOpen } from './sending';

/** Where a hand-over's "Needs a reply" switch starts. */
export function handOverNeedsReply(
  chat: Pick<Conversation, 'last_inbound_at'>,
  note: string | null | undefined,
  now: number,
): boolean {
  return Boolean(note) || isWindowOpen(chat.last_inbound_at, now);
}

/** Their reply neither ends the wait nor takes the chat back. */
export function hasHandedOver(
  chat: Pick<Conversation, 'handed_over_by' | 'assignee_id'>,
  memberId: string,
): boolean {
  return chat.assignee_id !== memberId && chat.handed_over_by.includes(memberId);
}

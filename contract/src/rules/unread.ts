// Which messages are unread. A position is "time-arrival", and one that arrives late sorts among older ones.
import type { Message } from '../records/messages';

export function arrivalOf(position: string): string {
  return position.slice(position.indexOf('-') + 1);
}

/** A chat's `unread_from` once another message has arrived: the earliest time, with the first arrival. */
export function unreadFromWith(from: string | null, position: string): string {
  if (from === null) return position;
  return position < from ? position.slice(0, position.indexOf('-') + 1) + arrivalOf(from) : from;
}

export function isFromCustomer({ direction, kind }: Pick<Message, 'direction' | 'kind'>): boolean {
  return direction === 'in' && kind !== 'notice';
}

// A notification's title. The server words it, because a push to a closed app must be ready to show.
import type { MessageKind } from '@team-inbox/contract';
import type { MessageRow } from '../../core/schema/rows';
import { excerpt } from '../conversations/messageRows';

const KIND_NAMES: Record<MessageKind, string> = {
  text: 'Message',
  image: 'Photo',
  video: 'Video',
  audio: 'Audio',
  document: 'Document',
  sticker: 'Sticker',
  location: 'Location',
  contact: 'Contact card',
  template: 'Template',
  order: 'Order',
  form: 'Form answer',
  unsupported: 'A message that cannot be shown here',
  notice: 'Notice',
};

export function previewOf(message: MessageRow): string {
  return message.meta.deleted
    ? 'This message was deleted'
    : excerpt(message.body) || KIND_NAMES[message.kind];
}

export function chats(count: number): string {
  return count === 1 ? '1 chat' : `${count} chats`;
}

/** `what` is a customer's name or a number of chats; `by` is null for the system. */
export const TITLES = {
  assigned: (what: string, by: string | null): string =>
    by ? `${by} assigned ${what} to you` : `Assigned to you: ${what}`,
  movedAway: (what: string, by: string | null, to: string | null): string => {
    const where = to ? `to ${to}` : 'from you';
    if (by !== null && by === to) return `${by} took over ${what}`;
    return by ? `${by} moved ${what} ${where}` : `Moved ${where}: ${what}`;
  },
  backInQueue: (what: string): string => `Back in the queue: ${what}`,
  handoff: (customer: string): string => `${customer} needs a person`,
  unanswered: (customer: string): string => `${customer} is still waiting for a reply`,
  mention: (customer: string, by: string): string => `${by} mentioned you in the chat with ${customer}`,
  sendFailed: (customer: string): string => `Your message to ${customer} was not sent`,
  summary: (waiting: number): string =>
    `Welcome back: ${chats(waiting)} of yours ${waiting === 1 ? 'needs' : 'need'} a reply`,
  test: 'Notifications are working',
};

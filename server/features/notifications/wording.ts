// A notification's title. The server words it, because a push to a closed app must be ready to show.
import {
  departmentOf,
  MESSAGE_KIND_NAMES,
  type MessageKind,
  type NotificationKind,
} from '@team-inbox/contract';
import type { NotificationRow } from '../../core/schema/rows';
import type { Write } from '../../core/writes/write';
import { excerpt } from '../conversations/messageRows';

export function previewOf({
  kind,
  body,
  deleted,
}: {
  kind: MessageKind;
  body: string;
  deleted?: boolean;
}): string {
  return deleted ? 'This message was deleted' : excerpt(body) || MESSAGE_KIND_NAMES[kind];
}

export function chats(count: number): string {
  return count === 1 ? '1 chat' : `${count} chats`;
}

interface Names {
  /** A customer's name, or a number of chats. */
  what: string;
  count: number;
  by: string | undefined;
  about: string | undefined;
  department: string | undefined;
}

function movedAway({ what, by, about }: Names): string {
  const where = about ? `from you to ${about}` : 'from you to the queue';
  if (by && by === about) return `${by} took over ${what}`;
  return by ? `${by} moved ${what} ${where}` : `Moved ${where}: ${what}`;
}

/** What an alert that follows from a chat's state or move can say. */
const TOPICS = {
  message: ['message', ({ what }) => what],
  waiting: ['message', ({ what }) => `Needs a reply: ${what}`],
  paid: ['payment', ({ what }) => `Payment received: ${what}`],
  woke: ['message', ({ what }) => `Snooze ended: ${what}`],
  returned: [
    'message',
    ({ what, department }) => `${department ? `For ${department}` : 'Back in the queue'}: ${what}`,
  ],
  cover: ['message', ({ what, about }) => `Needs cover${about ? ` while ${about} is off` : ''}: ${what}`],
  handoff: ['handoff', ({ what }) => `${what} needs a person`],
  assigned: [
    'assignment',
    ({ what, by }) => (by ? `${by} assigned ${what} to you` : `Assigned to you: ${what}`),
  ],
  passedOn: ['assignment', ({ what, by }) => `Assigned to you: ${what}, passed on by ${by}`],
  movedAway: ['moved_away', movedAway],
  unanswered: ['unanswered', ({ what }) => `Still waiting for a reply: ${what}`],
  unopened: [
    'unopened',
    ({ what, about }) => (about ? `${about} has not opened ${what}` : `Assigned but not opened: ${what}`),
  ],
  closing: ['closing', ({ what }) => `Time to reply is running out: ${what}`],
  summary: [
    'summary',
    ({ what, count }) => `Welcome back: ${what} of yours ${count === 1 ? 'needs' : 'need'} a reply`,
  ],
} satisfies Record<string, [NotificationKind, (names: Names) => string]>;

export type Topic = keyof typeof TOPICS;

/** With no customer, it is about `count` chats. */
export function worded(
  { members, workspace }: Write,
  alert: Pick<NotificationRow, 'count' | 'actor_id' | 'about_id' | 'department_id'> & { topic: Topic },
  customer?: string,
): Pick<NotificationRow, 'kind' | 'title'> {
  const [kind, title] = TOPICS[alert.topic];
  const names = {
    what: customer ?? chats(alert.count),
    count: alert.count,
    by: members.get(alert.actor_id ?? '')?.display_name,
    about: members.get(alert.about_id ?? '')?.display_name,
    department: departmentOf(alert.department_id, workspace.routing)?.name,
  };
  return { kind, title: title(names) };
}

export const TITLES = {
  mention: (customer: string, by: string): string => `${by} mentioned you in the chat with ${customer}`,
  sendFailed: (customer: string): string => `Your message to ${customer} was not sent`,
  inherited: (count: number): string => `${chats(count)} ${count === 1 ? 'needs' : 'need'} your attention`,
  test: 'Notifications are working',
};

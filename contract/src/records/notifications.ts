// Something a member has yet to look at. It is deleted once it is dealt with.
import { z } from 'zod';
import { recordBase } from '../fields';

export const NotificationKind = z.enum([
  'message',
  'assignment',
  'moved_away',
  'handoff',
  'mention',
  'send_failed',
  'unanswered',
  'summary',
  'test',
]);
export type NotificationKind = z.infer<typeof NotificationKind>;

export const Notification = recordBase.extend({
  kind: NotificationKind,
  member_id: z.string().nullable(),
  /** One row for many: the channel's available pool, or the admins. Adds to `member_id`. */
  audience: z.enum(['pool', 'admins']).nullable(),
  /** Members of the audience who have already opened or dismissed it. */
  seen_by: z.array(z.string()),
  channel_id: z.string().nullable(),
  /** Null when it is about several chats. */
  conversation_id: z.string().nullable(),
  actor_id: z.string().nullable(),
  /** Messages for a message alert; otherwise chats. */
  count: z.number(),
  /** What happened, free of anything a customer or colleague wrote. */
  title: z.string(),
  /** The preview: a message or a note. */
  body: z.string(),
  /** When it last had news. A newer value is a reason to alert again. */
  at: z.string(),
});
export type Notification = z.infer<typeof Notification>;

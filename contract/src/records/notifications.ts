// Something a member has yet to look at. It is deleted once it is dealt with.
import { z } from 'zod';
import { recordBase } from '../fields';

export const NotificationKind = z.enum([
  'message',
  'assignment',
  'moved_away',
  'handoff',
  'payment',
  'broadcast',
  'mention',
  'send_failed',
  'unanswered',
  'unopened',
  'closing',
  'summary',
  'test',
]);
export type NotificationKind = z.infer<typeof NotificationKind>;

export const Notification = recordBase.extend({
  kind: NotificationKind,
  member_id: z.string().nullable(),
  /** One row for many: whoever now answers for the chat's pool, the admins, or both. Adds to `member_id`. */
  audience: z.enum(['pool', 'admins', 'pool_and_admins']).nullable(),
  /** The pool is this department, or else the channel's. */
  department_id: z.string().nullable(),
  /** Left out of the pool: whoever put the chat in the queue, or left it unopened. */
  except_id: z.string().nullable(),
  /** Members of the audience who have already opened or dismissed it. */
  seen_by: z.array(z.string()),
  channel_id: z.string().nullable(),
  /** Null when it is about several chats. */
  conversation_id: z.string().nullable(),
  /** The place in the thread of the note or failed message that it is about. */
  position: z.string().nullable(),
  actor_id: z.string().nullable(),
  /** Messages for a message alert; otherwise chats. */
  count: z.number(),
  /** What happened, free of anything a customer or colleague wrote. */
  title: z.string(),
  /** The preview: a message or a note. */
  body: z.string(),
  /** Listed without a push or a sound: Undo put it back, or it came while the business was closed. */
  silent: z.boolean(),
  /** When it last had news. A newer value is a reason to alert again. */
  at: z.string(),
});
export type Notification = z.infer<typeof Notification>;

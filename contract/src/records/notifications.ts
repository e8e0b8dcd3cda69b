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
  'server',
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

export const PushState = z.enum([
  'confirmed',
  /** The gateway took it, but answers before it sends. */
  'unconfirmed',
  'refused',
  /** The app is no longer on that phone. */
  'dead_token',
  /** It may or may not have gone. */
  'no_answer',
  'not_sent',
]);
export type PushState = z.infer<typeof PushState>;

/** A test alert, with what became of its push and its mail. */
export const ReachTest = Notification.extend({
  gateway: z.enum(['none', 'no_phone', ...PushState.options]),
  /** In Apple's, Google's or the gateway's words. */
  gateway_error: z.string().nullable(),
  /** `just_sent`: one went within the last minute, so no other did. */
  mail: z.enum(['sent', 'just_sent', 'off', 'failed']),
});
export type ReachTest = z.infer<typeof ReachTest>;

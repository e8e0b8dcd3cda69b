// A chat with one contact on one channel, as a row of the inbox shows it.
import { z } from 'zod';
import { recordBase } from '../fields';
import { Contact } from './contacts';
import { MessageKind, MessageStatus } from './messages';

const Preview = z.object({
  message_id: z.string(),
  position: z.string(),
  direction: z.enum(['in', 'out']),
  author_id: z.string().nullable(),
  kind: MessageKind,
  body: z.string(),
  status: MessageStatus,
  deleted: z.boolean(),
});

/**
 * How far a wait has gone: its reply window is open, has 4 hours left, or has closed; then the chat has been quiet
 * for a day, and at last for a week, which takes it out of the queue.
 */
export const WaitStage = z.enum(['open', 'closing', 'closed', 'stale', 'lapsed']);
export type WaitStage = z.infer<typeof WaitStage>;

/** The ways in which a selection of chats is cleared. */
export const Clearing = z.enum(['archive', 'mark_read', 'no_reply_needed']);
export type Clearing = z.infer<typeof Clearing>;

export const Conversation = recordBase.extend({
  channel_id: z.string(),
  contact_id: z.string(),
  contact: Contact,
  /** The number that replies go to, whatever the contact's phone becomes. While null, they go to that phone. */
  customer_phone: z.string().nullable(),
  assignee_id: z.string().nullable(),
  assignment_version: z.number(),
  /** Handed to the assignee by someone else, and not opened by them since. */
  new_to_assignee: z.boolean(),
  /** Who moved or last held the chat in its latest hand-over. */
  handed_over_by: z.array(z.string()),
  department_id: z.string().nullable(),
  urgent: z.boolean(),
  snoozed_until: z.string().nullable(),
  is_group: z.boolean(),
  status: z.enum(['open', 'archived']),
  /** Its contact is blocked, so it stays archived and never waits. */
  blocked: z.boolean(),
  /** Messages that wait for their send time. */
  scheduled_count: z.number(),
  unread_count: z.number(),
  /** A thread position at or before every unread message. Null if none is, as after Mark unread. */
  unread_from: z.string().nullable(),
  /** Null keeps a chat out of the inbox: it is new and empty, or holds only broadcasts. */
  last_message_at: z.string().nullable(),
  last_inbound_at: z.string().nullable(),
  /** Set while the chat needs a reply. */
  waiting_since: z.string().nullable(),
  /** Breaks ties in `waiting_since` by arrival. */
  wait_order: z.number(),
  wait_stage: WaitStage.nullable(),
  /** It needs a reply from a person, and is unassigned or its assignee is off. */
  queued: z.boolean(),
  /** It counts towards its assignee's limit. */
  is_load: z.boolean(),
  preview: Preview.nullable(),
  bot_flow_id: z.string().nullable(),
  bot_node_id: z.string().nullable(),
});
export type Conversation = z.infer<typeof Conversation>;

/** A search by message text says which message, or note, matched. */
export const FoundConversation = Conversation.extend({
  match: z
    .object({ message_id: z.string(), position: z.string(), body: z.string(), is_note: z.boolean() })
    .optional(),
});
export type FoundConversation = z.infer<typeof FoundConversation>;

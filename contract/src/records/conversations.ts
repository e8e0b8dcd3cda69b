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

export const Conversation = recordBase.extend({
  channel_id: z.string(),
  contact_id: z.string(),
  contact: Contact,
  assignee_id: z.string().nullable(),
  assignment_version: z.number(),
  /** Handed to the assignee by someone else, and not opened by them since. */
  new_to_assignee: z.boolean(),
  is_group: z.boolean(),
  status: z.enum(['open', 'archived']),
  unread_count: z.number(),
  /** Null keeps a chat out of the inbox: it is new and empty, or holds only broadcasts. */
  last_message_at: z.string().nullable(),
  last_inbound_at: z.string().nullable(),
  /** Set while the chat needs a reply. */
  waiting_since: z.string().nullable(),
  preview: Preview.nullable(),
  bot_flow_id: z.string().nullable(),
  bot_node_id: z.string().nullable(),
});
export type Conversation = z.infer<typeof Conversation>;

/** A search by message text says which message matched. */
export const FoundConversation = Conversation.extend({
  match: z.object({ message_id: z.string(), position: z.string(), body: z.string() }).optional(),
});
export type FoundConversation = z.infer<typeof FoundConversation>;

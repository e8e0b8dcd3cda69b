// What a thread holds: messages, internal notes and assignment rows.
import { z } from 'zod';
import { recordBase } from '../fields';
import { Assignment } from './assignments';

export const MediaKind = z.enum(['image', 'video', 'audio', 'document']);
export type MediaKind = z.infer<typeof MediaKind>;

/** A `notice` is a line about the chat, such as a changed number; nobody sent it. A `call` was missed. */
export const MessageKind = z.enum([
  'text',
  ...MediaKind.options,
  'sticker',
  'location',
  'contact',
  'template',
  'order',
  'form',
  'call',
  'unsupported',
  'notice',
]);
export type MessageKind = z.infer<typeof MessageKind>;

export const MessageStatus = z.enum([
  'scheduled',
  'queued',
  'sent',
  'delivered',
  'read',
  'failed',
  'cancelled',
]);
export type MessageStatus = z.infer<typeof MessageStatus>;

export const MediaFile = z.object({
  id: z.string(),
  kind: z.enum([...MediaKind.options, 'sticker']),
  mime_type: z.string(),
  filename: z.string().optional(),
  size: z.number().optional(),
  voice: z.boolean().optional(),
  /** It may not be stored, so it stays with the provider, and fails once its link there has died. */
  linked: z.boolean().optional(),
  state: z.enum(['copying', 'ready', 'failed']),
});
export type MediaFile = z.infer<typeof MediaFile>;

export const Place = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  name: z.string().max(1000).optional(),
  address: z.string().max(1000).optional(),
});
export type Place = z.infer<typeof Place>;

export const ContactCard = z.object({
  name: z.string(),
  phones: z.array(z.string()),
  emails: z.array(z.string()),
});
export type ContactCard = z.infer<typeof ContactCard>;

export const MessageMeta = z
  .object({
    files: z.array(MediaFile),
    location: Place,
    contacts: z.array(ContactCard),
    template: z.object({
      id: z.string(),
      name: z.string(),
      language: z.string(),
      variables: z.array(z.string()),
      header: z.string().optional(),
      footer: z.string().optional(),
      buttons: z.array(z.object({ text: z.string(), value: z.string().optional() })).optional(),
    }),
    /** Offered to the customer as buttons or a list. */
    choices: z.array(z.object({ id: z.string(), title: z.string() })),
    /** The id of the choice that the customer tapped. */
    choice_id: z.string(),
    order: z.object({
      items: z.array(z.object({ product: z.string(), quantity: z.number(), price: z.number() })),
      total: z.number(),
      currency: z.string(),
    }),
    form: z.array(z.object({ name: z.string(), value: z.string() })),
    /** The quoted message, whose text the thread supplies so that unsending leaves no copy. */
    reply_to_id: z.string(),
    forwarded: z.boolean(),
    story_reply: z.boolean(),
    /** Our story that it answers, or the customer's own that mentions us. */
    story: z.object({ url: z.string(), mention: z.boolean() }),
    /** What it asks about. */
    products: z.array(z.object({ id: z.string(), title: z.string().optional() })),
    ad: z.object({ headline: z.string(), url: z.string().optional() }),
    /** Emoji by who reacted. */
    reactions: z.record(z.string(), z.string()),
    edited_at: z.string(),
    deleted: z.boolean(),
    /** Who wrote, in a group. */
    sender_name: z.string(),
    /** What sent an outgoing message that has no author. */
    source: z.enum(['bot', 'broadcast', 'away', 'provider_app']),
    /** Sent as "Still needs reply". */
    holding: z.boolean(),
    /** It answers no customer message later than this, having waited in an outbox or failed at first. */
    written_after: z.string(),
    broadcast_id: z.string(),
    /** On the first message of a bot's turn: its flow, and the step at which that had been waiting. */
    bot_turn: z.string(),
    failure: z.enum([
      'window_closed',
      'uncertain',
      'credential',
      'blocked',
      'template',
      'marketing_stopped',
      'rejected',
    ]),
  })
  .partial();
export type MessageMeta = z.infer<typeof MessageMeta>;

/** `position` sorts a thread's rows as plain text, and serves as the thread's cursor. */
const threadRow = recordBase.extend({
  conversation_id: z.string(),
  client_id: z.string().nullable(),
  position: z.string(),
  created_at: z.string(),
});

export const Message = threadRow.extend({
  direction: z.enum(['in', 'out']),
  author_id: z.string().nullable(),
  kind: MessageKind,
  body: z.string(),
  media_url: z.string().nullable(),
  meta: MessageMeta,
  external_id: z.string().nullable(),
  status: MessageStatus,
  /** The furthest the message is known to have got, kept through a failure. */
  reached: MessageStatus,
  send_at: z.string().nullable(),
  error: z.string().nullable(),
});
export type Message = z.infer<typeof Message>;

export const Note = threadRow.extend({
  author_id: z.string().nullable(),
  body: z.string(),
  mention_ids: z.array(z.string()),
  /** Marks the line that snoozing leaves in a thread. A null `until` is a snooze ended by hand. */
  snooze: z.object({ until: z.string().nullable() }).nullable(),
});
export type Note = z.infer<typeof Note>;

export const ThreadItem = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message'), data: Message }),
  z.object({ type: z.literal('note'), data: Note }),
  z.object({ type: z.literal('assignment'), data: Assignment }),
]);
export type ThreadItem = z.infer<typeof ThreadItem>;

/** What stands for a message that has no text, in a list or an alert. */
export const MESSAGE_KIND_NAMES: Record<MessageKind, string> = {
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
  call: 'Missed call',
  unsupported: 'Unsupported message',
  notice: 'Notice',
};

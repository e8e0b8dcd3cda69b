// Sending, and the files that messages carry. Uploading is multipart: POST /media with `kind`, then `file`.
import { z } from 'zod';
import { byId, idField, nameField, pageOf, pageQuery, textField, timeField } from '../fields';
import { LIMITS } from '../limits';
import { MediaKind, Message, Place } from '../records/messages';
import type { Call } from './call';

const templateValue = z
  .string()
  .max(LIMITS.captionChars)
  .transform((value) => value.replace(/\s+/g, ' ').trim())
  .pipe(z.string().min(1, 'Fill in every variable'));
/** A card is for dialling, so a local or short number and an extension are all fine. */
const DIALLED = /^[\p{Nd}\p{Pd}\p{Cf}\s+()./*#]+((x|ext\.?) ?\p{Nd}+)?$/iu;
const cardPhone = textField(60).refine(
  (typed) => DIALLED.test(typed.normalize('NFKC')) && /(\p{Nd}\P{Nd}*){3}/u.test(typed),
  'Enter a phone number in digits, such as +44 20 7946 0958',
);
const cardField = z.object({
  name: nameField,
  phones: z.array(cardPhone).max(10).default([]),
  emails: z.array(textField(254)).max(10).default([]),
});

/** The kind says which other field is needed: `body`, `media_id`, `location`, `contacts` or `template_id`. */
export const sendMessageBody = z.object({
  client_id: idField.optional(),
  kind: z.enum(['text', ...MediaKind.options, 'location', 'contact', 'template']).default('text'),
  body: z
    .string()
    .trim()
    .max(LIMITS.messageChars, `Use at most ${LIMITS.messageChars} characters`)
    .default(''),
  media_id: idField.optional(),
  /** The audio is a voice message. WhatsApp shows it as one if it is Ogg Opus. */
  voice: z.boolean().optional(),
  location: Place.optional(),
  contacts: z.array(cardField).min(1).max(20).optional(),
  template_id: idField.optional(),
  variables: z.array(templateValue).max(100).default([]),
  reply_to_id: idField.optional(),
  send_at: timeField.nullish(),
  /** A holding answer, after which the chat still needs a reply. */
  needs_reply: z.boolean().optional(),
  /** The chat's `last_inbound_at` as its author saw it. The reply answers no later message. */
  written_after: timeField.nullish(),
  /** Archives the chat too, unless it still needs a reply or the customer has written since the chat's `seen_seq`. */
  archive: z.object({ seen_seq: z.number().int().min(0) }).optional(),
});

export const messageCalls = {
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    access: 'member',
    summary: "A chat's messages alone, newest first",
    params: byId,
    query: pageQuery,
    response: pageOf(Message),
  },
  sendMessage: {
    method: 'POST',
    path: '/conversations/:id/messages',
    access: 'member',
    summary: 'Send or schedule a message. Repeating a `client_id` returns the same message',
    params: byId,
    body: sendMessageBody,
    response: Message,
  },
  cancelMessage: {
    method: 'POST',
    path: '/messages/:id/cancel',
    access: 'member',
    summary: 'Cancel a message that has not left yet',
    params: byId,
    response: Message,
  },
  retryMessage: {
    method: 'POST',
    path: '/messages/:id/retry',
    access: 'member',
    summary: 'Send a failed message again. One known to have arrived needs `confirmed`',
    params: byId,
    body: z.object({ confirmed: z.boolean().default(false) }),
    response: Message,
  },
  mediaLink: {
    method: 'GET',
    path: '/media/:id',
    access: 'member',
    summary: "A short-lived link to one file, relative to the server's address",
    params: byId,
    response: z.object({ url: z.string(), expires_at: z.string() }),
  },
} as const satisfies Record<string, Call>;

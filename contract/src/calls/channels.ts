// Connecting messaging accounts.
import { z } from 'zod';
import { byId, done, nameField, pageOf } from '../fields';
import { Channel, ChannelKind } from '../records/channels';
import type { Call } from './call';

// Ids and secrets are pasted, often with stray spaces or line breaks.
const pasted = z
  .string()
  .max(2000)
  .transform((text) => text.replace(/\s/g, ''));
const secretField = pasted.pipe(
  z
    .string()
    .min(1, 'This cannot be empty')
    .regex(/^[!-~]*$/, 'This holds a character that no credential has. Copy it again'),
);
const providerIdField = pasted.pipe(
  z
    .string()
    .regex(/^[\w.-]{1,64}$/, 'Use the id from Meta’s dashboard, which is not the phone number itself'),
);

export const connectChannelBody = z.object({
  kind: ChannelKind.default('whatsapp'),
  label: nameField.optional(),
  external_id: providerIdField,
  credential: secretField,
  app_secret: secretField.optional(),
});

export const channelCalls = {
  listChannels: {
    method: 'GET',
    path: '/channels',
    access: 'member',
    summary: "The workspace's channels",
    response: pageOf(Channel),
  },
  channelSetup: {
    method: 'GET',
    path: '/channels/setup',
    access: 'admin',
    summary: 'What to give Meta, and whether connecting needs an app secret',
    response: z.object({ webhook_url: z.string(), verify_token: z.string(), needs_app_secret: z.boolean() }),
  },
  connectChannel: {
    method: 'POST',
    path: '/channels',
    access: 'admin',
    summary: 'Test a credential, subscribe to the account and add it',
    body: connectChannelBody,
    response: Channel,
  },
  updateChannel: {
    method: 'PATCH',
    path: '/channels/:id',
    access: 'admin',
    summary: 'Rename a channel, or replace its credential after a test call',
    params: byId,
    body: z.object({ label: nameField, credential: secretField, app_secret: secretField }).partial(),
    response: Channel,
  },
  diagnoseChannel: {
    method: 'GET',
    path: '/channels/:id/health',
    access: 'admin',
    summary: 'Check it with the provider now: its problems, and when it last received an event',
    params: byId,
    response: z.object({
      last_event_at: z.string().nullable(),
      last_bad_signature_at: z.string().nullable(),
      problems: z.array(
        z.object({ code: z.string(), message: z.string(), severity: z.enum(['error', 'warning']) }),
      ),
    }),
  },
  removeChannel: {
    method: 'DELETE',
    path: '/channels/:id',
    access: 'owner',
    summary: 'Remove a channel with its conversations',
    params: byId,
    response: done,
  },
} as const satisfies Record<string, Call>;

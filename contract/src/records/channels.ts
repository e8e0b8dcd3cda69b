// A connected messaging account. Its credential never leaves the server.
import { z } from 'zod';
import { recordBase } from '../fields';

export const ChannelKind = z.enum(['whatsapp', 'instagram', 'facebook']);
export type ChannelKind = z.infer<typeof ChannelKind>;

export const Channel = recordBase.extend({
  workspace_id: z.string(),
  kind: ChannelKind,
  label: z.string(),
  external_id: z.string(),
  /** The number or name that customers see. */
  address: z.string(),
  status: z.enum(['pending', 'connected', 'error']),
  /** Why it can send nothing. */
  error: z.string().nullable(),
  /** The most pressing of the troubles that leave it able to send. */
  warning: z.string().nullable(),
  /** How many people the business may start chats with in 24 hours. Null when there is no known limit. */
  daily_limit: z.number().nullable(),
  /** What the provider carries for a WhatsApp number, in and out together. Null when it is not known. */
  messages_per_second: z.number().nullable(),
  created_at: z.string(),
});
export type Channel = z.infer<typeof Channel>;

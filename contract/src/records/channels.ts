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
  error: z.string().nullable(),
  created_at: z.string(),
});
export type Channel = z.infer<typeof Channel>;

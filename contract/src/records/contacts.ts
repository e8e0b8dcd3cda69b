// The customer behind a conversation. A WhatsApp group is a contact too.
import { z } from 'zod';
import { recordBase } from '../fields';

export const Contact = recordBase.extend({
  workspace_id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  handle: z.string().nullable(),
  is_group: z.boolean(),
  tags: z.array(z.string()),
  assignee_id: z.string().nullable(),
  custom: z.record(z.string(), z.union([z.string(), z.number()])),
  opted_in: z.boolean(),
  /** The customer wrote STOP or stopped marketing at the provider. Overrides `opted_in`. */
  marketing_stopped: z.boolean(),
  created_at: z.string(),
});
export type Contact = z.infer<typeof Contact>;

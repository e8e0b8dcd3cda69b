// Prepared texts: provider-approved templates and the team's own quick replies.
import { z } from 'zod';
import { recordBase } from '../fields';

export const Template = recordBase.extend({
  channel_id: z.string(),
  name: z.string(),
  language: z.string(),
  category: z.enum(['marketing', 'utility', 'authentication']),
  body: z.string(),
  variables: z.number(),
  approval: z.enum(['pending', 'approved', 'rejected']),
  /** Why it cannot be sent: a rejection, a pause, or parts this app cannot fill in. */
  rejection_reason: z.string().nullable(),
});
export type Template = z.infer<typeof Template>;

export const QuickReply = recordBase.extend({
  workspace_id: z.string(),
  shortcut: z.string(),
  body: z.string(),
});
export type QuickReply = z.infer<typeof QuickReply>;

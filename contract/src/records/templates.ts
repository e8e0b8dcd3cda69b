// Prepared texts: provider-approved templates and the team's own quick replies.
import { z } from 'zod';
import { recordBase } from '../fields';

/** What a template made at the provider can have beside its body. */
export const TemplateParts = z.object({
  header: z
    .object({ format: z.enum(['text', 'image', 'video', 'document', 'location']), text: z.string() })
    .optional(),
  footer: z.string().optional(),
  /** A `fixed` button takes no value, and a `one_time_code` button repeats the body's. */
  buttons: z.array(
    z.object({
      type: z.enum(['fixed', 'url', 'copy_code', 'one_time_code']),
      text: z.string(),
      url: z.string().optional(),
    }),
  ),
  /** Names a part that cannot be filled in here, such as a carousel. */
  unsupported: z.string().optional(),
});
export type TemplateParts = z.infer<typeof TemplateParts>;

export const Template = recordBase.extend({
  channel_id: z.string(),
  name: z.string(),
  language: z.string(),
  category: z.enum(['marketing', 'utility', 'authentication']),
  body: z.string(),
  parts: TemplateParts.nullable(),
  /** How many values a send needs: the body's, then the header's, then the buttons'. */
  variables: z.number(),
  approval: z.enum(['pending', 'approved', 'rejected']),
  /** Why the provider rejected, paused or disabled it. */
  rejection_reason: z.string().nullable(),
});
export type Template = z.infer<typeof Template>;

export const QuickReply = recordBase.extend({
  workspace_id: z.string(),
  shortcut: z.string(),
  body: z.string(),
});
export type QuickReply = z.infer<typeof QuickReply>;

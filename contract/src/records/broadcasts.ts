// One template, sent to many contacts.
import { z } from 'zod';
import { recordBase } from '../fields';

/** Cumulative: a read message also counts as delivered and sent. */
export const BroadcastCounts = z.object({
  recipients: z.number(),
  sent: z.number(),
  delivered: z.number(),
  read: z.number(),
  failed: z.number(),
  replied: z.number(),
});
export type BroadcastCounts = z.infer<typeof BroadcastCounts>;

export const Broadcast = recordBase.extend({
  workspace_id: z.string(),
  channel_id: z.string(),
  template_id: z.string(),
  /** Copies, which outlive the template. */
  template_name: z.string(),
  template_body: z.string(),
  include_tags: z.array(z.string()),
  exclude_tags: z.array(z.string()),
  vars: z.record(z.string(), z.string()),
  send_at: z.string().nullable(),
  status: z.enum(['draft', 'scheduled', 'sending', 'done', 'cancelled']),
  /** Why it stopped, when no person cancelled it. */
  error: z.string().nullable(),
  parent_id: z.string().nullable(),
  counts: BroadcastCounts,
  created_at: z.string(),
  started_at: z.string().nullable(),
});
export type Broadcast = z.infer<typeof Broadcast>;

/** Each matching contact is counted once, under the first reason that applies. */
export const BroadcastAudience = z.object({
  recipients: z.number(),
  left_out: z.object({
    excluded: z.number(),
    stopped: z.number(),
    not_opted_in: z.number(),
    unreachable: z.number(),
  }),
});
export type BroadcastAudience = z.infer<typeof BroadcastAudience>;

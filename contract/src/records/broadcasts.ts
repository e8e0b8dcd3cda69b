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
  author_id: z.string().nullable(),
  template_id: z.string(),
  /** Copies, which outlive the template. */
  template_name: z.string(),
  template_body: z.string(),
  include_tags: z.array(z.string()),
  exclude_tags: z.array(z.string()),
  vars: z.record(z.string(), z.string()),
  /** The upload for the template's header, if it has a file. */
  media_id: z.string().nullable(),
  /** What stands for the name of a contact who has none. */
  name_fallback: z.string(),
  send_at: z.string().nullable(),
  status: z.enum(['draft', 'scheduled', 'sending', 'paused', 'done', 'cancelled']),
  /** Why it is paused, is waiting for the provider, or ended with no person cancelling it. */
  error: z.string().nullable(),
  parent_id: z.string().nullable(),
  counts: BroadcastCounts,
  created_at: z.string(),
  started_at: z.string().nullable(),
  /** While the daily limit holds the rest back: when there will be room again. */
  waits_until: z.string().nullable(),
});
export type Broadcast = z.infer<typeof Broadcast>;

export const BroadcastFailure = z.object({
  contact_id: z.string(),
  name: z.string(),
  conversation_id: z.string(),
  error: z.string(),
});
export type BroadcastFailure = z.infer<typeof BroadcastFailure>;

/** Each matching contact is counted once, under the first reason that applies. */
export const BroadcastAudience = z.object({
  recipients: z.number(),
  left_out: z.object({
    excluded: z.number(),
    blocked: z.number(),
    stopped: z.number(),
    not_opted_in: z.number(),
    unreachable: z.number(),
  }),
  /** Given when the daily limit would hold some back: how many can have it today, and how many days it takes. */
  spread: z.object({ daily_limit: z.number(), today: z.number(), days: z.number() }).optional(),
});
export type BroadcastAudience = z.infer<typeof BroadcastAudience>;

// Round-robin settings, and the live picture of who carries what.
import { z } from 'zod';
import { PassedOver } from './assignments';
import { Conversation } from './conversations';

export const Routing = z.object({
  seq: z.number(),
  enabled: z.boolean(),
  limit: z.number().nullable(),
  unanswered_minutes: z.number().nullable(),
  /** The chosen members of each channel that has been narrowed. */
  pools: z.record(z.string(), z.array(z.string())),
  /** Admins who serve every channel that is not narrowed, as agents do. */
  serving_admin_ids: z.array(z.string()),
});
export type Routing = z.infer<typeof Routing>;

export const Workload = z.object({
  members: z.array(
    z.object({
      member_id: z.string(),
      load: z.number(),
      limit: z.number().nullable(),
      waiting: z.number(),
      oldest_wait_since: z.string().nullable(),
      /** Has unopened assignments that no socket or push could announce. */
      unreachable: z.boolean(),
    }),
  ),
  queue: z.object({
    size: z.number(),
    oldest_wait_since: z.string().nullable(),
    /** How many in the whole queue have a reply window that is about to close. */
    closing: z.number(),
    /** The 50 longest waits, and the 50 whose windows close soonest among those about to. Longest wait first. */
    items: z.array(Conversation),
  }),
  channels: z.array(
    z.object({
      channel_id: z.string(),
      pool_size: z.number(),
      next_member_id: z.string().nullable(),
      passed_over: PassedOver,
    }),
  ),
});
export type Workload = z.infer<typeof Workload>;

export const WaitReason = z.object({
  state: z.enum(['not_queued', 'routing_off', 'resting', 'empty_pool', 'nobody_free', 'next_up']),
  /** 1 for the chat that has waited longest; null when it is not in the queue. */
  place: z.number().nullable(),
  passed_over: PassedOver,
});
export type WaitReason = z.infer<typeof WaitReason>;

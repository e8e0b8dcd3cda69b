// Round-robin settings, and the live picture of who carries what.
import { z } from 'zod';
import { PassedOver } from './assignments';
import { Conversation } from './conversations';
import { Hours } from './hours';

export const Department = z.object({
  id: z.string(),
  name: z.string(),
  member_ids: z.array(z.string()),
  tags: z.array(z.string()),
});
export type Department = z.infer<typeof Department>;

export const Routing = z.object({
  seq: z.number(),
  enabled: z.boolean(),
  limit: z.number().nullable(),
  unanswered_minutes: z.number().nullable(),
  unopened_minutes: z.number().nullable(),
  /** Whoever first answers a contact becomes their usual person. */
  sticky: z.boolean(),
  /** The chosen members of each channel that has been narrowed. */
  pools: z.record(z.string(), z.array(z.string())),
  /** Admins who serve every channel that is not narrowed, as agents do. */
  serving_admin_ids: z.array(z.string()),
  departments: z.array(Department),
  hours: Hours,
});
export type Routing = z.infer<typeof Routing>;

export const DEFAULT_ROUTING: Routing = {
  seq: 0,
  enabled: false,
  limit: 10,
  unanswered_minutes: null,
  unopened_minutes: 60,
  sticky: false,
  pools: {},
  serving_admin_ids: [],
  departments: [],
  hours: { time_zone: 'UTC', week: null, closed_dates: [], away_message: null },
};

export const WaitCause = z.object({
  state: z.enum([
    'not_queued',
    'routing_off',
    'closed',
    'resting',
    'empty_pool',
    'nobody_free',
    'stale',
    'next_up',
  ]),
  passed_over: PassedOver,
});
export type WaitCause = z.infer<typeof WaitCause>;

export const WaitReason = WaitCause.extend({
  /** 1 for the queue's first chat; null when it is not in the queue. */
  place: z.number().nullable(),
});
export type WaitReason = z.infer<typeof WaitReason>;

/** What a new chat would meet in this pool. */
const PoolOutlook = WaitCause.extend({
  pool_size: z.number(),
  /** How many of its people are available and have room. */
  free: z.number(),
  queued: z.number(),
  next_member_id: z.string().nullable(),
});

export const Workload = z.object({
  members: z.array(
    z.object({
      member_id: z.string(),
      load: z.number(),
      limit: z.number().nullable(),
      waiting: z.number(),
      /** Leaves out lapsed waits. */
      oldest_wait_since: z.string().nullable(),
      /** No app or push reached them with their last alerts, or nothing at all could. */
      unreachable: z.boolean(),
      /** False if they have switched mail off, or the mail server refused the last one. */
      mail_works: z.boolean(),
    }),
  ),
  /** The longest wait that has not lapsed, assigned or not. */
  oldest_wait_since: z.string().nullable(),
  lapsed: z.number(),
  queue: z.object({
    size: z.number(),
    oldest_wait_since: z.string().nullable(),
    /** How many in the whole queue have a reply window that is about to close. */
    closing: z.number(),
    /** The first 50, and the 50 whose windows close soonest among those about to, in the queue's order. */
    items: z.array(Conversation),
    /** Why each of `items` waits, by its id. */
    reasons: z.record(z.string(), WaitCause),
  }),
  channels: z.array(PoolOutlook.extend({ channel_id: z.string() })),
  departments: z.array(PoolOutlook.extend({ department_id: z.string() })),
});
export type Workload = z.infer<typeof Workload>;

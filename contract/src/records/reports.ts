// Reply times and volumes over a period. Times are in seconds of opening time.
import { z } from 'zod';

export const ReportFigures = z.object({
  /** Customers' waits that ended in the period, whatever the outcome. */
  waits: z.number(),
  /** Those that a person answered. The times are of these. */
  replied: z.number(),
  median_reply_seconds: z.number().nullable(),
  p90_reply_seconds: z.number().nullable(),
  /** Of new and returning customers' first waits. */
  median_first_reply_seconds: z.number().nullable(),
  /** Chats that went to a person. A move that was undone counts nowhere. */
  assigned: z.number(),
  /** Chats that a person passed on or unassigned. */
  handed_over: z.number(),
  /** Chats that the unanswered timer moved. */
  timed_out: z.number(),
  /** Waits during which the reply window closed. */
  windows_missed: z.number(),
});
export type ReportFigures = z.infer<typeof ReportFigures>;

export const ReportGrouping = z.enum(['member', 'department', 'channel', 'day']);
export type ReportGrouping = z.infer<typeof ReportGrouping>;

export const Report = z.object({
  total: ReportFigures,
  /** A day's id is like `2030-01-31`. Chats in no department have a null id. */
  rows: z.array(ReportFigures.extend({ id: z.string().nullable() })),
  /** Chats that need a reply now, which no figure counts until their wait ends. */
  still_waiting: z.object({ count: z.number(), oldest_since: z.string().nullable() }),
  /** For a workspace older than its reports: when they begin. */
  recorded_since: z.string().nullable(),
});
export type Report = z.infer<typeof Report>;

// When the business is open, and when its people work.
import { z } from 'zod';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export const Weekday = z.enum(WEEKDAYS);
export type Weekday = z.infer<typeof Weekday>;

/** Each day's spans, such as `["09:00", "17:00"]`. One that ends at or before its start runs past midnight. */
export const Week = z.record(Weekday, z.array(z.tuple([z.string(), z.string()])));
export type Week = z.infer<typeof Week>;

export const Hours = z.object({
  time_zone: z.string(),
  /** Null is open all day, every day. */
  week: Week.nullable(),
  closed_dates: z.array(z.string()),
  away_message: z.string().nullable(),
});
export type Hours = z.infer<typeof Hours>;

// Opening hours, and the fields that shifts share with them.
import { z } from 'zod';
import { timeOfDayField, timeZoneField } from '../fields';
import { LIMITS } from '../limits';
import { Hours, type Weekday } from '../records/hours';
import { overlappingDay } from '../rules/weeklySpans';
import type { Call } from './call';

const DAY_NAMES: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

const daySpans = z
  .array(
    z.tuple([
      timeOfDayField.refine((time) => time !== '24:00', 'Start at 00:00 on the next day instead'),
      timeOfDayField.transform((time) => time.replace('24:', '00:')),
    ]),
  )
  .max(LIMITS.spansPerDay, `A day has at most ${LIMITS.spansPerDay} spans`)
  .transform((spans) => spans.sort(([a], [b]) => (a < b ? -1 : 1)))
  .default([]);

export const weekField = z
  .strictObject(
    {
      mon: daySpans,
      tue: daySpans,
      wed: daySpans,
      thu: daySpans,
      fri: daySpans,
      sat: daySpans,
      sun: daySpans,
    },
    'A week has the days mon, tue, wed, thu, fri, sat and sun',
  )
  .superRefine(
    (week, context) => {
      const day = overlappingDay(week);
      if (day) context.addIssue({ code: 'custom', message: `Two spans overlap on ${DAY_NAMES[day]}` });
    },
    { when: ({ issues }) => issues.length === 0 },
  );

export const hoursCalls = {
  getHours: {
    method: 'GET',
    path: '/hours',
    access: 'member',
    summary: 'The opening hours',
    response: Hours,
  },
  updateHours: {
    method: 'PATCH',
    path: '/hours',
    access: 'admin',
    summary: 'Change the opening hours. A null week is always open',
    body: z
      .object({
        time_zone: timeZoneField,
        week: weekField.nullable(),
        closed_dates: z
          .array(z.iso.date('Give a date such as 2030-12-25'))
          .max(LIMITS.closedDates)
          .transform((dates) => [...new Set(dates)].sort()),
        away_message: z
          .string()
          .trim()
          .max(LIMITS.awayMessageChars)
          .nullable()
          .transform((text) => text || null),
      })
      .partial(),
    response: Hours,
  },
} as const satisfies Record<string, Call>;

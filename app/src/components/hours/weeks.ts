// A week of spans as it is typed, and as it reads.
import { WEEKDAYS, Week, type Weekday, weekField, weekOf } from '@team-inbox/contract';
import type { z } from 'zod';
import { t } from '../../locales';

export type Spans = Week[Weekday];

export const WORKDAYS: readonly Weekday[] = WEEKDAYS.slice(0, 5);
export const USUAL_DAY: Spans = [['09:00', '17:00']];
export const USUAL_WEEK: Week = weekOf((day) => (WORKDAYS.includes(day) ? USUAL_DAY : []));

/** A phone's number pad has no colon, so 9, 930 and 9,30 are times too. Anything else stays as typed. */
export function tidyTime(typed: string): string {
  const [, hour, minute = '00'] = /^([01]?\d|2[0-4])(?:[:.,]?([0-5]\d))?$/.exec(typed.trim()) ?? [];
  return hour ? `${hour.padStart(2, '0')}:${minute}` : typed;
}

export const typedWeek = Week.transform(
  (week): z.input<typeof weekField> =>
    weekOf((day) => week[day].map(([from, to]) => [tidyTime(from), tidyTime(to)])),
).pipe(weekField.refine((week) => WEEKDAYS.some((day) => week[day].length > 0), t('hours.week.empty')));

/** "Mon–Fri 09:00–17:00; Sat 10:00–14:00", or nothing for an empty week. */
export function weekText(week: Week): string {
  const runs: { first: string; last?: string; times: string }[] = [];
  for (const day of WEEKDAYS) {
    const name = t(`hours.shortDays.${day}`);
    const times = week[day]
      .map((span) => (span.every((time) => time === '00:00') ? t('hours.week.allDay') : span.join('–')))
      .join(', ');
    const run = runs.at(-1);
    if (run?.times === times) run.last = name;
    else runs.push({ first: name, times });
  }
  return runs
    .filter(({ times }) => times)
    .map(({ first, last, times }) => `${last ? `${first}–${last}` : first} ${times}`)
    .join('; ');
}

// The days that a report covers, in the device's time zone.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { deviceZone } from '../../utils/deviceZone';

/** Both days are included. */
export interface Period {
  first: Date;
  last: Date;
}

/** In days from today. */
export const PRESETS = { today: [0, 0], yesterday: [-1, -1], week: [-6, 0], month: [-29, 0] } as const;
export type Preset = keyof typeof PRESETS;

export function presetPeriod(preset: Preset, now: number): Period {
  const [from, to] = PRESETS[preset];
  return { first: addDays(now, from), last: addDays(now, to) };
}

export function periodBefore({ first, last }: Period): Period {
  return { first: addDays(first, differenceInCalendarDays(first, last) - 1), last: addDays(first, -1) };
}

export function periodQuery({ first, last }: Period): Record<'since' | 'until' | 'time_zone', string> {
  return {
    since: startOfDay(first).toISOString(),
    until: startOfDay(addDays(last, 1)).toISOString(),
    time_zone: deviceZone(),
  };
}

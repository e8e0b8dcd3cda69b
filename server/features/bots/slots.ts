// The times that a Book slot step can offer. A workspace has one calendar, whichever flow books in it.
import { TZDate } from '@date-fns/tz';
import { DAY, MINUTE, type NodeOf, spansBetween, WEEKDAYS, weekOf } from '@team-inbox/contract';
import { format } from 'date-fns/format';
import { iso } from '../../core/clock';
import type { Slot } from './tables';

const DAYS_AHEAD = 30;

function span(start: number, end: number): Slot {
  return { starts_at: iso(start), ends_at: iso(end) };
}

function overlap(a: Slot, b: Slot): boolean {
  return a.starts_at < b.ends_at && b.starts_at < a.ends_at;
}

/** In order, starting later than `after`. */
export function* freeSlots(
  node: NodeOf<'book_slot'>,
  booked: readonly Slot[],
  now: number,
  after: number = now,
): Generator<Slot> {
  const { time_zone, days, from, to, minutes } = node;
  // A step counts its days from Sunday.
  const week = weekOf((day) => (days.includes((WEEKDAYS.indexOf(day) + 1) % 7) ? [[from, to]] : []));
  const openings = spansBetween({ time_zone, week, closed_dates: [] }, now, now + DAYS_AHEAD * DAY);
  const length = minutes * MINUTE;
  for (const { start: opens, end: closes } of openings) {
    const hours = span(opens, closes);
    const bookedToday = booked.filter((other) => overlap(other, hours));
    for (let start = opens; start + length <= closes; start += length) {
      if (start <= Math.max(now, after)) continue;
      const slot = span(start, start + length);
      if (!bookedToday.some((other) => overlap(other, slot))) yield slot;
    }
  }
}

export function slotTitle(slot: Slot, timeZone: string): string {
  return format(new TZDate(Date.parse(slot.starts_at), timeZone), 'EEE d MMM, HH:mm');
}

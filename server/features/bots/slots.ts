// The times that a Book slot step can offer. A workspace has one calendar, whichever flow books in it.
import { TZDate } from '@date-fns/tz';
import { MINUTE, minuteOfDay, type NodeOf } from '@team-inbox/contract';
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
  const { time_zone, days, minutes } = node;
  const today = new TZDate(now, time_zone);
  const at = (day: number, minute: number): TZDate =>
    new TZDate(today.getFullYear(), today.getMonth(), today.getDate() + day, 0, minute, time_zone);
  const length = minutes * MINUTE;
  for (let day = 0; day < DAYS_AHEAD; day += 1) {
    if (!days.includes((today.getDay() + day) % 7)) continue;
    const opens = at(day, minuteOfDay(node.from)).getTime();
    const closes = at(day, minuteOfDay(node.to)).getTime();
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

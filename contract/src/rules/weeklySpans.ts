// Turns a week of local times into real ones, for opening hours, shifts and booking slots.
import { TZDateMini } from '@date-fns/tz/date/mini';
import { DAY } from '../limits';
import { type Hours, WEEKDAYS, type Week, type Weekday } from '../records/hours';

export type Timetable = Pick<Hours, 'time_zone' | 'week' | 'closed_dates'>;

export interface Span {
  start: number;
  end: number;
}

const DAY_MINUTES = 1440;
const ALL_DAY: Week['mon'] = [['00:00', '00:00']];
/** How far to look for an open day. */
const HORIZON_DAYS = 400;
const MAX_REMEMBERED = 20_000;

/** Asking the zone's rules is slow, and a team's times are few. */
const remembered = new Map<string, number>();

/** `day` counts calendar days from 1970-01-01. */
function localTime(timeZone: string, day: number, minute: number): number {
  const key = `${timeZone} ${day} ${minute}`;
  if (remembered.size > MAX_REMEMBERED) remembered.clear();
  const time = remembered.get(key) ?? new TZDateMini(1970, 0, 1 + day, 0, minute, timeZone).getTime();
  remembered.set(key, time);
  return time;
}

export function minuteOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** In minutes from the start of its day. */
function minutesOf([from, to]: [string, string]): Span {
  return { start: minuteOfDay(from), end: minuteOfDay(to) + (to <= from ? DAY_MINUTES : 0) };
}

function weekdayOf(day: number): Weekday {
  return WEEKDAYS[(day + 3) % 7] as Weekday;
}

export function weekOf(spansOf: (day: Weekday) => Week[Weekday]): Week {
  return Object.fromEntries(WEEKDAYS.map((day) => [day, spansOf(day)])) as Week;
}

/** A span belongs to the day on which it starts. */
function spansOn({ time_zone, week, closed_dates }: Timetable, day: number): Span[] {
  if (closed_dates.includes(new Date(day * DAY).toISOString().slice(0, 10))) return [];
  const spans = week?.[weekdayOf(day)] ?? ALL_DAY;
  return spans.map(minutesOf).map(({ start, end }) => ({
    start: localTime(time_zone, day, start),
    end: localTime(time_zone, day, end),
  }));
}

export function isAlwaysOpen({ week, closed_dates }: Timetable): boolean {
  return week === null && closed_dates.length === 0;
}

/** In order, the whole spans that end after `from` and start before `to`. */
export function* spansBetween(timetable: Timetable, from: number, to: number): Generator<Span> {
  // Two days early allows for the zone's offset and for a span that runs past midnight.
  for (let day = Math.floor(from / DAY) - 2; day <= to / DAY + 1; day += 1) {
    yield* spansOn(timetable, day).filter(({ start, end }) => end > Math.max(from, start) && start < to);
  }
}

/** The span under way, or else the next. */
export function nextSpan(timetable: Timetable, now: number): Span | undefined {
  const [span] = spansBetween(timetable, now, now + HORIZON_DAYS * DAY);
  return span;
}

/** Whether a span is under way, and when that may next change. */
export function standingAt(timetable: Timetable, now: number): { isOn: boolean; until: number | null } {
  if (isAlwaysOpen(timetable)) return { isOn: true, until: null };
  const span = nextSpan(timetable, now);
  if (!span) return { isOn: false, until: null };
  return span.start <= now ? { isOn: true, until: span.end } : { isOn: false, until: span.start };
}

/** When someone who is off becomes available by the clock, if ever. Going off by hand holds until a shift next turns. */
export function nextIn(
  hours: Timetable,
  { shifts, off_until }: { shifts: Week | null; off_until: string | null },
  now: number,
): number | null {
  const absenceEnd = off_until ? Date.parse(off_until) : null;
  if (!shifts) return absenceEnd;
  const timetable = { ...hours, week: shifts };
  const from = absenceEnd ?? standingAt(timetable, now).until ?? now;
  const span = nextSpan(timetable, from);
  return span ? Math.max(span.start, from) : null;
}

export function openMsBetween(timetable: Timetable, from: number, to: number): number {
  if (to <= from || isAlwaysOpen(timetable)) return Math.max(0, to - from);
  let total = 0;
  for (const { start, end } of spansBetween(timetable, Math.max(from, to - HORIZON_DAYS * DAY), to)) {
    total += Math.min(end, to) - Math.max(start, from);
  }
  return total;
}

/** The latest time since which the business has been open for `openMs`. */
export function openTimeAgo(timetable: Timetable, now: number, openMs: number): number {
  if (isAlwaysOpen(timetable)) return now - openMs;
  let left = openMs;
  for (let day = Math.floor(now / DAY) + 1; day > now / DAY - HORIZON_DAYS; day -= 1) {
    for (const span of spansOn(timetable, day).reverse()) {
      const end = Math.min(span.end, now);
      if (end - span.start >= left) return end - left;
      left -= Math.max(0, end - span.start);
    }
  }
  return 0;
}

/** The first day with a span that starts before the one ahead of it has ended. Each day's are in order. */
export function overlappingDay(week: Week): Weekday | undefined {
  let busyUntil = 0;
  for (const day of [...WEEKDAYS, WEEKDAYS[0]]) {
    for (const { start, end } of week[day].map(minutesOf)) {
      if (start < busyUntil) return day;
      busyUntil = end;
    }
    busyUntil -= DAY_MINUTES;
  }
  return undefined;
}

/** The opening time that none of the shifts covers. */
export function uncoveredWeek(opening: Week | null, shifts: readonly Week[]): Week {
  // Any seven days will do, in a zone whose clocks never change.
  const spansOf = (week: Week | null, day: number): Span[] =>
    spansOn({ time_zone: 'UTC', week, closed_dates: [] }, day);
  const clockAt = (time: number): string => new Date(time).toISOString().slice(11, 16);
  const gaps = weekOf(() => []);
  for (let day = 1; day <= WEEKDAYS.length; day += 1) {
    const covered = shifts
      .flatMap((week) => [day - 1, day, day + 1].flatMap((near) => spansOf(week, near)))
      .sort((a, b) => a.start - b.start);
    for (const open of spansOf(opening, day)) {
      let from = open.start;
      for (const { start, end } of [...covered, { start: open.end, end: open.end }]) {
        const to = Math.min(start, open.end);
        if (from < to) gaps[weekdayOf(Math.floor(from / DAY))].push([clockAt(from), clockAt(to)]);
        from = Math.max(from, end);
      }
    }
  }
  return weekOf((day) => gaps[day].sort());
}

/** Until something depends on the workspace's time zone, it is only a default, and a device's may replace it. */
export function isZoneUnset(hours: Hours, members: readonly { shifts: Week | null }[]): boolean {
  return hours.time_zone === 'UTC' && isAlwaysOpen(hours) && members.every(({ shifts }) => !shifts);
}

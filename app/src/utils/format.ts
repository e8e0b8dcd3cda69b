// Dates, durations and counts as people read them, in the device's own locale and zone.
import { LIMITS } from '@team-inbox/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from '../locales';

type Moment = Date | string | number;

// Building a formatter is slow, and lists format many rows.
const clock = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const weekday = new Intl.DateTimeFormat(undefined, { weekday: 'short' });
const dayOfYear = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const fullDate = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
const grouped = new Intl.NumberFormat();

export function formatTime(moment: Moment): string {
  return clock.format(new Date(moment));
}

export function formatDate(moment: Moment): string {
  return fullDate.format(new Date(moment));
}

/** "Today", "Yesterday", "Tomorrow", or the date, with its year if that is not this one. */
export function formatDay(moment: Moment, now: Moment = Date.now()): string {
  const date = new Date(moment);
  const daysAgo = differenceInCalendarDays(now, date);
  if (daysAgo === 0) return t('common.time.today');
  if (daysAgo === 1) return t('common.time.yesterday');
  if (daysAgo === -1) return t('common.time.tomorrow');
  return (date.getFullYear() === new Date(now).getFullYear() ? dayOfYear : fullDate).format(date);
}

export function formatDateTime(moment: Moment, now: Moment = Date.now()): string {
  return t('common.time.dayAndTime', { day: formatDay(moment, now), time: formatTime(moment) });
}

/** For a list row: the time today, the weekday within a week, then the date. */
export function formatListTime(moment: Moment, now: Moment = Date.now()): string {
  const daysAgo = differenceInCalendarDays(now, moment);
  if (daysAgo === 0) return formatTime(moment);
  return daysAgo > 1 && daysAgo < 7 ? weekday.format(new Date(moment)) : formatDay(moment, now);
}

/** "45 s", "12 min", "3 h 5 min", "2 d". */
export function formatDuration(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (minutes === 0) return t('common.time.seconds', { count: seconds });
  if (hours === 0) return t('common.time.minutes', { count: minutes });
  if (hours >= 24) return t('common.time.days', { count: Math.floor(hours / 24) });
  const whole = t('common.time.hours', { count: hours });
  return minutes % 60 === 0 ? whole : `${whole} ${t('common.time.minutes', { count: minutes % 60 })}`;
}

export function formatAgo(moment: Moment, now: Moment = Date.now()): string {
  const ms = new Date(now).getTime() - new Date(moment).getTime();
  return ms < 60_000 ? t('common.time.now') : t('common.time.ago', { duration: formatDuration(ms) });
}

export function formatNumber(value: number): string {
  return grouped.format(value);
}

/** The server stops counting at its cap, so a count that reaches it reads "999+". */
export function formatCount(count: number): string {
  return count >= LIMITS.tabCount ? `${LIMITS.tabCount - 1}+` : String(count);
}

const KB = 1024;

/** Rounded up, so that a file just over a limit never reads as the limit itself. */
export function formatBytes(bytes: number): string {
  if (bytes < KB * KB) return t('chat.file.kilobytes', { size: formatNumber(Math.ceil(bytes / KB)) });
  return t('chat.file.megabytes', { size: formatNumber(Math.ceil((bytes / KB / KB) * 10) / 10) });
}

/** A place in a recording, such as 1:05. */
export function formatSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

// A time to come, as it reads after "until".
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from '../locales';
import { formatTime } from './format';

const namedDay = new Intl.DateTimeFormat(undefined, { weekday: 'short', day: 'numeric', month: 'short' });

/** "15:00", "tomorrow, 9:00" or "Thu 14 Jan, 9:00". */
export function formatUntil(moment: Date | string | number, now: string | number = Date.now()): string {
  const daysAhead = differenceInCalendarDays(moment, now);
  // "AM" must not wrap onto a line of its own.
  const time = formatTime(moment).replaceAll(' ', '\u00a0');
  if (daysAhead === 0) return time;
  const day = daysAhead === 1 ? t('assignment.tomorrow') : namedDay.format(new Date(moment));
  return t('common.time.dayAndTime', { day, time });
}

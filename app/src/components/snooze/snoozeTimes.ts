// The times that the snooze sheet offers.
import { HOUR, type Hours, LIMITS, nextSpan } from '@team-inbox/contract';
import { addDays } from 'date-fns/addDays';
import { nextMonday } from 'date-fns/nextMonday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

const MORNING_HOUR = 9;
const AFTERNOON_HOUR = 15;

export interface SnoozeTime {
  name: 'inAnHour' | 'afternoon' | 'tomorrow' | 'opening' | 'nextWeek';
  at: number;
}

const atHour = (day: Date | number, hour: number): number => setHours(startOfDay(day), hour).getTime();

/** A span that follows straight on from the one under way is no opening. */
function nextOpening(hours: Hours, from: number): number | undefined {
  const span = nextSpan(hours, from);
  if (!span || span.start > from) return span?.start;
  const start = nextSpan(hours, span.end)?.start;
  return start === span.end ? undefined : start;
}

export function snoozeTimes(hours: Hours, now: number): SnoozeTime[] {
  const opening = nextOpening(hours, now);
  const afternoon = atHour(now, AFTERNOON_HOUR);
  const monday = atHour(nextMonday(now), 0);
  const times: (SnoozeTime | false)[] = [
    { name: 'inAnHour', at: now + HOUR },
    afternoon > now + HOUR && { name: 'afternoon', at: afternoon },
    opening
      ? { name: 'opening', at: opening }
      : { name: 'tomorrow', at: atHour(addDays(now, 1), MORNING_HOUR) },
    { name: 'nextWeek', at: nextOpening(hours, monday) ?? atHour(monday, MORNING_HOUR) },
  ];
  return times.filter((time) => time !== false).filter(({ at }) => at <= now + LIMITS.snoozeMaxMs);
}

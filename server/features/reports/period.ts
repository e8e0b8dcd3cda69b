// A report's period, read a day at a time so that a long one never holds up other calls.
import { TZDate } from '@date-fns/tz';
import { DAY, HOUR, LIMITS, type PeriodQuery, type Span, spansBetween } from '@team-inbox/contract';
import { format } from 'date-fns/format';
import { iso } from '../../core/clock';
import { type Sql, sql } from '../../core/database/reader';
import { invalid } from '../../core/errors';

const USUAL_DAYS = 7;
const DAYS_AT_ONCE = 3;

export interface Day extends Span {
  date: string;
}

export interface Scope {
  workspaceId: string;
  /** An agent, who sees only their own figures. */
  onlyMemberId: string | null;
  timeZone: string;
  days: Day[];
}

export function daysOf({ since, until }: PeriodQuery, time_zone: string, now: number): Day[] {
  const to = until ? Date.parse(until) : now + 1;
  const from = since ? Date.parse(since) : to - USUAL_DAYS * DAY;
  if (from >= to) throw invalid('The period must end after it starts.', 'until');
  if (to - from > LIMITS.reportDays * DAY + HOUR)
    throw invalid(`A report covers at most ${LIMITS.reportDays} days.`, 'since');
  return Array.from(
    spansBetween({ time_zone, week: null, closed_dates: [] }, from, to),
    ({ start, end }) => ({
      date: format(new TZDate(start, time_zone), 'yyyy-MM-dd'),
      start: Math.max(start, from),
      end: Math.min(end, to),
    }),
  );
}

export async function forEachDay({ days }: Scope, read: (day: Day) => Promise<void>): Promise<void> {
  const left = days.values();
  await Promise.all(
    Array.from({ length: DAYS_AT_ONCE }, async () => {
      for (const day of left) await read(day);
    }),
  );
}

/** A condition on `waits`. A wait belongs to the day on which it ended. */
export function endedOn({ start, end }: Day, { workspaceId, onlyMemberId }: Scope): Sql {
  const theirs = onlyMemberId ? sql`and member_id = ${onlyMemberId}` : sql``;
  return sql`workspace_id = ${workspaceId} and ended_at >= ${iso(start)} and ended_at < ${iso(end)} ${theirs}`;
}

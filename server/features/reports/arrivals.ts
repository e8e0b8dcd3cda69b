// When in the week customers write.
import { tzOffset } from '@date-fns/tz';
import { MINUTE } from '@team-inbox/contract';
import { type Reader, sql } from '../../core/database/reader';
import { endedOn, forEachDay, type Scope } from './period';

/** From Monday, 24 counts a day. Every time zone is a whole number of quarter hours from UTC. */
export async function readArrivals(db: Reader, scope: Scope): Promise<number[][]> {
  const hours = new Array<number>(7 * 24).fill(0);
  await forEachDay(scope, async (day) => {
    const quarters = await db.rows<{ start: string; count: number }>(sql`
      select date_bin('15 minutes', started_at, 'epoch') as start, count(*) from waits where ${endedOn(day, scope)} group by 1`);
    for (const { start, count } of quarters) {
      const local = new Date(Date.parse(start) + tzOffset(scope.timeZone, new Date(start)) * MINUTE);
      const hour = ((local.getUTCDay() + 6) % 7) * 24 + local.getUTCHours();
      hours[hour] = (hours[hour] ?? 0) + count;
    }
  });
  return Array.from({ length: 7 }, (_, weekday) => hours.slice(weekday * 24, (weekday + 1) * 24));
}

// The number that a push puts on the app's icon, by the same rule as the bell.
import { isListedFor, MAX_BADGE, reachOf, type Team, type Teammate } from '@team-inbox/contract';
import { type Reader, sql } from '../../core/database/reader';
import type { Address } from './wantedAlerts';

/** A long queue fills every badge from its newest alerts, so the rest are seldom read. */
const FIRST_READ = 2 * MAX_BADGE;

/** `own` counts the alerts that are for that member alone. */
export async function readBadges(
  db: Reader,
  workspaceId: string,
  people: (Teammate & { own: number })[],
  team: Team,
  limit: number | null = FIRST_READ,
): Promise<Map<string, number>> {
  const shared = await db.rows<Address & { seen_by: string[]; count: number }>(sql`
    select *, count(*) from (
      select member_id, audience, channel_id, department_id, except_id, seen_by from notifications
      where workspace_id = ${workspaceId} and audience is not null order by at desc limit ${limit}) newest
    group by 1, 2, 3, 4, 5, 6`);
  const groups = shared.map((alerts) => ({ alerts, reach: reachOf(alerts, team) }));
  const badges = people.map((member): [string, number] => {
    const listed = groups.filter(({ alerts, reach }) => isListedFor(alerts, member, team, reach));
    return [
      member.id,
      Math.min(
        MAX_BADGE,
        listed.reduce((sum, { alerts }) => sum + alerts.count, member.own),
      ),
    ];
  });
  const isCutShort = shared.reduce((sum, { count }) => sum + count, 0) === limit;
  return isCutShort && badges.some(([, badge]) => badge < MAX_BADGE)
    ? readBadges(db, workspaceId, people, team, null)
    : new Map(badges);
}

// Who cannot be reached just now, for Workload.
import { MINUTE, type Workload } from '@team-inbox/contract';
import { iso, later } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import type { MemberRow } from '../../core/schema/rows';
import type { ReachTimes } from '../realtime/reach';

/** Longer than the sockets' heartbeat, and than a reload. */
const PRESENT_MS = MINUTE;

export type Reachability = Pick<Workload['members'][number], 'unreachable' | 'mail_works'>;

type Known = ReachTimes &
  Pick<MemberRow, 'id' | 'availability' | 'preferences'> & { used_at: string | null; has_phone: boolean };

/** Whoever is looking is using the app, and so is never unreachable. */
export async function readReachability(
  { db, clock, adapters }: Context,
  viewer: Pick<MemberRow, 'id' | 'workspace_id'>,
): Promise<Map<string, Reachability>> {
  const rows = await db.rows<Known>(sql`
    select id, availability, preferences, reach.*, (select at from member_use where member_id = members.id) as used_at,
      exists (select 1 from devices where member_id = members.id and platform <> 'web') as has_phone
    from members left join member_reach reach on reach.member_id = members.id
    where workspace_id = ${viewer.workspace_id} and status = 'active'`);
  const lately = iso(clock.now() - PRESENT_MS);
  return new Map(
    rows.map((row) => {
      const mail_works = row.preferences.mail && (row.mail_failed_at ?? '') <= (row.mail_accepted_at ?? '');
      const hasMissed = (row.missed_at ?? '') > later(row.reached_at, row.used_at ?? '');
      const hasApp =
        later(row.connected_at, row.used_at ?? '') > lately || (row.has_phone && adapters.push !== null);
      const isExpected = row.id !== viewer.id && row.availability !== 'off';
      return [row.id, { unreachable: isExpected && (hasMissed || !(hasApp || mail_works)), mail_works }];
    }),
  );
}

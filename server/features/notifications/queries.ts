// Which stored alerts are in a member's list. The contract's rule picks among the addresses in use.
import { isAddressedTo, reachOf, type Team, type Teammate } from '@team-inbox/contract';
import { type Reader, type Sql, sql } from '../../core/database/reader';
import type { Address } from './wantedAlerts';

const ADDRESS_KEY = sql`concat(audience, channel_id, '/', department_id, '/', except_id)`;

/** Two conditions on `notifications` that share no row: the member's own, and those for an audience. */
export async function listedFor(
  db: Reader,
  workspaceId: string,
  member: Teammate,
  team: Team,
): Promise<[Sql, Sql]> {
  const isShared = sql`workspace_id = ${workspaceId} and audience is not null`;
  const addresses = await db.rows<Address & { key: string }>(sql`
    select null as member_id, audience, channel_id, department_id, except_id, ${ADDRESS_KEY} as key
    from notifications where ${isShared} group by audience, channel_id, department_id, except_id`);
  const theirs = addresses.filter((to) => isAddressedTo(to, reachOf(to, team), member, team.routing));
  const isUnseen = sql`${member.id} <> all(seen_by)`;
  return [
    sql`member_id = ${member.id} and ${isUnseen}`,
    sql`${isShared} and member_id is distinct from ${member.id}::uuid and ${isUnseen}
      and ${ADDRESS_KEY} = any(${theirs.map(({ key }) => key)}::text[])`,
  ];
}

// The SQL twin of the contract's `isListedFor`.
import { isAdmin, type Routing, servesChannel } from '@team-inbox/contract';
import { type Sql, sql } from '../../core/database/reader';
import type { MemberRow } from '../../core/schema/rows';

export function ownedBy(member: MemberRow): Sql {
  return sql`member_id = ${member.id} and ${member.id} <> all(seen_by)`;
}

export function sharedWith(member: MemberRow, routing: Routing, channelIds: string[]): Sql {
  const served = channelIds.filter(
    (id) => member.availability === 'available' && servesChannel(member, id, routing),
  );
  return sql`workspace_id = ${member.workspace_id} and audience is not null
    and member_id is distinct from ${member.id}::uuid and ${member.id} <> all(seen_by)
    and case audience when 'admins' then ${isAdmin(member)}::boolean else channel_id = any(${served}::uuid[]) end`;
}

// Who is in a chat's pool, and who a notification is for.
import type { Notification } from '../records/notifications';
import type { Department, Routing } from '../records/routing';
import type { Member } from '../records/team';
import { isAdmin } from './roles';

export type Teammate = Pick<Member, 'id' | 'role' | 'status' | 'availability'>;
export type Pools = Pick<Routing, 'pools' | 'serving_admin_ids' | 'departments'>;

export interface Team {
  members: ReadonlyMap<string, Teammate & Pick<Member, 'not_responding'>>;
  routing: Routing;
}

/**
 * How far a pool's alert has to go to find someone: to its available members; else to those on a break and the
 * admins; else even to the one whom it leaves out.
 */
export type Reach = 'available' | 'backup' | 'anyone';

export interface Addressing
  extends Pick<Notification, 'member_id' | 'audience' | 'channel_id'>,
    Partial<Pick<Notification, 'department_id' | 'except_id'>> {}

export function departmentOf(id: string | null | undefined, routing: Pools): Department | undefined {
  return id ? routing.departments.find((department) => department.id === id) : undefined;
}

/** A pool goes by the id of its department, or else of its channel. */
export function poolIdOf(chat: Pick<Addressing, 'channel_id' | 'department_id'>, routing: Pools): string {
  return departmentOf(chat.department_id, routing)?.id ?? chat.channel_id ?? '';
}

export function isInPool(member: Teammate, poolId: string, routing: Pools): boolean {
  if (member.status !== 'active') return false;
  const chosen = departmentOf(poolId, routing)?.member_ids ?? routing.pools[poolId];
  if (chosen) return chosen.includes(member.id);
  return member.role === 'agent' || routing.serving_admin_ids.includes(member.id);
}

export function reachOf(to: Addressing, { members, routing }: Team): Reach {
  if (to.audience === null || to.audience === 'admins') return 'available';
  const poolId = poolIdOf(to, routing);
  let reach: Reach = 'anyone';
  for (const member of members.values()) {
    if (member.id === to.except_id || member.status !== 'active' || member.availability === 'off') continue;
    const serves = !member.not_responding && isInPool(member, poolId, routing);
    if (serves && member.availability === 'available') return 'available';
    if (serves || isAdmin(member)) reach = 'backup';
  }
  return reach;
}

export function isAddressedTo(to: Addressing, reach: Reach, member: Teammate, routing: Routing): boolean {
  if (member.status !== 'active') return false;
  if (to.member_id === member.id) return true;
  if (to.audience === null) return false;
  if (to.audience !== 'pool' && isAdmin(member)) return true;
  if (to.audience === 'admins' || (member.id === to.except_id && reach !== 'anyone')) return false;
  const poolId = poolIdOf(to, routing);
  const serves = isInPool(member, poolId, routing);
  if (reach !== 'available') return isAdmin(member) || (serves && member.availability !== 'off');
  const overhears = isAdmin(member) && !routing.enabled && poolId === to.channel_id;
  return member.availability === 'available' && (serves || overhears);
}

/** Whether it belongs in this member's list and badge. Give `reach` when asking for many members. */
export function isListedFor(
  notification: Addressing & Pick<Notification, 'seen_by'>,
  member: Teammate,
  team: Team,
  reach: Reach = reachOf(notification, team),
): boolean {
  return (
    !notification.seen_by.includes(member.id) && isAddressedTo(notification, reach, member, team.routing)
  );
}

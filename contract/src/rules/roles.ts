// Who may do what.
import type { Member, Role } from '../records/team';

/** `user` is anyone signed in, even without a workspace. */
export type Access = 'public' | 'user' | 'member' | 'admin' | 'owner';

export function isAdmin(member: { role: Role }): boolean {
  return member.role !== 'agent';
}

export function roleAllows(role: Role, access: Access): boolean {
  if (access === 'owner') return role === 'owner';
  return access !== 'admin' || role !== 'agent';
}

/**
 * Removing someone or changing their role. Admins manage agents, and their own invitations until they are accepted.
 * Only the owner manages admins.
 */
export function mayManage(
  actor: Pick<Member, 'id' | 'role'>,
  target: Pick<Member, 'role' | 'status' | 'invited_by'>,
): boolean {
  if (target.role === 'owner' || !isAdmin(actor)) return false;
  const isOwnInvitation = target.status === 'invited' && target.invited_by === actor.id;
  return target.role === 'agent' || actor.role === 'owner' || isOwnInvitation;
}

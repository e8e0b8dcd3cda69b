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

/** Removing someone or changing their role: admins manage agents, and only the owner manages admins. */
export function mayManage(actor: Pick<Member, 'role'>, target: Pick<Member, 'role'>): boolean {
  if (target.role === 'owner') return false;
  return target.role === 'admin' ? actor.role === 'owner' : isAdmin(actor);
}

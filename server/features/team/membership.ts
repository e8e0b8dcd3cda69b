// A new member's row, and the checks that changes to the team share.
import { isAdmin, mayManage, type Role } from '@team-inbox/contract';
import { forbidden, found } from '../../core/errors';
import { newId } from '../../core/ids';
import type { MemberRow } from '../../core/schema/rows';
import type { Write } from '../../core/writes/write';

export interface Person {
  email: string;
  role: Role;
  display_name?: string;
}

export function newMember(workspaceId: string, userId: string, person: Person): MemberRow {
  return {
    id: newId(),
    seq: 0,
    workspace_id: workspaceId,
    user_id: userId,
    email: person.email,
    display_name: person.display_name ?? person.email.replace(/@.*/, ''),
    has_name: person.display_name !== undefined,
    role: person.role,
    status: person.role === 'owner' ? 'active' : 'invited',
    invited_by: null,
    availability: 'available',
    break_until: null,
    off_until: null,
    shifts: null,
    shift_turn_at: null,
    not_responding: false,
    signed_out: false,
    chat_limit: null,
    last_turn: 0,
    preferences: { muted_kinds: [], show_previews: true, sound: true, mail: true },
  };
}

export function currentMember(write: Write, id: string): MemberRow {
  const member = write.members.get(id);
  return found(member?.status === 'removed' ? null : member, 'member');
}

export function checkManages(actor: MemberRow, target: MemberRow): void {
  if (mayManage(actor, target)) return;
  if (!isAdmin(actor)) throw forbidden('Only admins can change the team.');
  throw forbidden(
    target.role === 'owner'
      ? 'The owner stays the owner.'
      : 'Only the owner can remove an admin or change their role.',
  );
}

// Joining, changing and leaving the team.
import { type api, type CheckedInput, isAdmin, mayManage, type Role } from '@team-inbox/contract';
import { sql } from '../../core/database/reader';
import { forbidden, found, invalid } from '../../core/errors';
import { newId } from '../../core/ids';
import { defineJob } from '../../core/jobs/job';
import type { MemberRow } from '../../core/schema/rows';
import { contacts, members, notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { checkAssignable, moveChat, moveContact, reasonFor } from '../assignment/move';
import { selectChats } from '../conversations/chats';
import { setAvailability } from './availability';
import { upsertUser } from './users';

export const invitationJob = defineJob<{ memberId: string; invitedBy: string }>('mail_invitation');

interface Person {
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
    availability: 'available',
    break_until: null,
    chat_limit: null,
    last_turn: 0,
    preferences: { muted_kinds: [], show_previews: true },
  };
}

function currentMember(write: Write, id: string): MemberRow {
  const member = write.members.get(id);
  return found(member?.status === 'removed' ? null : member, 'member');
}

function checkManages(actor: MemberRow, target: MemberRow): void {
  if (mayManage(actor, target)) return;
  if (!isAdmin(actor)) throw forbidden('Only admins can change the team.');
  throw forbidden(
    target.role === 'owner'
      ? 'The owner stays the owner.'
      : 'Only the owner can remove an admin or change their role.',
  );
}

export async function invite(write: Write, actorId: string, person: Person): Promise<MemberRow> {
  const actor = write.actor(actorId);
  const known = [...write.members.values()].find(
    ({ email, status }) => email === person.email && status !== 'removed',
  );
  if (known?.status === 'active')
    throw invalid(`${known.display_name} is already on the team.`, 'email', 'already_member');
  if (known && known.role !== person.role) checkManages(actor, known);
  const [user] = await write.execute<{ id: string }>(upsertUser(person.email));
  const member = known
    ? write.update(members, known, { role: person.role })
    : write.insert(members, newMember(write.workspace.id, found(user, 'user').id, person));
  write.enqueue(invitationJob, { memberId: member.id, invitedBy: actor.display_name });
  return member;
}

export async function changeMember(
  write: Write,
  actorId: string,
  { params, body }: CheckedInput<typeof api.updateMember>,
): Promise<MemberRow> {
  const { display_name, role, chat_limit, break_until } = body;
  const actor = write.actor(actorId);
  if (!isAdmin(actor) && (params.id !== actor.id || chat_limit !== undefined)) {
    throw forbidden('Only admins can change other members, or a limit.');
  }
  const member = currentMember(write, params.id);
  const changesRole = role !== undefined && role !== member.role;
  if (changesRole) checkManages(actor, member);
  const availability = body.availability ?? member.availability;
  if (break_until && (availability !== 'break' || break_until <= write.nowIso)) {
    throw invalid('Only a break has an end, and it must be in the future.', 'break_until');
  }

  write.update(members, member, {
    display_name,
    role,
    chat_limit,
    has_name: display_name ? true : undefined,
  });
  if (changesRole) write.notify({ topic: 'callers', memberId: member.id });
  if (body.availability || break_until !== undefined)
    await setAvailability(write, member, availability, break_until ?? null);
  return member;
}

export async function handOverWaiting(
  write: Write,
  actorId: string,
  memberId: string,
  to: string | null,
): Promise<number> {
  if (actorId !== memberId && !isAdmin(write.actor(actorId)))
    throw forbidden('Only admins can hand over a colleague’s chats.');
  const member = currentMember(write, memberId);
  checkAssignable(write, to);
  if (to === member.id) throw invalid('Choose someone else.', 'member_id');
  const chats = await selectChats(
    write,
    sql`assignee_id = ${member.id} and busy_until is not null and waiting_since is not null`,
  );
  const move = { to, by: actorId, reason: reasonFor(to, actorId), group: { continuing: false } };
  for (const chat of chats) moveChat(write, chat, move);
  return chats.length;
}

export async function removeMember(
  write: Write,
  actorId: string,
  memberId: string,
  heir: string | null,
): Promise<MemberRow> {
  const member = currentMember(write, memberId);
  checkManages(write.actor(actorId), member);
  checkAssignable(write, heir, 'hand_over_to');
  if (heir === member.id) throw invalid('Choose someone who is staying.', 'hand_over_to');

  const move = { to: heir, by: actorId, reason: 'member_removed', group: { continuing: false } } as const;
  const chats = await selectChats(write, sql`assignee_id = ${member.id}`);
  const theirContacts = await write.select(contacts, sql`assignee_id = ${member.id}`);
  const theirAlerts = await write.select(notifications, sql`member_id = ${member.id}`);
  await write.execute(sql`delete from devices where member_id = ${member.id}`);
  for (const chat of chats) moveChat(write, chat, move);
  for (const contact of theirContacts) moveContact(write, contact, move);
  for (const notification of theirAlerts) write.delete(notifications, notification);
  write.notify({ topic: 'callers', memberId: member.id });
  return write.update(members, member, { status: 'removed', break_until: null });
}

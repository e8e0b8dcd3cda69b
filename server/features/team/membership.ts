// Joining and leaving the team.
import { isAdmin, mayManage, type Role } from '@team-inbox/contract';
import { sql } from '../../core/database/reader';
import { forbidden, found, invalid } from '../../core/errors';
import { newId } from '../../core/ids';
import { defineJob } from '../../core/jobs/job';
import type { MemberRow } from '../../core/schema/rows';
import { contacts, members, messages, notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { checkAssignable } from '../assignment/assignable';
import { moveContact } from '../assignment/usualPerson';
import { heldChat, loadChats, selectChats } from '../conversations/chats';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import { updateMessage } from '../conversations/messageRows';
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
    off_until: null,
    shifts: null,
    shift_turn_at: null,
    not_responding: false,
    signed_out: false,
    chat_limit: null,
    last_turn: 0,
    preferences: { muted_kinds: [], show_previews: true },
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

  const move = { to: heir, by: actorId, reason: 'member_removed', manner: 'leaving' } as const;
  const occasion = { continuing: false };
  const scheduled = await write.select(messages, sql`author_id = ${member.id} and status = 'scheduled'`);
  await loadChats(
    write,
    scheduled.map((message) => message.conversation_id),
  );
  const chats = await selectChats(write, sql`assignee_id = ${member.id}`);
  const theirContacts = await write.select(contacts, sql`assignee_id = ${member.id}`);
  const theirAlerts = await write.select(notifications, sql`member_id = ${member.id}`);
  await write.execute(sql`delete from devices where member_id = ${member.id}`);
  write.update(members, member, {
    status: 'removed',
    break_until: null,
    off_until: null,
    shift_turn_at: null,
  });
  for (const message of scheduled) {
    const chat = heldChat(write, message.conversation_id);
    updateMessage(write, chat, message, { status: 'cancelled' });
    applyEvent(write, chat, { type: 'needsReply', by: null }, occasion);
  }
  for (const chat of chats) applyEvent(write, chat, { type: 'moved', ...move }, occasion);
  for (const contact of theirContacts) moveContact(write, contact, move);
  for (const notification of theirAlerts) write.delete(notifications, notification);
  write.notify({ topic: 'callers', memberId: member.id });
  return member;
}

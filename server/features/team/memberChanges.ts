// What a member may change about themselves, and an admin about anyone.
import { type api, type CheckedInput, isAdmin, isZoneUnset } from '@team-inbox/contract';
import { forbidden, invalid } from '../../core/errors';
import type { MemberRow } from '../../core/schema/rows';
import { members } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { checkHeir, followChoice, setAvailability } from './availability';
import { checkManages, currentMember } from './membership';
import { changeShifts } from './timetable';
import { startHandOver } from './waitingChats';

type Change = CheckedInput<typeof api.updateMember>['body'];

/** The availability asked for, and when it ends. Choosing the same one again keeps its end. */
function checkedAvailability(write: Write, member: MemberRow, change: Change) {
  const { break_until, off_until, keep_chats, hand_over_to } = change;
  const availability = change.availability ?? (off_until ? 'off' : member.availability);
  if (break_until && (availability !== 'break' || break_until <= write.nowIso)) {
    throw invalid('Only a break has an end, and it must be in the future.', 'break_until');
  }
  if (off_until && (availability !== 'off' || off_until <= write.nowIso)) {
    throw invalid('Only being off has a day of return, and it must be in the future.', 'off_until');
  }
  if (availability !== 'off' && (keep_chats || hand_over_to !== undefined)) {
    throw invalid(
      'Chats are kept or handed over only on going off.',
      keep_chats ? 'keep_chats' : 'hand_over_to',
    );
  }
  checkHeir(write, member, hand_over_to, 'hand_over_to');
  const end = availability === 'off' ? 'off_until' : 'break_until';
  return { availability, until: change[end] === undefined ? member[end] : change[end] };
}

export async function changeMember(
  write: Write,
  actorId: string,
  { params, body }: CheckedInput<typeof api.updateMember>,
): Promise<MemberRow> {
  const { display_name, role, chat_limit, shifts, time_zone } = body;
  const actor = write.actor(actorId);
  if (!isAdmin(actor) && (params.id !== actor.id || chat_limit !== undefined)) {
    throw forbidden('Only admins can change other members, or a limit.');
  }
  const member = currentMember(write, params.id);
  const changesRole = role !== undefined && role !== member.role;
  if (changesRole) checkManages(actor, member);
  const { availability, until } = checkedAvailability(write, member, body);

  const { hours } = write.workspace.routing;
  if (shifts && time_zone && isZoneUnset(hours, [...write.members.values()]))
    write.updateRouting({ hours: { ...hours, time_zone } });
  write.update(members, member, {
    display_name,
    role,
    chat_limit,
    has_name: display_name ? true : undefined,
  });
  if (changesRole) write.notify({ topic: 'callers', memberId: member.id });
  if (shifts !== undefined) changeShifts(write, member, shifts);
  if (body.availability || body.break_until !== undefined || body.off_until !== undefined) {
    setAvailability(write, member, availability, until);
  }
  if (availability === 'off') await followChoice(write, member, body, actor.id);
  return member;
}

export function handOverFor(
  write: Write,
  actorId: string,
  memberId: string,
  to: string | null,
): Promise<number> {
  if (actorId !== memberId && !isAdmin(write.actor(actorId))) {
    throw forbidden('Only admins can hand over a colleague’s chats.');
  }
  const member = currentMember(write, memberId);
  checkHeir(write, member, to, 'member_id');
  return startHandOver(write, { from: member.id, to, by: actorId });
}

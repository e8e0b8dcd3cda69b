// Available, on a break or off. A person or their shift sets it, and it never follows the socket.
import type { Availability, LeavingChoice } from '@team-inbox/contract';
import { invalid } from '../../core/errors';
import type { MemberRow } from '../../core/schema/rows';
import { members } from '../../core/schema/tables';
import { perWrite, type Write } from '../../core/writes/write';
import { checkAssignable } from '../assignment/assignable';
import { returnedMembers } from '../notifications/raise';
import { startCovering, startHandOver } from './waitingChats';

/** Members who have gone off or come back in this write, and up to which news each keeps their chats. */
const coverChanges = perWrite(() => new Map<string, number | null>());

export function setAvailability(
  write: Write,
  member: MemberRow,
  availability: Availability,
  until: string | null = null,
): void {
  const [wasOff, isOff] = [member.availability === 'off', availability === 'off'];
  write.update(members, member, {
    availability,
    break_until: availability === 'break' ? until : null,
    off_until: isOff ? until : null,
    signed_out: false,
    not_responding: member.not_responding && availability === member.availability,
  });
  if (wasOff === isOff) return;
  coverChanges(write).set(member.id, null);
  if (wasOff) returnedMembers(write).add(member.id);
  else returnedMembers(write).delete(member.id);
}

/** A last step, so that a thousand shifts ending together cost one read. */
export async function coverChats(write: Write): Promise<void> {
  const changes = coverChanges(write);
  if (changes.size === 0) return;
  await startCovering(write, Object.fromEntries(changes));
}

export function checkHeir(
  write: Write,
  member: MemberRow,
  heir: string | null | undefined,
  field: string,
): void {
  checkAssignable(write, heir, field);
  if (heir === member.id) throw invalid('Choose someone else.', field);
}

/** For a member who is off. */
export async function followChoice(
  write: Write,
  member: MemberRow,
  choice: LeavingChoice,
  by: string,
): Promise<void> {
  if (choice.hand_over_to !== undefined)
    await startHandOver(write, { from: member.id, to: choice.hand_over_to, by });
  else if (choice.keep_chats !== undefined)
    coverChanges(write).set(member.id, choice.keep_chats ? write.nextOrdinal() : 0);
}

/** Signing out of the last device sets a member off, so that chats are not routed to nobody. It is never refused. */
export async function goOffOnSignOut(write: Write, member: MemberRow, choice: LeavingChoice): Promise<void> {
  if (member.availability !== 'off') {
    setAvailability(write, member, 'off');
    write.update(members, member, { signed_out: true });
  }
  const heir = choice.hand_over_to;
  const isHeirGone = heir && (heir === member.id || write.members.get(heir)?.status !== 'active');
  await followChoice(write, member, isHeirGone ? {} : choice, member.id);
}

export function returnOnSignIn(write: Write, member: MemberRow): void {
  if (member.signed_out) setAvailability(write, member, 'available');
}

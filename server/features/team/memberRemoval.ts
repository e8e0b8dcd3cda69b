// Removing a member. They lose access at once, and what they held moves in steps.
import { sql } from '../../core/database/reader';
import { invalid } from '../../core/errors';
import { CHATS_PER_STEP, type RemovalPlan } from '../../core/jobs/removals';
import type { MemberRow } from '../../core/schema/rows';
import { contacts, members, messages, notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { checkAssignable } from '../assignment/assignable';
import { moveContact } from '../assignment/usualPerson';
import { heldChat, loadChats, selectChats } from '../conversations/chats';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import type { Occasion } from '../conversations/lifecycle/journal';
import { updateMessage } from '../conversations/messageRows';
import { checkManages, currentMember } from './membership';
import { type HandOver, heirOrQueue } from './waitingChats';

export async function endMembership(write: Write, { from, to, by }: HandOver): Promise<MemberRow> {
  const member = currentMember(write, from);
  checkManages(write.actor(by), member);
  checkAssignable(write, to, 'hand_over_to');
  if (to === member.id) throw invalid('Choose someone who is staying.', 'hand_over_to');
  await write.execute(sql`delete from devices where member_id = ${member.id}`);
  write.notify({ topic: 'callers', memberId: member.id });
  return write.update(members, member, {
    status: 'removed',
    break_until: null,
    off_until: null,
    shift_turn_at: null,
  });
}

/** Soonest first, so that none falls due before its step. Resolves to how many. */
async function cancelSomeScheduled(write: Write, authorId: string, occasion: Occasion): Promise<number> {
  const scheduled = await write.select(
    messages,
    sql`author_id = ${authorId} and status = 'scheduled' order by send_at limit ${CHATS_PER_STEP}`,
  );
  await loadChats(
    write,
    scheduled.map((message) => message.conversation_id),
  );
  for (const message of scheduled) {
    const chat = heldChat(write, message.conversation_id);
    updateMessage(write, chat, message, { status: 'cancelled' });
    applyEvent(write, chat, { type: 'needsReply', by: null }, occasion);
  }
  return scheduled.length;
}

export const memberRemoval: RemovalPlan<HandOver & Occasion> = {
  kind: 'member',
  remaining: ({ from }) =>
    sql`(select from conversations where assignee_id = ${from} union all select from contacts where assignee_id = ${from}) held`,

  async step(write, state) {
    const { from, by, continuing } = state;
    const move = { to: heirOrQueue(write, state), by, reason: 'member_removed', manner: 'leaving' } as const;
    const occasion = { continuing };
    const cancelled = await cancelSomeScheduled(write, from, occasion);
    // Open ones first, since only in those does a customer wait.
    const chats = await selectChats(
      write,
      sql`assignee_id = ${from} order by status desc, last_message_at desc limit ${CHATS_PER_STEP}`,
    );
    const theirContacts = await write.select(contacts, sql`assignee_id = ${from} limit ${CHATS_PER_STEP}`);
    const theirAlerts = await write.select(notifications, sql`member_id = ${from} limit ${CHATS_PER_STEP}`);
    const isCut = [cancelled, chats.length, theirContacts.length, theirAlerts.length].includes(
      CHATS_PER_STEP,
    );
    occasion.continuing ||= isCut;

    for (const chat of chats) applyEvent(write, chat, { type: 'moved', ...move }, occasion);
    for (const contact of theirContacts) moveContact(write, contact, move);
    for (const notification of theirAlerts) write.delete(notifications, notification);
    return { done: chats.length + theirContacts.length, next: isCut ? { ...state, ...occasion } : null };
  },
};

// Available, on a break or off. It is set by a person, and never follows the socket.
import type { Availability } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import type { MemberRow } from '../../core/schema/rows';
import { members } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { selectChats } from '../conversations/chats';
import { conversations } from '../conversations/chatTable';
import { returnedMembers } from '../notifications/raise';

export async function setAvailability(
  write: Write,
  member: MemberRow,
  availability: Availability,
  breakUntil: string | null,
): Promise<void> {
  const isReturning = member.availability === 'off' && availability !== 'off';
  write.update(members, member, { availability, break_until: availability === 'break' ? breakUntil : null });
  if (!isReturning) return;
  returnedMembers(write).add(member.id);
  for (const chat of await selectChats(write, sql`assignee_id = ${member.id} and needs_cover`)) {
    write.update(conversations, chat, { needs_cover: false }, { quiet: true });
  }
}

export async function endFinishedBreaks({ db, writes, clock }: Context): Promise<void> {
  const workspaces = await db.rows<{ id: string }>(
    sql`select distinct workspace_id as id from members where break_until <= ${iso(clock.now())}`,
  );
  for (const { id } of workspaces) {
    await writes.run(id, async (write) => {
      for (const member of write.members.values()) {
        if (member.break_until && member.break_until <= write.nowIso)
          await setAvailability(write, member, 'available', null);
      }
    });
  }
}

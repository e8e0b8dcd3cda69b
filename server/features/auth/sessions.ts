// Tokens. Each binds once, to one membership.
import { randomBytes } from 'node:crypto';
import type { LeavingChoice, OwnMember } from '@team-inbox/contract';
import { type Caller, hashToken } from '../../core/callers';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { type Reader, sql } from '../../core/database/reader';
import { newId } from '../../core/ids';
import { members } from '../../core/schema/tables';
import { goOffOnSignOut, returnOnSignIn } from '../team/availability';

export async function readOwnMember(db: Reader, memberId: string): Promise<OwnMember | null> {
  const member = await db.row<OwnMember>(sql`
    select ${members.all},
      (select push_token from devices where member_id = members.id order by registered_at desc limit 1) as push_token
    from members where id = ${memberId}`);
  return member ?? null;
}

/** Entering a workspace accepts its invitation. */
export async function startSession(
  { db, writes, clock, secrets }: Context,
  userId: string,
  membership: { id: string; workspace_id: string } | undefined,
): Promise<{ token: string; member: OwnMember | null }> {
  if (membership) {
    await writes.run(membership.workspace_id, (write) => {
      const member = write.members.get(membership.id);
      if (member?.status === 'invited') write.update(members, member, { status: 'active' });
      if (member?.status === 'active') returnOnSignIn(write, member);
    });
  }
  const token = randomBytes(32).toString('base64url');
  await db.rows(sql`
    with remembered as (update users set last_workspace_id = ${membership?.workspace_id ?? null} where id = ${userId})
    insert into sessions (id, token_hash, user_id, member_id, used_at, key_id)
    values (${newId()}, ${hashToken(token)}, ${userId}, ${membership?.id ?? null}, ${iso(clock.now())}, ${secrets.keyId})`);
  return { token, member: membership ? await readOwnMember(db, membership.id) : null };
}

/** Signing out of the last device sets a member off, so that chats are not routed to nobody. */
export async function endSession(
  { db, writes, bus }: Context,
  { sessionId, member }: Caller,
  choice: LeavingChoice = {},
): Promise<void> {
  const deletion = sql`delete from sessions where id = ${sessionId}`;
  if (!member) {
    await db.rows(deletion);
    return bus.publish({ topic: 'callers', sessionId });
  }
  // In one commit, since a sign-out cannot be repeated once its token is gone.
  await writes.run(member.workspace_id, async (write) => {
    await write.execute(deletion);
    write.notify({ topic: 'callers', sessionId });
    const others = await write.query(sql`select 1 from sessions where member_id = ${member.id} limit 1`);
    if (others.length === 0) await goOffOnSignOut(write, write.actor(member.id), choice);
  });
}

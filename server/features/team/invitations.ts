// Inviting someone, and the mail that tells them.
import { api, DAY, mayManage } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import { type Config, OPEN_SERVER_LIMITS } from '../../core/config';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { found, invalid, Refusal } from '../../core/errors';
import { defineJob } from '../../core/jobs/job';
import type { MemberRow } from '../../core/schema/rows';
import { members } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { checkManages, newMember, type Person } from './membership';
import { upsertUser } from './users';

const invitationJob = defineJob<{ memberId: string; invitedBy: string }>('mail_invitation');

/** The day runs from its first invitation. */
async function countAgainstDay(write: Write): Promise<void> {
  const most = OPEN_SERVER_LIMITS.invitationsPerDay;
  const isSameDay = sql`(invitations_since > ${iso(write.now - DAY)}) is true`;
  const counted = await write.execute(sql`update workspaces
    set invitations = case when ${isSameDay} then invitations + 1 else 1 end,
      invitations_since = case when ${isSameDay} then invitations_since else ${write.nowIso} end
    where id = ${write.workspace.id} and not (${isSameDay} and invitations >= ${most}) returning 1`);
  if (counted.length > 0) return;
  throw new Refusal(
    429,
    'rate_limited',
    `A workspace on this server can send ${most} invitations a day. Try again tomorrow.`,
  );
}

async function invite(write: Write, config: Config, actorId: string, person: Person): Promise<MemberRow> {
  const actor = write.actor(actorId);
  const { role, display_name } = person;
  const known = [...write.members.values()].find(
    ({ email, status }) => email === person.email && status !== 'removed',
  );
  if (known?.status === 'active')
    throw invalid(`${known.display_name} is already on the team.`, 'email', 'already_member');
  if (known && known.role !== role) checkManages(actor, known);
  if (config.workspaceCreators === 'anyone') await countAgainstDay(write);

  // Repeating the owner's invitation of an admin must not give the right to withdraw it.
  const invited_by = known && !mayManage(actor, known) ? known.invited_by : actor.id;
  const [user] = await write.execute<{ id: string }>(upsertUser(person.email));
  const member = known
    ? write.update(members, known, {
        role,
        invited_by,
        display_name,
        has_name: display_name ? true : undefined,
      })
    : write.insert(members, { ...newMember(write.workspace.id, found(user, 'user').id, person), invited_by });
  write.enqueue(invitationJob, { memberId: member.id, invitedBy: `${actor.display_name} (${actor.email})` });
  return member;
}

export function addInvitations({ route, writes, jobs, db, adapters, config }: Context): void {
  route(
    api.inviteMember,
    ({ workspaceId, member, body }) =>
      writes.run(workspaceId, (write) => invite(write, config, member.id, body)),
    { perMinute: 2000 },
  );

  jobs.handle(invitationJob, async ({ payload }) => {
    const invitation = await db.row<{ email: string; name: string }>(sql`
      select email, name from members join workspaces on workspaces.id = workspace_id
      where members.id = ${payload.memberId} and status <> 'removed'`);
    if (!invitation) return;
    await adapters.mail.send({
      to: invitation.email,
      subject: `Join ${invitation.name} on Team Inbox`,
      text: [
        `${payload.invitedBy} has invited you to answer customers with ${invitation.name}.`,
        `Open ${config.publicUrl} and sign in with this e-mail address.`,
        `In the phone app, enter this as the server address: ${config.publicUrl}`,
      ].join('\n\n'),
    });
  });
}

// Routes for members, and the invitation mail.
import { api, type CallResult } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { found } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { splitCursor, toPage } from '../../core/paging';
import type { MemberRow } from '../../core/schema/rows';
import { members } from '../../core/schema/tables';
import { changeMember, handOverFor } from './memberChanges';
import { invitationJob, invite, removeMember } from './membership';
import { addHoursRoutes } from './timetable';
import { addWorkspaceRoutes } from './workspaces';

function mailInvitations({ jobs, db, adapters, config }: Context): void {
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

export function teamFeature(context: Context): void {
  const { route, db, writes } = context;
  addWorkspaceRoutes(context);
  mailInvitations(context);
  addHoursRoutes(context);

  // Routing notes every call that is not a read, so this one has nothing more to do.
  route(api.markActive, async () => OK);

  route(api.listMembers, async ({ workspaceId, query: { cursor, limit, include_removed } }) => {
    const rows = await db.rows<MemberRow>(sql`select ${members.all} from members
      where workspace_id = ${workspaceId} and (${include_removed} or status <> 'removed')
        ${cursor ? sql`and id > ${splitCursor(cursor).id}` : sql``}
      order by id limit ${limit + 1}`);
    return toPage(rows, limit, (member) => member.id);
  });

  route(
    api.inviteMember,
    ({ workspaceId, member, body }) => writes.run(workspaceId, (write) => invite(write, member.id, body)),
    {
      perMinute: 2000,
    },
  );

  route(api.updateMember, ({ workspaceId, member, params, body }) =>
    writes.run(workspaceId, (write) => changeMember(write, member.id, { params, body })),
  );

  route(api.memberHoldings, async ({ workspaceId, params }) =>
    found(
      await db.row<CallResult<typeof api.memberHoldings>>(sql`
        select held.*, (select count(*) from contacts where assignee_id = members.id) as contacts,
          (select count(*) from messages where author_id = members.id and status = 'scheduled') as scheduled_messages,
          (select count(*) from sessions where member_id = members.id) as sign_ins
        from members, lateral (
          select count(*) filter (where status = 'open') as open_chats, count(waiting_since) as waiting_chats,
            count(*) filter (where status = 'archived') as archived_chats
          from conversations where assignee_id = members.id) held
        where members.id = ${params.id} and workspace_id = ${workspaceId}`),
      'member',
    ),
  );

  route(api.handOverWaiting, async ({ workspaceId, member, params, body }) => ({
    moved: await writes.run(workspaceId, (write) => handOverFor(write, member.id, params.id, body.member_id)),
  }));

  route(api.removeMember, ({ workspaceId, member, params, body }) =>
    writes.run(workspaceId, (write) => removeMember(write, member.id, params.id, body.hand_over_to), {
      alone: true,
    }),
  );
}

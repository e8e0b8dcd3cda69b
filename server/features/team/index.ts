// Routes for members.
import { api, type CallResult } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { found } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { finishRemovals, remover } from '../../core/jobs/removals';
import { splitCursor, toPage } from '../../core/paging';
import { readOwn } from '../../core/records';
import { members } from '../../core/schema/tables';
import { addInvitations } from './invitations';
import { changeMember, handOverFor } from './memberChanges';
import { endMembership, memberRemoval } from './memberRemoval';
import { addHoursRoutes } from './timetable';
import { covering, handingOver } from './waitingChats';
import { addWorkspaceRoutes } from './workspaces';

export function teamFeature(context: Context): void {
  const { route, db, writes } = context;
  addWorkspaceRoutes(context);
  addInvitations(context);
  addHoursRoutes(context);
  finishRemovals(context, handingOver);
  finishRemovals(context, covering);

  // Routing notes every call that is not a read, so this one has nothing more to do.
  route(api.markActive, async () => OK);

  route(api.listMembers, async ({ workspaceId, query: { cursor, limit, include_removed } }) => {
    const rows = await db.select(
      members,
      sql`workspace_id = ${workspaceId} and (${include_removed} or status <> 'removed')
        ${cursor ? sql`and id > ${splitCursor(cursor).id}` : sql``}
      order by id limit ${limit + 1}`,
    );
    return toPage(rows, limit, (member) => member.id);
  });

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
          select count(*) filter (where status = 'open') as open_chats,
            count(*) filter (where wait_stage <> 'lapsed') as waiting_chats,
            count(*) filter (where status = 'archived') as archived_chats
          from conversations where assignee_id = members.id) held
        where members.id = ${params.id} and workspace_id = ${workspaceId}`),
      'member',
    ),
  );

  route(api.handOverWaiting, async ({ workspaceId, member, params, body }) => ({
    moved: await writes.run(workspaceId, (write) => handOverFor(write, member.id, params.id, body.member_id)),
  }));

  const removeMember = remover(context, memberRemoval);
  route(api.removeMember, async (input) => {
    const handOver = { from: input.params.id, to: input.body.hand_over_to, by: input.member.id };
    await removeMember(input.workspaceId, async (write) => {
      const { display_name } = await endMembership(write, handOver);
      return { label: display_name, state: { ...handOver, continuing: false } };
    });
    return readOwn(db, members, input, 'member');
  });
}

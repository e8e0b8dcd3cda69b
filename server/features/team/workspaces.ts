// Creating, renaming and deleting a workspace.
import { api, type Routing, Workspace } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { forbidden, invalid } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { newId } from '../../core/ids';
import { members } from '../../core/schema/tables';
import { newMember } from './membership';

const ROUTING_OFF: Routing = {
  seq: 0,
  enabled: false,
  limit: null,
  unanswered_minutes: null,
  pools: {},
  serving_admin_ids: [],
};

function mayCreate(creators: string[] | null, email: string): boolean {
  return (
    creators === null ||
    creators.some((entry) => (entry.startsWith('@') ? email.endsWith(entry) : email === entry))
  );
}

export function addWorkspaceRoutes({ route, db, writes, bus, clock, config, adapters }: Context): void {
  route(
    api.createWorkspace,
    async ({ caller: { userId, sessionId, email }, body: { name, display_name } }) => {
      if (!mayCreate(config.workspaceCreators, email)) {
        throw forbidden(
          'This server does not let your address create a workspace. Ask an admin to invite you.',
        );
      }
      const id = newId();
      const owner = newMember(id, userId, { email, role: 'owner', display_name });
      const workspace = { id, name, owner_id: owner.id, created_at: iso(clock.now()) };
      const [opening, closing] = members.upsert;
      // There is no row to lock yet, so this one statement stands in for a write.
      await db.rows(sql`
        with workspace as (
          insert into workspaces (id, name, owner_id, routing, created_at)
          values (${id}, ${name}, ${owner.id}, ${JSON.stringify(ROUTING_OFF)}, ${workspace.created_at})),
        owner as (${opening}${JSON.stringify([owner])}${closing}),
        remembered as (update users set last_workspace_id = ${id} where id = ${userId})
        update sessions set member_id = ${owner.id} where id = ${sessionId} and member_id is null`);
      await bus.publish({ topic: 'callers', sessionId });
      return workspace;
    },
    { perMinute: 120 },
  );

  route(api.renameWorkspace, ({ workspaceId, body }) =>
    writes.run(workspaceId, (write) => {
      write.updateWorkspace({ name: body.name });
      write.announce(() => ({ type: 'workspace.updated', data: Workspace.parse(write.workspace) }));
      return write.workspace;
    }),
  );

  route(api.deleteWorkspace, async ({ workspaceId, body }) => {
    const workspace = await db.row<{ name: string }>(
      sql`select name from workspaces where id = ${workspaceId}`,
    );
    if (workspace?.name.localeCompare(body.name, 'en', { sensitivity: 'base' }) !== 0) {
      throw invalid('Type the workspace’s name to confirm.', 'name');
    }
    await db.rows(sql`delete from workspaces where id = ${workspaceId}`);
    await Promise.all([bus.publish({ topic: 'callers' }), bus.publish({ topic: 'channels' })]);
    await adapters.files.removeWorkspace(workspaceId);
    return OK;
  });
}

// Creating, renaming and deleting a workspace.
import { api, type CheckedInput, DEFAULT_ROUTING, Workspace } from '@team-inbox/contract';
import type { Caller } from '../../core/callers';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { Reader, sql } from '../../core/database/reader';
import { onOneConnection } from '../../core/database/transaction';
import { forbidden, invalid, Refusal } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { newId } from '../../core/ids';
import { workspaceRemover } from '../erasure/workspaceRemoval';
import { whyNotCreator } from './creators';
import { newMember } from './membership';

const CREATION_LOCK = 7_310_002;

type Creation = CheckedInput<typeof api.createWorkspace> & { caller: Caller };

async function createOnce(
  db: Reader,
  { config, clock }: Context,
  { caller, body }: Creation,
): Promise<Workspace | Refusal> {
  const { userId, sessionId, email } = caller;
  const { name, display_name, client_id = null } = body;
  const repeated = await db.row<Workspace>(sql`
    select id, name, owner_id, created_at from workspaces where client_id = ${client_id} and id in (
      select workspace_id from members where user_id = ${userId} and role = 'owner' and status <> 'removed')`);
  if (repeated) return repeated;
  const reason = await whyNotCreator(db, config, caller);
  if (reason) return forbidden(reason);

  const id = newId();
  const owner = newMember(id, userId, { email, role: 'owner', display_name });
  const workspace = { id, name, owner_id: owner.id, created_at: iso(clock.now()) };
  await db.rows(sql`
    with workspace as (
      insert into workspaces (id, name, owner_id, routing, created_at, client_id)
      values (${id}, ${name}, ${owner.id}, ${JSON.stringify(DEFAULT_ROUTING)}, ${workspace.created_at}, ${client_id})),
    owner as (insert into members select * from json_populate_record(null::members, ${JSON.stringify(owner)})),
    remembered as (update users set last_workspace_id = ${id} where id = ${userId})
    update sessions set member_id = ${owner.id} where id = ${sessionId} and member_id is null`);
  return workspace;
}

async function createWorkspace(context: Context, creation: Creation): Promise<Workspace> {
  const outcome = await onOneConnection(context.pool, async (connection) => {
    // There is no row to lock yet, and only one of two requests can be the first, or the original of a repeat.
    await connection.query(`begin; select pg_advisory_xact_lock(${CREATION_LOCK})`);
    const created = await createOnce(new Reader(connection), context, creation);
    await connection.query('commit');
    return created;
  });
  if (outcome instanceof Refusal) throw outcome;
  await context.bus.publish({ topic: 'callers', sessionId: creation.caller.sessionId });
  return outcome;
}

export function addWorkspaceRoutes(context: Context): void {
  const { route, writes } = context;
  route(api.createWorkspace, (creation) => createWorkspace(context, creation), { perMinute: 120 });

  route(api.renameWorkspace, ({ workspaceId, body }) =>
    writes.run(workspaceId, (write) => {
      write.updateWorkspace({ name: body.name });
      write.announce(() => ({ type: 'workspace.updated', data: Workspace.parse(write.workspace) }));
      return write.workspace;
    }),
  );

  const removeWorkspace = workspaceRemover(context);
  route(api.deleteWorkspace, async ({ workspaceId, body }) => {
    await removeWorkspace(workspaceId, ({ workspace }) => {
      if (workspace.name.localeCompare(body.name, 'en', { sensitivity: 'base' }) !== 0)
        throw invalid('Type the workspace’s name to confirm.', 'name');
    });
    return OK;
  });
}

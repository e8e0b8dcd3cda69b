// Routing's settings and views, its step at the end of every write, and the tick for what time alone changes.
import { api, type Routing } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { found, invalid } from '../../core/errors';
import type { Write } from '../../core/writes/write';
import { readChat } from '../conversations/chats';
import { passState, runRoutingPass, TICK_MS } from './pass';
import { readWaitReason, readWorkload } from './workload';

function changeSettings(write: Write, patch: Partial<Routing>): Routing {
  if (Object.keys(patch.pools ?? {}).some((id) => !write.channels.has(id))) {
    throw invalid('One of those channels is not in this workspace.', 'pools');
  }
  const named = [...Object.values(patch.pools ?? {}).flat(), ...(patch.serving_admin_ids ?? [])];
  if (named.some((id) => !write.members.has(id)))
    throw invalid('One of those people is not in this workspace.', 'pools');
  passState(write).wanted = true;
  return write.updateRouting(patch);
}

async function tick({ db, writes, clock }: Context): Promise<void> {
  const workspaces = await db.rows<{ id: string }>(sql`
    select id from workspaces w
    where (routing ->> 'enabled')::boolean and exists (
        select 1 from channels, lateral (select 1 from conversations where queued and channel_id = channels.id limit 1) head
        where channels.workspace_id = w.id)
      or routing ->> 'unanswered_minutes' is not null and (select min(timer_from) from conversations where workspace_id = w.id)
        <= ${iso(clock.now())}::timestamptz - make_interval(mins => (routing ->> 'unanswered_minutes')::int)`);
  await Promise.all(
    workspaces.map(async ({ id }) => {
      for (let continuing = false, more = true; more; continuing = true) {
        // While a backlog drains, calls that came during one pass need not sit through the next.
        const state = await writes.run(
          id,
          (write) => Object.assign(passState(write), { wanted: true, timerDue: true, continuing }),
          { alone: continuing },
        );
        more = state.more;
      }
    }),
  );
}

export function routingFeature(context: Context): void {
  const { route, db, writes, clock, chores } = context;
  writes.addLastStep(runRoutingPass);
  chores.every(TICK_MS, 'routing', () => tick(context));

  route(api.getRouting, async ({ workspaceId }) => {
    const workspace = await db.row<{ routing: Routing }>(
      sql`select routing from workspaces where id = ${workspaceId}`,
    );
    return found(workspace, 'workspace').routing;
  });
  route(api.updateRouting, ({ workspaceId, body }) =>
    writes.run(workspaceId, (write) => changeSettings(write, body)),
  );
  route(api.getWorkload, ({ workspaceId }) => readWorkload(db, workspaceId, clock.now()));
  route(api.getWaitReason, async ({ workspaceId, params }) =>
    readWaitReason(db, await readChat(db, workspaceId, params.id), clock.now()),
  );
}

// Routes for routing's settings and views.
import { api, type Routing } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { invalid } from '../../core/errors';
import { readRouting } from '../../core/writes/roster';
import type { Write } from '../../core/writes/write';
import { readChat } from '../conversations/chats';
import { addDepartmentRoutes } from './departments';
import { readWaitReason } from './workload';

function changeSettings(write: Write, patch: Partial<Routing>): Routing {
  if (Object.keys(patch.pools ?? {}).some((id) => !write.channels.has(id))) {
    throw invalid('One of those channels is not in this workspace.', 'pools');
  }
  const named = [...Object.values(patch.pools ?? {}).flat(), ...(patch.serving_admin_ids ?? [])];
  if (named.some((id) => !write.members.has(id)))
    throw invalid('One of those people is not in this workspace.', 'pools');
  return write.updateRouting(patch);
}

export function routingFeature(context: Context): void {
  const { route, db, writes } = context;
  addDepartmentRoutes(context);

  route(api.getRouting, ({ workspaceId }) => readRouting(db, workspaceId));
  route(api.updateRouting, ({ workspaceId, body }) =>
    writes.run(workspaceId, (write) => changeSettings(write, body)),
  );
  route(api.getWaitReason, async ({ workspaceId, params }) =>
    readWaitReason(db, await readChat(db, workspaceId, params.id)),
  );
}

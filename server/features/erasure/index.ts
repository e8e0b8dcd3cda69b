// The route that shows how far large removals have come.
import { api } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { removals } from '../../core/jobs/removals';
import { wholeList } from '../../core/paging';

export function erasureFeature({ route, db }: Context): void {
  route(api.listRemovals, async ({ workspaceId }) =>
    wholeList(await db.select(removals, sql`workspace_id = ${workspaceId} order by id`)),
  );
}

// Routing's step at the end of every write, and the tick for what time alone changes. A workspace in which nothing
// is due costs the tick no write, however long its queue.
import { MINUTE } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { type Reader, sql } from '../../core/database/reader';
import type { Step } from '../../core/writes/writeQueue';
import { AppUse, markResponding } from './appUse';
import { passOrder, runRoutingPass, TICK_MS } from './pass';
import { fireTimers, workspacesDue } from './timers';
import { addWorkloadRoute } from './workload';

/** Finds a pass that a stopped server still owed. */
const SWEEP_MS = MINUTE;

/** With null, of all workspaces. */
function workspacesWithLines(db: Reader, ids: string[] | null): Promise<{ id: string }[]> {
  return db.rows(sql`select id from workspaces w
    where ${ids ? sql`id = any(${ids})` : sql`true`} and (routing ->> 'enabled')::boolean and closed_since is null
      and exists (select from (
          select id from channels where workspace_id = w.id
          union all select (jsonb_array_elements(routing -> 'departments') ->> 'id')::uuid) pool,
        lateral (select from conversations where line_id = pool.id order by wait_rank limit 1) head)`);
}

export function startRouting(context: Context): Step {
  const { db, writes, clock, chores } = context;
  const use = new AppUse(context);
  addWorkloadRoute(context, use);
  const owed = new Map<string, 'backlog' | 'look'>();
  let sweptAt = 0;

  async function catchUp(workspaceId: string, users: string[]): Promise<void> {
    for (let continuing = owed.get(workspaceId) === 'backlog', more = true; more; continuing = true) {
      owed.delete(workspaceId);
      // While a backlog drains, calls that came during one pass need not sit through the next.
      const hasTimersLeft = await writes.run(
        workspaceId,
        (write) => {
          Object.assign(passOrder(write), { wanted: true, continuing });
          markResponding(write, users);
          return fireTimers(write, continuing);
        },
        { alone: continuing },
      );
      more = hasTimersLeft || owed.get(workspaceId) === 'backlog';
    }
  }

  chores.every(TICK_MS, 'timers and routing', async () => {
    const now = clock.now();
    const users = use.takeRecent();
    const isSweep = Math.abs(now - sweptAt) >= SWEEP_MS;
    const due = await workspacesDue(db, now, users);
    if (isSweep || due.length > 0) await use.save();
    const looked = [...owed.keys()];
    // A commit during the look owes another.
    for (const id of looked) if (owed.get(id) === 'look') owed.delete(id);
    const sweptBefore = sweptAt;
    // If the look fails, the next tick sweeps.
    sweptAt = 0;
    const lined = isSweep || looked.length > 0 ? await workspacesWithLines(db, isSweep ? null : looked) : [];
    sweptAt = isSweep ? now : sweptBefore;
    const backlogs = looked.filter((id) => owed.get(id) === 'backlog');
    const outcomes = await Promise.allSettled(
      Array.from(new Set([...backlogs, ...due, ...lined.map(({ id }) => id)]), (id) => catchUp(id, users)),
    );
    for (const outcome of outcomes) {
      // A workspace may have been deleted meanwhile.
      if (outcome.status === 'fulfilled' || outcome.reason?.status === 404) continue;
      sweptAt = 0;
      throw outcome.reason;
    }
  });

  return async (write) => {
    const left = await runRoutingPass(write);
    if (left && owed.get(write.workspace.id) !== 'backlog') owed.set(write.workspace.id, left);
  };
}

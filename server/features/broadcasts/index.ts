// Routes for broadcasts, and the timers that move them on.
import { api } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { empty, type Sql, sql } from '../../core/database/reader';
import { conflict, found } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { splitCursor, toPage } from '../../core/paging';
import { readOwn } from '../../core/records';
import type { Write } from '../../core/writes/write';
import { countAudience } from './audience';
import { advance, FEED_EVERY_MS } from './feed';
import { createDraft, deleteBroadcast, editBroadcast, sendOrSchedule, start, stop } from './lifecycle';
import { type BroadcastRow, broadcasts } from './table';
import { tallyBroadcasts } from './tally';

type Step = (write: Write, broadcast: BroadcastRow) => unknown;

const REPORT_EVERY_MS = 1000;

/** Runs `step` on each broadcast that meets `condition`, judged again under its workspace's lock. */
async function forEachBroadcast({ db, writes }: Context, condition: Sql, step: Step): Promise<void> {
  const due = await db.rows<{ workspace_id: string }>(
    sql`select distinct workspace_id from broadcasts where ${condition}`,
  );
  await Promise.all(
    due.map(({ workspace_id }) =>
      writes.run(workspace_id, async (write) => {
        const rows = await write.select(
          broadcasts,
          sql`workspace_id = ${workspace_id} and (${condition}) order by fed_at nulls first, id`,
        );
        for (const broadcast of rows) await step(write, broadcast);
      }),
    ),
  );
}

function addTimers(context: Context): void {
  const { chores, clock } = context;
  chores.every(FEED_EVERY_MS, 'send broadcasts', () =>
    forEachBroadcast(
      context,
      sql`status in ('scheduled', 'sending') and (status = 'sending' or send_at <= ${iso(clock.now())})`,
      (write, broadcast) => {
        if (broadcast.status === 'scheduled') start(write, broadcast);
        return advance(write, broadcast);
      },
    ),
  );
  chores.every(REPORT_EVERY_MS, 'report on broadcasts', () =>
    forEachBroadcast(context, sql`unreported`, (write, broadcast) =>
      write.update(broadcasts, broadcast, { unreported: false }),
    ),
  );
}

export function broadcastsFeature(context: Context): void {
  const { route, db, writes } = context;
  writes.addLastStep(tallyBroadcasts);
  addTimers(context);

  function change(
    { workspaceId, params }: { workspaceId: string; params: { id: string } },
    step: Step,
  ): Promise<BroadcastRow> {
    return writes.run(workspaceId, async (write) => {
      const broadcast = found(await write.get(broadcasts, params.id), 'broadcast');
      await step(write, broadcast);
      return broadcast;
    });
  }

  route(api.listBroadcasts, async ({ workspaceId, query: { cursor, limit } }) => {
    const rows = await db.rows<BroadcastRow>(sql`select ${broadcasts.all} from broadcasts
      where workspace_id = ${workspaceId} ${cursor ? sql`and id < ${splitCursor(cursor).id}` : empty}
      order by id desc limit ${limit + 1}`);
    return toPage(rows, limit, (broadcast) => broadcast.id);
  });
  route(api.getBroadcast, (input) => readOwn(db, broadcasts, input, 'broadcast'));
  route(api.countAudience, ({ workspaceId, query }) =>
    countAudience(db, { ...query, workspace_id: workspaceId, parent_id: query.parent_id ?? null }),
  );

  route(api.createBroadcast, ({ workspaceId, body }) =>
    writes.run(workspaceId, (write) => createDraft(write, body)),
  );
  route(api.updateBroadcast, (input) =>
    change(input, (write, broadcast) => editBroadcast(write, broadcast, input.body)),
  );
  route(api.deleteBroadcast, (input) => change(input, deleteBroadcast).then(() => OK));

  route(api.sendBroadcast, (input) =>
    change(input, async (write, broadcast) => {
      await sendOrSchedule(write, broadcast, input.body.send_at);
      if (broadcast.status === 'sending') await advance(write, broadcast);
    }),
  );

  route(api.cancelBroadcast, (input) =>
    change(input, async (write, broadcast) => {
      if (broadcast.status === 'done') throw conflict('already_done', 'This broadcast has already gone out.');
      if (broadcast.status !== 'cancelled') await stop(write, broadcast, null);
    }),
  );
}

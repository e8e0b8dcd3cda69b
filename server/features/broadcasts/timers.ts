// What moves broadcasts on without a person.
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { type Sql, sql } from '../../core/database/reader';
import type { Write } from '../../core/writes/write';
import { readChannel } from '../providers/account';
import { advance, tryOne } from './feed';
import { startScheduled } from './lifecycle';
import { probeJob, providerAnswers } from './outage';
import { FEED_EVERY_MS } from './pace';
import { type BroadcastRow, broadcasts } from './table';

export type Step = (write: Write, broadcast: BroadcastRow) => unknown;

const LOOK_EVERY_MS = 1000;
const REPORT_EVERY_MS = 1000;

/** Runs `step` on each broadcast that meets `condition`, judged again under its workspace's lock. Says if any did. */
async function forEachBroadcast({ db, writes }: Context, condition: Sql, step: Step): Promise<boolean> {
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
  return due.length > 0;
}

/** Returns the function to call when a broadcast has just started here. Until one has, the quick timer rests. */
export function addTimers(context: Context): () => void {
  const { chores, clock, jobs, db, writes } = context;
  let isFeeding = false;

  async function stepThoseDue(): Promise<void> {
    const now = iso(clock.now());
    isFeeding = await forEachBroadcast(
      context,
      sql`status in ('scheduled', 'sending') and case status when 'sending' then step_at else send_at end <= ${now}`,
      async (write, broadcast) => {
        if (broadcast.status === 'scheduled') await startScheduled(write, broadcast);
        await advance(write, broadcast);
      },
    );
  }

  chores.every(LOOK_EVERY_MS, 'look for broadcasts', stepThoseDue);
  chores.every(FEED_EVERY_MS, 'send broadcasts', () => isFeeding && stepThoseDue());
  chores.every(REPORT_EVERY_MS, 'report on broadcasts', () =>
    forEachBroadcast(context, sql`unreported`, (write, broadcast) =>
      write.update(broadcasts, broadcast, { unreported: false }),
    ),
  );
  jobs.handle(probeJob, async ({ workspaceId, payload }) => {
    const channel = await readChannel(db, workspaceId, payload.channelId);
    if (!channel || !(await providerAnswers(context, channel))) return;
    await writes.run(workspaceId, async (write) => {
      const broadcast = await write.get(broadcasts, payload.broadcastId);
      if (broadcast) await tryOne(write, broadcast);
    });
  });
  return () => {
    isFeeding = true;
  };
}

// Routes for broadcasts.
import { api } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { empty, sql } from '../../core/database/reader';
import { OK } from '../../core/http/routes';
import { remover } from '../../core/jobs/removals';
import { splitCursor, toPage } from '../../core/paging';
import { isNotHidden, readOwn } from '../../core/records';
import { readChannel } from '../providers/account';
import { countAudience } from './audience';
import { spreadOverDays } from './dailyLimit';
import { advance } from './feed';
import { listFailures } from './recipients';
import { broadcastRemoval } from './removal';
import {
  cancelBroadcast,
  checkDeletable,
  createDraft,
  editBroadcast,
  resume,
  sendOrSchedule,
} from './requests';
import { type BroadcastRow, broadcasts } from './table';
import { addTimers, type Step } from './timers';

export function broadcastsFeature(context: Context): void {
  const { route, db, writes } = context;
  const startFeeding = addTimers(context);

  function change(
    { workspaceId, params }: { workspaceId: string; params: { id: string } },
    step: Step,
  ): Promise<BroadcastRow> {
    return writes.run(workspaceId, async (write) => {
      const broadcast = write.inUse(await write.get(broadcasts, params.id), 'broadcast');
      await step(write, broadcast);
      return broadcast;
    });
  }

  route(api.listBroadcasts, async ({ workspaceId, query: { cursor, limit } }) => {
    const rows = await db.select(
      broadcasts,
      sql`workspace_id = ${workspaceId} and ${isNotHidden('id')} ${cursor ? sql`and id < ${splitCursor(cursor).id}` : empty}
      order by id desc limit ${limit + 1}`,
    );
    return toPage(rows, limit, (broadcast) => broadcast.id);
  });
  route(api.getBroadcast, (input) => readOwn(db, broadcasts, input, 'broadcast'));
  route(api.listBroadcastFailures, async (input) =>
    listFailures(db, await readOwn(db, broadcasts, input, 'broadcast'), input.query),
  );
  route(api.countAudience, async ({ workspaceId, query }) => {
    const [audience, channel] = await Promise.all([
      countAudience(db, { ...query, workspace_id: workspaceId, parent_id: query.parent_id ?? null }),
      readChannel(db, workspaceId, query.channel_id),
    ]);
    const spread = channel && (await spreadOverDays(db, channel, audience.recipients, context.clock.now()));
    return { ...audience, spread };
  });

  route(api.createBroadcast, ({ workspaceId, member, body }) =>
    writes.run(workspaceId, (write) => createDraft(write, member.id, body)),
  );
  route(api.updateBroadcast, (input) =>
    change(input, (write, broadcast) => editBroadcast(write, broadcast, input.body)),
  );
  const removeBroadcast = remover(context, broadcastRemoval);
  route(api.deleteBroadcast, async ({ workspaceId, params }) => {
    await removeBroadcast(workspaceId, async (write) => {
      const broadcast = write.inUse(await write.get(broadcasts, params.id), 'broadcast');
      await checkDeletable(write, broadcast);
      return { label: broadcast.template_name, state: { id: broadcast.id } };
    });
    return OK;
  });
  route(api.cancelBroadcast, (input) => change(input, cancelBroadcast));

  for (const [call, setGoing] of [
    [api.sendBroadcast, sendOrSchedule],
    [api.resumeBroadcast, resume],
  ] as const) {
    route(call, (input) =>
      change(input, async (write, broadcast) => {
        await setGoing(write, broadcast, input.body);
        await advance(write, broadcast);
      }).finally(startFeeding),
    );
  }
}

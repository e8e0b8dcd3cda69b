// Fans notifications out to the operator's push gateway, after the commit and apart from all other work.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { isListedFor, pushText, type Routing } from '@team-inbox/contract';
import type { Push, PushGateway } from '../../adapters/types';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { SKIP_DISK_SYNC, sql } from '../../core/database/reader';
import { defineJob } from '../../core/jobs/job';
import type { MemberRow, NotificationRow } from '../../core/schema/rows';
import { members, notifications } from '../../core/schema/tables';
import { toPush } from './raise';

/** It names notifications rather than holding them, so one that is dealt with or erased meanwhile is not pushed. */
const pushJob = defineJob<{ ids: string[] }>('push', { concurrency: 16, maxAttempts: 4, unhurried: true });

const MAX_BADGE = 99;

type DeviceRow = MemberRow & Pick<Push, 'token' | 'platform' | 'badge'> & { session_id: string };

interface SharedSend {
  ids: string[];
  sent: Promise<void>;
}

async function sendPushes(
  context: Context,
  gateway: PushGateway,
  workspaceId: string,
  ids: string[],
): Promise<void> {
  const { db, presence, clock } = context;
  const standing = await db.rows<NotificationRow>(
    sql`select ${notifications.all} from notifications where id = any(${ids})`,
  );
  if (standing.length === 0) return;
  const forMany = standing.some((notification) => notification.audience !== null);
  const devices = await db.rows<DeviceRow>(sql`
    select ${members.all}, devices.push_token as token, devices.platform, devices.session_id,
      (select count(*) from (
        select 1 from notifications where member_id = members.id limit ${MAX_BADGE}) own) as badge
    from members join devices on devices.member_id = members.id
    where members.workspace_id = ${workspaceId} and members.status = 'active' and devices.platform <> 'web'
      and (${forMany} or members.id = any(${standing.map((notification) => notification.member_id)}::uuid[]))`);
  const workspace = await db.row<{ routing: Routing }>(
    sql`select routing from workspaces where id = ${workspaceId}`,
  );
  if (!workspace) return;

  const reached = new Set<string>();
  const pushes = standing.flatMap((notification) => {
    const { id, conversation_id, kind } = notification;
    const watching = presence.viewers(workspaceId, conversation_id ?? '').map((viewer) => viewer.member_id);
    const listed = devices.filter((device) => isListedFor(notification, device, workspace.routing));
    return listed.flatMap((device): Push[] => {
      const text = !watching.includes(device.id) && pushText(notification, device);
      if (!text) return [];
      reached.add(device.session_id);
      const data = { notification_id: id, kind, ...(conversation_id && { conversation_id }) };
      const { token, platform, badge } = device;
      return [
        {
          title: text.title,
          body: text.body,
          token,
          platform,
          badge: Math.max(badge, 1),
          collapseKey: id,
          data,
        },
      ];
    });
  });
  if (pushes.length === 0) return;
  await gateway.send(pushes);
  await db.rows(sql`update sessions set reached_at = ${iso(clock.now())}
    where ${SKIP_DISK_SYNC} and id = any(array(select id from sessions where id = any(${[...reached]}) for no key update skip locked))`);
}

export function pushThroughGateway(context: Context): void {
  const gateway = context.adapters.push;
  if (!gateway) return;
  context.writes.addLastStep(async (write) => {
    const ids = Array.from(toPush(write), (notification) => notification.id);
    if (ids.length > 0) write.enqueue(pushJob, { ids });
  });

  // A workspace's jobs that start together share one look-up of its devices, and their calls to the gateway.
  const gathering = new Map<string, SharedSend>();
  const gather = (workspaceId: string): SharedSend => {
    const ids: string[] = [];
    const sent = nextTurn().then(() => {
      gathering.delete(workspaceId);
      return sendPushes(context, gateway, workspaceId, ids);
    });
    return { ids, sent };
  };
  context.jobs.handle(pushJob, ({ workspaceId, payload }) => {
    const shared = gathering.get(workspaceId) ?? gather(workspaceId);
    gathering.set(workspaceId, shared);
    shared.ids.push(...payload.ids);
    return shared.sent;
  });
}

// Fans notifications out to the operator's push gateway, after the commit and apart from all other work.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { isListedFor, type Notification, pushText } from '@team-inbox/contract';
import type { Push, PushGateway } from '../../adapters/types';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { SKIP_DISK_SYNC, sql } from '../../core/database/reader';
import { defineJob } from '../../core/jobs/job';
import type { MemberRow, NotificationRow } from '../../core/schema/rows';
import { members, notifications } from '../../core/schema/tables';
import { loadRoster } from '../../core/writes/roster';
import type { Step } from '../../core/writes/writeQueue';
import { inheritedChats } from './inherited';
import { toPush } from './raise';
import { TITLES } from './wording';

interface PushOrder {
  ids: string[];
  /** Members who have come to answer for earlier alerts, and for how many chats. */
  digests?: [string, number][];
}

/** It names notifications rather than holding them, so one that is dealt with or erased meanwhile is not pushed. */
const pushJob = defineJob<PushOrder>('push', { concurrency: 16, maxAttempts: 4, unhurried: true });

const MAX_BADGE = 99;

type DeviceRow = MemberRow & Pick<Push, 'token' | 'platform' | 'badge'> & { session_id: string };

interface SharedSend extends Required<PushOrder> {
  sent: Promise<void>;
}

function digestOf([member_id, count]: [string, number]): Notification {
  const nothing = {
    audience: null,
    channel_id: null,
    department_id: null,
    except_id: null,
    conversation_id: null,
    position: null,
    actor_id: null,
  };
  const text = { kind: 'summary', title: TITLES.inherited(count), body: '', count } as const;
  return { ...nothing, ...text, id: 'summary', seq: 0, at: '', member_id, seen_by: [], silent: false };
}

async function sendPushes(
  context: Context,
  gateway: PushGateway,
  workspaceId: string,
  { ids, digests }: Required<PushOrder>,
): Promise<void> {
  const { db, presence, clock } = context;
  const standing = [
    ...(await db.rows<NotificationRow>(
      sql`select ${notifications.all} from notifications where id = any(${ids})`,
    )),
    ...digests.map(digestOf),
  ];
  if (standing.length === 0) return;
  const forMany = standing.some((notification) => notification.audience !== null);
  const devices = await db.rows<DeviceRow>(sql`
    select ${members.all}, devices.push_token as token, devices.platform, devices.session_id,
      (select count(*) from (
        select 1 from notifications where member_id = members.id limit ${MAX_BADGE}) own) as badge
    from members join devices on devices.member_id = members.id
    where members.workspace_id = ${workspaceId} and members.status = 'active' and devices.platform <> 'web'
      and (${forMany} or members.id = any(${standing.map((notification) => notification.member_id)}::uuid[]))`);
  if (devices.length === 0) return;
  const roster = await loadRoster(db, workspaceId);
  const team = { members: roster.members, routing: roster.workspace.routing };

  const reached = new Set<string>();
  const pushes = standing.flatMap((notification) => {
    const { id, conversation_id, kind } = notification;
    const watching = presence.viewers(workspaceId, conversation_id ?? '').map((viewer) => viewer.member_id);
    const listed = devices.filter((device) => isListedFor(notification, device, team));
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

export function startPushes(context: Context): Step {
  const gateway = context.adapters.push;
  if (!gateway) return () => {};

  // A workspace's jobs that start together share one look-up of its devices, and their calls to the gateway.
  const gathering = new Map<string, SharedSend>();
  const gather = (workspaceId: string): SharedSend => {
    const order = { ids: [], digests: [] };
    const sent = nextTurn().then(() => {
      gathering.delete(workspaceId);
      return sendPushes(context, gateway, workspaceId, order);
    });
    return { ...order, sent };
  };
  context.jobs.handle(pushJob, ({ workspaceId, payload }) => {
    const shared = gathering.get(workspaceId) ?? gather(workspaceId);
    gathering.set(workspaceId, shared);
    shared.ids.push(...payload.ids);
    shared.digests.push(...(payload.digests ?? []));
    return shared.sent;
  });

  return (write) => {
    const ids = [...toPush(write)].flatMap(({ id, silent }) => (silent ? [] : id));
    const digests = [...inheritedChats(write)].filter(([, count]) => count > 0);
    if (ids.length + digests.length > 0) write.enqueue(pushJob, { ids, digests });
  };
}

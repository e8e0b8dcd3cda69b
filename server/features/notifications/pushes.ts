// Fans notifications out to the operator's push gateway, after the commit and apart from all other work.
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import {
  alertTarget,
  DIGEST_ID,
  isListedFor,
  MAX_BADGE,
  type Notification,
  pushText,
  reachOf,
  type Teammate,
} from '@team-inbox/contract';
import type { Push, PushGateway, PushOutcome } from '../../adapters/types';
import { iso, later } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { groupBy } from '../../core/groupBy';
import { defineJob } from '../../core/jobs/job';
import type { MemberRow } from '../../core/schema/rows';
import { notifications } from '../../core/schema/tables';
import { readTeam } from '../../core/writes/roster';
import type { Step } from '../../core/writes/writeQueue';
import { saveTimes } from '../realtime/reach';
import { readBadges } from './badges';
import { inheritedChats } from './inherited';
import { toPush } from './raise';
import { toMember } from './wantedAlerts';
import { TITLES } from './wording';

interface PushOrder {
  ids: string[];
  /** The time of their news. An alert with later news is left to the order that came with it. */
  at?: string;
  /** Members who have come to answer for earlier alerts, and for how many chats. */
  digests?: [string, number][];
}

/** It names notifications rather than holding them, so one that is dealt with or erased meanwhile is not pushed. */
const pushJob = defineJob<PushOrder>('push', { concurrency: 64, maxAttempts: 4, unhurried: true });

/** After so many together, the next ones gather for longer. An alert that is replaced meanwhile is pushed once. */
const RUSH = { orders: 5, waitMs: 600 };

type DeviceRow = Pick<MemberRow, keyof Teammate | 'preferences'> &
  Pick<Push, 'token' | 'platform'> & { own: number };
type Pushed = Omit<Notification, 'seq' | 'actor_id' | 'count'>;

interface SharedSend {
  orders: PushOrder[];
  sent: Promise<void>;
}

function digestOf([memberId, count]: [string, number]): Pushed {
  const text = { kind: 'summary', title: TITLES.inherited(count), body: '', silent: false } as const;
  return {
    ...toMember(memberId),
    ...text,
    id: DIGEST_ID,
    at: '',
    conversation_id: null,
    position: null,
    seen_by: [],
  };
}

export async function pushAlerts(
  { db, presence, clock }: Context,
  gateway: PushGateway,
  workspaceId: string,
  alerts: Pushed[],
): Promise<PushOutcome[]> {
  const sentAt = alerts.reduce((time, { at }) => later(at, time), iso(clock.now()));
  const forMany = alerts.some((alert) => alert.audience !== null);
  const devices = await db.rows<DeviceRow>(sql`
    select members.id, role, status, availability, preferences, devices.push_token as token, devices.platform,
      (select count(*) from (
        select 1 from notifications where member_id = members.id and audience is null limit ${MAX_BADGE}) own) as own
    from members join devices on devices.member_id = members.id
    where members.workspace_id = ${workspaceId} and members.status = 'active' and devices.platform <> 'web'
      and (${forMany} or members.id = any(${alerts.map((alert) => alert.member_id)}::uuid[]))`);
  if (devices.length === 0) return [];
  const team = await readTeam(db, workspaceId);
  const devicesByMember = groupBy(devices, ({ id }): string | null => id);

  const wanted = alerts.flatMap((alert) => {
    const watching = presence
      .viewers(workspaceId, alert.conversation_id ?? '')
      .map((viewer) => viewer.member_id);
    const reach = reachOf(alert, team);
    const data = { notification_id: alert.id, kind: alert.kind, ...alertTarget(alert) };
    return (alert.audience ? devices : (devicesByMember.get(alert.member_id) ?? [])).flatMap((device) => {
      const text =
        isListedFor(alert, device, team, reach) && !watching.includes(device.id) && pushText(alert, device);
      return text ? { device, text, data } : [];
    });
  });
  if (wanted.length === 0) return [];
  const pushed = new Map(wanted.map(({ device }) => [device.token, device]));
  const badges = await readBadges(db, workspaceId, [...pushed.values()], team);
  const outcomes = await gateway.send(
    wanted.map(({ device: { id, token, platform, preferences }, text: { title, body }, data }) => {
      const badge = badges.get(id) ?? 0;
      return {
        token,
        platform,
        title,
        body,
        badge,
        sound: preferences.sound,
        collapseKey: data.notification_id,
        data,
      };
    }),
  );

  const devicesIn = (state: PushOutcome['state']): DeviceRow[] =>
    outcomes.flatMap((outcome) => (outcome.state === state && pushed.get(outcome.token)) || []);
  await saveTimes(
    db,
    'reached_at',
    devicesIn('confirmed').map(({ id }) => [id, sentAt] as const),
  );
  const dead = devicesIn('dead_token');
  if (dead.length > 0) {
    await db.rows(sql`delete from devices
      where member_id = any(${dead.map(({ id }) => id)}::uuid[]) and push_token = any(${dead.map(({ token }) => token)})`);
  }
  return outcomes;
}

async function fulfil(
  context: Context,
  gateway: PushGateway,
  workspaceId: string,
  orders: PushOrder[],
): Promise<void> {
  const orderedAt = new Map<string, string>();
  for (const { ids, at = iso(context.clock.now()) } of orders)
    for (const id of ids) orderedAt.set(id, later(orderedAt.get(id) ?? null, at));
  const standing = await context.db.select(notifications, sql`id = any(${[...orderedAt.keys()]})`);
  const alerts = [
    ...standing.filter(({ id, at }) => at <= (orderedAt.get(id) ?? '')),
    ...orders.flatMap(({ digests = [] }) => digests.map(digestOf)),
  ];
  if (alerts.length === 0) return;
  const outcomes = await pushAlerts(context, gateway, workspaceId, alerts);
  const failure = outcomes.find(({ state, error }) => error && state !== 'dead_token');
  if (!failure) return;
  // Trying again is safe only when nothing can have gone. Otherwise mail covers whoever was missed.
  if (outcomes.every(({ state }) => state === 'not_sent')) throw new Error(failure.error);
  context.log.warn({ reason: failure.error }, 'A push failed');
}

export function startPushes(context: Context): Step {
  const gateway = context.adapters.push;
  if (!gateway) return () => {};

  // A workspace's jobs that start together share one look-up of its devices, and their calls to the gateway.
  const gathering = new Map<string, SharedSend>();
  const inRush = new Set<string>();
  const gather = (workspaceId: string): SharedSend => {
    const orders: PushOrder[] = [];
    const sent = (inRush.delete(workspaceId) ? sleep(RUSH.waitMs) : nextTurn()).then(() => {
      gathering.delete(workspaceId);
      if (orders.length >= RUSH.orders) inRush.add(workspaceId);
      return fulfil(context, gateway, workspaceId, orders);
    });
    return { orders, sent };
  };
  context.jobs.handle(pushJob, ({ workspaceId, payload }) => {
    const shared = gathering.get(workspaceId) ?? gather(workspaceId);
    gathering.set(workspaceId, shared);
    shared.orders.push(payload);
    return shared.sent;
  });

  return (write) => {
    const alerts = [...toPush(write)].filter(({ silent }) => !silent);
    const digests = [...inheritedChats(write)].filter(([, count]) => count > 0);
    if (alerts.length + digests.length === 0) return;
    const at = alerts.reduce((time, alert) => later(alert.at, time), write.nowIso);
    write.enqueue(pushJob, { ids: alerts.map(({ id }) => id), at, digests });
  };
}

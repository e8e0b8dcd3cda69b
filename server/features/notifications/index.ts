// Routes for a member's notifications and preferences, and the steps that create and deliver them.
import { api, DAY, HOUR, isListedFor, type Routing } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { type Sql, sql } from '../../core/database/reader';
import { found } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { splitTimeCursor, toPage } from '../../core/paging';
import type { MemberRow, NotificationRow } from '../../core/schema/rows';
import { members, notifications } from '../../core/schema/tables';
import { decideNotifications } from './decide';
import { followUpByMail } from './followUp';
import { pushThroughGateway } from './pushes';
import { ownedBy, sharedWith } from './queries';
import { markSeen, raise } from './raise';
import { TITLES } from './wording';

const KEPT_MS = 30 * DAY;
const MAX_PER_SWEEP = 1000;

function addRoutes({ route, db, writes }: Context): void {
  route(api.listNotifications, async ({ member: { id }, query: { cursor, limit } }) => {
    const member = found(
      await db.row<MemberRow & { routing: Routing; channel_ids: string[] }>(sql`
        select ${members.all}, routing, array(select id from channels where workspace_id = workspaces.id) as channel_ids
        from members join workspaces on workspaces.id = workspace_id where members.id = ${id}`),
      'member',
    );
    const start = cursor ? splitTimeCursor(cursor) : null;
    const older = start ? sql`and (at, id) < (${start.time}::timestamptz, ${start.id}::uuid)` : sql``;
    const newest = sql`order by at desc, id desc limit ${limit + 1}`;
    const part = (condition: Sql): Sql =>
      sql`(select ${notifications.all} from notifications where ${condition} ${older} ${newest})`;
    const rows = await db.rows<NotificationRow>(
      sql`${part(ownedBy(member))} union all ${part(sharedWith(member, member.routing, member.channel_ids))} ${newest}`,
    );
    return toPage(rows, limit, (row) => `${row.at}_${row.id}`);
  });

  route(api.dismissNotifications, ({ workspaceId, member: { id }, body: { ids } }) =>
    writes.run(workspaceId, async (write) => {
      const member = write.actor(id);
      const { routing } = write.workspace;
      const which = ids
        ? sql`id = any(${ids}) and workspace_id = ${workspaceId}`
        : sql`(${ownedBy(member)}) or (${sharedWith(member, routing, [...write.channels.keys()])})`;
      for (const notification of await write.select(notifications, which)) {
        if (isListedFor(notification, member, routing)) markSeen(write, notification, id);
      }
      return OK;
    }),
  );

  route(api.sendTestNotification, ({ workspaceId, member }) =>
    writes.run(workspaceId, async (write) => {
      for (const earlier of await write.select(
        notifications,
        sql`member_id = ${member.id} and kind = 'test'`,
      )) {
        write.delete(notifications, earlier);
      }
      return raise(write, null, { kind: 'test', member_id: member.id, title: TITLES.test });
    }),
  );

  route(api.updatePreferences, ({ workspaceId, member: { id }, body }) =>
    writes.run(workspaceId, (write) => {
      const member = write.actor(id);
      const preferences = { ...member.preferences, ...body };
      write.update(members, member, { preferences }, { quiet: true });
      const to = { member_id: id, audience: null, channel_id: null };
      write.announce(() => ({ type: 'preferences.updated', data: preferences, to }));
      return preferences;
    }),
  );
}

function sweepOldNotifications({ chores, db, writes, clock }: Context): void {
  chores.every(HOUR, 'sweep old notifications', async () => {
    const isOld = sql`at < ${iso(clock.now() - KEPT_MS)}`;
    const workspaces = await db.rows<{ id: string }>(
      sql`select distinct workspace_id as id from notifications where ${isOld}`,
    );
    for (const { id } of workspaces) {
      await writes.run(id, async (write) => {
        const old = await write.select(
          notifications,
          sql`workspace_id = ${id} and ${isOld} limit ${MAX_PER_SWEEP}`,
        );
        for (const notification of old) write.delete(notifications, notification);
      });
    }
  });
}

export function notificationsFeature(context: Context): void {
  addRoutes(context);
  context.writes.addLastStep(decideNotifications);
  pushThroughGateway(context);
  followUpByMail(context);
  sweepOldNotifications(context);
}

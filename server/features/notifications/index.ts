// Routes for a member's notifications and preferences.
import { api, DAY, HOUR } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { type Sql, sql } from '../../core/database/reader';
import { found } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { splitCursor, splitTimeCursor, toPage } from '../../core/paging';
import { readOwn } from '../../core/records';
import type { NotificationRow } from '../../core/schema/rows';
import { members, notifications } from '../../core/schema/tables';
import { readTeam } from '../../core/writes/roster';
import { readListedChats } from '../conversations/listedChats';
import { sendAlertMails } from './alertMail';
import { dismiss } from './dismiss';
import { followUpByMail } from './followUp';
import { inGroups } from './groupAlerts';
import { listedFor } from './queries';
import { addReachTest } from './reachTest';
import { tellServerNews } from './serverNews';

const KEPT_MS = 30 * DAY;
const MAX_PER_SWEEP = 1000;

function addRoutes({ route, db, writes }: Context): void {
  route(api.listNotifications, async ({ workspaceId, member: { id }, query: { cursor, limit } }) => {
    const team = await readTeam(db, workspaceId);
    const [own, shared] = await listedFor(db, workspaceId, found(team.members.get(id), 'member'), team);
    const start = cursor ? splitTimeCursor(cursor) : null;
    const older = start ? sql`and (at, id) < (${start.time}::timestamptz, ${start.id}::uuid)` : sql``;
    const newest = sql`order by at desc, id desc limit ${limit + 1}`;
    const part = (condition: Sql): Sql =>
      sql`(select ${notifications.all} from notifications where ${condition} ${older} ${newest})`;
    const rows = await db.rows<NotificationRow>(sql`${part(own)} union all ${part(shared)} ${newest}`);
    return toPage(rows, limit, (row) => `${row.at}_${row.id}`);
  });

  route(api.listAlertChats, async (input) => {
    const { id, conversation_id } = await readOwn(db, notifications, input, 'notification');
    const { cursor, limit } = input.query;
    const later = cursor ? sql`and id > ${splitCursor(cursor).id}` : sql``;
    const isCounted = conversation_id
      ? sql`id = ${conversation_id}`
      : sql`id = any(array(select id from conversations where ${inGroups([id])}))`;
    const chats = await readListedChats(db, sql`${isCounted} ${later} order by id limit ${limit + 1}`);
    return toPage(chats, limit, (chat) => chat.id);
  });

  route(api.dismissNotifications, async ({ workspaceId, member, body }) => {
    for (let more = true; more; )
      more = await writes.run(workspaceId, (write) => dismiss(write, member.id, body.ids));
    return OK;
  });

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
    await db.rows(sql`delete from mailed_matters where ${isOld}`);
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
  addReachTest(context);
  followUpByMail(context);
  sendAlertMails(context);
  tellServerNews(context);
  sweepOldNotifications(context);
}

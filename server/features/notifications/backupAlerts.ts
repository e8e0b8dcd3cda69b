// Tells every workspace's admins that the daily backup fails, until one works.
import { DAY } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { notifications } from '../../core/schema/tables';
import { isNews, selectNews, tellAdmins, withdrawNews } from './serverNews';

const FAILED = 'The daily backup failed';

/** At most once a day. `cause` is read by every workspace's admins, so it names nothing of the machine. */
export async function reportFailedBackup({ db, writes, config }: Context, cause: string): Promise<void> {
  const body = `${cause} Tell whoever runs your server.`;
  const details = `Team Inbox at ${config.publicUrl} could not back up your data. ${body} It tries again every hour.`;
  for (const { id } of await db.rows<{ id: string }>(sql`select id from workspaces`)) {
    await writes.run(id, async (write) => {
      const [earlier] = await selectNews(write, FAILED);
      if (earlier && earlier.at > iso(write.now - DAY)) return;
      if (earlier) write.delete(notifications, earlier);
      tellAdmins(write, { title: FAILED, body, details });
    });
  }
}

export async function clearFailedBackups({ db, writes }: Context): Promise<void> {
  const told = await db.rows<{ id: string }>(
    sql`select workspace_id as id from notifications where ${isNews(FAILED)}`,
  );
  for (const { id } of told) await writes.run(id, (write) => withdrawNews(write, FAILED));
}

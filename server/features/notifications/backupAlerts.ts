// Tells a workspace's admins about the server's backups, under the bell and by mail.
import { DAY, isAdmin } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { defineJob } from '../../core/jobs/job';
import { notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { raise } from './raise';

interface BackupNews {
  title: string;
  body: string;
  /** The mail has room for more than the alert. */
  details: string;
}

const FAILED = 'The daily backup failed';
const isFailure = sql`audience = 'admins' and kind = 'backup' and title = ${FAILED}`;

/** For a restore, which runs while no server does. */
export const backupNewsJob = defineJob<BackupNews>('tell_backup_news', { maxAttempts: 300 });
const mailJob = defineJob<{ to: string; subject: string; text: string }>('mail_backup_news', {
  concurrency: 2,
});

function tellAdmins(write: Write, { title, body, details }: BackupNews): void {
  raise(write, null, { kind: 'backup', audience: 'admins', title, body });
  for (const member of write.members.values()) {
    if (member.status === 'active' && isAdmin(member))
      write.enqueue(mailJob, {
        to: member.email,
        subject: `${write.workspace.name}: ${title}`,
        text: details,
      });
  }
}

/** At most once a day. `cause` is read by every workspace's admins, so it names nothing of the machine. */
export async function reportFailedBackup({ db, writes, config }: Context, cause: string): Promise<void> {
  const body = `${cause} Tell whoever runs your server.`;
  const details = `Team Inbox at ${config.publicUrl} could not back up your data. ${body} It tries again every hour.`;
  for (const { id } of await db.rows<{ id: string }>(sql`select id from workspaces`)) {
    await writes.run(id, async (write) => {
      const [earlier] = await write.select(notifications, sql`workspace_id = ${id} and ${isFailure}`);
      if (earlier && earlier.at > iso(write.now - DAY)) return;
      if (earlier) write.delete(notifications, earlier);
      tellAdmins(write, { title: FAILED, body, details });
    });
  }
}

export async function clearFailedBackups({ db, writes }: Context): Promise<void> {
  const told = await db.rows<{ id: string }>(
    sql`select workspace_id as id from notifications where ${isFailure}`,
  );
  for (const { id } of told) {
    await writes.run(id, async (write) => {
      for (const alert of await write.select(notifications, sql`workspace_id = ${id} and ${isFailure}`))
        write.delete(notifications, alert);
    });
  }
}

export function tellBackupNews({ jobs, writes, adapters }: Context): void {
  jobs.handle(backupNewsJob, ({ workspaceId, payload }) =>
    writes.run(workspaceId, (write) => tellAdmins(write, payload)),
  );
  jobs.handle(mailJob, ({ payload }) => adapters.mail.send(payload));
}

// Tells a workspace's admins what has happened to their server, under the bell and by mail.
import { isAdmin } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { type Sql, sql } from '../../core/database/reader';
import { defineJob } from '../../core/jobs/job';
import type { NotificationRow } from '../../core/schema/rows';
import { notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { raise } from './raise';

interface ServerNews {
  title: string;
  body: string;
  /** The mail has room for more than the alert. */
  details: string;
}

/** For a restore, which runs while no server does. */
export const serverNewsJob = defineJob<ServerNews>('tell_server_news', { maxAttempts: 300 });
const mailJob = defineJob<{ to: string; subject: string; text: string }>('mail_server_news', {
  concurrency: 2,
});

export function tellAdmins(write: Write, { title, body, details }: ServerNews): void {
  raise(write, null, { kind: 'server', audience: 'admins', title, body });
  for (const member of write.members.values()) {
    if (member.status === 'active' && isAdmin(member))
      write.enqueue(mailJob, {
        to: member.email,
        subject: `${write.workspace.name}: ${title}`,
        text: details,
      });
  }
}

export function isNews(title: string): Sql {
  return sql`audience = 'admins' and kind = 'server' and title = ${title}`;
}

export function selectNews(write: Write, title: string): Promise<NotificationRow[]> {
  return write.select(notifications, sql`workspace_id = ${write.workspace.id} and ${isNews(title)}`);
}

export async function withdrawNews(write: Write, title: string): Promise<void> {
  for (const alert of await selectNews(write, title)) write.delete(notifications, alert);
}

export function tellServerNews({ jobs, writes, adapters }: Context): void {
  jobs.handle(serverNewsJob, ({ workspaceId, payload }) =>
    writes.run(workspaceId, (write) => tellAdmins(write, payload)),
  );
  jobs.handle(mailJob, ({ payload }) => adapters.mail.send(payload));
}

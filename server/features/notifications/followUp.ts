// E-mails someone whom no socket or push has reached about assignments that are still unopened.
import { MINUTE } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { defineJob } from '../../core/jobs/job';
import { notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { chats } from './wording';

const GRACE_MS = 2 * MINUTE;
const CHECK_EVERY_MS = 5000;
const MAX_PER_CHECK = 2000;
const MAX_LINES = 20;

const missedAssignmentsJob = defineJob<{ memberId: string; ids: string[] }>('mail_missed_assignments');

async function checkOnAssignees(write: Write): Promise<void> {
  const cutoff = iso(write.now - GRACE_MS);
  const due = await write.select(
    notifications,
    sql`follow_up = 'due' and assigned_at <= ${cutoff} and workspace_id = ${write.workspace.id}
      order by assigned_at limit ${MAX_PER_CHECK}`,
  );
  const lastReached = await write.query<{ member_id: string; at: string | null }>(sql`
    select member_id, max(reached_at) as at from sessions
    where member_id = any(${due.map((row) => row.member_id)}::uuid[]) group by member_id`);
  const reachedAt = new Map(lastReached.map((row) => [row.member_id, row.at ?? '']));

  const missedBy = new Set<string>();
  for (const notification of due) {
    const member = write.members.get(notification.member_id ?? '');
    const wantsIt = member?.availability !== 'off' && !member?.preferences.muted_kinds.includes('assignment');
    if (member && wantsIt && (reachedAt.get(member.id) ?? '') < (notification.assigned_at ?? ''))
      missedBy.add(member.id);
    else write.update(notifications, notification, { follow_up: null }, { quiet: true });
  }
  // Younger ones join the same mail, or a busy hour would send one every few seconds.
  for (const memberId of missedBy) {
    const missed = await write.select(notifications, sql`member_id = ${memberId} and follow_up = 'due'`);
    for (const row of missed) write.update(notifications, row, { follow_up: 'mailed' }, { quiet: true });
    write.enqueue(missedAssignmentsJob, { memberId, ids: missed.map((row) => row.id) });
  }
}

export function followUpByMail({ chores, jobs, db, writes, clock, adapters, config }: Context): void {
  chores.every(CHECK_EVERY_MS, 'follow up on assignments', async () => {
    const workspaces = await db.rows<{ workspace_id: string }>(
      sql`select distinct workspace_id from notifications
        where follow_up = 'due' and assigned_at <= ${iso(clock.now() - GRACE_MS)}`,
    );
    await Promise.all(workspaces.map(({ workspace_id }) => writes.run(workspace_id, checkOnAssignees)));
  });

  jobs.handle(missedAssignmentsJob, async ({ payload }) => {
    const missed = await db.rows<{ title: string; count: number; email: string }>(sql`
      select title, case when conversation_id is null then count else 1 end as count, email
      from notifications join members on members.id = member_id
      where notifications.id = any(${payload.ids}) and members.status = 'active' order by at`);
    if (!missed[0]) return;
    const total = missed.reduce((sum, row) => sum + row.count, 0);
    const lines = missed.slice(0, MAX_LINES).map((row) => `- ${row.title}`);
    await adapters.mail.send({
      to: missed[0].email,
      subject: `${chats(total)} assigned to you in Team Inbox`,
      text: [
        'We could not reach your app about these:',
        '',
        ...lines,
        '',
        `Open your inbox: ${config.publicUrl}`,
      ].join('\n'),
    });
  });
}

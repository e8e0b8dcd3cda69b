// Words and sends the mail about alerts that no app or push brought to a member.
import { alertPath, alertTarget, wantsToHear } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { groupBy } from '../../core/groupBy';
import { defineJob } from '../../core/jobs/job';
import { isNotHidden } from '../../core/records';
import type { MemberRow, NotificationRow } from '../../core/schema/rows';
import { members } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { saveTimes } from '../realtime/reach';
import { TITLES } from './wording';

const MAX_LISTED = 20;

export interface MailItem {
  alertId: string;
  chatId: string;
}

/** It names alerts rather than holding them, so one that is dealt with or erased meanwhile is left out. */
const mailJob = defineJob<{ memberId: string; items: MailItem[]; unlisted: number }>('mail_alerts');

interface Line extends Pick<NotificationRow, 'id' | 'kind' | 'title' | 'body' | 'position'> {
  conversation_id: string;
  /** Set where the alert is about several chats, and so does not name them. */
  customer: string | null;
}

const countChats = (ids: string[]): number => new Set(ids).size;
/** So that what a customer wrote cannot pass for a line of ours. */
const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

export function orderAlertMail(write: Write, memberId: string, all: MailItem[]): void {
  const items = all.slice(0, MAX_LISTED).map(({ alertId, chatId }) => ({ alertId, chatId }));
  const unlisted =
    countChats(all.map(({ chatId }) => chatId)) - countChats(items.map(({ chatId }) => chatId));
  write.enqueue(mailJob, { memberId, items, unlisted });
}

/** Notes whether the mail server took it, for Workload. */
export async function mailMember(
  { adapters, db, clock }: Context,
  member: Pick<MemberRow, 'id' | 'email'>,
  subject: string,
  paragraphs: string[],
): Promise<void> {
  const now = [[member.id, iso(clock.now())]] as const;
  try {
    await adapters.mail.send({ to: member.email, subject, text: paragraphs.join('\n\n') });
  } catch (error) {
    await saveTimes(db, 'mail_failed_at', now);
    throw error;
  }
  await saveTimes(db, 'mail_accepted_at', now);
}

function paragraph(lines: [Line, ...Line[]], { preferences }: MemberRow, publicUrl: string): string {
  const [{ title, body }] = lines;
  const links = lines.map(
    (line) =>
      `${line.customer ? `${oneLine(line.customer)}: ` : ''}${publicUrl}${alertPath(alertTarget(line))}`,
  );
  return [
    oneLine(title),
    ...(body && preferences.show_previews ? [`> ${oneLine(body)}`] : []),
    ...links,
  ].join('\n');
}

export function sendAlertMails(context: Context): void {
  const { db, jobs, config } = context;
  jobs.handle(mailJob, async ({ payload: { memberId, items, unlisted } }) => {
    const member = await db.row<MemberRow & { workspace: string }>(sql`
      select ${members.all}, (select name from workspaces where id = workspace_id) as workspace
      from members where id = ${memberId} and status = 'active'`);
    if (!member?.preferences.mail) return;
    const standing = await db.rows<Line>(sql`
      select alert.id, alert.kind, alert.title, alert.body, alert.position, chat.id as conversation_id,
        (select name from contacts where id = chat.contact_id and alert.conversation_id is null) as customer
      from unnest(${items.map((item) => item.alertId)}::uuid[], ${items.map((item) => item.chatId)}::uuid[])
          with ordinality item(alert_id, chat_id, place)
        join notifications alert on alert.id = item.alert_id join conversations chat on chat.id = item.chat_id
      where ${memberId} <> all(alert.seen_by) and ${isNotHidden('chat.channel_id', 'chat.contact_id')}
      order by item.place`);
    const lines = standing.filter(({ kind }) => wantsToHear(member, kind));
    if (!lines[0]) return;

    const total = countChats(lines.map((line) => line.conversation_id)) + unlisted;
    const subject = total === 1 ? oneLine(lines[0].title) : TITLES.inherited(total);
    await mailMember(context, member, `${subject} · ${member.workspace}`, [
      'This is waiting for you in Team Inbox, and we could not reach your app.',
      ...Array.from(groupBy(lines, ({ id }) => id).values(), (alike) =>
        paragraph(alike, member, config.publicUrl),
      ),
      ...(unlisted > 0 ? [`And ${unlisted} more: ${config.publicUrl}${alertPath({})}`] : []),
      `You get at most one such mail in 30 minutes. To stop them: ${config.publicUrl}/app/settings`,
    ]);
  });
}

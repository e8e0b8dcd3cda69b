// "Will I be reached?": sends a test by every way there is, and says what became of each.
import { api, MINUTE, type ReachTest } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import type { MemberRow, NotificationRow } from '../../core/schema/rows';
import { notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { advanceTimes, readTimes } from '../realtime/reach';
import { mailMember } from './alertMail';
import { pushAlerts } from './pushes';
import { raise, toPush } from './raise';
import { TITLES } from './wording';

const TEST_MAIL_GAP_MS = MINUTE;

interface Raised {
  alert: NotificationRow;
  member: MemberRow;
  /** Set when no mail is to be tried. */
  mail: ReachTest['mail'] | undefined;
}

async function raiseTest(write: Write, memberId: string): Promise<Raised> {
  const member = write.actor(memberId);
  const earlier = await write.select(notifications, sql`member_id = ${memberId} and kind = 'test'`);
  for (const row of earlier) write.delete(notifications, row);
  const alert = raise(write, null, { kind: 'test', member_id: memberId, title: TITLES.test });
  // The call pushes it itself, to hear the gateway's answer.
  toPush(write).delete(alert);
  if (!member.preferences.mail) return { alert, member, mail: 'off' };

  const times = (await readTimes(write.stored, [memberId])).get(memberId);
  if (times?.test_mailed_at && times.test_mailed_at > iso(write.now - TEST_MAIL_GAP_MS)) {
    const hasFailed = (times.mail_failed_at ?? '') > (times.mail_accepted_at ?? '');
    return { alert, member, mail: hasFailed ? 'failed' : 'just_sent' };
  }
  write.alsoSave(advanceTimes('test_mailed_at', [[memberId, write.nowIso]]));
  return { alert, member, mail: undefined };
}

async function tryGateway(
  context: Context,
  alert: NotificationRow,
): Promise<Pick<ReachTest, 'gateway' | 'gateway_error'>> {
  const gateway = context.adapters.push;
  if (!gateway) return { gateway: 'none', gateway_error: null };
  const outcomes = await pushAlerts(context, gateway, alert.workspace_id, [alert]);
  // With several phones, one that works is enough.
  const best = (['confirmed', 'unconfirmed', 'refused', 'dead_token', 'no_answer', 'not_sent'] as const)
    .map((state) => outcomes.find((outcome) => outcome.state === state))
    .find((outcome) => outcome !== undefined);
  return { gateway: best?.state ?? 'no_phone', gateway_error: best?.error ?? null };
}

function tryMail(context: Context, member: MemberRow): Promise<ReachTest['mail']> {
  return mailMember(context, member, 'Mail from Team Inbox is working', [
    'You asked for this test. When a customer waits for you and your app cannot be reached, we write to this address.',
    `${context.config.publicUrl}/app/settings`,
  ]).then(
    () => 'sent',
    (err: unknown) => {
      context.log.warn({ err }, 'A test mail failed');
      return 'failed';
    },
  );
}

export function addReachTest(context: Context): void {
  context.route(api.sendTestNotification, async ({ workspaceId, member: { id } }) => {
    const { alert, member, mail } = await context.writes.run(workspaceId, (write) => raiseTest(write, id));
    const [pushed, mailed] = await Promise.all([
      tryGateway(context, alert),
      mail ?? tryMail(context, member),
    ]);
    return { ...alert, ...pushed, mail: mailed };
  });
}

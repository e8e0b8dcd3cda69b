// Checks on each alert two minutes after its news, and orders a mail for whoever it did not reach.
import { isListedFor, MINUTE, reachOf, wantsToHear } from '@team-inbox/contract';
import { earliest, iso, later, shifted } from '../../core/clock';
import type { Context } from '../../core/context';
import { type Sql, sql } from '../../core/database/reader';
import { groupBy } from '../../core/groupBy';
import { defineJob } from '../../core/jobs/job';
import type { MemberRow, NotificationRow } from '../../core/schema/rows';
import { notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { advanceTimes, type ReachTimes, readTimes, saveTimes } from '../realtime/reach';
import { orderAlertMail } from './alertMail';
import { inheritedChats } from './inherited';
import { claimUnmailed } from './mailedMatters';
import { FOLLOW_UP_MS, MAILED_KINDS } from './raise';
import { addressKey } from './wantedAlerts';

const MAIL_GAP_MS = 30 * MINUTE;
/** Time enough for an app or the gateway to say that an alert arrived. */
const ANSWER_MS = 15_000;
const CHECK_EVERY_MS = 5000;
const PER_COMMIT = 500;

type Times = ReadonlyMap<string, ReachTimes>;

const inheritedJob = defineJob<{ memberIds: string[]; at: string }>('follow_up_inherited', {
  unhurried: true,
});

interface Told {
  members: MemberRow[];
  /** The last time that any of them was reached. */
  reachedAt: string;
}

function toldOf(write: Write, times: Times, alert: NotificationRow): Told {
  const { team } = write;
  const reach = reachOf(alert, team);
  const candidates = alert.audience
    ? [...write.members.values()]
    : [write.members.get(alert.member_id ?? '')];
  const members = candidates
    .filter((member) => member !== undefined)
    .filter((member) => isListedFor(alert, member, team, reach) && wantsToHear(member, alert.kind));
  return {
    members,
    reachedAt: members.reduce((last, { id }) => later(times.get(id)?.reached_at ?? null, last), ''),
  };
}

/** Returns the function that says who missed an alert. A backlog's alerts share a pool, which is gone through once. */
function missFinder(write: Write, times: Times): (alert: NotificationRow) => MemberRow[] {
  const known = new Map<string, Told>();
  return (alert) => {
    const isForPool = alert.audience === 'pool' || alert.audience === 'pool_and_admins';
    if (write.workspace.closed_since !== null && (isForPool || alert.kind === 'closing')) return [];
    const key = `${addressKey(alert)} ${alert.kind} ${alert.seen_by}`;
    const told = known.get(key) ?? toldOf(write, times, alert);
    known.set(key, told);
    const isKnownToPool = isForPool && (told.reachedAt >= alert.at || alert.seen_by.length > 0);
    return isKnownToPool ? [] : told.members.filter(({ id }) => (times.get(id)?.reached_at ?? '') < alert.at);
  };
}

/** When a member who missed this alert may be mailed, if that is not yet. */
function heldUntil(write: Write, times: ReachTimes | undefined, alert: NotificationRow): string | undefined {
  const heardOfEarlierNews =
    (times?.reached_at ?? '') >= shifted(alert.follow_up_at ?? alert.at, -FOLLOW_UP_MS);
  return [
    ...(times?.mailed_at ? [shifted(times.mailed_at, MAIL_GAP_MS)] : []),
    ...(heardOfEarlierNews ? [shifted(alert.at, FOLLOW_UP_MS)] : []),
  ].find((time) => time > write.nowIso);
}

function selectFollowed(write: Write, when: Sql): Promise<NotificationRow[]> {
  return write.select(
    notifications,
    sql`${when} and workspace_id = ${write.workspace.id} order by follow_up_at limit ${PER_COMMIT}`,
  );
}

/** Returns who missed an alert and when, and whether more are due than one commit takes. */
async function followUp(write: Write): Promise<{ missedAt: Map<string, string>; more: boolean }> {
  const due = await selectFollowed(write, sql`follow_up_at <= ${write.nowIso}`);
  const times = await readTimes(write.stored, write.members.keys());
  const missedBy = missFinder(write, times);
  const missedAt = new Map<string, string>();
  const dueTo = new Map<NotificationRow, MemberRow[]>();
  for (const alert of due) {
    const missed = missedBy(alert);
    for (const { id } of missed) if (alert.at > (missedAt.get(id) ?? '')) missedAt.set(id, alert.at);
    const readers = missed.filter(({ preferences }) => preferences.mail);
    const holds = readers.map(({ id }) => heldUntil(write, times.get(id), alert));
    dueTo.set(
      alert,
      readers.filter((_, index) => !holds[index]),
    );
    write.update(notifications, alert, { follow_up_at: earliest(holds) }, { quiet: true });
  }

  const mails = groupBy(await claimUnmailed(write, dueTo), ({ memberId }) => memberId);
  if (mails.size > 0) {
    // Younger alerts join these mails, or they would wait half an hour for the next.
    const younger = await selectFollowed(
      write,
      sql`follow_up_at > ${write.nowIso} and at <= ${iso(write.now - ANSWER_MS)}`,
    );
    const alsoTo = younger.map(
      (alert) => [alert, missedBy(alert).filter(({ id }) => mails.has(id))] as const,
    );
    for (const item of await claimUnmailed(write, new Map(alsoTo))) mails.get(item.memberId)?.push(item);
    for (const [memberId, items] of mails) orderAlertMail(write, memberId, items);
    write.alsoSave(
      advanceTimes(
        'mailed_at',
        Array.from(mails.keys(), (id) => [id, write.nowIso] as const),
      ),
    );
  }
  return { missedAt, more: due.length === PER_COMMIT };
}

/** Opening time, a shift's start or a colleague's leaving brings a member alerts whose own check is past. */
export function followUpOnInherited(write: Write): void {
  const memberIds = [...inheritedChats(write).keys()];
  if (memberIds.length > 0)
    write.enqueue(inheritedJob, { memberIds, at: write.nowIso }, { at: write.now + FOLLOW_UP_MS });
}

export function followUpByMail({ chores, jobs, db, writes, clock }: Context): void {
  async function followUpAll(workspaceId: string): Promise<void> {
    for (let more = true; more; ) {
      const outcome = await writes.run(workspaceId, followUp);
      await saveTimes(db, 'missed_at', outcome.missedAt);
      more = outcome.more;
    }
  }

  chores.every(CHECK_EVERY_MS, 'follow up on alerts', async () => {
    const workspaces = await db.rows<{ id: string }>(
      sql`select distinct workspace_id as id from notifications where follow_up_at <= ${iso(clock.now())}`,
    );
    await Promise.all(workspaces.map(({ id }) => followUpAll(id)));
  });

  jobs.handle(inheritedJob, async ({ workspaceId, payload: { memberIds, at } }) => {
    const times = await readTimes(db, memberIds);
    const missed = memberIds.filter((id) => (times.get(id)?.reached_at ?? '') < at);
    if (missed.length === 0) return;
    // What reached them before these alerts were theirs says nothing about these.
    await db.rows(sql`update member_reach set reached_at = null where member_id = any(array(
      select member_id from member_reach where member_id = any(${missed}::uuid[]) and reached_at < ${at}
      order by member_id for update))`);
    const makeDue = sql`update notifications set follow_up_at = ${iso(clock.now())}
      where (workspace_id = ${workspaceId} and audience is not null or member_id = any(${missed}::uuid[]))
        and kind = any(${MAILED_KINDS}) and follow_up_at is null`;
    await writes.run(workspaceId, (write) => write.execute(makeDue), { alone: true });
    await followUpAll(workspaceId);
  });
}

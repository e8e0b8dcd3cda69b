// A restored database is in the past: clients and customers have seen things that it has not.
import type { PoolClient } from 'pg';
import { iso } from '../../core/clock';
import { Reader, sql } from '../../core/database/reader';
import { insertJobs } from '../../core/jobs/job';
import { describeGap, periodOf, type RestoreGap } from '../../features/broadcasts/restoreGap';
import { serverNewsJob } from '../../features/notifications/serverNews';
import { giveUpJob } from '../../features/sending/deliver';
import { releaseScheduledJob } from '../../features/sending/queue';

/** No cursor that a client holds can be as high as the time in microseconds, so every client reloads. */
async function outdateCursors(db: Reader, now: string): Promise<void> {
  await db.rows(sql`update workspaces set seq = greatest(seq + 1, ${Date.parse(now) * 1000})`);
}

/** Any token may have been signed out since, and any code used. */
async function signEveryoneOut(db: Reader): Promise<void> {
  await db.rows(sql`with codes as (delete from sign_in_codes) delete from sessions`);
}

/** Marked as started, a send is never made again by itself: it fails as "may have been sent". */
async function doubtWaitingSends(db: Reader, now: string): Promise<void> {
  await db.rows(sql`update messages set started_at = ${now} where started_at is null and status = 'queued'`);
}

/** The server fails them as it starts, which tells their authors. */
async function giveUpOnScheduledSends(db: Reader, now: string): Promise<void> {
  await db.rows(sql`with releases as (delete from jobs where kind = ${releaseScheduledJob.kind})
    insert into jobs (workspace_id, kind, payload, run_at)
    select workspace_id, ${giveUpJob.kind}, jsonb_build_object('messageId', id, 'resends', resends), ${now}
    from messages where status = 'scheduled'`);
}

/** An answer or a payment may have come since. With no ticket and no time left, a flow just ends. */
async function endWaitingFlows(db: Reader, now: string): Promise<void> {
  await db.rows(sql`update conversations
    set bot_state = (bot_state #- '{pause,ticket}') || jsonb_build_object('until', ${now}::text)
    where bot_flow_id is not null and bot_state #>> '{pause,ticket}' is not null`);
}

/** The old server may have gone on through the list of recipients. */
async function cancelStartedBroadcasts(db: Reader, now: string): Promise<void> {
  await db.rows(sql`update broadcasts set status = 'cancelled', waits_until = null,
      error = 'Cancelled when a backup was restored. Some contacts may have received it already.'
    where (status in ('sending', 'paused') and started_at is not null) or (status = 'scheduled' and send_at <= ${now})`);
}

/** A gap from an earlier restore, of which no admin has been told yet, keeps its start. */
async function noteGaps(db: Reader, backedUpAt: string, now: string): Promise<void> {
  const gaps =
    await db.rows<RestoreGap>(sql`insert into restore_gaps select id, ${backedUpAt}, ${now} from workspaces
    on conflict (workspace_id) do update set restored_at = excluded.restored_at returning *`);
  for (const gap of gaps) {
    await db.rows(sql`update broadcasts set status = 'paused', error = ${describeGap(gap)}
      where workspace_id = ${gap.workspace_id} and status = 'scheduled'`);
    const payload: typeof serverNewsJob.payload = {
      title: 'A backup was restored',
      body: `Repeat opt-outs and removals ${periodOf(gap)}.`,
      details: describeGap(gap),
    };
    await db.rows(
      insertJobs(gap.workspace_id, [{ kind: serverNewsJob.kind, payload, lane: undefined, run_at: now }]),
    );
  }
}

export async function settleRestoredData(client: PoolClient, backedUpAt: string): Promise<void> {
  const [db, now] = [new Reader(client), iso(Date.now())];
  await outdateCursors(db, now);
  await signEveryoneOut(db);
  await doubtWaitingSends(db, now);
  await giveUpOnScheduledSends(db, now);
  await endWaitingFlows(db, now);
  await cancelStartedBroadcasts(db, now);
  await noteGaps(db, backedUpAt, now);
}

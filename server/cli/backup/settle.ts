// A restored database is in the past: clients and customers have seen things that it has not.
import type { PoolClient } from 'pg';

/** No cursor that a client holds can be as high as the time in microseconds, so every client reloads. */
async function outdateCursors(client: PoolClient, now: number): Promise<void> {
  await client.query('update workspaces set seq = greatest(seq + 1, $1)', [now * 1000]);
}

/** Marked as started, a send is never made again by itself: it fails as "may have been sent". */
async function doubtWaitingSends(client: PoolClient, now: number): Promise<void> {
  await client.query(
    `update messages set started_at = $1
     where started_at is null and (status = 'queued' or (status = 'scheduled' and send_at <= $1))`,
    [new Date(now)],
  );
}

/** The old server may have gone on through the list of recipients. */
async function cancelRunningBroadcasts(client: PoolClient, now: number): Promise<void> {
  await client.query(
    `update broadcasts set status = 'cancelled', error = $2
     where status = 'sending' or (status = 'scheduled' and send_at <= $1)`,
    [new Date(now), 'Cancelled when a backup was restored. Some contacts may have received it already.'],
  );
}

export async function settleRestoredData(client: PoolClient, now: number): Promise<void> {
  await outdateCursors(client, now);
  await doubtWaitingSends(client, now);
  await cancelRunningBroadcasts(client, now);
}

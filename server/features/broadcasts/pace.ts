// How many messages a broadcast may queue now: what the number's throughput leaves beside its other traffic.
import { sql } from '../../core/database/reader';
import { idOfAge } from '../../core/ids';
import type { Write } from '../../core/writes/write';
import type { BroadcastRow } from './table';

/** Eight steps take just over a second, so the ninth finds the first one's room free again. */
export const FEED_EVERY_MS = 128;
const USUAL_PER_SECOND = 80;
/** A step that comes late makes up for this much at most, so that a second's worth never leaves at once. */
const CATCH_UP_MS = 300;
/** Kept free for a reply that has not been written yet. */
const SPARE_SHARE = 0.025;
/** Its share of a number that is seen to carry more than we were told, so that it never stands still. */
const LEAST_SHARE = 0.125;
/** It starts with so few on their way, so that a fault which is there from the start touches few. */
const FIRST_LEAVING = 5;

interface Traffic {
  /** The number's messages in and out during the last second. */
  last_second: number;
  /** Broadcasts on one number share its pace. */
  fed_at: string | null;
}

export async function roomInPace(write: Write, broadcast: BroadcastRow, leaving: number): Promise<number> {
  const { channel_id, counts } = broadcast;
  const perSecond = write.channels.get(channel_id)?.messages_per_second ?? USUAL_PER_SECOND;
  const [traffic] = await write.query<Traffic>(sql`select
    (select count(*) filter (where channel_id = ${channel_id}) from messages
      where id between ${idOfAge(1000)} and ${idOfAge(-1000)}) as last_second,
    (select max(fed_at) from broadcasts where channel_id = ${channel_id} and status = 'sending') as fed_at`);
  const { last_second, fed_at } = traffic as Traffic;
  const rested = Math.min(fed_at ? write.now - Date.parse(fed_at) : CATCH_UP_MS, CATCH_UP_MS);
  const earned = Math.ceil((perSecond * rested) / 1000);
  const unused = Math.floor(perSecond * (1 - SPARE_SHARE)) - last_second;
  const room = Math.min(
    last_second > perSecond ? Math.floor(earned * LEAST_SHARE) : Math.min(earned, unused),
    // When the provider is slow, no more than half a second's worth waits for it.
    Math.min(FIRST_LEAVING + counts.sent + counts.failed, Math.ceil(perSecond / 2)) - leaving,
  );
  return Math.max(room, 0);
}

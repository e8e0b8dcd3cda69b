// How many messages a broadcast may queue now: what the number's throughput leaves beside its other traffic.
import { sql } from '../../core/database/reader';
import { idOfAge } from '../../core/ids';
import type { Write } from '../../core/writes/write';
import type { BroadcastRow } from './table';

export const FEED_EVERY_MS = 100;
/** A step that comes late makes up for this much at most, so that a second's worth never leaves at once. */
const CATCH_UP_MS = 300;
/** Kept free for a reply that has not been written yet. */
const SPARE_SHARE = 0.025;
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
  const perSecond = 80;
  const [traffic] = await write.query<Traffic>(sql`select
    (select count(*) filter (where channel_id = ${channel_id}) from messages
      where id between ${idOfAge(1000)} and ${idOfAge(-1000)}) as last_second,
    (select max(fed_at) from broadcasts where channel_id = ${channel_id} and status = 'sending') as fed_at`);
  const { last_second, fed_at } = traffic as Traffic;
  const rested = Math.min(fed_at ? write.now - Date.parse(fed_at) : CATCH_UP_MS, CATCH_UP_MS);
  const room = Math.min(
    Math.floor(perSecond * (1 - SPARE_SHARE)) - last_second,
    Math.ceil((perSecond * rested) / 1000),
    // When the provider is slow, no more than a second's worth waits for it.
    Math.min(FIRST_LEAVING + counts.sent + counts.failed, perSecond) - leaving,
  );
  return Math.max(room, 0);
}

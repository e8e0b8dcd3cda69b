// The queue in SQL. `isQueued` says what is in it.
import { type Sql, sql } from '../../core/database/reader';

export const LONGEST_WAIT_FIRST = sql`order by waiting_since, wait_order`;

/** A condition for the chats that have waited longest, read from the front of each channel's own line. */
export function queueHead(channelIds: string[], condition: Sql, count: number): Sql {
  return sql`id = any(array(
    select head.id from unnest(${channelIds}::uuid[]) line(channel), lateral (
      select id, waiting_since, wait_order from conversations
      where queued and channel_id = line.channel and ${condition} ${LONGEST_WAIT_FIRST} limit ${count}) head
    ${LONGEST_WAIT_FIRST} limit ${count}))
    ${LONGEST_WAIT_FIRST}`;
}

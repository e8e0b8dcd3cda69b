// WhatsApp limits how many people a business writes to first in any 24 hours. A business's numbers share the
// limit, so it is counted over the whole workspace, from broadcasts and single templates alike.
import { type BroadcastAudience, DAY, isWindowOpen, MINUTE } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import { type Reader, type Sql, sql } from '../../core/database/reader';
import type { ChannelRow } from '../../core/schema/rows';
import { channels } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { type BroadcastRow, broadcasts, QUIET } from './table';
import type { Turn } from './turns';

/** Room also comes from messages that fail after they were counted. */
const RECOUNT_EVERY_MS = 5 * MINUTE;
const SENT_AT = sql`greatest(messages.created_at, send_at)`;

interface Usage {
  people: number;
  oldest: string | null;
}

/** One sent within the customer's window is free. Once they have written again that cannot be told, and it counts. */
function countedMessages(workspaceId: string, now: number): Sql {
  return sql`messages join conversations on conversations.id = conversation_id
    where messages.workspace_id = ${workspaceId} and kind = 'template' and ${SENT_AT} > ${iso(now - DAY)}
      and (messages.status in ('queued', 'sent', 'delivered', 'read') or meta->>'failure' = 'uncertain')
      and (last_inbound_at between ${SENT_AT} - interval '24 hours' and ${SENT_AT}) is not true`;
}

function usage(workspaceId: string, now: number): Sql {
  return sql`select count(distinct contact_id) as people, min(${SENT_AT}) as oldest
    from ${countedMessages(workspaceId, now)}`;
}

/** Undefined when all of them can have it today. */
export async function spreadOverDays(
  db: Reader,
  { workspace_id, daily_limit }: ChannelRow,
  recipients: number,
  now: number,
): Promise<BroadcastAudience['spread']> {
  if (daily_limit === null) return undefined;
  const used = await db.row<Usage>(usage(workspace_id, now));
  const today = Math.max(daily_limit - (used?.people ?? 0), 0);
  if (recipients <= today) return undefined;
  return { daily_limit, today, days: 1 + Math.ceil((recipients - today) / daily_limit) };
}

/** Counting is slow at a high limit, so a broadcast takes half of what is free each time, not one batch's worth. */
async function claimAllowance(write: Write, broadcast: BroadcastRow, limit: number): Promise<void> {
  const { workspace_id, counts } = broadcast;
  const [used] = await write.query<Usage & { claimed: number }>(sql`
    select *, (select coalesce(sum(allowance), 0) from broadcasts
      where workspace_id = ${workspace_id} and status = 'sending') as claimed
    from (${usage(workspace_id, write.now)}) used`);
  const { people, oldest, claimed } = used as NonNullable<typeof used>;
  const free = limit - people - claimed;
  if (free > 0) {
    const wanted = Math.max(counts.recipients - counts.sent, 1);
    write.update(broadcasts, broadcast, { allowance: Math.min(Math.ceil(free / 2), wanted) }, QUIET);
    return;
  }
  if (people < limit || oldest === null) {
    // Another broadcast is about to use or give up the last of it.
    write.update(broadcasts, broadcast, { step_at: iso(write.now + 1000) }, QUIET);
    return;
  }
  const roomAt = Date.parse(oldest) + DAY;
  write.update(broadcasts, broadcast, { waits_until: iso(roomAt) });
  // Yesterday's messages lapse as fast as they left, and a minute's worth is taken at once.
  const step_at = iso(Math.min(Math.max(roomAt, write.now + MINUTE), write.now + RECOUNT_EVERY_MS));
  write.update(broadcasts, broadcast, { step_at }, QUIET);
}

/** As many of the first turns as the limit allows. If that is none, the broadcast waits. */
export async function withinDailyLimit(
  write: Write,
  broadcast: BroadcastRow,
  turns: Turn[],
): Promise<Turn[]> {
  const limit = write.channels.get(broadcast.channel_id)?.daily_limit ?? null;
  if (limit === null) return turns;
  const counted = await write.query<{ contact_id: string }>(sql`
    select contact_id from unnest(${turns.flatMap(({ chat }) => chat?.id ?? [])}::uuid[]) asked(chat_id), lateral (
      select contact_id from ${countedMessages(broadcast.workspace_id, write.now)} and conversation_id = chat_id
      order by position desc limit 1) newest`);
  const reached = new Set(counted.map((row) => row.contact_id));
  const costly = turns.filter(
    ({ contactId, chat }) =>
      !reached.has(contactId) && !isWindowOpen(chat?.last_inbound_at ?? null, write.now),
  );
  if (costly.length === 0) return turns;
  if (broadcast.allowance === 0 && costly[0] === turns[0]) await claimAllowance(write, broadcast, limit);
  const firstToWait = costly[broadcast.allowance];
  write.update(broadcasts, broadcast, { allowance: Math.max(broadcast.allowance - costly.length, 0) }, QUIET);
  return firstToWait ? turns.slice(0, turns.indexOf(firstToWait)) : turns;
}

/** Broadcasts that wait for a limit look again as soon as it changes. */
export async function followLimits(write: Write): Promise<void> {
  for (const { row: channel, before } of write.changes(channels)) {
    if (!before || before.daily_limit === channel.daily_limit) continue;
    const waiting = await write.select(
      broadcasts,
      sql`channel_id = ${channel.id} and waits_until is not null`,
    );
    for (const broadcast of waiting) write.update(broadcasts, broadcast, { step_at: write.nowIso }, QUIET);
  }
}

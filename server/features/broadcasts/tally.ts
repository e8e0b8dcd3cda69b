// The last step of every write: keeps broadcasts in step with their messages and the replies to them.
import { isDeepStrictEqual } from 'node:util';
import { HOUR, hasReached } from '@team-inbox/contract';
import { TIME_GRAIN_MS } from '../../core/clock';
import { sql } from '../../core/database/reader';
import type { MessageRow } from '../../core/schema/rows';
import { messages, templates } from '../../core/schema/tables';
import type { RowChange } from '../../core/writes/heldRows';
import type { Write } from '../../core/writes/write';
import { allArrivals } from '../conversations/lifecycle/journal';
import { setbacks } from '../sending/setbacks';
import { followLimits } from './dailyLimit';
import { pause } from './lifecycle';
import { reworded, templateProblem } from './obstacles';
import { noteAnswered, noteSetback } from './outage';
import { alertAboutPauses } from './pauseAlerts';
import { SHARED_FAILURES } from './recipients';
import { addToCount, type BroadcastRow, broadcasts } from './table';

const REPLY_WINDOW_MS = 72 * HOUR;

function statusChanges(write: Write): RowChange<MessageRow>[] {
  return write
    .changes(messages)
    .filter(
      ({ row, before }) =>
        row.meta.broadcast_id &&
        (row.status !== before?.status || row.reached !== before.reached || setbacks(write).has(row)),
    );
}

function broadcastOf(write: Write, message: MessageRow): BroadcastRow | undefined {
  return write.peek(broadcasts, message.meta.broadcast_id ?? '');
}

/** Its author hears at once, not when the broadcast's time has come. */
async function followTemplates(write: Write): Promise<void> {
  const earlier = new Map(
    write.changes(templates).flatMap(({ before }) => (before ? [[before.id, before]] : [])),
  );
  if (earlier.size === 0) return;
  const affected = await write.select(
    broadcasts,
    sql`workspace_id = ${write.workspace.id} and status in ('scheduled', 'sending') and template_id = any(${[...earlier.keys()]})`,
  );
  for (const broadcast of affected) {
    const template = write.peek(templates, broadcast.template_id);
    const hasOtherParts = template && !isDeepStrictEqual(template.parts, earlier.get(template.id)?.parts);
    const problem = hasOtherParts ? reworded(template) : templateProblem(broadcast, template);
    if (problem) await pause(write, broadcast, problem.message);
  }
}

async function followSetbacks(write: Write): Promise<void> {
  for (const [{ meta }, setback] of [...setbacks(write)]) {
    const broadcast = meta.broadcast_id && (await write.get(broadcasts, meta.broadcast_id));
    if (broadcast) await noteSetback(write, broadcast, setback);
  }
}

function recipientStatus(write: Write, message: MessageRow): string {
  const setback = setbacks(write).get(message)?.kind;
  if (setback === 'put_back' && message.status === 'cancelled') return 'pending';
  return setback === 'unconfirmed' && message.status === 'queued' ? setback : message.status;
}

function countChange(write: Write, broadcast: BroadcastRow, { row, before }: RowChange<MessageRow>): void {
  const gained = (holds: (message: MessageRow) => boolean): number =>
    Number(holds(row)) - Number(before !== null && holds(before));
  for (const state of ['sent', 'delivered', 'read'] as const) {
    addToCount(
      write,
      broadcast,
      state,
      gained((message) => hasReached(message, state)),
    );
  }
  addToCount(
    write,
    broadcast,
    'failed',
    gained((message) => message.status === 'failed'),
  );
  if (recipientStatus(write, row) === 'cancelled') addToCount(write, broadcast, 'recipients', -1);
}

async function followStatuses(write: Write): Promise<void> {
  const reported = statusChanges(write);
  if (reported.length === 0) return;
  await write.load(broadcasts, new Set(reported.flatMap(({ row }) => row.meta.broadcast_id ?? [])));
  for (const { row } of reported) {
    const broadcast = broadcastOf(write, row);
    // The provider can report a failure after it has taken the last message.
    if (broadcast?.status !== 'sending' && broadcast?.status !== 'done') continue;
    if (row.error && SHARED_FAILURES.includes(row.meta.failure)) await pause(write, broadcast, row.error);
    else if (row.external_id || row.meta.failure === 'rejected') noteAnswered(write, broadcast, row);
  }

  // Read again, since pausing a broadcast puts back more messages.
  const changes = statusChanges(write);
  for (const change of changes) {
    const broadcast = broadcastOf(write, change.row);
    if (broadcast) countChange(write, broadcast, change);
  }
  const rows = changes.filter(({ row, before }) => before || row.status !== 'queued').map(({ row }) => row);
  if (rows.length === 0) return;
  const ids = rows.map((row) => row.id);
  await write.stored.rows(sql`update broadcast_recipients
    set status = (${rows.map((row) => recipientStatus(write, row))}::text[])[array_position(${ids}::uuid[], message_id)]
    where message_id = any(${ids}::uuid[])`);
}

/** Returns the broadcast of each recipient who has just replied for the first time. */
async function markReplies(write: Write): Promise<string[]> {
  const arrivals = allArrivals(write).map(({ message }) => message);
  if (arrivals.length === 0) return [];
  const chatIds = arrivals.map((message) => message.conversation_id);
  const times = arrivals.map((message) => Number.parseInt(message.position, 10));
  const replies = await write.stored.rows<{ broadcast_id: string }>(sql`
    update broadcast_recipients set replied = true
    where conversation_id = any(${chatIds}::uuid[]) and not replied and status in ('sent', 'delivered', 'read')
      and exists (
        select 1 from unnest(${chatIds}::uuid[], ${times}::bigint[]) reply(chat_id, ms)
        where chat_id = conversation_id
          and ms - extract(epoch from queued_at) * 1000 between ${-TIME_GRAIN_MS} and ${REPLY_WINDOW_MS})
    returning broadcast_id`);
  return replies.map((reply) => reply.broadcast_id);
}

async function countReplies(write: Write, broadcastIds: string[]): Promise<void> {
  const answered = await write.load(broadcasts, new Set(broadcastIds));
  for (const id of broadcastIds) addToCount(write, answered.get(id) as BroadcastRow, 'replied', 1);
}

export async function tallyBroadcasts(write: Write): Promise<void> {
  await followTemplates(write);
  await followLimits(write);
  await followSetbacks(write);
  await followStatuses(write);
  await alertAboutPauses(write);
  write.beforeSeal(markReplies(write), (broadcastIds) => countReplies(write, broadcastIds));
}

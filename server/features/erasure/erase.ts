// Erases chats from everywhere the server keeps them, a bounded number of rows at a time. Each needs a write `alone`.
import { empty, raw, type Sql, sql } from '../../core/database/reader';
import { CHATS_PER_STEP } from '../../core/jobs/removals';
import type { Write } from '../../core/writes/write';
import { deleteFilesJob } from '../media/jobs';
import { dropFromGroups } from '../notifications/groupAlerts';

export const ROWS_PER_STEP = 2000;

function deletion(table: string, condition: Sql, most = ROWS_PER_STEP): Sql {
  return sql`delete from ${raw(table)} where ctid = any(array(
    select ctid from ${raw(table)} where ${condition} limit ${raw(String(most))}))`;
}

/** Deletes rows that meet their table's condition, table by table. Resolves to whether none is left. */
export async function deleteSome(
  write: Write,
  conditions: Record<string, Sql>,
  most = ROWS_PER_STEP,
): Promise<boolean> {
  for (const [table, condition] of Object.entries(conditions)) {
    const deleted = await write.execute(sql`${deletion(table, condition, most)} returning 1`);
    if (deleted.length === most) return false;
  }
  return true;
}

/** Any event may name an erased chat, so the whole log goes, and clients that were behind reload. */
export async function dropEventLog(write: Write): Promise<void> {
  await write.execute(sql`delete from event_log where workspace_id = ${write.workspace.id}`);
}

/** `which` is a condition on `conversations`. With the provider's ids kept, a repeated webhook brings nothing back. */
export async function eraseSomeChats(
  write: Write,
  which: Sql,
  { keepProviderIds }: { keepProviderIds: boolean },
): Promise<{ chats: number; messages: number; finished: boolean }> {
  // Open ones first, since only they can still be routed or raise an alert.
  const chats = await write.query<{ id: string }>(sql`select id from conversations where ${which}
    order by status desc, last_message_at desc limit ${raw(String(CHATS_PER_STEP))}`);
  const ids = chats.map(({ id }) => id);
  const isTheirs = sql`conversation_id = any(${ids})`;

  const parking = sql`, parked as (insert into parked_events (id, channel_id, external_id, at)
    select id, channel_id, external_id, ${write.nowIso} from gone where external_id is not null)`;
  const { length: messages } = await write.execute(sql`
    with gone as (${deletion('messages', isTheirs)} returning id, channel_id, external_id)
    ${keepProviderIds ? parking : empty} select from gone`);
  const unfinished = { chats: 0, messages, finished: false };
  if (messages === ROWS_PER_STEP) return unfinished;

  const files = await write.execute<{ id: string }>(sql`${deletion('media_files', isTheirs)} returning id`);
  if (files.length > 0) write.enqueue(deleteFilesJob, { mediaIds: files.map(({ id }) => id) });
  if (files.length === ROWS_PER_STEP) return unfinished;
  if (!(await deleteSome(write, { notes: isTheirs, assignments: isTheirs }))) return unfinished;

  await dropFromGroups(write, sql`select unnest(${ids}::uuid[])`);
  await write.execute(sql`delete from conversations where id = any(${ids})`);
  return { chats: ids.length, messages, finished: ids.length < CHATS_PER_STEP };
}

// A thread is a chat's messages, notes and assignments, paged together by position.
import type { Message, Page, ThreadItem } from '@team-inbox/contract';
import { join, type Reader, raw, sql } from '../../core/database/reader';
import { notFound } from '../../core/errors';
import { fitting, toPage } from '../../core/paging';
import { isNotHidden } from '../../core/records';
import { assignments, messages, notes } from '../../core/schema/tables';

export const AFTER_EVERY_POSITION = '~';

const SOURCES = [
  ['message', messages],
  ['note', notes],
  ['assignment', assignments],
] as const;
const TIME_FIELDS = ['created_at', 'send_at', 'at'];

/** Inside JSON the database spells a time its own way. */
function withPlainTimes(item: ThreadItem): ThreadItem {
  const data: Record<string, unknown> = item.data;
  for (const field of TIME_FIELDS) data[field] &&= new Date(data[field] as string).toISOString();
  return item;
}

export async function readThread(
  db: Reader,
  workspaceId: string,
  chatId: string,
  { cursor = AFTER_EVERY_POSITION, from, limit }: { cursor?: string; from?: string; limit: number },
): Promise<Page<ThreadItem> & { quoted: Message[] }> {
  const range = from === undefined ? sql`position < ${cursor}` : sql`position >= ${from}`;
  const order = sql`order by position ${raw(from === undefined ? 'desc' : 'asc')} limit ${limit + 1}`;
  const parts = SOURCES.map(
    ([type, table]) => sql`select ${raw(`'${type}'`)} as type, position, row_to_json(source) as data from (
      select ${table.all} from ${raw(table.name)} where conversation_id = chat.id and ${range} ${order}) source`,
  );
  const rows = await db.rows<ThreadItem | { type: null }>(sql`
    select item.type, item.data from conversations chat
    left join lateral (${join(parts, ' union all ')} ${order}) item on true
    where chat.id = ${chatId} and chat.workspace_id = ${workspaceId} and ${isNotHidden('chat.channel_id', 'chat.contact_id')}`);
  if (rows.length === 0) throw notFound('chat');

  const all = rows.filter((row) => row.type !== null).map(withPlainTimes);
  const page = toPage(
    all,
    limit,
    (last) => (from === undefined ? last : (all[all.indexOf(last) + 1] ?? last)).data.position,
  );
  const quotedIds = page.items.flatMap(
    (item) => (item.type === 'message' && item.data.meta.reply_to_id) || [],
  );
  const quoted = quotedIds.length ? await db.select(messages, sql`id = any(${quotedIds})`) : [];
  return { ...page, quoted: fitting(quoted) };
}

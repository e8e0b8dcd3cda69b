// Finds chats by what is known of their contact, then by what was said or noted in them, each part in inbox order.
import type { FoundConversation, InboxFilter, MessageMeta, Page } from '@team-inbox/contract';
import type { Membership } from '../../core/callers';
import { empty, type Reader, type Sql, sql } from '../../core/database/reader';
import { badCursor, fitting } from '../../core/paging';
import { messageText } from '../../core/schema/searched';
import { contactTerms, threadTerms } from '../../core/searchText';
import { inboxCondition } from './inboxQueries';
import { readListedChats } from './listedChats';
import { BY_CONTACT, BY_THREAD, hasWords, newestMatchingChats } from './matchingChats';

const MAX_RESULTS = 400;

type Match = NonNullable<FoundConversation['match']>;

type SearchOptions = InboxFilter & { cursor?: string; limit: number; except_channel_id?: string };

/** Naming the other channels lets the planner see how few chats they may have. */
async function onOtherChannels(db: Reader, member: Membership, channelId: string): Promise<Sql> {
  const others = await db.rows<{ id: string }>(
    sql`select id from channels where workspace_id = ${member.workspace_id} and id <> ${channelId}`,
  );
  return sql`and channel_id = any(${others.map(({ id }) => id)})`;
}

async function newestMatches(db: Reader, chatIds: string[], words: string): Promise<Map<string, Match>> {
  if (chatIds.length === 0) return new Map();
  const newestIn = (table: Sql, columns: Sql): Sql => sql`(
    select id as message_id, position, body, ${columns} from ${table}
    where conversation_id = chat_id and ${hasWords(words)} order by position desc limit 1)`;
  const rows = await db.rows<Match & { chat_id: string; meta: MessageMeta }>(sql`
    select chat_id, newest.* from unnest(${chatIds}::uuid[]) chat_id, lateral (
      ${newestIn(sql`messages`, sql`meta, false as is_note`)} union all ${newestIn(sql`notes`, sql`'{}'::jsonb, true`)}
      order by position desc limit 1) newest`);
  return new Map(
    rows.map(({ chat_id, meta, body, ...match }) => [
      chat_id,
      { ...match, body: messageText({ body, meta }) },
    ]),
  );
}

export async function searchChats(
  db: Reader,
  member: Membership,
  typed: string,
  { cursor = '0', limit, except_channel_id, ...filter }: SearchOptions,
): Promise<Page<FoundConversation>> {
  if (!/^\d{1,3}$/.test(cursor)) throw badCursor();
  const [forContacts, forMessages] = [contactTerms(typed), threadTerms(typed)];
  if (forContacts.length === 0) return { items: [], next_cursor: null };
  const end = Math.min(Number(cursor) + limit, MAX_RESULTS);
  const channels = except_channel_id ? await onOtherChannels(db, member, except_channel_id) : empty;
  const scope = {
    workspaceId: member.workspace_id,
    condition: sql`${inboxCondition(member, { ...filter, status: filter.status ?? 'any' })} ${channels}`,
    count: end + 1,
  };

  const named = await newestMatchingChats(db, BY_CONTACT, forContacts, scope);
  const said = named.length > end ? [] : await newestMatchingChats(db, BY_THREAD, forMessages, scope);
  const hits = [...new Set([...named, ...said])];
  const page = hits.slice(Number(cursor), end);
  if (page.length === 0) return { items: [], next_cursor: null };

  const unnamed = page.filter((id) => !named.includes(id));
  const [chats, matches] = await Promise.all([
    readListedChats(db, sql`id = any(${page})`),
    newestMatches(db, unnamed, forMessages.join(' & ')),
  ]);
  const found = page.map((id) =>
    chats.filter((chat) => chat.id === id).map((chat) => ({ ...chat, match: matches.get(id) })),
  );
  const shown = fitting(found);
  const next = Number(cursor) + shown.length;
  return { items: shown.flat(), next_cursor: hits.length > next && next < MAX_RESULTS ? String(next) : null };
}

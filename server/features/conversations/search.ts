// Finds chats by their contact's name or phone, then by what was said in them. Each part is in the inbox's order.
import type { FoundConversation, InboxFilter, Page } from '@team-inbox/contract';
import type { Membership } from '../../core/callers';
import { type Reader, sql } from '../../core/database/reader';
import { badCursor } from '../../core/paging';
import { contactQuery, searchQuery } from '../../core/searchText';
import { inboxCondition } from './inboxQueries';
import { readListedChats } from './listedChats';
import { BY_CONTACT, BY_MESSAGE, hasWords, newestMatchingChats } from './matchingChats';

const MAX_RESULTS = 400;

type Match = NonNullable<FoundConversation['match']>;

async function newestMatches(db: Reader, chatIds: string[], words: string): Promise<Map<string, Match>> {
  if (chatIds.length === 0) return new Map();
  const rows = await db.rows<Match & { chat_id: string }>(sql`
    select chat_id, newest.* from unnest(${chatIds}::uuid[]) chat_id, lateral (
      select id as message_id, position, coalesce(nullif(body, ''), meta #>> '{files,0,filename}', '') as body
      from messages
      where conversation_id = chat_id and ${hasWords(words)} order by position desc limit 1) newest`);
  return new Map(rows.map(({ chat_id, ...match }) => [chat_id, match]));
}

export async function searchChats(
  db: Reader,
  member: Membership,
  typed: string,
  { cursor = '0', limit, ...filter }: InboxFilter & { cursor?: string; limit: number },
): Promise<Page<FoundConversation>> {
  if (!/^\d{1,3}$/.test(cursor)) throw badCursor();
  const [forContacts, forMessages] = [contactQuery(typed), searchQuery(typed)];
  if (!forContacts || !forMessages) return { items: [], next_cursor: null };
  const end = Math.min(Number(cursor) + limit, MAX_RESULTS);
  const scope = {
    workspaceId: member.workspace_id,
    condition: inboxCondition(member, { ...filter, status: filter.status ?? 'any' }),
    count: end + 1,
  };

  const named = await newestMatchingChats(db, BY_CONTACT, forContacts, scope);
  const said = named.length > end ? [] : await newestMatchingChats(db, BY_MESSAGE, forMessages, scope);
  const hits = [...new Set([...named, ...said])];
  const page = hits.slice(Number(cursor), end);
  if (page.length === 0) return { items: [], next_cursor: null };

  const unnamed = page.filter((id) => !named.includes(id));
  const [chats, matches] = await Promise.all([
    readListedChats(db, sql`id = any(${page})`),
    newestMatches(db, unnamed, forMessages),
  ]);
  return {
    items: page.flatMap((id) =>
      chats.filter((chat) => chat.id === id).map((chat) => ({ ...chat, match: matches.get(id) })),
    ),
    next_cursor: hits.length > end && end < MAX_RESULTS ? String(end) : null,
  };
}

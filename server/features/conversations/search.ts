// Finds chats by their contact's name or phone, then by what was said in them.
import type { FoundConversation, InboxFilter, Page } from '@team-inbox/contract';
import type { Membership } from '../../core/callers';
import { type Reader, type Sql, sql } from '../../core/database/reader';
import { badCursor } from '../../core/paging';
import { contactQuery, searchQuery } from '../../core/searchText';
import { readListedChats } from './chats';
import { inboxCondition, NEWEST_FIRST } from './inboxQueries';

type Hit = { id: string } & Pick<FoundConversation, 'match'>;

const MAX_RESULTS = 400;
/** The newest messages are scanned first: a common word is found there far sooner than through the index. */
const RECENT_MESSAGES = 3000;
const MAX_CANDIDATES = 3000;

/** Hiding the words from the planner keeps it on the index, which it would drop for a word it thinks common. */
function matching(table: Sql, workspaceId: string, query: string): Sql {
  return sql`${table} where search @@ (select ${query}::tsquery) and workspace_id = ${workspaceId}`;
}

async function byContact(
  db: Reader,
  workspaceId: string,
  filter: Sql,
  query: string,
  wanted: number,
): Promise<Hit[]> {
  const candidates = await db.planned<{ id: string }>(sql`
    with hits as materialized (select id from ${matching(sql`contacts`, workspaceId, query)})
    select id from hits limit ${MAX_CANDIDATES}`);
  if (candidates.length === 0) return [];
  const isTheirs =
    candidates.length < MAX_CANDIDATES
      ? sql`contact_id = any(${candidates.map((contact) => contact.id)})`
      : sql`(select search @@ ${query}::tsquery from contacts where id = conversations.contact_id)`;
  return db.planned<Hit>(sql`
    select id from (
      (select id, last_message_at from conversations where ${filter} and status = 'open' and ${isTheirs}
        ${NEWEST_FIRST} limit ${wanted})
      union all
      (select id, last_message_at from conversations where ${filter} and status = 'archived' and ${isTheirs}
        ${NEWEST_FIRST} limit ${wanted})) both_statuses
    ${NEWEST_FIRST} limit ${wanted}`);
}

async function byMessage(
  db: Reader,
  workspaceId: string,
  filter: Sql,
  query: string,
  wanted: number,
): Promise<Hit[]> {
  const newestPerChat = (candidates: Sql): Promise<Hit[]> =>
    db.planned<Hit>(sql`
      with hits as materialized (${candidates})
      select conversation_id as id,
        (select json_build_object('message_id', id, 'position', position, 'body', body) from messages where id = hit.id)
          as match
      from (
        select * from (
          select * from (
            select distinct on (conversation_id) * from (select * from hits limit ${MAX_CANDIDATES}) capped
            order by conversation_id, id desc) one_each
          -- The offset has them sorted first, so that the filter looks up only the chats it needs.
          order by id desc offset 0) newest
        where (select true from conversations where id = newest.conversation_id and ${filter})
        order by id desc limit ${wanted}) hit
      order by hit.id desc`);
  const recent = await newestPerChat(sql`
    select id, conversation_id from (select * from messages order by id desc limit ${RECENT_MESSAGES}) recent
    where workspace_id = ${workspaceId} and search @@ ${query}::tsquery`);
  if (recent.length === wanted) return recent;
  return [
    ...recent,
    ...(await newestPerChat(
      sql`select id, conversation_id from ${matching(sql`messages`, workspaceId, query)}`,
    )),
  ];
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
  const condition = inboxCondition(member, { ...filter, status: filter.status ?? 'any' });

  const hits = new Map<string, Hit>();
  for (const [find, query] of [
    [byContact, forContacts],
    [byMessage, forMessages],
  ] as const) {
    if (hits.size > end) break;
    for (const hit of await find(db, member.workspace_id, condition, query, end + 1)) {
      if (!hits.has(hit.id)) hits.set(hit.id, hit);
    }
  }

  const page = [...hits.values()].slice(Number(cursor), end);
  const chats = await readListedChats(db, sql`id = any(${page.map((hit) => hit.id)})`);
  return {
    items: page.flatMap(({ id, match }) =>
      chats.filter((chat) => chat.id === id).map((chat) => ({ ...chat, match })),
    ),
    next_cursor: hits.size > end && end < MAX_RESULTS ? String(end) : null,
  };
}

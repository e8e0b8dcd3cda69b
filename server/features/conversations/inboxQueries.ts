// Inbox pages and tab counts: the SQL twin of the contract's `matchesInboxFilter`.
import { type InboxFilter, inboxSortKey, LIMITS } from '@team-inbox/contract';
import type { Membership } from '../../core/callers';
import { join, type Reader, raw, type Sql, sql } from '../../core/database/reader';
import { WrittenJson } from '../../core/http/writtenJson';
import { splitTimeCursor, toPage } from '../../core/paging';
import { type ListedChat, listedChatsQuery } from './listedChats';

export const NEWEST_FIRST = sql`order by last_message_at desc, id desc`;

/** Fixed choices are spelled into the text, so that each prepared statement can use its partial index. */
export function inboxCondition(member: Membership, filter: InboxFilter): Sql {
  const { assignee, channel_id, status = 'open', unread, is_group, needs_reply, tags } = filter;
  const conditions = [
    sql`conversations.workspace_id = ${member.workspace_id} and last_message_at is not null`,
  ];
  if (status !== 'any') conditions.push(raw(status === 'open' ? "status = 'open'" : "status = 'archived'"));
  if (assignee === 'unassigned') conditions.push(sql`conversations.assignee_id is null`);
  else if (assignee)
    conditions.push(sql`conversations.assignee_id = ${assignee === 'me' ? member.id : assignee}`);
  if (channel_id) conditions.push(sql`channel_id = ${channel_id}`);
  if (unread !== undefined) conditions.push(raw(unread ? 'unread_count > 0' : 'unread_count = 0'));
  if (is_group !== undefined) conditions.push(raw(`conversations.is_group = ${is_group}`));
  if (needs_reply !== undefined)
    conditions.push(raw(`waiting_since is ${needs_reply ? 'not null' : 'null'}`));
  if (tags?.length) conditions.push(sql`tags && ${tags}::text[] and tags <> '{}'`);
  return join(conditions, ' and ');
}

export async function readInboxPage(
  db: Reader,
  member: Membership,
  { cursor, limit, ...filter }: InboxFilter & { cursor?: string; limit: number },
): Promise<WrittenJson> {
  const start = cursor ? splitTimeCursor(cursor) : null;
  const older = start
    ? sql`and (last_message_at, id) < (${start.time}::timestamptz, ${start.id}::uuid)`
    : sql``;
  // The indexes lead with the status, so both statuses are two ordered reads, merged.
  const statuses = filter.status === 'any' ? (['open', 'archived'] as const) : [filter.status];
  // A statement whose limit is a parameter is planned on every call, so the usual limit is spelled out.
  // How best to find a tag depends on how common it is.
  const how = limit === LIMITS.pageSize && !filter.tags?.length ? 'rows' : 'planned';
  const count = raw(String(limit + 1));
  const pages = await Promise.all(
    statuses.map((status) =>
      db[how]<ListedChat>(
        listedChatsQuery(
          sql`${inboxCondition(member, { ...filter, status })} ${older} ${NEWEST_FIRST} limit ${count}`,
        ),
      ),
    ),
  );
  const chats =
    pages.length > 1
      ? pages.flat().sort((a, b) => (inboxSortKey(a) < inboxSortKey(b) ? 1 : -1))
      : pages.flat();
  const { items, next_cursor } = toPage(chats, limit, inboxSortKey, ({ json }) => Buffer.byteLength(json));
  return new WrittenJson(
    `{"items":[${items.map((chat) => chat.json)}],"next_cursor":${JSON.stringify(next_cursor)}}`,
  );
}

type TabCounts = Record<'mine' | 'unassigned' | 'all', number>;

export async function countTabs(db: Reader, member: Membership, filter: InboxFilter): Promise<TabCounts> {
  const count = (assignee?: string): Sql => sql`(select count(*) from (
    select 1 from conversations where ${inboxCondition(member, { ...filter, assignee })}
    limit ${raw(String(LIMITS.tabCount))}) tab)`;
  const [counts] = await db[filter.tags?.length ? 'planned' : 'rows']<TabCounts>(
    sql`select ${count('me')} as mine, ${count('unassigned')} as unassigned, ${count()} as all`,
  );
  return counts as TabCounts;
}

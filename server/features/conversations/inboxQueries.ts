// Inbox pages and tab counts: the SQL twin of the contract's `matchesInboxFilter`.
import { type InboxFilter, inboxSortKey, LIMITS, placeInSortKey, snoozedFilter } from '@team-inbox/contract';
import type { Membership } from '../../core/callers';
import { iso } from '../../core/clock';
import { join, type Reader, raw, type Sql, sql } from '../../core/database/reader';
import { WrittenJson } from '../../core/http/writtenJson';
import { splitTimeCursor, toPage } from '../../core/paging';
import { isNotHidden } from '../../core/records';
import { type ListedChat, listedChatsQuery } from './listedChats';

export const NEWEST_FIRST = sql`order by last_message_at desc, id desc`;
export const QUEUE_ORDER = sql`order by wait_rank, waiting_since, wait_order`;

/** Fixed choices are spelled into the text, so that each prepared statement can use its partial index. */
export function inboxCondition(member: Membership, filter: InboxFilter): Sql {
  const { assignee, channel_id, status = 'open', unread, is_group, needs_reply, tags } = filter;
  const { department_id, queued, is_load, wait_stage, scheduled, blocked } = filter;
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
  const snoozed = snoozedFilter(filter);
  if (snoozed !== undefined) conditions.push(raw(`snoozed_until is ${snoozed ? 'not null' : 'null'}`));
  if (scheduled !== undefined)
    conditions.push(raw(scheduled ? 'scheduled_count > 0' : 'scheduled_count = 0'));
  if (blocked !== undefined) conditions.push(raw(`${blocked ? '' : 'not '}conversations.blocked`));
  if (department_id) conditions.push(sql`department_id = ${department_id}`);
  if (queued !== undefined) conditions.push(raw(queued ? 'queued and line_id is not null' : 'not queued'));
  if (is_load !== undefined) conditions.push(raw(is_load ? 'is_load' : 'not is_load'));
  if (wait_stage) conditions.push(raw(`wait_stage = '${wait_stage}'`));
  if (queued || wait_stage) conditions.push(sql`waiting_since is not null`);
  if (tags?.length) conditions.push(sql`tags && ${tags}::text[] and tags <> '{}'`);
  return join(conditions, ' and ');
}

type PageQuery = InboxFilter & { cursor?: string; limit: number };

/** One chat more than the page holds, which tells whether another follows. */
function readOrdered(db: Reader, { limit, tags }: PageQuery, conditionAndOrder: Sql): Promise<ListedChat[]> {
  // A statement whose limit is a parameter is planned on every call, so the usual limit is spelled out.
  // How best to find a tag depends on how common it is.
  const how = limit === LIMITS.pageSize && !tags?.length ? 'rows' : 'planned';
  return db[how](listedChatsQuery(sql`${conditionAndOrder} limit ${raw(String(limit + 1))}`));
}

async function readNewest(db: Reader, member: Membership, query: PageQuery): Promise<ListedChat[]> {
  const start = query.cursor ? splitTimeCursor(query.cursor) : null;
  const older = start
    ? sql`and (last_message_at, id) < (${start.time}::timestamptz, ${start.id}::uuid)`
    : sql``;
  // The indexes lead with the status, so both statuses are two ordered reads, merged.
  const statuses =
    query.status === 'any' ? [sql`and status = 'open'`, sql`and status = 'archived'`] : [sql``];
  const pages = await Promise.all(
    statuses.map((status) =>
      readOrdered(db, query, sql`${inboxCondition(member, query)} ${status} ${older} ${NEWEST_FIRST}`),
    ),
  );
  if (pages.length === 1) return pages.flat();
  return pages
    .flat()
    .map(({ json }) => ({ json, key: inboxSortKey(JSON.parse(json)) }))
    .sort((a, b) => (a.key < b.key ? 1 : -1));
}

/** Those that need a reply in the queue's order, and then the rest. */
async function readLongestWaiting(db: Reader, member: Membership, query: PageQuery): Promise<ListedChat[]> {
  const place = placeInSortKey(query.cursor ?? '');
  const isPastWaits = query.cursor !== undefined && !place;
  const behind = place
    ? sql`and (wait_rank, waiting_since, wait_order) > (${place[0]}::bigint, ${iso(place[1])}::timestamptz, ${place[2]}::bigint)`
    : sql``;
  const waits = sql`${inboxCondition(member, query)} and waiting_since is not null ${behind} ${QUEUE_ORDER}`;
  const waiting = isPastWaits ? [] : await readOrdered(db, query, waits);
  if (waiting.length > query.limit || query.needs_reply || query.queued || query.wait_stage) return waiting;
  const cursor = isPastWaits ? query.cursor : undefined;
  return [...waiting, ...(await readNewest(db, member, { ...query, cursor, needs_reply: false }))];
}

export async function readInboxPage(db: Reader, member: Membership, query: PageQuery): Promise<WrittenJson> {
  const chats = await (query.sort === 'waiting' ? readLongestWaiting : readNewest)(db, member, query);
  const { items, next_cursor } = toPage(
    chats,
    query.limit,
    ({ json }) => inboxSortKey(JSON.parse(json), query.sort),
    ({ json }) => Buffer.byteLength(json),
  );
  return new WrittenJson(
    `{"items":[${items.map((chat) => chat.json)}],"next_cursor":${JSON.stringify(next_cursor)}}`,
  );
}

const TAB_COUNT = raw(String(LIMITS.tabCount));

type TabCounts = Record<'mine' | 'unassigned' | 'all', number>;

export async function countTabs(db: Reader, member: Membership, filter: InboxFilter): Promise<TabCounts> {
  const tab = (assignee?: string): Sql =>
    sql`from conversations where ${inboxCondition(member, { ...filter, assignee })}`;
  const count = (rows: Sql): Sql => sql`(select count(*) from (select ${rows} limit ${TAB_COUNT}) tab)`;
  // Skipping rows takes half as long as counting them.
  const countLarge = (rows: Sql): Sql =>
    sql`coalesce((select ${TAB_COUNT} ${rows} offset ${TAB_COUNT} - 1 limit 1), ${count(rows)})`;
  const [counts] = await db[filter.tags?.length ? 'planned' : 'rows']<TabCounts>(
    // The two tabs share no chat, so together they may fill the third without counting it.
    sql`select *, case when mine + unassigned >= ${TAB_COUNT} then ${TAB_COUNT} else ${countLarge(tab())} end as all
      from (select ${count(tab('me'))} as mine, ${countLarge(tab('unassigned'))} as unassigned offset 0) own`,
  );
  return counts as TabCounts;
}

export function countWaiting(
  db: Reader,
  workspaceId: string,
): Promise<{ channel_id: string; count: number }[]> {
  return db.rows(sql`select channel_id, count(*) from conversations
    where workspace_id = ${workspaceId} and status = 'open' and waiting_since is not null
      and ${isNotHidden('channel_id', 'contact_id')}
    group by channel_id`);
}

// Listing contacts and their tags.
import type { api, CallResult, CheckedInput, Page } from '@team-inbox/contract';
import { join, type Reader, type Sql, sql } from '../../core/database/reader';
import { splitCursor, toPage, wholeList } from '../../core/paging';
import { isNotHidden } from '../../core/records';
import type { ContactRow } from '../../core/schema/rows';
import { contacts } from '../../core/schema/tables';
import { contactQuery } from '../../core/searchText';

const MAX_TAGS_LISTED = 1000;
const NEAREST_CONTACTS = 2000;
const BY_NAME = sql`order by sort_name, id`;

type ListedContact = ContactRow & { sort_name: string; channel_ids: string[] };

function readInOrder(db: Reader, condition: Sql, count: number): Promise<ListedContact[]> {
  return db.planned(
    sql`select page.*, array(select distinct channel_id::text from conversations where contact_id = page.id) as channel_ids
      from (select ${contacts.all}, sort_name from contacts where ${condition} ${BY_NAME} limit ${count}) page ${BY_NAME}`,
  );
}

/**
 * Matching names sit together, so reading in name order, as the planner would, may pass most contacts first.
 * It is tried on the nearest few, where very common words are found; the rest is left to the search index.
 */
async function search(db: Reader, condition: Sql, words: string, count: number): Promise<ListedContact[]> {
  const firstOf = (matches: Sql): Promise<ListedContact[]> =>
    readInOrder(db, sql`id = any(array(${matches} ${BY_NAME} limit ${count}))`, count);
  const nearest = await firstOf(sql`select id from (
    select id, sort_name, search from contacts where ${condition} ${BY_NAME} limit ${NEAREST_CONTACTS}) nearest
    where search @@ ${words}::tsquery`);
  if (nearest.length === count) return nearest;
  return firstOf(sql`with hits as materialized (
    select id, sort_name from contacts where search @@ (select ${words}::tsquery) and ${condition})
    select id from hits`);
}

export async function readContactPage(
  db: Reader,
  workspaceId: string,
  { q, tags, exclude_tags, cursor, limit }: CheckedInput<typeof api.listContacts>['query'],
): Promise<Page<ListedContact>> {
  const conditions = [sql`workspace_id = ${workspaceId}`, isNotHidden('id')];
  const words = q ? contactQuery(q) : undefined;
  if (words === null) return wholeList([]);
  if (tags?.length) conditions.push(sql`tags && ${tags}::text[]`);
  if (exclude_tags?.length) conditions.push(sql`not tags && ${exclude_tags}::text[]`);
  if (cursor) {
    const { key, id } = splitCursor(cursor);
    conditions.push(sql`(sort_name, id) > (${key}, ${id}::uuid)`);
  }
  const condition = join(conditions, ' and ');
  const rows = await (words
    ? search(db, condition, words, limit + 1)
    : readInOrder(db, condition, limit + 1));
  return toPage(rows, limit, (row) => `${row.sort_name}_${row.id}`);
}

export async function readTags(db: Reader, workspaceId: string): Promise<CallResult<typeof api.listTags>> {
  return wholeList(
    await db.rows<{ tag: string; contacts: number }>(sql`
      select tag, sum(count)::int as contacts from contact_census, unnest(tags) tag where workspace_id = ${workspaceId}
      group by tag order by contacts desc, tag limit ${MAX_TAGS_LISTED}`),
  );
}

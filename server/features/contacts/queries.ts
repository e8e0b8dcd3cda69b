// Listing contacts and their tags.
import type { api, CallResult, CheckedInput, Page } from '@team-inbox/contract';
import { join, type Reader, sql } from '../../core/database/reader';
import { splitCursor, toPage, wholeList } from '../../core/paging';
import type { ContactRow } from '../../core/schema/rows';
import { contacts } from '../../core/schema/tables';
import { contactQuery } from '../../core/searchText';

const MAX_TAGS_LISTED = 1000;

export async function readContactPage(
  db: Reader,
  workspaceId: string,
  { q, tags, exclude_tags, cursor, limit }: CheckedInput<typeof api.listContacts>['query'],
): Promise<Page<ContactRow>> {
  const conditions = [sql`workspace_id = ${workspaceId}`];
  if (q) {
    const words = contactQuery(q);
    if (!words) return wholeList([]);
    conditions.push(sql`search @@ ${words}::tsquery`);
  }
  if (tags?.length) conditions.push(sql`tags && ${tags}::text[]`);
  if (exclude_tags?.length) conditions.push(sql`not tags && ${exclude_tags}::text[]`);
  if (cursor) {
    const { key, id } = splitCursor(cursor);
    conditions.push(sql`(sort_name, id) > (${key}, ${id}::uuid)`);
  }
  const rows = await db.planned<ContactRow & { sort_name: string }>(sql`
    select ${contacts.all}, sort_name from contacts where ${join(conditions, ' and ')}
    order by sort_name, id limit ${limit + 1}`);
  return toPage(rows, limit, (row) => `${row.sort_name}_${row.id}`);
}

export async function readTags(db: Reader, workspaceId: string): Promise<CallResult<typeof api.listTags>> {
  return wholeList(
    await db.rows<{ tag: string; contacts: number }>(sql`
      select tag, count(*) as contacts from (select unnest(tags) as tag from contacts where workspace_id = ${workspaceId}) used
      group by tag order by count(*) desc, tag limit ${MAX_TAGS_LISTED}`),
  );
}

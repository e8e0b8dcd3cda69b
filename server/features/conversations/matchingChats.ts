// The newest chats whose contact, or one of whose messages or notes, has some words. There are two ways to the
// same answer: common words are found soonest by trying each chat in turn, and rare ones through the search index.
import { empty, join, type Reader, type Sql, sql } from '../../core/database/reader';
import { NEWEST_FIRST } from './inboxQueries';

interface Source {
  /** The first is by far the largest. */
  tables: [Sql, ...Sql[]];
  /** A row of a table belongs to the chat whose `chatKey` equals its `key`. */
  key: Sql;
  chatKey: Sql;
  /** How many of the newest rows are read to tell whether words are common. */
  sample: Sql;
}

interface Scope {
  workspaceId: string;
  /** On `conversations`. */
  condition: Sql;
  count: number;
}

export const BY_CONTACT: Source = {
  tables: [sql`contacts`],
  key: sql`id`,
  chatKey: sql`contact_id`,
  sample: sql`300`,
};
export const BY_THREAD: Source = {
  tables: [sql`messages`, sql`notes`],
  key: sql`conversation_id`,
  chatKey: sql`id`,
  sample: sql`3000`,
};

/** With this many chats in the sample, both ways take about as long at a million messages. */
const COMMON_FROM = 6;
const CHATS_TRIED_PER_HIT = 100;

/** Written so that the search index cannot answer it, which would read every match to check one row. */
export function hasWords(words: string): Sql {
  return sql`(search @@ ${words}::tsquery) is true`;
}

async function areCommon(
  db: Reader,
  source: Source,
  words: string,
  { workspaceId }: Scope,
): Promise<boolean> {
  const {
    tables: [table],
    key,
    sample,
  } = source;
  const owners = await db.rows(sql`
    select distinct owner from (
      select ${key} as owner, workspace_id, search from ${table} order by id desc limit ${sample}) newest
    where workspace_id = ${workspaceId} and ${hasWords(words)}`);
  return owners.length >= COMMON_FROM;
}

/** Null when it gave up before it had enough. */
async function tryEachChat(
  db: Reader,
  source: Source,
  words: string,
  scope: Scope,
): Promise<string[] | null> {
  const { tables, key, chatKey } = source;
  const { condition, count } = scope;
  const depth = count * CHATS_TRIED_PER_HIT;
  // The inbox's indexes lead with the status.
  const ofStatus = (status: Sql): Sql => sql`(select id, contact_id, last_message_at from conversations
    where ${condition} and status = ${status} ${NEWEST_FIRST} limit ${depth})`;
  const newest = sql`(select * from (${ofStatus(sql`'open'`)} union all ${ofStatus(sql`'archived'`)}) either
    ${NEWEST_FIRST} limit ${depth}) chat`;
  const holdsWords = tables.map(
    (table) => sql`(select true from ${table} where ${key} = chat.${chatKey} and ${hasWords(words)} limit 1)`,
  );
  const hits = await db.planned<{ id: string }>(sql`
    select id from ${newest} where ${join(holdsWords, ' or ')} ${NEWEST_FIRST} limit ${count}`);
  const gaveUp =
    hits.length < count && (await db.planned(sql`select from ${newest} offset ${depth - 1}`)).length > 0;
  return gaveUp ? null : hits.map((hit) => hit.id);
}

async function askIndex(db: Reader, source: Source, words: string, scope: Scope): Promise<string[]> {
  const { tables, key, chatKey } = source;
  // Only the largest is worth narrowing to the workspace here. The chats' own condition does the rest.
  const owners = tables.map(
    (table, index) => sql`select ${key} from ${table} where search @@ (select ${words}::tsquery)
      ${index === 0 ? sql`and (workspace_id = ${scope.workspaceId}) is true` : empty}`,
  );
  // Hiding the words from the planner keeps it on the index, and `offset 0` keeps it off the inbox's.
  const hits = await db.planned<{ id: string }>(sql`
    select id from (
      select * from conversations where ${chatKey} = any(array(${join(owners, ' union all ')}))
      offset 0) conversations
    where ${scope.condition} ${NEWEST_FIRST} limit ${scope.count}`);
  return hits.map((hit) => hit.id);
}

export async function newestMatchingChats(
  db: Reader,
  source: Source,
  words: string,
  scope: Scope,
): Promise<string[]> {
  const found = (await areCommon(db, source, words, scope)) && (await tryEachChat(db, source, words, scope));
  return found || askIndex(db, source, words, scope);
}

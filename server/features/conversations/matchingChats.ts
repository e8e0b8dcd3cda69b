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
const TERMS_COUNTED = 5;
/** Checking a row costs about as much as reading this many entries of the index. */
const INDEX_ENTRIES_PER_ROW_READ = 5;

/** Written so that the search index cannot answer it, which would read every match to check one row. */
export function hasWords(words: string): Sql {
  return sql`(search @@ ${words}::tsquery) is true`;
}

interface Survey {
  areCommon: boolean;
  /** The terms that the index is asked for. It reads every entry of each, so the rest are checked on the rows. */
  rarest: string;
}

async function surveyNewest(
  db: Reader,
  source: Source,
  terms: string[],
  { workspaceId }: Scope,
): Promise<Survey> {
  const { tables, key, sample } = source;
  const longest = terms.toSorted((a, b) => b.length - a.length).slice(0, TERMS_COUNTED);
  const counted =
    terms.length > 1 ? longest.map((term) => sql`count(*) filter (where ${hasWords(term)})`) : [sql`0`];
  const { owners, counts } = (await db.row(sql`
    select count(distinct owner) filter (where ${hasWords(terms.join(' & '))}) as owners,
      array[${join(counted)}]::int[] as counts
    from (select ${key} as owner, workspace_id, search from ${tables[0]} order by id desc limit ${sample}) newest
    where workspace_id = ${workspaceId}`)) as { owners: number; counts: number[] };
  const mostRows = (Math.min(...counts) + 1) * INDEX_ENTRIES_PER_ROW_READ;
  const rarest = longest
    .map((term, index) => ({ term, rows: counts[index] ?? 0 }))
    .filter(({ rows }) => rows < mostRows)
    .sort((a, b) => a.rows - b.rows)
    .slice(0, 2);
  return { areCommon: owners >= COMMON_FROM, rarest: rarest.map(({ term }) => term).join(' & ') };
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

async function askIndex(
  db: Reader,
  source: Source,
  words: string,
  rarest: string,
  scope: Scope,
): Promise<string[]> {
  const { tables, key, chatKey } = source;
  // Only the largest is worth narrowing to the workspace here. The chats' own condition does the rest.
  const owners = tables.map(
    (table, index) => sql`select ${key} from ${table}
      where search @@ (select ${rarest}::tsquery) and ${hasWords(words)}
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
  terms: string[],
  scope: Scope,
): Promise<string[]> {
  const words = terms.join(' & ');
  const { areCommon, rarest } = await surveyNewest(db, source, terms, scope);
  const found = areCommon && (await tryEachChat(db, source, words, scope));
  return found || askIndex(db, source, words, rarest, scope);
}

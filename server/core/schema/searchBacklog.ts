// Renews the search words of rows that an earlier version stored, newest first, while the server is in use.
import { type Reader, raw, sql } from '../database/reader';
import { contactSearch, messageSearch, noteSearch } from './searched';

export const BACKLOG_STEP_MS = 100;
const ROWS_PER_STEP = 400;

const SEARCHED = {
  contacts: { columns: sql`name, handle, phone, tags, custom`, wordsOf: contactSearch },
  notes: { columns: sql`body`, wordsOf: noteSearch },
  messages: { columns: sql`body, meta`, wordsOf: messageSearch },
};

interface Backlog {
  table_name: keyof typeof SEARCHED;
  up_to: string;
}

interface StoredRow {
  id: string;
  version: string;
  words: string[] | null;
}

function isCurrent(stored: string[] | null, search: string | null): boolean {
  const wanted = new Set(search ? search.split(' ') : []);
  return wanted.size === (stored?.length ?? 0) && (stored ?? []).every((word) => wanted.has(word));
}

async function renewSome(db: Reader, { table_name, up_to }: Backlog): Promise<void> {
  const { columns, wordsOf } = SEARCHED[table_name];
  const table = raw(table_name);
  const rows = await db.rows<StoredRow>(sql`
    select id, xmin::text as version, tsvector_to_array(search) as words, ${columns} from ${table}
    where id <= ${up_to} order by id desc limit ${raw(String(ROWS_PER_STEP))}`);
  const outdated = rows.flatMap((row) => {
    const search = wordsOf(row as never);
    return isCurrent(row.words, search) ? [] : { id: row.id, version: row.version, search };
  });
  // This holds no workspace's lock, so it neither waits for a row nor touches one that changed since it was read.
  const renewed = await db.planned(sql`
    update ${table} set search = fresh.search
    from json_to_recordset(${JSON.stringify(outdated)}) fresh(id uuid, version text, search tsvector)
    where ${table}.id = fresh.id and ${table}.xmin::text = fresh.version and ${table}.id = any(array(
      select id from ${table} where id = any(${outdated.map(({ id }) => id)}) for no key update skip locked))
    returning 1`);
  if (renewed.length < outdated.length) return;
  const last = rows[ROWS_PER_STEP - 1];
  await db.rows(
    last
      ? sql`update search_backlog set up_to = least(up_to, ${last.id}) where table_name = ${table_name}`
      : sql`delete from search_backlog where table_name = ${table_name}`,
  );
}

/** Only a migration adds to the backlog, so once it is empty the step asks no more. */
export function backlogStep(db: Reader): () => Promise<void> {
  let isEmpty = false;
  return async () => {
    if (isEmpty) return;
    const backlog = await db.row<Backlog>(
      sql`select * from search_backlog order by array_position(${Object.keys(SEARCHED)}::text[], table_name) limit 1`,
    );
    if (backlog) await renewSome(db, backlog);
    else isEmpty = true;
  };
}

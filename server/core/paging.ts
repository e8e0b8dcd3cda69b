// Keyset paging: fetch one row more than the limit, and the last one shown is the cursor.
import { idField, type Page, timeField } from '@team-inbox/contract';
import { invalid, type Refusal } from './errors';

/** Two of these, as a thread and the messages that it quotes, stay within the 16 MB that an answer may have. */
const PAGE_BYTES = 6 * 1024 * 1024;

const jsonBytes = (row: unknown): number => Buffer.byteLength(JSON.stringify(row));

/** The first rows that fit in a page, and always one. */
export function fitting<Row>(rows: Row[], bytesOf: (row: Row) => number = jsonBytes): Row[] {
  let bytes = 0;
  const firstOver = rows.findIndex((row) => {
    bytes += bytesOf(row);
    return bytes > PAGE_BYTES;
  });
  return firstOver < 0 ? rows : rows.slice(0, Math.max(firstOver, 1));
}

export function toPage<Row>(
  rows: Row[],
  limit: number,
  cursorOf: (row: Row) => string,
  bytesOf?: (row: Row) => number,
): Page<Row> {
  const items = fitting(rows.slice(0, limit), bytesOf);
  const last = items.at(-1);
  return { items, next_cursor: last && rows.length > items.length ? cursorOf(last) : null };
}

export function wholeList<Row>(items: Row[]): Page<Row> {
  return { items, next_cursor: null };
}

export function badCursor(): Refusal {
  return invalid('That cursor did not come from this list.', 'cursor');
}

/** A cursor is `<sort key>_<id>`, or the id alone. */
export function splitCursor(cursor: string): { key: string; id: string } {
  const split = cursor.lastIndexOf('_');
  const id = idField.safeParse(cursor.slice(split + 1));
  if (!id.success) throw badCursor();
  return { key: cursor.slice(0, Math.max(split, 0)), id: id.data };
}

export function splitTimeCursor(cursor: string): { time: string; id: string } {
  const { key, id } = splitCursor(cursor);
  const time = timeField.safeParse(key);
  if (!time.success) throw badCursor();
  return { time: time.data, id };
}

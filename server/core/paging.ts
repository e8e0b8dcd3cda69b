// Keyset paging: fetch one row more than the limit, and the last one shown is the cursor.
import { idField, type Page, timeField } from '@team-inbox/contract';
import { invalid, type Refusal } from './errors';

export function toPage<Row>(rows: Row[], limit: number, cursorOf: (row: Row) => string): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, next_cursor: last && rows.length > limit ? cursorOf(last) : null };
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

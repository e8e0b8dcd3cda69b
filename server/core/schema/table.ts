// Describes a table whose rows a write can hold in memory, change, and save with the rest in one statement.
import type { Addressing, Change } from '@team-inbox/contract';
import { type RowSource, raw, type Sql } from '../database/reader';

/** With `to`, only those members hear of it. */
export type Announcement = Change & { to?: Addressing };

export interface TableRow {
  id: string;
  seq?: number;
}

interface TableDescription<Row extends TableRow> {
  name: string;
  columns: readonly (keyof Row & string)[];
  /** Columns that are written from the row and never read back into it. */
  derived?: { [column: string]: { of(row: Row): unknown }['of'] };
  /** The event for a changed row, built at commit from its final state. `before` is null for a new row. */
  announce?(row: Row, before: Row | null): Announcement;
  announceDeletion?(row: Row): Announcement;
}

export interface Table<Row extends TableRow, Guarded = never> extends TableDescription<Row>, RowSource<Row> {
  /** Only carries the type: the fields that `update` refuses to change. */
  guarded?: (field: Guarded) => void;
  /** Inserts or updates the rows in a JSON array, whose placeholder goes between the two parts. */
  upsert: [Sql, Sql];
  blank: Record<string, unknown>;
}

function buildTable<Row extends TableRow, Guarded = never>(
  description: TableDescription<Row>,
): Table<Row, Guarded> {
  const { name, columns, derived = {} } = description;
  const stored = [...columns, ...Object.keys(derived)];
  const written = stored.map((column) => `"${column}"`);
  const updates = written
    .filter((column) => column !== '"id"')
    .map((column) => `${column} = excluded.${column}`);
  return {
    ...description,
    blank: Object.fromEntries(stored.map((column) => [column, undefined])),
    all: raw(columns.map((column) => `${name}."${column}"`).join(', ')),
    upsert: [
      raw(`insert into ${name} (${written}) select ${written} from json_populate_recordset(null::${name}, `),
      raw(`) on conflict (id) do update set ${updates}`),
    ],
  };
}

type RequiredField<Row> = {
  [Field in keyof Row]-?: object extends Pick<Row, Field> ? never : Field;
}[keyof Row];
/** Names the fields that are left out, in the compiler's error. */
type NoneOf<Missing> = [Missing] extends [never] ? unknown : { missingColumns: Missing };

/**
 * Every field of the row must be one of its `columns`, or be `joined` from another table. It takes two calls because
 * the row's type is given and the columns' is inferred.
 */
export function defineTable<Row extends TableRow, Guarded = never>() {
  return <Column extends keyof Row & string, Joined extends keyof Row = never>(
    description: Omit<TableDescription<Row>, 'columns'> & {
      columns: readonly Column[];
      joined?: Joined[];
    } & NoneOf<Exclude<RequiredField<Row>, Column | Joined>>,
  ): Table<Row, Guarded> => buildTable(description);
}

export function storedValues<Row extends TableRow>(
  table: Table<Row>,
  row: NoInfer<Row>,
): Record<string, unknown> {
  // A copy of a template keeps V8's fast layout, which an object loses when it is given many keys one by one.
  const values = { ...table.blank };
  // A missing key is stored as null, and costs the database nothing to parse.
  for (const column of table.columns) values[column] = row[column] ?? undefined;
  for (const column in table.derived) values[column] = table.derived[column]?.(row) ?? undefined;
  return values;
}

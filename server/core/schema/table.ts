// Describes a table whose rows a write can hold in memory, change, and save with the rest in one statement.
import type { Addressing, Change } from '@team-inbox/contract';
import { type RowSource, raw, type Sql, sql } from '../database/reader';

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
  /**
   * No held row refers to its rows, and no id is inserted twice. So they can be saved last, and new ones need no check
   * for a stored row to replace.
   */
  isLeaf?: boolean;
  /** The event for a changed row, built at commit from its final state. `before` is null for a new row. */
  announce?(row: Row, before: Row | null): Announcement;
  announceDeletion?(row: Row): Announcement;
}

export interface Table<Row extends TableRow, Guarded = never> extends TableDescription<Row>, RowSource<Row> {
  /** Only carries the type: the fields that `update` refuses to change. */
  guarded?: (field: Guarded) => void;
  /** Saves rows that are in the database's binary format. Inserting them is quicker than allowing for either. */
  save(rows: Buffer, areAllNew: boolean): Sql;
}

function buildTable<Row extends TableRow, Guarded = never>(
  description: TableDescription<Row>,
): Table<Row, Guarded> {
  const { name, columns, derived = {}, isLeaf } = description;
  const written = [...columns, ...Object.keys(derived)].map((column) => `"${column}"`);
  const updates = written
    .filter((column) => column !== '"id"')
    .map((column) => `${column} = excluded.${column}`);
  const opening = raw(`insert into ${name} (${written}) select ${written} from unnest(`);
  const asNew = raw(`::${name}[])`);
  const asEither = raw(`::${name}[]) on conflict (id) do update set ${updates}`);
  return {
    ...description,
    all: raw(columns.map((column) => `${name}."${column}"`).join(', ')),
    save: (rows, areAllNew) => sql`${opening}${rows}${areAllNew && isLeaf ? asNew : asEither}`,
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

// The rows of one table that a write has in memory, and which of them it has changed.
import { raw, type Sql, sql } from '../database/reader';
import { storedValues, type Table, type TableRow } from '../schema/table';

export interface RowChange<Row> {
  row: Row;
  /** The row as the write found it; null if the write made it. */
  before: Row | null;
  deleted: boolean;
  announced: boolean;
}

export class HeldRows<Row extends TableRow> {
  readonly changes = new Map<string, RowChange<Row>>();
  private readonly unsaved = new Set<RowChange<Row>>();

  constructor(
    private readonly table: Table<Row>,
    readonly byId = new Map<string, Row>(),
  ) {}

  /** The copy in memory wins over a fetched one, so a row is one object for the whole write. */
  adopt(fetched: Row): Row | undefined {
    if (this.changes.get(fetched.id)?.deleted) return undefined;
    const row = this.byId.get(fetched.id) ?? fetched;
    this.byId.set(row.id, row);
    return row;
  }

  /** Call before changing the row. */
  touch(row: Row, isNew: boolean): RowChange<Row> {
    const change = this.changes.get(row.id) ?? {
      row,
      before: isNew ? null : { ...row },
      deleted: false,
      announced: false,
    };
    // An id may be used again after its row was deleted.
    if (isNew) Object.assign(change, { row, deleted: false });
    this.changes.set(row.id, change);
    this.unsaved.add(change);
    this.byId.set(row.id, row);
    return change;
  }

  /** The statements that bring the table up to date. The rows then count as saved. */
  takeStatements(): Sql[] {
    const saved: object[] = [];
    const deletedIds: string[] = [];
    for (const { row, deleted } of this.unsaved) {
      if (deleted) deletedIds.push(row.id);
      else saved.push(storedValues(this.table, row));
    }
    this.unsaved.clear();
    const [opening, closing] = this.table.upsert;
    return [
      ...(saved.length ? [sql`${opening}${JSON.stringify(saved)}${closing}`] : []),
      ...(deletedIds.length ? [sql`delete from ${raw(this.table.name)} where id = any(${deletedIds})`] : []),
    ];
  }
}

// The rows of one table that a write has in memory, and which of them it has changed.
import { binaryRows, type RowLayout, type RowLayouts } from '../database/binaryRows';
import { raw, type Sql, sql } from '../database/reader';
import type { Table, TableRow } from '../schema/table';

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
  private hasSaved = false;

  constructor(
    readonly table: Table<Row>,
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
  takeStatements(layouts: RowLayouts): Sql[] {
    if (this.unsaved.size === 0) return [];
    const { name, derived, save } = this.table;
    const saved: Row[] = [];
    const deletedIds: string[] = [];
    let areAllNew = !this.hasSaved;
    for (const { row, before, deleted } of this.unsaved) {
      if (deleted) deletedIds.push(row.id);
      else saved.push(row);
      areAllNew &&= deleted || before === null;
    }
    this.unsaved.clear();
    this.hasSaved = true;
    return [
      ...(saved.length ? [save(binaryRows(layouts[name] as RowLayout, saved, derived), areAllNew)] : []),
      ...(deletedIds.length ? [sql`delete from ${raw(name)} where id = any(${deletedIds})`] : []),
    ];
  }
}

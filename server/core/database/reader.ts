// Runs parameterised SQL on the pool or on a transaction's connection, as prepared statements.
import type { FieldDef, Pool, PoolClient } from 'pg';
import sql, { raw, type Sql } from 'sql-template-tag';

export { default as sql, empty, join, raw, type Sql } from 'sql-template-tag';

export interface RowSource<Row> {
  name: string;
  /** The columns, qualified by the table's name, for a select list. */
  all: Sql;
  /** Only carries the type. */
  row?: Row;
}

interface Statement {
  name: string;
  toRow?: (values: unknown[]) => unknown;
}

const statements = new Map<string, Statement>();

function statementOf(text: string): Statement {
  if (!statements.has(text)) statements.set(text, { name: `s${statements.size}` });
  return statements.get(text) as Statement;
}

/** An object literal is built several times as fast as `pg` builds a wide row. The names come from our own SQL. */
function rowMaker(fields: FieldDef[]): NonNullable<Statement['toRow']> {
  const properties = fields.map(({ name }, index) => `${JSON.stringify(name)}: values[${index}]`);
  return new Function('values', `return { ${properties} }`) as () => unknown;
}

export class Reader {
  constructor(private readonly connection: Pool | PoolClient) {}

  /** Pass lists as one array value (`= any(${ids})`), so that a statement's text never depends on its input. */
  async rows<Row>(query: Sql): Promise<Row[]> {
    const { text, values } = query;
    const statement = statementOf(text);
    const { rows, fields } = await this.connection.query({
      name: statement.name,
      text,
      values,
      rowMode: 'array',
    });
    statement.toRow ??= rowMaker(fields);
    return rows.map(statement.toRow) as Row[];
  }

  async row<Row>(query: Sql): Promise<Row | undefined> {
    return (await this.rows<Row>(query))[0];
  }

  /** Whole rows of a table, which gives their type. `condition` follows `where`. */
  select<Row>(table: RowSource<Row>, condition: Sql): Promise<Row[]> {
    return this.rows(sql`select ${table.all} from ${raw(table.name)} where ${condition}`);
  }

  async selectOne<Row>(table: RowSource<Row>, condition: Sql): Promise<Row | undefined> {
    return (await this.select(table, condition))[0];
  }

  /** Planned for the values given. For queries whose best plan depends on them, such as search. */
  async planned<Row>(query: Sql): Promise<Row[]> {
    return (await this.connection.query(query.text, query.values)).rows;
  }
}

/**
 * A condition that always holds, and lets a statement outside a write commit without waiting for the disk. For
 * bookkeeping that a crash may undo harmlessly.
 */
export const SKIP_DISK_SYNC = raw("(select set_config('synchronous_commit', 'off', true)) is not null");

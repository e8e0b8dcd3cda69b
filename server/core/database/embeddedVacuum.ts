// Vacuums and analyzes the embedded database's tables. A vacuum cannot be split up, so the larger the table, the
// longer the lull that it waits for.
import type { Pool } from 'pg';

const MEGABYTE = 2 ** 20;
const BYTES_AT_ANY_TIME = 32 * MEGABYTE;
const BYTES_PER_QUIET_STEP = 4 * MEGABYTE;
/** A table that is never given its lull must not grow without end. */
const MAX_GROWTH_WHILE_WAITING = 1.5;
const MIN_CHANGED_ROWS = 1000;
/** Autovacuum's own limit, far short of transaction id wraparound. */
const MAX_TRANSACTION_AGE = 200_000_000;

interface ChangedTable {
  name: string;
  bytes: number;
  is_old: boolean;
  has_dead_rows: boolean;
  has_changed: boolean;
}

async function changedTables(pool: Pool, changedShare: number): Promise<ChangedTable[]> {
  const { rows } = await pool.query<ChangedTable>({
    name: 'upkeep_changed_tables',
    text: `select oid::regclass::text as name, pg_total_relation_size(oid) as bytes, due.*
           from pg_class,
             lateral (select $1::int + $2::float8 * greatest(reltuples, 0) as allowed) limits,
             lateral (select age(relfrozenxid) > $3 as is_old, pg_stat_get_dead_tuples(oid) > allowed as has_dead_rows,
               pg_stat_get_mod_since_analyze(oid) > allowed as has_changed) due
           where relkind = 'r' and (is_old or has_dead_rows or has_changed) and oid <> 'pg_statistic'::regclass
           order by pg_stat_get_last_vacuum_time(oid) nulls first`,
    values: [MIN_CHANGED_ROWS, changedShare, MAX_TRANSACTION_AGE],
  });
  return rows;
}

/** Each call of the returned function vacuums or analyzes at most one table. */
export function tableTidier(pool: Pool): (changedShare: number, quietSteps: number) => Promise<unknown> {
  const bytesWhenPutOff = new Map<string, number>();

  function mayVacuum({ name, bytes }: ChangedTable, quietSteps: number): boolean {
    if (bytes <= BYTES_AT_ANY_TIME + quietSteps * BYTES_PER_QUIET_STEP) {
      bytesWhenPutOff.delete(name);
      return true;
    }
    // This stays after a forced vacuum, or each round would allow more growth than the last.
    const before = bytesWhenPutOff.get(name) ?? bytes;
    bytesWhenPutOff.set(name, before);
    return bytes > before * MAX_GROWTH_WHILE_WAITING;
  }

  return async (changedShare, quietSteps) => {
    for (const table of await changedTables(pool, changedShare)) {
      if (table.is_old || (table.has_dead_rows && mayVacuum(table, quietSteps)))
        return pool.query(`vacuum (truncate off) ${table.name}`);
      if (table.has_changed) return pool.query(`analyze ${table.name}`);
    }
  };
}

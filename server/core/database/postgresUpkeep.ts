// Housekeeping on a timer, one small step at a time so that requests get in between.
import type { Pool } from 'pg';

const STEP_MS = 1000;
/** A condition on `pg_class`. Another program may keep tables in the schema, which only their owner may tidy. */
const IS_OURS =
  "relnamespace = quote_ident(current_schema())::regnamespace and pg_has_role(relowner, 'usage')";

/** Runs `step` every second. The returned function stops it and waits for a step under way. */
export function startUpkeep(step: () => Promise<unknown>): () => Promise<void> {
  let running: Promise<unknown> | null = null;
  const timer = setInterval(() => {
    // A failed step is tried again next time; /health reports a database that stays down.
    running ??= step()
      .catch(() => {})
      .finally(() => {
        running = null;
      });
  }, STEP_MS).unref();
  return async () => {
    clearInterval(timer);
    await running;
  };
}

/** New entries of a GIN index wait in a list that every search reads whole, and that a write must empty when full. */
export async function filePendingEntries(pool: Pool): Promise<void> {
  await pool.query({
    name: 'upkeep_pending_entries',
    text: `select gin_clean_pending_list(pg_class.oid) from pg_class join pg_am on pg_am.oid = relam
           where amname = 'gin' and relkind = 'i' and ${IS_OURS}`,
  });
}

/**
 * Analyzes one table that has doubled. A prepared statement keeps the plan it got while its table was small
 * until then, and autovacuum looks only once a minute. Returns whether there was one.
 */
export async function analyzeGrownTable(pool: Pool): Promise<boolean> {
  const { rows } = await pool.query<{ name: string }>({
    name: 'upkeep_grown_table',
    text: `select oid::regclass::text as name from pg_class
           where relkind = 'r' and ${IS_OURS}
             and pg_relation_size(oid) / 8192 > 2 * relpages + 8
           order by relpages limit 1`,
  });
  if (rows[0]) await pool.query(`analyze (skip_locked) ${rows[0].name}`);
  return rows.length > 0;
}

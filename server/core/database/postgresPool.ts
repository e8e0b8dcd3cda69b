// The `pg.Pool` that both databases sit behind, so that values and failures look the same on either.
import pg from 'pg';

const { INT8, TIMESTAMPTZ } = pg.types.builtins;

/** Rewrites `2027-01-06 07:08:51.12+00` as `toISOString()` would. A Date per value costs far more. */
function toIsoTime(text: string): string {
  if (!text.endsWith('+00') || text[4] !== '-') return new Date(text).toJSON() ?? text;
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
}

const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, toIsoTime);
types.setTypeParser(INT8, Number);

/** A lost connection also fails the query that uses it, and the pool then makes a new one. */
export function ignoreLostConnection(): void {}

export function createPool(config: pg.PoolConfig): pg.Pool {
  // With `pipeline`, queries started together on one connection share a round trip.
  const pool = new pg.Pool({ ...config, types, pipeline: true });
  pool.on('error', ignoreLostConnection);
  pool.on('connect', (client) => client.on('error', ignoreLostConnection));
  return pool;
}

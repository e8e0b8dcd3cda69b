// Borrows a connection for one transaction.
import { Socket } from 'node:net';
import type { Pool, PoolClient } from 'pg';

const ignore = (): void => {};

/** `work` begins the transaction itself, so that it can do so in the same round trip as its first statement. */
export async function onOneConnection<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  // A connection lost between statements is reported by the next one; unheard, it would end the process.
  client.on('error', ignore);
  let broken = false;
  try {
    return await work(client);
  } catch (error) {
    await client.query('rollback').catch(() => {
      broken = true;
    });
    throw error;
  } finally {
    client.off('error', ignore);
    client.release(broken);
  }
}

/**
 * Queries that start before the next tick leave together, so that PostgreSQL is woken once. The embedded database
 * does better when it can start on the first.
 */
export function sendTogether({ connection: { stream } }: PoolClient): void {
  if (!(stream instanceof Socket)) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

// PostgreSQL: a pool and a listening connection that both outlive a restart of the database.
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { createPool, ignoreLostConnection } from './postgresPool';
import { analyzeGrownTable, filePendingEntries, startUpkeep } from './postgresUpkeep';
import type { Database } from './types';

const POOL_SIZE = 16;
const RECONNECT_MS = 500;

const SESSION = [
  '-c timezone=UTC -c datestyle=ISO -c jit=off',
  // The default suits spinning disks, and has prepared statements scan a small table for a few keys.
  '-c random_page_cost=1.1',
  // A frozen server process must not hold a workspace's lock for ever.
  '-c idle_in_transaction_session_timeout=60s',
].join(' ');

export async function openPostgres(url: string): Promise<Database> {
  // `pg` would let the address's options replace ours.
  const address = new URL(url);
  const options = `${address.searchParams.get('options') ?? ''} ${SESSION}`;
  address.searchParams.delete('options');
  const connection: pg.ClientConfig = {
    connectionString: address.href,
    application_name: 'team-inbox',
    options,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  // Idle connections stay for a while, because each holds its prepared statements.
  const pool = createPool({ ...connection, max: POOL_SIZE, idleTimeoutMillis: 300_000 });
  await pool.query('select 1');

  const stopUpkeep = startUpkeep(() => analyzeGrownTable(pool).then(() => filePendingEntries(pool)));
  const listeners = new Set<pg.Client>();
  let closed = false;

  async function listen(channel: string, onNotice: (payload: string) => void, onGap: () => void) {
    const client = new pg.Client(connection);
    client.on('error', ignoreLostConnection);
    client.on('notification', ({ payload }) => onNotice(payload ?? ''));
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      if (closed) throw new Error('The database is closed.');
    } catch (error) {
      await client.end();
      throw error;
    }
    listeners.add(client);
    client.once('end', async () => {
      listeners.delete(client);
      while (!closed) {
        const restored = await listen(channel, onNotice, onGap).then(
          () => true,
          () => false,
        );
        if (restored) return onGap();
        await sleep(RECONNECT_MS);
      }
    });
  }

  return {
    pool,
    listen,
    async close() {
      if (closed) return;
      closed = true;
      await stopUpkeep();
      await Promise.all([pool.end(), ...[...listeners].map((client) => client.end())]);
    },
  };
}

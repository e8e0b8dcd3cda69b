// A checkpoint stops the embedded database for as long as it takes to write and sync every changed page. So most
// pages are written first, a few at a time between requests, and synced from outside the database's thread.
import { join } from 'node:path';
import type { Pool } from 'pg';
import { unlessGone } from '../../adapters/disk';
import { syncPath } from '../../adapters/syncToDisk';

export interface Engine {
  pool: Pool;
  /** Ends it as a crash would. The next query starts it again, recovering from the log. */
  abandon(): Promise<void>;
}

const PAGES_PER_STEP = 500;
/** Pages change again while the others are written. */
const MAX_ROUNDS = 3;

/** Evicting a page is the one way to have it written. It is read back from the system's cache when needed. */
async function writeOutChangedPages(pool: Pool, folder: string): Promise<void> {
  const { rows: steps } = await pool.query<{ pages: number[]; files: string[] }>(`
    select array_agg(bufferid) as pages, array_agg(distinct format('base/%s/%s', reldatabase, relfilenode)) as files
    from (select *, row_number() over (order by relfilenode, relblocknumber) / ${PAGES_PER_STEP} as step
      from upkeep.pg_buffercache where isdirty and reldatabase <> 0) changed
    group by step`);
  for (const { pages, files } of steps) {
    await pool.query('select count(upkeep.pg_buffercache_evict(page)) from unnest($1::int[]) page', [pages]);
    for (const file of files) await syncPath(join(folder, file)).catch(unlessGone);
  }
}

async function prepare(pool: Pool, folder: string): Promise<void> {
  // In a schema of its own, which backups leave out.
  await pool.query(
    'create schema if not exists upkeep; create extension if not exists pg_buffercache schema upkeep',
  );
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const { rows } = await pool.query('select buffers_dirty from upkeep.pg_buffercache_summary()');
    if (rows[0].buffers_dirty <= PAGES_PER_STEP) return;
    await writeOutChangedPages(pool, folder);
  }
}

export async function checkpointGently({ pool, abandon }: Engine, folder: string): Promise<void> {
  try {
    await prepare(pool, folder);
  } catch (error) {
    // The system may report lost pages only once. A checkpoint would then drop the log that still holds them.
    if ((error as NodeJS.ErrnoException).syscall === 'fsync') return abandon();
  }
  await pool.query('checkpoint');
}

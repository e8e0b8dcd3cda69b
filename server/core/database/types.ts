// One SQL dialect, two homes: features cannot tell the embedded database from PostgreSQL.
import type { Pool } from 'pg';

export interface Database {
  /** The embedded database has one connection, so never use the pool inside a transaction. */
  pool: Pool;
  /**
   * Hears `NOTIFY` from other server processes. `onGap` is called after the listening connection was lost and
   * restored. Null on the embedded database, which has one process.
   */
  listen: ((channel: string, onNotice: (payload: string) => void, onGap: () => void) => Promise<void>) | null;
  close(): Promise<void>;
}

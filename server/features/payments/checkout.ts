// Where a workspace's customers pay.
import { type Reader, sql } from '../../core/database/reader';

interface Checkout {
  url: string;
  /** The webhook secret, encrypted. */
  secret_ref: string;
}

export function readCheckout(db: Reader, workspaceId: string): Promise<Checkout | undefined> {
  return db.row<Checkout>(sql`select url, secret_ref from checkouts where workspace_id = ${workspaceId}`);
}

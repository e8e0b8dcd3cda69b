// Where a workspace's customers pay.
import { type Reader, sql } from '../../core/database/reader';

export interface Checkout {
  url: string;
  /** The webhook secret, encrypted. */
  secret_ref: string;
  /** It was encrypted under another SECRET_KEY. */
  secret_lost: boolean;
}

export function readCheckout(db: Reader, workspaceId: string): Promise<Checkout | undefined> {
  return db.row<Checkout>(
    sql`select url, secret_ref, secret_lost from checkouts where workspace_id = ${workspaceId}`,
  );
}

/** Null unless a payment made there could be confirmed. */
export async function workingCheckoutUrl(db: Reader, workspaceId: string): Promise<string | null> {
  const checkout = await readCheckout(db, workspaceId);
  return checkout && !checkout.secret_lost ? checkout.url : null;
}

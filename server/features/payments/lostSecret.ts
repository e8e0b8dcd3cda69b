// After a change of SECRET_KEY no payment can be confirmed, so none is asked for until the secret is back.
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import type { Secrets } from '../../core/secrets';
import type { Write } from '../../core/writes/write';
import { tellAdmins, withdrawNews } from '../notifications/serverNews';
import { type Checkout, readCheckout } from './checkout';

const title = 'Enter your checkout’s secret again';
const body = 'It was lost when the server’s key changed. Open Bot flows, then Payments.';
const details = `${body} Until then no payment is confirmed, and bots hand off instead of asking for one.`;

function isReported(secrets: Secrets, { secret_ref, secret_lost }: Checkout): boolean {
  return secret_lost === (secrets.decrypt(secret_ref) === null);
}

export async function reportLostSecret(write: Write, secrets: Secrets): Promise<void> {
  const { id } = write.workspace;
  const checkout = await readCheckout(write.stored, id);
  if (!checkout || isReported(secrets, checkout)) return;
  const isLost = !checkout.secret_lost;
  await write.execute(sql`update checkouts set secret_lost = ${isLost} where workspace_id = ${id}`);
  if (isLost) tellAdmins(write, { title, body, details });
  else await withdrawNews(write, title);
}

export async function findLostSecrets({ db, writes, secrets }: Context): Promise<void> {
  for (const checkout of await db.rows<Checkout & { workspace_id: string }>(sql`select * from checkouts`)) {
    if (!isReported(secrets, checkout))
      await writes.run(checkout.workspace_id, (write) => reportLostSecret(write, secrets));
  }
}

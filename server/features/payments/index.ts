// Routes for the checkout's settings and a chat's payments, and the expiry of unpaid links.
import { api, type PaymentSettings } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { type Reader, sql } from '../../core/database/reader';
import { invalid } from '../../core/errors';
import { wholeList } from '../../core/paging';
import { readChat } from '../conversations/chats';
import { readCheckout } from './checkout';
import { findLostSecrets, reportLostSecret } from './lostSecret';
import { expirePaymentJob, payments, settlePayment } from './payments';
import { receivePaymentWebhooks, WEBHOOK_PATH } from './webhook';

export async function paymentsFeature(context: Context): Promise<void> {
  const { route, db, writes, jobs, secrets, config } = context;
  await findLostSecrets(context);

  async function readSettings(reader: Reader, workspaceId: string): Promise<PaymentSettings> {
    const checkout = await readCheckout(reader, workspaceId);
    return {
      checkout_url: checkout?.url ?? null,
      secret_lost: checkout?.secret_lost ?? false,
      webhook_url: `${config.publicUrl}${WEBHOOK_PATH}/${workspaceId}`,
    };
  }

  route(api.getPaymentSettings, ({ workspaceId }) => readSettings(db, workspaceId));

  route(api.updatePaymentSettings, ({ workspaceId, body: { checkout_url, webhook_secret } }) =>
    writes.run(workspaceId, async (write) => {
      const secretRef = webhook_secret
        ? secrets.encrypt(webhook_secret)
        : (await readCheckout(write.stored, workspaceId))?.secret_ref;
      if (!secretRef || secrets.decrypt(secretRef) === null)
        throw invalid('Paste the signing secret from your checkout.', 'webhook_secret');
      await write.execute(sql`insert into checkouts values (${workspaceId}, ${checkout_url}, ${secretRef})
        on conflict (workspace_id) do update set url = excluded.url, secret_ref = excluded.secret_ref`);
      await reportLostSecret(write, secrets);
      return readSettings(write.stored, workspaceId);
    }),
  );

  route(api.listPayments, async ({ workspaceId, params }) => {
    const chat = await readChat(db, workspaceId, params.id);
    return wholeList(await db.select(payments, sql`conversation_id = ${chat.id} order by id desc`));
  });

  jobs.handle(expirePaymentJob, ({ workspaceId, payload }) =>
    writes.run(workspaceId, async (write) => {
      const payment = await write.get(payments, payload.paymentId);
      if (payment) await settlePayment(write, payment, 'expired');
    }),
  );

  await receivePaymentWebhooks(context);
}

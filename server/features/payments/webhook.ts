// The checkout's word that a payment was made, failed or expired.
import { byId, currencyField, formatMoney, idField } from '@team-inbox/contract';
import { z } from 'zod';
import { isSignedByCheckout } from '../../adapters/payments';
import type { Context } from '../../core/context';
import { found, invalid, Refusal } from '../../core/errors';
import { OK } from '../../core/http/routes';
import type { Write } from '../../core/writes/write';
import { readCheckout } from './checkout';
import { type PaymentOutcome, payments, settlePayment } from './payments';

export const WEBHOOK_PATH = '/webhooks/payments';
const MAX_WEBHOOK_BYTES = 64 * 1024;

const OUTCOMES = new Map<string, PaymentOutcome>([
  ['payment.paid', 'paid'],
  ['payment.failed', 'failed'],
  ['payment.expired', 'expired'],
]);

const envelope = z.object({ type: z.string(), data: z.unknown().optional() });
const report = z.object({
  reference: idField,
  amount_cents: z.number().optional(),
  currency: currencyField.optional(),
  provider_id: z
    .string()
    .regex(/^[ -~]{1,200}$/)
    .optional(),
});

function checked<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const { data, error } = schema.safeParse(value);
  if (error) throw invalid(z.prettifyError(error));
  return data;
}

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw invalid('The body is not JSON.');
  }
}

async function record(write: Write, outcome: PaymentOutcome, data: z.infer<typeof report>): Promise<void> {
  const payment = found(await write.get(payments, data.reference), 'payment');
  // The amount travels in a link that the customer can edit.
  if (
    outcome === 'paid' &&
    (data.amount_cents !== payment.amount_cents || data.currency !== payment.currency)
  ) {
    const message = `This payment is for ${formatMoney(payment)}; amount_cents and currency must match it.`;
    throw invalid(message, 'data.amount_cents', 'wrong_amount');
  }
  await settlePayment(write, payment, outcome, data.provider_id);
}

export async function receivePaymentWebhooks({ http, db, secrets, writes }: Context): Promise<void> {
  await http.register(async (scope) => {
    // The signature is over the exact text.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'string' }, (_request, text, done) => done(null, text));

    scope.post<{ Params: { id: string }; Body: string | undefined }>(
      `${WEBHOOK_PATH}/:id`,
      { config: { access: 'public' }, schema: { params: byId }, bodyLimit: MAX_WEBHOOK_BYTES },
      async ({ params: { id: workspaceId }, body = '', headers }) => {
        const checkout = await readCheckout(db, workspaceId);
        const secret = checkout && secrets.decrypt(checkout.secret_ref);
        if (!secret || !isSignedByCheckout(secret, body, headers)) {
          throw new Refusal(
            401,
            'bad_signature',
            'The signature does not match the webhook secret, or is too old.',
          );
        }
        const { type, data } = checked(envelope, readJson(body));
        const outcome = OUTCOMES.get(type);
        if (outcome) await writes.run(workspaceId, (write) => record(write, outcome, checked(report, data)));
        return OK;
      },
    );
  });
}

// A payment that a bot asked a customer for.
import { z } from 'zod';

/** In the currency's smallest unit: cents, or whole yen. */
export const amountField = z
  .number('Enter an amount such as 12.50')
  .int('Give the amount in whole cents')
  .min(1, 'The amount must be more than zero')
  .max(2_000_000_000, 'That amount is too large');

export const currencyField = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Give a three-letter currency code such as EUR');

export const Payment = z.object({
  id: z.string(),
  conversation_id: z.string(),
  amount_cents: z.number(),
  currency: z.string(),
  /** The checkout's own id for it, once a webhook has given one. */
  provider_id: z.string().nullable(),
  status: z.enum(['open', 'paid', 'failed', 'expired']),
  created_at: z.string(),
});
export type Payment = z.infer<typeof Payment>;

/** The secret is never read back. It is set whenever `checkout_url` is. */
export const PaymentSettings = z.object({
  checkout_url: z.string().nullable(),
  /** The server's key has changed, so the secret must be entered again. */
  secret_lost: z.boolean(),
  webhook_url: z.string(),
});
export type PaymentSettings = z.infer<typeof PaymentSettings>;

// A workspace's own checkout: the link to it, and its webhooks, signed the Standard Webhooks way.
import type { IncomingHttpHeaders } from 'node:http';
import { decimalAmount, type Payment } from '@team-inbox/contract';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';

export type Charge = Pick<Payment, 'id' | 'amount_cents' | 'currency'>;

export function checkoutLink(checkoutUrl: string, { id, amount_cents, currency }: Charge): string {
  const values = { amount: decimalAmount(amount_cents, currency), amount_cents, currency, reference: id };
  if (checkoutUrl.includes('{reference}')) {
    return checkoutUrl.replace(/\{(\w+)\}/g, (_, name: keyof typeof values) => String(values[name]));
  }
  const link = new URL(checkoutUrl);
  for (const [name, value] of Object.entries(values)) link.searchParams.set(name, String(value));
  return link.href;
}

/** Also false for a signature more than five minutes old. */
export function isSignedByCheckout(secret: string, body: string, headers: IncomingHttpHeaders): boolean {
  try {
    new Webhook(secret).verify(body, headers as Record<string, string>, { jsonParse: false });
    return true;
  } catch (error) {
    if (error instanceof WebhookVerificationError) return false;
    throw error;
  }
}

// The workspace's checkout, and a chat's payments. The checkout reports to POST /webhooks/payments/:id.
import { z } from 'zod';
import { byId, pageOf } from '../fields';
import { Payment, PaymentSettings } from '../records/payments';
import type { Call } from './call';

const checkoutUrlField = z
  .string()
  .trim()
  .max(500)
  .pipe(z.url('Enter an address such as https://shop.example/pay'))
  .refine(
    (url) => /^(https:\/\/|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?([/?]|$))/i.test(url),
    'The address must start with https://',
  )
  .refine(
    (url) => !/[{}]/.test(url.replace(/\{(amount|amount_cents|currency|reference)\}/g, '')),
    'The placeholders are {amount}, {amount_cents}, {currency} and {reference}',
  )
  .refine((url) => !url.includes('{') || url.includes('{reference}'), 'Include {reference} too');

export const webhookSecretField = z
  .string()
  .trim()
  .max(200)
  .refine(
    (secret) => secret.length >= 32 && z.base64().safeParse(secret.replace(/^whsec_/, '')).success,
    'Paste the whole signing secret: whsec_ followed by at least 24 bytes in base64',
  );

export const paymentCalls = {
  getPaymentSettings: {
    method: 'GET',
    path: '/payment-settings',
    access: 'admin',
    summary: "The workspace's checkout, and the address that it reports to",
    response: PaymentSettings,
  },
  updatePaymentSettings: {
    method: 'PATCH',
    path: '/payment-settings',
    access: 'admin',
    summary: 'Set the checkout. The first call needs the secret too',
    body: z.object({ checkout_url: checkoutUrlField, webhook_secret: webhookSecretField.optional() }),
    response: PaymentSettings,
  },
  listPayments: {
    method: 'GET',
    path: '/conversations/:id/payments',
    access: 'member',
    summary: "A chat's payments, newest first",
    params: byId,
    response: pageOf(Payment),
  },
} as const satisfies Record<string, Call>;

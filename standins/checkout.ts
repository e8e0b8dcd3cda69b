// A shop's checkout page. It takes no money: its buttons report a payment as made, failed or expired.
import { createHash, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';

const OUTCOMES = {
  paid: { button: 'Pay', heading: 'Paid. Thank you!' },
  failed: { button: 'Decline the card', heading: 'The card was declined' },
  expired: { button: 'Let it expire', heading: 'This link has expired' },
};
type Outcome = keyof typeof OUTCOMES;

// Nothing that passes can be markup.
const order = z.object({
  amount: z.string().regex(/^[\d.]+$/),
  amount_cents: z.coerce.number().int(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  reference: z.guid(),
  workspace: z.guid(),
});
const decision = z.object({ outcome: z.enum(['paid', 'failed', 'expired']) });

export interface CheckoutStandin {
  /** What to save as a workspace's payment settings. */
  settingsFor(workspaceId: string): { checkout_url: string; webhook_secret: string };
  /** Presses a button on the page at `link`. Resolves to the webhook's status. */
  report(link: string, outcome: Outcome): Promise<number>;
}

interface CheckoutOptions {
  /** The webhook secret is made from it, so that it outlives a restart. */
  seed: string;
  /** Any address on the server that receives the webhooks. */
  serverUrl(): string;
}

function page(heading: string, content: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Checkout</title>
<meta name="viewport" content="width=device-width, initial-scale=1"><meta name="color-scheme" content="light dark">
<style>
body { font: 16px/1.5 system-ui, sans-serif; max-width: 22rem; margin: 15vh auto; padding: 0 1rem; text-align: center }
form { display: grid; gap: 0.5rem }
button { font: inherit; min-height: 3rem; border: 1px solid #888; border-radius: 0.75rem; background: none; cursor: pointer }
button:first-child { border: 0; background: #0b7a5a; color: #fff; font-weight: 600 }
</style>
<main><p>Stand-in checkout. No money moves.</p><h1>${heading}</h1>${content}</main></html>`;
}

export function serveCheckout(app: FastifyInstance, { seed, serverUrl }: CheckoutOptions): CheckoutStandin {
  const secret = `whsec_${createHash('sha256').update(`checkout ${seed}`).digest('base64')}`;

  async function report(query: unknown, outcome: Outcome): Promise<number> {
    const { workspace, reference, amount_cents, currency } = order.parse(query);
    const data = { reference, amount_cents, currency, provider_id: `pay_${reference.slice(-12)}` };
    const [id, now] = [`msg_${randomUUID()}`, new Date()];
    const body = JSON.stringify({ type: `payment.${outcome}`, timestamp: now, data });
    const headers = {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(id, now, body),
    };
    const response = await fetch(new URL(`/webhooks/payments/${workspace}`, serverUrl()), {
      method: 'POST',
      headers,
      body,
    });
    await response.body?.cancel();
    return response.status;
  }

  app.get('/checkout', async ({ query }, reply) => {
    const { data } = order.safeParse(query);
    reply.type('text/html');
    if (!data) return reply.code(400).send(page('This is not a whole payment link', ''));
    const buttons = Object.entries(OUTCOMES).map(
      ([outcome, { button }]) => `<button name="outcome" value="${outcome}">${button}</button>`,
    );
    const form = `<form method="post" enctype="multipart/form-data">${buttons.join('')}</form>`;
    return page(`${data.amount} ${data.currency}`, form);
  });

  app.post('/checkout', async (request, reply) => {
    const fields: Record<string, unknown> = {};
    for await (const part of request.parts()) if (part.type === 'field') fields[part.fieldname] = part.value;
    const { outcome } = decision.parse(fields);
    const status = await report(request.query, outcome);
    const heading = status === 200 ? OUTCOMES[outcome].heading : `Team Inbox refused the webhook (${status})`;
    return reply.type('text/html').send(page(heading, '<p>You can go back to the chat.</p>'));
  });

  return {
    settingsFor: (workspaceId) => ({
      checkout_url: `${app.listeningOrigin}/checkout?workspace=${workspaceId}`,
      webhook_secret: secret,
    }),
    report: (link, outcome) => report(Object.fromEntries(new URL(link).searchParams), outcome),
  };
}

import { api, HOUR } from '@team-inbox/contract';
import { Webhook } from 'standardwebhooks';
import { afterAll, expect, test } from 'vitest';
import { botTeam } from '../../../e2e/support/botTeam';
import { startSystem } from '../../../e2e/support/system';
import { Secrets } from '../../core/secrets';

const system = await startSystem();
const { checkout } = system.standins;
afterAll(() => system.close());

async function askedToPay(node = {}) {
  const team = await botTeam(system);
  await team.connectCheckout();
  await team.addFlow([
    { type: 'payment_link', text: 'Your order:', amount_cents: 1250, currency: 'EUR', ...node },
    { type: 'message', text: 'Thank you!', next: 'end' },
    { id: 'sorry', type: 'message', text: 'You can pay in the shop.' },
  ]);
  const maya = team.customer();
  await maya.say('menu');
  return {
    team,
    maya,
    payment: async () => (await team.agent.call(api.listPayments, { params: await maya.params() })).items[0],
    async report(outcome, link = maya.link()) {
      const status = await checkout.report(link, outcome);
      await team.settle();
      return status;
    },
    said: () =>
      maya
        .heard()
        .slice(1)
        .map(({ body }) => body),
  };
}

test('a signed webhook marks the payment paid once, posts into the chat and lets the flow go on', async () => {
  const { maya, payment, report, said } = await askedToPay();
  expect(await payment()).toMatchObject({ status: 'open', amount_cents: 1250, currency: 'EUR' });
  expect(maya.link()).toContain(
    `amount=12.50&amount_cents=1250&currency=EUR&reference=${(await payment()).id}`,
  );

  expect(await Promise.all([report('paid'), report('paid')])).toEqual([200, 200]);
  expect(await report('failed')).toBe(200);
  expect(await payment()).toMatchObject({ status: 'paid', provider_id: expect.stringMatching(/^pay_/) });
  expect(await maya.notices()).toEqual(['Payment received: 12.50 EUR']);
  expect(said()).toEqual(['Thank you!']);
  expect(await maya.chat()).toMatchObject({ bot_flow_id: null, waiting_since: null });
});

test('a failure hands off, and paying afterwards still counts', async () => {
  const { maya, payment, report, said } = await askedToPay();
  await report('failed');
  expect((await payment()).status).toBe('failed');
  expect(await maya.notes()).toEqual(['Bot handoff']);
  await report('paid');
  expect(await maya.notices()).toEqual(['Payment failed: 12.50 EUR', 'Payment received: 12.50 EUR']);
  expect(said()).toEqual([]);
});

test('a payment in an archived chat reopens it and tells its assignee', async () => {
  const { team, maya, report } = await askedToPay();
  const { agent } = team;
  const params = await maya.params();
  await agent.call(api.assign, { params, body: { member_id: agent.id } });
  await agent.call(api.archive, { params });
  await report('paid');
  expect(await maya.chat()).toMatchObject({ status: 'open', assignee_id: agent.id });
  expect((await agent.call(api.listNotifications)).items).toMatchObject([
    { conversation_id: params.id, title: 'Payment received: Maya Chen' },
  ]);
});

test('a slot is freed when its payment fails or it is cancelled, and a late payment takes it back if it can', async () => {
  const team = await botTeam(system);
  await team.connectCheckout();
  await team.addFlow([
    { type: 'book_slot', text: 'When?', time_zone: 'UTC', days: [(new Date().getDay() + 3) % 7] },
    { type: 'buttons', text: 'Pay now?', options: [{ title: 'Yes' }] },
    { type: 'payment_link', text: 'Your deposit:', amount_cents: 500, currency: 'EUR' },
  ]);
  const listed = async () => (await team.admin.call(api.listBookings)).items;
  async function bookFirst(name) {
    const one = team.customer(name);
    await one.say('menu');
    await one.tap(0);
    await one.tap(0);
    return { ...one, report: (outcome) => checkout.report(one.link(), outcome).then(team.settle) };
  }
  const maya = await bookFirst('Maya');
  const [{ starts_at }] = await listed();
  await maya.report('failed');
  expect(maya.heard().at(-1).body).toContain('No longer booked');

  const noor = await bookFirst('Noor');
  await noor.report('failed');
  await noor.report('paid');
  await maya.report('paid');
  expect((await maya.notices()).at(-1)).toContain('someone else had booked');
  expect(await listed()).toMatchObject([{ starts_at, contact_name: 'Noor' }]);

  await team.admin.call(api.cancelBooking, { params: { id: (await listed())[0].id } });
  await bookFirst('Omar');
  expect(await listed()).toMatchObject([{ starts_at, contact_name: 'Omar' }]);
});

test('a wrong amount, a bad or old signature and another workspace’s report change nothing', async () => {
  const { team, maya, payment, report } = await askedToPay();
  expect(await report('paid', maya.link().replace('amount_cents=1250', 'amount_cents=1'))).toBe(422);
  const other = await botTeam(system);
  await other.connectCheckout();
  expect(await report('paid', maya.link().replace(team.workspace.id, other.workspace.id))).toBe(404);

  const { webhook_url } = await team.admin.call(api.getPaymentSettings);
  const { webhook_secret } = checkout.settingsFor(team.workspace.id);
  const data = { reference: (await payment()).id, amount_cents: 1250, currency: 'EUR' };
  async function post(secret, at, body = JSON.stringify({ type: 'payment.paid', data })) {
    const headers = {
      'webhook-id': 'msg_1',
      'webhook-timestamp': String(Math.floor(at / 1000)),
      'webhook-signature': new Webhook(secret).sign('msg_1', new Date(at), body),
    };
    return (await fetch(webhook_url, { method: 'POST', headers, body })).status;
  }
  expect((await fetch(webhook_url, { method: 'POST' })).status).toBe(401);
  expect(await post(btoa('some other secret, as long'), Date.now())).toBe(401);
  expect(await post(webhook_secret, Date.now() - HOUR)).toBe(401);
  expect(await post(webhook_secret, Date.now(), 'paid')).toBe(422);
  expect(await post(webhook_secret, Date.now(), '{"type":"customer.created"}')).toBe(200);
  expect((await payment()).status).toBe('open');
});

test('settings are for admins, keep the secret unseen, and fill the address’s placeholders', async () => {
  const team = await botTeam(system);
  const save = (body, person = team.admin) => person.call(api.updatePaymentSettings, { body });
  const checkout_url = 'https://shop.example/pay/{reference}?sum={amount}&in={currency}';
  await team.addFlow([{ type: 'payment_link', text: 'Your order:', amount_cents: 1500, currency: 'jpy' }]);
  const early = team.customer('Noor');
  expect(await early.say('menu')).toEqual([]);
  expect(await early.notes()).toEqual(['Bot handoff']);

  await expect(save({ checkout_url })).rejects.toThrow('signing secret');
  await team.connectCheckout();
  await expect(save({ checkout_url }, team.agent)).rejects.toMatchObject({ status: 403 });
  await expect(save({ checkout_url: 'http://shop.example/pay' })).rejects.toThrow('https://');
  await expect(save({ checkout_url: 'https://shop.example/{price}' })).rejects.toThrow('placeholders');
  expect(await save({ checkout_url })).toEqual({
    checkout_url,
    secret_lost: false,
    webhook_url: expect.any(String),
  });
  expect(await team.customer().say('menu')).toEqual([
    expect.stringMatching(/\n1500 JPY\nhttps:\/\/shop.example\/pay\/[\w-]{36}\?sum=1500&in=JPY$/),
  ]);
});

test('an unpaid link expires, and the flow takes its other branch', async () => {
  const { team, maya, payment, said } = await askedToPay({ otherwise: 'sorry' });
  system.advanceClock(12 * HOUR);
  await team.settle();
  expect((await payment()).status).toBe('expired');
  expect(await maya.notices()).toEqual(['Payment link expired: 12.50 EUR']);
  expect(said()).toEqual(['You can pay in the shop.']);
});

test('when a change of key loses the secret, admins are told once, and nobody is asked to pay until it is back', async () => {
  const { team, report } = await askedToPay();
  const { admin, workspace } = team;
  await system.database.pool.query('update checkouts set secret_ref = $1 where workspace_id = $2', [
    new Secrets('the key before').encrypt('whsec_old'),
    workspace.id,
  ]);
  for (let starts = 0; starts < 2; starts++) await system.stopServer().then(system.startServer);
  const news = async () =>
    (await admin.call(api.listNotifications)).items.filter(({ kind }) => kind === 'server');

  expect(await news()).toMatchObject([{ title: 'Enter your checkout’s secret again' }]);
  expect(await admin.call(api.getPaymentSettings)).toMatchObject({ secret_lost: true });
  const noor = team.customer('Noor');
  expect([await noor.say('menu'), await noor.notes()]).toEqual([[], ['Bot handoff']]);

  expect(await team.connectCheckout()).toMatchObject({ secret_lost: false });
  expect(await news()).toEqual([]);
  expect(await report('paid')).toBe(200);
});

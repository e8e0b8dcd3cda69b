import { api, DAY, LIMITS } from '@team-inbox/contract';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startSystem } from '../../../e2e/support/system';
import { Reader } from '../../core/database/reader';
import { customer, openShop, textWebhook, times } from '../../testing/shop';

const system = await startSystem({ config: { logLevel: 'silent' } });
afterAll(() => system.close());
const { meta } = system.standins;
const webhook = (number, messages) => textWebhook(number, messages, system.clock.now());

function aboutMessage(number, from, message) {
  const body = webhook(number, [{ from }]);
  Object.assign(body.entry[0].changes[0].value.messages[0], message);
  return body;
}

test('a server with no workspace has Meta repeat its webhooks', async () => {
  const empty = await startSystem();
  onTestFinished(() => empty.close());
  const body = webhook({ id: '1', ownerId: '2' }, [{ from: customer(1) }]);
  expect(await empty.standins.meta.postWebhook(body)).toBe(503);
  await empty.createTeam();
  expect(await empty.standins.meta.postWebhook(body)).toBe(200);
});

test('a text of 1.5 MB is stored whole, and a body past the limit is refused', async () => {
  const shop = await openShop(system);
  const body = times(200_000, (index) => `w${index}x`).join(' ');
  expect(await meta.postWebhook(webhook(shop.number, [{ from: customer(1), body }]))).toBe(200);
  const [stored] = await shop.messages((await shop.chats())[0]);
  expect(stored.body === body).toBe(true);

  // Each of these letters folds to four words.
  await shop.write(customer(2), '\ufdfa'.repeat(200_000));
  expect(await shop.chats()).toHaveLength(2);
  const tooLarge = await system.server().http.inject({
    method: 'POST',
    url: '/webhooks/meta',
    payload: webhook(shop.number, [{ from: customer(3), body: 'a'.repeat(LIMITS.webhookBytes) }]),
  });
  expect(tooLarge.statusCode).toBe(413);
});

test('every message is stored, after any number of other numbers’ entries and unknown fields', async () => {
  const shop = await openShop(system);
  const body = webhook(
    shop.number,
    times(1100, (index) => ({ from: customer(1), body: `${index}` })),
  );
  const others = times(3000, (index) =>
    webhook({ id: `7${index}`, ownerId: `8${index}` }, [{ from: customer(2) }]),
  );
  body.entry.unshift(...others.flatMap(({ entry }) => entry), { id: '9', changes: [{ field: 'new' }] });
  expect(await meta.postWebhook(body)).toBe(200);
  const chats = await shop.chats();
  expect(chats).toHaveLength(1);
  expect((await shop.messages(chats[0])).map(({ body }) => body)).toEqual(times(1100, String));
});

test('the handshake needs the verify token that the app shows', async () => {
  const { admin } = await openShop(system);
  const { webhook_url, verify_token } = await admin.call(api.channelSetup);
  const ask = (token) =>
    fetch(`${webhook_url}?hub.mode=subscribe&hub.verify_token=${token}&hub.challenge=4711`);
  expect(await (await ask(verify_token)).text()).toBe('4711');
  expect((await ask('guess')).status).toBe(403);
});

test('an unsigned or wrongly signed webhook is refused, and the channel’s diagnosis says so', async () => {
  const shop = await openShop(system);
  const body = webhook(shop.number, [{ from: customer(1) }]);
  expect(
    (await fetch(`${system.url}/webhooks/meta`, { method: 'POST', body: JSON.stringify(body) })).status,
  ).toBe(401);
  expect(await meta.postWebhook(body, 'another-secret')).toBe(401);
  expect(await shop.chats()).toEqual([]);
  expect((await shop.do(shop.admin, api.diagnoseChannel, shop.channel)).problems).toMatchObject([
    { code: 'bad_signature' },
  ]);
  await shop.write(customer(1));
  expect((await shop.do(shop.admin, api.diagnoseChannel, shop.channel)).problems).toEqual([]);
});

test('a signature vouches only for the channels whose secret made it', async () => {
  const [mine, theirs] = [await openShop(system), await openShop(system)];
  await mine.do(mine.admin, api.updateChannel, mine.channel, { app_secret: 'my-own-secret' });
  const both = webhook(mine.number, [{ from: customer(1) }]);
  both.entry.push(...webhook(theirs.number, [{ from: customer(2) }]).entry);
  expect(await meta.postWebhook(both, 'my-own-secret')).toBe(401);
  expect([(await mine.chats()).length, (await theirs.chats()).length]).toEqual([1, 0]);
  expect(await meta.postWebhook(webhook(mine.number, [{ from: customer(3) }]))).toBe(401);
});

test('an edit or unsend that overtakes its message is applied when the message comes', async () => {
  const shop = await openShop(system);
  const from = customer(1);
  const edit = { original_message_id: 'wamid.A', message: { type: 'text', text: { body: 'Better' } } };
  await meta.postWebhook(aboutMessage(shop.number, from, { type: 'edit', edit }));
  await meta.postWebhook(
    aboutMessage(shop.number, from, { type: 'revoke', revoke: { original_message_id: 'wamid.B' } }),
  );
  expect(await shop.chats()).toEqual([]);
  await meta.postWebhook(
    webhook(shop.number, [
      { from, id: 'wamid.A' },
      { from, id: 'wamid.B', body: 'Oops' },
    ]),
  );
  expect(await shop.messages((await shop.chats())[0])).toMatchObject([
    { body: 'Better' },
    { body: '', meta: { deleted: true } },
  ]);
});

test('a late message never moves the window back, and one from the future cannot hold it open', async () => {
  const shop = await openShop(system);
  const chat = await shop.write(customer(1), 'Soon', { at: system.clock.now() + DAY });
  expect(Date.parse(chat.last_inbound_at)).toBeLessThanOrEqual(system.clock.now());
  expect(await shop.write(customer(1), 'Old', { at: system.clock.now() - DAY })).toMatchObject({
    last_inbound_at: chat.last_inbound_at,
    preview: { body: 'Soon' },
  });
});

test('an item that the database refuses is kept for retry, and its neighbours are stored', async () => {
  const shop = await openShop(system);
  await system.database.pool.query("alter table messages add constraint picky check (body <> 'Unlucky')");
  const bodies = ['First', 'Unlucky', 'Last'];
  expect(
    await meta.postWebhook(
      webhook(
        shop.number,
        bodies.map((body, index) => ({ from: customer(index), body })),
      ),
    ),
  ).toBe(200);
  expect(await shop.chats()).toHaveLength(2);
  await system.database.pool.query('alter table messages drop constraint picky');
  await shop.settle(10_000);
  await shop.settle(10_000);
  expect(await shop.chats()).toHaveLength(3);
});

test('a deleted contact does not come back with a repeated webhook', async () => {
  const shop = await openShop(system);
  const body = webhook(shop.number, [{ from: customer(1) }]);
  await meta.postWebhook(body);
  await shop.do(shop.admin, api.deleteContact, (await shop.chats())[0].contact);
  await meta.postWebhook(body);
  expect((await shop.admin.call(api.listContacts)).items).toEqual([]);
});

test('a batch of 100 costs only one statement more than a batch of 2', async () => {
  const shop = await openShop(system, { agents: 2 });
  await shop.route({ enabled: true });
  const rows = vi.spyOn(Reader.prototype, 'rows');
  const statementsFor = async (customers) => {
    rows.mockClear();
    await shop.writeMany(customers);
    // Timed tasks read through the pool; a write has a reader of its own.
    const inWrites = rows.mock.contexts.filter((reader) => reader !== system.server().context.db);
    return Math.max(...inWrites.map((reader) => inWrites.filter((other) => other === reader).length));
  };
  await shop.writeMany(times(50, customer));
  const few = await statementsFor([customer(0), customer(999)]);
  expect(await statementsFor(times(100, customer))).toBe(few + 1);
  rows.mockRestore();
});

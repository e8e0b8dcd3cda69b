// Each sample webhook body, posted in order, gives the result that it stands for.
import { readdirSync, readFileSync } from 'node:fs';
import { api } from '@team-inbox/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { startSystem } from '../../../e2e/support/system';
import { customer, openShop } from '../../testing/shop';

const FIXTURES = new URL('../../adapters/fixtures/', import.meta.url);
const system = await startSystem({ standins: { enforceWindow: false, autoStatuses: false } });
afterAll(() => system.close());
system.advanceClock(Date.parse('2027-01-05T13:00:00Z') - system.clock.now());
const { meta } = system.standins;
const shop = await openShop(system);
const { admin, agent } = shop;

const number = meta.addWhatsAppNumber({ id: '100000000000001', ownerId: '200000000000001' });
for (const [index, name] of ['table_reminder', 'flash_sale', 'weekly_offers'].entries()) {
  meta.addTemplate(number, {
    id: `60000000000000${index + 1}`,
    name,
    body: 'Hello',
    status: index < 2 ? 'PENDING' : 'APPROVED',
  });
}
for (const { kind, id, credential } of [
  number,
  meta.addPage({ id: '300000000000001' }),
  meta.addInstagramAccount({ id: '400000000000001' }),
]) {
  await admin.call(api.connectChannel, { body: { kind, external_id: id, credential } });
}
await shop.settle();

async function post(...numbers) {
  for (const prefix of numbers) {
    const name = readdirSync(FIXTURES).find((file) => Number.parseInt(file, 10) === prefix);
    expect(await meta.postWebhook(readFileSync(new URL(name, FIXTURES)))).toBe(200);
  }
}
const chatOf = async (name) => (await shop.chats()).find((chat) => chat.contact.name === name);
const threadOf = async (name) => shop.messages(await chatOf(name));
const chatSaying = async (q) => (await shop.chats({ q }))[0];

/** Stands for a message that went out under this id. */
async function sentAs(chat, externalId) {
  const { id } = await shop.reply(agent, chat);
  await shop.settle();
  await system.database.pool.query('update messages set external_id = $1 where id = $2', [externalId, id]);
  return async () => (await shop.messages(chat)).find((message) => message.id === id);
}

test('01: a text opens an unread chat, and a repeat changes nothing', async () => {
  await post(1);
  const before = await agent.call(api.changes);
  await post(1);
  expect(await agent.call(api.changes)).toEqual(before);
  expect(await chatOf('Maya Okafor')).toMatchObject({
    unread_count: 1,
    contact: { phone: '+15555550101' },
    last_inbound_at: '2027-01-05T12:00:00.000Z',
    preview: { body: 'Hi! Is the café open on Sunday? ☕' },
  });
});

test('02, 08, 09, 16: quotes, forwards, reactions, edits and unsends add no bubble of their own', async () => {
  await post(2, 8);
  const [first, second, third] = await threadOf('Maya Okafor');
  expect([first.meta.reactions, second.meta, third.meta]).toEqual([
    expect.anything(),
    { reply_to_id: first.id },
    { forwarded: true },
  ]);
  expect(Object.values(first.meta.reactions)).toEqual(['👍🏽']);
  await post(9, 16);
  expect(await threadOf('Maya Okafor')).toMatchObject([
    { id: first.id },
    { body: 'I meant next Sunday, the 17th', meta: { edited_at: expect.any(String) } },
    { body: '', meta: { deleted: true } },
  ]);
  expect((await threadOf('Maya Okafor'))[0].meta.reactions).toEqual({});
  const { rows } = await system.database.pool.query(
    'select events as text from event_log union all select body from notifications',
  );
  expect(JSON.stringify([rows, await shop.chats(), await shop.chats({ q: 'street fair' })])).not.toContain(
    'Street fair',
  );
});

test('03 to 07: media, locations and cards are kept, even when the download fails', async () => {
  await post(3, 4, 5, 6, 7);
  await shop.settle();
  expect(await threadOf('Théo Marchand')).toMatchObject([
    { kind: 'image', body: 'The lid arrived cracked' },
    { kind: 'audio', meta: { files: [{ voice: true }] } },
    { kind: 'video' },
    { kind: 'sticker' },
  ]);
  expect(await threadOf('Priya Raman')).toMatchObject([
    { meta: { files: [{ filename: 'Devis révisé (v2).zip' }] } },
    { meta: { location: { name: 'Alder Row Studio', address: '12 Alder Row, Springfield' } } },
    { meta: { location: { latitude: 39.799, longitude: -89.644 } } },
    { meta: { contacts: [{ name: 'Omar Haddad' }, { name: 'Front desk', phones: [] }] } },
  ]);
  expect((await admin.call(api.listContacts)).items).toHaveLength(3);
});

test('10 to 15: taps, forms, orders, ads and unknown types', async () => {
  await post(10, 11, 12, 13, 14, 15);
  expect(await threadOf('Devon Pike')).toMatchObject([
    { body: 'Book a table', meta: { choice_id: 'node3:book' } },
    { body: 'Fri 18:30' },
    {
      meta: {
        form: [
          { name: 'guests', value: '4' },
          { name: 'allergies', value: 'sesame' },
        ],
      },
    },
  ]);
  expect(await threadOf('Lena Brandt')).toMatchObject([
    { body: 'Yes, confirm' },
    { body: 'Gift wrap please', meta: { order: { total: 46, currency: 'USD' } } },
  ]);
  expect(await threadOf('Sam Whitlock')).toMatchObject([
    { meta: { ad: { headline: 'Winter roast offer' } } },
    { kind: 'unsupported' },
  ]);
});

test('17 to 19: a customer with no phone is answered by user id, and keeps the chat when an id changes', async () => {
  await post(17, 18, 19);
  expect(await chatOf('Théo Marchand')).toMatchObject({
    unread_count: 4,
    contact: { phone: '+15555550122' },
  });
  const juno = await chatOf('Juno 🌿');
  expect(juno.contact).toMatchObject({ phone: null, handle: expect.stringContaining('juno.fern') });
  await shop.reply(agent, juno);
  await shop.settle();
  const { body } = meta.callsOf('send').at(-1);
  expect([body.recipient, body.to]).toEqual(['US.70004200000025000075', undefined]);
});

test('20: a Brazilian number without its ninth digit finds the contact that has it', async () => {
  const contact = await admin.call(api.createContact, { body: { name: 'João', phone: '+55 31 99555-0123' } });
  await post(20);
  expect((await chatOf('João')).contact).toMatchObject({ id: contact.id, phone: '+5531995550123' });
});

test('21: a group is one chat whose messages name their senders', async () => {
  await post(21);
  const [group] = await shop.chats({ is_group: true });
  expect((await shop.messages(group)).map(({ meta }) => meta.sender_name)).toEqual([
    'Lena Brandt',
    'Sam Whitlock',
  ]);
  expect(await threadOf('Lena Brandt')).toHaveLength(2);
});

test('27: an echo is an outgoing message that ends the wait and sends nothing', async () => {
  const before = await chatOf('Maya Okafor');
  const sends = meta.callsOf('send').length;
  await post(27);
  await shop.settle();
  expect(await shop.fresh(before)).toMatchObject({
    unread_count: before.unread_count,
    last_inbound_at: before.last_inbound_at,
    waiting_since: null,
    preview: { direction: 'out', body: 'Yes, 9 to 4 on Sundays' },
  });
  expect(meta.callsOf('send')).toHaveLength(sends);
});

test('22, 23: statuses out of order end as read, and a failure gives its reason', async () => {
  const toMaya = await sentAs(await chatOf('Maya Okafor'), 'wamid.OUT0001');
  const toPriya = await sentAs(await chatOf('Priya Raman'), 'wamid.OUT0002');
  await post(22, 23);
  expect(await toMaya()).toMatchObject({ status: 'read' });
  expect(await toPriya()).toMatchObject({ status: 'failed', meta: { failure: 'window_closed' } });
  expect((await admin.call(api.listChannels)).items.every(({ status }) => status === 'connected')).toBe(true);
});

test('24: a status that overtakes its send is matched by its reference', async () => {
  const juno = await chatOf('Juno 🌿');
  const { id } = await shop.reply(agent, juno);
  await shop.settle();
  const localId = '6f1c2a9e-3b7d-4c58-9a10-0d5e8f7b2c41';
  await system.database.pool.query(
    "update messages set id = $1, external_id = null, status = 'queued', reached = 'queued' where id = $2",
    [localId, id],
  );
  await post(24);
  expect((await shop.messages(juno)).at(-1)).toMatchObject({
    id: localId,
    status: 'read',
    external_id: 'wamid.OUT0003',
  });
});

test('25, 26: template reviews and marketing stops', async () => {
  await post(25, 26);
  const { items } = await admin.call(api.listTemplates);
  expect(items.sort((a, b) => a.name.localeCompare(b.name))).toMatchObject([
    { name: 'flash_sale', approval: 'rejected', rejection_reason: expect.stringContaining('Two variables') },
    { name: 'table_reminder', approval: 'approved' },
    { name: 'weekly_offers', approval: expect.not.stringMatching('approved') },
  ]);
  expect((await chatOf('Lena Brandt')).contact.marketing_stopped).toBe(true);
  expect((await chatOf('Devon Pike')).contact.marketing_stopped).toBe(false);
});

test('28: a batch is sorted by time and its duplicate dropped', async () => {
  await post(28);
  expect((await threadOf('Ana Sol')).map(({ body }) => body)).toEqual([
    'My parcel is late',
    'Order 5512, by the way',
  ]);
  expect(await chatOf('Ana Sol')).toMatchObject({
    unread_count: 2,
    preview: { body: 'Order 5512, by the way' },
  });
  expect(await threadOf('Kit Varga')).toHaveLength(1);
});

test('29 to 32: Messenger attachments, echoes, watermarks and postbacks', async () => {
  await post(29, 30);
  const chat = await chatSaying('one in green');
  await shop.reply(agent, chat, 'And in blue');
  await shop.settle();
  await post(31, 32);
  expect(await shop.messages(chat)).toMatchObject([
    { direction: 'in' },
    { meta: { files: [{ kind: 'image' }, { kind: 'image' }] } },
    { direction: 'out', status: 'read' },
    { body: 'And in blue', status: 'sent' },
  ]);
  expect(await chatSaying('Get Started')).toMatchObject({ last_inbound_at: '2027-01-05T12:30:00.137Z' });
});

test('33, 34: an Instagram story reply is unsent under its own id, and a repeat does not bring it back', async () => {
  await post(33);
  const chat = await chatSaying('wrong size');
  expect(await shop.messages(chat)).toMatchObject([{ meta: { story_reply: true } }]);
  const reply = await sentAs(chat, 'aWdOUT0004');
  await post(34, 33);
  expect(await shop.messages(chat)).toMatchObject([
    { body: '', meta: { deleted: true } },
    { direction: 'out' },
  ]);
  expect(await reply()).toMatchObject({ status: 'read' });
});

describe('what a message is about is kept', () => {
  const page = { id: '300000000000001' };
  const instagram = { id: '400000000000001' };
  const story = 'https://stories.example/1';
  const formAnswer = (answers) => ({
    type: 'interactive',
    interactive: { type: 'nfm_reply', nfm_reply: { body: 'Sent', response_json: JSON.stringify(answers) } },
  });
  let customers = 7000;
  async function received(fields, to = number) {
    const chat = await shop.write(customer(++customers), { kind: 'raw', fields }, { to });
    await shop.settle();
    return { chat: await shop.fresh(chat), message: (await shop.messages(chat))[0] };
  }

  test.each([
    [
      'an address',
      number,
      formAnswer({
        values: { city: 'Pune', in_pin_code: 411001, gate: { code: '7' } },
        gift: true,
        days: ['Mon', 'Tue'],
      }),
      {
        form: [
          { name: 'city', value: 'Pune' },
          { name: 'in_pin_code', value: '411001' },
          { name: 'gate · code', value: '7' },
          { name: 'gift', value: 'true' },
          { name: 'days', value: 'Mon, Tue' },
        ],
      },
    ],
    [
      'a product question on WhatsApp',
      number,
      {
        type: 'text',
        text: { body: 'In blue?' },
        context: { referred_product: { product_retailer_id: 'mug-4' } },
      },
      { products: [{ id: 'mug-4' }] },
    ],
    [
      'a product question on Messenger',
      page,
      {
        attachments: [
          {
            type: 'template',
            payload: { product: { elements: [{ id: '9', title: 'Mug', subtitle: '$9' }] } },
          },
        ],
      },
      { products: [{ id: '9', title: 'Mug · $9' }] },
    ],
    [
      'a story reply',
      instagram,
      { text: 'Nice', reply_to: { story: { url: story } } },
      { story: { url: story, mention: false } },
    ],
    [
      'a story mention',
      instagram,
      { attachments: [{ type: 'story_mention', payload: { url: story } }] },
      { story: { url: story, mention: true } },
    ],
  ])('%s', async (_name, to, fields, expected) => {
    const { message } = await received(fields, to);
    expect(message.meta).toMatchObject(expected);
    expect(message.kind).not.toBe('unsupported');
  });

  test('a file uploaded in a form is copied', async () => {
    const { id } = await meta.addMedia({ mimeType: 'application/pdf', bytes: Buffer.from('receipt') });
    const { message } = await received(
      formAnswer({ proof: [{ id, mime_type: 'application/pdf', file_name: 'r.pdf' }] }),
    );
    expect(message.meta.files).toMatchObject([
      { kind: 'document', filename: 'r.pdf', state: 'ready', size: 7 },
    ]);
  });

  test('a missed call shows once and needs a reply, and an answered one is a notice', async () => {
    const [missed, answered] = [customer(++customers), customer(++customers)];
    await meta.call(number, missed);
    expect(await chatOf(missed.name)).toMatchObject({ waiting_since: expect.any(String), unread_count: 1 });
    expect(await threadOf(missed.name)).toMatchObject([{ kind: 'call' }]);
    await meta.call(number, answered, 40);
    expect(await chatOf(answered.name)).toMatchObject({ waiting_since: null, unread_count: 0 });
    expect(await threadOf(answered.name)).toMatchObject([{ kind: 'notice' }]);
  });

  test('opening the chat is a notice, which opens the window and needs no reply', async () => {
    const { chat, message } = await received({ type: 'request_welcome' });
    expect(message.kind).toBe('notice');
    expect(chat).toMatchObject({ waiting_since: null, unread_count: 0, last_inbound_at: message.created_at });
  });
});

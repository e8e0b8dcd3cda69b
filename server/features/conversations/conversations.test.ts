import { api } from '@team-inbox/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { startSystem } from '../../../e2e/support/system';
import { allPages, customer, openShop, times } from '../../testing/shop';

const system = await startSystem({ standins: { autoStatuses: false } });
afterAll(() => system.close());

describe('search', async () => {
  const shop = await openShop(system);
  const chats = {
    zoe: await shop.write({ name: 'Zoë Großmann', phone: '+447700900123' }, 'Is the CAFÉ open? 🎂'),
    wei: await shop.write({ name: '王小明', phone: '+8613800138000' }, '我的订单还没到'),
    amal: await shop.write({ name: 'أمل', phone: '+971501234567' }, 'مَرْحَبًا أين طلبي'),
    ivan: await shop.write({ name: 'Иван', phone: '+79161112233' }, "Где мой ЗАКАЗ? O'Brien & co: 100%"),
    somchai: await shop.write({ name: 'Somchai', phone: '+66812229999' }, 'สวัสดีครับ'),
  };
  const from = (phone, content = 'Hi') => shop.write({ name: 'Someone', phone }, content);
  const place = { latitude: 1, longitude: 2, name: 'Central Station', address: '2 Elm Street' };
  const card = { name: 'Jo Tailor', phones: ['+1 303 555 0188'], emails: [] };
  Object.assign(chats, {
    brazil: await from('+551185550142', 'About INV20458 and PO-77310'),
    argentina: await from('+5491155550142', 'Do you sell espresso machines?'),
    london: await from('+442079460123'),
    baker: await from('+12025550142'),
  });
  await shop.reply(shop.agent, chats.london, '', { kind: 'location', location: place });
  await shop.reply(shop.agent, chats.london, '', { kind: 'contact', contacts: [card] });
  const note = await shop.do(shop.agent, api.addNote, chats.baker, { body: 'Refund agreed' });
  await shop.admin.call(api.createCustomField, { body: { label: 'Company' } });
  await shop.do(shop.admin, api.updateContact, chats.baker.contact, {
    tags: ['wholesale'],
    custom: { company: 'Corner Bakery' },
  });
  await shop.write(chats.zoe.contact, 'A later message');
  await shop.do(shop.admin, api.archive, chats.ivan);

  test.each([
    ['zoe', 'zoe'],
    ['gross zo', 'zoe'],
    ['07700 900123', 'zoe'],
    ['+44 (0)7700-900-123', 'zoe'],
    ['900123', 'zoe'],
    ['cafe op', 'zoe'],
    ['🎂', 'zoe'],
    ['小明', 'wei'],
    ['订单', 'wei'],
    ['到', 'wei'],
    ['مرحبا', 'amal'],
    ['заказ', 'ivan'],
    ["o'brien & co:", 'ivan'],
    ['ครับ', 'somchai'],
    ['20458', 'brazil'],
    ['045', 'brazil'],
    ['٢٠٤٥٨', 'brazil'],
    ['inv-204', 'brazil'],
    ['PO77310', 'brazil'],
    ['machine espresso', 'argentina'],
    ['station', 'london'],
    ['elm', 'london'],
    ['tailor', 'london'],
    ['3035550188', 'london'],
    ['refund', 'baker'],
  ])('"%s" finds %s', async (q, who) => {
    expect((await shop.chats({ q })).map(({ id }) => id)).toEqual([chats[who].id]);
  });

  test.each([
    ['bakery', 'baker'],
    ['wholesale', 'baker'],
    ['(11) 98555-0142', 'brazil'],
    ['011 98555-0142', 'brazil'],
    ['+541155550142', 'argentina'],
    ['011 15-5555-0142', 'argentina'],
    ['+44 020 7946 0123', 'london'],
    ['011 44 20 7946 0123', 'london'],
    ['8 (916) 111-22-33', 'ivan'],
  ])('"%s" finds the chat and the contact of %s', async (q, who) => {
    expect(await shop.chats({ q })).toMatchObject([{ id: chats[who].id }]);
    expect(await allPages(shop.admin, api.listContacts, { query: { q } })).toMatchObject([
      { id: chats[who].contact_id },
    ]);
  });

  test('a hit in a note or a place shows what matched', async () => {
    expect((await shop.chats({ q: 'agreed' }))[0].match).toMatchObject({
      position: note.position,
      body: 'Refund agreed',
      is_note: true,
    });
    expect((await shop.chats({ q: 'elm' }))[0].match.body).toBe('Central Station · 2 Elm Street');
  });

  test.each(['cafe later', '+1 312 555 0142', '%', "' | !(", '单订'])('"%s" finds nothing', async (q) => {
    expect(await shop.chats({ q })).toEqual([]);
  });

  test('a hit names its message, at which the thread can open', async () => {
    const [{ match }] = await shop.chats({ q: 'café' });
    const { items } = await shop.admin.call(api.getThread, {
      params: { id: chats.zoe.id },
      query: { from: match.position },
    });
    expect(items.map(({ data }) => data.body)).toEqual(['Is the CAFÉ open? 🎂', 'A later message']);
  });
});

test('pages of the inbox, a search and a thread hold each row once, in order', async () => {
  const shop = await openShop(system);
  await shop.writeMany(times(25, customer));
  const whole = await shop.chats();
  await shop.do(shop.admin, api.archive, whole[3]);
  const ids = (rows) => rows.map(({ id }) => id);
  expect(ids(await shop.chats({ status: 'any', limit: 4 }))).toEqual(ids(whole));
  expect(ids(await shop.chats({ q: 'hello', limit: 4 })).sort()).toEqual(ids(whole).sort());

  const [chat] = whole;
  await shop.assign(shop.admin, chat, shop.agent);
  await shop.do(shop.agent, api.addNote, chat, { body: 'A note' });
  await shop.reply(shop.agent, chat);
  await shop.write(chat.contact, 'Thanks');
  const thread = await allPages(shop.admin, api.getThread, { params: { id: chat.id }, query: { limit: 2 } });
  expect(thread.map(({ type, data }) => data.body ?? type)).toEqual([
    'Thanks',
    'On it',
    'A note',
    'assignment',
    'Hello',
  ]);
});

test('archiving ends the wait and undoing it gives the place back; "No reply needed" ends it for good', async () => {
  const shop = await openShop(system);
  const chat = await shop.write(customer(1));
  expect(await shop.do(shop.agent, api.archive, chat)).toMatchObject({
    status: 'archived',
    waiting_since: null,
  });
  expect(await shop.do(shop.agent, api.unarchive, chat)).toMatchObject({
    status: 'open',
    waiting_since: chat.waiting_since,
  });
  await shop.do(shop.agent, api.noReplyNeeded, chat);
  await shop.do(shop.agent, api.archive, chat);
  expect(await shop.do(shop.agent, api.unarchive, chat)).toMatchObject({
    waiting_since: null,
    unread_count: 1,
  });
});

test('a search gives the newest matching chats, however common the word and whatever the filter', async () => {
  const shop = await openShop(system);
  const ids = (rows) => rows.map(({ id }) => id);
  const old = await shop.write(customer(1000), 'Hello, about the zebra');
  await shop.assign(shop.admin, old, shop.agent);
  await shop.writeMany(times(230, customer));
  const whole = await shop.chats();
  await shop.write(whole[100].contact, 'Another zebra');
  await shop.write(whole[7].contact, 'Thanks');
  await shop.do(shop.admin, api.archive, whole[1]);
  const inbox = ids(await shop.chats({ status: 'any' }));

  expect(ids(await shop.chats({ q: 'hello' }))).toEqual(inbox);
  expect(ids(await shop.chats({ q: 'zebra' }))).toEqual([whole[100].id, old.id]);
  expect(ids(await shop.chats({ q: 'hello', assignee: shop.agent.id }))).toEqual([old.id]);
});

test('a word that was common only in chats outside the filter is still found behind many that lack it', async () => {
  const shop = await openShop(system);
  const old = await shop.write(customer(1000), 'A refund, please');
  await shop.writeMany(times(210, customer));
  for (const number of times(10, (index) => 2000 + index)) {
    await shop.do(shop.admin, api.archive, await shop.write(customer(number), 'Refund'));
  }
  const { items } = await shop.admin.call(api.listConversations, {
    query: { q: 'refund', status: 'open', limit: 1 },
  });
  expect(items).toMatchObject([{ id: old.id, match: { body: 'A refund, please' } }]);
});

test('a chat in the inbox is the same record as when read alone, with no field of the server’s', async () => {
  const shop = await openShop(system);
  const { id, contact_id } = await shop.write({ name: 'Zoë "Z" \\ 王', phone: '+447700900555' }, 'Hi\n🎂');
  await shop.admin.call(api.changeTags, { params: { id: contact_id }, body: { add: ['é, "x"'] } });
  const read = async (path) =>
    (await fetch(system.url + path, { headers: { authorization: `Bearer ${shop.admin.token}` } })).json();
  expect(await read('/conversations')).toEqual({
    items: [await read(`/conversations/${id}`)],
    next_cursor: null,
  });
});

import { randomUUID } from 'node:crypto';
import { api } from '@team-inbox/contract';
import { afterAll, expect, test, vi } from 'vitest';
import { approvedTemplate, eventually } from '../../../e2e/support/outreach';
import { startSystem } from '../../../e2e/support/system';
import { openShop, textWebhook } from '../../testing/shop';

const system = await startSystem();
afterAll(() => system.close());

const add = (person, body) => person.call(api.createContact, { body });
const names = async (person, query) =>
  (await person.call(api.listContacts, { query })).items.map(({ name }) => name);

test('a contact is stored in its clean form, and a duplicate points to it', async () => {
  const { agent } = await system.createTeam();
  const contact = await add(agent, { name: ' Ana ', phone: '+55 (11) 98765-4321', tags: [' VIP ', 'vip'] });
  expect(contact).toMatchObject({ name: 'Ana', phone: '+5511987654321', tags: ['vip'], opted_in: false });

  expect((await add(agent, { phone: '+44 020 7946 0123' })).phone).toBe('+442079460123');
  expect((await add(agent, { phone: '+٩٧١ ٥٠ ١٢٣ ٤٥٦٧' })).phone).toBe('+971501234567');
  expect((await add(agent, { phone: '+39 06 1234 5678' })).phone).toBe('+390612345678');
  await expect(add(agent, { name: 'Bo', phone: '020 7946 0000' })).rejects.toThrow(/422.*country code/);
  const answer = await fetch(`${system.url}/contacts`, {
    method: 'POST',
    headers: { authorization: `Bearer ${agent.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ name: 'Ana again', phone: '0055 11 8765 4321' }),
  });
  expect([answer.status, (await answer.json()).error.details]).toEqual([409, { contact_id: contact.id }]);
  const params = { id: contact.id };
  expect(await agent.call(api.updateContact, { params, body: { phone: contact.phone } })).toMatchObject(
    params,
  );
});

test('the list is searched, filtered and paged within its workspace', async () => {
  const [{ agent }, other] = [await system.createTeam(), await system.createTeam()];
  await add(agent, { name: 'Zoë_Ng', phone: '+447700900123', tags: ['vip', 'late'] });
  await add(agent, { name: 'émile Roux', tags: ['vip'] });
  const { id } = await add(agent, { name: 'Ana', tags: ['lead'] });

  expect(await names(agent, { q: 'EMI' })).toEqual(['émile Roux']);
  expect(await names(agent, { q: '07700 900' })).toEqual(['Zoë_Ng']);
  expect(await names(agent, { tags: ['vip', 'lead'], exclude_tags: ['late'] })).toEqual([
    'Ana',
    'émile Roux',
  ]);
  const { next_cursor } = await agent.call(api.listContacts, { query: { limit: 2 } });
  expect(await names(agent, { cursor: next_cursor })).toEqual(['Zoë_Ng']);
  expect((await agent.call(api.listTags)).items[0]).toEqual({ tag: 'vip', contacts: 2 });
  expect(await names(other.agent, {})).toEqual([]);
  await expect(other.agent.call(api.getContact, { params: { id } })).rejects.toMatchObject({ status: 404 });
});

test('tags changed at once by two people are both kept, and an assignee leaves history', async () => {
  const { agent, admin } = await system.createTeam();
  const params = { id: (await add(admin, { name: 'Ana', tags: ['old'], assignee_id: agent.id })).id };
  await Promise.all([
    agent.call(api.changeTags, { params, body: { add: ['a'] } }),
    admin.call(api.changeTags, { params, body: { add: ['b'], remove: ['old'] } }),
  ]);
  const contact = await agent.call(api.getContact, { params });
  expect([contact.tags.sort(), contact.assignee_id]).toEqual([['a', 'b'], agent.id]);
  const { rows } = await system.database.pool.query('select by_id from assignments where contact_id = $1', [
    params.id,
  ]);
  expect(rows).toEqual([{ by_id: admin.id }]);
});

test('custom values match their type, and go with their field', async () => {
  const { agent, admin } = await system.createTeam();
  const define = (body) => admin.call(api.createCustomField, { body });
  const size = await define({ label: 'Team size', type: 'number' });
  const plan = await define({ label: 'Plan', type: 'select', options: ['Free', 'Pro'] });
  const contact = await add(agent, { name: 'Ana', custom: { team_size: '12', plan: 'pro' } });
  const params = { id: contact.id };
  expect(contact.custom).toEqual({ team_size: 12, plan: 'Pro' });

  for (const custom of [{ team_size: 'many' }, { plan: 'Gold' }, { unknown: 'x' }]) {
    const body = { name: 'Changed', custom };
    await expect(agent.call(api.updateContact, { params, body })).rejects.toMatchObject({ status: 422 });
  }
  await expect(agent.call(api.createCustomField, { body: { label: 'X' } })).rejects.toMatchObject({
    status: 403,
  });
  const changePlan = (body) => admin.call(api.updateCustomField, { params: { id: plan.id }, body });
  await expect(changePlan({ options: ['Free'] })).rejects.toThrow(/still chosen for Ana/);
  await expect(changePlan({ type: 'text' })).rejects.toThrow(/cannot change/);
  expect(await names(agent, { q: '12' })).toEqual(['Ana']);
  await admin.call(api.deleteCustomField, { params: { id: size.id } });
  expect(await names(agent, { q: '12' })).toEqual([]);
  const { name, custom } = await agent.call(api.getContact, { params });
  expect({ name, custom }).toEqual({ name: 'Ana', custom: { plan: 'Pro' } });
});

test('a segment is saved, changed and deleted', async () => {
  const { agent } = await system.createTeam();
  const { id } = await agent.call(api.createSegment, { body: { name: 'Best', include_tags: ['VIP'] } });
  await expect(agent.call(api.createSegment, { body: { name: 'best' } })).rejects.toMatchObject({
    code: 'duplicate',
  });
  await agent.call(api.updateSegment, { params: { id }, body: { exclude_tags: ['late'] } });
  expect((await agent.call(api.listSegments)).items).toMatchObject([
    { include_tags: ['vip'], exclude_tags: ['late'] },
  ]);
  await agent.call(api.deleteSegment, { params: { id } });
  expect((await agent.call(api.listSegments)).items).toEqual([]);
});

test('only an admin deletes a contact, and nothing they wrote is left', async () => {
  const { agent, admin, number, workspace } = await system.createTeam();
  await system.standins.meta.write(number, { name: 'Maya', phone: '+15555550101' }, 'my secret');
  const params = { id: (await agent.call(api.listContacts)).items[0].id };
  await expect(agent.call(api.deleteContact, { params })).rejects.toMatchObject({ status: 403 });
  await admin.call(api.deleteContact, { params });

  expect(await names(agent, {})).toEqual([]);
  const { rows } = await system.database.pool.query(
    `select body from messages where workspace_id = $1 union all
     select events from event_log where workspace_id = $1 and events ~ 'secret|Maya'`,
    [workspace.id],
  );
  expect(rows).toEqual([]);
});

test.each([
  ['Contact', 'Contacts', { name: 'Ana', phone: '+447700900123' }, { name: 'Ana Lima' }],
  ['BotFlow', 'BotFlows', { name: 'Hi', nodes: [{ type: 'handoff' }] }, { name: 'Welcome' }],
  ['Template', 'Templates', { name: 'sale', body: 'Our sale is on.' }, {}],
  ['QuickReply', 'QuickReplies', { shortcut: 'hours', body: '9 to 5' }, { body: '9 to 6' }],
  ['Segment', 'Segments', { name: 'Best' }, { include_tags: ['vip'] }],
  ['CustomField', 'CustomFields', { label: 'Size' }, { label: 'Shoe size' }],
  ['Broadcast', 'Broadcasts', { vars: ['you'] }, { include_tags: ['vip'] }],
])(
  'creating a %s again after a lost answer makes one, with any edit since',
  async (one, many, first, edit) => {
    const team = await system.createTeam();
    const { admin } = team;
    const needed = one === 'Broadcast' && { template_id: (await approvedTemplate(system, team)).id };
    const body = { ...first, ...needed, client_id: randomUUID() };
    const create = (more) => admin.call(api[`create${one}`], { body: { ...body, ...more } });
    const { id } = await create();
    expect(await create()).toMatchObject({ id });
    await create(edit);
    expect((await admin.call(api[`list${many}`])).items).toMatchObject([{ id, ...edit }]);
  },
);

test('options that differ in case are one, and a field may be named Constructor', async () => {
  const { admin } = await system.createTeam();
  const body = { label: 'Constructor', type: 'select', options: ['Gold', 'gold', 'Silver'] };
  expect((await admin.call(api.createCustomField, { body })).options).toEqual(['Gold', 'Silver']);
  const { custom } = await add(admin, { name: 'Ana', custom: { constructor: 'gold' } });
  expect(Object.entries(custom)).toEqual([['constructor', 'Gold']]);
});

test('a blank name, a broken variable and input past a limit are refused in plain words', async () => {
  const { admin } = await system.createTeam();
  for (const name of ['\u200b', '\u3164', '\u2800 \u2800'])
    await expect(add(admin, { name })).rejects.toThrow(/422 This cannot be empty$/);
  await expect(add(admin, { name: 'Ana', phone: '1'.repeat(61) })).rejects.toThrow(
    /422 Use at most 60 characters$/,
  );
  const body = { name: 'hello', body: 'Hello {{first name}}, welcome.' };
  await expect(admin.call(api.createTemplate, { body })).rejects.toThrow(/422 .*like \{\{first_name\}\}/);
});

test('a name follows the profile until the team types one, and a blank one is none', async () => {
  const shop = await openShop(system);
  const phone = '+12025550142';
  const named = async (name, options) => (await shop.write({ name, phone }, 'Hi', options)).contact;
  expect((await named('\u3164')).name).toBe(phone);
  expect((await named('Sam')).name).toBe('Sam');
  expect((await named('Sam Sample')).name).toBe('Sam Sample');
  expect((await named('\u200b')).name).toBe('Sam Sample');
  const contact = await named('Sam', { at: system.clock.now() - 60_000 });
  expect(contact.name).toBe('Sam Sample');
  await shop.do(shop.agent, api.updateContact, contact, { name: 'Samuel' });
  await named('Samuel');
  expect((await named('Sammy')).name).toBe('Samuel');
});

test.each([true, false])('after a phone edit each number has its own chat (user ids: %s)', async (hasIds) => {
  const shop = await openShop(system);
  const { meta } = system.standins;
  const [first, second] = [
    { name: 'Ana', phone: '+12025550142' },
    { name: 'Ana Lima', phone: '+12025550177' },
  ];
  const write = (from, body) =>
    hasIds
      ? shop.write(from, body)
      : meta.postWebhook(textWebhook(shop.number, [{ from, body }], system.clock.now()));
  await write(first, 'One');
  const [old] = await shop.chats();
  await shop.do(shop.agent, api.updateContact, old.contact, { phone: second.phone });
  await write(second, 'Two');
  await write(first, 'Three');

  const chats = await shop.chats();
  const fresh = chats.find(({ id }) => id !== old.id);
  expect(chats.map(({ contact }) => [contact.id, contact.name])).toEqual(
    Array(2).fill([old.contact_id, 'Ana Lima']),
  );
  expect((await shop.messages(old)).map(({ body }) => body)).toEqual(['One', 'Three']);
  const sends = vi.spyOn(system.server().context.adapters.messaging.whatsapp, 'send');
  for (const [chat, { phone }] of [
    [old, first],
    [fresh, second],
  ]) {
    expect((await shop.fresh(chat)).customer_phone).toBe(phone);
    await shop.reply(shop.agent, chat);
    await shop.settle();
    expect(JSON.stringify(sends.mock.lastCall)).toContain(phone);
  }
  const body = { contact_id: old.contact_id, channel_id: old.channel_id };
  expect((await shop.agent.call(api.openConversation, { body })).id).toBe(fresh.id);
  await shop.do(shop.agent, api.updateContact, old.contact, { phone: first.phone });
  expect((await shop.agent.call(api.openConversation, { body })).id).toBe(old.id);
});

test('after a phone edit a broadcast goes to the new number, and not into the old chat', async () => {
  const shop = await openShop(system);
  const old = await shop.write({ name: 'Ana', phone: '+12025550142' });
  await shop.do(shop.agent, api.updateContact, old.contact, { phone: '+12025550177', opted_in: true });
  const template = await approvedTemplate(system, shop, 'Our sale starts today.');
  const broadcast = await shop.admin.call(api.createBroadcast, { body: { template_id: template.id } });
  await shop.do(shop.admin, api.sendBroadcast, broadcast, {});
  await eventually(async () => {
    const { items } = await shop.do(shop.agent, api.listContactConversations, old.contact);
    expect(items.map((chat) => chat.customer_phone)).toEqual(['+12025550142', '+12025550177']);
  });
  expect(await shop.messages(old)).toHaveLength(1);
});

test.each([
  ['is unchanged', api.getContact, undefined],
  ['has another phone', api.updateContact, { phone: '+12025550177' }],
  ['was erased', api.deleteContact, undefined],
])('a stop follows a customer to their new number when their contact %s', async (_what, call, change) => {
  const shop = await openShop(system);
  const from = { name: 'Ana', phone: '+12025550142' };
  const moved = { name: 'Ana', phone: '+12025550199' };
  function post(message, fields = {}) {
    const webhook = textWebhook(shop.number, [message], system.clock.now());
    Object.assign(webhook.entry[0].changes[0].value.messages[0], fields);
    return system.standins.meta.postWebhook(webhook);
  }
  await post({ from, body: 'STOP' });
  await shop.do(shop.admin, call, (await shop.chats())[0].contact, change);
  await post({ from }, { type: 'system', system: { type: 'user_changed_number', wa_id: '12025550199' } });
  await post({ from: moved });
  const [{ contact }] = await shop.chats();
  const body = { phone: moved.phone, opted_in: true };
  expect(await shop.do(shop.admin, api.updateContact, contact, body)).toMatchObject({
    marketing_stopped: true,
  });
});

test('neither another chat’s START nor a button that says Start lifts a phone’s stop', async () => {
  const shop = await openShop(system);
  const hidden = { name: 'Ana', userId: 'US.7000123' };
  const byPhone = { name: 'Ana', phone: '+12025550177' };
  async function contactAfter(from, content) {
    await system.standins.meta.write(shop.number, from, content);
    return (await shop.chats())[0].contact;
  }
  await shop.do(shop.agent, api.updateContact, await contactAfter(hidden, 'Hi'), { phone: byPhone.phone });
  await system.standins.meta.write(shop.number, byPhone, 'STOP', { at: system.clock.now() - 60_000 });
  expect((await contactAfter(hidden, 'START')).marketing_stopped).toBe(true);
  const tap = { kind: 'choice', id: 'Start', title: 'Start' };
  expect((await contactAfter(byPhone, tap)).marketing_stopped).toBe(true);
  expect((await contactAfter(byPhone, 'START')).marketing_stopped).toBe(false);
});

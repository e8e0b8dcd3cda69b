// What grows with the data: removals that take several steps, and answers that would be too large.
import { api, MINUTE } from '@team-inbox/contract';
import { afterAll, expect, test, vi } from 'vitest';
import { approvedTemplate } from '../../../e2e/support/outreach';
import { startSystem } from '../../../e2e/support/system';
import { allPages, customer, openShop, textWebhook, times } from '../../testing/shop';

const system = await startSystem({ config: { logLevel: 'silent' } });
afterAll(() => system.close());
const { pool } = system.database;
const GONE = { status: 404 };

const count = async (rows, ...values) =>
  (await pool.query(`select count(*) from ${rows}`, values)).rows[0].count;

/** `differences` are keys and values for `jsonb_build_object`, in which `n` numbers the copy. */
function copyRow(table, id, copies, differences) {
  return pool.query(
    `insert into ${table} select copy.* from ${table} original, generate_series(1, ${copies}) n,
      jsonb_populate_record(original, jsonb_build_object('id', gen_random_uuid(), ${differences})) copy
    where original.id = $1`,
    [id],
  );
}

/** Lets `remove` commit its first step and no more. Resolves to a function that restarts the server and waits for the rest. */
async function cutShort(shop, remove) {
  const { writes } = system.server().context;
  const run = writes.run.bind(writes);
  let steps = 0;
  vi.spyOn(writes, 'run').mockImplementation((id, work, options) =>
    id === shop.workspace.id && options?.alone && steps++ > 0
      ? Promise.reject(new Error('Killed'))
      : run(id, work, options),
  );
  await expect(remove()).rejects.toMatchObject({ status: 500 });
  return async (meanwhile = () => {}) => {
    await system.stopServer();
    await system.startServer();
    await meanwhile();
    await shop.settle(6 * MINUTE);
    expect(await count('removals')).toBe(0);
  };
}

const postponeJob = (kind) =>
  pool.query('update jobs set run_at = $1 where kind = $2', [
    new Date(system.clock.now() + 5 * MINUTE),
    kind,
  ]);

const progress = async (shop) => (await shop.admin.call(api.listRemovals)).items;

test('a removal of a few steps finishes in its own call', async () => {
  const shop = await openShop(system);
  await shop.writeMany(times(210, customer));
  await shop.do(shop.owner, api.removeChannel, shop.channel);
  expect(await count('channels where id = $1', shop.channel.id)).toBe(0);
  expect(await count('messages where workspace_id = $1', shop.workspace.id)).toBe(0);
  expect(await progress(shop)).toEqual([]);
});

/** A shop whose agent holds this many waiting chats. */
async function shopHolding(chats) {
  const shop = await openShop(system);
  await shop.route({ enabled: true, limit: null });
  await shop.writeMany(times(chats, customer));
  await expect
    .poll(() => count('conversations where assignee_id = $1', shop.agent.id), { timeout: 60_000 })
    .toBe(chats);
  await shop.route({ enabled: false });
  await shop.settle();
  return shop;
}

test('a member with many chats is cut off at once, and each chat moves once, though the heir goes midway', async () => {
  const shop = await shopHolding(250);
  const { owner, agent, workspace } = shop;
  const heir = await system.invite(owner, 'Hal Heir', 'agent');
  const finish = await cutShort(shop, () =>
    shop.do(owner, api.removeMember, agent, { hand_over_to: heir.id }),
  );

  await expect(agent.call(api.me)).rejects.toMatchObject({ code: 'member_removed' });
  expect(await progress(shop)).toMatchObject([{ kind: 'member', label: agent.name, done: 200, total: 250 }]);
  expect(await shop.alerts(heir)).toMatchObject([{ count: 200 }]);

  await postponeJob('remove_member');
  await finish(() => shop.do(owner, api.removeMember, heir));
  expect(
    await count('conversations where workspace_id = $1 and assignee_id is null and queued', workspace.id),
  ).toBe(250);
  expect(await count(`assignments where from_member_id = $1 and reason = 'member_removed'`, agent.id)).toBe(
    250,
  );
  expect(await count('notifications where member_id = any($1)', [agent.id, heir.id])).toBe(0);
});

test('very many waiting chats are covered, and handed over, in steps', async () => {
  const shop = await shopHolding(510);
  const { agent, admin } = shop;
  await shop.set(agent, 'off');
  await shop.settle();
  expect(await count('conversations where assignee_id = $1 and queued', agent.id)).toBe(510);
  expect(await shop.do(agent, api.handOverWaiting, agent, { member_id: admin.id })).toEqual({ moved: 510 });
  await shop.settle();
  expect(await count('conversations where assignee_id = $1', admin.id)).toBe(510);
});

async function expectNoWrites(shop, { id, contact_id, channel_id }) {
  const { owner } = shop;
  for (const [call, body] of [
    [api.sendMessage, { body: 'Still there?' }],
    [api.addNote, { body: 'Call back' }],
    [api.assign, { member_id: owner.id }],
    [api.archive],
  ])
    await expect(shop.do(owner, call, { id }, body)).rejects.toMatchObject(GONE);
  await expect(owner.call(api.openConversation, { body: { contact_id, channel_id } })).rejects.toMatchObject(
    GONE,
  );
  const { results } = await owner.call(api.assignMany, { body: { member_id: owner.id, chats: [{ id }] } });
  expect(results).toMatchObject([{ moved: false, conversation: null, error: { code: 'not_found' } }]);
}

test('a large channel is gone at once, shows its progress, and is erased after a restart', async () => {
  const shop = await openShop(system);
  const { owner, channel, number } = shop;
  await shop.writeMany(times(250, customer));
  const finish = await cutShort(shop, () => shop.do(owner, api.removeChannel, channel));

  expect(await progress(shop)).toMatchObject([{ kind: 'channel', label: 'Support', done: 200, total: 250 }]);
  expect((await owner.call(api.listChannels)).items).toEqual([]);
  expect([await shop.chats(), await shop.chats({ q: 'Hello' })]).toEqual([[], []]);
  const [left] = (await pool.query('select * from conversations where channel_id = $1', [channel.id])).rows;
  for (const call of [api.getConversation, api.getThread, api.listMessages])
    await expect(shop.do(owner, call, left)).rejects.toMatchObject(GONE);
  await expectNoWrites(shop, left);
  expect(await owner.call(api.changes, { query: { since: 1 } })).toMatchObject({ reload: true });
  await owner.call(api.connectChannel, { body: { external_id: number.id, credential: number.credential } });
  const chat = await shop.write(customer(1), 'Back again');

  await finish();
  expect(await count('channels where id = $1', channel.id)).toBe(0);
  expect(await count('conversations where workspace_id = $1', shop.workspace.id)).toBe(1);
  expect(await shop.messages(chat)).toMatchObject([{ body: 'Back again' }]);
});

test('a contact with a long history is gone at once, and what they write meanwhile is kept', async () => {
  const shop = await openShop(system);
  const { admin } = shop;
  const old = await shop.write(customer(1), 'Private');
  await copyRow('messages', (await shop.messages(old))[0].id, 2100, `'external_id', 'wamid.copy' || n`);
  const finish = await cutShort(shop, () => shop.do(admin, api.deleteContact, old.contact));

  expect(await progress(shop)).toMatchObject([{ kind: 'contact', label: '', done: 2000, total: 2101 }]);
  expect([await shop.chats(), await allPages(admin, api.listContacts)]).toEqual([[], []]);
  await expect(shop.do(admin, api.getContact, old.contact)).rejects.toMatchObject(GONE);
  await expect(shop.do(admin, api.getThread, old)).rejects.toMatchObject(GONE);
  const assignOld = () => shop.do(admin, api.assignContact, old.contact, { member_id: admin.id });
  await expect(assignOld()).rejects.toMatchObject(GONE);
  await expect(shop.do(admin, api.updateContact, old.contact, { name: 'Ana' })).rejects.toMatchObject(GONE);
  const chat = await shop.write(customer(1), 'Back again');

  await postponeJob('remove_contact');
  await finish(async () => {
    await expect(assignOld()).rejects.toMatchObject(GONE);
    await expectNoWrites(shop, { ...old, contact_id: old.contact.id });
  });
  const repeated = ['wamid.copy1', 'wamid.copy2100'].map((id) => ({ from: customer(1), id }));
  await system.standins.meta.postWebhook(textWebhook(shop.number, repeated, system.clock.now()));
  expect(await count('contacts where workspace_id = $1', shop.workspace.id)).toBe(1);
  expect(await count('messages where workspace_id = $1', shop.workspace.id)).toBe(1);
  expect(await shop.messages(chat)).toMatchObject([{ body: 'Back again' }]);
});

test('a custom field’s values go in steps, and a new field of that name neither gets nor loses any', async () => {
  const shop = await openShop(system);
  const { admin } = shop;
  const addField = (body) => admin.call(api.createCustomField, { body });
  const field = await addField({ label: 'City' });
  const contact = await admin.call(api.createContact, { body: { name: 'Ana', custom: { city: 'Oslo' } } });
  await copyRow('contacts', contact.id, 1100, `'name', 'Ana ' || n`);
  const finish = await cutShort(shop, () => shop.do(admin, api.deleteCustomField, field));

  expect(await progress(shop)).toMatchObject([{ kind: 'custom_field', done: 200, total: 1101 }]);
  await expect(addField({ key: 'city' })).rejects.toMatchObject({ status: 422 });
  const { key } = await addField({ label: 'City', type: 'number' });
  await shop.do(admin, api.updateContact, contact, { custom: { [key]: 7 } });

  await finish();
  expect(await count(`contacts where custom ? 'city'`)).toBe(0);
  expect((await shop.do(admin, api.getContact, contact)).custom).toEqual({ [key]: 7 });
});

test('a broadcast with many recipients is gone at once, and its list follows', async () => {
  const shop = await openShop(system);
  const { admin } = shop;
  const template = await approvedTemplate(system, shop, 'Our sale is on.');
  const broadcast = await admin.call(api.createBroadcast, { body: { template_id: template.id } });
  await pool.query(
    `insert into broadcast_recipients (broadcast_id, contact_id) select $1, gen_random_uuid() from generate_series(1, 2100)`,
    [broadcast.id],
  );
  const finish = await cutShort(shop, () => shop.do(admin, api.deleteBroadcast, broadcast));

  expect(await progress(shop)).toMatchObject([{ kind: 'broadcast', done: 2000, total: 2100 }]);
  expect(await allPages(admin, api.listBroadcasts)).toEqual([]);
  await finish();
  expect(await count('broadcasts where id = $1', broadcast.id)).toBe(0);
});

test('a deleted flow lets go of every chat, however many wait in it', async () => {
  const shop = await openShop(system);
  const { admin } = shop;
  await admin.call(api.createCustomField, { body: { key: 'town' } });
  const nodes = [{ type: 'question', text: 'Which town?', field: 'town' }];
  const flow = await admin.call(api.createBotFlow, { body: { name: 'Survey', nodes } });
  await shop.writeMany(times(210, customer));
  await pool.query('update conversations set bot_flow_id = $1 where workspace_id = $2', [
    flow.id,
    shop.workspace.id,
  ]);
  await shop.do(admin, api.deleteBotFlow, flow);
  await shop.settle();
  expect(await count('conversations where bot_flow_id = $1', flow.id)).toBe(0);
  expect(await progress(shop)).toEqual([]);
});

test('a large workspace lets go of its people and its number at once, and is erased after a restart', async () => {
  const [shop, other] = [await openShop(system), await openShop(system)];
  const { owner, agent, number, workspace } = shop;
  await shop.writeMany(times(250, customer));
  await agent.call(api.registerDevice, { body: { push_token: 'phone', platform: 'android' } });
  const finish = await cutShort(shop, () =>
    owner.call(api.deleteWorkspace, { body: { name: workspace.name } }),
  );

  await expect(agent.call(api.listConversations)).rejects.toMatchObject({ code: 'member_removed' });
  expect((await (await system.signIn(agent.email)).call(api.listWorkspaces)).items).toEqual([]);
  expect(await count('devices where member_id = $1', agent.id)).toBe(0);
  await other.owner.call(api.connectChannel, {
    body: { external_id: number.id, credential: number.credential },
  });
  await other.write(customer(1), 'Hello', { to: number });

  await finish();
  expect(await count('workspaces where id = $1', workspace.id)).toBe(0);
  expect(await count('messages where workspace_id = $1', workspace.id)).toBe(0);
  expect(await other.chats()).toHaveLength(1);
});

const MB = 1024 * 1024;

/** Calls as `person`, and fails on an answer that is too large. */
const weighing = (person) => ({
  async call(...request) {
    const answer = await person.call(...request);
    expect(Buffer.byteLength(JSON.stringify(answer))).toBeLessThan(16 * MB);
    return answer;
  },
});

test('large flows come in several pages, and a client that missed them all reloads', async () => {
  const admin = weighing((await openShop(system)).admin);
  const cursorNow = async () => (await admin.call(api.changes)).cursor;
  const nodes = times(48, () => ({ type: 'ai_answer', text: 'Ask me', faq: 'x'.repeat(20_000) }));
  const cursors = [];
  for (let index = 0; index < 19; index++) {
    cursors.push(await cursorNow());
    await admin.call(api.createBotFlow, { body: { name: `Flow ${index}`, nodes } });
  }
  expect((await allPages(admin, api.listBotFlows)).map(({ name }) => name)).toEqual(
    times(19, (index) => `Flow ${index}`),
  );
  expect(await admin.call(api.changes, { query: { since: cursors[0] } })).toMatchObject({ reload: true });
  expect((await admin.call(api.changes, { query: { since: cursors[18] } })).events).toHaveLength(1);
});

test('a thread of very long messages comes whole, in smaller pages', async () => {
  const shop = await openShop(system);
  const chat = await shop.write(customer(1), 'Hello');
  const [first] = await shop.messages(chat);
  await copyRow(
    'messages',
    first.id,
    18,
    `'external_id', n, 'position', position || n + 10, 'body', repeat('x', ${MB})`,
  );
  const [admin, params] = [weighing(shop.admin), { id: chat.id }];
  for (const call of [api.listMessages, api.getThread])
    expect(await allPages(admin, call, { params })).toHaveLength(19);
  const { items, next_cursor } = await admin.call(api.getThread, { params, query: { from: first.position } });
  expect(next_cursor).toBe(`${first.position}${items.length + 10}`);
});

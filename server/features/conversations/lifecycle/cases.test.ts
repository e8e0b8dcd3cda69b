// The rules of waits, hand-overs, cover, departments and snooze, each as a team would meet it.
import { api, DAY, HOUR, MINUTE } from '@team-inbox/contract';
import { afterAll, expect, test, vi } from 'vitest';
import { startSystem } from '../../../../e2e/support/system';
import { allPages, customer, openShop, textWebhook, times } from '../../../testing/shop';

const system = await startSystem();
afterAll(() => system.close());
const { meta, push } = system.standins;

const REST_MS = 11_000;
const inMs = (ms) => new Date(system.clock.now() + ms).toISOString();
const kinds = async (shop, person) => (await shop.alerts(person)).map(({ kind }) => kind);
const holderOf = async (shop, chat) => (await shop.fresh(chat)).assignee_id;
const names = (chats) => chats.map(({ contact }) => contact.name);
const pushesTo = ({ id }) => push.pushes.filter(({ tokens }) => tokens.includes(id));
const addPhone = (person) =>
  person.call(api.registerDevice, { body: { push_token: person.id, platform: 'ios' } });
const taken = async (shop, person, index) => shop.assign(person, await shop.write(customer(index)), person);

test.each([true, false])(
  'case 15: a chat released after a holding answer is passed on with its note, routing %s',
  async (enabled) => {
    const shop = await openShop(system, { agents: 2 });
    const [a, b] = shop.agents;
    const chat = await taken(shop, a, 1);
    await shop.route({ enabled });
    await shop.reply(a, chat, 'A colleague will help');
    await shop.assign(a, chat, null, { note: 'Wants a refund' });
    await shop.reply(a, chat, 'Bye for now');
    await shop.settle(REST_MS);
    expect(await shop.fresh(chat)).toMatchObject({
      waiting_since: expect.any(String),
      assignee_id: enabled ? b.id : null,
    });
    expect(await shop.alerts(b)).toMatchObject([{ body: 'Wants a refund', actor_id: a.id }]);
    expect(await shop.alerts(a)).toEqual([]);
  },
);

test('case 16: a hand-over’s alert keeps its giver and note until the receiver opens the chat', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [a, b] = shop.agents;
  const chat = await taken(shop, a, 1);
  await shop.assign(a, chat, b, { note: 'Order 12' });
  await shop.reply(a, chat, 'My colleague will take it from here');
  await shop.write(customer(1), 'Thanks');
  expect((await shop.fresh(chat)).waiting_since).toBe(chat.waiting_since);
  await shop.reply(shop.admin, chat);
  expect((await shop.fresh(chat)).waiting_since).toBeNull();
  expect(await shop.alerts(b)).toMatchObject([{ kind: 'assignment', actor_id: a.id, body: 'Order 12' }]);
  expect(await shop.do(b, api.markSeen, chat)).toMatchObject({ new_to_assignee: false, unread_count: 2 });
  expect(await shop.alerts(b)).toEqual([]);
});

test('case 17: chats returned on going off skip nobody', async () => {
  const shop = await openShop(system, { agents: 3 });
  await shop.route({ enabled: true, limit: 4 });
  await shop.writeMany(times(6, customer));
  for (const agent of shop.agents) await shop.set(agent, 'off', { hand_over_to: null });
  expect(await shop.chats({ assignee: 'unassigned' })).toHaveLength(6);
  for (const agent of shop.agents) await shop.set(agent, 'available');
  expect(names(await shop.chats({ assignee: shop.agent.id, sort: 'waiting' }))).toEqual(
    times(4, (index) => customer(index).name),
  );
  expect(await shop.chats({ queued: true })).toEqual([]);
});

test('case 18: a returned chat that routing cannot place alerts those available, then the admins, and at last goes back', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [a, b] = shop.agents;
  const [chat] = [await taken(shop, a, 1), await taken(shop, b, 2)];
  await shop.route({ enabled: true, limit: 1 });
  await shop.settle();
  await addPhone(shop.admin);
  await shop.assign(a, chat, null);
  await shop.settle(REST_MS);
  expect([await kinds(shop, a), await kinds(shop, b), await kinds(shop, shop.admin)]).toEqual([
    [],
    ['message'],
    [],
  ]);
  await shop.set(b, 'off', { keep_chats: true });
  await shop.settle();
  expect([await kinds(shop, shop.admin), pushesTo(shop.admin).length]).toEqual([['message'], 1]);
  await shop.settle(15 * MINUTE);
  expect([await holderOf(shop, chat), await kinds(shop, shop.admin)]).toEqual([a.id, []]);
});

test('case 19: signing out or being set off brings cover, unless the chats are kept', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [a, b] = shop.agents;
  const chat = await taken(shop, a, 1);
  await a.call(api.signOut);
  expect(await shop.fresh(chat)).toMatchObject({ queued: true, assignee_id: a.id });
  expect(await shop.alerts(b)).toMatchObject([{ title: `Needs cover while ${a.name} is off: Customer 1` }]);
  await system.signIn(a.email);
  expect([(await shop.fresh(chat)).queued, await kinds(shop, b)]).toEqual([false, []]);

  await shop.route({ enabled: true });
  await shop.set(a, 'off', { keep_chats: true });
  expect(await shop.fresh(chat)).toMatchObject({ queued: false, assignee_id: a.id });
  await shop.set(a, 'available');
  await shop.set(a, 'off');
  expect((await shop.history(chat)).at(-1)).toMatchObject({ member_id: b.id, reason: 'assignee_off' });
});

test('case 20: a chat that times out while nobody is free alerts once, and moves when someone is', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [a, b] = shop.agents;
  await shop.route({ enabled: true, unanswered_minutes: 5 });
  await shop.set(b, 'break');
  const chat = await shop.write(customer(1));
  await addPhone(shop.admin);
  for (const _ of times(2, String)) await shop.settle(6 * MINUTE);
  expect([await holderOf(shop, chat), await kinds(shop, shop.admin), pushesTo(shop.admin).length]).toEqual([
    a.id,
    ['unanswered'],
    1,
  ]);
  await shop.set(b, 'available');
  expect([await holderOf(shop, chat), await kinds(shop, shop.admin)]).toEqual([b.id, []]);
});

test('case 21: returning customers of someone on a break go to colleagues, except her own', async () => {
  const shop = await openShop(system, { agents: 3 });
  const [a, b, c] = shop.agents;
  const chats = [await taken(shop, a, 0), await taken(shop, a, 1), await taken(shop, a, 2)];
  for (const chat of chats) await shop.do(a, api.archive, chat);
  await shop.do(a, api.assignContact, chats[0].contact, { member_id: a.id });
  await shop.route({ enabled: true });
  await shop.set(a, 'break');
  await shop.writeMany(times(3, customer));
  expect(await Promise.all(chats.map((chat) => holderOf(shop, chat)))).toEqual([a.id, b.id, c.id]);
  expect((await shop.history(chats[1])).at(-1).reason).toBe('assignee_busy');
});

test('case 22: an automatic greeting, a greeting flow and a keyword after a question answer nobody', async () => {
  const shop = await openShop(system);
  await shop.route({ enabled: true });
  const echo = (to, at) => {
    const sent = {
      id: `wamid.${crypto.randomUUID()}`,
      to: to.phone.slice(1),
      timestamp: `${Math.floor(at / 1000)}`,
      type: 'text',
      text: { body: 'Hi' },
    };
    const value = { metadata: { phone_number_id: shop.number.id }, message_echoes: [sent] };
    return meta.postWebhook({
      object: 'whatsapp_business_account',
      entry: [{ id: shop.number.ownerId, changes: [{ field: 'smb_message_echoes', value }] }],
    });
  };
  const addFlow = (trigger) =>
    shop.admin.call(api.createBotFlow, {
      body: { name: trigger.type, active: true, trigger, nodes: [{ type: 'message', text: 'Hello!' }] },
    });
  const greeted = await shop.write(customer(1));
  await echo(customer(1), Date.parse(greeted.last_inbound_at));
  await shop.write(customer(2), 'Where is my order?');
  await addFlow({ type: 'keyword', keywords: ['hours'] });
  await addFlow({ type: 'first_message' });
  await shop.write(customer(2), 'hours');
  await shop.write(customer(3));
  await shop.write(customer(4), 'hours');
  const waiting = () => shop.chats({ needs_reply: true, assignee: shop.agent.id, sort: 'waiting' });
  expect(names(await waiting())).toEqual(['Customer 1', 'Customer 2', 'Customer 3']);
  await shop.settle(MINUTE);
  await echo(customer(1), system.clock.now());
  expect(names(await waiting())).toEqual(['Customer 2', 'Customer 3']);
});

test('case 23: Undo puts back the alert, "New to you", the archive and the wait, in silence', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [a, b] = shop.agents;
  const chat = await shop.assign(shop.admin, await shop.write(customer(1)), a, { note: 'Yours' });
  const [{ title, body }] = await shop.alerts(a);
  const undo = (moved) => shop.do(a, api.undoAssign, chat, { expected_version: moved.assignment_version });
  await shop.settle();
  await addPhone(a);
  const moved = await shop.assign(a, chat, b);
  await shop.do(b, api.markSeen, chat);
  expect(await undo(moved)).toMatchObject({
    assignee_id: a.id,
    new_to_assignee: true,
    waiting_since: chat.waiting_since,
  });
  await shop.settle();
  expect([await shop.alerts(a), await shop.alerts(b), pushesTo(a)]).toMatchObject([
    [{ title, body }],
    [],
    [],
  ]);

  await shop.do(a, api.archive, chat);
  const reopened = await shop.assign(a, chat, b);
  expect(reopened).toMatchObject({ status: 'open', waiting_since: expect.any(String) });
  expect(await undo(reopened)).toMatchObject({ status: 'archived', waiting_since: null });
  const last = await shop.assign(a, chat, b);
  await shop.write(customer(1));
  await expect(undo(last)).rejects.toMatchObject({ status: 409 });
});

test('a bulk move says which chats moved, leaves archives alone, and can be undone', async () => {
  const shop = await openShop(system);
  const chats = [
    await taken(shop, shop.agent, 0),
    await shop.write(customer(1)),
    await shop.write(customer(2)),
  ];
  await shop.do(shop.admin, api.archive, chats[1]);
  const { results } = await shop.admin.call(api.assignMany, { body: { member_id: shop.agent.id, chats } });
  expect(results).toMatchObject([
    { moved: false },
    { moved: true, conversation: { status: 'archived' } },
    { moved: true },
  ]);
  const [alert] = await shop.alerts(shop.agent);
  expect(names(await allPages(shop.agent, api.listAlertChats, { params: alert }))).toEqual([
    'Customer 1',
    'Customer 2',
  ]);
  await shop.admin.call(api.undoAssignMany, {
    body: { chats: chats.slice(1).map(({ id }) => ({ id, expected_version: 1 })) },
  });
  expect(names(await shop.chats({ assignee: shop.agent.id, status: 'any' }))).toEqual(['Customer 0']);
  expect(await shop.alerts(shop.agent)).toMatchObject([
    { audience: 'pool', conversation_id: chats[2].id, silent: true },
  ]);
});

test('case 24: unopened chats alert colleagues after an hour, and with the timer their holder loses their turns', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [a, b] = shop.agents;
  await shop.route({ enabled: true });
  await shop.set(b, 'break');
  await shop.writeMany(times(3, customer));
  await shop.set(b, 'available');
  await shop.settle(58 * MINUTE);
  expect(await shop.alerts(b)).toEqual([]);
  await shop.settle(3 * MINUTE);
  expect(await shop.alerts(b)).toMatchObject([
    { kind: 'unopened', title: `${a.name} has not opened 3 chats` },
  ]);

  await shop.route({ unanswered_minutes: 30 });
  await shop.settle();
  await shop.writeMany([customer(3), customer(4)]);
  expect(await shop.chats({ assignee: b.id })).toHaveLength(5);
  await a.call(api.markActive);
  await shop.settle();
  expect((await shop.write(customer(5))).assignee_id).toBe(a.id);
});

test('case 25: closing windows alert each assignee and the admins, once and together', async () => {
  const shop = await openShop(system, { agents: 2 });
  for (const [index, agent] of shop.agents.entries()) await taken(shop, agent, index);
  await shop.settle(19 * HOUR);
  for (const person of [shop.admin, shop.agent]) await addPhone(person);
  for (const _ of times(3, String)) await shop.settle(61 * MINUTE);
  expect(await shop.alerts(shop.admin)).toMatchObject([{ kind: 'closing', count: 2 }]);
  expect(await shop.alerts(shop.agent)).toMatchObject([{ kind: 'closing', count: 1 }]);
  expect([pushesTo(shop.admin).length, pushesTo(shop.agent).length]).toEqual([1, 1]);
});

test('"Still needs reply" starts a wait, also as a way to send, and tells an assignee who did not do it', async () => {
  const shop = await openShop(system);
  const chat = await shop.write(customer(1));
  await shop.settle(MINUTE);
  await shop.reply(shop.agent, chat, 'Let me check', { needs_reply: true });
  expect((await shop.fresh(chat)).waiting_since > chat.waiting_since).toBe(true);
  expect(await shop.alerts(shop.agent)).toEqual([]);
  await shop.reply(shop.agent, chat);
  await shop.do(shop.admin, api.needsReply, chat);
  expect(await shop.alerts(shop.agent)).toMatchObject([{ title: 'Needs a reply: Customer 1' }]);
});

test('case 26: a department’s chats are for its members, or else the admins, until it is deleted', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [a, b] = shop.agents;
  const create = (body) =>
    shop.admin.call(api.createDepartment, { body: { name: 'Billing', member_ids: [b.id], ...body } });
  const billing = await create({ tags: ['Invoice'] });
  await expect(create({ name: ' billing' })).rejects.toThrow('already a department');
  await expect(create({ name: 'Sales', member_ids: [] })).rejects.toThrow('at least one person');
  const chat = await shop.do(shop.admin, api.assign, await shop.write(customer(1)), {
    department_id: billing.id,
  });
  expect([await kinds(shop, a), await kinds(shop, b), await kinds(shop, shop.owner)]).toEqual([
    [],
    ['message'],
    [],
  ]);
  await expect(a.call(api.takeNext)).rejects.toMatchObject({ code: 'queue_empty' });
  await shop.set(b, 'off');
  await shop.route({ enabled: true });
  await shop.settle(REST_MS);
  expect([await holderOf(shop, chat), await kinds(shop, shop.owner)]).toEqual([null, ['message']]);
  await shop.set(b, 'available');
  expect(await shop.fresh(chat)).toMatchObject({ assignee_id: b.id, department_id: billing.id });

  await shop.set(b, 'break');
  await shop.admin.call(api.createContact, { body: { ...customer(2), tags: ['invoice'] } });
  const tagged = await shop.write(customer(2));
  expect(tagged).toMatchObject({ assignee_id: null, department_id: billing.id });
  await shop.do(shop.admin, api.deleteDepartment, billing);
  expect(await shop.fresh(tagged)).toMatchObject({ assignee_id: a.id, department_id: null });
});

test('case 27: a snoozed chat is out of the list and the load, and wakes on time or when the customer writes', async () => {
  const shop = await openShop(system);
  const { agent } = shop;
  const chats = [await taken(shop, agent, 0), await taken(shop, agent, 1)];
  await shop.do(agent, api.markRead, chats[0]);
  await expect(shop.do(agent, api.snooze, chats[0], { until: inMs(-MINUTE) })).rejects.toMatchObject({
    status: 422,
  });
  for (const chat of chats) await shop.do(agent, api.snooze, chat, { until: inMs(HOUR) });
  await system.stopServer();
  await system.startServer();
  await expect.poll(() => shop.chats()).toEqual([]);
  expect(await shop.chats({ status: 'any' })).toHaveLength(2);
  expect(await shop.chats({ snoozed: true })).toMatchObject(
    times(2, () => ({ waiting_since: null, is_load: false })),
  );
  expect(await shop.write(customer(1))).toMatchObject({
    snoozed_until: null,
    waiting_since: chats[1].waiting_since,
  });
  await shop.settle(HOUR);
  expect((await shop.chats())[0]).toMatchObject({
    id: chats[0].id,
    unread_count: 1,
    waiting_since: chats[0].waiting_since,
  });
  expect((await shop.alerts(agent))[0].title).toBe('Snooze ended: Customer 0');
});

test('the queue’s order is urgent, longest, stale, and pages on into the chats that need no reply', async () => {
  const shop = await openShop(system);
  await shop.write(customer(2), 'Thanks', { at: system.clock.now() - 2 * DAY });
  await shop.write(customer(1));
  await shop.do(shop.agent, api.setUrgent, await shop.write(customer(0)), { urgent: true });
  for (const index of [4, 3]) await shop.reply(shop.agent, await shop.write(customer(index)));
  expect(names(await shop.chats({ sort: 'waiting', limit: 2 }))).toEqual(
    times(5, (index) => customer(index).name),
  );
  expect((await shop.agent.call(api.takeNext)).contact.name).toBe('Customer 0');
});

test('case 29: a customer kept by whoever first answered goes back to them after a stand-in', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [usual, standIn] = shop.agents;
  await shop.route({ enabled: true, sticky: true });
  const serve = async (person) => {
    const chat = await shop.write(customer(1));
    expect(chat.assignee_id).toBe(person.id);
    await shop.reply(person, chat);
    await shop.do(person, api.archive, chat);
    await shop.settle();
  };
  await serve(usual);
  await shop.set(usual, 'off', { off_until: inMs(3 * DAY) });
  await serve(standIn);
  await shop.settle(4 * DAY);
  await serve(usual);
});

test('case 31: a backlog of old thanks floods nobody, and holds up no new customer', async () => {
  const shop = await openShop(system, { agents: 2 });
  const now = system.clock.now();
  for (const part of times(6, Number)) {
    const messages = times(500, (index) => ({
      from: customer(part * 500 + index),
      body: 'Thanks',
      at: now - (2 + (index % 90)) * DAY,
    }));
    expect(await meta.postWebhook(textWebhook(shop.number, messages, now))).toBe(200);
  }
  await shop.route({ enabled: true });
  await shop.settle();
  expect((await shop.write(customer(5000))).assignee_id).not.toBeNull();
  const { members, lapsed, queue } = await shop.admin.call(api.getWorkload);
  expect(members.map(({ load }) => load).sort()).toEqual([0, 0, 1, 2]);
  expect(lapsed + queue.size).toBe(2998);

  await shop.settle(MINUTE);
  const writes = vi.spyOn(system.server().context.writes, 'run');
  await shop.settle();
  expect(
    writes.mock.calls.filter(([id]) => id === shop.workspace.id),
    'a stuck queue is idle',
  ).toEqual([]);
});

const block = (shop, { contact }, blocked) => shop.do(shop.admin, api.updateContact, contact, { blocked });
const waitOutcomes = async (shop) =>
  (
    await system.database.pool.query('select outcome from waits where workspace_id = $1', [shop.workspace.id])
  ).rows.map(({ outcome }) => outcome);

test('a blocked contact’s messages are kept and raise nothing, and unblocking gives them their place back', async () => {
  const shop = await openShop(system);
  const chat = await shop.write(customer(1));
  await shop.write(customer(2));
  await block(shop, chat, true);
  const nodes = [{ type: 'message', text: 'Nine to five.' }];
  const trigger = { type: 'keyword', keywords: ['menu'] };
  await shop.admin.call(api.createBotFlow, { body: { name: 'Menu', active: true, trigger, nodes } });
  await shop.route({ enabled: true });
  await shop.write(customer(1), 'menu');
  await shop.settle();

  const quiet = { status: 'archived', waiting_since: null, unread_count: 0, assignee_id: null };
  expect(await shop.fresh(chat)).toMatchObject(quiet);
  expect((await shop.messages(chat)).map(({ body }) => body)).toEqual(['Hello', 'menu']);
  expect((await shop.alerts(shop.agent)).map((alert) => alert.conversation_id)).not.toContain(chat.id);
  expect(names(await shop.chats({ status: 'any', blocked: true }))).toEqual(['Customer 1']);
  for (const call of [api.unarchive, api.needsReply])
    await expect(shop.do(shop.agent, call, chat)).rejects.toMatchObject({ code: 'contact_blocked' });

  await block(shop, chat, false);
  await shop.settle();
  expect(await shop.fresh(chat)).toMatchObject({
    status: 'open',
    waiting_since: chat.waiting_since,
    unread_count: 1,
    assignee_id: shop.agent.id,
  });
});

test('unblocking starts a wait only for someone who wrote meanwhile', async () => {
  const shop = await openShop(system);
  const chats = [await shop.write(customer(1)), await shop.write(customer(2))];
  for (const chat of chats) await shop.reply(shop.agent, chat).then(() => block(shop, chat, true));
  await shop.write(customer(2), 'It was a real question');
  await shop.do(shop.agent, api.archive, chats[1]);
  for (const chat of chats) await block(shop, chat, false);
  expect(await shop.chats()).toHaveLength(2);
  expect(names(await shop.chats({ needs_reply: true }))).toEqual(['Customer 2']);
  expect(await shop.alerts(shop.agent)).toMatchObject([{ conversation_id: chats[1].id }]);
});

test('send and archive leaves a chat waiting if its customer has written since, and a failure reopens it', async () => {
  const shop = await openShop(system);
  const [done, talking] = [await shop.write(customer(1)), await shop.write(customer(2))];
  await shop.write(customer(2), 'One more thing');
  for (const chat of [done, talking])
    await shop.reply(shop.agent, chat, 'Bye', { archive: { seen_seq: chat.seq } });
  await shop.settle();
  expect(names(await shop.chats({ status: 'archived' }))).toEqual(['Customer 1']);
  expect(names(await shop.chats({ needs_reply: true }))).toEqual(['Customer 2']);
  expect(await shop.alerts(shop.agent)).toMatchObject([{ conversation_id: talking.id }]);

  await meta.sendStatus(meta.received(shop.number, done.contact).at(-1).id, 'failed', 131026);
  expect(await shop.fresh(done)).toMatchObject({ status: 'open', waiting_since: done.waiting_since });
});

test.each([
  ['archive', { status: 'archived', waiting_since: null }],
  ['no_reply_needed', { status: 'open', waiting_since: null }],
  ['mark_read', { unread_count: 0 }],
])(
  '%s on a selection spares a customer who has just written, and is undone whole',
  async (action, cleared) => {
    const shop = await openShop(system);
    await shop.write(customer(1));
    const first = await shop.do(shop.admin, api.setUrgent, await shop.write(customer(1)), { urgent: true });
    const second = await shop.write(customer(2));
    await shop.write(customer(2), 'Hello?');
    const chats = [first, second].map(({ id, seq }) => ({ id, seen_seq: seq }));
    expect(await shop.agent.call(api.clearMany, { body: { action, chats } })).toMatchObject({
      changed_ids: [first.id],
      refused_ids: [second.id],
      conversations: [cleared],
    });
    expect(await shop.alerts(shop.agent)).toHaveLength(1);

    const body = { chats: [{ id: first.id }] };
    expect((await shop.admin.call(api.undoClearMany, { body })).refused_ids).toEqual([first.id]);
    await shop.agent.call(api.undoClearMany, { body });
    expect(await shop.fresh(first)).toEqual({ ...first, seq: expect.any(Number) });
    expect(await shop.alerts(shop.agent)).toHaveLength(2);
    expect(await waitOutcomes(shop)).toEqual([]);
  },
);

test('archiving quiet chats takes several commits, and spares the snoozed, the recent and by default the waiting', async () => {
  const shop = await openShop(system);
  await shop.writeMany(times(205, customer));
  const [answered, snoozed] = await shop.chats();
  await shop.do(shop.agent, api.noReplyNeeded, answered);
  await shop.do(shop.agent, api.snooze, snoozed, { until: inMs(DAY) });
  await shop.settle(HOUR);
  const since = inMs(-MINUTE);
  await shop.write(customer(300));
  expect(await shop.admin.call(api.countQuiet, { query: { since } })).toEqual({ waiting: 203, settled: 1 });
  expect((await shop.agent.call(api.countWaiting)).items).toEqual([
    { channel_id: shop.channel.id, count: 204 },
  ]);

  await shop.admin.call(api.archiveQuiet, { body: { since } });
  expect(names(await shop.chats({ status: 'archived' }))).toEqual(names([answered]));
  const body = { since, include_waiting: true };
  expect(await shop.admin.call(api.archiveQuiet, { body })).toEqual({ finished: true });
  expect(names(await shop.chats())).toEqual(['Customer 300']);
  expect(names(await shop.chats({ snoozed: true }))).toEqual(names([snoozed]));
});

test('a chat counts its scheduled messages until each is sent or cancelled', async () => {
  const shop = await openShop(system);
  const chat = await shop.write(customer(1));
  await shop.write(customer(2));
  const schedule = () => shop.reply(shop.agent, chat, 'Later', { send_at: inMs(5 * MINUTE) });
  await schedule();
  await shop.do(shop.agent, api.cancelMessage, await schedule());
  expect(await shop.chats({ scheduled: true })).toMatchObject([{ id: chat.id, scheduled_count: 1 }]);
  await shop.settle(6 * MINUTE);
  expect(await shop.chats({ scheduled: true })).toEqual([]);
});

test('a reply that waited in an outbox, or is retried, does not answer what the customer wrote since', async () => {
  const shop = await openShop(system);
  const chat = await shop.write(customer(1));
  const failed = await shop.reply(shop.agent, chat);
  await shop.settle(MINUTE);
  await meta.sendStatus(meta.received(shop.number, customer(1))[0].id, 'failed', 131026);
  await shop.write(customer(1), 'One more thing');
  await shop.do(shop.agent, api.retryMessage, failed, { confirmed: true });
  await shop.reply(shop.agent, chat, 'Written offline', { written_after: chat.last_inbound_at });
  expect((await shop.fresh(chat)).waiting_since).toBe(chat.waiting_since);
});

test('the only person at work hears of a chat that they released', async () => {
  const shop = await openShop(system);
  for (const person of [shop.owner, shop.admin]) await shop.set(person, 'off');
  await shop.assign(shop.agent, await taken(shop, shop.agent, 1), null);
  expect([await kinds(shop, shop.agent), await kinds(shop, shop.admin)]).toEqual([['message'], ['message']]);
});

test('a chat from Take next that is never opened is not forgotten', async () => {
  const shop = await openShop(system, { agents: 2 });
  await shop.write(customer(1));
  expect(await shop.agent.call(api.takeNext)).toMatchObject({ new_to_assignee: true });
  await shop.settle(61 * MINUTE);
  expect(await kinds(shop, shop.agents[1])).toEqual(['unopened']);
});

test('dismissing the summary on return leaves a hand-over’s note, and old chats stay old when their holder leaves', async () => {
  const shop = await openShop(system);
  const { agent, admin } = shop;
  await shop.set(agent, 'off');
  const chat = await shop.assign(admin, await shop.write(customer(1)), agent, { note: 'For Monday' });
  await shop.set(agent, 'available');
  const summary = (await shop.alerts(agent)).find(({ kind }) => kind === 'summary');
  await agent.call(api.dismissNotifications, { body: { ids: [summary.id] } });
  expect(await shop.alerts(agent)).toMatchObject([{ body: 'For Monday' }]);
  await shop.settle(3 * DAY);
  await shop.do(admin, api.removeMember, agent);
  expect(await shop.fresh(chat)).toMatchObject({ queued: true, wait_stage: 'stale' });
});

// A chat has one alert for each person, which is there while the chat needs them and no longer.
import { api, HOUR, MINUTE } from '@team-inbox/contract';
import { afterAll, expect, test } from 'vitest';
import { startSystem } from '../../../e2e/support/system';
import { customer, openShop, times } from '../../testing/shop';

const system = await startSystem({ config: { logLevel: 'silent' } });
afterAll(() => system.close());
const { mailbox, meta } = system.standins;

const titles = async (shop, person) => (await shop.alerts(person)).map(({ title }) => title);
const moveAll = (person, chats, to) =>
  person.call(api.assignMany, {
    body: { member_id: to?.id ?? null, chats: chats.map(({ id }) => ({ id })) },
  });

test('a waiting chat that returns to the queue alerts the pool, but not whoever returned it', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [bea, cy] = shop.agents;
  const chat = await shop.assign(bea, await shop.write(customer(1)), bea);
  expect(await titles(shop, cy)).toEqual([]);
  await shop.assign(bea, chat, null);
  expect([await titles(shop, bea), await titles(shop, cy)]).toEqual([[], ['Back in the queue: Customer 1']]);

  await shop.do(shop.admin, api.archive, chat);
  expect(await titles(shop, cy)).toEqual([]);
  await shop.do(shop.admin, api.unarchive, chat);
  expect(await titles(shop, cy)).toEqual(['Back in the queue: Customer 1']);

  await shop.assign(bea, chat, bea);
  await shop.reply(bea, chat);
  await shop.assign(bea, chat, null, { needs_reply: false });
  expect(await titles(shop, cy)).toEqual([]);
});

test('with routing on, a released chat alerts only the person who gets it', async () => {
  const shop = await openShop(system, { agents: 3 });
  await shop.route({ enabled: true });
  const chat = await shop.write(customer(1));
  await shop.assign(
    shop.agents.find(({ id }) => id === chat.assignee_id),
    chat,
    null,
  );
  const all = async () => (await Promise.all(shop.agents.map((agent) => titles(shop, agent)))).flat();
  expect(await all()).toEqual([]);
  await shop.settle(11_000);
  expect(await all()).toEqual(['Assigned to you: Customer 1, passed on by Bea Brandt']);
});

test('chats returned together are one alert, which counts down as they are taken', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [bea, cy] = shop.agents;
  await shop.writeMany(times(3, customer));
  const chats = await shop.chats();
  await moveAll(bea, chats, bea);
  await moveAll(bea, chats, null);
  expect([await titles(shop, bea), await titles(shop, cy)]).toEqual([[], ['Back in the queue: 3 chats']]);
  await shop.assign(cy, chats[0], cy);
  expect(await titles(shop, cy)).toEqual(['Back in the queue: 2 chats']);
  await moveAll(cy, chats, cy);
  expect(await titles(shop, cy)).toEqual([]);
});

test('undoing the taking of an off colleague’s chat puts it back in the queue, if it was there', async () => {
  const shop = await openShop(system, { agents: 3 });
  const [bea, cy, away] = shop.agents;
  const quiet = await shop.assign(away, await shop.write(customer(1)), away);
  await shop.assign(away, await shop.write(customer(2)), away);
  await shop.set(away, 'off', { keep_chats: true });
  const queued = await shop.write(customer(2));
  for (const chat of [quiet, queued]) {
    const taken = await shop.assign(bea, chat, bea, { expected_version: chat.assignment_version });
    await shop.do(bea, api.undoAssign, chat, { expected_version: taken.assignment_version });
  }
  expect((await bea.call(api.getWorkload)).queue.items).toMatchObject([
    { id: queued.id, assignee_id: away.id },
  ]);
  expect(await titles(shop, cy)).toEqual(['Customer 2']);
});

test('a message updates the assignment’s alert in place, and does not put off its mail', async () => {
  const shop = await openShop(system);
  const [bea] = shop.agents;
  await shop.assign(shop.admin, await shop.write(customer(1)), bea);
  const [{ id }] = await shop.alerts(bea);
  await shop.settle(1.5 * MINUTE);
  await shop.write(customer(1), 'Still there?');
  expect(await shop.alerts(bea)).toMatchObject([{ id, kind: 'assignment', body: 'Still there?', count: 2 }]);
  await shop.settle(MINUTE);
  expect(mailbox.mails.filter(({ to }) => to.includes(bea.email)).at(-1).subject).toBe(
    'Adam Adler assigned Customer 1 to you · Corner Shop',
  );
});

test('the unanswered timer’s alert and a later message each replace the assignee’s last', async () => {
  const shop = await openShop(system);
  const [bea] = shop.agents;
  await shop.route({ unanswered_minutes: 5 });
  const chat = await shop.assign(shop.admin, await shop.write(customer(1)), bea);
  await shop.settle(3 * MINUTE);
  await shop.settle(3 * MINUTE);
  expect(await shop.alerts(bea)).toMatchObject([{ kind: 'unanswered' }]);
  await shop.write(customer(1));
  expect(await shop.alerts(bea)).toMatchObject([{ kind: 'assignment' }]);
  expect(await shop.alerts(shop.admin)).toMatchObject([{ kind: 'unanswered' }]);
  await shop.do(bea, api.markRead, chat);
  expect(await shop.alerts(bea)).toEqual([]);
});

test('an alert about several chats counts down as each is opened, answered, moved or written in', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [bea, cy] = shop.agents;
  for (const from of times(4, customer)) await shop.write(from);
  const chats = await shop.chats();
  await moveAll(shop.admin, chats, bea);
  const [{ at }] = await shop.alerts(bea);
  await shop.do(cy, api.markRead, chats[0]);
  expect(await shop.alerts(bea)).toMatchObject([{ count: 4 }]);
  await shop.do(bea, api.markRead, chats[0]);
  await shop.reply(bea, chats[0]);
  await shop.reply(cy, chats[1]);
  await shop.assign(bea, chats[2], cy);
  expect(await shop.alerts(bea)).toMatchObject([
    { at, title: expect.stringMatching(/assigned 1 chat to you$/) },
  ]);
  await shop.write(chats[3].contact);
  expect(await shop.alerts(bea)).toMatchObject([{ kind: 'message', conversation_id: chats[3].id }]);
});

test('the summary on return stands in for other counts, and goes when its chats are answered', async () => {
  const shop = await openShop(system);
  const [bea] = shop.agents;
  for (const from of times(2, customer)) await shop.write(from);
  const chats = await shop.chats();
  await shop.set(bea, 'off');
  await moveAll(shop.admin, chats, bea);
  await shop.set(bea, 'available');
  await shop.do(bea, api.markRead, chats[0]);
  expect(await titles(shop, bea)).toEqual(['Welcome back: 2 chats of yours need a reply']);
  await shop.reply(bea, chats[0]);
  expect(await titles(shop, bea)).toEqual(['Welcome back: 1 chat of yours needs a reply']);
  await shop.reply(bea, chats[1]);
  expect(await titles(shop, bea)).toEqual([]);
});

test('a failed send’s alert goes when that message is delivered after all, or is retried', async () => {
  const shop = await openShop(system);
  const [bea] = shop.agents;
  const chat = await shop.write(customer(1));
  await shop.reply(bea, chat, 'One');
  const second = await shop.reply(bea, chat, 'Two');
  await shop.settle();
  const sent = meta.received(shop.number, customer(1));
  for (const { id } of sent) await meta.sendStatus(id, 'failed', 131026);
  expect(await shop.alerts(bea)).toMatchObject([{ kind: 'send_failed' }, { kind: 'send_failed' }]);
  await meta.sendStatus(sent[0].id, 'delivered');
  expect(await shop.alerts(bea)).toHaveLength(1);
  await shop.do(bea, api.retryMessage, second, { confirmed: true });
  expect(await shop.alerts(bea)).toEqual([]);
});

test('Workload counts and lists closing windows behind the 50 longest waits', async () => {
  const shop = await openShop(system);
  await shop.writeMany(times(55, customer));
  await shop.settle(HOUR);
  await shop.writeMany([customer(100), customer(101)]);
  await shop.settle(21 * HOUR);
  await shop.writeMany([...times(55, customer), customer(102)]);
  const { queue } = await shop.admin.call(api.getWorkload);
  expect([queue.size, queue.closing]).toEqual([58, 2]);
  expect(queue.items.slice(50).map(({ contact }) => contact.name)).toEqual(['Customer 100', 'Customer 101']);
});

test('an alert about several chats counts down when a contact or a channel is erased', async () => {
  const shop = await openShop(system);
  const [bea] = shop.agents;
  await shop.writeMany(times(3, customer));
  const chats = await shop.chats();
  await moveAll(shop.admin, chats, bea);
  await shop.admin.call(api.deleteContact, { params: { id: chats[0].contact_id } });
  expect(await titles(shop, bea)).toEqual([expect.stringMatching(/assigned 2 chats to you$/)]);
  await shop.do(shop.owner, api.removeChannel, shop.channel);
  expect(await titles(shop, bea)).toEqual([]);
});

import { api, MINUTE } from '@team-inbox/contract';
import { afterAll, expect, test } from 'vitest';
import { startSystem } from '../../../e2e/support/system';
import { connect, customer, openShop, times } from '../../testing/shop';
import { getChat } from '../conversations/chats';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import { storeMessage } from '../inbound/receive';

const system = await startSystem({ config: { logLevel: 'silent' } });
afterAll(() => system.close());
const { push, meta } = system.standins;

const addPhone = (person, push_token) =>
  person.call(api.registerDevice, { body: { push_token, platform: 'ios' } });
const pushesTo = (token) => push.pushes.filter(({ tokens }) => tokens.includes(token));
const kinds = async (shop, person) => (await shop.alerts(person)).map(({ kind }) => kind);

test('an unassigned chat has one alert for the available pool, which with routing off the admins hear too', async () => {
  const shop = await openShop(system, { agents: 3 });
  const [bea, cy, resting] = shop.agents;
  await shop.set(resting, 'break');
  await shop.write(customer(1), 'One');
  const chat = await shop.write(customer(1), 'Two');
  expect(await shop.alerts(bea)).toMatchObject([{ kind: 'message', count: 2, body: 'Two' }]);
  expect(await shop.alerts(cy)).toEqual(await shop.alerts(bea));
  expect([await kinds(shop, resting), await kinds(shop, shop.admin)]).toEqual([[], ['message']]);

  await shop.do(bea, api.markRead, chat);
  expect([await kinds(shop, bea), await kinds(shop, cy)]).toEqual([[], ['message']]);
  await shop.reply(bea, chat);
  expect(await kinds(shop, cy)).toEqual([]);

  for (const agent of [bea, cy]) await shop.set(agent, 'off');
  await shop.write(customer(2));
  expect(await kinds(shop, shop.admin)).toEqual(['message']);
});

test('a move tells the new and the previous assignee, unless they did it, and only their sockets hear', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [bea, cy] = shop.agents;
  const chat = await shop.assign(bea, await shop.write(customer(1)), bea);
  expect(await kinds(shop, bea)).toEqual([]);
  const [admins, cys] = [await connect(system, shop.admin.token), await connect(system, cy.token)];
  await shop.assign(shop.admin, chat, cy);
  expect([await kinds(shop, bea), await kinds(shop, cy)]).toEqual([['moved_away'], ['assignment']]);
  const types = ({ events }) => events().map(({ type }) => type);
  await expect
    .poll(() => types(cys))
    .toEqual(['conversation.updated', 'assignment.created', 'notification.updated']);
  await expect.poll(() => types(admins)).toEqual(['conversation.updated', 'assignment.created']);
});

test('pushes go to every device, follow preferences, and stop for someone off or signed out', async () => {
  const shop = await openShop(system);
  const { agent } = shop;
  const tablet = await system.signIn(agent.email);
  await addPhone(agent, 'phone');
  await addPhone(tablet, 'tablet');
  expect((await agent.call(api.me)).member.push_token).toBe('tablet');
  const afterWriting = async (text) => {
    await shop.write(customer(1), text);
    await shop.settle();
    return ['phone', 'tablet'].map((token) => pushesTo(token).length);
  };

  expect(await afterWriting('Private matter')).toEqual([1, 1]);
  await tablet.call(api.signOut);
  await agent.call(api.updatePreferences, { body: { show_previews: false } });
  expect(await afterWriting('More private')).toEqual([2, 1]);
  expect(JSON.stringify(pushesTo('phone'))).not.toContain('More private');
  await agent.call(api.updatePreferences, { body: { muted_kinds: ['message'] } });
  expect(await afterWriting('Muted')).toEqual([2, 1]);

  await agent.call(api.signOut);
  expect((await shop.admin.call(api.listMembers)).items.find(({ id }) => id === agent.id).availability).toBe(
    'off',
  );
});

test('there is no push for the chat on screen, and a mention tells the person named', async () => {
  const shop = await openShop(system);
  const chat = await shop.write(customer(1));
  await shop.settle();
  await addPhone(shop.agent, 'watching');
  const { socket, frames } = await connect(system, shop.agent.token);
  socket.send(JSON.stringify({ type: 'presence', conversation_id: chat.id }));
  await expect.poll(() => frames.some((frame) => frame.presence)).toBe(true);
  await shop.write(customer(1));
  await shop.do(shop.agent, api.addNote, chat, { body: '@Adam look', mention_ids: [shop.admin.id] });
  await shop.settle();
  expect(pushesTo('watching')).toEqual([]);
  expect((await shop.alerts(shop.admin))[0]).toMatchObject({ kind: 'mention', body: '@Adam look' });
});

test('a dead gateway holds up no reply', async () => {
  const shop = await openShop(system);
  await addPhone(shop.agent, 'never-answered');
  push.mode = 'dead';
  for (let index = 0; index < 8; index++) await shop.write(customer(index));
  await shop.reply(shop.agent, await shop.write(customer(1)));
  await expect.poll(() => meta.received(shop.number, customer(1)).length).toBe(1);
  expect(pushesTo('never-answered')).toEqual([]);
  push.mode = 'working';
  push.hangUp();
});

test('a backlog alerts someone who still has an old summary', async () => {
  const shop = await openShop(system);
  const [bea] = shop.agents;
  await shop.assign(bea, await shop.write(customer(0)), bea);
  for (const availability of ['off', 'available']) await shop.set(bea, availability);
  await shop.settle(10 * MINUTE);
  await shop.writeMany(times(200, (index) => customer(index + 1)));
  await shop.route({ enabled: true, limit: null });
  expect(await shop.alerts(bea)).toMatchObject([
    { kind: 'assignment', count: 200 },
    { kind: 'summary', count: 1 },
  ]);
});

test('a message that shares a commit with a move to someone who is off still alerts the pool', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [bea, away] = shop.agents;
  const { id } = await shop.write(customer(1));
  await shop.set(away, 'off');
  const { workspace } = await bea.call(api.me);
  await system.server().context.writes.run(workspace.id, async (write) => {
    const chat = applyEvent(write, await getChat(write, id), {
      type: 'moved',
      to: away.id,
      by: shop.admin.id,
      reason: 'manual',
    });
    const content = { kind: 'text', body: 'Anyone?', files: [] };
    storeMessage(write, chat, { direction: 'in', externalId: id, at: write.now, customer: {}, content });
  });
  expect(await shop.alerts(bea)).toMatchObject([{ kind: 'message', body: 'Anyone?' }]);
});

test('a restored wait is covered again, until its assignee has been back', async () => {
  const shop = await openShop(system);
  const [bea] = shop.agents;
  const chat = await shop.assign(bea, await shop.write(customer(1)), bea);
  await shop.set(bea, 'off');
  await shop.write(customer(1));
  const queueSize = async () => (await shop.admin.call(api.getWorkload)).queue.size;
  await shop.do(shop.admin, api.archive, chat);
  expect(await queueSize()).toBe(0);
  await shop.do(shop.admin, api.unarchive, chat);
  expect(await queueSize()).toBe(1);

  await shop.do(shop.admin, api.archive, chat);
  await shop.set(bea, 'available');
  await shop.do(shop.admin, api.unarchive, chat);
  expect(await queueSize()).toBe(0);
});

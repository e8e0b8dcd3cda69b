import { api, HOUR, MINUTE } from '@team-inbox/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { startSystem } from '../../../e2e/support/system';
import { customer, openShop, textWebhook, times } from '../../testing/shop';
import { handOff as handOffFromBot } from '../bots/botState';
import { getChat } from '../conversations/chats';

const system = await startSystem();
afterAll(() => system.close());
const { meta } = system.standins;

const namesOf = (chats) => chats.map((chat) => chat.contact.name).sort();
const customerNames = (from, count) => times(count, (index) => customer(from + index).name).sort();

describe('what must hold', () => {
  test('case 2: the router never replaces a person’s choice', async () => {
    const shop = await openShop(system, { agents: 3 });
    await shop.writeMany(times(30, customer));
    const chats = await shop.chats();
    await Promise.all(
      chats.flatMap((chat, index) => [
        shop.assign(shop.admin, chat, shop.owner),
        shop.write(chat.contact, 'Again'),
        index === 10 && shop.route({ enabled: true, unanswered_minutes: 1 }),
      ]),
    );
    await shop.settle(2 * MINUTE);
    expect(await shop.chats({ assignee: shop.owner.id })).toHaveLength(30);
  });

  test('case 3: 120 chats for 12 agents, with a restart midway, give exactly 10 each', async () => {
    const shop = await openShop(system, { agents: 12 });
    await shop.route({ enabled: true });
    await Promise.all(times(55, (index) => shop.writeMany([customer(index)])));
    await system.stopServer();
    await system.startServer();
    await Promise.all(times(65, (index) => shop.writeMany([customer(55 + index)])));
    const counts = await Promise.all(shop.agents.map((agent) => agent.call(api.countConversations)));
    expect(counts.map(({ mine }) => mine)).toEqual(times(12, () => 10));
  });

  test('case 4: an agent with no socket for an hour gets their turn and a push', async () => {
    const shop = await openShop(system);
    await shop.agent.call(api.registerDevice, { body: { push_token: 'in-a-pocket', platform: 'android' } });
    await shop.route({ enabled: true });
    await shop.settle(HOUR);
    const chat = await shop.write(customer(1), 'Are you open?');
    await shop.settle();
    expect(chat.assignee_id).toBe(shop.agent.id);
    expect(system.standins.push.pushes.filter((push) => push.tokens.includes('in-a-pocket'))).toMatchObject([
      { message: 'Are you open?', data: { conversation_id: chat.id, kind: 'assignment' } },
    ]);
  });

  test('case 5: of 500 overnight chats, each agent back gets the 10 oldest and one summary', async () => {
    const shop = await openShop(system, { agents: 2 });
    await shop.route({ enabled: true });
    for (const agent of shop.agents) await shop.set(agent, 'off');
    await shop.writeMany(times(500, customer));
    await shop.settle();
    for (const [index, agent] of shop.agents.entries()) {
      await agent.call(api.registerDevice, { body: { push_token: agent.id, platform: 'ios' } });
      await shop.set(agent, 'available');
      expect(namesOf(await shop.chats({ assignee: agent.id }))).toEqual(customerNames(index * 10, 10));
      const own = (await shop.alerts(agent)).filter(({ audience }) => audience === null);
      expect(own).toMatchObject([{ kind: 'summary', count: 10 }]);
      await shop.settle();
      expect(system.standins.push.pushes.filter(({ tokens }) => tokens.includes(agent.id))).toHaveLength(1);
    }
    expect((await shop.admin.call(api.getWorkload)).queue.size).toBe(480);
    await shop.route({ enabled: false });
  });

  test('case 6: a slot that frees as a third chat arrives goes to the oldest', async () => {
    const shop = await openShop(system);
    await shop.route({ enabled: true, limit: 1 });
    const held = await shop.write(customer(0));
    await shop.writeMany([customer(1), customer(2)]);
    await Promise.all([shop.do(shop.agent, api.archive, held), shop.write(customer(3))]);
    await shop.settle();
    expect(namesOf(await shop.chats({ assignee: shop.agent.id }))).toEqual([customer(1).name]);
  });

  test.each(['open', 'archived'])(
    'case 7: a customer writes to an agent who is off, in an %s chat',
    async (status) => {
      const shop = await openShop(system, { agents: 2 });
      const [away, here] = shop.agents;
      const chats = [await shop.write(customer(1)), await shop.write(customer(2))];
      for (const chat of chats) {
        await shop.assign(away, chat, away);
        if (status === 'archived') await shop.do(away, api.archive, chat);
      }
      await shop.set(away, 'off', { keep_chats: true });

      expect(await shop.write(customer(1))).toMatchObject({ assignee_id: away.id, status: 'open' });
      expect(await shop.alerts(here)).toMatchObject([{ kind: 'message', conversation_id: chats[0].id }]);

      await shop.route({ enabled: true });
      expect((await shop.fresh(chats[1])).assignee_id).toBe(away.id);
      expect((await shop.write(customer(2))).assignee_id).toBe(here.id);
      expect((await shop.history(chats[1])).at(-1)).toMatchObject({ reason: 'assignee_off', by_id: null });
    },
  );

  test('case 8: with only a note added, the timer moves a chat twice and then tells the admins once', async () => {
    const shop = await openShop(system, { agents: 4 });
    await shop.route({ enabled: true, unanswered_minutes: 5 });
    const chat = await shop.write(customer(1));
    await shop.do(shop.agent, api.addNote, chat, { body: 'Will look soon' });
    await shop.settle(4 * MINUTE);
    expect(await shop.history(chat)).toHaveLength(1);
    for (let round = 0; round < 5; round++) await shop.settle(5 * MINUTE + 1000);
    const history = await shop.history(chat);
    expect(history.map((row) => row.reason)).toEqual(['round_robin', 'unanswered', 'unanswered']);
    expect(new Set(history.map((row) => row.member_id)).size).toBe(3);
    expect(await shop.alerts(shop.admin)).toMatchObject([
      { kind: 'unanswered', member_id: history[2].member_id },
    ]);
  });

  test('case 9: a contact’s assignee gets their chat on either number if they can, and stays their assignee', async () => {
    const shop = await openShop(system, { agents: 3 });
    const usual = shop.agents[2];
    const second = meta.addWhatsAppNumber();
    await shop.admin.call(api.connectChannel, {
      body: { external_id: second.id, credential: second.credential },
    });
    await shop.admin.call(api.createContact, { body: { ...customer(1), assignee_id: usual.id } });
    await shop.route({ enabled: true });
    const first = await shop.write(customer(1));
    expect(await shop.history(first)).toMatchObject([{ member_id: usual.id, reason: 'contact_assignee' }]);
    await shop.set(usual, 'break');
    const other = await shop.write(customer(1), 'Hi', { to: second });
    expect(await shop.history(other)).toMatchObject([
      { reason: 'round_robin', explanation: { why: 'oldest_turn', passed_over: { on_break: 1 } } },
    ]);
    expect(other.contact).toMatchObject({ id: first.contact_id, assignee_id: usual.id });
  });

  test('case 12: 10 first messages together, each twice, make one contact, chat and assignment', async () => {
    const shop = await openShop(system, { agents: 2 });
    await shop.route({ enabled: true });
    const bodies = times(10, (index) =>
      textWebhook(shop.number, [{ from: customer(1), body: `${index}` }], system.clock.now()),
    );
    await Promise.all([...bodies, ...bodies].map((body) => meta.postWebhook(body)));
    const chats = await shop.chats();
    expect(chats).toMatchObject([{ unread_count: 10 }]);
    expect((await shop.admin.call(api.listContacts)).items).toHaveLength(1);
    expect(await shop.messages(chats[0])).toHaveLength(10);
    expect(await shop.history(chats[0])).toHaveLength(1);
  });

  test('case 13: a bot’s handoff unassigns with its note and tells someone, and routing then assigns', async () => {
    const shop = await openShop(system);
    const chat = await shop.assign(shop.admin, await shop.write(customer(1)), shop.admin);
    const handOff = () =>
      system
        .server()
        .context.writes.run(shop.workspace.id, async (write) =>
          handOffFromBot(write, await getChat(write, chat.id)),
        );
    await handOff();
    expect((await shop.history(chat)).at(-1)).toMatchObject({ member_id: null, reason: 'bot_handoff' });
    expect((await shop.do(shop.admin, api.getThread, chat)).items[1].data.body).toBe('Bot handoff');
    expect(await shop.alerts(shop.agent)).toMatchObject([{ kind: 'handoff' }]);
    await shop.route({ enabled: true });
    expect((await shop.fresh(chat)).assignee_id).toBe(shop.agent.id);
  });
});

test('a released chat rests for the undo time, skips its releaser, and does not block the line', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [first, second] = shop.agents;
  await shop.route({ enabled: true, limit: 1 });
  const chat = await shop.write(customer(1));
  await shop.assign(first, chat, null);
  expect(await shop.do(first, api.getWaitReason, chat)).toMatchObject({ state: 'resting', place: 1 });
  await shop.set(second, 'break', { break_until: new Date(system.clock.now() + 5 * MINUTE).toISOString() });
  await shop.settle(MINUTE);
  expect(await shop.do(first, api.getWaitReason, chat)).toMatchObject({
    state: 'nobody_free',
    passed_over: { had_it: 1, on_break: 1 },
  });
  expect((await shop.write(customer(2))).assignee_id).toBe(first.id);
  await shop.settle(5 * MINUTE);
  expect((await shop.fresh(chat)).assignee_id).toBe(second.id);
});

test('an answered chat counts as load for 5 minutes', async () => {
  const shop = await openShop(system);
  await shop.route({ enabled: true, limit: 1 });
  await shop.reply(shop.agent, await shop.write(customer(1)));
  const waiting = await shop.write(customer(2));
  await shop.settle(4 * MINUTE);
  expect((await shop.fresh(waiting)).assignee_id).toBeNull();
  await shop.settle(2 * MINUTE);
  expect((await shop.fresh(waiting)).assignee_id).toBe(shop.agent.id);
});

test('a narrowed channel goes only to its pool, and a long backlog makes one notification a person', async () => {
  const shop = await openShop(system, { agents: 2 });
  await shop.writeMany(times(450, customer));
  await shop.route({
    enabled: true,
    limit: null,
    pools: { [shop.channel.id]: [shop.agent.id, shop.owner.id] },
  });
  await shop.settle();
  for (const person of [shop.agent, shop.owner]) {
    expect(await shop.alerts(person)).toMatchObject([{ kind: 'assignment', count: 225 }]);
  }
  expect(await shop.agents[1].call(api.countConversations)).toEqual({ mine: 0, unassigned: 0, all: 450 });
});

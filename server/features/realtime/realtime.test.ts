import { api, DAY, SOCKET_UNAUTHORIZED } from '@team-inbox/contract';
import { afterAll, expect, test } from 'vitest';
import { startSystem } from '../../../e2e/support/system';
import { connect, customer, openShop, times } from '../../testing/shop';

const system = await startSystem();
afterAll(() => system.close());

test('a socket that joins during a rush gets every event since its cursor once, in order', async () => {
  const shop = await openShop(system);
  await shop.settle();
  const { cursor: since } = await shop.agent.call(api.changes);
  const rush = Promise.all(times(40, (index) => shop.writeMany([customer(index % 7)])));
  const { events } = await connect(system, shop.agent.token, since);
  await rush;
  const log = await shop.agent.call(api.changes, { query: { since } });
  await expect.poll(events).toEqual(log.events);
  expect(log.events.filter(({ type }) => type === 'message.new')).toHaveLength(40);
});

test('a cursor that is too old, or was never issued, gets "reload"', async () => {
  const shop = await openShop(system);
  const { cursor } = await shop.agent.call(api.changes);
  await shop.write(customer(1));
  await shop.settle(8 * DAY);
  for (const since of [cursor, cursor + 1000]) {
    expect((await connect(system, shop.agent.token, since)).frames[0]).toMatchObject({
      reload: true,
      events: [],
    });
  }
});

test('a wrong token closes the socket, and so does signing out', async () => {
  const { agent } = await openShop(system);
  expect(await (await connect(system, 'guess')).closed).toEqual([SOCKET_UNAUTHORIZED, 'unauthorized']);
  const { closed } = await connect(system, agent.token);
  await agent.call(api.signOut);
  expect(await closed).toEqual([SOCKET_UNAUTHORIZED, 'unauthorized']);
});

test('presence shows who views and types, hides an incognito reader, and ends with the socket', async () => {
  const shop = await openShop(system);
  const chat = await shop.write(customer(1));
  const [hidden, seen] = [await connect(system, shop.admin.token), await connect(system, shop.agent.token)];
  const enter = ({ socket }, more) =>
    socket.send(JSON.stringify({ type: 'presence', conversation_id: chat.id, ...more }));
  const viewers = () => hidden.frames.findLast((frame) => frame.presence)?.presence.viewers;
  enter(hidden, { hidden: true });
  enter(seen, { typing: true });
  await expect.poll(viewers).toEqual([{ member_id: shop.agent.id, typing: true }]);
  seen.socket.close();
  await expect.poll(viewers).toEqual([]);
});

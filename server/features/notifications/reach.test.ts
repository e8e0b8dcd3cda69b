import { api, DAY, HOUR, MINUTE } from '@team-inbox/contract';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { startSystem } from '../../../e2e/support/system';
import { connect, customer, openShop, times } from '../../testing/shop';

const system = await startSystem({ config: { logLevel: 'silent' } });
afterAll(() => system.close());
const { push, mailbox } = system.standins;
const { pool } = system.database;
afterEach(() => {
  Object.assign(push, { mode: 'working', androidError: null });
  vi.restoreAllMocks();
});

const GRACE = 2 * MINUTE + 1000;
const addPhone = ({ id, call }, platform = 'ios') =>
  call(api.registerDevice, { body: { push_token: id, platform } });
const pushesTo = ({ id }) => push.pushes.filter(({ tokens }) => tokens.includes(id));
const prefer = (person, body) => person.call(api.updatePreferences, { body });
const mailsTo = ({ email }) =>
  mailbox.mails.filter(({ to, text }) => to === email && /could not reach/.test(text));
const linked = (person) =>
  mailsTo(person).map(({ text }) => Array.from(text.matchAll(/\/app\/chats\/([\w-]+)/g), ([, id]) => id));
const rowOf = async (viewer, { id }) =>
  (await viewer.call(api.getWorkload)).members.find(({ member_id }) => member_id === id);
const given = async (shop, index, to, more?) =>
  shop.assign(shop.admin, await shop.write(customer(index)), to, more);

/** An open app. The function that it returns says that the app showed the newest alerts. */
async function openApp(shop, person) {
  const { socket, frames } = await connect(system, person.token);
  return async () => {
    frames.length = 0;
    for (const type of ['shown', 'ping']) socket.send(JSON.stringify({ type }));
    await expect.poll(() => frames.some(({ pong }) => pong)).toBe(true);
    await shop.settle();
    socket.close();
  };
}

test('an open socket reaches nobody; a shown alert or a confirmed push does', async () => {
  const shop = await openShop(system, { agents: 4 });
  const [suspended, looking, pocket, refused] = shop.agents;
  await openApp(shop, suspended);
  const show = await openApp(shop, looking);
  await addPhone(pocket);
  await addPhone(refused, 'android');
  push.androidError = 'invalid credentials';
  for (const [index, agent] of shop.agents.entries()) await given(shop, index, agent);
  await show();
  await shop.settle(MINUTE / 2);
  expect(shop.agents.flatMap(mailsTo)).toEqual([]);

  await shop.settle(GRACE);
  expect(shop.agents.map((agent) => mailsTo(agent).length)).toEqual([1, 0, 0, 1]);
  expect(mailsTo(suspended)[0].subject).toBe('Adam Adler assigned Customer 0 to you · Corner Shop');
  expect(await rowOf(shop.admin, suspended)).toMatchObject({ unreachable: true, mail_works: true });
  expect((await rowOf(shop.admin, pocket)).unreachable).toBe(false);
  expect((await rowOf(suspended, suspended)).unreachable).toBe(false);
  await suspended.call(api.markActive);
  expect((await rowOf(shop.admin, suspended)).unreachable).toBe(false);
});

test('a phone that may no longer show notifications is not pushed to, so its owner is mailed', async () => {
  const shop = await openShop(system);
  await addPhone(shop.agent);
  await shop.agent.call(api.forgetDevice);
  const { id } = await given(shop, 1, shop.agent);
  await shop.settle(GRACE);
  expect([pushesTo(shop.agent), linked(shop.agent)]).toEqual([[], [[id]]]);
});

test('each wait, mention and escalation is mailed once, in at most one mail per 30 minutes', async () => {
  const shop = await openShop(system);
  const { agent, admin } = shop;
  await shop.route({ unopened_minutes: null });
  const first = await shop.assign(agent, await shop.write(customer(1)), agent);
  await shop.reply(agent, first);
  const show = await openApp(shop, agent);
  await shop.write(customer(1), 'Shown');
  await show();
  await shop.write(customer(1), 'After the lid\nwas shut');
  await shop.settle(GRACE);
  expect(mailsTo(agent)[0].text).toContain(
    `Customer 1\n> After the lid was shut\n${system.url}/app/chats/${first.id}\n`,
  );

  await prefer(agent, { show_previews: false });
  await shop.do(agent, api.markRead, first);
  await shop.write(customer(1), 'The same wait');
  const second = await given(shop, 2, agent, { note: 'Private note' });
  await shop.do(agent, api.markRead, await given(shop, 3, agent));
  const note = await shop.do(admin, api.addNote, second, { body: '@Bea Private', mention_ids: [agent.id] });
  await shop.settle(25 * MINUTE);
  expect(linked(agent)).toEqual([[first.id]]);
  await shop.settle(6 * MINUTE);
  expect(linked(agent)).toEqual([[first.id], [second.id, second.id]]);
  expect(mailsTo(agent)[1].text).toContain(`${second.id}?position=${note.position}`);
  expect(mailsTo(agent)[1].text).not.toContain('Private');

  for (const step of [20 * HOUR, GRACE, HOUR]) await shop.settle(step);
  expect(
    linked(agent)
      .slice(2)
      .map((ids) => ids.length),
  ).toEqual([3]);
  expect(mailsTo(agent)[2].text).toContain('Time to reply is running out');
});

test('a customer who keeps writing does not put the mail off', async () => {
  const shop = await openShop(system);
  await given(shop, 1, shop.agent);
  for (const text of ['One', 'Two', 'Three']) {
    await shop.write(customer(1), text);
    await shop.settle(45_000);
  }
  expect(mailsTo(shop.agent)).toHaveLength(1);
});

test('the queue is mailed only if nobody was reached, and never to someone who is off or declines', async () => {
  const shop = await openShop(system, { agents: 4 });
  const [bea, off, declining, muted] = shop.agents;
  await shop.set(off, 'off');
  await prefer(declining, { mail: false });
  await prefer(muted, { muted_kinds: ['message'] });
  await shop.settle(GRACE);
  expect(await rowOf(shop.admin, declining)).toMatchObject({ unreachable: true, mail_works: false });
  const show = await openApp(shop, bea);
  await shop.write(customer(0));
  await show();
  await shop.settle(GRACE);
  expect([shop.admin, ...shop.agents].flatMap(mailsTo)).toEqual([]);

  await shop.writeMany(times(23, (index) => customer(index + 1)));
  await shop.settle(GRACE);
  expect([shop.admin, ...shop.agents].map((person) => mailsTo(person).length)).toEqual([1, 1, 0, 0, 0]);
  expect(mailsTo(bea)[0]).toMatchObject({
    subject: '23 chats need your attention · Corner Shop',
    text: expect.stringContaining('And 3 more'),
  });
});

test('what came while closed or off is mailed once it is theirs to answer', async () => {
  const shop = await openShop(system, { agents: 2 });
  const [bea, late] = shop.agents;
  await shop.set(late, 'off');
  const closed_dates = [0, DAY].map((ahead) =>
    new Date(system.clock.now() + ahead).toISOString().slice(0, 10),
  );
  await shop.admin.call(api.updateHours, { body: { closed_dates } });
  const queued = await shop.write(customer(1));
  await (await openApp(shop, bea))();
  await shop.settle(GRACE);
  expect(mailsTo(bea)).toEqual([]);

  await shop.admin.call(api.updateHours, { body: { closed_dates: [] } });
  await shop.settle(GRACE);
  expect([linked(bea), linked(late)]).toEqual([[[queued.id]], []]);
  await shop.set(late, 'available');
  await shop.settle(31 * MINUTE);
  expect([linked(bea), linked(late)]).toEqual([[[queued.id]], [[queued.id]]]);
});

test('a wait that the upgrade found is mailed only once it has news', async () => {
  const shop = await openShop(system);
  const { id } = await shop.write(customer(1));
  await pool.query(`update conversations set news = news || '{"order": 0}' where id = $1`, [id]);
  await shop.settle(GRACE);
  expect(linked(shop.agent)).toEqual([]);
  await shop.write(customer(1));
  await shop.settle(GRACE);
  expect(linked(shop.agent)).toEqual([[id]]);
});

test("a push's badge is the bell's number, and its sound follows the preference", async () => {
  const shop = await openShop(system);
  const { agent } = shop;
  await given(shop, 1, agent);
  await shop.do(agent, api.markRead, await shop.write(customer(2)));
  await shop.write(customer(3));
  await shop.settle();
  await addPhone(agent);
  await prefer(agent, { sound: false });
  await shop.write(customer(4));
  await shop.settle();
  expect(await shop.alerts(agent)).toHaveLength(3);
  expect(pushesTo(agent).map(({ badge, sound }) => [badge, sound])).toEqual([[3, undefined]]);
});

test('a push is tried again after an error, but not after a silence', async () => {
  const shop = await openShop(system);
  await addPhone(shop.agent);
  push.mode = 'slow';
  await shop.write(customer(1));
  await expect.poll(() => pushesTo(shop.agent)).toHaveLength(1);
  push.mode = 'working';
  push.hangUp();
  for (const step of [0, 20_000]) await shop.settle(step);
  expect(pushesTo(shop.agent)).toHaveLength(1);

  push.mode = 'failing';
  await shop.write(customer(2));
  await shop.settle();
  push.mode = 'working';
  await shop.settle(20_000);
  expect(pushesTo(shop.agent)).toHaveLength(2);
});

test('the test says what became of its push and its mail, and a dead token is forgotten', async () => {
  const { agent, admin } = await openShop(system);
  const tryIt = () => agent.call(api.sendTestNotification);
  expect(await tryIt()).toMatchObject({ kind: 'test', gateway: 'no_phone', mail: 'sent' });
  await addPhone(agent);
  expect(await tryIt()).toMatchObject({ gateway: 'confirmed', mail: 'just_sent' });
  expect(pushesTo(agent)).toHaveLength(1);

  system.advanceClock(MINUTE);
  vi.spyOn(system.server().context.adapters.mail, 'send').mockRejectedValue(new Error('550'));
  push.refusals.set(agent.id, 'BadDeviceToken');
  expect(await tryIt()).toMatchObject({
    gateway: 'refused',
    gateway_error: 'BadDeviceToken',
    mail: 'failed',
  });
  push.refusals.set(agent.id, 'Unregistered');
  expect(await tryIt()).toMatchObject({ gateway: 'dead_token', mail: 'failed' });
  expect((await pool.query('select from devices where member_id = $1', [agent.id])).rowCount).toBe(0);
  expect((await rowOf(admin, agent)).mail_works).toBe(false);
});

import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { api, DAY, HOUR, MINUTE } from '@team-inbox/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { backUp } from '../server/cli/backup/backup';
import { restore } from '../server/cli/backup/restore';
import { createTestDatabase } from '../server/testing/databases';
import { openShop } from '../server/testing/shop';
import { createDevice, emptyDisk } from './client/device';
import { addContacts, approvedTemplate } from './support/outreach';
import { startSystem } from './support/system';

const maya = { name: 'Maya', phone: '+15555550101' };
const noor = { name: 'Noor', phone: '+15555550102' };
const FAQ = {
  name: 'Questions',
  trigger: { type: 'keyword', keywords: ['question'] },
  nodes: [{ id: 'ask', type: 'ai_answer', text: 'Ask away.', faq: 'When are you open? From nine to five.' }],
  active: true,
};

const about = ({ id }) => ({ params: { id } });
const inFuture = ({ clock }, ms) => ({ send_at: new Date(clock.now() + ms).toISOString() });

/** A team is backed up with all sorts waiting, and restored at the same address. */
async function backUpAndRestore() {
  const oldHome = await createTestDatabase('embedded');
  const home = await createTestDatabase(process.env.TEST_DATABASE_URL ? 'postgres' : 'embedded');
  const standins = { stateFile: join(home.dataDir, 'meta.json') };
  // In the past, so that a scheduled time passes between the backup and the restore.
  const old = await startSystem({ home: oldHome, standins, startsAt: Date.now() - HOUR });
  const shop = await openShop(old);
  const { admin, agent } = shop;
  const chat = await shop.write(maya, 'Is it in stock?');
  const [subscriber] = await addContacts(shop, [{}]);
  const offer = { template_id: (await approvedTemplate(old, shop)).id, include_tags: ['vip'], vars: ['you'] };
  const broadcasts = {};
  for (const [name, delay] of Object.entries({ dueSince: 30 * MINUTE, tomorrow: DAY })) {
    broadcasts[name] = await admin.call(api.createBroadcast, { body: offer });
    await shop.do(admin, api.sendBroadcast, broadcasts[name], inFuture(old, delay));
  }
  await admin.call(api.createBotFlow, { body: FAQ });
  await shop.write(noor, 'question');
  await shop.settle();

  await old.server().context.jobs.stop();
  const botChat = await shop.write(noor, 'When are you open?');
  await shop.reply(admin, chat, 'waiting');
  await shop.reply(admin, chat, 'due since', inFuture(old, 30 * MINUTE));
  await shop.reply(admin, chat, 'later', inFuture(old, 3 * HOUR));
  const { cursor } = await admin.call(api.changes);
  const phone = createDevice(old.url, { ...emptyDisk(), secrets: new Map([['token', agent.token]]) });
  await phone.account.restore();
  phone.setNetwork(false);
  await phone.outbox.sendMessage(chat.id, { body: 'from the outbox' });
  phone.drafts.set(chat.id, { text: 'Half a thought', note: false });

  const backup = join(oldHome.dataDir, 'backup');
  const manifest = await backUp({ DATA_DIR: oldHome.dataDir }, backup);
  await restore({ DATA_DIR: home.dataDir, DATABASE_URL: home.url }, backup);
  await old.close();
  const system = await startSystem({ home, standins, port: Number(new URL(old.url).port) });
  const { call } = await system.signIn(admin.email);
  return { system, call, shop, chat, botChat, subscriber, offer, broadcasts, cursor, phone, manifest };
}

let scene: Awaited<ReturnType<typeof backUpAndRestore>>;
beforeAll(async () => {
  scene = await backUpAndRestore();
}, 5 * MINUTE);
afterAll(async () => {
  scene.phone.kill();
  await scene.system.close();
});

async function letPass(ms) {
  const { chores, jobs } = scene.system.server().context;
  await jobs.idle();
  scene.system.advanceClock(ms);
  await chores.runAll();
  await jobs.idle();
}

const sentTo = ({ name, phone }) =>
  scene.system.standins.meta.received(scene.shop.number, { name, phone }).map(({ body }) => body);

test('nothing that was waiting or scheduled goes without a person', async () => {
  const { call, chat, botChat } = scene;
  await letPass(2 * HOUR + 10 * MINUTE);
  const { items } = await call(api.listMessages, about(chat));
  const failures = Object.fromEntries(items.map(({ body, meta }) => [body, meta.failure]));
  expect(failures).toMatchObject({ waiting: 'uncertain', 'due since': 'uncertain', later: 'uncertain' });
  expect([sentTo(maya), sentTo(noor)]).toEqual([[], ['Ask away.']]);
  expect(await call(api.getConversation, about(botChat))).toMatchObject({
    bot_flow_id: null,
    waiting_since: expect.any(String),
  });

  const later = items.find(({ body }) => body === 'later');
  expect(later.error).toContain('came back with a backup');
  await call(api.retryMessage, { ...about(later), body: {} });
  await call(api.sendMessage, { ...about(chat), body: { client_id: randomUUID(), body: 'new' } });
  await expect.poll(() => sentTo(maya)).toEqual(['later', 'new']);
});

test('everyone signs in again and reloads, keeping their drafts and outbox', async () => {
  const { system, call, shop, chat, cursor, phone } = scene;
  await expect(shop.admin.call(api.me)).rejects.toMatchObject({ status: 401 });
  expect(await call(api.changes, { query: { since: cursor } })).toMatchObject({ reload: true });

  phone.setNetwork(true);
  await expect.poll(() => phone.state().signedOutReason).toBe('expired');
  const { email } = shop.agent;
  await phone.account.requestCode(email);
  await phone.account.verifyCode(email, await system.standins.mailbox.latestCode(email));
  await expect.poll(() => phone.state().drafts.get(chat.id)?.text).toBe('Half a thought');
  await expect.poll(() => sentTo(maya)).toContain('from the outbox');
});

test('broadcasts, old and new, wait until an admin has been told which days are missing', async () => {
  const { call, broadcasts, offer, subscriber, manifest } = scene;
  const since = manifest.created_at.slice(0, 10);
  const held = { status: 'paused', error: expect.stringMatching(`from ${since} .* opt-outs, removals`) };
  const alert = { kind: 'server', body: expect.stringContaining(`opt-outs and removals from ${since}`) };
  await expect
    .poll(async () => (await call(api.listNotifications)).items)
    .toContainEqual(expect.objectContaining(alert));
  const sendNew = async () =>
    call(api.sendBroadcast, { ...about(await call(api.createBroadcast, { body: offer })), body: {} });
  const fresh = await sendNew();
  expect(fresh).toMatchObject(held);
  await letPass(21 * HOUR);
  expect(await call(api.getBroadcast, about(broadcasts.dueSince))).toMatchObject({ status: 'cancelled' });
  expect(await call(api.getBroadcast, about(broadcasts.tomorrow))).toMatchObject(held);
  expect(sentTo(subscriber)).toEqual([]);

  await call(api.resumeBroadcast, { ...about(fresh), body: {} });
  await sendNew();
  await expect.poll(() => sentTo(subscriber)).toHaveLength(2);
  expect(await call(api.getBroadcast, about(broadcasts.tomorrow))).toMatchObject(held);
});

import { api, DAY, HOUR, MINUTE, mediaProblem } from '@team-inbox/contract';
import { afterAll, afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { startSystem } from '../../../e2e/support/system';
import { onOneConnection } from '../../core/database/transaction';
import { applyMigrations, migrate } from '../../core/schema/migrate';
import { createTestDatabase } from '../../testing/databases';
import { customer, openShop } from '../../testing/shop';

const system = await startSystem({ config: { logLevel: 'silent' } });
afterAll(() => system.close());
const { meta } = system.standins;
afterEach(() => meta.clearFaults());
const shop = await openShop(system);
const { owner, admin, agent } = shop;

let customers = 0;

async function connect(account) {
  const { kind, id: external_id, credential } = account;
  const channel = await admin.call(api.connectChannel, { body: { kind, external_id, credential } });
  return {
    account,
    channel,
    now: async () => (await agent.call(api.listChannels)).items.find(({ id }) => id === channel.id),
    problems: async () =>
      (await shop.do(admin, api.diagnoseChannel, channel)).problems.filter(
        ({ code }) => code !== 'no_events',
      ),
    /** A new customer writes and is answered. Resolves to the answer, once Meta has had its say. */
    async answer() {
      const person = customer(++customers);
      const chat = await shop.write(person, 'Hello', { to: account });
      await shop.reply(agent, chat);
      await shop.settle();
      return { person, chat, reply: (await shop.messages(chat)).at(-1) };
    },
  };
}

const HEALTHY = { status: 'connected', error: null, warning: null };
const failing = (cause) => ({ status: 'error', error: expect.stringMatching(cause) });
const warned = (cause) => ({ status: 'connected', error: null, warning: expect.stringMatching(cause) });
const ban = (waba_ban_state) => ({ event: 'DISABLED_UPDATE', ban_info: { waba_ban_state } });
const blocked = (error_code, more = {}) => ({
  can_send_message: 'BLOCKED',
  errors: [{ error_code, ...more }],
});

describe('connecting', () => {
  test.each([
    [{}, { ...HEALTHY, daily_limit: 100_000, messages_per_second: 80 }],
    [
      { standing: { whatsapp_business_manager_messaging_limit: 'TIER_250', is_on_biz_app: true } },
      { ...HEALTHY, daily_limit: 250, messages_per_second: 20 },
    ],
    [{ standing: { whatsapp_business_manager_messaging_limit: 'TIER_UNLIMITED' } }, { daily_limit: null }],
    [{ standing: { quality_rating: 'RED' } }, warned(/quality as low/)],
    [
      { health: { can_send_message: 'LIMITED', additional_info: ['Name not approved.'] } },
      warned(/Name not/),
    ],
    [{ health: blocked(141006) }, warned(/payment method/)],
    [{ health: blocked(141014) }, failing(/disabled/)],
    [{ health: blocked(141000, { possible_solution: 'Register it.' }) }, failing(/Register it/)],
  ])('reads the health and limits of %j', async (options, expected) => {
    expect((await connect(meta.addWhatsAppNumber(options))).channel).toMatchObject(expected);
  });

  test('names an Instagram Login token as unsupported', async () => {
    await expect(connect({ ...meta.addInstagramAccount(), credential: 'IGAAR1x9' })).rejects.toMatchObject({
      status: 422,
      message: expect.stringContaining('Instagram Login token'),
    });
  });
});

describe('notices from Meta', () => {
  test.each([
    [ban('DISABLE'), /disabled/, ban('REINSTATE')],
    [{ event: 'ACCOUNT_OFFBOARDED' }, /disconnected/, { event: 'ACCOUNT_RECONNECTED' }],
  ])('%j is an error that a new credential does not lift', async (event, cause, lifting) => {
    const { account, channel, now } = await connect(meta.addWhatsAppNumber());
    await meta.announce(account, 'account_update', event);
    await shop.do(owner, api.updateChannel, channel, { credential: account.credential });
    await shop.settle();
    expect(await now()).toMatchObject(failing(cause));
    await meta.announce(account, 'account_update', lifting);
    expect(await now()).toMatchObject(HEALTHY);

    const time = Math.floor(system.clock.now() / 1000) - 60;
    const late = { id: account.ownerId, time, changes: [{ field: 'account_update', value: event }] };
    expect(await meta.postWebhook({ object: 'whatsapp_business_account', entry: [late] })).toBe(200);
    expect(await now()).toMatchObject(HEALTHY);
  });

  test('a restriction outlasts a good send, and ends when Meta said it would', async () => {
    const { account, now, answer } = await connect(meta.addWhatsAppNumber());
    const expiration = Math.floor((system.clock.now() + DAY) / 1000);
    await meta.announce(account, 'account_update', {
      event: 'ACCOUNT_RESTRICTION',
      restriction_info: [{ restriction_type: 'RESTRICTED_BIZ_INITIATED_MESSAGING', expiration }],
    });
    expect((await answer()).reply.status).toBe('delivered');
    expect(await now()).toMatchObject(warned(/cannot start chats/));
    await shop.settle(DAY);
    expect(await now()).toMatchObject(HEALTHY);
  });

  test('low quality warns only the number that it is about, and a new limit is read', async () => {
    const first = await connect(meta.addWhatsAppNumber());
    const second = await connect(meta.addWhatsAppNumber({ ownerId: first.account.ownerId }));
    const display_phone_number = first.account.address.replace(/\D/g, '');
    await meta.announce(first.account, 'phone_number_quality_update', {
      event: 'FLAGGED',
      display_phone_number,
    });
    await shop.settle();
    meta.changeAccount(second.account, {
      standing: { whatsapp_business_manager_messaging_limit: 'TIER_2K' },
    });
    await meta.announce(first.account, 'business_capability_update', {
      max_daily_conversations_per_business: 2000,
    });
    await shop.settle();
    expect(await first.now()).toMatchObject(warned(/quality/));
    expect(await second.now()).toMatchObject({ ...HEALTHY, daily_limit: 2000 });
  });

  test('a Page is warned, blocked and unblocked', async () => {
    const { account, now } = await connect(meta.addPage());
    await meta.enforcePolicy(account, 'warning', 'Too many promotions.');
    expect(await now()).toMatchObject(warned(/Too many promotions/));
    await meta.enforcePolicy(account, 'block');
    expect(await now()).toMatchObject(failing(/blocked this Page/));
    await meta.enforcePolicy(account, 'unblock');
    expect(await now()).toMatchObject(HEALTHY);
  });
});

describe('failed sends', () => {
  test('a billing block is named as such, and stays as a warning after a good reply', async () => {
    const { now, problems, answer } = await connect(meta.addWhatsAppNumber());
    meta.failNext({ code: 131042 });
    await answer();
    expect(await now()).toMatchObject(failing(/payment method/));
    expect(await problems()).toMatchObject([{ code: 'blocked', severity: 'error' }]);
    await answer();
    expect(await now()).toMatchObject(warned(/payment method/));
  });

  test.each([
    [true, { status: 'delivered' }, 1],
    [false, { status: 'failed', error: expect.stringContaining('may have been sent') }, 0],
  ])('Messenger’s code 1 is never retried (sent all the same: %s)', async (acts, outcome, copies) => {
    const { account, answer } = await connect(meta.addPage());
    meta.failNext({ code: 1, subcode: 1357046, status: 500, acts });
    const { person, chat } = await answer();
    await shop.settle(3 * MINUTE);
    expect(meta.received(account, person)).toHaveLength(copies);
    expect((await shop.messages(chat)).slice(1)).toMatchObject([outcome]);
  });
});

describe('checks', () => {
  test('opening Channels makes the status agree with what Meta says', async () => {
    const { account, now, problems } = await connect(meta.addWhatsAppNumber());
    meta.failNext({ status: 503 }, { action: 'check', times: 100 });
    expect(await problems()).toMatchObject([{ code: 'provider' }]);
    expect(await now()).toMatchObject(HEALTHY);
    meta.clearFaults();
    meta.revokeCredential(account);
    expect(await problems()).toMatchObject([{ code: 'credential', severity: 'error' }]);
    expect(await now()).toMatchObject(failing(/refused the credential/));
  });

  test('the hourly check finds a block, and its end', async () => {
    const { account, now } = await connect(meta.addWhatsAppNumber());
    meta.changeAccount(account, { health: blocked(141014) });
    await shop.settle();
    expect(await now()).toMatchObject(HEALTHY);
    await shop.settle(HOUR);
    expect(await now()).toMatchObject(failing(/disabled/));
    meta.changeAccount(account, { health: {} });
    await shop.settle(HOUR);
    expect(await now()).toMatchObject(HEALTHY);
  });

  test.each([
    ['within the hour', () => shop.settle(HOUR)],
    ['at start', () => system.stopServer().then(() => system.startServer())],
  ])('a dropped subscription is renewed %s, though another app has one', async (_when, pass) => {
    const { account, now } = await connect(meta.addPage());
    meta.unsubscribe(account);
    expect((await meta.write(account, customer(1), 'Lost')).status).toBe(0);
    await pass();
    await expect.poll(async () => (await meta.write(account, customer(1), 'Hello?')).status).toBe(200);
    await expect.poll(now).toMatchObject(warned(/subscribed again/));
  });
});

test('a name that Meta would not give is asked for again at the next message', async () => {
  const { account, now } = await connect(meta.addPage());
  const noor = { name: 'Noor Aziz' };
  meta.failNext({ code: 100, subcode: 2018218 }, { action: 'lookup', times: 2 });
  const chat = await shop.write(noor, 'Hello', { to: account });
  await shop.settle();
  expect((await shop.fresh(chat)).contact.name).toBe('Messenger customer');
  await shop.write(noor, 'Anyone there?', { to: account });
  await shop.settle();
  expect((await shop.fresh(chat)).contact.name).toBe('Noor Aziz');
  expect(await now()).toMatchObject(HEALTHY);
});

test.each(['addPage', 'addInstagramAccount'])(
  'the first push for a new customer has their name (%s)',
  async (add) => {
    const { account } = await connect(meta[add]());
    const push_token = `token-${add}`;
    await admin.call(api.registerDevice, { body: { push_token, platform: 'ios' } });
    await agent.call(api.registerDevice, { body: { push_token: `${push_token}-agent`, platform: 'ios' } });
    await shop.write({ name: 'Lena Vogt' }, add, { to: account });
    await shop.settle();
    const titles = system.standins.push.pushes
      .filter(({ message }) => message === add)
      .map(({ title }) => title);
    expect([...new Set(titles)]).toEqual(['Lena Vogt']);
  },
);

describe('Instagram', () => {
  test('a customer’s file is never stored, is passed through, and is shown as expired once it is', async () => {
    const { account } = await connect(meta.addInstagramAccount());
    const downloads = meta.callsOf('download').length;
    const clip = { kind: 'video', mimeType: 'video/mp4', bytes: Buffer.from('0123456789') };
    const chat = await shop.write(customer(++customers), clip, { to: account });
    await shop.settle();
    expect(meta.callsOf('download')).toHaveLength(downloads);
    const [message] = await shop.messages(chat);
    expect(message.meta.files).toMatchObject([{ linked: true, state: 'ready' }]);
    const link = system.url + (await shop.do(agent, api.mediaLink, message.meta.files[0])).url;
    const part = await fetch(link, { headers: { range: 'bytes=2-4' } });
    expect([part.status, part.headers.get('content-range'), await part.text()]).toEqual([
      206,
      'bytes 2-4/10',
      '234',
    ]);
    const whole = await fetch(link);
    expect([whole.headers.get('cache-control'), await whole.text()]).toEqual(['no-store', '0123456789']);

    meta.expireMedia(message.external_id);
    expect((await fetch(link)).status).toBe(410);
    expect((await shop.messages(chat))[0].meta.files).toMatchObject([{ linked: true, state: 'failed' }]);
  });

  test.each([
    ['audio', 'audio/mpeg', 'wrong_type'],
    ['audio', 'audio/ogg', 'wrong_type'],
    ['audio', 'audio/amr', 'wrong_type'],
    ['video', 'video/3gpp', 'wrong_type'],
    ['audio', 'audio/x-m4a', null],
  ])('%s of type %s: %s', (kind, mime_type, problem) => {
    expect(mediaProblem('instagram', { kind, mime_type, size: 1 })).toBe(problem);
    expect(mediaProblem('whatsapp', { kind, mime_type, size: 1 })).toBeNull();
  });
});

test('a channel from version 1 keeps its error, and its templates are read again', async () => {
  const home = await createTestDatabase();
  onTestFinished(() => home.drop());
  const { pool } = await home.open();
  await onOneConnection(pool, (client) => applyMigrations(client, 1));
  await pool.query(`with workspace as (insert into workspaces (id, name, owner_id, routing, created_at)
      values (gen_random_uuid(), 'Shop', gen_random_uuid(), '{"pools": {}}', now()) returning id)
    insert into channels (id, seq, workspace_id, kind, label, external_id, owner_id, address, credential_ref, status, error, created_at)
    select id, 1, id, 'whatsapp', 'Support', '1', '2', '+1', '', 'error', 'Refused.', now() from workspace`);
  await migrate(pool);
  expect((await pool.query('select health from channels')).rows).toMatchObject([
    { health: { send: { problems: [{ message: 'Refused.', stops: 'everything' }] } } },
  ]);
  expect((await pool.query('select kind from jobs')).rows).toContainEqual({ kind: 'sync_templates' });
});

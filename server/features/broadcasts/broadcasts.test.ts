import { api, DAY, HOUR, MINUTE } from '@team-inbox/contract';
import { afterAll, afterEach, expect, onTestFinished, test } from 'vitest';
import {
  addContacts,
  approvedTemplate,
  eventually,
  headerTemplate,
  uploadPhoto,
} from '../../../e2e/support/outreach';
import { startSystem } from '../../../e2e/support/system';
import { customer, textWebhook, times } from '../../testing/shop';

const system = await startSystem({ config: { logLevel: 'silent' }, standins: { autoStatuses: false } });
const { meta } = system.standins;
afterEach(() => meta.clearFaults());
afterAll(() => system.close());

const many = (count) => Array.from({ length: count }, () => ({}));

const inMinutes = (minutes) => ({ send_at: new Date(system.clock.now() + minutes * MINUTE).toISOString() });

/** Moves the clock on in steps, doing all that is due after each. */
async function letPass(total, step = total) {
  for (let passed = 0; passed < total; passed += step) {
    const { chores, jobs } = system.server().context;
    await jobs.idle();
    system.advanceClock(step);
    await chores.runAll();
    await jobs.idle();
  }
}

async function stayDown(ms) {
  await system.stopServer();
  system.advanceClock(ms);
  await system.startServer();
}

async function prepare(contactFields, draft = {}) {
  const team = await system.createTeam();
  const template = await approvedTemplate(system, team);
  const people = await addContacts(team, contactFields);
  const { call } = team.admin;
  const body = { template_id: template.id, include_tags: ['vip'], vars: ['{{name}}'], ...draft };
  const params = { id: (await call(api.createBroadcast, { body })).id };
  return {
    ...team,
    template,
    people,
    params,
    call,
    send: (sendBody = {}) => call(api.sendBroadcast, { params, body: sendBody }),
    /** The rest follow once the clock has been moved on 10 minutes. */
    async sendFirstFew() {
      await call(api.sendBroadcast, { params, body: {} });
      system.advanceClock(-10 * MINUTE);
      await system.server().context.jobs.idle();
    },
    /** Changes what Meta says of the number. */
    async setStanding(standing) {
      meta.changeAccount(team.number, { standing });
      await meta.announce(team.number, 'business_capability_update', {});
      await system.server().context.jobs.idle();
    },
    resume: (changes = {}) => call(api.resumeBroadcast, { params, body: changes }),
    read: () => call(api.getBroadcast, { params }),
    becomes: (expected, id = params.id) =>
      eventually(async () =>
        expect(await call(api.getBroadcast, { params: { id } })).toMatchObject(expected),
      ),
    received: () => people.map((person) => meta.received(team.number, person)),
  };
}

test('the count says who is left out and why, and the broadcast agrees', async () => {
  const fields = [{}, { opted_in: false }, { tags: ['vip', 'late'] }, { phone: null }, {}, { tags: [] }, {}];
  const { call, channel, number, people, send, becomes, received, agent } = await prepare(fields, {
    exclude_tags: ['late'],
  });
  await meta.write(number, people[4], 'STOP');
  await call(api.updateContact, { params: people[6], body: { blocked: true } });
  const query = { channel_id: channel.id, include_tags: ['vip'], exclude_tags: ['late'] };
  expect(await call(api.countAudience, { query })).toEqual({
    recipients: 1,
    left_out: { not_opted_in: 1, excluded: 1, unreachable: 1, stopped: 1, blocked: 1 },
  });

  await Promise.all([send(), send()]);
  await becomes({ status: 'done', counts: { recipients: 1, sent: 1 } });
  expect(received().flat()).toMatchObject([{ body: 'Hello Customer 0, our sale starts today.' }]);
  expect((await call(api.listConversations)).items.map((chat) => chat.contact_id)).toEqual([people[4].id]);
  await expect(agent.call(api.listBroadcasts)).rejects.toMatchObject({ status: 403 });
});

test('START lifts an earlier STOP, and opts nobody in', async () => {
  const { call, channel, number, people } = await prepare([{}, {}, {}, { opted_in: false }]);
  const [returning, chatty, delayed, stranger] = people;
  for (const person of people) await meta.write(number, person, 'STOP');
  await meta.write(number, returning, ' Start! ');
  await meta.write(number, chatty, 'When do you start?');
  await meta.write(number, delayed, 'START', { at: system.clock.now() - HOUR });
  await meta.write(number, stranger, 'START');
  const query = { channel_id: channel.id, include_tags: ['vip'] };
  expect(await call(api.countAudience, { query })).toMatchObject({
    recipients: 1,
    left_out: { not_opted_in: 1, stopped: 2 },
  });
});

test('a stop is known in the usual languages and spellings, as a whole message', async () => {
  const { call, number, people } = await prepare(many(1));
  async function isStoppedAfter(content) {
    await meta.write(number, people[0], content);
    return (await call(api.getContact, { params: { id: people[0].id } })).marketing_stopped;
  }
  const words = ['BAJA', 'sair', 'Parar.', 'ARRÊT', 'arret', 'STOPP', 'Opt out', 'opt-out'];
  const dressed = [
    '*STOP*',
    '"stop"',
    'Stop 🙏',
    '\u200eSTOP',
    { kind: 'choice', id: 'STOP', title: 'No more offers' },
  ];
  for (const content of [...words, ...dressed]) {
    expect(await isStoppedAfter(content), JSON.stringify(content)).toBe(true);
    expect(await isStoppedAfter('*START*')).toBe(false);
  }
  expect(await isStoppedAfter("don't stop my order")).toBe(false);
});

test('a stop stays with the number that sent it, through a phone edit and a deletion', async () => {
  const { call, number, people } = await prepare(many(1));
  const [{ id, name, phone }] = people;
  const setPhone = (phone) => call(api.updateContact, { params: { id }, body: { phone } });
  await meta.write(number, { name, phone }, 'STOP');
  await setPhone('+12025550177');
  await meta.write(number, { name, phone: '+12025550177' }, 'START');
  expect(await setPhone(phone)).toMatchObject({ marketing_stopped: true });
  await call(api.deleteContact, { params: { id } });
  const again = await call(api.createContact, { body: { name, phone, opted_in: true } });
  expect(again.marketing_stopped).toBe(true);
});

test('a send that fails because they stopped marketing counts as their stop', async () => {
  const { call, channel, send, becomes, received } = await prepare(many(3));
  meta.failNext({ code: 131050 });
  await send();
  await becomes({ status: 'done' });
  await meta.sendStatus(received().flat()[0].id, 'failed', 131050);
  const audience = await call(api.countAudience, { query: { channel_id: channel.id } });
  expect(audience).toMatchObject({ recipients: 1, left_out: { stopped: 2 } });
});

test('a placeholder never reaches a customer as typed', async () => {
  const { call, params, send, becomes, received } = await prepare(many(1));
  const setValue = (value) => call(api.updateBroadcast, { params, body: { vars: [value] } });
  for (const value of ['{{first_name}}', '{name}', '{{name}', 'Dear {{name}} {{surname}}']) {
    await setValue(value);
    await expect(send()).rejects.toThrow('422 Only {{name}} can be filled in');
  }
  await setValue(' {{ Name }} ');
  await send();
  await becomes({ status: 'done', counts: { sent: 1 } });
  expect(received().flat()).toMatchObject([{ body: 'Hello Customer 0, our sale starts today.' }]);
});

test('counts are cumulative, a reply counts for 72 hours, and re-targeting skips it', async () => {
  const { call, number, people, params, template, send, becomes, received } = await prepare(many(3));
  await send();
  await becomes({ status: 'done' });
  const [first, second, third] = received().flat();
  for (const status of ['read', 'delivered', 'read'] as const) await meta.sendStatus(first.id, status);
  await meta.sendStatus(second.id, 'delivered');
  await meta.sendStatus(third.id, 'failed', 131026);
  system.advanceClock(71 * HOUR);
  await meta.write(number, people[0], 'Yes');
  await meta.write(number, people[0], 'Please');
  system.advanceClock(2 * HOUR);
  await meta.write(number, people[1], 'Too late');
  await becomes({ counts: { recipients: 3, sent: 3, delivered: 2, read: 1, failed: 1, replied: 1 } });

  const body = { template_id: template.id, parent_id: params.id, vars: { 1: 'again' } };
  const child = await call(api.createBroadcast, { body });
  await expect(call(api.deleteBroadcast, { params })).rejects.toMatchObject({ code: 'retargeted' });
  await call(api.sendBroadcast, { params: { id: child.id } });
  await becomes({ status: 'done', counts: { recipients: 2, sent: 2 } }, child.id);
  expect(received().map((messages) => messages.length)).toEqual([1, 2, 2]);
});

test('it resumes after a restart, reaches nobody twice, and honours a STOP or a deletion under way', async () => {
  const { call, number, people, send, becomes, received, workspace } = await prepare(many(120));
  const [stopper, deleted] = people.toSorted((a, b) => b.id.localeCompare(a.id));
  const eventCount = async () =>
    (await system.database.pool.query('select seq from workspaces where id = $1', [workspace.id])).rows[0]
      .seq;
  const eventsBefore = await eventCount();
  await send();
  // Holds the next batch back, however slow this machine is.
  system.advanceClock(-MINUTE);
  await Promise.all([
    meta.write(number, stopper, 'stop'),
    call(api.deleteContact, { params: { id: deleted.id } }),
  ]);
  await system.stopServer();
  expect(received().flat().length).toBeLessThan(118);
  system.advanceClock(MINUTE);
  await system.startServer();

  await becomes({ status: 'done', counts: { recipients: 118, sent: 118, replied: 0 } });
  expect(received().map((messages) => messages.length)).toEqual(
    people.map((person) => Number(person !== stopper && person !== deleted)),
  );
  expect((await eventCount()) - eventsBefore).toBeLessThan(60);
});

test('a scheduled broadcast waits for its time, and a cancelled one never goes', async () => {
  const kept = await prepare(many(1));
  const dropped = await prepare(many(1));
  await expect(kept.send(inMinutes(0.5))).rejects.toMatchObject({ status: 422 });
  await Promise.all([kept.send(inMinutes(10)), dropped.send(inMinutes(10))]);
  await dropped.call(api.cancelBroadcast, { params: dropped.params });
  await system.server().context.chores.runAll();
  await kept.becomes({ status: 'scheduled' });

  system.advanceClock(10 * MINUTE);
  await kept.becomes({ status: 'done', counts: { sent: 1 } });
  expect(dropped.received().flat()).toEqual([]);
});

test('cancelling also drops messages that were waiting to be tried again', async () => {
  const { call, params, send, received } = await prepare(many(30));
  meta.failNext({ code: 130429 }, { times: 1000 });
  await send();
  await call(api.cancelBroadcast, { params });
  await system.server().context.jobs.idle();
  meta.clearFaults();
  system.advanceClock(10 * MINUTE);
  await system.server().context.chores.runAll();
  await system.server().context.jobs.idle();
  expect(received().flat()).toEqual([]);
});

test.each([
  ['template', () => meta.failNext({ code: 132015 }, { times: 1000 }), /paused/i],
  ['credential', ({ number }) => meta.revokeCredential(number), /credential|token/i],
])('a broken %s pauses it with the reason, and resuming reaches the rest once', async (_, spoil, reason) => {
  const prepared = await prepare(many(40));
  const { call, channel, send, sendFirstFew, resume, becomes, received } = prepared;
  await sendFirstFew();
  const credential = spoil(prepared);
  system.advanceClock(10 * MINUTE);
  await becomes({ status: 'paused', error: expect.stringMatching(reason) });
  await expect(send()).rejects.toMatchObject({ code: 'paused' });
  await letPass(2 * HOUR);

  meta.clearFaults();
  if (credential) await call(api.updateChannel, { params: { id: channel.id }, body: { credential } });
  await Promise.all([resume(), resume()]);
  await becomes({ status: 'done', error: null, counts: { recipients: 40, sent: 40, failed: 0 } });
  expect(received().map((messages) => messages.length)).toEqual(Array(40).fill(1));
});

test('after its template is deleted, the rest can get another', async () => {
  const prepared = await prepare(many(20));
  const { call, template, sendFirstFew, resume, becomes, received } = prepared;
  await sendFirstFew();
  await call(api.deleteTemplate, { params: { id: template.id } });
  await becomes({ status: 'paused', error: expect.stringContaining('deleted') });
  const alerts = async () => (await call(api.listNotifications)).items;
  expect(await alerts()).toMatchObject([{ kind: 'broadcast', body: expect.stringContaining('deleted') }]);
  await expect(resume()).rejects.toMatchObject({ status: 422 });
  system.advanceClock(10 * MINUTE);
  const other = await approvedTemplate(system, prepared, 'Hi {{1}}, come and see us.');
  await expect(resume({ template_id: other.id, include_tags: [] })).rejects.toThrow('only its message');
  await resume({ template_id: other.id });
  await becomes({ status: 'done', counts: { sent: 20 } });
  expect(await alerts()).toEqual([]);
  expect(received().map((messages) => messages.length)).toEqual(Array(20).fill(1));
});

test('it lists who failed, and why', async () => {
  const { call, params, people, send, becomes, received } = await prepare(many(3));
  await send();
  await becomes({ status: 'done' });
  await meta.sendStatus(received()[1][0].id, 'failed', 131026);
  expect((await call(api.listBroadcastFailures, { params })).items).toMatchObject([
    { contact_id: people[1].id, name: 'Customer 1', error: 'This person cannot be reached on WhatsApp.' },
  ]);
});

test.each([
  [503, 'any', 0],
  [503, 'send', 0],
  [502, 'any', 5],
  [502, 'send', 17],
])(
  '45 minutes of %i to %s call use up %i recipients at most, and double none',
  async (status, action, lost) => {
    const { send, read, becomes, received } = await prepare(many(40));
    meta.failNext({ status }, { times: 10_000, action });
    await send();
    await letPass(45 * MINUTE, 90_000);
    expect(await read()).toMatchObject({ status: 'sending', error: expect.stringContaining('Meta') });
    meta.clearFaults();
    await letPass(5 * MINUTE);
    await becomes({ status: 'done', error: null });
    const { failed, sent } = (await read()).counts;
    expect(failed).toBeLessThanOrEqual(lost);
    expect(sent).toBe(40 - failed);
    expect(received().flatMap((messages) => messages.length || [])).toEqual(Array(sent).fill(1));
  },
);

test('after an hour of outage it pauses until an admin resumes it', async () => {
  const { send, resume, becomes, received } = await prepare(many(8));
  meta.failNext({ status: 503 }, { times: 10_000 });
  await send();
  await letPass(62 * MINUTE, 31 * MINUTE);
  meta.clearFaults();
  await letPass(10 * MINUTE);
  await becomes({
    status: 'paused',
    error: expect.stringContaining('an hour'),
    counts: { sent: 0, failed: 0 },
  });
  await resume();
  await becomes({ status: 'done', counts: { recipients: 8, sent: 8 } });
  expect(received().flat()).toHaveLength(8);
});

test('one that would start or go on over an hour late waits for an admin', async () => {
  const scheduled = await prepare(many(1));
  const begun = await prepare(many(20));
  await scheduled.send(inMinutes(60));
  await begun.sendFirstFew();
  await stayDown(3 * DAY);
  for (const { becomes, resume, received, people } of [scheduled, begun]) {
    await becomes({ status: 'paused', error: expect.stringContaining('over an hour late') });
    expect(received().flat().length).toBeLessThan(people.length);
    await resume();
    await becomes({ status: 'done' });
    expect(received().map((messages) => messages.length)).toEqual(people.map(() => 1));
  }
});

test('a template whose text has changed does not go until an admin confirms', async () => {
  const { call, template, send, resume, becomes, received } = await prepare(many(1));
  await send(inMinutes(10));
  const body = 'Hello {{1}}, get 50% off today.';
  await call(api.updateTemplate, { params: { id: template.id }, body: { body } });
  await meta.reviewTemplate(template.providerId, 'APPROVED');
  await letPass(11 * MINUTE);
  await becomes({
    status: 'paused',
    error: expect.stringContaining('changed'),
    template_body: template.body,
  });
  expect(received().flat()).toEqual([]);
  await resume();
  await becomes({ status: 'done', template_body: body, counts: { sent: 1 } });
});

test.each(['BODY', 'HEADER'])('nor does one whose %s was edited in WhatsApp Manager', async (type) => {
  const { template, send, becomes } = await prepare(many(1));
  await send(inMinutes(10));
  const texts = { BODY: template.body, [type]: 'Get {{1}} off today.' };
  await meta.editTemplate(
    template.providerId,
    Object.entries(texts).map(([type, text]) => ({ type, text, format: 'TEXT' })),
  );
  await becomes({ status: 'paused', error: expect.stringContaining('changed') });
});

test('a message that Meta holds is not sent until Meta says so', async () => {
  const { send, read, becomes, received } = await prepare(many(7));
  meta.settings.holdTemplates = true;
  onTestFinished(() => {
    meta.settings.holdTemplates = false;
  });
  await send();
  await eventually(() => expect(received().flat()).toHaveLength(7));
  await letPass(2 * HOUR);
  expect(await read()).toMatchObject({ status: 'sending', counts: { sent: 0, failed: 0 } });
  for (const { id } of received().flat()) await meta.sendStatus(id, 'sent');
  await becomes({ status: 'done', counts: { sent: 7 } });
});

test('a refused Send now leaves a scheduled broadcast as it was', async () => {
  const { call, params, send, read } = await prepare(many(1));
  const scheduled = await send(inMinutes(10));
  await expect(send({ send_at: null, include_tags: ['nobody'] })).rejects.toThrow(/422.*Nobody/);
  expect(await read()).toEqual(scheduled);
  await call(api.cancelBroadcast, { params });
});

test('one that finds nobody at its time does not end as done', async () => {
  const { send, becomes } = await prepare([{ opted_in: false }]);
  await send(inMinutes(10));
  await letPass(10 * MINUTE);
  await becomes({ status: 'paused', error: expect.stringContaining('Nobody') });
});

test('a phone or a stand-in is never sent as a name', async () => {
  const nameless = [{ name: undefined }, { name: '+1 202 555 0142' }, { name: 'Tel. 202-555-0143' }];
  const { call, number, send, becomes } = await prepare([...nameless, { name: '李' }]);
  await meta.write(number, { name: '', userId: 'US.7000123' }, 'Hello');
  const [{ contact }] = (await call(api.listConversations)).items;
  expect(contact.name).toBe('WhatsApp customer');
  await call(api.updateContact, { params: { id: contact.id }, body: { opted_in: true, tags: ['vip'] } });
  await send({ name_fallback: 'friend' });
  await becomes({ status: 'done', counts: { sent: 5 } });
  const names = meta.callsOf('send').map(({ body }) => body.template?.components?.[0].parameters[0].text);
  expect(names.slice(-5).sort()).toEqual([...Array(4).fill('friend'), '李']);
});

test('the daily limit counts people across broadcasts, and the rest wait for room', async () => {
  const prepared = await prepare([...many(13), { tags: ['early'] }]);
  const { call, channel, number, people, template, setStanding, send, becomes, received } = prepared;
  const tier = (name) => setStanding({ whatsapp_business_manager_messaging_limit: name });
  await tier('TIER_5');
  // The first two cost the second broadcast nothing: one is counted already, and the other's window is open.
  const [counted, chatting] = people.slice(0, 13).toSorted((a, b) => a.id.localeCompare(b.id));
  await call(api.updateContact, { params: { id: counted.id }, body: { tags: ['early', 'vip'] } });
  await meta.write(number, chatting, 'Hello');
  const { id } = await call(api.createBroadcast, {
    body: { template_id: template.id, include_tags: ['early'], vars: ['you'] },
  });
  await call(api.sendBroadcast, { params: { id } });
  await becomes({ status: 'done', counts: { sent: 2 } }, id);
  const query = { channel_id: channel.id, include_tags: ['vip'] };
  expect((await call(api.countAudience, { query })).spread).toEqual({ daily_limit: 5, today: 3, days: 3 });

  const reached = () => received().filter((messages) => messages.length > 0).length;
  async function waitsAfter(count) {
    await eventually(() => expect(reached()).toBeGreaterThanOrEqual(count));
    await becomes({ status: 'sending', waits_until: expect.any(String) });
    await letPass(10 * MINUTE);
    expect(reached()).toBe(count);
  }
  await send();
  await waitsAfter(6);
  await stayDown(DAY);
  await waitsAfter(11);
  await tier('TIER_250');
  await becomes({ status: 'done', waits_until: null, counts: { sent: 13 } });
});

test('a shared number gets at most 20 a second, its other traffic included', async () => {
  const { call, channel, number, setStanding, send, becomes } = await prepare(many(45));
  const rate = async () => (await call(api.listChannels)).items[0].messages_per_second;
  await setStanding({ throughput: { level: 'HIGH' } });
  expect(await rate()).toBe(1000);
  await setStanding({ is_on_biz_app: true });
  const writers = times(10, (index) => ({ from: customer(index) }));
  await meta.postWebhook(textWebhook(number, writers, system.clock.now()));
  await send();
  await becomes({ status: 'done', counts: { sent: 45 } });

  const { rows } = await system.database.pool.query(
    'select id from messages where channel_id = $1 order by id',
    [channel.id],
  );
  const madeAt = rows.map(({ id }) => Number.parseInt(id.replace('-', '').slice(0, 12), 16));
  expect(madeAt.filter((at, index) => at - madeAt[index - 20] < 1000)).toEqual([]);
});

test('it needs an approved template, every value and somebody to send to', async () => {
  const { call, params, template, send } = await prepare([{ opted_in: false }], { vars: {} });
  await expect(send()).rejects.toThrow(/422.*value for \{\{1\}\}/);
  await call(api.updateBroadcast, { params, body: { vars: ['you'] } });
  await expect(send()).rejects.toThrow(/422.*Nobody/);
  await meta.reviewTemplate(template.providerId, 'PAUSED');
  await expect(send()).rejects.toThrow(/422.*not approved/);
  await expect(call(api.createBroadcast, { body: { template_id: template.id } })).rejects.toThrow(
    /422.*not approved/,
  );
});

test('recipients are found beyond the first thousand contacts', async () => {
  const { workspace, people, send, becomes } = await prepare(many(1));
  await system.database.pool.query(
    `insert into contacts select (jsonb_populate_record(contacts, jsonb_build_object('id', gen_random_uuid(),
       'phone', '+4915' || (100000 + n), 'phone_key', n, 'opted_in', n % 250 = 0))).*
     from contacts, generate_series(1, 2500) n where workspace_id = $1 and id = $2`,
    [workspace.id, people[0].id],
  );
  await send();
  await becomes({ status: 'done', counts: { recipients: 11, sent: 11 } });
});

test('a header’s file and a button’s value are needed, outlast the sweep of uploads, and the file goes up once', async () => {
  const team = await prepare([{ name: 'Ana' }, { name: 'Bo' }]);
  const buttons = [{ type: 'COPY_CODE', text: 'Copy' }];
  const components = [
    { type: 'HEADER', format: 'IMAGE' },
    { type: 'BUTTONS', buttons },
  ];
  const { id: template_id } = await headerTemplate(system, team, { name: 'offer', components });
  const media_id = await uploadPhoto(system, team.admin);
  const vars = { 1: '{{name}}', 'button:0': 'SAVE5' };
  await expect(team.send({ template_id, vars })).rejects.toThrow(/422 Attach the image/);
  await expect(team.send({ template_id, media_id })).rejects.toThrow(
    /422 Give a value for the button “Copy”/,
  );
  await team.call(api.updateBroadcast, { params: team.params, body: { template_id, vars, media_id } });
  await letPass(8 * DAY);

  const uploads = meta.callsOf('upload').length;
  await team.send();
  await team.becomes({ status: 'done', counts: { sent: 2 } });
  expect(team.received().flat()).toMatchObject(
    ['Ana', 'Bo'].map((name) => ({
      body: `Hello ${name}, it is ready.\n[Copy] SAVE5`,
      media: { mimeType: 'image/png' },
    })),
  );
  expect(meta.callsOf('upload')).toHaveLength(uploads + 1);
});

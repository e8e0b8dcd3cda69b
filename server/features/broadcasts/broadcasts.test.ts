import { api, HOUR, MINUTE } from '@team-inbox/contract';
import { afterAll, afterEach, expect, test } from 'vitest';
import { addContacts, approvedTemplate, eventually } from '../../../e2e/support/outreach';
import { startSystem } from '../../../e2e/support/system';

const system = await startSystem({ standins: { autoStatuses: false } });
const { meta } = system.standins;
afterEach(() => meta.clearFaults());
afterAll(() => system.close());

const many = (count) => Array.from({ length: count }, () => ({}));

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
    becomes: (expected, id = params.id) =>
      eventually(async () =>
        expect(await call(api.getBroadcast, { params: { id } })).toMatchObject(expected),
      ),
    received: () => people.map((person) => meta.received(team.number, person)),
  };
}

test('the count says who is left out and why, and the broadcast agrees', async () => {
  const fields = [{}, { opted_in: false }, { tags: ['vip', 'late'] }, { phone: null }, {}, { tags: [] }];
  const { call, channel, number, people, send, becomes, received, agent } = await prepare(fields, {
    exclude_tags: ['late'],
  });
  await meta.write(number, people[4], 'STOP');
  const query = { channel_id: channel.id, include_tags: ['vip'], exclude_tags: ['late'] };
  expect(await call(api.countAudience, { query })).toEqual({
    recipients: 1,
    left_out: { not_opted_in: 1, excluded: 1, unreachable: 1, stopped: 1 },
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
  const inMinutes = (minutes) => ({ send_at: new Date(system.clock.now() + minutes * MINUTE).toISOString() });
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
])('a broken %s stops it with the reason', async (_, spoil, reason) => {
  const prepared = await prepare(many(60));
  spoil(prepared);
  const callsBefore = meta.callsOf('send').length;
  await prepared.send();
  await prepared.becomes({ status: 'cancelled', error: expect.stringMatching(reason) });
  await system.server().context.jobs.idle();
  expect(meta.callsOf('send').length - callsBefore).toBeLessThanOrEqual(40);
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

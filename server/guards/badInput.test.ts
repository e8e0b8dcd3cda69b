// Whatever is sent to a call, the socket or a webhook, the answer is a success or a clear refusal: never a crash.
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { api, LIMITS } from '@team-inbox/contract';
import fc from 'fast-check';
import { Webhook } from 'standardwebhooks';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { startSystem } from '../../e2e/support/system';
import { furnish, pathsIn, send, valueAt, withValueAt } from './testing/furnish';
import { ODD_VALUES, oddText, oddValue, toJson, UNSTORABLE } from './testing/oddValues';
import { samplesFor } from './testing/samples';
import { connect } from './testing/socket';

const WAVE = 100;
const seed = Number(process.env.SEED ?? 7);
const system = await startSystem({ config: { logLevel: 'silent' } });
const { meta } = system.standins;
afterAll(() => system.close());

// A crash in a job or in a webhook's item is not in any answer.
const logged = vi.spyOn(system.server().context.log, 'error');
afterEach(async () => {
  await system.server().context.jobs.idle();
  const crashes = logged.mock.calls.map(([{ err }]) => String(err?.stack).slice(0, 400));
  logged.mockClear();
  expect([...new Set(crashes)]).toEqual([]);
});

/** Plain checks, since three matchers on each of 14,000 answers cost more than the answers do. */
function expectClear({ status, error }, label) {
  const isClear = /^[a-z_]+$/.test(error?.code ?? '') && error.message?.length < 1000;
  if (status >= 500 || (status >= 400 && !isClear))
    expect.soft({ status, error }, label).toBe('a clear answer');
}

/** Requests sent together share commits and trips to the database. One at a time, the test mostly waits. */
async function inWaves(items, work) {
  for (let start = 0; start < items.length; start += WAVE)
    await Promise.all(items.slice(start, start + WAVE).map((item, index) => work(item, start + index)));
}

async function sendChanged(token, { name, call, input }, path, value) {
  // A longer address is refused before any route sees it.
  const fits = path[0] === 'query' && typeof value === 'string' ? value.slice(0, 2500) : value;
  const changed = withValueAt(input, path, fits);
  const answer = await send(system, token, call, { ...changed, body: toJson(changed.body) });
  expectClear(answer, `${name} ${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`);
  return answer;
}

const fieldsOf = ({ input }) => pathsIn(input).filter((path) => path.length > 1 || path[0] === 'body');

test('every field of every call takes every odd value', async () => {
  const team = await furnish(system);
  // Signing out would end the token on which the other values are tried.
  for (const sample of samplesFor(team).filter(({ name }) => name !== 'signOut')) {
    const changes = fieldsOf(sample).flatMap((path) =>
      (path[0] === 'params' ? UNSTORABLE : ODD_VALUES).map((value) => ({ path, value })),
    );
    await inWaves(changes, async ({ path, value }) => {
      const { status } = await sendChanged(team.owner.token, sample, path, value);
      if (path[0] === 'body' && UNSTORABLE.includes(value) && valueAt(sample.input, path.slice(0, 1)))
        expect.soft([400, 422, 429], `${sample.name} ${path}`).toContain(status);
    });
    // Later samples build on this one.
    if (sample.call.method !== 'DELETE') await send(system, team.owner.token, sample.call, sample.input);
  }
});

test('random values in random fields are refused or stored, and everything can still be read', async () => {
  const team = await furnish(system);
  const samples = samplesFor(team).filter(
    ({ name, call }) => call.method !== 'DELETE' && !['switchWorkspace', 'signOut'].includes(name),
  );
  const places = samples.flatMap((sample) => fieldsOf(sample).map((path) => ({ sample, path })));
  const changes = fc.sample(fc.tuple(fc.constantFrom(...places), oddValue), { seed, numRuns: 1500 });
  await inWaves(changes, ([{ sample, path }, value]) => sendChanged(team.owner.token, sample, path, value));
  for (const { name, call, input } of samples.filter((sample) => sample.call.method === 'GET'))
    expectClear(await send(system, team.owner.token, call, input), name);
});

test('a body that is too large, is not JSON or is of another type is refused on every route', async () => {
  const { owner } = await system.createTeam();
  const writing = system.server().http.routeTable.filter(({ method }) => /POST|PATCH|DELETE/.test(method));
  const bodies = [
    ['application/json', Buffer.alloc(LIMITS.webhookBytes + 1, ' ')],
    ['application/json', '{"name": '],
    ['application/json', '{"__proto__": {"role": "owner"}}'],
    ['application/json', Buffer.from([0xff, 0xfe, 0])],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=x', '--x\r\nbroken'],
    ['text/html', '<p>'],
  ];
  for (const { method, url } of writing) {
    for (const [type, payload] of bodies) {
      const headers = { authorization: `Bearer ${owner.token}`, 'content-type': type };
      const answer = await system
        .server()
        .http.inject({ method, url: url.replace(':id', randomUUID()), headers, payload });
      expect.soft(answer.statusCode, `${url} ${type}`).toBeGreaterThanOrEqual(400);
      expectClear({ status: answer.statusCode, error: answer.json().error }, `${url} ${type}`);
    }
  }
});

test('an address of over 16 KB is refused', async () => {
  expect((await fetch(`${system.url}/conversations?q=${'é'.repeat(3000)}`)).status).toBe(431);
});

test('the socket closes on a bad frame, with the reason', async () => {
  const { agent } = await system.createTeam();
  const { token } = agent;
  const frames = [...ODD_VALUES, ...fc.sample(oddValue, { seed, numRuns: 20 })].filter(
    (one) => one !== undefined,
  );
  const refusal = /^(1008 bad_frame|1009|4401 unauthorized)$/;
  for (const value of frames) {
    for (const said of [[value], [{ token: value }], [{ token }, value], [{ token }, { type: value }]])
      expect(await (await connect(system.url, ...said.map(toJson))).closed).toMatch(refusal);

    const presence = { type: 'presence', conversation_id: value };
    const socket = await connect(system.url, ...[{ token, since: value }, presence].map(toJson), 'not JSON');
    expect(await socket.closed).toMatch(refusal);
  }
  const flood = await connect(system.url, { token }, ...Array(1000).fill({ type: 'ping' }));
  expect(await flood.closed).toBe('1008 rate_limited');
});

test('any change to any of Meta’s webhooks gets a 200, and leaves the chats readable', async () => {
  const { owner } = await system.createTeam();
  const folder = new URL('../adapters/fixtures/', import.meta.url);
  const fixtures = readdirSync(folder).map((name) => JSON.parse(readFileSync(new URL(name, folder), 'utf8')));
  const accountOf = (object) => fixtures.find((fixture) => fixture.object === object).entry[0].id;
  for (const [kind, { id, credential }] of [
    ['whatsapp', meta.addWhatsAppNumber({ id: '100000000000001', ownerId: '200000000000001' })],
    ['facebook', meta.addPage({ id: accountOf('page') })],
    ['instagram', meta.addInstagramAccount({ id: accountOf('instagram') })],
  ]) {
    await owner.call(api.connectChannel, { body: { kind, external_id: id, credential } });
  }

  const places = fixtures.flatMap((fixture) => pathsIn(fixture).map((path) => ({ fixture, path })));
  const changes = fc.sample(fc.tuple(fc.constantFrom(...places), oddValue), { seed, numRuns: 1500 });
  await inWaves(changes, async ([{ fixture, path }, value], run) => {
    // Fresh ids, or all but the first would be dropped as repeats. Files stay on the stand-in.
    const body = toJson(withValueAt(fixture, path, value))
      .replace(/"(wamid\.|m_|aWd)/g, `"$1${run}`)
      .replace(/https:\/\/[^/"]+/g, system.standins.url);
    expect
      .soft(await meta.postWebhook(Buffer.from(body)), `${path} = ${toJson(value)?.slice(0, 60)}`)
      .toBe(200);
  });
  for (const value of ODD_VALUES.filter((one) => one !== undefined))
    expect(await meta.postWebhook(Buffer.from(toJson(value)))).toBe(200);

  const { items } = await owner.call(api.listConversations, { query: { limit: 200 } });
  expect(items.length).toBeGreaterThan(5);
  for (const { id } of items) {
    for (let cursor = undefined, more = true; more; more = cursor !== null)
      cursor = (await owner.call(api.getThread, { params: { id }, query: { limit: 200, cursor } }))
        .next_cursor;
  }
});

test('a customer’s odd text and name are stored, with only what no database takes replaced', async () => {
  const { owner, number } = await system.createTeam();
  const long = ['😀'.repeat(4096), Array.from({ length: 60_000 }, (_, index) => `w${index}`).join(' ')];
  const texts = [...UNSTORABLE, ...long, ...fc.sample(oddText, { seed, numRuns: 60 })].map(
    (text) => `a ${text} z`,
  );
  for (const [index, text] of texts.entries()) {
    const phone = `+1555556${1000 + index}`;
    expect((await meta.write(number, { name: text, phone }, text)).status).toBe(200);
    const [chat] = (await owner.call(api.listConversations, { query: { q: phone } })).items;
    const { items } = await owner.call(api.listMessages, { params: { id: chat.id } });
    expect(items.map(({ body }) => body)).toEqual([text.toWellFormed().replaceAll('\0', '\ufffd')]);
  }
});

test('a signed payment report with odd values is refused or ignored', async () => {
  const { owner, workspace, outside } = await furnish(system);
  await owner.call(api.updatePaymentSettings, { body: outside.checkout });
  const data = { reference: randomUUID(), amount_cents: 500, currency: 'EUR', provider_id: 'pay_1' };
  const report = { type: 'payment.paid', data };
  for (const path of pathsIn(report)) {
    for (const value of ODD_VALUES) {
      const [payload, now] = [toJson(withValueAt(report, path, value)), new Date()];
      const headers = {
        'content-type': 'application/json',
        'webhook-id': 'msg_1',
        'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
        'webhook-signature': new Webhook(outside.checkout.webhook_secret).sign('msg_1', now, payload),
      };
      const url = `/webhooks/payments/${workspace.id}`;
      const answer = await system.server().http.inject({ method: 'POST', url, headers, payload });
      expect.soft([200, 404, 413, 422], String(path)).toContain(answer.statusCode);
    }
  }
});

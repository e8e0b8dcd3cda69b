// Two processes on one PostgreSQL and one files folder, each called directly.
import { api, MINUTE } from '@team-inbox/contract';
import { expect, test, vi } from 'vitest';
import { uploadForm } from '../../server/guards/testing/furnish';
import { customer, times } from '../../server/testing/shop';
import { addContacts } from '../support/outreach';
import { callerFor } from '../support/person';
import { postgresPrograms, startPostgres } from './ownPostgres';
import { startSite } from './site';

const onPostgres = test.skipIf(!postgresPrograms);
const limits = { timeout: 4 * MINUTE };
const startPair = async (agents) =>
  startSite({ databaseUrl: (await startPostgres()).url, processes: 2, agents });

onPostgres('case 3: 120 chats at once on two servers give 12 agents exactly 10 each', limits, async () => {
  const { front, servers, meta, number, agents } = await startPair(12);
  await Promise.all(times(120, (index) => meta.write(number, customer(index), 'Hello')));
  await meta.settled();
  for (const { port } of servers) expect(front.webhooksTo.get(port)).toBeGreaterThan(30);
  const counts = await Promise.all(agents.map((agent) => agent.call(api.countConversations)));
  expect(counts.map(({ mine }) => mine)).toEqual(times(12, () => 10));
});

onPostgres('files and the limits on signing in are shared', limits, async () => {
  const { servers, owner, mailbox } = await startPair(0);
  const [one, other] = servers;
  const headers = { authorization: `Bearer ${owner.token}` };
  const upload = await fetch(`${one.url}/media`, { method: 'POST', headers, body: uploadForm('Price list') });
  const link = await callerFor(one.url, owner.token)(api.mediaLink, { params: await upload.json() });
  expect(await (await fetch(other.url + link.url)).text()).toBe('Price list');

  const email = 'maya@example.com';
  const outcomes = async (count, call, body) => {
    const attempt = (index) =>
      callerFor(servers[index % 2].url)(call, { body }).then(
        () => 'ok',
        ({ code }) => code,
      );
    return (await Promise.all(times(count, attempt))).sort();
  };
  await outcomes(1, api.requestCode, { email });
  const code = await mailbox.latestCode(email);
  const wrong = code === '000000' ? '000001' : '000000';
  expect(await outcomes(12, api.verifyCode, { email, code: wrong })).toEqual([
    ...times(7, () => 'expired_code'),
    ...times(5, () => 'wrong_code'),
  ]);
  expect(await outcomes(2, api.verifyCode, { email, code })).toEqual(['expired_code', 'expired_code']);
  expect(await outcomes(20, api.requestCode, { email })).toEqual([
    ...times(9, () => 'ok'),
    ...times(11, () => 'rate_limited'),
  ]);
});

onPostgres('a broadcast goes once to each person, though a server is killed midway', limits, async () => {
  const { servers, owner, meta, number, skipTime } = await startPair(0);
  const people = times(180, customer);
  await addContacts({ admin: owner }, people);
  await meta.reviewTemplate(
    meta.addTemplate(number, { name: 'sale', body: 'Our sale is on.' }).id,
    'APPROVED',
  );
  const template = await vi.waitUntil(async () => (await owner.call(api.listTemplates)).items[0], 30_000);
  const draft = { template_id: template.id, include_tags: ['vip'] };
  const params = { id: (await owner.call(api.createBroadcast, { body: draft })).id };
  await owner.call(api.sendBroadcast, { params, body: {} });

  const calls = () => meta.callsOf('send').length;
  await vi.waitUntil(() => calls() >= 50, { timeout: 60_000, interval: 1 });
  await servers[0].stop('SIGKILL');
  expect(calls(), 'still under way').toBeLessThan(people.length);

  const counts = await vi.waitFor(
    async () => {
      skipTime(MINUTE / 2);
      const { status, counts } = await owner.call(api.getBroadcast, { params });
      expect([status, counts.delivered + counts.failed]).toEqual(['done', people.length]);
      return counts;
    },
    { timeout: 90_000, interval: 500 },
  );
  await meta.settled();
  const missed = people.filter((person) => meta.received(number, person).length === 0);
  expect(people.filter((person) => meta.received(number, person).length > 1)).toEqual([]);
  const { failed, delivered } = (await owner.call(api.getBroadcast, { params })).counts;
  expect([counts.recipients, failed, delivered]).toEqual([180, missed.length, 180 - missed.length]);
  // Only a send that a kill cut short may be missing, and it says so.
  expect(missed.length).toBeLessThanOrEqual(20);
  for (const { phone } of missed) {
    const [contact] = (await owner.call(api.listContacts, { query: { q: phone } })).items;
    const [chat] = (await owner.call(api.listContactConversations, { params: contact })).items;
    const { items } = await owner.call(api.listMessages, { params: chat });
    expect(items).toMatchObject([{ status: 'failed', meta: { failure: 'uncertain' } }]);
  }
});

import { api, isWindowOpen } from '@team-inbox/contract';
import { afterAll, expect, test } from 'vitest';
import { startSystem } from '../../e2e/support/system';
import { HISTORY_MS } from './sampleHistory';
import { seedSampleTeam } from './sampleTeam';

const system = await startSystem({ startsAt: Date.now() - HISTORY_MS });
afterAll(() => system.close());

test('the sample team has chats of every sort, a fortnight of history, and a number left to connect', async () => {
  const { people, spareNumber } = await seedSampleTeam(system);
  await system.server().context.jobs.idle();
  const { call } = await system.signIn(people[0].email);
  const { items: chats } = await call(api.listConversations, { query: {} });
  const theo = chats.find(({ contact }) => contact.name === 'Théo Marchand');
  const { items: messages } = await call(api.listMessages, { params: { id: theo.id }, query: {} });

  expect(chats).toHaveLength(22);
  expect(chats.filter((chat) => chat.urgent)).toHaveLength(1);
  expect(chats.filter((chat) => chat.department_id)).toHaveLength(2);
  expect((await call(api.listConversations, { query: { snoozed: true } })).items).toHaveLength(1);
  expect(new Set(chats.map((chat) => chat.channel_id)).size).toBe(4);
  expect(chats.filter((chat) => !chat.assignee_id)).toHaveLength(7);
  expect(chats.filter((chat) => chat.is_group)).toHaveLength(1);
  expect(chats.filter((chat) => !isWindowOpen(chat.last_inbound_at, Date.now()))).toHaveLength(1);
  expect(messages).toMatchObject([
    { direction: 'in' },
    { direction: 'out', status: 'read' },
    { meta: { files: [{ state: 'ready' }] } },
    { direction: 'in' },
  ]);
  const names = (await call(api.listContacts, { query: { limit: 200 } })).items.map(({ name }) => name);
  expect(names).toEqual([...new Set(names)]);
  expect((await call(api.listTemplates, { query: {} })).items).toHaveLength(6);
  const body = { external_id: spareNumber.id, credential: spareNumber.credential };
  expect(await call(api.connectChannel, { body })).toMatchObject({ status: 'connected' });

  const since = new Date(Date.now() - HISTORY_MS).toISOString();
  const rowsBy = async (by) => (await call(api.getReport, { query: { since, by } })).rows;
  expect(
    (await rowsBy('day')).filter(({ waits, replied }) => replied > waits / 2).length,
  ).toBeGreaterThanOrEqual(14);
  expect(await rowsBy('department')).toHaveLength(3);
  await call(api.updateRouting, { body: { enabled: true } });
  await expect
    .poll(async () => (await call(api.listConversations, { query: { queued: true } })).items)
    .toEqual([]);
});

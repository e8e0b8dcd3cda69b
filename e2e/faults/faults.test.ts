// Nothing is lost or sent twice when servers, the database, the network and the provider fail under load.
// `npm run faults` sets KILLS for the long run. SEED changes the choices, though not the timing.
import { setTimeout as sleep } from 'node:timers/promises';
import { api, MINUTE } from '@team-inbox/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connect } from '../../server/guards/testing/socket';
import { createTestDatabase } from '../../server/testing/databases';
import { callerFor } from '../support/person';
import { startLoad } from './load';
import { postgresPrograms, startPostgres } from './ownPostgres';
import { SEED, startSite } from './site';

const killsEach = Math.ceil(Number(process.env.KILLS ?? 2) / 2);
const isLong = killsEach > 1;
const limits = { timeout: (4 + killsEach) * MINUTE };
const PAUSE_MS = isLong ? 200 : 100;
const THROTTLED = { code: 130429 };

async function unsettle({ meta, front, random }) {
  meta.failNext('drop');
  meta.failNext(THROTTLED);
  await sleep(300 + random() * 700);
  front.cutSockets();
  await sleep(500 + random() * 1000);
}

/** Resolves once the provider is sitting on a send. */
async function hangOneSend({ meta }) {
  meta.clearFaults();
  meta.failNext('hang');
  const sends = meta.callsOf('send').length;
  await vi.waitUntil(() => meta.callsOf('send').length > sends, 90_000);
}

const report = (name, totals) => isLong && console.log(name, { seed: SEED, kills: killsEach, ...totals });

test('one server on the embedded database is killed and stopped under load', limits, async () => {
  const home = await createTestDatabase('embedded');
  onTestFinished(() => home.drop());
  const site = await startSite({ dataDir: home.dataDir });
  const [server] = site.servers;
  const finishAndCheck = await startLoad(site, PAUSE_MS);

  await unsettle(site);
  // The long run waits out the provider's silence, which the drain must outlast.
  if (isLong) await hangOneSend(site);
  expect(await server.stop('SIGTERM')).toBe(0);
  await server.start();
  for (let kill = 0; kill < killsEach; kill += 1) {
    await unsettle(site);
    if (kill % 5 === 0) await hangOneSend(site);
    await server.stop('SIGKILL');
    site.skipTime(MINUTE);
    await server.start();
  }
  report('embedded', await finishAndCheck());
});

test.skipIf(!postgresPrograms)(
  'two servers on one PostgreSQL act as one, whichever fails',
  limits,
  async () => {
    const postgres = await startPostgres();
    const site = await startSite({ databaseUrl: postgres.url, processes: 2 });
    const { servers, owner } = site;
    const finishAndCheck = await startLoad(site, PAUSE_MS);

    for (let kill = 0; kill < killsEach; kill += 1) {
      const server = servers[kill % 2];
      await unsettle(site);
      if (kill % 5 === 1) await hangOneSend(site);
      await server.stop('SIGKILL');
      await server.start();
      if (kill % 5 === 0) await postgres.restart(kill % 2 ? 'fast' : 'immediate');
    }
    await unsettle(site);
    expect(await servers[0].stop('SIGTERM')).toBe(0);
    report('postgres', await finishAndCheck());

    await servers[0].start();
    const [leaver] = site.agents;
    const sockets = await Promise.all(servers.map(({ url }) => connect(url, { token: leaver.token })));
    await vi.waitUntil(() => sockets.every(({ frames }) => frames.length > 0), 30_000);
    for (const [index, { url }] of servers.entries()) {
      await callerFor(url, owner.token)(api.renameWorkspace, { body: { name: `Shop ${index}` } });
      await vi.waitUntil(() => JSON.stringify(sockets[1 - index].frames).includes(`Shop ${index}`), 30_000);
    }
    await owner.call(api.removeMember, { params: { id: leaver.id } });
    for (const [index, { url }] of servers.entries()) {
      expect(await sockets[index].closed).toBe('4401 member_removed');
      await expect(callerFor(url, leaver.token)(api.me)).rejects.toMatchObject({ code: 'member_removed' });
    }
  },
);

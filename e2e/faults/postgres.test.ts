// Nothing is lost or sent twice when two servers, their database, the network and the provider fail under load.
import { api, MINUTE } from '@team-inbox/contract';
import { expect, test, vi } from 'vitest';
import { connect } from '../../server/guards/testing/socket';
import { callerFor } from '../support/person';
import { startLoad } from './load';
import { hangOneSend, killsEach, limits, PAUSE_MS, report, unsettle } from './mischief';
import { postgresPrograms, startPostgres } from './ownPostgres';
import { killDuringRemoval } from './removal';
import { startSite } from './site';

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

    const [logBefore, downAt] = [site.log().length, performance.now()];
    await postgres.stop('fast');
    const health = () => callerFor(servers[1].url)(api.health);
    await expect(health()).rejects.toMatchObject({ status: 503, code: 'database_down' });
    for (let tries = 0; tries < 50; tries += 1)
      await expect(callerFor(servers[1].url, owner.token)(api.listConversations)).rejects.toMatchObject({
        status: 500,
      });
    const refusals =
      site
        .log()
        .slice(logBefore)
        .match(/^.*ECONNREFUSED.*$/gm) ?? [];
    // One warning and one error for each minute begun.
    expect(refusals.length).toBeLessThanOrEqual(2 * Math.ceil((performance.now() - downAt) / MINUTE));
    await expect.poll(site.log).toContain('ECONNREFUSED');
    await postgres.start();
    await vi.waitFor(health, 30_000);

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
    await killDuringRemoval(site);
  },
);

// Nothing is lost or sent twice when the one server, the network and the provider fail under load.
import { MINUTE } from '@team-inbox/contract';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../server/testing/databases';
import { startLoad } from './load';
import { hangOneSend, isLong, killsEach, limits, PAUSE_MS, report, unsettle } from './mischief';
import { killDuringRemoval } from './removal';
import { startSite } from './site';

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
  await killDuringRemoval(site);
});

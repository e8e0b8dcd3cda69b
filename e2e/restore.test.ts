import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { api, DAY, MINUTE } from '@team-inbox/contract';
import { expect, onTestFinished, test } from 'vitest';
import { backUp } from '../server/cli/backup/backup';
import { restore } from '../server/cli/backup/restore';
import { createTestDatabase } from '../server/testing/databases';
import { callerFor } from './support/person';
import { startSystem } from './support/system';

const maya = { name: 'Maya', phone: '+15555550101' };

test('a restored team carries on, its clients reload, and nothing that was waiting goes out again', async () => {
  const oldHome = await createTestDatabase();
  const old = await startSystem({ home: oldHome });
  onTestFinished(() => old.close());
  // In the past, so that a scheduled time passes between the backup and the restore.
  old.advanceClock(-10 * MINUTE);
  const { owner, number } = await old.createTeam();
  await old.standins.meta.write(number, maya, 'Is it in stock?');
  const params = { id: (await owner.call(api.listConversations)).items[0].id };
  const send = (call, body, sendIn = 0) =>
    call(api.sendMessage, {
      params,
      body: {
        client_id: randomUUID(),
        body,
        send_at: sendIn ? new Date(old.clock.now() + sendIn).toISOString() : null,
      },
    });

  await old.server().context.jobs.stop();
  await send(owner.call, 'waiting');
  await send(owner.call, 'due since', 2 * MINUTE);
  await send(owner.call, 'tomorrow', DAY);
  const { cursor } = await owner.call(api.changes);
  await old.stopServer();
  await old.database.close();

  const backup = join(oldHome.dataDir, 'backup');
  await backUp({ DATA_DIR: oldHome.dataDir }, backup);
  const home = await createTestDatabase(process.env.TEST_DATABASE_URL ? 'postgres' : 'embedded');
  await restore({ DATA_DIR: home.dataDir, DATABASE_URL: home.url }, backup);
  const restored = await startSystem({ home, standins: { enforceWindow: false } });
  onTestFinished(() => restored.close());
  restored.standins.meta.addWhatsAppNumber(number);
  const call = callerFor(restored.url, owner.token);

  expect(await call(api.changes, { query: { since: cursor } })).toMatchObject({ reload: true });
  await restored.server().context.jobs.idle();
  restored.advanceClock(3 * MINUTE);
  await send(call, 'after the restore');
  const states = async () =>
    Object.fromEntries(
      (await call(api.listMessages, { params })).items.map(({ body, status, meta }) => [
        body,
        meta.failure ?? status,
      ]),
    );
  await expect
    .poll(states)
    .toMatchObject({ waiting: 'uncertain', 'due since': 'uncertain', tomorrow: 'scheduled' });
  const sent = () => restored.standins.meta.received(number, maya).map(({ body }) => body);
  await expect.poll(sent).toEqual(['after the restore']);
});

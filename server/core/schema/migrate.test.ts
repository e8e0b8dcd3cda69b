import { createHash, randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../testing/databases';
import { onOneConnection } from '../database/transaction';
import { applyMigrations, migrate, SCHEMA_VERSION } from './migrate';

test('a database newer than the program is refused', async () => {
  const home = await createTestDatabase();
  onTestFinished(() => home.drop());
  const { pool } = await home.open();
  await migrate(pool);
  await migrate(pool);
  await pool.query('insert into schema_versions values ($1)', [SCHEMA_VERSION + 1]);
  await expect(migrate(pool)).rejects.toThrow(/knows only version \d+\. Upgrade Team Inbox/);
});

test('a stop from version 1 is kept under its number', async () => {
  const home = await createTestDatabase();
  onTestFinished(() => home.drop());
  const { pool } = await home.open();
  await onOneConnection(pool, (client) => applyMigrations(client, 1));
  const id = randomUUID();
  await pool.query(`insert into workspaces values ($1, 'Shop', $1, '{}', now())`, [id]);
  await pool.query(
    `insert into contacts values ($1, 1, $1, 'Ana', true, '+5531995550123', null, false, '{}', null, '{}',
      true, true, now(), now(), '+553195550123', 'ana', '')`,
    [id],
  );
  await migrate(pool);
  expect((await pool.query('select id, stopped from marketing_choices')).rows).toEqual([
    { id: createHash('sha256').update(`${id} +553195550123`).digest('hex'), stopped: true },
  ]);
});

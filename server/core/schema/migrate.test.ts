import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../testing/databases';
import { migrate, SCHEMA_VERSION } from './migrate';

test('a database newer than the program is refused', async () => {
  const home = await createTestDatabase();
  onTestFinished(() => home.drop());
  const { pool } = await home.open();
  await migrate(pool);
  await migrate(pool);
  await pool.query('insert into schema_versions values ($1)', [SCHEMA_VERSION + 1]);
  await expect(migrate(pool)).rejects.toThrow(/knows only version \d+\. Upgrade Team Inbox/);
});

import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startSystem } from '../../../e2e/support/system';
import { Reader, sql } from '../../core/database/reader';
import { customer, openShop } from '../../testing/shop';
import { readListedChats } from './listedChats';

const system = await startSystem();
afterAll(() => system.close());

test('a listed chat has the same times whatever the session’s time zone', async () => {
  const shop = await openShop(system);
  const chat = await shop.write(customer(1));
  const client = await system.database.pool.connect();
  onTestFinished(() => client.query('rollback').finally(() => client.release()));
  await client.query(`begin; set local timezone = 'Asia/Kolkata'`);
  expect(await readListedChats(new Reader(client), sql`id = ${chat.id}`)).toEqual([chat]);
});

import fc from 'fast-check';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../testing/databases';
import { binaryRows, readRowLayouts } from './binaryRows';
import { Reader, sql } from './reader';

const home = await createTestDatabase();
afterAll(() => home.drop());
const { pool } = await home.open();
const db = new Reader(pool);
await pool.query(`create table sample (id uuid, gone text, name text, is_on boolean, rank smallint, count int,
  seq bigint, at timestamptz, meta jsonb, tags text[], ids uuid[], search tsvector); alter table sample drop gone`);
const { sample } = await readRowLayouts(db);
const readBack = (rows, derived) =>
  db.rows(sql`select * from unnest(${binaryRows(sample, rows, derived)}::sample[])`);

test('every kind of value reads back as it was written', async () => {
  const text = fc.string({ unit: 'binary', size: 'medium' }).filter((chars) => !chars.includes('\0'));
  const values = {
    id: fc.uuid(),
    name: text,
    is_on: fc.boolean(),
    rank: fc.integer({ min: -32_768, max: 32_767 }),
    count: fc.integer(),
    seq: fc.maxSafeInteger(),
    at: fc
      .date({ min: new Date('1000'), max: new Date('9999'), noInvalidDate: true })
      .map((date) => date.toISOString()),
    meta: fc.record({ text, list: fc.array(fc.integer()) }),
    tags: fc.array(text),
    ids: fc.array(fc.uuid()),
    search: fc.constant(null),
  };
  const row = fc.record(
    Object.fromEntries(Object.entries(values).map(([name, value]) => [name, fc.option(value)])),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(row), async (rows) => void expect(await readBack(rows)).toEqual(rows)),
    { seed: 17, numRuns: 40 },
  );
});

test('search words are stored once each, as their literal would be', async () => {
  const literals = ['pear  apple pear 李 apples', ''];
  const stored = await readBack(
    literals.map((name) => ({ name })),
    { search: ({ name }) => name },
  );
  expect(stored).toMatchObject(await db.rows(sql`select unnest(${literals}::text[])::tsvector as search`));
});

test.each([
  { id: 'not an id' },
  { at: 'soon' },
  { count: 2 ** 31 },
  { count: 0.5 },
  { seq: 2 ** 64 },
  { is_on: 'true' },
  { id: `${crypto.randomUUID()}:x` },
  { id: 'x'.repeat(36) },
  { name: 'a\0b' },
])('a value that its column cannot hold is refused: %j', async (row) => {
  await expect(async () => readBack([row])).rejects.toThrow();
});

test('tables are found in a schema whose name has capitals', async () => {
  const client = await pool.connect();
  onTestFinished(() => client.query('rollback').then(() => client.release()));
  await client.query(
    'begin; create schema "TeamInbox"; set local search_path = "TeamInbox"; create table other (id uuid)',
  );
  expect(Object.keys(await readRowLayouts(new Reader(client)))).toEqual(['other']);
});

import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase, type TestDatabase, testDatabaseKind } from '../../testing/databases';
import { openDatabase } from './open';
import { analyzeGrownTable, filePendingEntries } from './postgresUpkeep';
import { Reader, SKIP_DISK_SYNC, sql } from './reader';
import type { Database } from './types';

let home: TestDatabase;
let database: Database;
const one = async (text, values?) => (await database.pool.query(text, values)).rows[0];

beforeAll(async () => {
  home = await createTestDatabase();
  database = await home.open();
});
afterAll(() => home.drop());

test('times come back in toISOString form and big integers as numbers', async () => {
  for (const time of ['2027-01-06T07:08:51.000Z', '2027-01-06T07:08:51.120Z', '1999-12-31T23:59:59.007Z']) {
    expect(await one('select $1::timestamptz as time', [time])).toEqual({ time });
  }
  expect(
    await one(`select '2027-01-06 09:00:00.123456+02'::timestamptz as time, (2^52)::int8 as big`),
  ).toEqual({
    time: '2027-01-06T07:00:00.123Z',
    big: 2 ** 52,
  });
  expect(await one(`select current_setting('timezone') as zone, current_setting('jit') as jit`)).toEqual({
    zone: 'UTC',
    jit: 'off',
  });
});

test('a failed statement disturbs neither prepared statements nor later answers', async () => {
  const divide = (by) => ({ name: 'divide', text: 'select 6 / $1::int as result', values: [by] });
  for (let round = 0; round < 3; round++) {
    await expect(database.pool.query(divide(0))).rejects.toMatchObject({ code: '22012' });
    expect(await one(divide(2))).toEqual({ result: 3 });
  }
  const client = await database.pool.connect();
  await client.query('begin');
  await expect(client.query(divide(0))).rejects.toMatchObject({ code: '22012' });
  await expect(client.query('select nonsense')).rejects.toMatchObject({ code: '25P02' });
  await client.query('rollback');
  expect((await client.query(divide(3))).rows).toEqual([{ result: 2 }]);
  client.release();
});

test('a connection dropped inside a transaction commits nothing', async () => {
  await one('create table dropped (id int)');
  const client = await database.pool.connect();
  await client.query('begin; insert into dropped values (1)');
  client.release(true);
  expect(await one('select count(*) from dropped')).toEqual({ count: 0 });
});

test('a value nested past the stack fails only its own query', async () => {
  await expect(one(`select (repeat('[', 1000000) || repeat(']', 1000000))::jsonb`)).rejects.toThrow(/stack/);
  expect(await one('select 1 as next')).toEqual({ next: 1 });
});

test('large values pass both ways', async () => {
  const text = 'aé😀'.repeat(1_000_000);
  expect((await one('select $1::text as text', [text])).text === text).toBe(true);
});

test('a table that has grown is analyzed once', async () => {
  await one('create table grown as select generate_series(1, 20000) as id');
  await vi.waitFor(
    async () =>
      expect(await one(`select reltuples from pg_class where relname = 'grown'`)).toEqual({
        reltuples: 20000,
      }),
    20_000,
  );
  expect(await analyzeGrownTable(database.pool)).toBe(false);
});

test('a losable statement, even a failed one, leaves later commits durable', async () => {
  const client = await database.pool.connect();
  onTestFinished(() => client.release());
  const db = new Reader(client);
  const setting = sql`current_setting('synchronous_commit') as waits`;
  const divide = (by) =>
    db.row(sql`select ${setting}, 1 / (n * ${by}::int) from generate_series(1, 2) n where ${SKIP_DISK_SYNC}`);
  expect(await divide(1)).toMatchObject({ waits: 'off' });
  expect(await db.row(sql`select ${setting}`)).toEqual({ waits: 'on' });
  await expect(divide(0)).rejects.toMatchObject({ code: '22012' });
  expect(await db.row(sql`select ${setting}`)).toEqual({ waits: 'on' });
});

test('upkeep passes over another role’s tables, and partitioned indexes', async () => {
  const client = await database.pool.connect();
  onTestFinished(() => client.query('rollback').finally(() => client.release()));
  const role = `upkeep_${randomUUID().slice(0, 8)}`;
  await client.query(`begin; create role ${role}; grant create on schema public to ${role};
    create table theirs as select array[n] as words from generate_series(1, 20000) n;
    create table their_notes (words int[]); create index on their_notes using gin (words);
    set local role ${role};
    create table parted (words int[]) partition by list (words); create index on parted using gin (words);
    create table ours (words int[]); create index our_words on ours using gin (words);
    insert into ours values ('{1}')`);
  expect(await analyzeGrownTable(client)).toBe(false);
  await filePendingEntries(client);
  expect((await client.query(`select gin_clean_pending_list('our_words') as pages`)).rows).toEqual([
    { pages: 0 },
  ]);
});

test('rows are there after closing and opening', async () => {
  await one(`create table kept as select 'yes' as answer`);
  await database.close();
  database = await home.open();
  expect(await one('select answer from kept')).toEqual({ answer: 'yes' });
});

test.runIf(testDatabaseKind === 'postgres')(
  'queries and notices resume after every connection is cut',
  async () => {
    const notices = [];
    const onGap = vi.fn();
    await database.listen('Changes', (payload) => notices.push(payload), onGap);
    const held = await database.pool.connect();
    await one(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
             where datname = current_database() and pid <> pg_backend_pid()`);
    await expect(held.query('select 1')).rejects.toThrow();
    held.release();

    await vi.waitFor(() => expect(onGap).toHaveBeenCalledOnce(), 20_000);
    await one(`select pg_notify('Changes', 'after')`);
    await vi.waitFor(() => expect(notices).toEqual(['after']), 20_000);
  },
);

test.runIf(testDatabaseKind === 'postgres')(
  'options in the address add to the session’s settings',
  async () => {
    const url = `${home.url}?options=${encodeURIComponent('-c work_mem=9MB -c timezone=Asia/Kolkata')}`;
    const other = await openDatabase({ ...home, url });
    onTestFinished(() => other.close());
    const { rows } = await other.pool.query(
      `select current_setting('work_mem') as memory, current_setting('timezone') as zone`,
    );
    expect(rows).toEqual([{ memory: '9MB', zone: 'UTC' }]);
  },
);

import { mkdir, mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { Bus } from '../../core/bus';
import { lockFolder } from '../../core/database/embeddedLock';
import { embeddedFolder } from '../../core/database/open';
import { migrate } from '../../core/schema/migrate';
import { createTestDatabase, type TestDatabase, testDatabaseKind } from '../../testing/databases';
import { withDatabase } from '../storage';
import { backUp } from './backup';
import { listTables, manifestPath, tablePath } from './format';
import { restore } from './restore';

const ID = '00000000-0000-4000-8000-000000000001';
const ODD_TEXT = 'a,"b" \\ (c) {d}\n\t\u2028é😀 \'NULL\' ';
const MESSAGES = 9000;
const REWRITTEN = ['event_log', 'sessions', 'devices', 'sign_in_codes', 'restore_gaps'];

const SAMPLES = {
  uuid: `'${ID}'`,
  text: '$1::text',
  'text[]': `array[$1::text, '', null]`,
  'uuid[]': `array['${ID}'::uuid]`,
  jsonb: `jsonb_build_object('text', $1::text, 'none', null)`,
  tsvector: `array_to_tsvector(array[$1::text])`,
  boolean: 'true',
  'timestamp with time zone': `'2027-01-06 07:08:09.123456+02'`,
};

/** One row in every table, whatever tables there are, all with one id so that their foreign keys hold. */
async function fillEveryTable(pool) {
  const { rows: tables } = await pool.query(`
    select relname as name, json_object_agg(attname, atttypid::regtype) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped
    where relkind = 'r' and relnamespace = 'public'::regnamespace and relname <> 'schema_versions'
      and attidentity = '' and attgenerated = '' and (relname, attname) <> ('assignments', 'contact_id')
    group by relname`);
  const inserts = tables.map(({ name, columns }) => {
    const values = Object.values(columns).map((type) => SAMPLES[type] ?? '7');
    return `${name}_row as (insert into ${name} ("${Object.keys(columns).join('","')}") values (${values}))`;
  });
  await pool.query(`with ${inserts} select 1`, [ODD_TEXT]);
  await pool.query(`
    insert into messages select (json_populate_record(m, json_build_object(
      'id', gen_random_uuid(), 'client_id', null, 'external_id', null, 'body', repeat('é😀', n % 200)))).*
    from messages m, generate_series(2, ${MESSAGES}) n`);
}

const storageOf = ({ dataDir, url }) => ({ DATA_DIR: dataDir, DATABASE_URL: url });
const rowsOf = (home, text) =>
  withDatabase(storageOf(home), async ({ pool }) => (await pool.query(text)).rows);

/** Every row but what a restore changes on purpose, with the keys and indexes. */
function contentsOf(home) {
  return withDatabase(storageOf(home), async ({ pool }) => {
    const read = async (text) => (await pool.query({ text, rowMode: 'array' })).rows.flat().sort();
    const contents = {
      indexes: await read(`select indexdef from pg_indexes where schemaname = 'public'`),
      keys: await read(`select conname || pg_get_constraintdef(oid) from pg_constraint where contype = 'f'`),
    };
    for (const { name } of await listTables(pool)) {
      const row = name === 'workspaces' ? `to_jsonb(t.*) - 'seq'` : 'to_jsonb(t.*)';
      const own = name === 'jobs' ? `where kind <> 'tell_server_news'` : '';
      if (!REWRITTEN.includes(name))
        contents[name] = await read(`select md5((${row})::text) from ${name} t ${own}`);
    }
    return contents;
  });
}

let source: TestDatabase;
let scratch: string;
let backup: string;

async function newTarget(kind?) {
  const target = await createTestDatabase(kind);
  onTestFinished(() => target.drop());
  return target;
}

beforeAll(async () => {
  // Always embedded, so that the PostgreSQL run of these tests is a team moving up.
  source = await createTestDatabase('embedded');
  await withDatabase(storageOf(source), ({ pool }) => migrate(pool).then(() => fillEveryTable(pool)));
  await mkdir(join(source.dataDir, 'files', ID), { recursive: true });
  await writeFile(join(source.dataDir, 'files', ID, 'photo'), 'pixels');
  await writeFile(join(source.dataDir, 'files', ID, 'upload.part'), 'half');
  scratch = await mkdtemp(join(tmpdir(), 'team-inbox-backup-'));
  backup = join(scratch, 'first');
  await backUp(storageOf(source), backup);
});

afterAll(async () => {
  await source.drop();
  await rm(scratch, { recursive: true });
});

test('every row, key, index and file comes back, also after a second round', async () => {
  const original = await contentsOf(source);
  expect(original.messages).toHaveLength(MESSAGES);
  const target = await newTarget();
  expect(await restore(storageOf(target), backup)).toMatchObject({ files: 1 });
  expect(await contentsOf(target)).toEqual(original);

  const back = await newTarget('embedded');
  await backUp(storageOf(target), join(scratch, 'second'));
  await restore(storageOf(back), join(scratch, 'second'));
  expect(await contentsOf(back)).toEqual(original);
  expect(await readFile(join(back.dataDir, 'files', ID, 'photo'), 'utf8')).toBe('pixels');
});

test('numbering carries on above anything seen before, with an empty event log', async () => {
  const target = await newTarget();
  const signIn = `insert into users (id, email) values ('${ID}', 'early@example.com')`;
  await withDatabase(storageOf(target), ({ pool }) => migrate(pool).then(() => pool.query(signIn)));
  await restore(storageOf(target), backup);
  const [after] = await rowsOf(
    target,
    `select seq, (select count(*) from event_log) as events, nextval('jobs_id_seq') as job from workspaces`,
  );
  // The restore's own job took the second number.
  expect(after).toMatchObject({ events: 0, job: 3 });
  expect(after.seq).toBeGreaterThan(1e15);
  expect(Number.isSafeInteger(after.seq)).toBe(true);
});

test('a target that holds data is refused', async () => {
  await expect(restore(storageOf(source), backup)).rejects.toThrow('The target already holds data');
  const foreign = await newTarget();
  await rowsOf(foreign, 'create table someone_elses (id int)');
  await expect(restore(storageOf(foreign), backup)).rejects.toThrow('The target already holds data');
});

test.runIf(testDatabaseKind === 'postgres')(
  'a database that was moved to PostgreSQL refuses to start',
  async () => {
    const [old, postgres] = [await newTarget('embedded'), await newTarget()];
    const move = () => restore({ DATA_DIR: old.dataDir, DATABASE_URL: postgres.url }, backup);
    const unlock = await lockFolder(embeddedFolder(old.dataDir));
    await expect(move()).rejects.toThrow('Another Team Inbox process is using');
    await unlock();
    const running = await postgres.open();
    await new Bus(running).start();
    await expect(move()).rejects.toThrow('A Team Inbox server is using that database');
    await running.close();

    await move();
    await expect(rowsOf(old, 'select 1')).rejects.toThrow('was moved to PostgreSQL');
    await expect(backUp(storageOf(old), join(scratch, 'stale'))).rejects.toThrow('was moved to PostgreSQL');
  },
);

test('a damaged, newer or unfinished backup is refused, and leaves the target empty', async () => {
  const damaged = join(scratch, 'damaged');
  const manifest = await backUp(storageOf(source), damaged);
  const target = await newTarget();
  const attempt = () => restore(storageOf(target), damaged);

  await truncate(tablePath(damaged, 'messages'), 5000);
  await expect(attempt()).rejects.toThrow('Cannot load the table messages');
  await rm(join(damaged, 'files', ID, 'photo'));
  await expect(attempt()).rejects.toThrow('only 0 of its 1 files');
  await writeFile(manifestPath(damaged), JSON.stringify({ ...manifest, schema_version: 999 }));
  await expect(attempt()).rejects.toThrow('from a newer Team Inbox');
  await rm(manifestPath(damaged));
  await expect(attempt()).rejects.toThrow('not a finished backup');
  expect(await rowsOf(target, `select from pg_tables where schemaname = 'public'`)).toEqual([]);
});

test('a backup never overwrites another, and never passes off a missing database as empty', async () => {
  await expect(backUp(storageOf(source), backup)).rejects.toThrow('is not empty');
  const nowhere = join(scratch, 'nowhere');
  await expect(backUp({ DATA_DIR: nowhere }, nowhere)).rejects.toThrow('There is no database in');
  await expect(backUp(storageOf(await newTarget()), nowhere)).rejects.toThrow('holds no Team Inbox data');
});

test('a backup gives up rather than take the memory that its running server needs', async () => {
  const storage = { DATA_DIR: join(scratch, 'running') };
  await mkdir(embeddedFolder(storage.DATA_DIR), { recursive: true });
  onTestFinished(await lockFolder(embeddedFolder(storage.DATA_DIR)));
  vi.spyOn(process, 'constrainedMemory').mockReturnValueOnce(2 ** 28);
  await expect(backUp(storage, join(scratch, 'cramped'))).rejects.toThrow('needs 350 MB of memory');
});

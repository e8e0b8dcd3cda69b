// An empty database for one test file: PostgreSQL in vitest's `postgres` project, embedded elsewhere.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { type DatabaseLocation, openDatabase } from '../core/database/open';
import type { Database } from '../core/database/types';
import manifest from '../package.json' with { type: 'json' };

type Kind = 'embedded' | 'postgres';

export interface TestDatabase extends DatabaseLocation {
  kind: Kind;
  /** May be called again after a close and, on PostgreSQL, several times at once. */
  open(): Promise<Database>;
  /** Closes whatever is still open and deletes everything. */
  drop(): Promise<void>;
}

export const testDatabaseKind: Kind = process.env.TEST_DATABASE_KIND === 'postgres' ? 'postgres' : 'embedded';

const cache = fileURLToPath(new URL('../../node_modules/.cache/team-inbox', import.meta.url));
const template = join(cache, `pglite-${manifest.dependencies['@electric-sql/pglite']}`);

/** Creating a cluster takes seconds; copying one does not. */
async function copyEmptyCluster(dataDir: string): Promise<void> {
  if (!existsSync(template)) {
    await mkdir(cache, { recursive: true });
    const draft = await mkdtemp(`${template}-`);
    await (await openDatabase({ url: null, dataDir: draft })).close();
    // Another test file may have got there first.
    await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  }
  await cp(template, dataDir, { recursive: true });
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createTestDatabase(kind: Kind = testDatabaseKind): Promise<TestDatabase> {
  const dataDir = await mkdtemp(join(tmpdir(), 'team-inbox-test-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  let url: string | null = null;
  if (kind === 'postgres') {
    if (!process.env.TEST_DATABASE_URL) throw new Error('Set TEST_DATABASE_URL to test on PostgreSQL.');
    await administer(`create database ${name}`);
    url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
  } else {
    await copyEmptyCluster(dataDir);
  }

  const opened: Database[] = [];
  return {
    kind,
    url,
    dataDir,
    async open() {
      const database = await openDatabase({ url, dataDir });
      opened.push(database);
      return database;
    },
    async drop() {
      await Promise.all(opened.map((database) => database.close()));
      if (url) await administer(`drop database if exists ${name} with (force)`);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

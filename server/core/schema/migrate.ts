// Brings the database up to this program's version. A released migration is never edited: add another.
import type { Pool, PoolClient } from 'pg';
import { onOneConnection } from '../database/transaction';
import { botsSchema } from './bots.sql';
import { conversationsSchema } from './conversations.sql';
import { outreachSchema } from './outreach.sql';
import { teamSchema } from './team.sql';
import { accessSchema } from './v2/access.sql';
import { bookingsSchema } from './v2/bookings.sql';
import { broadcastPacingSchema } from './v2/broadcasts.sql';
import { channelHealthSchema } from './v2/channels.sql';
import { consentSchema } from './v2/consent.sql';
import { contactsSchema } from './v2/contacts.sql';
import { creationsSchema } from './v2/creations.sql';
import { dataSchema } from './v2/data.sql';
import { lifecycleSchema } from './v2/lifecycle.sql';
import { reachSchema } from './v2/reach.sql';
import { removalsSchema } from './v2/removals.sql';
import { searchSchema } from './v2/search.sql';
import { templatePartsSchema } from './v2/templates.sql';
import { threadOrderSchema } from './v2/threadOrder.sql';
import { triageSchema } from './v2/triage.sql';
import { upkeepSchema } from './v2/upkeep.sql';

export const MIGRATIONS: readonly string[] = [
  [teamSchema, conversationsSchema, botsSchema, outreachSchema].join('\n'),
  [
    lifecycleSchema,
    reachSchema,
    accessSchema,
    removalsSchema,
    channelHealthSchema,
    templatePartsSchema,
    creationsSchema,
    contactsSchema,
    dataSchema,
    searchSchema,
    broadcastPacingSchema,
    bookingsSchema,
    consentSchema,
    threadOrderSchema,
    triageSchema,
    upkeepSchema,
  ].join('\n'),
];
const MIGRATION_LOCK = 7_310_001;

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Runs inside the caller's transaction. A restore stops at its backup's version to load the rows. */
export async function applyMigrations(client: PoolClient, upTo: number): Promise<void> {
  await client.query(`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
  await client.query('create table if not exists schema_versions (version int primary key)');
  const { rows } = await client.query('select coalesce(max(version), 0) as version from schema_versions');
  const current: number = rows[0].version;
  if (current > SCHEMA_VERSION) {
    throw new Error(
      `The database is at version ${current}, and this program knows only version ${SCHEMA_VERSION}. Upgrade Team Inbox.`,
    );
  }
  for (const [index, migration] of MIGRATIONS.slice(0, upTo).entries()) {
    if (index < current) continue;
    await client.query(migration);
    await client.query('insert into schema_versions values ($1)', [index + 1]);
  }
}

export function migrate(pool: Pool): Promise<void> {
  return onOneConnection(pool, async (client) => {
    await client.query('begin');
    await applyMigrations(client, SCHEMA_VERSION);
    await client.query('commit');
  });
}

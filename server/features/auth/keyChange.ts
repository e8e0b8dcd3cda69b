// Changing SECRET_KEY signs everyone out, since whoever had the old key may hold tokens too.
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';

/** Tokens from 0.1.0 name no key. Only the channels' credentials can tell whether it was this one. */
async function adoptUnmarkedSessions({ db, secrets }: Context): Promise<void> {
  if (!(await db.row(sql`select 1 from sessions where key_id is null limit 1`))) return;
  const stored = await db.rows<{ credential_ref: string }>(sql`select credential_ref from channels`);
  const isSameKey = stored.length === 0 || stored.some((row) => secrets.decrypt(row.credential_ref) !== null);
  if (isSameKey) await db.rows(sql`update sessions set key_id = ${secrets.keyId} where key_id is null`);
}

/** Their devices go with them, and so their pushes end. */
export async function endSessionsOfOtherKeys(context: Context): Promise<void> {
  const { db, secrets, bus, log } = context;
  await adoptUnmarkedSessions(context);
  const ended = await db.rows(
    sql`delete from sessions where key_id is distinct from ${secrets.keyId} returning 1`,
  );
  if (ended.length === 0) return;
  await bus.publish({ topic: 'callers' });
  log.warn({ tokens: ended.length }, 'SECRET_KEY has changed, so everyone is signed out');
}

// Who may create a workspace, by WORKSPACE_CREATORS.
import type { Caller } from '../../core/callers';
import { type Config, isOnLoopback, OPEN_SERVER_LIMITS } from '../../core/config';
import type { Context } from '../../core/context';
import { type Reader, sql } from '../../core/database/reader';
import { hasWorkspace } from '../../core/records';

const NOT_A_CREATOR = 'This server does not let your address create a workspace. Ask an admin to invite you.';

/** Null when they may. */
export async function whyNotCreator(
  db: Reader,
  config: Config,
  { userId, email }: Caller,
): Promise<string | null> {
  const creators = config.workspaceCreators;
  if (Array.isArray(creators)) {
    const isListed = creators.some((entry) =>
      entry.startsWith('@') ? email.endsWith(entry) : email === entry,
    );
    return isListed ? null : NOT_A_CREATOR;
  }
  const owned = await db.rows(
    sql`select 1 from members where user_id = ${userId} and role = 'owner' and status <> 'removed'`,
  );
  if (creators === 'anyone') {
    const most = OPEN_SERVER_LIMITS.workspacesPerOwner;
    return owned.length < most ? null : `On this server one person can own at most ${most} workspaces.`;
  }
  if (owned.length > 0) return null;
  return isOnLoopback(config.publicUrl) && !(await hasWorkspace(db)) ? null : NOT_A_CREATOR;
}

export async function checkSomeoneCanBegin({ db, config }: Context): Promise<void> {
  if (config.workspaceCreators || isOnLoopback(config.publicUrl) || (await hasWorkspace(db))) return;
  throw new Error(
    'This server has a public address and no workspace. Set WORKSPACE_CREATORS to the e-mail address that may ' +
      'create the first one. If there should be a workspace already, check DATA_DIR and DATABASE_URL.',
  );
}

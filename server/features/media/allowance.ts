// The room for files that a workspace has on a server where anyone may create one.
import { OPEN_SERVER_LIMITS } from '../../core/config';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { invalid } from '../../core/errors';

/** Refuses if the workspace's files, with `moreBytes`, do not fit. */
export async function checkRoomForFiles(
  { db, config }: Context,
  workspaceId: string,
  moreBytes = 0,
): Promise<void> {
  if (config.workspaceCreators !== 'anyone') return;
  const { fileGigabytes } = OPEN_SERVER_LIMITS;
  const stored = await db.row<{ bytes: number | null }>(
    sql`select sum(size)::bigint as bytes from media_files where workspace_id = ${workspaceId}`,
  );
  if ((stored?.bytes ?? 0) + moreBytes <= fileGigabytes * 1024 ** 3) return;
  throw invalid(
    `There is no room for this file. A workspace on this server holds at most ${fileGigabytes} GB of files.`,
    'file',
    'storage_full',
  );
}

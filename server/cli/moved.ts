// An embedded database that its team has left for PostgreSQL must not come back to life if DATABASE_URL is lost.
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { syncPath } from '../adapters/syncToDisk';
import { embeddedFolder } from '../core/database/open';

const markPath = (dataDir: string): string => join(dataDir, 'moved-to-postgresql.txt');

/** For when PostgreSQL is known to hold the team. */
export async function markAsMoved(dataDir: string): Promise<void> {
  if (!existsSync(embeddedFolder(dataDir)) || existsSync(markPath(dataDir))) return;
  const note = `The data has been in PostgreSQL since ${new Date().toISOString()} or earlier. database/ is out of date.\n`;
  await writeFile(markPath(dataDir), note, { mode: 0o600, flush: true });
  await syncPath(dataDir);
}

export function refuseIfMoved(dataDir: string): void {
  if (!existsSync(markPath(dataDir))) return;
  throw new Error(
    [
      `The database in ${dataDir} was moved to PostgreSQL, so it is out of date. Set DATABASE_URL again.`,
      `To use the embedded database after all, delete ${markPath(dataDir)}.`,
    ].join('\n'),
  );
}

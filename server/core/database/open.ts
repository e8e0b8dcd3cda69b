// Opens whichever database the settings name.
import { join } from 'node:path';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';
import type { Database } from './types';

export interface DatabaseLocation {
  /** A PostgreSQL address, or null for the embedded database in `dataDir`. */
  url: string | null;
  dataDir: string;
}

export const embeddedFolder = (dataDir: string): string => join(dataDir, 'database');

export function openDatabase({ url, dataDir }: DatabaseLocation): Promise<Database> {
  return url ? openPostgres(url) : openEmbedded(embeddedFolder(dataDir));
}

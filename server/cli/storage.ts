// The database and the files folder that the settings name.
import { join } from 'node:path';
import { openDatabase } from '../core/database/open';
import type { Database } from '../core/database/types';
import { refuseIfMoved } from './moved';

export interface Storage {
  DATA_DIR: string;
  DATABASE_URL?: string | null;
}

export const filesFolder = (dataDir: string): string => join(dataDir, 'files');

export async function withDatabase<Result>(
  { DATA_DIR: dataDir, DATABASE_URL: url = null }: Storage,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  if (!url) refuseIfMoved(dataDir);
  const database = await openDatabase({ url, dataDir }).catch((error: NodeJS.ErrnoException) => {
    throw url ? new Error(`Cannot connect to DATABASE_URL: ${error.message || error.code}`) : error;
  });
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

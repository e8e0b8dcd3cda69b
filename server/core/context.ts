// What a feature is handed when it is installed.
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import type { Adapters } from '../adapters/types';
import type { Bus } from './bus';
import type { Callers } from './callers';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Reader } from './database/reader';
import type { AddRoute } from './http/routes';
import type { Chores } from './jobs/chores';
import type { JobLoop } from './jobs/jobLoop';
import type { Presence } from './presence';
import type { Secrets } from './secrets';
import type { WriteQueue } from './writes/writeQueue';

export interface Context {
  config: Config;
  clock: Clock;
  adapters: Adapters;
  secrets: Secrets;
  log: FastifyBaseLogger;
  /** Reads outside a write. Inside one it would deadlock the embedded database. */
  db: Reader;
  /** For a transaction that belongs to no workspace. */
  pool: Pool;
  writes: WriteQueue;
  jobs: JobLoop;
  chores: Chores;
  bus: Bus;
  callers: Callers;
  presence: Presence;
  route: AddRoute;
  /** For routes that are not JSON calls. Each must declare `config: { access }`. */
  http: FastifyInstance;
}

export type Feature = (context: Context) => void | Promise<void>;

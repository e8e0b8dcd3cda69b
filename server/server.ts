// Builds the whole server from its database, clock and adapters.
import { api, HOUR } from '@team-inbox/contract';
import type { FastifyInstance } from 'fastify';
import type { Adapters } from './adapters/types';
import { Bus } from './core/bus';
import { Callers } from './core/callers';
import type { Clock } from './core/clock';
import type { Config } from './core/config';
import type { Context } from './core/context';
import { readRowLayouts } from './core/database/binaryRows';
import { Reader, sql } from './core/database/reader';
import type { Database } from './core/database/types';
import { Refusal } from './core/errors';
import { pruneLog } from './core/eventLog';
import { addPlugins, createHttp } from './core/http/createHttp';
import { guardRoutes, OK, routeAdder } from './core/http/routes';
import { servePages } from './core/http/webApp';
import { Chores } from './core/jobs/chores';
import { JobLoop } from './core/jobs/jobLoop';
import { Presence } from './core/presence';
import { migrate } from './core/schema/migrate';
import { BACKLOG_STEP_MS, backlogStep } from './core/schema/searchBacklog';
import { Secrets } from './core/secrets';
import { forgetOldCreations } from './core/writes/createOnce';
import { WriteQueue } from './core/writes/writeQueue';
import { installFeatures } from './features';

interface ServerParts {
  config: Config;
  database: Database;
  clock: Clock;
  adapters: Adapters;
}

export interface Server {
  http: FastifyInstance;
  context: Context;
  /** Finishes the requests and jobs under way. The database stays open. */
  close(): Promise<void>;
}

const JOB_POLL_MS = 250;
const LOG_PRUNE_MS = 5000;
const HEALTH_TIMEOUT_MS = 5000;

function addHealthCheck({ route, db }: Context): void {
  route(
    api.health,
    () =>
      new Promise((resolve, reject) => {
        const fail = (): void => reject(new Refusal(503, 'database_down', 'The database does not answer.'));
        const timer = setTimeout(fail, HEALTH_TIMEOUT_MS);
        db.rows(sql`select 1`)
          .then(() => resolve(OK), fail)
          .finally(() => clearTimeout(timer));
      }),
  );
}

export async function buildServer({ config, database, clock, adapters }: ServerParts): Promise<Server> {
  await migrate(database.pool);
  const http = createHttp(config);
  const { log } = http;
  const db = new Reader(database.pool);
  const bus = new Bus(database);
  const jobs = new JobLoop(db, clock, log);
  const chores = new Chores(log);
  const writes = new WriteQueue(database.pool, await readRowLayouts(db), clock, bus, () => jobs.wake());
  const callers = new Callers(db, clock, bus);
  const context: Context = {
    config,
    clock,
    adapters,
    secrets: new Secrets(config.secretKey),
    log,
    db,
    pool: database.pool,
    writes,
    jobs,
    chores,
    bus,
    callers,
    presence: new Presence(bus),
    route: routeAdder(http),
    http,
  };

  await addPlugins(http);
  guardRoutes(http, callers);
  addHealthCheck(context);
  await installFeatures(context);
  await servePages(http, config);

  chores.every(JOB_POLL_MS, 'due jobs', () => jobs.wake());
  chores.every(LOG_PRUNE_MS, 'prune the event log', () => pruneLog(db, clock.now()));
  chores.every(HOUR, 'forget old creations', () => forgetOldCreations(db, clock.now()));
  chores.every(BACKLOG_STEP_MS, 'renew search words', backlogStep(db));
  await bus.start();
  chores.start();

  return {
    http,
    context,
    async close() {
      await Promise.all([http.close(), chores.stop()]);
      await jobs.stop();
      await writes.idle();
    },
  };
}

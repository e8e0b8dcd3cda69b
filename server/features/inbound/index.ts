// Everything that comes in from the provider.
import { DAY, HOUR } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { ingestEvents } from './ingest';
import { lookUpMissingNames } from './names';
import { addWebhookRoutes, retryEventJob } from './webhook';

/** As long as Meta keeps retrying the message that a parked event waits for. */
const PARKED_MS = 7 * DAY;

export async function inboundFeature(context: Context): Promise<void> {
  const { jobs, writes, chores, db, clock } = context;
  await addWebhookRoutes(context);
  lookUpMissingNames(context);
  jobs.handle(retryEventJob, ({ workspaceId, payload }) => writes.batch(workspaceId, ingestEvents, payload));
  chores.every(HOUR, 'forget parked events', () =>
    db.rows(sql`delete from parked_events where event is not null and at < ${iso(clock.now() - PARKED_MS)}`),
  );
}

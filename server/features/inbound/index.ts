// Everything that comes in from the provider.
import { DAY, HOUR } from '@team-inbox/contract';
import { ProviderError } from '../../adapters/messaging';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { contacts } from '../../core/schema/tables';
import { readChats } from '../conversations/chats';
import { providerAccount, readChannel } from '../providers/account';
import { lookUpNameJob } from './customers';
import { ingestEvents } from './ingest';
import { addWebhookRoutes, retryEventJob } from './webhook';

/** As long as Meta keeps retrying the message that a parked event waits for. */
const PARKED_MS = 7 * DAY;

function lookUpNames({ jobs, db, writes, adapters, secrets }: Context): void {
  jobs.handle(lookUpNameJob, async ({ workspaceId, payload }) => {
    const [chat] = await readChats(db, sql`id = ${payload.chatId}`);
    const channel = chat && (await readChannel(db, workspaceId, chat.channel_id));
    if (!chat?.customer_user_id || !channel) return;
    const profile = await adapters.messaging[channel.kind]
      .lookUpName(providerAccount(secrets, channel), chat.customer_user_id)
      .catch((error: unknown) => {
        // A private profile is no fault of the channel's: the stand-in name stays.
        if (error instanceof ProviderError && error.failure !== 'retry' && error.failure !== 'uncertain')
          return null;
        throw error;
      });
    const name = profile?.name ?? profile?.handle;
    if (!name) return;
    await writes.run(workspaceId, async (write) => {
      const contact = await write.get(contacts, chat.contact_id);
      if (contact && !contact.has_name)
        write.update(contacts, contact, { name, has_name: true, handle: profile?.handle });
    });
  });
}

export async function inboundFeature(context: Context): Promise<void> {
  const { jobs, writes, chores, db, clock } = context;
  await addWebhookRoutes(context);
  lookUpNames(context);
  jobs.handle(retryEventJob, ({ workspaceId, payload }) => writes.batch(workspaceId, ingestEvents, payload));
  chores.every(HOUR, 'forget parked events', () =>
    db.rows(sql`delete from parked_events where event is not null and at < ${iso(clock.now() - PARKED_MS)}`),
  );
}

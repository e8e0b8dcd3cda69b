// Asks the provider for the names that its webhooks leave out: Messenger's, Instagram's and groups'.
import { setTimeout as pause } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { type Customer, ProviderError, type ProviderEvent } from '../../adapters/messaging';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import type { ChannelRow } from '../../core/schema/rows';
import { contacts } from '../../core/schema/tables';
import { readChats } from '../conversations/chats';
import { providerAccount, readChannel } from '../providers/account';
import { identityKey, lookUpNameJob } from './customers';

type Profile = Pick<Customer, 'name' | 'handle'>;

interface Addressed {
  channel: ChannelRow;
  event: ProviderEvent;
}

/** Messenger wants its answer within five seconds. */
const NAME_WAIT_MS = 1500;

/** A private profile is no fault of the channel's, so only an outage rejects. */
async function askName(
  { adapters, secrets }: Context,
  channel: ChannelRow,
  id: string,
): Promise<Profile | null> {
  try {
    return await adapters.messaging[channel.kind].lookUpName(providerAccount(secrets, channel), id);
  } catch (error) {
    if (error instanceof ProviderError && error.failure !== 'retry') return null;
    throw error;
  }
}

function unnamedIn({ channel, event }: Addressed): { id: string; key: string } | null {
  const id =
    event.type === 'message' && (channel.kind === 'whatsapp' ? event.groupId : event.customer.userId);
  return id ? { id, key: identityKey(channel, id) } : null;
}

function withProfile(event: ProviderEvent, profile: Profile | null): ProviderEvent {
  if (event.type !== 'message' || !profile) return event;
  return event.groupId
    ? { ...event, groupName: profile.name }
    : { ...event, customer: { ...event.customer, ...profile } };
}

/** Waits a moment for each new customer's name, so that the first alert and a bot's greeting have it. */
export function newcomerNamer(context: Context): <Item extends Addressed>(items: Item[]) => Promise<Item[]> {
  // Someone's quick second message shares the first one's wait, and so stays behind it.
  const asking = new LRUCache<string, Promise<Profile | null>>({ max: 5000, ttl: NAME_WAIT_MS });
  return async (items) => {
    const keys = items.flatMap((item) => unnamedIn(item)?.key ?? []);
    if (keys.length === 0) return items;
    const stored = await context.db.rows<{ id: string }>(
      sql`select id from contact_identities where id = any(${keys})`,
    );
    const known = new Set(stored.map(({ id }) => id));
    return Promise.all(
      items.map(async (item) => {
        const who = unnamedIn(item);
        if (!who || known.has(who.key)) return item;
        const profile =
          asking.get(who.key) ??
          Promise.race([
            askName(context, item.channel, who.id).catch(() => null),
            pause(NAME_WAIT_MS, null, { ref: false }),
          ]);
        asking.set(who.key, profile, { noUpdateTTL: true });
        return { ...item, event: withProfile(item.event, await profile) };
      }),
    );
  };
}

/** For a customer whose name did not come in time, or was refused. */
export function lookUpMissingNames(context: Context): void {
  const { jobs, db, writes } = context;
  jobs.handle(lookUpNameJob, async ({ workspaceId, payload }) => {
    const [chat] = await readChats(db, sql`id = ${payload.chatId}`);
    const channel = chat && (await readChannel(db, workspaceId, chat.channel_id));
    if (!chat?.customer_user_id || !channel) return;
    const profile = await askName(context, channel, chat.customer_user_id);
    const name = profile?.name ?? profile?.handle;
    if (!name) return;
    await writes.run(workspaceId, async (write) => {
      const contact = await write.get(contacts, chat.contact_id);
      if (contact && !contact.has_name)
        write.update(contacts, contact, { name, has_name: true, handle: profile?.handle });
    });
  });
}

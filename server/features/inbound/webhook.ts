// Meta's webhook. It gets its 200 only once every item is durable.
import { LIMITS, MINUTE } from '@team-inbox/contract';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { ProviderEvent } from '../../adapters/messaging';
import { isSignedWith, parseMetaWebhook } from '../../adapters/metaWebhook';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { type Sql, sql } from '../../core/database/reader';
import { Refusal } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { defineJob } from '../../core/jobs/job';
import { hasWorkspace } from '../../core/records';
import type { ChannelRow } from '../../core/schema/rows';
import { channels } from '../../core/schema/tables';
import { verifyToken, WEBHOOK_PATH } from '../channels/webhookSetup';
import { type ChannelEvent, ingestEvents } from './ingest';
import { newcomerNamer } from './names';

/** An item that could not be applied, kept whole. It was acknowledged, so the tries never end. */
export const retryEventJob = defineJob<ChannelEvent>('retry_provider_event', {
  concurrency: 2,
  maxAttempts: Infinity,
});

type Recipient = ChannelRow & { appSecret: string | null };
type Delivery = { channel: Recipient; event: ProviderEvent };

/** For more ids than this, which anyone can send, all channels are read once instead. */
const FEW_IDS = 8;
/** Well short of the writes that may wait, or a very full body would be refused every time. */
const STORED_AT_ONCE = 1000;
const Entries = z.object({
  entry: z.array(
    z
      .object({ id: z.coerce.string().regex(/^[\w.-]{1,64}$/) })
      .nullable()
      .catch(null),
  ),
});
const Handshake = z
  .object({ 'hub.mode': z.string(), 'hub.verify_token': z.string(), 'hub.challenge': z.string() })
  .partial();

const unsigned = (): Refusal =>
  new Refusal(401, 'bad_signature', 'The signature is missing or does not match.');

/** Finds the channels that these ids name, as the account itself or as its owner. */
function recipientFinder({ db, bus, secrets, config }: Context): (ids: Set<string>) => Promise<Recipient[]> {
  const cache = new LRUCache<string, Promise<Recipient[]>>({ max: 5000, ttl: MINUTE });
  bus.on('channels', () => cache.clear());
  bus.on('gap', () => cache.clear());
  const lookUp = async (condition: Sql): Promise<Recipient[]> =>
    (await db.select(channels, sql`${condition}`)).map((channel) => ({
      ...channel,
      appSecret: channel.app_secret_ref ? secrets.decrypt(channel.app_secret_ref) : config.metaAppSecret,
    }));
  function lookUpOnce(key: string, condition: Sql): Promise<Recipient[]> {
    const cached = cache.get(key);
    if (cached) return cached;
    const recipients = lookUp(condition);
    cache.set(key, recipients);
    recipients.catch(() => cache.delete(key));
    return recipients;
  }
  return async (named) => {
    if (named.size > FEW_IDS)
      return (await lookUpOnce('all', sql`true`)).filter((channel) =>
        idsOf(channel).some((id) => named.has(id)),
      );
    const ids = [...named];
    return lookUpOnce(JSON.stringify(ids), sql`(external_id = any(${ids}) or owner_id = any(${ids}))`);
  };
}

function idsOf({ external_id, owner_id }: ChannelRow): string[] {
  return external_id === owner_id ? [external_id] : [external_id, owner_id];
}

/** Each event with each channel that it is for, in the body's order. */
function address(events: ProviderEvent[], recipients: Recipient[]): Delivery[] {
  const byAccount = new Map<string, Recipient[]>();
  for (const channel of recipients) {
    for (const id of idsOf(channel)) byAccount.set(id, [...(byAccount.get(id) ?? []), channel]);
  }
  return events.flatMap((event) =>
    (byAccount.get(event.accountId) ?? [])
      .filter((channel) => channel.kind === event.channelKind)
      .map((channel) => ({ channel, event })),
  );
}

function parseJson(raw: Buffer): unknown {
  try {
    return JSON.parse(raw.toString());
  } catch {
    throw new Refusal(400, 'bad_request', 'The body is not JSON.');
  }
}

/** Saved for the channel's diagnosis, at most once a minute, since anyone can send these. */
async function noteBadSignature({ writes, clock }: Context, recipients: Recipient[]): Promise<void> {
  const now = clock.now();
  for (const recipient of recipients.filter((row) => (row.last_bad_signature_at ?? '') < iso(now - MINUTE))) {
    recipient.last_bad_signature_at = iso(now);
    await writes.run(recipient.workspace_id, (write) => {
      const channel = write.channels.get(recipient.id);
      if (channel) write.update(channels, channel, { last_bad_signature_at: write.nowIso }, { quiet: true });
    });
  }
}

async function store({ writes, log }: Context, workspaceId: string, item: ChannelEvent): Promise<void> {
  try {
    await writes.batch(workspaceId, ingestEvents, item);
  } catch (err) {
    if (err instanceof Refusal && err.status === 503) throw err;
    log.error(
      { err, channel: item.channelId, event: item.event.type },
      'A webhook item failed and is kept for retry',
    );
    await writes.run(workspaceId, (write) => write.enqueue(retryEventJob, item));
  }
}

async function storeAll(context: Context, deliveries: Delivery[]): Promise<void> {
  for (let from = 0; from < deliveries.length; from += STORED_AT_ONCE) {
    await Promise.all(
      deliveries
        .slice(from, from + STORED_AT_ONCE)
        .map(({ channel, event }) => store(context, channel.workspace_id, { channelId: channel.id, event })),
    );
  }
}

export async function addWebhookRoutes(context: Context): Promise<void> {
  const { http, db, config, secrets } = context;
  const findRecipients = recipientFinder(context);
  const nameNewcomers = newcomerNamer(context);

  const handshake = { summary: 'Meta’s verification handshake', security: [], querystring: Handshake };
  http.get<{ Querystring: z.infer<typeof Handshake> }>(
    WEBHOOK_PATH,
    { config: { access: 'public' }, schema: handshake },
    ({ query }, reply) => {
      const isRight = secrets.isSignature(
        'handshake',
        verifyToken(context),
        secrets.sign('handshake', query['hub.verify_token'] ?? ''),
      );
      if (query['hub.mode'] !== 'subscribe' || !isRight)
        throw new Refusal(403, 'forbidden', 'The verify token does not match.');
      return reply.type('text/plain').send(query['hub.challenge'] ?? '');
    },
  );

  await http.register(async (scope) => {
    // The signature is over the bytes as sent.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, raw, done) => done(null, raw));

    const schema = { summary: 'Meta’s events, signed with X-Hub-Signature-256', security: [] };
    scope.post<{ Body: Buffer | undefined }>(
      WEBHOOK_PATH,
      { config: { access: 'public' }, schema, bodyLimit: LIMITS.webhookBytes },
      async ({ body: raw, headers }) => {
        const signature = headers['x-hub-signature-256'];
        if (!raw || typeof signature !== 'string') throw unsigned();
        const body = parseJson(raw);
        const events = parseMetaWebhook(body);
        const entryIds = (Entries.safeParse(body).data?.entry ?? []).flatMap((entry) => entry?.id ?? []);
        const recipients = await findRecipients(
          new Set([...events.map((event) => event.accountId), ...entryIds]),
        );
        // Probably started with the wrong data. Meta repeats the webhook until the right one is back.
        if (recipients.length === 0 && !(await hasWorkspace(db)))
          throw new Refusal(503, 'not_set_up', 'This server has no workspace yet.');

        // A signature vouches only for the channels whose secret made it.
        const candidates = new Set([
          config.metaAppSecret,
          ...recipients.map((recipient) => recipient.appSecret),
        ]);
        const signer = [...candidates].find((secret) => secret && isSignedWith(raw, signature, secret));
        const deliveries = address(events, recipients);
        const isVouched = ({ channel }: Delivery): boolean => channel.appSecret === signer;
        const doubted = new Set(
          deliveries.flatMap((delivery) => (isVouched(delivery) ? [] : delivery.channel)),
        );
        await noteBadSignature(context, [...doubted]);
        await storeAll(context, await nameNewcomers(deliveries.filter(isVouched)));
        // Even if only some were doubted, so that Meta brings them again once their app secret is put right.
        if (!signer || doubted.size > 0) throw unsigned();
        return OK;
      },
    );
  });
}

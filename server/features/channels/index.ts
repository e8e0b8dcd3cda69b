// Connecting, changing and removing messaging accounts.
import { api, LIMITS } from '@team-inbox/contract';
import { type AccountState, type MessagingProvider, ProviderError } from '../../adapters/messaging';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { conflict, found, invalid, Refusal } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { newId } from '../../core/ids';
import { remover } from '../../core/jobs/removals';
import { wholeList } from '../../core/paging';
import { isNotHidden } from '../../core/records';
import type { ChannelRow } from '../../core/schema/rows';
import { channels } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { channelRemoval } from '../erasure/channelRemoval';
import { copyMissedFiles } from '../media/missed';
import { noteChannelWorks, readChannel } from '../providers/account';
import { reportCheck, UNCHECKED } from '../providers/health';
import { syncTemplatesJob } from '../templates/review';
import { checkChannelsRegularly } from './check';
import { diagnose } from './diagnose';
import { findLostSecrets, reportLostSecrets } from './lostSecrets';
import { verifyToken, WEBHOOK_PATH } from './webhookSetup';

type Connect = MessagingProvider['connect'];

const TEST_CALLS = { perMinute: 120 };

async function testCall(
  { adapters }: Context,
  account: Parameters<Connect>[0],
): Promise<Awaited<ReturnType<Connect>> & { state: AccountState }> {
  try {
    const provider = adapters.messaging[account.kind];
    const connected = await provider.connect(account);
    return { ...connected, state: await provider.inspect({ ...account, ownerId: connected.ownerId }) };
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    if (error.failure === 'retry' || error.failure === 'uncertain')
      throw new Refusal(502, 'provider_down', error.message);
    throw invalid(
      error.message,
      error.failure === 'credential' ? 'credential' : 'external_id',
      'test_call_failed',
    );
  }
}

/** A business's accounts often share its name, so a later one says which it is. */
function unusedLabel(
  write: Write,
  { name, address }: Awaited<ReturnType<Connect>>,
  externalId: string,
): string {
  if (![...write.channels.values()].some(({ label }) => label === name)) return name;
  const suffix = ` (${address === name ? externalId : address})`;
  return name.slice(0, LIMITS.nameChars - suffix.length).toWellFormed() + suffix;
}

function announceConnection(write: Write, channel: ChannelRow): ChannelRow {
  write.notify({ topic: 'channels' });
  if (channel.kind === 'whatsapp') write.enqueue(syncTemplatesJob, { channelId: channel.id });
  return channel;
}

export async function channelsFeature(context: Context): Promise<void> {
  const { route, db, writes, config, secrets } = context;
  await findLostSecrets(context);
  await checkChannelsRegularly(context);

  route(api.listChannels, async ({ workspaceId }) =>
    wholeList(
      await db.select(channels, sql`workspace_id = ${workspaceId} and ${isNotHidden('id')} order by id`),
    ),
  );

  route(api.channelSetup, async () => ({
    webhook_url: config.publicUrl + WEBHOOK_PATH,
    verify_token: verifyToken(context),
    needs_app_secret: config.metaAppSecret === null,
  }));

  route(
    api.connectChannel,
    async ({ workspaceId, body: { kind, label, external_id, credential, app_secret } }) => {
      if (!app_secret && !config.metaAppSecret) {
        throw invalid('Enter the Meta app’s secret, so that its webhooks can be checked.', 'app_secret');
      }
      const account = await testCall(context, { kind, externalId: external_id, credential });
      return writes.run(workspaceId, async (write) => {
        const [taken] = await write.query<{ workspace_id: string }>(
          sql`select workspace_id from channels where external_id = ${external_id} and kind = ${kind}`,
        );
        if (taken) {
          const where = taken.workspace_id === workspaceId ? 'this' : 'another';
          throw conflict('already_connected', `That account is already connected to ${where} workspace.`);
        }
        const channel = write.insert(channels, {
          id: newId(),
          seq: 0,
          workspace_id: workspaceId,
          kind,
          label: label ?? unusedLabel(write, account, external_id),
          external_id,
          owner_id: account.ownerId,
          address: account.address,
          credential_ref: secrets.encrypt(credential),
          app_secret_ref: app_secret ? secrets.encrypt(app_secret) : null,
          ...UNCHECKED,
          last_event_at: null,
          last_bad_signature_at: null,
          created_at: write.nowIso,
        });
        reportCheck(write, channel, account.state, write.now);
        return announceConnection(write, channel);
      });
    },
    TEST_CALLS,
  );

  route(
    api.updateChannel,
    async ({ workspaceId, params, body: { label, credential, app_secret } }) => {
      const { kind, external_id } = found(await readChannel(db, workspaceId, params.id), 'channel');
      const account = credential && (await testCall(context, { kind, externalId: external_id, credential }));
      return writes.run(workspaceId, async (write) => {
        const channel = write.inUse(write.channels.get(params.id), 'channel');
        write.update(channels, channel, { label, app_secret_ref: app_secret && secrets.encrypt(app_secret) });
        if (credential && account) {
          write.update(channels, channel, {
            credential_ref: secrets.encrypt(credential),
            owner_id: account.ownerId,
            address: account.address,
          });
          reportCheck(write, channel, account.state, write.now);
          noteChannelWorks(write, channel.id);
          await copyMissedFiles(write, channel.id);
        }
        reportLostSecrets(write, secrets, channel);
        return announceConnection(write, channel);
      });
    },
    TEST_CALLS,
  );

  route(
    api.diagnoseChannel,
    ({ workspaceId, params }) => diagnose(context, workspaceId, params.id),
    TEST_CALLS,
  );

  const removeChannel = remover(context, channelRemoval);
  route(api.removeChannel, async ({ workspaceId, params }) => {
    await removeChannel(workspaceId, async (write) => {
      const { id, label } = found(await readChannel(write.stored, workspaceId, params.id), 'channel');
      const { [id]: pool, ...pools } = write.workspace.routing.pools;
      if (pool) write.updateRouting({ pools });
      return { label, state: { id } };
    });
    return OK;
  });
}

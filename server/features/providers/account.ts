// A channel as its provider knows it, and what a provider's refusal says about the channel.
import { type FailureClass, type ProviderAccount, ProviderError } from '../../adapters/messaging';
import { type Reader, sql } from '../../core/database/reader';
import type { ChannelRow } from '../../core/schema/rows';
import { channels } from '../../core/schema/tables';
import type { Secrets } from '../../core/secrets';
import type { Write } from '../../core/writes/write';

export function providerAccount(secrets: Secrets, channel: ChannelRow): ProviderAccount {
  const credential = secrets.decrypt(channel.credential_ref);
  if (credential === null) {
    throw new ProviderError(
      'credential',
      'The server’s secret key has changed. Enter this channel’s credential again.',
    );
  }
  return { kind: channel.kind, externalId: channel.external_id, ownerId: channel.owner_id, credential };
}

export function readChannel(db: Reader, workspaceId: string, id: string): Promise<ChannelRow | undefined> {
  return db.row<ChannelRow>(
    sql`select ${channels.all} from channels where id = ${id} and workspace_id = ${workspaceId}`,
  );
}

/** Sets the channel to error if the failure is the channel's rather than one call's. */
export function noteChannelFailure(
  write: Write,
  channelId: string,
  error: { failure: FailureClass; message: string },
): void {
  const channel = write.channels.get(channelId);
  if (!channel || (error.failure !== 'credential' && error.failure !== 'blocked')) return;
  write.update(channels, channel, { status: 'error', error: error.message });
}

export function noteChannelWorks(write: Write, channelId: string): void {
  const channel = write.channels.get(channelId);
  if (channel) write.update(channels, channel, { status: 'connected', error: null });
}

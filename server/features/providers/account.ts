// A channel as its provider knows it, and what a provider's refusal says about the channel.
import { HOUR } from '@team-inbox/contract';
import {
  type AccountProblem,
  type FailureClass,
  type ProviderAccount,
  ProviderError,
} from '../../adapters/messaging';
import { type Reader, sql } from '../../core/database/reader';
import { isNotHidden } from '../../core/records';
import type { ChannelRow } from '../../core/schema/rows';
import { channels } from '../../core/schema/tables';
import type { Secrets } from '../../core/secrets';
import type { Write } from '../../core/writes/write';
import { checkChannelJob, reportHealth } from './health';

/** Asks for what was encrypted under another key. Empty when nothing was. */
export function lostSecretsMessage(secrets: Secrets, channel: ChannelRow): string {
  const lost = Object.entries({ credential: channel.credential_ref, 'app secret': channel.app_secret_ref })
    .filter(([, encrypted]) => encrypted && secrets.decrypt(encrypted) === null)
    .map(([name]) => name)
    .join(' and ');
  return lost && `The server’s secret key has changed. Enter this channel’s ${lost} again.`;
}

export function providerAccount(secrets: Secrets, channel: ChannelRow): ProviderAccount {
  const credential = secrets.decrypt(channel.credential_ref);
  if (credential === null)
    throw new ProviderError(
      'credential',
      lostSecretsMessage(secrets, channel) || 'This channel has been removed.',
    );
  return { kind: channel.kind, externalId: channel.external_id, ownerId: channel.owner_id, credential };
}

export function readChannel(db: Reader, workspaceId: string, id: string): Promise<ChannelRow | undefined> {
  return db.selectOne(channels, sql`id = ${id} and workspace_id = ${workspaceId} and ${isNotHidden('id')}`);
}

/** Sets the channel to error if the failure is the channel's rather than one call's. */
export function noteChannelFailure(
  write: Write,
  channelId: string,
  { failure, message }: { failure: FailureClass; message: string },
): void {
  const channel = write.channels.get(channelId);
  if (!channel || (failure !== 'credential' && failure !== 'blocked')) return;
  if (channel.status !== 'error') write.enqueue(checkChannelJob, { channelId });
  // Nothing tells us when a block is lifted, so after an hour only a check can keep it up.
  const lapse = failure === 'blocked' && { until: write.now + HOUR };
  const problems: AccountProblem[] = [{ code: failure, message, stops: 'everything', ...lapse }];
  reportHealth(write, channel, 'send', { at: write.now, problems });
}

/** The credential has just worked. A block may hold for other sends, so it stays as a warning. */
export function noteChannelWorks(write: Write, channelId: string): void {
  const channel = write.channels.get(channelId);
  const [failed] = channel?.health.send?.problems ?? [];
  if (!channel || failed?.stops !== 'everything') return;
  const problems: AccountProblem[] = failed.code === 'credential' ? [] : [{ ...failed, stops: 'nothing' }];
  reportHealth(write, channel, 'send', { at: write.now, problems });
}

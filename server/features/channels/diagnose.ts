// What is wrong with a channel now, including why it may be receiving nothing.
import type { api, CallResult } from '@team-inbox/contract';
import { ProviderError } from '../../adapters/messaging';
import type { Context } from '../../core/context';
import { found } from '../../core/errors';
import type { ChannelRow } from '../../core/schema/rows';
import { readChannel } from '../providers/account';
import { problemsOf } from '../providers/health';
import { checkChannel } from './check';

type Diagnosis = CallResult<typeof api.diagnoseChannel>;
type Problem = Diagnosis['problems'][number];

function webhookProblems(
  { config }: Context,
  { last_event_at, last_bad_signature_at }: ChannelRow,
): Problem[] {
  if ((last_bad_signature_at ?? '') > (last_event_at ?? '')) {
    const message =
      'Webhooks for this account arrive with a signature that does not match. Check the app secret.';
    return [{ code: 'bad_signature', message, severity: 'warning' }];
  }
  if (last_event_at !== null) return [];
  const message = config.publicUrl.startsWith('https:')
    ? 'No webhook has arrived yet. In the Meta app, check the callback address and that “messages” is subscribed.'
    : 'No webhook has arrived yet. Meta calls only public https addresses, and this server’s address is not one.';
  return [{ code: 'no_events', message, severity: 'warning' }];
}

function outageProblems(error: unknown): Problem[] {
  if (!(error instanceof ProviderError)) throw error;
  return [{ code: 'provider', message: error.message, severity: 'warning' }];
}

export async function diagnose(context: Context, workspaceId: string, channelId: string): Promise<Diagnosis> {
  const outage = await checkChannel(context, workspaceId, channelId).then(() => [], outageProblems);
  const channel = found(await readChannel(context.db, workspaceId, channelId), 'channel');
  const known = problemsOf(channel, context.clock.now()).map(
    ({ code, message, stops }): Problem => ({
      code,
      message,
      severity: stops === 'everything' ? 'error' : 'warning',
    }),
  );
  const { last_event_at, last_bad_signature_at } = channel;
  return {
    last_event_at,
    last_bad_signature_at,
    problems: [...known, ...outage, ...webhookProblems(context, channel)],
  };
}

// Why a channel may be receiving nothing.
import type { api, CallResult } from '@team-inbox/contract';
import { ProviderError } from '../../adapters/messaging';
import type { Context } from '../../core/context';
import type { ChannelRow } from '../../core/schema/rows';
import { providerAccount } from '../providers/account';

type Diagnosis = CallResult<typeof api.diagnoseChannel>;

async function providerProblems(
  { adapters, secrets }: Context,
  channel: ChannelRow,
): Promise<Diagnosis['problems']> {
  try {
    if (await adapters.messaging[channel.kind].isSubscribed(providerAccount(secrets, channel))) return [];
    const message =
      'No app is subscribed to this account at Meta. Replace the credential to subscribe again.';
    return [{ code: 'not_subscribed', message }];
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    return [{ code: error.failure === 'credential' ? 'credential' : 'provider', message: error.message }];
  }
}

export async function diagnose(context: Context, channel: ChannelRow): Promise<Diagnosis> {
  const { last_event_at, last_bad_signature_at } = channel;
  const problems = await providerProblems(context, channel);
  if ((last_bad_signature_at ?? '') > (last_event_at ?? '')) {
    const message =
      'Webhooks for this account arrive with a signature that does not match. Check the app secret.';
    problems.push({ code: 'bad_signature', message });
  } else if (last_event_at === null) {
    const message = context.config.publicUrl.startsWith('https:')
      ? 'No webhook has arrived yet. In the Meta app, check the callback address and that “messages” is subscribed.'
      : 'No webhook has arrived yet. Meta calls only public https addresses, and this server’s address is not one.';
    problems.push({ code: 'no_events', message });
  }
  return { last_event_at, last_bad_signature_at, problems };
}

// Asks the provider about each channel, at start and hourly, and keeps its subscription alive.
import { DAY, HOUR, MINUTE } from '@team-inbox/contract';
import { type AccountProblem, type AccountState, ProviderError } from '../../adapters/messaging';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import type { ChannelRow } from '../../core/schema/rows';
import { providerAccount, readChannel } from '../providers/account';
import { checkChannelJob, reportCheck, reportHealth } from '../providers/health';

const LOOK_EVERY_MS = 5 * MINUTE;

const RESUBSCRIBED: AccountProblem = {
  code: 'resubscribed',
  message:
    'Meta had stopped delivering this account’s messages, so some may be missing. It is subscribed again. If nothing arrives, save the callback URL again in the Meta app.',
  stops: 'nothing',
};

/** An outage says nothing about the channel, so it is thrown on. */
function refusalIn(error: unknown): ProviderError {
  if (error instanceof ProviderError && error.failure !== 'retry') return error;
  throw error;
}

async function askProvider(
  { adapters, secrets }: Context,
  channel: ChannelRow,
): Promise<{ state: AccountState; wasDropped?: boolean }> {
  const provider = adapters.messaging[channel.kind];
  let state: AccountState | undefined;
  try {
    const account = providerAccount(secrets, channel);
    state = await provider.inspect(account);
    return { state, wasDropped: await provider.renewSubscription(account) };
  } catch (error) {
    const { failure, message } = refusalIn(error);
    const problem: AccountProblem = state
      ? {
          code: 'not_subscribed',
          message: `Messages may not arrive, because subscribing to this account failed. ${message}`,
          stops: 'nothing',
        }
      : { code: failure === 'blocked' ? 'blocked' : 'credential', message, stops: 'everything' };
    return { state: { ...state, problems: [...(state?.problems ?? []), problem] } };
  }
}

/** Rejects with a `ProviderError`, and changes nothing, when the provider cannot be reached. */
export async function checkChannel(context: Context, workspaceId: string, channelId: string): Promise<void> {
  const at = context.clock.now();
  const stored = await readChannel(context.db, workspaceId, channelId);
  if (!stored) return;
  const { state, wasDropped } = await askProvider(context, stored);
  await context.writes.run(workspaceId, (write) => {
    const channel = write.channels.get(channelId);
    if (channel?.credential_ref !== stored.credential_ref) return;
    reportCheck(write, channel, state, at);
    if (wasDropped)
      reportHealth(write, channel, 'subscription', { at, problems: [{ ...RESUBSCRIBED, until: at + DAY }] });
  });
}

export async function checkChannelsRegularly(context: Context): Promise<void> {
  const { jobs, chores, db, clock } = context;
  const orderChecks = (olderThanMs: number): Promise<unknown> =>
    db.rows(sql`insert into jobs (workspace_id, kind, payload, run_at)
      select workspace_id, ${checkChannelJob.kind}, jsonb_build_object('channelId', id), ${iso(clock.now())}
      from channels where coalesce((health #>> '{check,at}')::bigint, 0) <= ${clock.now() - olderThanMs}
        and id::text not in (select payload ->> 'channelId' from jobs where kind = ${checkChannelJob.kind})`);
  jobs.handle(checkChannelJob, ({ workspaceId, payload }) =>
    checkChannel(context, workspaceId, payload.channelId),
  );
  chores.every(LOOK_EVERY_MS, 'check channels', () => orderChecks(HOUR - LOOK_EVERY_MS));
  await orderChecks(0);
}

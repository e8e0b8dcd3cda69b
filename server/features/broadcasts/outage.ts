// While the provider is in trouble a broadcast feeds nobody. It asks a harmless question now and then, tries one
// recipient once that is answered, and carries on when that send is answered too.
import { HOUR, MINUTE } from '@team-inbox/contract';
import { ProviderError } from '../../adapters/messaging';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { defineJob } from '../../core/jobs/job';
import type { ChannelRow, MessageRow } from '../../core/schema/rows';
import type { Write } from '../../core/writes/write';
import { providerAccount } from '../providers/account';
import type { Setback } from '../sending/setbacks';
import { halt, pause } from './lifecycle';
import { type BroadcastRow, broadcasts, type Outage, QUIET } from './table';

const FIRST_GAP_MS = 1000;
const LONGEST_GAP_MS = 30_000;
const LONGEST_DOUBTFUL_GAP_MS = 5 * MINUTE;

export const probeJob = defineJob<{ broadcastId: string; channelId: string }>('probe_provider', {
  maxAttempts: 1,
});

export async function noteSetback(write: Write, broadcast: BroadcastRow, setback: Setback): Promise<void> {
  if (!setback.trouble || broadcast.status !== 'sending') return;
  const known = broadcast.outage;
  const outage = { since: known?.since ?? write.nowIso, doubtful: setback.kind === 'unconfirmed' };
  if (known) write.update(broadcasts, broadcast, { outage }, QUIET);
  else
    await halt(write, broadcast, { outage, error: setback.trouble, step_at: iso(write.now + FIRST_GAP_MS) });
}

/** A message that was already on its way when the trouble began proves nothing. */
export function noteAnswered(write: Write, broadcast: BroadcastRow, message: MessageRow): void {
  if (broadcast.status === 'sending' && broadcast.outage && message.created_at > broadcast.outage.since)
    write.update(broadcasts, broadcast, { outage: null, error: null, step_at: write.nowIso });
}

export async function waitOut(write: Write, broadcast: BroadcastRow, outage: Outage): Promise<void> {
  const lasted = write.now - Date.parse(outage.since);
  if (lasted >= HOUR) return pause(write, broadcast, 'Meta took none of its messages for an hour.');
  const gap = Math.min(Math.max(lasted, FIRST_GAP_MS), LONGEST_GAP_MS);
  write.update(broadcasts, broadcast, { step_at: iso(write.now + gap) }, QUIET);
  write.enqueue(probeJob, { broadcastId: broadcast.id, channelId: broadcast.channel_id });
}

/** A try that ends in doubt cannot be repeated for that recipient, so such tries grow rare. */
export function mayTryOne({ outage, fed_at }: BroadcastRow, now: number): boolean {
  if (!outage?.doubtful || fed_at === null) return true;
  const triedAt = Date.parse(fed_at);
  return now - triedAt >= Math.min(3 * (triedAt - Date.parse(outage.since)), LONGEST_DOUBTFUL_GAP_MS);
}

/** A refusal is an answer too. The next send will meet it, and pause the broadcast with its reason. */
export async function providerAnswers({ adapters, secrets }: Context, channel: ChannelRow): Promise<boolean> {
  try {
    await adapters.messaging[channel.kind].inspect(providerAccount(secrets, channel));
    return true;
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    return error.failure !== 'retry' && error.failure !== 'uncertain';
  }
}

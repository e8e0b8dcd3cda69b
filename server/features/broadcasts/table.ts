// The broadcast row, with what the server needs to carry on after a restart.
import { type Addressing, Broadcast, type BroadcastCounts } from '@team-inbox/contract';
import { defineTable } from '../../core/schema/table';
import type { Write } from '../../core/writes/write';

export interface Outage {
  since: string;
  /** The last message to meet it may have been sent. */
  doubtful: boolean;
}

export interface BroadcastRow extends Broadcast {
  /** The last contact considered for the list of recipients. Null once the list is whole. */
  listed_up_to: string | null;
  /** The last recipient whose turn has come. */
  fed_up_to: string | null;
  fed_at: string | null;
  /** When its next step is due, while it is sending. */
  step_at: string | null;
  outage: Outage | null;
  /** How many people of the daily limit are set aside for it. */
  allowance: number;
  /** Its counts have changed since the last event. */
  unreported: boolean;
}

export const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';
export const NO_COUNTS: BroadcastCounts = {
  recipients: 0,
  sent: 0,
  delivered: 0,
  read: 0,
  failed: 0,
  replied: 0,
};
export const QUIET = { quiet: true };

const ADMINS: Addressing = { member_id: null, audience: 'admins', channel_id: null };

export const broadcasts = defineTable<BroadcastRow>()({
  name: 'broadcasts',
  columns: [
    ...Broadcast.keyof().options,
    'listed_up_to',
    'fed_up_to',
    'fed_at',
    'step_at',
    'outage',
    'allowance',
    'unreported',
  ],
  announce: (row) => ({ type: 'broadcast.updated', data: Broadcast.parse(row), to: ADMINS }),
  announceDeletion: ({ id }) => ({ type: 'broadcast.deleted', data: { id }, to: ADMINS }),
});

export function addToCount(
  write: Write,
  broadcast: BroadcastRow,
  count: keyof BroadcastCounts,
  amount: number,
): void {
  if (amount === 0) return;
  const counts = { ...broadcast.counts, [count]: broadcast.counts[count] + amount };
  write.update(broadcasts, broadcast, { counts, unreported: true }, QUIET);
}

// A channel's one health. Connecting, checks, the provider's notices and failed sends all report here.
import { type Channel, DAY } from '@team-inbox/contract';
import type {
  AccountProblem,
  AccountState,
  HealthReport,
  HealthTopic,
  ProviderEvent,
} from '../../adapters/messaging';
import { defineJob } from '../../core/jobs/job';
import { phoneKey } from '../../core/schema/derived';
import type { ChannelRow } from '../../core/schema/rows';
import { channels } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';

export const checkChannelJob = defineJob<{ channelId: string }>('check_channel', {
  concurrency: 4,
  maxAttempts: 3,
});

/** A channel of which nothing is known yet. */
export const UNCHECKED = {
  status: 'connected',
  error: null,
  warning: null,
  daily_limit: null,
  messages_per_second: null,
  health: {},
} satisfies Partial<ChannelRow>;

const WORST_FIRST: AccountProblem['stops'][] = ['everything', 'replies', 'new_chats', 'nothing'];
/** The provider announces no end to some notices, and the end of others can be missed. */
const NOTICE_LIFE_MS = 7 * DAY;

/** Worst first, and each cause once however many reports name it. */
export function problemsOf({ health }: Pick<ChannelRow, 'health'>, now: number): AccountProblem[] {
  return Object.values(health)
    .flatMap((report) => report.problems)
    .filter(({ until = Infinity }) => until > now)
    .sort(
      (a, b) => WORST_FIRST.indexOf(a.stops) - WORST_FIRST.indexOf(b.stops) || a.code.localeCompare(b.code),
    )
    .filter((problem, index, all) => all.findIndex(({ message }) => message === problem.message) === index);
}

/** Why the channel cannot write to people who have not written first, if there is a reason. */
export function newChatsBarredBy(channel: ChannelRow, now: number): AccountProblem | undefined {
  return problemsOf(channel, now).find(({ stops }) => stops === 'everything' || stops === 'new_chats');
}

function summaryOf(problems: AccountProblem[]): Pick<Channel, 'status' | 'error' | 'warning'> {
  const error = problems.find(({ stops }) => stops === 'everything')?.message ?? null;
  const warning = problems.find(({ stops }) => stops !== 'everything')?.message ?? null;
  return { status: error ? 'error' : 'connected', error, warning };
}

export function reportHealth(
  write: Write,
  channel: ChannelRow,
  topic: HealthTopic,
  report: HealthReport,
): void {
  if (report.at < (channel.health[topic]?.at ?? 0)) return;
  write.update(channels, channel, { health: { ...channel.health, [topic]: report } }, { quiet: true });
  write.update(channels, channel, summaryOf(problemsOf(channel, write.now)));
}

/** `at` is when the check began, so that a slow one cannot undo a later one. */
export function reportCheck(
  write: Write,
  channel: ChannelRow,
  { problems, ...limits }: AccountState,
  at: number,
): void {
  if (at < (channel.health.check?.at ?? 0)) return;
  reportHealth(write, channel, 'check', { at, problems });
  write.update(channels, channel, limits);
}

export function applyAccountEvent(
  write: Write,
  channel: ChannelRow,
  { notice, phone, at }: Extract<ProviderEvent, { type: 'account' }>,
): void {
  write.enqueue(checkChannelJob, { channelId: channel.id });
  const ownPhone = `+${channel.address.replace(/\D/g, '')}`;
  if (!notice || (phone && phoneKey(phone) !== phoneKey(ownPhone))) return;
  const problems = notice.problems.map((problem) => ({ until: write.now + NOTICE_LIFE_MS, ...problem }));
  reportHealth(write, channel, notice.topic, { at, problems });
}

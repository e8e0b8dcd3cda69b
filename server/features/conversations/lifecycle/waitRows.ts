// One row for each customer's wait that has ended, from which reports are made. It names no customer or chat.
import { isWindowOpen, openMsBetween } from '@team-inbox/contract';
import { later } from '../../../core/clock';
import { defineTable } from '../../../core/schema/table';
import type { Write } from '../../../core/writes/write';
import type { ChatRow } from '../chatRow';
import type { Entry } from './journal';
import type { EndedWait, WaitOutcome } from './state';

export interface WaitRow {
  id: string;
  workspace_id: string;
  channel_id: string;
  department_id: string | null;
  /** Who ended it; null for a bot, or a reply from Meta's own apps. */
  member_id: string | null;
  started_at: string;
  ended_at: string;
  outcome: WaitOutcome;
  is_first: boolean;
  window_missed: boolean;
  /** Its length in opening time, by the hours that held when it ended. */
  seconds: number;
  /** The part of that since the chat last moved. */
  held_seconds: number;
}

export const waitRows = defineTable<WaitRow>()({
  name: 'waits',
  columns: [
    'id',
    'workspace_id',
    'channel_id',
    'department_id',
    'member_id',
    'started_at',
    'ended_at',
    'outcome',
    'is_first',
    'window_missed',
    'seconds',
    'held_seconds',
  ],
});

/** A snooze or a block only interrupts a wait, and one that the team started is no customer's. */
function rowOf(write: Write, chat: ChatRow, wait: EndedWait | null, { event }: Entry): WaitRow | null {
  if (!wait?.asked_at || wait.outcome === 'snoozed' || wait.outcome === 'blocked') return null;
  // Word of a reply from Meta's own apps may arrive long after the customer had it.
  const isFromMeta = event.type === 'replied' && !event.message.author_id;
  const endedAt = isFromMeta ? later(wait.asked_at, event.message.created_at) : write.nowIso;
  const end = Date.parse(endedAt);
  const secondsSince = (time: string): number =>
    Math.round(openMsBetween(write.workspace.routing.hours, Date.parse(time), end) / 1000);
  const by = 'by' in event ? event.by : null;
  return {
    id: `${chat.workspace_id}:${wait.order}`,
    workspace_id: chat.workspace_id,
    channel_id: chat.channel_id,
    department_id: chat.department_id,
    member_id: event.type === 'replied' ? event.message.author_id : by,
    started_at: wait.asked_at,
    ended_at: endedAt,
    outcome: wait.outcome,
    is_first: wait.is_first ?? false,
    window_missed: wait.window_missed || !isWindowOpen(chat.last_inbound_at, end),
    seconds: secondsSince(wait.asked_at),
    held_seconds: secondsSince(later(chat.assigned_at, wait.asked_at)),
  };
}

export function keepWaitRows(write: Write, chat: ChatRow, entry: Entry): void {
  const { before, after, event } = entry;
  const [was, is] = [before.ended_wait, after.ended_wait];
  if (was?.order === is?.order && was?.outcome === is?.outcome) return;
  const withdrawn = [after.wait?.order, is?.order].includes(was?.order) && rowOf(write, chat, was, entry);
  if (withdrawn) write.delete(waitRows, withdrawn);
  // Undo only puts back an ending that has its row already.
  const ended = event.type !== 'undone' && rowOf(write, chat, is, entry);
  if (ended) write.insert(waitRows, ended);
}

// What happened to each chat during a write, in order, for the last steps that act on it.
import type { MessageRow } from '../../../core/schema/rows';
import { perWrite, type Write } from '../../../core/writes/write';
import type { ChatRow } from '../chatRow';
import type { ChatEvent } from './events';
import type { ChatState } from './state';

/** Events that share one of these, such as the moves of a routing pass, make one alert a person. */
export interface Occasion {
  /** Part of a run of several commits, such as a backlog draining, so it adds to the run's alert. */
  continuing: boolean;
}

export interface Entry {
  event: ChatEvent;
  /** News or an alarm that the event raised has the same. */
  order: number;
  before: ChatState;
  after: ChatState;
  occasion: Occasion | undefined;
}

export interface ChatJournal {
  chat: ChatRow;
  /** As the write found it. */
  before: ChatState;
  entries: Entry[];
}

export interface Arrival {
  message: MessageRow;
  isFirst: boolean;
  standby: boolean;
  /** The chat as the message found it. */
  before: ChatState;
}

export const journals = perWrite(() => new Map<string, ChatJournal>());

function arrivalsAmong(entries: Entry[]): Arrival[] {
  return entries.flatMap(({ event, before }) => (event.type === 'customerWrote' ? { ...event, before } : []));
}

/** The customers' messages that this write has stored. */
export function allArrivals(write: Write): Arrival[] {
  return [...journals(write).values()].flatMap(({ entries }) => arrivalsAmong(entries));
}

/** Those that nobody has answered or archived later in the same write. */
export function unansweredArrivals({ entries }: ChatJournal): Arrival[] {
  return arrivalsAmong(entries.slice(entries.findLastIndex(({ after }) => after.wait === null) + 1));
}

export function wasOpenedBy({ entries }: ChatJournal, memberId: string | null): boolean {
  return entries.some(({ event }) => event.type === 'seen' && event.opened && event.by === memberId);
}

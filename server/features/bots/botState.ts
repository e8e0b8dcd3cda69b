// What a chat's `bot_state` holds, and the ways a chat leaves its flow early.
import { HOUR, windowClosesAt } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import type { EventOf } from '../conversations/lifecycle/events';
import { insertNote } from '../conversations/notes';
import { chosenFrom, type Reply } from './matching';
import type { Pause } from './stepTypes';

const HANDOFF_NOTE = 'Bot handoff';

/** What a flow has done so far, which decides whether it has answered the customer when it finishes. */
export interface Progress {
  /** It started from a keyword or a person, or the customer chose one of its buttons. */
  isWanted: boolean;
  /** The customer wrote something that it did not use, before its keyword or since. */
  leftSomething: boolean;
  /** It has sent something since the customer's last message. */
  hasSpoken: boolean;
  /** The booking that each of its steps last made. */
  bookings?: Record<string, string>;
}

export const NO_PROGRESS: Progress = { isWanted: false, leftSomething: false, hasSpoken: false };

interface BotState {
  pause?: Pause;
  /** When the flow stops waiting. */
  until?: string;
  progress?: Progress;
}

function stateOf(chat: ChatRow): BotState {
  return (chat.bot_state ?? {}) as BotState;
}

export function pauseOf(chat: ChatRow): Pause | null {
  return stateOf(chat).pause ?? null;
}

/** Whether the reply picks one of the choices that the chat's flow is offering. */
export function isChoice(chat: ChatRow, reply: Reply): boolean {
  const pause = pauseOf(chat);
  return pause !== null && chosenFrom(pause, reply) !== undefined;
}

export function progressOf(chat: ChatRow): Progress {
  return stateOf(chat).progress ?? NO_PROGRESS;
}

/** It gives up an hour before the window closes, while a person can still write freely. */
export function pauseFlow(
  write: Write,
  chat: ChatRow,
  flowId: string,
  pause: Pause,
  progress: Progress,
): void {
  const closes = windowClosesAt(chat.last_inbound_at);
  const memory: BotState = {
    pause,
    progress,
    until: iso(closes - HOUR > write.now ? closes - HOUR : closes),
  };
  applyEvent(write, chat, { type: 'botPaused', flowId, nodeId: pause.node_id, memory });
}

export function noteUnusedMessage(write: Write, chat: ChatRow): void {
  const pause = pauseOf(chat);
  if (chat.bot_flow_id && pause)
    pauseFlow(write, chat, chat.bot_flow_id, pause, { ...progressOf(chat), leftSomething: true });
}

/** Clears the bot and puts the chat in the queue. */
export function handOff(write: Write, chat: ChatRow, how: Omit<EventOf<'botHandedOff'>, 'type'> = {}): void {
  insertNote(write, chat, { body: HANDOFF_NOTE });
  applyEvent(write, chat, { type: 'botHandedOff', ...how });
}

export function stopFlow(write: Write, chat: ChatRow): ChatRow {
  return applyEvent(write, chat, { type: 'botEnded', answered: false });
}

/** For a flow that cannot go on. A chat in which nobody is waiting stays where it is. */
export function abandonFlow(write: Write, chat: ChatRow): void {
  if (chat.waiting_since === null) stopFlow(write, chat);
  else handOff(write, chat);
}

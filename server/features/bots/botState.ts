// What a chat's `bot_state` holds, and the ways a chat leaves its flow early.
import { HOUR, windowClosesAt } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Write } from '../../core/writes/write';
import { handOffFromBot } from '../assignment/move';
import type { ChatRow } from '../conversations/chatRow';
import { NO_BOT } from '../conversations/chatState';
import { conversations } from '../conversations/chatTable';
import type { Pause } from './stepTypes';

interface BotState {
  pause?: Pause;
  /** When the flow stops waiting. */
  until?: string;
  /** The start of the wait in which the chat was last handed off. */
  handed_off?: string | null;
}

function stateOf(chat: ChatRow): BotState {
  return (chat.bot_state ?? {}) as BotState;
}

export function pauseOf(chat: ChatRow): Pause | null {
  return stateOf(chat).pause ?? null;
}

/** It gives up an hour before the window closes, while a person can still write freely. */
export function pauseFlow(write: Write, chat: ChatRow, flowId: string, pause: Pause): void {
  const closes = windowClosesAt(chat.last_inbound_at);
  const until = iso(closes - HOUR > write.now ? closes - HOUR : closes);
  const bot_state: BotState = { pause, until };
  write.update(conversations, chat, { bot_flow_id: flowId, bot_node_id: pause.node_id, bot_state });
}

export function handOff(write: Write, chat: ChatRow): void {
  handOffFromBot(write, chat);
  const bot_state: BotState = { handed_off: chat.waiting_since };
  write.update(conversations, chat, { bot_state });
}

/** A keyword must not take a customer back out of the queue that a bot sent them to. */
export function awaitsPersonAfterHandoff(chat: ChatRow): boolean {
  return chat.waiting_since !== null && stateOf(chat).handed_off === chat.waiting_since;
}

/** For a flow that cannot go on. A chat in which nobody is waiting stays where it is. */
export function abandonFlow(write: Write, chat: ChatRow): void {
  if (chat.waiting_since === null) write.update(conversations, chat, NO_BOT);
  else handOff(write, chat);
}

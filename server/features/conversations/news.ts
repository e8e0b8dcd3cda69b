// What happened to each chat during a write, for the last steps that act on it: bots and notifications.

import type { AssignmentRow, MessageRow } from '../../core/schema/rows';
import { perWrite, type Write } from '../../core/writes/write';
import type { ChatRow } from './chatRow';

export interface Arrival {
  message: MessageRow;
  /** The customer had never written in this chat. */
  isFirst: boolean;
  reopened: boolean;
  /** Another app owns the thread, so bots keep quiet. */
  standby: boolean;
}

/** Moves that share one of these make one notification a person. */
export interface MoveGroup {
  /** Part of a long run, such as a backlog draining, so it adds to the person's last summary. */
  continuing: boolean;
}

export interface ChatNews {
  chat: ChatRow;
  arrivals: Arrival[];
  /** How many of the arrivals had come when the chat was last answered or archived; null if it was not. */
  settledAfter: number | null;
  moves: { assignment: AssignmentRow; group: MoveGroup | undefined }[];
  openedBy: string[];
  /** Messages whose text was changed or unsent. */
  amended: MessageRow[];
  handedOff: boolean;
  unanswered: boolean;
}

export const allNews = perWrite(() => new Map<string, ChatNews>());

export function newsOf(write: Write, chat: ChatRow): ChatNews {
  const news = allNews(write).get(chat.id) ?? {
    chat,
    arrivals: [],
    settledAfter: null,
    moves: [],
    openedBy: [],
    amended: [],
    handedOff: false,
    unanswered: false,
  };
  allNews(write).set(chat.id, news);
  return news;
}

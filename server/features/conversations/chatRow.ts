// A chat as the server holds it.
import type * as Records from '@team-inbox/contract';
import type { ContactRow, InWorkspace } from '../../core/schema/rows';

/** Kept so that a failed reply, or unarchiving, gives the customer their place back. */
export interface EndedWait {
  since: string;
  order: number;
  /** The replies that stand behind its end. Empty when archiving ended it. */
  reply_ids: string[];
}

export interface ChatRow extends Records.Conversation, InWorkspace {
  contact: ContactRow;
  customer_user_id: string | null;
  customer_phone: string | null;
  /** The newest customer message for which no read mark has gone out. */
  unmarked_external_id: string | null;
  /** When a person last answered. */
  last_reply_at: string | null;
  assigned_at: string | null;
  /** The router chose the assignee, so the unanswered timer may move the chat. */
  routed: boolean;
  /** The customer wrote while the assignee was off, and they still are. */
  needs_cover: boolean;
  /** `needs_cover` before the last move, for Undo. */
  needed_cover: boolean;
  /** The alert about several chats that counts this one. */
  shared_alert_id: string | null;
  /** Breaks ties in `waiting_since` by arrival. */
  wait_order: number;
  ended_wait: EndedWait | null;
  /** Released it, or let it time out, during this wait. */
  passed_over: string[];
  /** Had it during this wait. */
  held_by: string[];
  rest_until: string | null;
  timer_moves: number;
  timer_alerted: boolean;
  bot_state: unknown;
}

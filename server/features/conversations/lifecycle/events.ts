// Everything that can happen to a chat.
import type { AssignmentReason, Clearing, RoutingExplanation } from '@team-inbox/contract';
import type { MessageRow } from '../../../core/schema/rows';
import type { Unread } from './state';

export interface Move {
  to: string | null;
  /** Undefined leaves the department as it is. */
  departmentId?: string | null;
  /** Null for the system. */
  by: string | null;
  reason: AssignmentReason;
  note?: string | null;
  /** Only the router gives one. */
  explanation?: RoutingExplanation;
  /** One chat passed on by a person, one of a selection, one held by someone who is leaving, or Take next. */
  manner?: 'handOver' | 'bulk' | 'leaving' | 'unseen';
  needsReply?: boolean;
}

export type ChatEvent =
  /** With `standby` another app owns the thread, so bots keep quiet. */
  | { type: 'customerWrote'; message: MessageRow; isFirst: boolean; standby: boolean }
  /** They opened the chat, or had a call answered. That opens the window and asks for nothing. */
  | { type: 'customerCameBy'; at: string }
  /** A reply with no author came from Meta's own apps. */
  | { type: 'replied'; message: MessageRow }
  | { type: 'replyFailed'; message: MessageRow }
  | { type: 'replyCancelled'; message: MessageRow }
  | { type: 'needsReply'; by: string | null }
  /** The customer has paid, and no flow is there to answer that. */
  | { type: 'paid' }
  | { type: 'noReplyNeeded'; by: string }
  | ({ type: 'moved' } & Move)
  | { type: 'undone'; by: string }
  /** They opened the chat, or only dismissed its alert. */
  | { type: 'seen'; by: string; opened: boolean }
  | { type: 'archived'; by: string }
  | { type: 'unarchived'; by: string }
  /** One of a selection. `unread` is what marking it read took away. */
  | { type: 'cleared'; by: string; action: Clearing; unread?: Unread }
  | { type: 'blocked'; by: string }
  | { type: 'unblocked'; by: string }
  | { type: 'snoozed'; by: string; until: string }
  | { type: 'woke'; by: string | null }
  | { type: 'urgencySet'; urgent: boolean }
  /** The assignee has gone off, or come back. */
  | { type: 'coverChanged'; keep?: boolean }
  | { type: 'departmentDeleted' }
  | { type: 'botStarted' }
  | { type: 'botPaused'; flowId: string; nodeId: string; memory: unknown }
  | { type: 'botEnded'; answered: boolean }
  /** With `unsent`, what the flow said never reached the customer. */
  | { type: 'botHandedOff'; departmentId?: string | null; unsent?: boolean }
  /** `deadline` is any of the fixed times in `dueAt`. */
  | { type: 'timerFired'; timer: 'deadline' | 'unanswered' | 'unopened' };

export type EventOf<Type extends ChatEvent['type']> = Extract<ChatEvent, { type: Type }>;

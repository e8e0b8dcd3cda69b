// Turns members and chats into what the router takes.
import { poolIdOf, type Routing, waitRank } from '@team-inbox/contract';
import type { MemberRow } from '../../core/schema/rows';
import type { ChatRow } from '../conversations/chatRow';
import { isOverdue, passedOver } from '../conversations/derivedColumns';
import type { Seat, WaitingChat } from './router';

export function toSeat(member: MemberRow, routing: Routing, load = 0): Seat {
  const { id, role, status, availability, not_responding } = member;
  const limit = member.chat_limit ?? routing.limit;
  return { id, role, status, availability, not_responding, load, limit, lastTurn: member.last_turn };
}

function causeOf(chat: ChatRow): WaitingChat['cause'] {
  if (chat.queued) return chat.assignee_id === null ? 'unassigned' : 'assignee_off';
  return isOverdue(chat) ? 'unanswered' : 'assignee_busy';
}

export function toWaitingChat(chat: ChatRow, routing: Routing): WaitingChat {
  return {
    id: chat.id,
    poolId: poolIdOf(chat, routing),
    rank: waitRank(chat),
    waitingSince: chat.waiting_since ?? '',
    waitOrder: chat.wait_order,
    contactAssigneeId: chat.contact.assignee_id,
    cause: causeOf(chat),
    skip: passedOver(chat),
    lastChoice: Object.keys(chat.wait?.skips ?? {}),
  };
}

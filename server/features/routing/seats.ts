// Turns members and chats into what the router takes.
import type { Routing } from '@team-inbox/contract';
import type { MemberRow } from '../../core/schema/rows';
import type { ChatRow } from '../conversations/chatRow';
import type { Seat, WaitingChat } from './router';

export function toSeat(member: MemberRow, routing: Routing, load = 0): Seat {
  const { id, role, status, availability } = member;
  return {
    id,
    role,
    status,
    availability,
    load,
    limit: member.chat_limit ?? routing.limit,
    lastTurn: member.last_turn,
  };
}

export function toWaitingChat(chat: ChatRow, timedOut = false): WaitingChat {
  const queueCause = chat.assignee_id === null ? 'unassigned' : 'assignee_off';
  return {
    id: chat.id,
    channelId: chat.channel_id,
    waitingSince: chat.waiting_since ?? '',
    waitOrder: chat.wait_order,
    contactAssigneeId: chat.contact.assignee_id,
    cause: timedOut ? 'unanswered' : queueCause,
    skip: timedOut ? [...chat.passed_over, ...chat.held_by, chat.assignee_id ?? ''] : chat.passed_over,
  };
}

// The table of chats, and the event that a change to one makes.
import { Conversation } from '@team-inbox/contract';
import { z } from 'zod';
import { defineTable } from '../../core/schema/table';
import type { ChatRow } from './chatRow';
import { busyUntil, isQueued, timerFrom } from './derivedColumns';

const PublicChat = z.compile(Conversation);

export const conversations = defineTable<ChatRow>({
  name: 'conversations',
  columns: [
    ...Conversation.keyof().exclude(['contact']).options,
    'workspace_id',
    'customer_user_id',
    'customer_phone',
    'unmarked_external_id',
    'last_reply_at',
    'assigned_at',
    'routed',
    'needs_cover',
    'needed_cover',
    'shared_alert_id',
    'wait_order',
    'ended_wait',
    'passed_over',
    'held_by',
    'rest_until',
    'timer_moves',
    'timer_alerted',
    'bot_state',
  ],
  derived: {
    queued: isQueued,
    busy_until: busyUntil,
    timer_from: timerFrom,
    tags: (chat) => chat.contact.tags,
  },
  announce: (row) => ({ type: 'conversation.updated', data: PublicChat.parse(row) }),
});

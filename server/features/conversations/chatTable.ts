// The table of chats, and the event that a change to one makes.
import { Conversation, waitRank } from '@team-inbox/contract';
import { z } from 'zod';
import { defineTable } from '../../core/schema/table';
import type { ChatRow } from './chatRow';
import { groupAlertIds, lineId, passedOver, timerFrom, unopenedFrom } from './derivedColumns';
import { dueAt } from './lifecycle/deadlines';
import { type ChatState, STATE_FIELDS } from './lifecycle/state';

const PublicChat = z.compile(Conversation);

/** Previews, unread counts and addresses are plain updates. The rest changes through `applyEvent`. */
export const conversations = defineTable<ChatRow, keyof ChatState>()({
  name: 'conversations',
  columns: [
    ...new Set([...Conversation.keyof().exclude(['contact']).options, ...STATE_FIELDS]),
    'workspace_id',
    'customer_user_id',
    'unmarked_external_id',
    'inbound_seq',
    'thread_end',
    'away_sent_at',
    'group_alerts',
  ],
  joined: ['contact'],
  derived: {
    line_id: lineId,
    wait_rank: (chat) => chat.wait && waitRank(chat),
    rest_until: (chat) => chat.wait?.rest_until,
    passed_over: (chat) => lineId(chat) && passedOver(chat),
    timer_from: timerFrom,
    unopened_from: unopenedFrom,
    due_at: dueAt,
    group_alert_ids: (chat) => chat.group_alerts && groupAlertIds(chat),
    tags: (chat) => chat.contact.tags,
  },
  announce: (row) => ({ type: 'conversation.updated', data: PublicChat.parse(row) }),
});

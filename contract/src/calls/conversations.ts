// The inbox, and what can be done to a chat apart from assigning and sending.
import { z } from 'zod';
import { byId, idField, pageOf, pageQuery, queryFlag, queryTags, textField, timeField } from '../fields';
import { LIMITS } from '../limits';
import { Conversation, FoundConversation, WaitStage } from '../records/conversations';
import { Message, Note, ThreadItem } from '../records/messages';
import type { Call } from './call';

/** Several tags match a chat that has any of them. `status` defaults to open, and in a search to any. */
export const inboxFilterQuery = z
  .object({
    assignee: z.union([z.enum(['me', 'unassigned']), idField]),
    channel_id: idField,
    status: z.enum(['open', 'archived', 'any']),
    unread: queryFlag,
    is_group: queryFlag,
    needs_reply: queryFlag,
    tags: queryTags,
    department_id: idField,
    snoozed: queryFlag,
    scheduled: queryFlag,
    blocked: queryFlag,
    queued: queryFlag,
    is_load: queryFlag,
    wait_stage: WaitStage,
    /** `waiting` is the queue's order, followed by the chats that need no reply. */
    sort: z.enum(['newest', 'waiting']),
  })
  .partial();

/** The chat's `seq` as the person saw it. */
const asSeen = z.object({ seen_seq: z.coerce.number<number>().int().min(0).optional() });

export const conversationCalls = {
  listConversations: {
    method: 'GET',
    path: '/conversations',
    access: 'member',
    summary:
      'Chats, newest first. `q` searches names, phones, tags, fields, messages and notes, on all channels but `except_channel_id`',
    query: inboxFilterQuery.extend(pageQuery.shape).extend({
      q: z.string().trim().max(LIMITS.searchChars).optional(),
      except_channel_id: idField.optional(),
    }),
    response: pageOf(FoundConversation),
  },
  countConversations: {
    method: 'GET',
    path: '/conversations/counts',
    access: 'member',
    summary: 'The size of each tab under a filter, capped at 1,000',
    query: inboxFilterQuery.omit({ assignee: true }),
    response: z.object({ mine: z.number(), unassigned: z.number(), all: z.number() }),
  },
  countWaiting: {
    method: 'GET',
    path: '/conversations/waiting',
    access: 'member',
    summary: 'How many chats need a reply, for each channel that has any',
    response: pageOf(z.object({ channel_id: z.string(), count: z.number() })),
  },
  openConversation: {
    method: 'POST',
    path: '/conversations',
    access: 'member',
    summary: 'Find or create the chat with a contact on a channel',
    body: z.object({ contact_id: idField, channel_id: idField }),
    response: Conversation,
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    access: 'member',
    summary: 'One chat',
    params: byId,
    response: Conversation,
  },
  listContactConversations: {
    method: 'GET',
    path: '/contacts/:id/conversations',
    access: 'member',
    summary: "All of a contact's chats",
    params: byId,
    response: pageOf(Conversation),
  },
  getThread: {
    method: 'GET',
    path: '/conversations/:id/thread',
    access: 'member',
    summary:
      'Messages, notes and assignments, newest first, before the position `cursor`. With `from`: oldest first from that position on, and `next_cursor` is the next `from`. `quoted` holds the messages they quote',
    params: byId,
    query: pageQuery.extend({ from: z.string().max(300).optional() }),
    response: pageOf(ThreadItem).extend({ quoted: z.array(Message) }),
  },
  addNote: {
    method: 'POST',
    path: '/conversations/:id/notes',
    access: 'member',
    summary: 'Add an internal note. Repeating a `client_id` returns the same note',
    params: byId,
    body: z.object({
      body: textField(LIMITS.noteChars),
      client_id: idField.optional(),
      mention_ids: z.array(idField).max(50).default([]),
    }),
    response: Note,
  },
  markRead: {
    method: 'POST',
    path: '/conversations/:id/read',
    access: 'member',
    summary:
      "Clear the unread count and the caller's alerts, and send the read mark. It does nothing if the customer has written since `seen_seq`",
    params: byId,
    query: asSeen,
    response: Conversation,
  },
  markSeen: {
    method: 'POST',
    path: '/conversations/:id/seen',
    access: 'member',
    summary:
      'Clear only the caller’s alerts and "New to you", as opening a chat in incognito does. It does nothing if the customer has written since `seen_seq`',
    params: byId,
    query: asSeen,
    response: Conversation,
  },
  markUnread: {
    method: 'POST',
    path: '/conversations/:id/unread',
    access: 'member',
    summary: 'Show the chat as unread',
    params: byId,
    response: Conversation,
  },
  archive: {
    method: 'POST',
    path: '/conversations/:id/archive',
    access: 'member',
    summary:
      'Archive the chat, which ends its wait and keeps its assignee. It is refused if the customer has written since `seen_seq`',
    params: byId,
    query: asSeen,
    response: Conversation,
  },
  unarchive: {
    method: 'POST',
    path: '/conversations/:id/unarchive',
    access: 'member',
    summary: 'Reopen the chat, with the wait that archiving ended',
    params: byId,
    response: Conversation,
  },
  noReplyNeeded: {
    method: 'POST',
    path: '/conversations/:id/no-reply-needed',
    access: 'member',
    summary: 'End the wait without replying. It is refused if the customer has written since `seen_seq`',
    params: byId,
    query: asSeen,
    response: Conversation,
  },
  needsReply: {
    method: 'POST',
    path: '/conversations/:id/needs-reply',
    access: 'member',
    summary: 'Start a wait, as after a holding answer',
    params: byId,
    response: Conversation,
  },
  snooze: {
    method: 'POST',
    path: '/conversations/:id/snooze',
    access: 'member',
    summary:
      'Put the chat away for up to 90 days, or wake it with null. It is refused if the customer has written since `seen_seq`',
    params: byId,
    query: asSeen,
    body: z.object({ until: timeField.nullable() }),
    response: Conversation,
  },
  undoSnooze: {
    method: 'POST',
    path: '/conversations/:id/snooze/undo',
    access: 'member',
    summary: 'Take back your own snooze within 10 seconds, leaving the chat as it was',
    params: byId,
    response: Conversation,
  },
  setUrgent: {
    method: 'POST',
    path: '/conversations/:id/urgent',
    access: 'member',
    summary: 'Put the chat first in the queue, or clear the mark',
    params: byId,
    body: z.object({ urgent: z.boolean() }),
    response: Conversation,
  },
} as const satisfies Record<string, Call>;

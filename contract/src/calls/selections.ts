// Changing many chats at once, apart from assigning them.
import { z } from 'zod';
import { idField, tagsField, timeField } from '../fields';
import { LIMITS } from '../limits';
import { Clearing, Conversation } from '../records/conversations';
import type { Call } from './call';

const selection = <Item extends z.ZodType>(item: Item) => z.array(item).min(1).max(LIMITS.bulkAssign);
/** Those that were already as asked are in neither list. */
const outcome = z.object({ changed_ids: z.array(z.string()), refused_ids: z.array(z.string()) });
/** Changed chats that would make the answer too large come only as events. */
const outcomeWithChats = outcome.extend({ conversations: z.array(Conversation) });

export const selectionCalls = {
  clearMany: {
    method: 'POST',
    path: '/conversations/clear',
    access: 'member',
    summary:
      'Archive chats, or mark them read or as needing no reply. One whose customer has written since the chat’s `seen_seq` is refused',
    body: z.object({
      action: Clearing,
      chats: selection(z.object({ id: idField, seen_seq: z.number().int().min(0).optional() })),
    }),
    response: outcomeWithChats,
  },
  undoClearMany: {
    method: 'POST',
    path: '/conversations/clear/undo',
    access: 'member',
    summary: 'Take back your own clearing within 10 seconds, leaving the chats as they were',
    body: z.object({ chats: selection(z.object({ id: idField })) }),
    response: outcomeWithChats,
  },
  tagMany: {
    method: 'POST',
    path: '/contacts/tags',
    access: 'member',
    summary: 'Add and remove tags on several contacts. One who would have too many is refused',
    body: z.object({
      contact_ids: selection(idField),
      add: tagsField.default([]),
      remove: tagsField.default([]),
    }),
    response: outcome,
  },
  countQuiet: {
    method: 'GET',
    path: '/conversations/quiet',
    access: 'admin',
    summary: 'The open chats with no message or move since a time: those that need a reply, and the rest',
    query: z.object({ since: timeField }),
    response: z.object({ waiting: z.number(), settled: z.number() }),
  },
  archiveQuiet: {
    method: 'POST',
    path: '/conversations/quiet/archive',
    access: 'admin',
    summary: 'Archive those chats. Unless `finished`, the rest follow in the background',
    body: z.object({ since: timeField, include_waiting: z.boolean().default(false) }),
    response: z.object({ finished: z.boolean() }),
  },
} as const satisfies Record<string, Call>;

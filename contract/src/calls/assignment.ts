// Assigning, its history, and routing.
import { z } from 'zod';
import { byId, formatField, idField, pageOf, pageQuery, timeField } from '../fields';
import { LIMITS } from '../limits';
import { Assignment, AssignmentReason } from '../records/assignments';
import { Contact } from '../records/contacts';
import { Conversation } from '../records/conversations';
import { Routing, WaitReason, Workload } from '../records/routing';
import type { Call } from './call';
import { chatLimitField, memberIdsField } from './team';

const move = z.object({
  member_id: idField.nullable(),
  note: z.string().trim().max(LIMITS.handOverNoteChars).nullish(),
});
const expectedVersion = z.number().int().min(0).optional();
/** Naming only a department hands the chat to it. A null department takes the chat out of its own. */
const chatMove = move.extend({ member_id: idField.nullish(), department_id: idField.nullish() });
const bulkResults = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      moved: z.boolean(),
      conversation: Conversation.nullable(),
      error: z.object({ code: z.string(), message: z.string() }).nullable(),
    }),
  ),
});

export const assignmentCalls = {
  assign: {
    method: 'POST',
    path: '/conversations/:id/assign',
    access: 'member',
    summary: 'Assign a chat, or release it with a null member. A 409 has the chat in `details.conversation`',
    params: byId,
    body: chatMove.extend({ expected_version: expectedVersion, needs_reply: z.boolean().optional() }),
    response: Conversation,
  },
  undoAssign: {
    method: 'POST',
    path: '/conversations/:id/assign/undo',
    access: 'member',
    summary: 'Reverse your own last move, given the version that it returned',
    params: byId,
    body: z.object({ expected_version: z.number().int().min(1) }),
    response: Conversation,
  },
  assignMany: {
    method: 'POST',
    path: '/conversations/assign',
    access: 'member',
    summary: 'Assign several chats, with a result for each',
    body: chatMove.extend({
      chats: z
        .array(z.object({ id: idField, expected_version: expectedVersion }))
        .min(1)
        .max(LIMITS.bulkAssign),
    }),
    response: bulkResults,
  },
  undoAssignMany: {
    method: 'POST',
    path: '/conversations/assign/undo',
    access: 'member',
    summary: 'Reverse your own bulk move, given the versions that it returned',
    body: z.object({
      chats: z
        .array(z.object({ id: idField, expected_version: expectedVersion.unwrap() }))
        .min(1)
        .max(LIMITS.bulkAssign),
    }),
    response: bulkResults,
  },
  takeNext: {
    method: 'POST',
    path: '/conversations/take-next',
    access: 'member',
    summary: 'Take the first chat in the queue; 409 `queue_empty` if there is none',
    body: z.object({ channel_id: idField.optional() }),
    response: Conversation,
  },
  assignContact: {
    method: 'POST',
    path: '/contacts/:id/assign',
    access: 'member',
    summary: "Set a contact's usual person",
    params: byId,
    body: move,
    response: Contact,
  },
  listChatAssignments: {
    method: 'GET',
    path: '/conversations/:id/assignments',
    access: 'member',
    summary: "A chat's history, oldest first",
    params: byId,
    query: pageQuery.extend({ limit: pageQuery.shape.limit.unwrap().default(LIMITS.maxPageSize) }),
    response: pageOf(Assignment),
  },
  listContactAssignments: {
    method: 'GET',
    path: '/contacts/:id/assignments',
    access: 'member',
    summary: 'The history of a contact and their chats, newest first',
    params: byId,
    query: pageQuery,
    response: pageOf(Assignment),
  },
  listAssignments: {
    method: 'GET',
    path: '/assignments',
    access: 'admin',
    summary: 'The log, newest first. `member_id` matches moves to, from or by them, and `q` a customer',
    query: pageQuery.extend({
      member_id: idField.optional(),
      department_id: idField.optional(),
      contact_id: idField.optional(),
      q: z.string().trim().max(LIMITS.searchChars).optional(),
      reason: AssignmentReason.optional(),
      since: timeField.optional(),
      until: timeField.optional(),
      format: formatField,
    }),
    response: pageOf(Assignment.extend({ contact_name: z.string(), channel_id: z.string().nullable() })),
  },
  getRouting: {
    method: 'GET',
    path: '/routing',
    access: 'member',
    summary: 'The routing settings',
    response: Routing,
  },
  updateRouting: {
    method: 'PATCH',
    path: '/routing',
    access: 'admin',
    summary: 'Change the routing settings. `pools` is replaced whole',
    body: z
      .object({
        enabled: z.boolean(),
        limit: chatLimitField,
        unanswered_minutes: z.number().int().min(1).max(1440).nullable(),
        unopened_minutes: z.number().int().min(1).max(1440).nullable(),
        sticky: z.boolean(),
        pools: z.record(idField, memberIdsField),
        serving_admin_ids: memberIdsField,
      })
      .partial(),
    response: Routing,
  },
  getWorkload: {
    method: 'GET',
    path: '/workload',
    access: 'member',
    summary: "Each active member's load, the head of the queue, and who is next on each channel",
    response: Workload,
  },
  getWaitReason: {
    method: 'GET',
    path: '/conversations/:id/wait-reason',
    access: 'member',
    summary: 'Why a chat has not been routed',
    params: byId,
    response: WaitReason,
  },
} as const satisfies Record<string, Call>;

// Assigning, its history, and routing.
import { z } from 'zod';
import { byId, idField, pageOf, pageQuery, timeField } from '../fields';
import { LIMITS } from '../limits';
import { Assignment, AssignmentReason } from '../records/assignments';
import { Contact } from '../records/contacts';
import { Conversation } from '../records/conversations';
import { Routing, WaitReason, Workload } from '../records/routing';
import type { Call } from './call';
import { chatLimitField } from './team';

const move = z.object({
  member_id: idField.nullable(),
  note: z.string().trim().max(LIMITS.handOverNoteChars).nullish(),
});
const expectedVersion = z.number().int().min(0).optional();
const memberIds = z.array(idField).max(LIMITS.maxMemberPageSize);

export const assignmentCalls = {
  assign: {
    method: 'POST',
    path: '/conversations/:id/assign',
    access: 'member',
    summary: 'Assign a chat, or release it with a null member. A 409 has the chat in `details.conversation`',
    params: byId,
    body: move.extend({ expected_version: expectedVersion }),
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
    body: move.extend({
      chats: z
        .array(z.object({ id: idField, expected_version: expectedVersion }))
        .min(1)
        .max(LIMITS.bulkAssign),
    }),
    response: z.object({
      results: z.array(
        z.object({
          id: z.string(),
          conversation: Conversation.nullable(),
          error: z.object({ code: z.string(), message: z.string() }).nullable(),
        }),
      ),
    }),
  },
  takeNext: {
    method: 'POST',
    path: '/conversations/take-next',
    access: 'member',
    summary: 'Take the chat that has waited longest; 409 `queue_empty` if there is none',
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
    summary: 'The log, newest first. `member_id` matches moves to, from or by them',
    query: pageQuery.extend({
      member_id: idField.optional(),
      reason: AssignmentReason.optional(),
      since: timeField.optional(),
      until: timeField.optional(),
    }),
    response: pageOf(Assignment.extend({ contact_name: z.string() })),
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
        pools: z.record(idField, memberIds),
        serving_admin_ids: memberIds,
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

// Members of the workspace.
import { z } from 'zod';
import {
  byId,
  done,
  emailField,
  idField,
  nameField,
  pageOf,
  pageQuery,
  queryFlag,
  timeField,
  timeZoneField,
} from '../fields';
import { LIMITS } from '../limits';
import { Availability, Member } from '../records/team';
import type { Call } from './call';
import { weekField } from './hours';

const givenRole = z.enum(['admin', 'agent']);
export const chatLimitField = z.number().int().min(1).max(1000).nullable();
export const memberIdsField = z.array(idField).max(LIMITS.maxMemberPageSize);

/** What becomes of the waiting chats of someone who goes off. With neither, colleagues cover them. */
export const leavingChoice = z
  .object({
    keep_chats: z.boolean(),
    /** One person gets them; with null they are unassigned. */
    hand_over_to: idField.nullable(),
  })
  .partial();
export type LeavingChoice = z.output<typeof leavingChoice>;

export const teamCalls = {
  listMembers: {
    method: 'GET',
    path: '/members',
    access: 'member',
    summary: 'Members; removed ones, whose names history needs, on request',
    query: pageQuery.extend({
      limit: z.coerce
        .number<number>()
        .int()
        .min(1)
        .max(LIMITS.maxMemberPageSize)
        .default(LIMITS.maxMemberPageSize),
      include_removed: queryFlag.default(false),
    }),
    response: pageOf(Member),
  },
  inviteMember: {
    method: 'POST',
    path: '/members',
    access: 'admin',
    summary: 'Invite someone by e-mail, or repeat their invitation',
    body: z.object({
      email: emailField,
      role: givenRole.default('agent'),
      display_name: nameField.optional(),
    }),
    response: Member,
  },
  updateMember: {
    method: 'PATCH',
    path: '/members/:id',
    access: 'member',
    summary: 'Change your own name, availability or shifts; admins change others, and roles and limits',
    params: byId,
    body: z
      .object({
        display_name: nameField,
        role: givenRole,
        availability: Availability,
        break_until: timeField.nullable(),
        off_until: timeField.nullable(),
        shifts: weekField.nullable(),
        /** The zone of `shifts`. It counts only in a workspace that has no hours, shifts or zone yet. */
        time_zone: timeZoneField,
        chat_limit: chatLimitField,
        ...leavingChoice.shape,
      })
      .partial(),
    response: Member,
  },
  markActive: {
    method: 'POST',
    path: '/me/active',
    access: 'member',
    summary: 'Say that the app has come to the front, which ends "Not responding"',
    response: done,
  },
  memberHoldings: {
    method: 'GET',
    path: '/members/:id/holdings',
    access: 'member',
    summary: 'What a member holds, before removing them or going off',
    params: byId,
    response: z.object({
      open_chats: z.number(),
      /** Leaves out lapsed waits, as going off does. */
      waiting_chats: z.number(),
      archived_chats: z.number(),
      contacts: z.number(),
      scheduled_messages: z.number(),
      /** How many devices they are signed in on. Signing out of the last sets them off. */
      sign_ins: z.number(),
    }),
  },
  handOverWaiting: {
    method: 'POST',
    path: '/members/:id/hand-over',
    access: 'member',
    summary: "Move a member's chats that need a reply to one person or the queue",
    params: byId,
    body: z.object({ member_id: idField.nullable().default(null) }),
    response: z.object({ moved: z.number() }),
  },
  removeMember: {
    method: 'DELETE',
    path: '/members/:id',
    access: 'admin',
    summary: 'Remove a member, moving their chats and contacts to one person or the queue',
    params: byId,
    body: z.object({ hand_over_to: idField.nullable().default(null) }),
    response: Member,
  },
} as const satisfies Record<string, Call>;

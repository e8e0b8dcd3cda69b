// One move of a chat or a contact. Rows are never changed.
import { z } from 'zod';
import { recordBase } from '../fields';

export const AssignmentReason = z.enum([
  'manual',
  'taken',
  'replied',
  'released',
  'undone',
  'round_robin',
  'contact_assignee',
  'assignee_off',
  'assignee_busy',
  'unanswered',
  'member_removed',
  'bot_handoff',
]);
export type AssignmentReason = z.infer<typeof AssignmentReason>;

/** How many members of the pool could not take a chat, by cause. */
export const PassedOver = z.object({
  at_limit: z.number(),
  on_break: z.number(),
  off: z.number(),
  had_it: z.number(),
  /** Absent when there is none. */
  not_responding: z.number().optional(),
});
export type PassedOver = z.infer<typeof PassedOver>;

export const RoutingExplanation = z.object({
  why: z.enum(['oldest_turn', 'contact_assignee']),
  passed_over: PassedOver,
});
export type RoutingExplanation = z.infer<typeof RoutingExplanation>;

export const Assignment = recordBase.extend({
  conversation_id: z.string().nullable(),
  contact_id: z.string().nullable(),
  from_member_id: z.string().nullable(),
  member_id: z.string().nullable(),
  /** The chat's department after the move. */
  department_id: z.string().nullable(),
  by_id: z.string().nullable(),
  reason: AssignmentReason,
  note: z.string().nullable(),
  explanation: RoutingExplanation.nullable(),
  position: z.string(),
  at: z.string(),
});
export type Assignment = z.infer<typeof Assignment>;

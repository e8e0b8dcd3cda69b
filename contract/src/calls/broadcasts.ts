// Broadcasts, from draft to re-targeting.
import { z } from 'zod';
import { byId, idField, pageOf, pageQuery, queryTags, repeatable, tagsField, timeField } from '../fields';
import { LIMITS } from '../limits';
import { Broadcast, BroadcastAudience, BroadcastFailure } from '../records/broadcasts';
import type { Call } from './call';
import { deleteCall, readCall } from './crud';

const value = z.string().max(LIMITS.captionChars, `Use at most ${LIMITS.captionChars} characters`);

/** By the variable's name, or as a list in the template's order. */
const varsField = z
  .union([
    z.record(z.string().max(100), value),
    z.array(value).transform((values) => Object.fromEntries(values.map((one, index) => [index + 1, one]))),
  ])
  .refine((vars) => Object.keys(vars).length <= 100, 'A template has at most 100 variables');

export const broadcastBody = z
  .object({
    channel_id: idField,
    template_id: idField,
    include_tags: tagsField,
    exclude_tags: tagsField,
    vars: varsField,
    media_id: idField.nullable(),
    name_fallback: z
      .string()
      .trim()
      .max(LIMITS.nameChars, `Use at most ${LIMITS.nameChars} characters`)
      .regex(/^[^{}]+$/, 'Give a word to stand for the name, without braces'),
    send_at: timeField.nullable(),
  })
  .partial();

export const broadcastCalls = {
  listBroadcasts: {
    method: 'GET',
    path: '/broadcasts',
    access: 'admin',
    summary: 'Broadcasts, newest first',
    query: pageQuery,
    response: pageOf(Broadcast),
  },
  countAudience: {
    method: 'GET',
    path: '/broadcasts/audience',
    access: 'admin',
    summary: 'How many contacts a broadcast would reach now, and why others are left out',
    query: z.object({
      channel_id: idField,
      include_tags: queryTags.default([]),
      exclude_tags: queryTags.default([]),
      parent_id: idField.optional(),
    }),
    response: BroadcastAudience,
  },
  createBroadcast: {
    method: 'POST',
    path: '/broadcasts',
    access: 'admin',
    summary: 'Save a draft. With `parent_id` it goes to those who did not reply to that broadcast',
    body: broadcastBody.extend({ ...repeatable, template_id: idField, parent_id: idField.nullish() }),
    response: Broadcast,
  },
  getBroadcast: readCall('/broadcasts/:id', 'admin', 'One broadcast, with its counts', Broadcast),
  listBroadcastFailures: {
    method: 'GET',
    path: '/broadcasts/:id/failures',
    access: 'admin',
    summary: 'The recipients whose message failed, and why',
    params: byId,
    query: pageQuery,
    response: pageOf(BroadcastFailure),
  },
  updateBroadcast: {
    method: 'PATCH',
    path: '/broadcasts/:id',
    access: 'admin',
    summary: 'Change a broadcast that has not started',
    params: byId,
    body: broadcastBody,
    response: Broadcast,
  },
  deleteBroadcast: deleteCall(
    '/broadcasts/:id',
    'admin',
    'Delete a broadcast that is not sending. Its messages stay',
  ),
  sendBroadcast: {
    method: 'POST',
    path: '/broadcasts/:id/send',
    access: 'admin',
    summary:
      'Start a broadcast with any last changes, or schedule it if it has a `send_at`. Repeating this sends nothing twice',
    params: byId,
    body: broadcastBody,
    response: Broadcast,
  },
  resumeBroadcast: {
    method: 'POST',
    path: '/broadcasts/:id/resume',
    access: 'admin',
    summary: 'Let a paused broadcast go to those who have not had it, with the template’s text as it is now',
    params: byId,
    body: broadcastBody,
    response: Broadcast,
  },
  cancelBroadcast: {
    method: 'POST',
    path: '/broadcasts/:id/cancel',
    access: 'admin',
    summary: 'Stop a broadcast. What has left cannot be called back',
    params: byId,
    response: Broadcast,
  },
} as const satisfies Record<string, Call>;

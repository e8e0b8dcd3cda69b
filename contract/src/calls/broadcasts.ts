// Broadcasts, from draft to re-targeting.
import { z } from 'zod';
import { byId, idField, pageOf, pageQuery, queryTags, tagsField, timeField } from '../fields';
import { LIMITS } from '../limits';
import { Broadcast, BroadcastAudience } from '../records/broadcasts';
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
    body: broadcastBody.extend({ template_id: idField, parent_id: idField.nullish() }),
    response: Broadcast,
  },
  getBroadcast: readCall('/broadcasts/:id', 'admin', 'One broadcast, with its counts', Broadcast),
  updateBroadcast: {
    method: 'PATCH',
    path: '/broadcasts/:id',
    access: 'admin',
    summary: 'Change a draft or a scheduled broadcast',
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
    summary: 'Start a broadcast, or schedule it if it has a `send_at`. Repeating this sends nothing twice',
    params: byId,
    body: broadcastBody.pick({ send_at: true }),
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

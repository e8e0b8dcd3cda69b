// Contacts, their tags, and segments.
import { z } from 'zod';
import {
  byId,
  idField,
  nameField,
  pageOf,
  pageQuery,
  phoneField,
  queryTags,
  repeatable,
  tagsField,
} from '../fields';
import { LIMITS } from '../limits';
import { Contact, ListedContact, Segment } from '../records/contacts';
import type { Call } from './call';
import { deleteCall } from './crud';

/** In `custom`, only the given keys change, and null clears one. */
export const contactBody = z
  .object({
    name: nameField,
    phone: phoneField.nullable(),
    handle: nameField.nullable(),
    tags: tagsField,
    assignee_id: idField.nullable(),
    custom: z.record(z.string().max(60), z.union([z.string().max(1000), z.number(), z.null()])),
    opted_in: z.boolean(),
    blocked: z.boolean(),
  })
  .partial();

const segmentBody = z.object({ name: nameField, include_tags: tagsField, exclude_tags: tagsField }).partial();

export const contactCalls = {
  listContacts: {
    method: 'GET',
    path: '/contacts',
    access: 'member',
    summary: 'Contacts by name: those that match `q`, have any of `tags` and none of `exclude_tags`',
    query: pageQuery.extend({
      q: z.string().trim().max(LIMITS.searchChars).optional(),
      tags: queryTags.optional(),
      exclude_tags: queryTags.optional(),
    }),
    response: pageOf(ListedContact),
  },
  createContact: {
    method: 'POST',
    path: '/contacts',
    access: 'member',
    summary: 'Add a contact. A number in use answers 409, with its holder in `details.contact_id`',
    body: contactBody.extend(repeatable),
    response: Contact,
  },
  deleteContact: deleteCall('/contacts/:id', 'admin', 'Erase a contact with all their chats and files'),
  getContact: {
    method: 'GET',
    path: '/contacts/:id',
    access: 'member',
    summary: 'One contact',
    params: byId,
    response: Contact,
  },
  updateContact: {
    method: 'PATCH',
    path: '/contacts/:id',
    access: 'member',
    summary: 'Change a contact',
    params: byId,
    body: contactBody,
    response: Contact,
  },
  changeTags: {
    method: 'POST',
    path: '/contacts/:id/tags',
    access: 'member',
    summary: "Add and remove tags without overwriting a colleague's change",
    params: byId,
    body: z.object({ add: tagsField.default([]), remove: tagsField.default([]) }),
    response: Contact,
  },
  listTags: {
    method: 'GET',
    path: '/tags',
    access: 'member',
    summary: 'Tags in use, most used first',
    response: pageOf(z.object({ tag: z.string(), contacts: z.number() })),
  },
  listSegments: {
    method: 'GET',
    path: '/segments',
    access: 'member',
    summary: 'Saved segments by name',
    response: pageOf(Segment),
  },
  createSegment: {
    method: 'POST',
    path: '/segments',
    access: 'member',
    summary: 'Save a tag filter under a name',
    body: segmentBody.required({ name: true }).extend(repeatable),
    response: Segment,
  },
  updateSegment: {
    method: 'PATCH',
    path: '/segments/:id',
    access: 'member',
    summary: 'Change a segment',
    params: byId,
    body: segmentBody,
    response: Segment,
  },
  deleteSegment: deleteCall('/segments/:id', 'member', 'Delete a segment. Its contacts stay'),
} as const satisfies Record<string, Call>;

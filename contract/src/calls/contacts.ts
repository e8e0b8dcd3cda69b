// Contacts and their tags.
import { z } from 'zod';
import { byId, idField, nameField, pageOf, phoneField, tagsField } from '../fields';
import { Contact } from '../records/contacts';
import type { Call } from './call';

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
  })
  .partial();

export const contactCalls = {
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
} as const satisfies Record<string, Call>;

// The extra facts that a workspace keeps about its contacts.
import { z } from 'zod';
import { byId, nameField, pageOf, slugOf, textField } from '../fields';
import { CustomField } from '../records/contacts';
import type { Call } from './call';
import { deleteCall, readCall } from './crud';

export const CUSTOM_KEY_CHARS = 60;

const customFieldBody = z
  .object({
    key: textField(CUSTOM_KEY_CHARS)
      .transform((key) => (/^[a-z]\w*$/i.test(key) ? key : slugOf(key)))
      .pipe(z.string().min(1, 'A key needs Latin letters or digits').max(CUSTOM_KEY_CHARS)),
    label: nameField,
    type: CustomField.shape.type,
    options: z
      .array(nameField)
      .max(100, 'A field has at most 100 options')
      .transform((options) => [...new Set(options)]),
  })
  .partial();

export const customFieldCalls = {
  listCustomFields: {
    method: 'GET',
    path: '/custom-fields',
    access: 'member',
    summary: 'Custom fields, oldest first',
    response: pageOf(CustomField),
  },
  createCustomField: {
    method: 'POST',
    path: '/custom-fields',
    access: 'admin',
    summary: 'Add a custom field. It needs a `label` or a `key`, and is `text` by default',
    body: customFieldBody,
    response: CustomField,
  },
  getCustomField: readCall('/custom-fields/:id', 'member', 'One custom field', CustomField),
  updateCustomField: {
    method: 'PATCH',
    path: '/custom-fields/:id',
    access: 'admin',
    summary: 'Change a custom field. Its key and type are fixed',
    params: byId,
    body: customFieldBody,
    response: CustomField,
  },
  deleteCustomField: deleteCall('/custom-fields/:id', 'admin', 'Delete a custom field and its values'),
} as const satisfies Record<string, Call>;

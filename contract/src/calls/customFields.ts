// The extra facts that a workspace keeps about its contacts.
import { z } from 'zod';
import { byId, nameField, pageOf, queryFlag, repeatable, slugOf, textField } from '../fields';
import { CustomField } from '../records/contacts';
import type { Call } from './call';
import { deleteCall, readCall } from './crud';

export const CUSTOM_KEY_CHARS = 60;

/** Options that differ only in case are one, spelled as it first appears. */
function withoutRepeats(options: string[]): string[] {
  const folded = options.map((option) => option.normalize('NFC').toLowerCase());
  return options.filter((_, index) => folded.indexOf(folded[index] ?? '') === index);
}

const customFieldBody = z
  .object({
    key: textField(CUSTOM_KEY_CHARS)
      .transform((key) => (/^[a-z]\w*$/i.test(key) ? key : slugOf(key)))
      .pipe(z.string().min(1, 'A key needs Latin letters or digits').max(CUSTOM_KEY_CHARS)),
    label: nameField,
    type: CustomField.shape.type,
    options: z.array(nameField).max(100, 'A field has at most 100 options').transform(withoutRepeats),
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
    body: customFieldBody.extend(repeatable),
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
  deleteCustomField: {
    ...deleteCall(
      '/custom-fields/:id',
      'admin',
      'Delete a custom field and its values. One that a live flow uses needs `confirmed`',
    ),
    query: z.object({ confirmed: queryFlag.optional() }),
  },
} as const satisfies Record<string, Call>;

// Named sets of members to which a chat can be handed.
import { z } from 'zod';
import { byId, nameField, pageOf, tagsField } from '../fields';
import { Department } from '../records/routing';
import type { Call } from './call';
import { deleteCall } from './crud';
import { memberIdsField } from './team';

export const departmentFields = z.object({
  name: nameField,
  member_ids: memberIdsField.min(1, 'Choose at least one person').transform((ids) => [...new Set(ids)]),
  tags: tagsField.optional(),
});

export const departmentCalls = {
  listDepartments: {
    method: 'GET',
    path: '/departments',
    access: 'member',
    summary: 'The departments, oldest first',
    response: pageOf(Department),
  },
  createDepartment: {
    method: 'POST',
    path: '/departments',
    access: 'admin',
    summary: 'Make a department. A new wait of a contact with one of its `tags` goes to it',
    body: departmentFields,
    response: Department,
  },
  updateDepartment: {
    method: 'PATCH',
    path: '/departments/:id',
    access: 'admin',
    summary: 'Change a department',
    params: byId,
    body: departmentFields.partial(),
    response: Department,
  },
  deleteDepartment: deleteCall(
    '/departments/:id',
    'admin',
    "Delete a department, returning its chats to their channels' pools",
  ),
} as const satisfies Record<string, Call>;

// A new contact, with the defaults that hold however it arrives.
import { newId } from '../../core/ids';
import type { ContactRow } from '../../core/schema/rows';
import { contacts } from '../../core/schema/tables';
import type { ChangeOptions, Write } from '../../core/writes/write';

export function insertContact(
  write: Write,
  fields: Pick<ContactRow, 'name'> & Partial<ContactRow>,
  options?: ChangeOptions,
): ContactRow {
  const defaults = {
    id: newId(),
    seq: 0,
    workspace_id: write.workspace.id,
    has_name: true,
    named_by: null,
    phone: null,
    handle: null,
    is_group: false,
    tags: [],
    assignee_id: null,
    custom: {},
    opted_in: false,
    marketing_stopped: false,
    blocked: false,
    created_at: write.nowIso,
  };
  return write.insert(contacts, { ...defaults, ...fields }, options);
}

// Creating, changing and erasing a contact at a person's request.
import { type api, type CallResult, type CheckedInput, LIMITS } from '@team-inbox/contract';
import { sql } from '../../core/database/reader';
import { invalid, Refusal } from '../../core/errors';
import { withoutTrunkPrefix } from '../../core/phones';
import { phoneKey } from '../../core/schema/derived';
import type { ContactRow } from '../../core/schema/rows';
import { contacts } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { checkAssignable } from '../assignment/assignable';
import { setUsualPerson } from '../assignment/usualPerson';
import { followBlock } from '../conversations/blocking';
import { withCustomValues } from './customFields';
import { insertContact } from './insertContact';
import { leaveOldNumber } from './phoneEdit';

type ContactInput = CheckedInput<typeof api.updateContact>['body'];

const TYPED_NAME = { has_name: true, named_by: 'team' } as const;

async function refuseDuplicate(write: Write, phone: string, ownId?: string): Promise<void> {
  const [holder] = await write.select(
    contacts,
    sql`workspace_id = ${write.workspace.id} and phone_key = ${phoneKey(phone)}`,
  );
  if (!holder || holder.id === ownId) return;
  throw new Refusal(409, 'duplicate_contact', `${holder.name} already has this number.`, {
    field: 'phone',
    details: { contact_id: holder.id },
  });
}

/** Every refusal comes from here, before anything has changed. */
async function checkedFields(
  write: Write,
  { assignee_id, custom, ...fields }: ContactInput,
  contact?: ContactRow,
): Promise<Partial<ContactRow>> {
  if (assignee_id && assignee_id !== contact?.assignee_id) checkAssignable(write, assignee_id, 'assignee_id');
  if (fields.phone && contact?.is_group) throw invalid('A group has no phone number.', 'phone');
  fields.phone &&= withoutTrunkPrefix(fields.phone);
  if (fields.phone) await refuseDuplicate(write, fields.phone, contact?.id);
  return custom
    ? { ...fields, custom: await withCustomValues(write, contact?.custom ?? {}, custom) }
    : fields;
}

export async function createContact(write: Write, input: ContactInput, by: string): Promise<ContactRow> {
  const fields = await checkedFields(write, input);
  const name = fields.name ?? fields.phone ?? fields.handle;
  if (!name) throw invalid('Give the contact a name.', 'name');
  const contact = insertContact(write, {
    ...fields,
    name,
    ...(input.name ? TYPED_NAME : { has_name: false }),
  });
  return input.assignee_id ? setUsualPerson(write, contact, { to: input.assignee_id, by }) : contact;
}

/** A phone that only stands in for a name changes with the phone. */
function naming(contact: ContactRow, { name, phone }: Partial<ContactRow>): Partial<ContactRow> {
  if (name !== undefined && name !== contact.name) return TYPED_NAME;
  return phone && !contact.has_name && contact.name === contact.phone ? { name: phone } : {};
}

export async function updateContact(
  write: Write,
  contact: ContactRow,
  input: ContactInput,
  by: string,
): Promise<ContactRow> {
  const fields = await checkedFields(write, input, contact);
  if (fields.phone !== undefined && fields.phone !== contact.phone) await leaveOldNumber(write, contact);
  const wasBlocked = contact.blocked;
  write.update(contacts, contact, { ...fields, ...naming(contact, fields) });
  if (contact.blocked !== wasBlocked) await followBlock(write, contact, by);
  const to = input.assignee_id;
  return to === undefined || to === contact.assignee_id
    ? contact
    : setUsualPerson(write, contact, { to, by });
}

export function changeTags(
  write: Write,
  contact: ContactRow,
  { add, remove }: { add: string[]; remove: string[] },
): ContactRow {
  const tags = [...new Set([...contact.tags, ...add])].filter((tag) => !remove.includes(tag));
  if (tags.length > LIMITS.tagsPerContact)
    throw invalid(`A contact has at most ${LIMITS.tagsPerContact} tags.`, 'add');
  return write.update(contacts, contact, { tags });
}

export async function tagMany(
  write: Write,
  { contact_ids, add, remove }: CheckedInput<typeof api.tagMany>['body'],
): Promise<CallResult<typeof api.tagMany>> {
  const held = await write.load(contacts, contact_ids);
  const outcome: CallResult<typeof api.tagMany> = { changed_ids: [], refused_ids: [] };
  for (const id of new Set(contact_ids)) {
    const contact = held.get(id);
    const has = (tag: string): boolean => contact?.tags.includes(tag) ?? false;
    if (contact && add.every(has) && !remove.some(has)) continue;
    const tagged = contact && write.orRefusal(() => changeTags(write, contact, { add, remove }));
    outcome[!tagged || tagged instanceof Refusal ? 'refused_ids' : 'changed_ids'].push(id);
  }
  return outcome;
}

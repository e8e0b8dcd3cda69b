// Custom fields: their definitions, and the check on a contact's values.
import {
  api,
  type CheckedInput,
  type Contact,
  CUSTOM_KEY_CHARS,
  CustomField,
  readCustomValue,
  slugOf,
} from '@team-inbox/contract';
import { NIL } from 'uuid';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { conflict, found, invalid } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { newId } from '../../core/ids';
import { remover } from '../../core/jobs/removals';
import { wholeList } from '../../core/paging';
import { readOwn } from '../../core/records';
import { defineTable } from '../../core/schema/table';
import { createOnce } from '../../core/writes/createOnce';
import type { Write } from '../../core/writes/write';
import { fieldRemoval, keysBeingCleared } from '../erasure/fieldRemoval';

const MAX_FIELDS = 100;

type FieldInput = CheckedInput<typeof api.updateCustomField>['body'];

const customFields = defineTable<CustomField>()({
  name: 'custom_fields',
  columns: CustomField.keyof().options,
  announce: (data) => ({ type: 'custom_field.updated', data }),
  announceDeletion: ({ id, key }) => ({ type: 'custom_field.deleted', data: { id, key } }),
});

export function loadCustomFields(write: Write): Promise<CustomField[]> {
  return write.select(customFields, sql`workspace_id = ${write.workspace.id} order by id`);
}

/** `current` with the changes applied. Null or blank clears a value. */
export async function withCustomValues(
  write: Write,
  current: Contact['custom'],
  changes: Record<string, string | number | null>,
): Promise<Contact['custom']> {
  const fields = await loadCustomFields(write);
  const values = new Map(Object.entries(current));
  for (const [key, given] of Object.entries(changes)) {
    if (given === null || String(given).trim() === '') {
      values.delete(key);
      continue;
    }
    const field = fields.find((one) => one.key === key);
    if (!field) throw invalid(`There is no custom field with the key “${key}”.`, `custom.${key}`);
    const read = readCustomValue(field, given);
    if ('problem' in read) throw invalid(`${field.label}: ${read.problem}`, `custom.${key}`);
    values.set(key, read.value);
  }
  return Object.fromEntries(values);
}

function keyFor(label: string, taken: Set<string>): string {
  const base = slugOf(label).slice(0, CUSTOM_KEY_CHARS - 4) || 'field';
  let key = base;
  for (let suffix = 2; taken.has(key); suffix++) key = `${base}_${suffix}`;
  return key;
}

function checked(field: CustomField, all: CustomField[]): CustomField {
  const others = all.filter((other) => other.id !== field.id);
  if (others.some((other) => other.key === field.key))
    throw invalid('Another field has this key.', 'key', 'duplicate');
  if (others.some((other) => other.label.toLowerCase() === field.label.toLowerCase())) {
    throw invalid('Another field has this name.', 'label', 'duplicate');
  }
  if (field.type !== 'select') return { ...field, options: [] };
  if (field.options.length === 0) throw invalid('Add at least one option.', 'options');
  return field;
}

async function refuseToStrandValues(write: Write, field: CustomField, kept: string[]): Promise<void> {
  const dropped = field.options.filter((option) => !kept.includes(option));
  if (dropped.length === 0) return;
  const [used] = await write.query<{ name: string; value: string }>(sql`
    select name, custom ->> ${field.key} as value from contacts
    where workspace_id = ${write.workspace.id} and custom ->> ${field.key} = any(${dropped}) limit 1`);
  if (used) throw invalid(`“${used.value}” is still chosen for ${used.name}. Change that first.`, 'options');
}

async function createField(write: Write, input: FieldInput): Promise<CustomField> {
  const { type = 'text', options = [], label = input.key } = input;
  if (!label) throw invalid('Give the field a name.', 'label');
  const all = await loadCustomFields(write);
  if (all.length >= MAX_FIELDS) throw invalid(`A workspace has at most ${MAX_FIELDS} custom fields.`);
  const clearing = await keysBeingCleared(write);
  const key = input.key ?? keyFor(label, new Set([...clearing, ...all.map((field) => field.key)]));
  if (clearing.includes(key))
    throw invalid('A deleted field with this key is still being cleared. Try again in a minute.', 'key');
  const field = { id: newId(), seq: 0, workspace_id: write.workspace.id, key, label, type, options };
  return write.insert(customFields, checked(field, all));
}

async function updateField(write: Write, id: string, input: FieldInput): Promise<CustomField> {
  const all = await loadCustomFields(write);
  const field = found(write.peek(customFields, id), 'custom field');
  const changed = checked({ ...field, ...input }, all);
  for (const fixed of ['key', 'type'] as const) {
    if (changed[fixed] !== field[fixed])
      throw invalid(`A field’s ${fixed} cannot change. Add a new field.`, fixed);
  }
  await refuseToStrandValues(write, field, changed.options);
  return write.update(customFields, field, changed);
}

const MAX_FLOWS_NAMED = 3;

async function refuseToBreakFlows(write: Write, { key }: CustomField): Promise<void> {
  const flows = await write.query<{ name: string }>(sql`select name from bot_flows
    where workspace_id = ${write.workspace.id} and active and nodes @> ${JSON.stringify([{ field: key }])} order by id`);
  if (flows.length === 0) return;
  const named = flows.slice(0, MAX_FLOWS_NAMED).map(({ name }) => `“${name}”`);
  const rest = flows.length > named.length ? [`${flows.length - named.length} more`] : [];
  const names = new Intl.ListFormat('en').format([...named, ...rest]);
  const which = flows.length === 1 ? 'flow' : 'flows';
  throw conflict('field_in_use', `The ${which} ${names} would stop working without this field.`);
}

export function addCustomFieldRoutes(context: Context): void {
  const { route, db, writes } = context;
  route(api.listCustomFields, async ({ workspaceId }) =>
    wholeList(await db.select(customFields, sql`workspace_id = ${workspaceId} order by id`)),
  );
  route(api.getCustomField, (input) => readOwn(db, customFields, input, 'custom field'));

  route(api.createCustomField, ({ workspaceId, body }) =>
    writes.run(workspaceId, (write) =>
      createOnce(write, customFields, body, {
        create: (input) => createField(write, input),
        update: ({ id }, input) => updateField(write, id, input),
      }),
    ),
  );
  route(api.updateCustomField, ({ workspaceId, params, body }) =>
    writes.run(workspaceId, (write) => updateField(write, params.id, body)),
  );

  const removeField = remover(context, fieldRemoval);
  route(api.deleteCustomField, async ({ workspaceId, params, query }) => {
    await removeField(workspaceId, async (write) => {
      const field = found(await write.get(customFields, params.id), 'custom field');
      if (!query.confirmed) await refuseToBreakFlows(write, field);
      write.delete(customFields, field);
      return { label: field.label, state: { key: field.key, after: NIL } };
    });
    return OK;
  });
}

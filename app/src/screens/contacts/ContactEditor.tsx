// The form for a new or existing contact.
import { zodResolver } from '@hookform/resolvers/zod';
import {
  api,
  type Contact,
  type CustomField,
  contactBody,
  customValueOf,
  nameField,
  phoneField,
  writeCustomValue,
} from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { ApiError } from '../../api/errors';
import { useCustomFields } from '../../components/contacts/useCustomFields';
import { useTagSuggestions } from '../../components/contacts/useTagSuggestions';
import {
  Button,
  ControlledField,
  EditorSheet,
  SwitchRow,
  TagInput,
  VERBATIM_INPUT,
} from '../../components/ui';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { call } from '../../services/call';
import { navigate } from '../../services/navigate';
import { emptyAsAbsent } from '../../utils/emptyAsAbsent';
import { CustomValueField, valueProblem } from './CustomValueField';

const schema = contactBody
  .pick({ tags: true, opted_in: true })
  .required()
  .extend({
    name: nameField,
    phone: emptyAsAbsent(phoneField.optional()),
    handle: emptyAsAbsent(nameField.optional()),
    /** The edited values, by field id: a key such as `constructor` cannot be a form's path. */
    edits: z.record(z.string(), z.string()),
  });
type Values = z.output<typeof schema>;

function schemaFor(fields: CustomField[]): typeof schema {
  const edits = schema.shape.edits.superRefine((typed, context) => {
    for (const field of fields) {
      const message = valueProblem(field, typed[field.id]);
      if (message) context.addIssue({ code: 'custom', message, path: [field.id] });
    }
  });
  return schema.extend({ edits });
}

export type ContactStart = Partial<Pick<Contact, 'name' | 'phone'>>;

interface ContactEditorProps {
  contact?: Contact;
  /** What a new contact begins with. */
  start?: ContactStart;
  onClose: () => void;
}

function typedValues(contact: Partial<Contact>): z.input<typeof schema> {
  return {
    name: contact.name ?? '',
    phone: contact.phone ?? '',
    handle: contact.handle ?? '',
    tags: contact.tags ?? [],
    opted_in: contact.opted_in ?? false,
    edits: {},
  };
}

function editedValues(edits: Values['edits'], fields: CustomField[]): Record<string, string> {
  return Object.fromEntries(fields.flatMap(({ id, key }) => (id in edits ? [[key, edits[id] ?? '']] : [])));
}

/** Only what this person changed, so that a colleague's or a bot's change meanwhile is kept. */
function changedFields(
  opened: Partial<Contact>,
  values: Values,
  fields: CustomField[],
): z.input<typeof contactBody> {
  const ifChanged = <Value,>(value: Value, before: Value): Value | undefined =>
    value === before ? undefined : value;
  return {
    name: ifChanged(values.name, opened.name),
    phone: ifChanged(values.phone ?? null, opened.phone ?? null),
    handle: ifChanged(values.handle ?? null, opened.handle ?? null),
    opted_in: ifChanged(values.opted_in, opened.opted_in),
    custom: editedValues(values.edits, fields),
  };
}

async function saveChanges(opened: Contact, values: Values, fields: CustomField[]): Promise<void> {
  const params = { id: opened.id };
  await call(api.updateContact, { params, body: changedFields(opened, values, fields) });
  const add = values.tags.filter((tag) => !opened.tags.includes(tag));
  const remove = opened.tags.filter((tag) => !values.tags.includes(tag));
  if (add.length + remove.length > 0) await call(api.changeTags, { params, body: { add, remove } });
}

export function ContactEditor({ contact, start, onClose }: ContactEditorProps): ReactNode {
  const [opened] = useState(contact);
  const [holderId, setHolderId] = useState<string>();
  const fields = useCustomFields().data?.items ?? [];
  const suggestions = useTagSuggestions();
  const form = useForm({
    resolver: zodResolver(schemaFor(fields)),
    defaultValues: typedValues(opened ?? start ?? {}),
  });
  const { control } = form;
  const edited = useController({ control, name: 'edits' }).field;

  function show(contactId: string): void {
    onClose();
    navigate('Contact', { contactId });
  }

  const submit = useSubmit(form, async (values, once) => {
    try {
      if (opened) return await saveChanges(opened, values, fields).then(onClose);
      const { edits, phone = null, handle = null, ...rest } = values;
      const body = { ...rest, phone, handle, custom: editedValues(edits, fields), ...once };
      show((await call(api.createContact, { body })).id);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'duplicate_contact')
        setHolderId(String(error.details?.contact_id));
      throw error;
    }
  });

  return (
    <EditorSheet title={t(opened ? 'contacts.edit' : 'contacts.add')} onClose={onClose} {...submit}>
      <ControlledField
        control={control}
        name="name"
        label={t('contacts.name')}
        autoCapitalize="words"
        autoFocus={!opened}
      />
      {!opened?.is_group && (
        <ControlledField
          control={control}
          name="phone"
          label={t('contacts.phone')}
          hint={t('contacts.phoneHint')}
          inputMode="tel"
          onChangeText={() => setHolderId(undefined)}
        />
      )}
      {holderId && <Button kind="tinted" label={t('contacts.openExisting')} onPress={() => show(holderId)} />}
      <ControlledField control={control} name="handle" label={t('contacts.handle')} {...VERBATIM_INPUT} />
      <Controller
        control={control}
        name="tags"
        render={({ field }) => (
          <TagInput
            inForm
            label={t('contacts.tags')}
            value={field.value}
            onChange={field.onChange}
            suggestions={suggestions}
          />
        )}
      />
      {fields.map((field) => (
        <CustomValueField
          key={field.id}
          field={field}
          value={edited.value[field.id] ?? writeCustomValue((opened && customValueOf(opened, field)) ?? '')}
          error={form.formState.errors.edits?.[field.id]?.message}
          onChange={(typed) => edited.onChange({ ...edited.value, [field.id]: typed })}
        />
      ))}
      <Controller
        control={control}
        name="opted_in"
        render={({ field }) => (
          <SwitchRow
            label={t('contacts.optedIn')}
            hint={t(opened?.marketing_stopped ? 'contacts.stoppedHint' : 'contacts.optedInHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </EditorSheet>
  );
}

// The workspace's custom fields, and the form for one.
import { zodResolver } from '@hookform/resolvers/zod';
import { api, CustomField, nameField } from '@team-inbox/contract';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCustomFields } from '../../components/contacts/useCustomFields';
import { RemovalProgress } from '../../components/RemovalProgress';
import {
  Badge,
  ConfirmedButton,
  ControlledField,
  EditorSheet,
  EmptyState,
  Field,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  Segmented,
} from '../../components/ui';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { call } from '../../services/call';
import { insistIfRefused } from '../../services/insist';
import { SPACE } from '../../theme';

const schema = z.object({
  label: nameField,
  type: CustomField.shape.type,
  options: z.string().transform((lines) => lines.split('\n').filter((line) => line.trim() !== '')),
});

function deleteField({ id }: CustomField): Promise<boolean> {
  return insistIfRefused(
    'field_in_use',
    (confirmed) => call(api.deleteCustomField, { params: { id }, query: { confirmed } }),
    { title: t('contacts.fields.inUseTitle'), confirmLabel: t('contacts.fields.deleteAnyway') },
  );
}

function FieldEditor({ field, onClose }: { field: CustomField | undefined; onClose: () => void }): ReactNode {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      label: field?.label ?? '',
      type: field?.type ?? 'text',
      options: field?.options.join('\n') ?? '',
    },
  });
  const type = form.watch('type');
  const submit = useSubmit(form, async (body, once) => {
    await (field
      ? call(api.updateCustomField, { params: { id: field.id }, body })
      : call(api.createCustomField, { body: { ...body, ...once } }));
    onClose();
  });
  return (
    <EditorSheet
      title={t(field ? 'contacts.fields.edit' : 'contacts.fields.add')}
      onClose={onClose}
      {...submit}
    >
      <ControlledField
        control={form.control}
        name="label"
        label={t('contacts.fields.label')}
        autoFocus={!field}
      />
      {!field && (
        <Field label={t('contacts.fields.type')}>
          <Segmented
            kind="choice"
            label={t('contacts.fields.type')}
            options={CustomField.shape.type.options.map((value) => ({
              value,
              label: t(`contacts.fields.types.${value}`),
            }))}
            value={type}
            onChange={(value) => form.setValue('type', value)}
          />
        </Field>
      )}
      {type === 'select' && (
        <ControlledField
          control={form.control}
          name="options"
          label={t('contacts.fields.options')}
          hint={t('contacts.fields.optionsHint')}
          multiline
        />
      )}
      {field && (
        <ConfirmedButton
          label={t('contacts.fields.delete')}
          title={t('contacts.fields.deleteTitle', { name: field.label })}
          message={t('contacts.fields.deleteMessage')}
          onConfirmed={() => deleteField(field).then((isGone) => isGone && onClose())}
        />
      )}
    </EditorSheet>
  );
}

export function CustomFieldsScreen(): ReactNode {
  const { data, ...state } = useCustomFields();
  const [editing, setEditing] = useState<{ field?: CustomField } | null>(null);
  const add = { label: t('contacts.fields.add'), onPress: () => setEditing({}) };
  function close(): void {
    setEditing(null);
    void state.refetch();
  }
  return (
    <Screen title={t('common.screens.CustomFields')} actions={<IconButton icon={Plus} {...add} />}>
      <RemovalProgress strip kind="custom_field" />
      <PagedList
        source={{ ...state, items: data?.items ?? [] }}
        contentContainerStyle={{ paddingTop: SPACE.medium }}
        keyExtractor={(field) => field.id}
        renderItem={({ item: field }) => (
          <ListRow
            card
            chevron
            title={field.label}
            subtitle={field.options.join(', ')}
            trailing={<Badge label={t(`contacts.fields.types.${field.type}`)} />}
            onPress={() => setEditing({ field })}
          />
        )}
        empty={
          <EmptyState
            icon={ListPlus}
            title={t('contacts.fields.emptyTitle')}
            message={t('contacts.fields.emptyMessage')}
            action={add}
          />
        }
      />
      {editing && <FieldEditor field={editing.field} onClose={close} />}
    </Screen>
  );
}

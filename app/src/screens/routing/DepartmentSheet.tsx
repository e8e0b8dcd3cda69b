// Making, changing or deleting one department.
import { zodResolver } from '@hookform/resolvers/zod';
import { api, type Department, departmentFields } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  ConfirmedButton,
  ControlledField,
  EditorSheet,
  PickerSheet,
  SelectField,
  TagInput,
  toggled,
} from '../../components/ui';
import { useCall } from '../../hooks/data/useCall';
import { useMembers } from '../../hooks/selectors';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { call } from '../../services/call';
import { memberOptions } from './memberOptions';

interface DepartmentSheetProps {
  /** Left out for a new one. */
  department?: Department;
  onClose: () => void;
}

export function DepartmentSheet({ department, onClose }: DepartmentSheetProps): ReactNode {
  const members = useMembers();
  const knownTags = useCall(api.listTags, {}).data?.items.map(({ tag }) => tag);
  const [choosing, setChoosing] = useState(false);
  const { name = '', member_ids = [], tags = [] } = department ?? {};
  const form = useForm({
    resolver: zodResolver(departmentFields),
    defaultValues: { name, member_ids, tags },
  });
  const people = useController({ control: form.control, name: 'member_ids' });
  const tagging = useController({ control: form.control, name: 'tags' });
  const submit = useSubmit(form, async (body) => {
    if (department) await call(api.updateDepartment, { params: { id: department.id }, body });
    else await call(api.createDepartment, { body });
    onClose();
  });
  const chosenIds = people.field.value;
  return (
    <EditorSheet {...submit} title={department?.name ?? t('departments.new')} onClose={onClose}>
      <ControlledField
        control={form.control}
        name="name"
        label={t('departments.name')}
        autoFocus={!department}
      />
      <SelectField
        label={t('departments.people')}
        value={members
          .flatMap((member) => (chosenIds.includes(member.id) ? member.display_name : []))
          .join(', ')}
        error={people.fieldState.error?.message}
        onPress={() => setChoosing(true)}
      />
      <TagInput
        label={t('departments.tags')}
        hint={t('departments.tagsHint')}
        error={tagging.fieldState.error?.message}
        value={tagging.field.value ?? []}
        suggestions={knownTags}
        onChange={tagging.field.onChange}
      />
      {department && (
        <ConfirmedButton
          label={t('departments.delete')}
          title={t('departments.deleteTitle', { name })}
          message={t('departments.deleteMessage')}
          onConfirmed={() => call(api.deleteDepartment, { params: { id: department.id } }).then(onClose)}
        />
      )}
      {choosing && (
        <PickerSheet
          title={t('departments.choosePeople')}
          options={memberOptions(members, member_ids)}
          selected={chosenIds}
          onPick={(id) => people.field.onChange(toggled(chosenIds, id))}
          onClose={() => setChoosing(false)}
        />
      )}
    </EditorSheet>
  );
}

// The form that submits a template, or a change to one, to the provider.
import { zodResolver } from '@hookform/resolvers/zod';
import { api, type Channel, type Template } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  Banner,
  ConfirmedButton,
  ControlledField,
  EditorSheet,
  PickerSheet,
  SelectField,
  Sheet,
  Text,
  VERBATIM_INPUT,
} from '../../components/ui';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { call } from '../../services/call';
import { toast } from '../../services/toast';

const CATEGORIES = ['marketing', 'utility'] as const;

interface TemplateSubmissionProps {
  template: Template | undefined;
  numbers: Channel[];
  onClose: () => void;
}

interface ExistingProps {
  template: Template;
  onClose: () => void;
}

function DeleteButton({ template: { id, name }, onClose }: ExistingProps): ReactNode {
  return (
    <ConfirmedButton
      label={t('templates.delete')}
      title={t('templates.deleteTitle', { name })}
      message={t('templates.deleteMessage')}
      onConfirmed={() => call(api.deleteTemplate, { params: { id } }).then(onClose)}
    />
  );
}

export function AuthenticationTemplate({ template, onClose }: ExistingProps): ReactNode {
  return (
    <Sheet title={template.name} onClose={onClose}>
      <Banner message={t('templates.wordedByWhatsApp')} />
      <Text selectable>{template.body}</Text>
      <DeleteButton template={template} onClose={onClose} />
    </Sheet>
  );
}

export function TemplateSubmission({ template, numbers, onClose }: TemplateSubmissionProps): ReactNode {
  const [picking, setPicking] = useState<'number' | 'category' | null>(null);
  const form = useForm({
    resolver: zodResolver(api.createTemplate.body),
    defaultValues: {
      channel_id: numbers[0]?.id,
      name: '',
      language: 'en',
      category: 'marketing',
      body: '',
      ...template,
    },
  });
  const { control } = form;
  const isApproved = template?.approval === 'approved';
  const [channelId, category] = form.watch(['channel_id', 'category']);
  const categories = CATEGORIES.map((value) => ({ value, label: t(`templates.categories.${value}`) }));
  const submit = useSubmit(form, async (body, once) => {
    const saved = await (template
      ? call(api.updateTemplate, {
          params: { id: template.id },
          body: { body: body.body, category: body.category },
        })
      : call(api.createTemplate, { body: { ...body, ...once } }));
    onClose();
    if (saved.approval === 'pending') toast.success(t('templates.submitted'));
  });

  return (
    <EditorSheet
      title={template?.name ?? t('templates.add')}
      saveLabel={t('templates.submit')}
      onClose={onClose}
      {...submit}
    >
      {template?.rejection_reason && <Banner tone="danger" message={template.rejection_reason} />}
      {isApproved && <Banner message={t('templates.editHint')} />}
      {!template && numbers.length > 1 && (
        <SelectField
          label={t('templates.number')}
          value={numbers.find((number) => number.id === channelId)?.label}
          onPress={() => setPicking('number')}
        />
      )}
      {!template && (
        <>
          <ControlledField
            control={control}
            name="name"
            label={t('templates.name')}
            hint={t('templates.nameHint')}
            autoFocus
            {...VERBATIM_INPUT}
          />
          <ControlledField
            control={control}
            name="language"
            label={t('templates.language')}
            hint={t('templates.languageHint')}
            {...VERBATIM_INPUT}
          />
        </>
      )}
      <SelectField
        label={t('templates.category')}
        value={categories.find(({ value }) => value === category)?.label}
        hint={isApproved ? t('templates.categoryFixed') : undefined}
        disabled={isApproved}
        onPress={() => setPicking('category')}
      />
      <ControlledField
        control={control}
        name="body"
        label={t('templates.body')}
        hint={t('templates.bodyHint', { examples: '{{1}}, {{2}}' })}
        multiline
      />
      {template && <DeleteButton template={template} onClose={onClose} />}
      <PickerSheet
        open={picking === 'number'}
        title={t('templates.number')}
        options={numbers.map(({ id, label, address }) => ({ value: id, label, hint: address }))}
        selected={channelId}
        onPick={(id) => form.setValue('channel_id', id)}
        onClose={() => setPicking(null)}
      />
      <PickerSheet<string>
        open={picking === 'category'}
        title={t('templates.category')}
        options={categories}
        selected={category}
        onPick={(value) => form.setValue('category', value, { shouldDirty: true })}
        onClose={() => setPicking(null)}
      />
    </EditorSheet>
  );
}

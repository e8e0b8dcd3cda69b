// Choosing a template, then filling its variables beside a preview.
import { zodResolver } from '@hookform/resolvers/zod';
import {
  fillTemplate,
  LIMITS,
  sendMessageBody,
  type Template,
  templateVariableNames,
} from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTemplates } from '../../hooks/selectors';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { RADIUS } from '../../theme';
import { RichText } from '../thread/RichText';
import {
  Badge,
  ControlledField,
  EditorSheet,
  GroupLabel,
  type PickerOption,
  PickerSheet,
  YStack,
} from '../ui';
import type { ComposerSheetProps } from './sheetProps';

const variablesForm = sendMessageBody.pick({ variables: true });

export function TemplateSheet({
  composer,
  template,
  onClose,
}: ComposerSheetProps & { template: Template }): ReactNode {
  const names = templateVariableNames(template.body);
  const form = useForm({
    resolver: zodResolver(variablesForm),
    defaultValues: { variables: names.map(() => '') },
  });
  const typed = useWatch({ control: form.control, name: 'variables' }) ?? [];
  const submit = useSubmit(form, async ({ variables }) => {
    // The body is what the thread shows while the message waits in the outbox.
    const body = fillTemplate(template.body, variables).slice(0, LIMITS.messageChars);
    if (await composer.sendOther({ kind: 'template', template_id: template.id, variables, body })) onClose();
  });
  const saveLabel = t(composer.sendAt ? 'chat.composer.sendLater' : 'chat.composer.send');
  return (
    <EditorSheet title={template.name} saveLabel={saveLabel} onClose={onClose} {...submit}>
      <YStack gap={8}>
        <GroupLabel>{t('chat.template.preview')}</GroupLabel>
        <YStack testID="template-preview" padding={12} borderRadius={RADIUS.bubble} backgroundColor="hovered">
          <RichText styled text={fillTemplate(template.body, typed)} />
        </YStack>
      </YStack>
      {names.map((name, index) => (
        <ControlledField
          key={name}
          control={form.control}
          name={`variables.${index}`}
          label={t('chat.template.variable', { name })}
        />
      ))}
    </EditorSheet>
  );
}

function optionOf({ id, name, language, body, approval, rejection_reason }: Template): PickerOption {
  const label = approval === 'approved' ? language : t(`chat.template.${approval}`);
  return {
    value: id,
    label: name,
    hint: rejection_reason ?? body,
    disabled: approval !== 'approved' || rejection_reason !== null,
    trailing: <Badge label={label} />,
  };
}

export function TemplatePicker({
  composer,
  onClose,
  onPick,
}: ComposerSheetProps & { onPick: (template: Template) => void }): ReactNode {
  const templates = useTemplates().filter(({ channel_id }) => channel_id === composer.chat.channel_id);
  function pick(id: string): void {
    const picked = templates.find((template) => template.id === id);
    if (picked) onPick(picked);
  }
  return (
    <PickerSheet
      title={t('chat.composer.templates')}
      emptyText={t('chat.template.none')}
      options={templates.map(optionOf).sort((a, b) => Number(a.disabled) - Number(b.disabled))}
      onPick={pick}
      onClose={onClose}
    />
  );
}

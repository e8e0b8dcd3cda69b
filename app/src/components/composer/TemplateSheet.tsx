// Choosing a template, then giving its values beside a preview.
import {
  fillTemplate,
  LIMITS,
  type Template,
  type TemplateSlot,
  templateFileKind,
  templateSlots,
} from '@team-inbox/contract';
import { type ReactNode, useRef, useState } from 'react';
import { type KnownNames, knownNames, nameFor } from '../../hooks/chat/knownNames';
import { useTemplates } from '../../hooks/selectors';
import { refusedSaves } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import type { Attachment } from '../../stores/slices/outbox';
import { SPACE } from '../../theme';
import { slotProblem, TemplateFields } from '../templates/TemplateFields';
import { TemplatePreview } from '../templates/TemplatePreview';
import { Badge, EditorSheet, GroupLabel, type PickerOption, PickerSheet, YStack } from '../ui';
import type { ComposerSheetProps } from './sheetProps';

function suggestedValue({ body, parts }: Template, { part, name }: TemplateSlot, names: KnownNames): string {
  if (part === 'header') return nameFor(name, parts?.header?.text ?? '', names);
  return part === 'body' ? nameFor(name, body, names) : '';
}

export function TemplateSheet({
  composer,
  template,
  onClose,
}: ComposerSheetProps & { template: Template }): ReactNode {
  const [typed, setTyped] = useState<ReadonlyMap<string, string>>(new Map());
  const [file, setFile] = useState<Attachment>();
  const [checking, setChecking] = useState(false);
  // A second press can come before the sheet has closed.
  const sending = useRef(false);
  const slots = templateSlots(template);
  const names = knownNames(composer.chat.contact);
  const variables = slots.map((slot) => typed.get(slot.key) ?? suggestedValue(template, slot, names));

  async function send(): Promise<void> {
    setChecking(true);
    const lacksFile = templateFileKind(template) && !file;
    if (lacksFile || slots.some((slot, place) => slotProblem(slot, variables[place])))
      return refusedSaves.emit();
    if (sending.current) return;
    sending.current = true;
    // The body is what the thread shows while the message waits in the outbox.
    const body = fillTemplate(template.body, variables).slice(0, LIMITS.messageChars);
    if (await composer.sendOther({ kind: 'template', template_id: template.id, variables, body }, file))
      onClose();
    else sending.current = false;
  }

  return (
    <EditorSheet
      title={template.name}
      saveLabel={t(composer.sendAt ? 'chat.composer.sendLater' : 'chat.composer.send')}
      dirty={file !== undefined || [...typed.values()].some(Boolean)}
      onSave={send}
      onClose={onClose}
    >
      <YStack gap={SPACE.small}>
        <GroupLabel>{t('chat.template.preview')}</GroupLabel>
        <TemplatePreview testID="template-preview" template={template} values={variables} />
      </YStack>
      <TemplateFields
        template={template}
        values={variables}
        onChange={(key, value) => setTyped((before) => new Map(before).set(key, value))}
        fileName={file?.name}
        onFile={(staged) => setFile(staged.file)}
        checking={checking}
      />
    </EditorSheet>
  );
}

function optionOf({ id, name, language, body, parts, approval, rejection_reason }: Template): PickerOption {
  const label = approval === 'approved' ? language : t(`chat.template.${approval}`);
  const unsupported = parts?.unsupported && t('templates.unsupported', { part: parts.unsupported });
  return {
    value: id,
    label: name,
    hint: rejection_reason ?? unsupported ?? body,
    disabled: approval !== 'approved' || Boolean(unsupported),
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

// Asks for every value that a template needs, and its file. The composer and the broadcast builder share it.
import {
  isBadCoordinate,
  LIMITS,
  type TemplateContent,
  type TemplateSlot,
  templateFileKind,
  templateSlots,
} from '@team-inbox/contract';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useState } from 'react';
import { prepareFile } from '../../hooks/chat/useStagedFiles';
import { t } from '../../locales';
import { pickFiles } from '../../services/filePicker';
import { toast } from '../../services/toast';
import type { StagedFile } from '../../stores/slices/outbox';
import { SelectField, TextField, VERBATIM_INPUT } from '../ui';

export function slotProblem(slot: TemplateSlot, value = ''): string | undefined {
  if (!value.trim()) return t('templates.values.needed');
  return isBadCoordinate(slot, value) ? t('templates.values.notDegrees') : undefined;
}

export function slotLabel({ part, name }: TemplateSlot): string {
  return part === 'place' ? t(`templates.values.place.${name}`) : t(`templates.values.${part}`, { name });
}

interface HeaderFileProps {
  fileName: string | undefined;
  /** The field waits for it, and shows its failure. */
  onFile(file: StagedFile): unknown;
  /** The person tried to go on, so what is missing is marked. */
  checking: boolean;
}

function HeaderFile({
  kind,
  fileName,
  onFile,
  checking,
}: HeaderFileProps & Pick<StagedFile, 'kind'>): ReactNode {
  const [busy, setBusy] = useState(false);
  async function pick(): Promise<void> {
    const [file] = await pickFiles(kind);
    if (!file) return;
    setBusy(true);
    for (const ready of await prepareFile('whatsapp', { kind, file })) await onFile(ready);
  }
  return (
    <SelectField
      icon={Paperclip}
      label={t('templates.values.file', { kind: t(`chat.attach.${kind}`) })}
      value={busy ? t('common.loading') : fileName}
      disabled={busy}
      error={checking && !fileName ? t('templates.values.fileNeeded') : undefined}
      onPress={() =>
        pick()
          .catch(toast.failure)
          .finally(() => setBusy(false))
      }
    />
  );
}

interface TemplateFieldsProps extends HeaderFileProps {
  template: TemplateContent;
  /** In the order of the template's slots. */
  values: string[];
  onChange(slotKey: string, value: string): void;
  labelOf?: typeof slotLabel;
  problemOf?: typeof slotProblem;
}

export function TemplateFields({
  template,
  values,
  onChange,
  labelOf = slotLabel,
  problemOf = slotProblem,
  ...file
}: TemplateFieldsProps): ReactNode {
  const kind = templateFileKind(template);
  const slots = [...templateSlots(template).entries()];
  const isOnTop = ({ part }: TemplateSlot): number => Number(part === 'header' || part === 'place');
  return (
    <>
      {kind && <HeaderFile kind={kind} {...file} />}
      {slots
        .sort(([, a], [, b]) => isOnTop(b) - isOnTop(a))
        .map(([place, slot]) => (
          <TextField
            key={slot.key}
            {...('index' in slot && VERBATIM_INPUT)}
            label={labelOf(slot)}
            maxLength={LIMITS.captionChars}
            error={file.checking ? problemOf(slot, values[place]) : undefined}
            value={values[place] ?? ''}
            onChangeText={(value) => onChange(slot.key, value)}
          />
        ))}
    </>
  );
}

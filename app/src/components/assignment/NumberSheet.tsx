// An editor for a limit or a timer: a whole number, one of a few usual ones, or none.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { formatNumber } from '../../utils/format';
import { Chip, ChipRow, ControlledField, EditorSheet } from '../ui';

interface NumberSheetProps {
  title: string;
  label: string;
  hint: string;
  /** The contract's rule for the number. */
  rule: z.ZodNullable<z.ZodNumber>;
  value: number | null;
  presets: readonly { value: number; label: string }[];
  noneLabel: string;
  onSave: (value: number | null) => Promise<unknown>;
  onClose: () => void;
}

const toNumber = (text: string): number | null => (text.trim() === '' ? null : Number(text));

export function NumberSheet({
  label,
  hint,
  rule,
  value,
  presets,
  noneLabel,
  onSave,
  ...sheet
}: NumberSheetProps): ReactNode {
  const problem = t('routing.wholeNumber', { max: formatNumber(rule.unwrap().maxValue ?? 0) });
  const schema = z.object({
    typed: z.string().refine((text) => rule.safeParse(toNumber(text)).success, problem),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { typed: String(value ?? '') } });
  const submit = useSubmit(form, async ({ typed }) => {
    await onSave(toNumber(typed));
    sheet.onClose();
  });
  const current = toNumber(form.watch('typed'));
  return (
    <EditorSheet {...sheet} {...submit}>
      <ChipRow>
        {[{ value: null, label: noneLabel }, ...presets].map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            selected={preset.value === current}
            onPress={() =>
              form.setValue('typed', String(preset.value ?? ''), { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </ChipRow>
      <ControlledField
        control={form.control}
        name="typed"
        label={label}
        hint={hint}
        placeholder={noneLabel}
        inputMode="numeric"
        onSubmitEditing={submit.onSave}
      />
    </EditorSheet>
  );
}

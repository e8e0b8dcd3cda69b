// An editor for one name.
import { zodResolver } from '@hookform/resolvers/zod';
import { nameField } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { EditorSheet } from './EditorSheet';
import { ControlledField } from './TextField';

const schema = z.object({ name: nameField });

interface RenameSheetProps {
  title: string;
  label: string;
  hint?: string;
  name?: string;
  saveLabel?: string;
  destructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

export function RenameSheet({
  label,
  hint,
  name = '',
  onSave,
  children,
  ...sheet
}: RenameSheetProps): ReactNode {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name } });
  const submit = useSubmit(form, async (values) => {
    await onSave(values.name);
    sheet.onClose();
  });
  return (
    <EditorSheet {...sheet} {...submit}>
      {children}
      <ControlledField
        control={form.control}
        name="name"
        label={label}
        hint={hint}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={submit.onSave}
      />
    </EditorSheet>
  );
}

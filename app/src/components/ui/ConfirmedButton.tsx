// A destructive action that asks first, shows that it is busy, and reports a failure.
import { type ReactNode, useState } from 'react';
import { t } from '../../locales';
import { confirm } from '../../services/confirm';
import { toast } from '../../services/toast';
import { Button } from './Button';

interface ConfirmedButtonProps {
  label: string;
  title: string;
  message?: string;
  confirmLabel?: string;
  onConfirmed: () => Promise<unknown>;
}

export function ConfirmedButton({
  label,
  confirmLabel = t('common.delete'),
  onConfirmed,
  ...question
}: ConfirmedButtonProps): ReactNode {
  const [busy, setBusy] = useState(false);
  async function ask(): Promise<void> {
    if (!(await confirm({ ...question, confirmLabel, cancelLabel: t('common.keep'), destructive: true })))
      return;
    setBusy(true);
    await onConfirmed().catch(toast.failure);
    setBusy(false);
  }
  return <Button kind="dangerPlain" label={label} loading={busy} onPress={ask} />;
}

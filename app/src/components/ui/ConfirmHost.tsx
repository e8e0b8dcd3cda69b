// Shows the question that `confirm` is waiting on.
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { answer, useAsked } from '../../services/confirm';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { XStack } from './Stack';
import { Text } from './Text';

export function ConfirmHost(): ReactNode {
  const { asked } = useAsked();
  if (!asked) return null;
  return (
    <Sheet title={asked.title} onClose={() => answer(false)}>
      {asked.message ? <Text color="muted">{asked.message}</Text> : null}
      <XStack gap={8} alignItems="stretch">
        <Button
          grow
          kind="secondary"
          label={asked.cancelLabel ?? t('common.cancel')}
          onPress={() => answer(false)}
        />
        <Button
          grow
          kind={asked.destructive ? 'danger' : 'primary'}
          label={asked.confirmLabel}
          onPress={() => answer(true)}
        />
      </XStack>
    </Sheet>
  );
}

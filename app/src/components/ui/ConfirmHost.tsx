// Shows the question that `confirm` is waiting on.
import { type ReactNode, useEffect } from 'react';
import { t } from '../../locales';
import { answer, useAsked } from '../../services/confirm';
import { navigationRef } from '../../services/navigate';
import { SPACE } from '../../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { XStack } from './Stack';
import { Text } from './Text';

function currentPlace(): string {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return JSON.stringify([route?.key, route?.params]);
}

export function ConfirmHost(): ReactNode {
  const { asked } = useAsked();
  // A notification can open another chat under the question, which would then seem to be about that one.
  useEffect(() => {
    if (!asked) return;
    const askedAt = currentPlace();
    return navigationRef.addListener('state', () => {
      if (currentPlace() !== askedAt) answer(false);
    });
  }, [asked]);
  if (!asked) return null;
  return (
    <Sheet title={asked.title} onClose={() => answer(false)}>
      {asked.message ? <Text color="muted">{asked.message}</Text> : null}
      <XStack gap={SPACE.small} alignItems="stretch">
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

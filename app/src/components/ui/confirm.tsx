// A question that code can await. React Native's Alert does nothing in a browser.
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { t } from '../../locales';
import { haptic } from '../../services/haptics';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { XStack } from './Stack';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useAsked = create<{ asked: (Question & { resolve: (yes: boolean) => void }) | null }>(() => ({
  asked: null,
}));

function answer(yes: boolean): void {
  useAsked.getState().asked?.resolve(yes);
  useAsked.setState({ asked: null });
}

export function confirm(question: Question): Promise<boolean> {
  answer(false);
  if (question.destructive) haptic('warning');
  return new Promise((resolve) => useAsked.setState({ asked: { ...question, resolve } }));
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    destructive: true,
  });
}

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

// A question that code can await. React Native's Alert does nothing in a browser.
import { create } from 'zustand';
import { t } from '../locales';
import { haptic } from './haptics';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useAsked = create<{ asked: (Question & { resolve: (yes: boolean) => void }) | null }>(() => ({
  asked: null,
}));

export function answer(yes: boolean): void {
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

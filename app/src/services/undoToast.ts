// A toast with Undo. If undoing fails for a passing reason, Undo is offered again.
import { isPassing } from '../api/errors';
import { t } from '../locales';
import { errorText } from '../utils/errorText';
import { toast } from './toast';

export function toastWithUndo(title: string, detail: string | undefined, undo: () => Promise<unknown>): void {
  const action = { label: t('common.undo'), onPress };
  function onPress(): void {
    undo().catch((error) => toast.error(errorText(error), isPassing(error) ? { detail: title, action } : {}));
  }
  toast.success(title, { detail, action });
}

export const pressUndo = (): void => toast.press(t('common.undo'));

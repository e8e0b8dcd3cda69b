// The one door to toasts. Each sheet has a host of its own, so a toast moves to whichever is on top.
import { LIMITS } from '@team-inbox/contract';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { errorText } from '../utils/errorText';
import { haptic } from './haptics';

export interface ToastContent {
  kind: 'success' | 'info' | 'error';
  title: string;
  detail?: string;
  /** A button, such as Undo. It keeps the toast up for ten seconds. */
  action?: { label: string; onPress: () => void };
}
type Extras = Pick<ToastContent, 'detail' | 'action'>;

const VISIBLE_MS = { success: 2500, info: 3000, error: 5000 };
let current: { content: ToastContent; until: number } | null = null;

/** Shows the current toast, for the time it has left, in the topmost host. */
export function raiseToast(): void {
  const left = (current?.until ?? 0) - Date.now();
  if (current && left > 0) Toast.show({ type: 'card', props: current.content, visibilityTime: left });
  else Toast.hide();
}

function show(content: ToastContent): void {
  current = { content, until: Date.now() + (content.action ? LIMITS.undoMs : VISIBLE_MS[content.kind]) };
  if (content.kind !== 'info') haptic(content.kind);
  AccessibilityInfo.announceForAccessibility(content.title);
  raiseToast();
}

export const toast = {
  success: (title: string, extras?: Extras): void => show({ kind: 'success', title, ...extras }),
  info: (title: string, extras?: Extras): void => show({ kind: 'info', title, ...extras }),
  error: (title: string, extras?: Extras): void => show({ kind: 'error', title, ...extras }),
  /** Words a caught error: `.catch(toast.failure)`. */
  failure: (error: unknown): void => show({ kind: 'error', title: errorText(error) }),
  /** Presses the button of the toast that is up, if it has this label. */
  press(label: string): void {
    const action = current && current.until > Date.now() ? current.content.action : undefined;
    if (action?.label !== label) return;
    toast.hide();
    action.onPress();
  },
  hide(): void {
    current = null;
    Toast.hide();
  },
};

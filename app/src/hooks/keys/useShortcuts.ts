// Shortcuts belong to the web app. React Native reports no keys outside a text field.
import type { ShortcutHandlers } from './shortcuts';

export function useShortcuts(_handlers: ShortcutHandlers): void {}

export function isSteeringByKeys(): boolean {
  return false;
}

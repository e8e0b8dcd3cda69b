// Shortcuts as an element, for a part that should not be redrawn when its screen's navigation changes.
import type { ShortcutHandlers } from '../../hooks/keys/shortcuts';
import { useShortcuts } from '../../hooks/keys/useShortcuts';

export function Shortcuts(handlers: ShortcutHandlers): null {
  useShortcuts(handlers);
  return null;
}

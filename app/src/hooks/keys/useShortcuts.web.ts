// Runs a component's shortcuts while its screen is in front and no sheet is open.
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { store } from '../../services/client';
import { type Shortcut, type ShortcutHandlers, SINGLE_KEYS } from './shortcuts';

const BY_KEY = new Map(Object.entries<string>(SINGLE_KEYS).map(([name, key]) => [key, name as Shortcut]));
const WITH_ALT: Record<string, Shortcut> = { ArrowDown: 'nextChat', ArrowUp: 'previousChat' };

const isField = (target: EventTarget | null): boolean =>
  target instanceof HTMLElement && target.matches('input, textarea, select');

let steering = false;
const stopSteering = (): void => {
  steering = false;
};
window.addEventListener('pointerdown', stopSteering, true);
window.addEventListener('focusin', ({ target }) => target instanceof HTMLTextAreaElement && stopSteering());

/** A chat that opens after a single key leaves its field unfocused, so that the next key is a shortcut too. */
export function isSteeringByKeys(): boolean {
  return steering;
}

/** On a layout of another script, a key goes by the Latin letter in its place. */
function letterOf({ key, code }: KeyboardEvent): string {
  return (/^\p{ASCII}/u.test(key) ? key : code.replace(/^Key/, '')).toLowerCase();
}

function shortcutOf(event: KeyboardEvent): Shortcut | undefined {
  if (event.ctrlKey || event.metaKey || event.isComposing) return undefined;
  if (event.altKey) return event.shiftKey ? undefined : WITH_ALT[event.key];
  if (isField(event.target) || store.getState().preferences.singleKeysOff) return undefined;
  const shortcut = BY_KEY.get(letterOf(event));
  // A key that is held down must not archive one chat after another.
  return event.repeat && shortcut !== 'nextChat' && shortcut !== 'previousChat' ? undefined : shortcut;
}

export function useShortcuts(handlers: ShortcutHandlers): void {
  const navigation = useNavigation();
  const listener = useLatestCallback((event: KeyboardEvent) => {
    const shortcut = shortcutOf(event);
    const run = shortcut && handlers[shortcut];
    if (!run || event.defaultPrevented) return;
    if (!navigation.isFocused() || document.querySelector('[aria-modal]')) return;
    event.preventDefault();
    steering = !isField(event.target);
    run();
  });
  // Capturing, since a TextInput lets no key press bubble.
  useLayoutEffect(() => {
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [listener]);
}

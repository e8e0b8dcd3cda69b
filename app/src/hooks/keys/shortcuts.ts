// Every keyboard shortcut, and how it is written.

/** These work while no field is being typed in. */
export const SINGLE_KEYS = {
  nextChat: 'j',
  previousChat: 'k',
  reply: 'r',
  note: 'n',
  assign: 'a',
  snooze: 's',
  archive: 'e',
  undo: 'z',
  customer: 'i',
  takeNext: 't',
  search: '/',
  help: '?',
} as const;

export type Shortcut = keyof typeof SINGLE_KEYS;
export type ShortcutHandlers = Partial<Record<Shortcut, () => unknown>>;

const isApple = /Mac|iPad/.test(globalThis.navigator?.platform ?? '');
export const ALT = isApple ? '⌥' : 'Alt';
export const SEND_AND_ARCHIVE_KEYS = [isApple ? '⌘' : 'Ctrl', 'Enter'];

export const keyFor = (shortcut: Shortcut): string => SINGLE_KEYS[shortcut].toUpperCase();

// A row's menu for a mouse and keyboard. A phone has the long press instead.
import type { ViewProps } from 'react-native';

export interface PointerMenu {
  props: ViewProps;
  /** The row is under the mouse or has the keyboard's focus. */
  showButton: boolean;
}

export function usePointerMenu(_showMenu: () => void): PointerMenu {
  return { props: {}, showButton: false };
}

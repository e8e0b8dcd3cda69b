// A row's menu for a mouse and keyboard: a right click, or a button shown on hover and on focus.
import { type FocusEvent, type MouseEvent, type PointerEvent, useState } from 'react';
import type { ViewProps } from 'react-native';
import type { PointerMenu } from './usePointerMenu';

export function usePointerMenu(showMenu: () => void): PointerMenu {
  const [hovered, setHovered] = useState(false);
  const [focused, setFocused] = useState(false);
  const props = {
    onPointerEnter: (event: PointerEvent) => setHovered(event.pointerType === 'mouse'),
    onPointerLeave: () => setHovered(false),
    onFocus: (event: FocusEvent) => setFocused(event.target.matches(':focus-visible')),
    onBlur: (event: FocusEvent) => setFocused(event.currentTarget.contains(event.relatedTarget)),
    onContextMenu(event: MouseEvent) {
      event.preventDefault();
      showMenu();
    },
  };
  return { props: props as unknown as ViewProps, showButton: hovered || focused };
}

// In a browser, plain drags use pointer events, which keeps Gesture Handler out of the first load.
import type { ReactNode } from 'react';
import { DRAG_START, type DragDownProps } from './dragProps';
import { PointerDrag } from './PointerDrag';

export { View as GestureRoot } from 'react-native';

export function DragDown({ enabled, ...props }: DragDownProps): ReactNode {
  return <PointerDrag {...props} axis="y" startsAt={(distance) => enabled && distance > DRAG_START} />;
}

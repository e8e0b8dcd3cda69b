// The root that gestures need, and a handle that is dragged down.
import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { DRAG_START, type DragDownProps } from './dragProps';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export function DragDown({ enabled, onMove, onEnd, children }: DragDownProps): ReactNode {
  const drag = Gesture.Pan()
    .enabled(enabled)
    .runOnJS(true)
    .activeOffsetY(DRAG_START)
    .onUpdate(({ translationY }) => onMove(translationY))
    .onEnd(({ translationY }, wasReleased) => onEnd(wasReleased ? translationY : 0));
  return <GestureDetector gesture={drag}>{children}</GestureDetector>;
}

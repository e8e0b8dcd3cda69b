// Follows a finger or a mouse along one axis in a browser, and leaves the other axis to scrolling.
import { type PointerEvent, type ReactNode, useRef } from 'react';
import type { DragHandlers } from './dragProps';

interface PointerDragProps extends DragHandlers {
  axis: 'x' | 'y';
  /** Whether a press that has moved this far is a drag. */
  startsAt(distance: number): boolean;
  onStart?(): void;
  children: ReactNode;
}

export function PointerDrag({
  axis,
  startsAt,
  onStart,
  onMove,
  onEnd,
  children,
}: PointerDragProps): ReactNode {
  const press = useRef<{ id: number; from: number; distance?: number }>(null);

  function move({ nativeEvent, currentTarget, pointerId, buttons }: PointerEvent): void {
    const held = press.current;
    if (held?.id !== pointerId || buttons !== 1) return;
    const distance = nativeEvent[axis] - held.from;
    if (held.distance === undefined) {
      if (!startsAt(distance)) return;
      currentTarget.setPointerCapture(pointerId);
      onStart?.();
    }
    held.distance = distance;
    onMove(distance);
  }

  function end({ pointerId, type }: PointerEvent): void {
    const held = press.current;
    if (held?.id !== pointerId) return;
    press.current = null;
    if (held.distance !== undefined) onEnd(type === 'pointercancel' ? 0 : held.distance);
  }

  /** A quick mouse can leave before its first move is seen. A captured pointer leaves only once it is released. */
  function leave(event: PointerEvent): void {
    move(event);
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) end(event);
  }

  return (
    <div
      style={{ touchAction: axis === 'x' ? 'pan-y' : 'pan-x', userSelect: 'none', WebkitUserSelect: 'none' }}
      onPointerDown={({ nativeEvent, pointerId, isPrimary }) => {
        if (isPrimary) press.current = { id: pointerId, from: nativeEvent[axis] };
      }}
      onPointerMove={move}
      onPointerUp={end}
      onPointerCancel={end}
      onPointerLeave={leave}
    >
      {children}
    </div>
  );
}

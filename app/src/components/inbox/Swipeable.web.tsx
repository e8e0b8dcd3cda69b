// A row that slides to the left in a browser.
import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DRAG_START } from '../ui/dragProps';
import { useReducedMotion } from '../ui/motion';
import { PointerDrag } from '../ui/PointerDrag';
import type { SwipeableProps } from './swipeableProps';

const SETTLE_MS = 180;

interface Slide {
  phase: 'closed' | 'dragged' | 'open' | 'closing';
  x: number;
}

const CLOSED: Slide = { phase: 'closed', x: 0 };
const CLOSING: Slide = { phase: 'closing', x: 0 };

export function Swipeable({
  ref,
  enabled,
  renderRightActions,
  children,
  ...props
}: SwipeableProps): ReactNode {
  const { rightThreshold, dragOffsetFromLeftEdge, onSwipeableOpenStartDrag, onSwipeableClose } = props;
  const [{ phase, x }, setSlide] = useState(CLOSED);
  const actions = useRef<View & HTMLElement>(null);
  const restingX = useRef(0);
  const glides = !useReducedMotion() && (phase === 'open' || phase === 'closing');

  useImperativeHandle(ref, () => ({ close: () => setSlide(CLOSING), reset: () => setSlide(CLOSED) }), []);
  useEffect(() => {
    if (phase !== 'dragged') restingX.current = x;
    if (phase !== 'closing') return;
    const timer = setTimeout(() => {
      setSlide(CLOSED);
      onSwipeableClose();
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [phase, x, onSwipeableClose]);

  const openX = (): number => -(actions.current?.offsetWidth ?? 0);
  function follow(distance: number): void {
    setSlide({ phase: 'dragged', x: Math.min(0, Math.max(openX(), restingX.current + distance)) });
  }
  function release(distance: number): void {
    const opens = distance < (restingX.current === 0 ? -rightThreshold : rightThreshold);
    setSlide(opens ? { phase: 'open', x: openX() } : CLOSING);
  }

  return (
    <PointerDrag
      axis="x"
      startsAt={(distance) => enabled && (distance < -DRAG_START || distance > dragOffsetFromLeftEdge)}
      onStart={onSwipeableOpenStartDrag}
      onMove={follow}
      onEnd={release}
    >
      <View style={styles.frame}>
        <View ref={actions} style={styles.actions}>
          {renderRightActions()}
        </View>
        <div
          style={{
            display: 'flex',
            flexDirection: 'column',
            transform: `translateX(${x}px)`,
            transition: glides ? `transform ${SETTLE_MS}ms ease-out` : undefined,
          }}
        >
          {children}
          {phase === 'open' && <View style={StyleSheet.absoluteFill} onPointerUp={() => setSlide(CLOSING)} />}
        </div>
      </View>
    </PointerDrag>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
});

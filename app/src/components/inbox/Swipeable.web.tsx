// A row that slides to the left in a browser.
import { type ReactNode, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from '../ui/motion';
import type { SwipeableProps } from './swipeableProps';

const SETTLE_MS = 180;
const DRAG_START = 10;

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

  const drag = useMemo(() => {
    const openX = (): number => -(actions.current?.offsetWidth ?? 0);
    return Gesture.Pan()
      .enabled(enabled)
      .runOnJS(true)
      .activeOffsetX([-DRAG_START, dragOffsetFromLeftEdge])
      .onStart(onSwipeableOpenStartDrag)
      .onUpdate(({ translationX }) =>
        setSlide({ phase: 'dragged', x: Math.min(0, Math.max(openX(), restingX.current + translationX)) }),
      )
      .onEnd(({ translationX }) => {
        const opens = translationX < (restingX.current === 0 ? -rightThreshold : rightThreshold);
        setSlide(opens ? { phase: 'open', x: openX() } : CLOSING);
      });
  }, [enabled, dragOffsetFromLeftEdge, rightThreshold, onSwipeableOpenStartDrag]);

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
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
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
});

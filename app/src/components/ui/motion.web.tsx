// Animation in a browser, where Reanimated has no second thread to offer and would be the largest download.
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Animated, View, type ViewProps } from 'react-native';
import { PULSE, SPRING } from '../../theme';

const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion = (): boolean => reducedMotion.matches;

interface MotionValue {
  animated: Animated.Value;
  get(): number;
  set(value: number): void;
}

export function useMotionValue(initial: number): MotionValue {
  return useState((): MotionValue => {
    const animated = new Animated.Value(initial);
    let current = initial;
    animated.addListener(({ value }) => {
      current = value;
    });
    return { animated, get: () => current, set: (value) => animated.setValue(value) };
  })[0];
}

export function springTo({ animated }: MotionValue, target: number): void {
  if (reducedMotion.matches) animated.setValue(target);
  else Animated.spring(animated, { ...SPRING, toValue: target, useNativeDriver: false }).start();
}

interface MovingProps extends ViewProps {
  x?: MotionValue;
  y?: MotionValue;
  scale?: MotionValue;
}

export function Moving({ x, y, scale, style, ...props }: MovingProps): ReactNode {
  const transform = [
    { translateX: x?.animated ?? 0 },
    { translateY: y?.animated ?? 0 },
    { scale: scale?.animated ?? 1 },
  ];
  return <Animated.View {...props} style={[style, { transform }]} />;
}

export function Pulsing(props: Omit<ViewProps, 'style'>): ReactNode {
  const view = useRef<View & HTMLElement>(null);
  useEffect(() => {
    if (reducedMotion.matches) return;
    const timing = { duration: PULSE.ms, direction: 'alternate', easing: 'ease-in-out' } as const;
    const pulse = view.current?.animate({ opacity: PULSE.to }, { ...timing, iterations: Infinity });
    return () => pulse?.cancel();
  }, []);
  return <View {...props} ref={view} style={{ opacity: PULSE.from }} />;
}

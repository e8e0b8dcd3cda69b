// Animation on a phone. Reanimated runs it off the JavaScript thread, and skips it under reduced motion.
import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { PULSE, SPRING } from '../../theme';

export { useReducedMotion, useSharedValue as useMotionValue } from 'react-native-reanimated';

type MotionValue = SharedValue<number>;

export function springTo(value: MotionValue, target: number): void {
  value.set(withSpring(target, SPRING));
}

interface MovingProps extends ViewProps {
  x?: MotionValue;
  y?: MotionValue;
  scale?: MotionValue;
}

export function Moving({ x, y, scale, style, ...props }: MovingProps): ReactNode {
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: x?.get() ?? 0 }, { translateY: y?.get() ?? 0 }, { scale: scale?.get() ?? 1 }],
  }));
  return <Animated.View {...props} style={[style, placed]} />;
}

export function Pulsing(props: Omit<ViewProps, 'style'>): ReactNode {
  const opacity = useSharedValue(PULSE.from);
  useEffect(() => opacity.set(withRepeat(withTiming(PULSE.to, { duration: PULSE.ms }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View {...props} style={pulse} />;
}

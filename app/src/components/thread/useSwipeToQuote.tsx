// Swiping a bubble to the left quotes it; to the right is the phone's own Back.
// Plain touch handlers, since a gesture and an animated view for every row would slow scrolling.
import Reply from 'lucide-react-native/icons/reply';
import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, View, type ViewProps, type ViewStyle } from 'react-native';
import { haptic } from '../../services/haptics';
import type { Written } from '../../stores/threadRows';
import { Icon } from '../ui';

const STARTS_AT = 12;
const QUOTES_AT = 56;
const FURTHEST = 72;

interface Swipe {
  /** For the bubble's row, which takes `style` and holds `mark`. */
  props?: ViewProps;
  style?: ViewStyle;
  mark?: ReactNode;
}

export function isQuotable(entry: Written): boolean {
  return entry.type === 'message' && entry.data.external_id !== null && !entry.data.meta.deleted;
}

export function useSwipeToQuote(entry: Written, quote: (messageId: string) => void): Swipe {
  // Set by a finger alone, so that a mouse still selects text.
  const start = useRef<{ pageX: number; pageY: number } | undefined>(undefined);
  const [pulled, setPulled] = useState(0);
  if (!isQuotable(entry)) return {};

  const pullOf = ({ nativeEvent }: GestureResponderEvent) => (start.current?.pageX ?? 0) - nativeEvent.pageX;
  function end(): void {
    start.current = undefined;
    setPulled(0);
  }

  const props: ViewProps = {
    onTouchStart({ nativeEvent: { touches } }) {
      const [finger, another] = touches;
      start.current = finger && !another ? { pageX: finger.pageX, pageY: finger.pageY } : undefined;
    },
    onMoveShouldSetResponderCapture(event) {
      const drift = Math.abs(event.nativeEvent.pageY - (start.current?.pageY ?? 0));
      return start.current !== undefined && pullOf(event) > Math.max(STARTS_AT, 2 * drift);
    },
    onResponderMove(event) {
      const pull = Math.max(0, Math.min(FURTHEST, pullOf(event)));
      if (pull >= QUOTES_AT && pulled < QUOTES_AT) haptic('light');
      setPulled(pull);
    },
    onResponderRelease(event) {
      if (pullOf(event) >= QUOTES_AT) quote(entry.data.id);
      end();
    },
    onResponderTerminate: end,
  };
  if (pulled === 0) return { props };
  const mark = (
    <View style={{ position: 'absolute', right: -32, top: '50%', opacity: pulled / QUOTES_AT }}>
      <Icon icon={Reply} color={pulled >= QUOTES_AT ? 'accent' : 'muted'} />
    </View>
  );
  return { props, mark, style: { transform: [{ translateX: -pulled }] } };
}

// The base of every control: a button that shows hover, press and disabled.
import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../../theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** `fill` shades a control with no background of its own; `dim` fades one that has. */
  feedback?: 'fill' | 'dim';
  /** Shown by a browser while the pointer rests on it. */
  tooltip?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** In a browser, Pressable leaves Enter on a link, and Space on anything but a button, to us. */
function missingKey({ role = 'button', onPress }: TappableProps): object | null {
  if (Platform.OS !== 'web' || role === 'button') return null;
  return {
    onKeyDown(event: GestureResponderEvent & { key: string }) {
      if (event.key !== (role === 'link' ? 'Enter' : ' ')) return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

/** Pressable passes no `title` on to its element. */
function titled(title: string | undefined): object | null {
  if (Platform.OS !== 'web' || !title) return null;
  return { ref: (element: HTMLElement | null) => element?.setAttribute('title', title) };
}

export function Tappable({ feedback = 'fill', tooltip, style, disabled, ...rest }: TappableProps): ReactNode {
  const palette = usePalette();
  const shade = ({ pressed, hovered }: { pressed: boolean; hovered?: boolean }): ViewStyle | null => {
    if (disabled) return { opacity: 0.4 };
    if (!pressed && !hovered) return null;
    if (feedback === 'dim') return pressed ? { opacity: 0.7 } : { filter: 'brightness(0.96)' };
    return { backgroundColor: pressed ? palette.pressed : palette.hovered };
  };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...(!disabled && missingKey(rest))}
      {...titled(tooltip)}
      {...rest}
      style={(state) => [style, shade(state)]}
    />
  );
}

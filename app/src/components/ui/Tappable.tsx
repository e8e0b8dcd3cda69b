// The base of every control: a button that shows hover, press and disabled.
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../../theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** `fill` shades a control with no background of its own; `dim` fades one that has. */
  feedback?: 'fill' | 'dim';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Tappable({ feedback = 'fill', style, disabled, ...rest }: TappableProps): ReactNode {
  const palette = usePalette();
  const shade = ({ pressed, hovered }: { pressed: boolean; hovered?: boolean }): ViewStyle | null => {
    if (disabled) return { opacity: 0.4 };
    if (!pressed && !hovered) return null;
    if (feedback === 'dim') return { opacity: pressed ? 0.7 : 0.92 };
    return { backgroundColor: pressed ? palette.pressed : palette.hovered };
  };
  return <Pressable role="button" disabled={disabled} {...rest} style={(state) => [style, shade(state)]} />;
}

// All text: a size from the type scale and a colour from the palette.
import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';
import {
  type ColorName,
  fontOf,
  PALETTES,
  type TextVariant,
  TYPE,
  useScheme,
  type Weight,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: Weight;
  center?: boolean;
  /** Takes the free room of a row, and wraps or truncates within it. */
  grow?: boolean;
}

function sheetOf<Value>(values: Record<string, Value>, style: (value: Value) => TextStyle) {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(values).map(([key, value]) => [key, style(value)])),
  );
}

// A browser turns these into classes once. Inline, they would be worked out again for every text drawn.
// Without minWidth, it lets one long word push its row wider.
const SIZES = sheetOf(TYPE, ({ fontSize, lineHeight }) => ({ minWidth: 0, fontSize, lineHeight }));
const FONTS = StyleSheet.create({ 400: fontOf(400), 500: fontOf(500), 600: fontOf(600), 700: fontOf(700) });
const INKS = {
  light: sheetOf(PALETTES.light, (color) => ({ color })),
  dark: sheetOf(PALETTES.dark, (color) => ({ color })),
};
const styles = StyleSheet.create({ center: { textAlign: 'center' }, grow: { flex: 1 } });

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  center,
  grow,
  style,
  ...rest
}: TextProps): ReactNode {
  const scheme = useScheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        SIZES[variant],
        FONTS[weight ?? TYPE[variant].weight],
        INKS[scheme][color],
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

/** The small capitals above a group of rows. */
export function GroupLabel({ children }: { children: string }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="caption"
      weight={600}
      color="muted"
      style={{ textTransform: 'uppercase', letterSpacing: 0.5 }}
    >
      {children}
    </Text>
  );
}

export function ErrorText({ children }: { children: string | undefined }): ReactNode {
  if (!children) return null;
  return (
    <Text role="alert" aria-live="polite" variant="small" color="danger">
      {children}
    </Text>
  );
}

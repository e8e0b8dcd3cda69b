// All text: a size from the type scale and a colour from the palette.
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, fontOf, type TextVariant, TYPE, usePalette, type Weight } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: Weight;
  center?: boolean;
  /** Takes the free room of a row, and wraps or truncates within it. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  center,
  grow,
  style,
  ...rest
}: TextProps): ReactNode {
  const palette = usePalette();
  const { fontSize, lineHeight, weight: usualWeight } = TYPE[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        // Without minWidth, a browser lets one long word push its row wider.
        { minWidth: 0, fontSize, lineHeight, color: palette[color], ...fontOf(weight ?? usualWeight) },
        center && { textAlign: 'center' },
        grow && { flex: 1 },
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

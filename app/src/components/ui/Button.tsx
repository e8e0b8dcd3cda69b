// Buttons with a word, and buttons with only an icon.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, RADIUS, SPACE, TARGET, usePalette } from '../../theme';
import { CountBadge } from './Badge';
import { type Glyph, Icon, Spinner } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const KINDS = {
  primary: { ink: 'onAccent', fill: 'accent' },
  secondary: { ink: 'text', fill: 'track' },
  tinted: { ink: 'accent', fill: 'accentTint' },
  plain: { ink: 'accent', fill: null },
  quiet: { ink: 'muted', fill: null },
  danger: { ink: 'onAccent', fill: 'danger' },
  dangerPlain: { ink: 'danger', fill: null },
} as const satisfies Record<string, { ink: ColorName; fill: ColorName | null }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  /** For the one main action of a page. */
  large?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  'aria-label'?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  large,
  loading,
  grow,
  ...rest
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { ink, fill } = KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={loading}
      {...rest}
      onPress={loading ? undefined : () => onPress()}
      feedback={fill ? 'dim' : 'fill'}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.small,
        flex: grow ? 1 : undefined,
        minHeight: large ? 52 : TARGET,
        paddingHorizontal: fill ? 16 : 12,
        paddingVertical: SPACE.small,
        borderRadius: large ? RADIUS.large : RADIUS.medium,
        backgroundColor: fill ? palette[fill] : undefined,
      }}
    >
      {loading ? <Spinner color={ink} /> : icon && <Icon icon={icon} size={18} color={ink} />}
      <Text variant={large ? 'heading' : 'label'} weight={600} color={ink} center style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Makes it a toggle, tinted while on. */
  active?: boolean;
  count?: number;
  /** The keys that do the same, for its tooltip. */
  keys?: string;
  loading?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  active,
  count,
  keys,
  loading,
  ...rest
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Tappable
      {...rest}
      role={active === undefined ? 'button' : 'switch'}
      aria-checked={active}
      tooltip={keys ? `${label} (${keys})` : label}
      aria-label={count ? `${label}, ${count}` : label}
      onPress={loading ? undefined : () => onPress()}
      feedback={active ? 'dim' : 'fill'}
      style={[styles.iconButton, active && { backgroundColor: palette.accentTint }]}
    >
      {loading ? <Spinner /> : <Icon icon={icon} color={active ? 'accent' : color} />}
      {count ? (
        <View style={{ position: 'absolute', top: 2, right: 0 }}>
          <CountBadge count={count} />
        </View>
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  iconButton: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
  },
});

// Small marks of state: a word on a tint, a count, a dot.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TONES, type Tone, usePalette } from '../../theme';
import { formatCount } from '../../utils/format';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}): ReactNode {
  const { ink, fill } = TONES[tone];
  return (
    <View
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        flexShrink: 1,
        gap: SPACE.tiny,
        paddingHorizontal: SPACE.small,
        paddingVertical: SPACE.hair,
        borderRadius: RADIUS.pill,
        backgroundColor: usePalette()[fill],
      }}
    >
      {icon && <Icon icon={icon} size={12} color={ink} />}
      <Text variant="caption" weight={600} color={ink} numberOfLines={1} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count }: { count: number }): ReactNode {
  const palette = usePalette();
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: palette.accent }]}>
      <Text variant="caption" weight={600} color="onAccent" center>
        {formatCount(count)}
      </Text>
    </View>
  );
}

/** Shape tells the tones apart as well as colour: a disc, a half-filled ring, a square, a ring. */
export function StatusDot({
  tone,
  label,
  size = 8,
}: {
  tone: Tone;
  label?: string;
  size?: number;
}): ReactNode {
  const color = usePalette()[TONES[tone].ink];
  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      style={{
        width: size,
        height: size,
        overflow: 'hidden',
        borderRadius: tone === 'danger' ? 1 : size,
        borderWidth: 1.5,
        borderColor: color,
        backgroundColor: tone === 'accent' || tone === 'danger' ? color : undefined,
      }}
    >
      {tone === 'warning' && <View style={{ width: '50%', height: '100%', backgroundColor: color }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 18, paddingHorizontal: SPACE.snug, paddingVertical: 1, borderRadius: RADIUS.pill },
});

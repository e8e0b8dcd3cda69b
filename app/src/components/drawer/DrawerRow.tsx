// One line of the drawer. The open one is lit, with an accent bar.
import type { ReactNode } from 'react';
import { RADIUS, SPACE, TARGET, usePalette } from '../../theme';
import { type Glyph, Icon, Tappable, Text, YStack } from '../ui';

interface DrawerRowProps {
  label: string;
  icon: Glyph;
  trailing?: ReactNode;
  /** A `link` opens a screen; a `radio` is one choice of several. */
  kind: 'link' | 'radio';
  active: boolean;
  onPress: () => void;
}

export function DrawerRow({ label, icon, trailing, kind, active, onPress }: DrawerRowProps): ReactNode {
  const palette = usePalette();
  const link = kind === 'link';
  return (
    <Tappable
      role={kind}
      {...(link
        ? { 'aria-current': active, accessibilityState: { selected: active } }
        : { 'aria-checked': active })}
      onPress={onPress}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.medium,
        minHeight: TARGET,
        paddingHorizontal: SPACE.medium,
        borderRadius: RADIUS.small,
        backgroundColor: active ? palette[link ? 'pressed' : 'hovered'] : undefined,
      }}
    >
      {active && link && (
        <YStack
          position="absolute"
          left={0}
          top={12}
          bottom={12}
          width={3}
          borderRadius={2}
          backgroundColor="accent"
        />
      )}
      <Icon icon={icon} size={18} color={active ? 'text' : 'muted'} />
      <Text variant={link ? 'label' : 'small'} weight={500} grow numberOfLines={1}>
        {label}
      </Text>
      {trailing}
    </Tappable>
  );
}

// A pill that is chosen, pressed or removed. Its target is taller than what is drawn.
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { haptic } from '../../services/haptics';
import { RADIUS, SPACE, TARGET } from '../../theme';
import { type Glyph, Icon } from './Icon';
import { XStack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: Glyph;
  /** Makes it a checkbox. */
  selected?: boolean;
  onPress?: () => void;
  /** Shows a cross, and the whole chip removes. */
  onRemove?: () => void;
  disabled?: boolean;
}

export function Chip({ label, icon, selected, onPress, onRemove, disabled }: ChipProps): ReactNode {
  const ink = selected ? 'accent' : 'text';
  const glyph = selected ? Check : icon;
  const act = onRemove ?? onPress;
  const pill = (
    <XStack
      gap={SPACE.tiny}
      paddingHorizontal={SPACE.medium}
      paddingVertical={SPACE.snug}
      borderRadius={RADIUS.pill}
      borderWidth={1}
      borderColor={selected ? 'accent' : 'divider'}
      backgroundColor={selected ? 'accentTint' : 'hovered'}
    >
      {glyph && <Icon icon={glyph} size={14} color={ink} />}
      <Text variant="small" weight={500} color={ink} numberOfLines={1} style={{ flexShrink: 1 }}>
        {label}
      </Text>
      {onRemove && <Icon icon={X} size={14} color="muted" />}
    </XStack>
  );
  if (!act) return pill;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={onRemove ? t('common.removeNamed', { name: label }) : label}
      feedback="dim"
      disabled={disabled}
      onPress={() => {
        haptic('select');
        act();
      }}
      style={{ minHeight: TARGET, maxWidth: '100%', justifyContent: 'center', borderRadius: RADIUS.medium }}
    >
      {pill}
    </Tappable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <XStack flexWrap="wrap" columnGap={SPACE.small}>
      {children}
    </XStack>
  );
}

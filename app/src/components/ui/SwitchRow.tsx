// A switch with its label. The whole row is the target.
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { haptic } from '../../services/haptics';
import { SPACE } from '../../theme';
import { SwitchMark } from './SwitchMark';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  hint?: string;
  /** Only the switch, for the end of a row that already names it. */
  hideLabel?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, hint, hideLabel, value, onChange, disabled }: SwitchRowProps): ReactNode {
  return (
    <Tappable
      role="switch"
      // A browser has no hints, and wants all visible words in the name.
      aria-label={Platform.OS === 'web' && hint ? `${label} ${hint}` : label}
      aria-checked={value}
      accessibilityHint={hint}
      feedback="dim"
      disabled={disabled}
      onPress={() => {
        haptic('select');
        onChange(!value);
      }}
      style={{ flexDirection: 'row', alignItems: 'center', gap: SPACE.medium, minHeight: 44 }}
    >
      {!hideLabel && (
        <View style={{ flex: 1, gap: SPACE.hair }}>
          <Text weight={500}>{label}</Text>
          {hint ? (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          ) : null}
        </View>
      )}
      <SwitchMark on={value} />
    </Tappable>
  );
}

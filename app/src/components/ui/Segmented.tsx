// A few choices side by side: tabs over a list, or one value in a form.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { haptic } from '../../services/haptics';
import { RADIUS, SPACE, TARGET, usePalette } from '../../theme';
import { formatCount } from '../../utils/format';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SegmentedProps<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  kind?: 'tabs' | 'choice';
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  kind = 'tabs',
}: SegmentedProps<Value>): ReactNode {
  const palette = usePalette();
  const tabs = kind === 'tabs';
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      // With large text the choices move to a second line rather than break inside a word.
      style={{
        flexDirection: 'row',
        flexWrap: 'wrap',
        borderRadius: RADIUS.medium,
        backgroundColor: palette.track,
      }}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role={tabs ? 'tab' : 'radio'}
            {...(tabs ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            feedback="dim"
            onPress={() => {
              haptic('select');
              onChange(option.value);
            }}
            style={{
              flexGrow: 1,
              maxWidth: '100%',
              minHeight: TARGET,
              padding: 3,
              borderRadius: RADIUS.medium,
            }}
          >
            <View
              style={{
                flexGrow: 1,
                flexDirection: 'row',
                alignItems: 'center',
                justifyContent: 'center',
                gap: SPACE.snug,
                paddingHorizontal: SPACE.tiny,
                borderRadius: RADIUS.medium - 3,
                backgroundColor: chosen ? palette.page : undefined,
              }}
            >
              <Text
                variant="small"
                weight={600}
                color={chosen ? 'text' : 'muted'}
                center
                style={{ flexShrink: 1 }}
              >
                {option.label}
              </Text>
              {option.count ? (
                <Text variant="caption" weight={600} color={chosen ? 'accent' : 'muted'}>
                  {formatCount(option.count)}
                </Text>
              ) : null}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

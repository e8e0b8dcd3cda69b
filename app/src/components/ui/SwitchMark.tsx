// The platform's switch, as a picture of the state. The row around it takes the press.
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { usePalette } from '../../theme';

export function SwitchMark({ on }: { on: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={on}
        thumbColor="white"
        trackColor={{ true: palette.accent, false: palette.inputBorder }}
      />
    </View>
  );
}

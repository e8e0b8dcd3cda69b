// A drawn switch. React Native's own holds a checkbox, which would be a second control inside the row.
import type { ReactNode } from 'react';
import { XStack, YStack } from './Stack';

export function SwitchMark({ on }: { on: boolean }): ReactNode {
  return (
    <XStack
      width={44}
      padding={3}
      borderRadius={13}
      justifyContent={on ? 'flex-end' : 'flex-start'}
      backgroundColor={on ? 'accent' : 'inputBorder'}
    >
      <YStack width={20} height={20} borderRadius={10} style={{ backgroundColor: 'white' }} />
    </XStack>
  );
}

// Rows and columns. They take style props, with colours by palette name.
import { styled, View } from '@tamagui/core';

// A browser lets content widen a flex item, which a phone never does.
export const YStack = styled(View, { flexDirection: 'column', minWidth: 0, minHeight: 0 });
export const XStack = styled(View, { flexDirection: 'row', alignItems: 'center', minWidth: 0, minHeight: 0 });

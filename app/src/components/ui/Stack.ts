// Rows and columns. They take style props, with colours by palette name.
import { styled, View } from '@tamagui/core';
import type { ComponentType } from 'react';
import type { StackProps } from './stackProps';

type Stack = ComponentType<StackProps>;

export const YStack = styled(View, { flexDirection: 'column' }) as Stack;
export const XStack = styled(View, { flexDirection: 'row', alignItems: 'center' }) as Stack;

// Rows and columns in a browser, where Tamagui would add a tenth to the first load.
import { createElement, type FunctionComponent } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '../../theme';
import type { StackProps } from './stackProps';

function stackOf(base?: ViewStyle): FunctionComponent<StackProps> {
  return function Stack({
    children,
    style,
    testID,
    role,
    accessible: _onlyForPhones,
    'aria-hidden': hidden,
    'aria-label': label,
    'aria-live': live,
    backgroundColor: fill,
    borderColor: border,
    ...layout
  }) {
    const palette = usePalette();
    const colours = [fill && { backgroundColor: palette[fill] }, border && { borderColor: palette[border] }];
    const access = { role, 'aria-hidden': hidden, 'aria-label': label, 'aria-live': live };
    return createElement(View, { ...access, testID, style: [base, layout, colours, style] }, children);
  };
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });

export const YStack = stackOf();
export const XStack = stackOf(styles.row);

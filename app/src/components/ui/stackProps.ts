// What a row or a column takes, on a phone and in a browser.
import type { FlexStyle, ViewProps, ViewStyle } from 'react-native';
import type { ColorName } from '../../theme';

type Passed =
  'children' | 'style' | 'testID' | 'role' | 'accessible' | 'aria-hidden' | 'aria-label' | 'aria-live';

export interface StackProps extends FlexStyle, Pick<ViewStyle, 'borderRadius'>, Pick<ViewProps, Passed> {
  backgroundColor?: ColorName;
  borderColor?: ColorName;
}

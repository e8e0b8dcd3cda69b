// A page under its header, in a column of readable width.
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette, WIDTH } from '../../theme';
import { Header, type HeaderProps } from './Header';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from './keyboard';

interface ScreenProps extends HeaderProps {
  /** A padded page that scrolls and keeps the focused field above the keyboard. Leave it off around a list. */
  scroll?: boolean;
  fullWidth?: boolean;
  /** Stays under the header, such as a strip Banner. */
  banner?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ scroll, fullWidth, banner, footer, children, ...header }: ScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const column: ViewStyle = {
    width: '100%',
    maxWidth: fullWidth ? undefined : WIDTH.content,
    alignSelf: 'center',
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Boolean(footer)}
      style={{ flex: 1, backgroundColor: usePalette().page }}
    >
      <Header {...header} />
      {banner}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={48}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            column,
            { flexGrow: 1, gap: 16, padding: 16, paddingBottom: footer ? 16 : 24 + bottom },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[column, { flex: 1 }]}>{children}</View>
      )}
      {footer && (
        <View style={[column, { gap: 8, padding: 16, paddingBottom: Math.max(16, bottom) }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

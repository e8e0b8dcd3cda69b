// A page under its header, in a column of readable width. On iOS it scrolls beneath a frosted header.
import { BlurView } from 'expo-blur';
import { type ReactNode, useState } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, usePalette, useScheme, WIDTH } from '../../theme';
import { ConnectionBanner } from './ConnectionBanner';
import { FormScrollView } from './FormScrollView';
import { HEADER_HEIGHT, Header, type HeaderProps } from './Header';
import { KeyboardAvoidingView } from './keyboard';

interface ScreenProps extends HeaderProps {
  /** A padded page that scrolls and keeps the focused field above the keyboard. Leave it off around a list. */
  scroll?: boolean;
  fullWidth?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ scroll, fullWidth, footer, children, ...header }: ScreenProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const palette = usePalette();
  const scheme = useScheme();
  const [barHeight, setBarHeight] = useState(top + HEADER_HEIGHT);
  const frosted = scroll && Platform.OS === 'ios';
  const column: ViewStyle = {
    width: '100%',
    maxWidth: fullWidth ? undefined : WIDTH.content,
    alignSelf: 'center',
  };
  const bar = (
    <>
      <Header {...header} />
      <ConnectionBanner />
    </>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Boolean(footer)}
      style={{ flex: 1, backgroundColor: palette.page }}
    >
      {frosted ? (
        <BlurView
          intensity={80}
          tint={scheme}
          onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
          style={{ position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 }}
        >
          {bar}
        </BlurView>
      ) : (
        bar
      )}
      {scroll ? (
        <FormScrollView
          bottomOffset={48}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            column,
            {
              flexGrow: 1,
              gap: SPACE.large,
              padding: SPACE.large,
              paddingTop: 16 + (frosted ? barHeight : 0),
              paddingBottom: footer ? 16 : 24 + bottom,
            },
          ]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[column, { flex: 1 }]}>{children}</View>
      )}
      {footer && (
        <View
          style={[column, { gap: SPACE.small, padding: SPACE.large, paddingBottom: Math.max(16, bottom) }]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

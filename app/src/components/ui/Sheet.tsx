// The one sheet: it rises from the bottom on a phone and is a centred dialog on a wide screen.
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../locales';
import { FLOATING_SHADOW, RADIUS, SPACE, useIsWide, usePalette, WIDTH } from '../../theme';
import { IconButton } from './Button';
import { FormScrollView } from './FormScrollView';
import { DragDown } from './gestures';
import { KeyboardAvoidingView } from './keyboard';
import { Moving, springTo, useMotionValue, useReducedMotion } from './motion';
import { Overlay } from './Overlay';
import { XStack, YStack } from './Stack';
import { Text } from './Text';

const DISMISS_DRAG = 120;

export interface SheetProps {
  /** Leave it out when the sheet is mounted only while open. */
  open?: boolean;
  onClose: () => void;
  title: string;
  /** Replaces the title and its close button. */
  header?: ReactNode;
  footer?: ReactNode;
  /** `form` scrolls with padding, `rows` without. `list` gives a fixed height to a list that scrolls itself. */
  body?: 'form' | 'rows' | 'list';
  children?: ReactNode;
}

export function Sheet({ open = true, ...props }: SheetProps): ReactNode {
  if (!open) return null;
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <Panel {...props} />
    </Overlay>
  );
}

function Panel({ onClose, title, header, footer, body = 'form', children }: SheetProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const centred = useIsWide();
  const offset = useMotionValue(useReducedMotion() ? 0 : centred ? 12 : 160);
  useEffect(() => springTo(offset, 0), [offset]);
  function release(distance: number): void {
    springTo(offset, 0);
    if (distance > DISMISS_DRAG) onClose();
  }
  const shape: ViewStyle = centred
    ? { maxWidth: WIDTH.dialog, maxHeight: '88%', borderRadius: RADIUS.large, paddingBottom: SPACE.tiny }
    : {
        borderTopLeftRadius: RADIUS.bubble,
        borderTopRightRadius: RADIUS.bubble,
        paddingBottom: insets.bottom,
      };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{
        flex: 1,
        alignItems: 'center',
        justifyContent: centred ? 'center' : 'flex-end',
        paddingTop: insets.top + 24,
        backgroundColor: palette.scrim,
      }}
    >
      <Moving
        y={offset}
        style={[
          {
            width: '100%',
            flexShrink: 1,
            zIndex: 1,
            overflow: 'hidden',
            backgroundColor: palette.sheet,
            boxShadow: FLOATING_SHADOW,
          },
          body === 'list' && { height: 640 },
          shape,
        ]}
      >
        <DragDown enabled={!centred} onMove={(distance) => offset.set(Math.max(0, distance))} onEnd={release}>
          <View collapsable={false} style={{ paddingTop: SPACE.small }}>
            {!centred && (
              <YStack alignSelf="center" width={36} height={4} borderRadius={2} backgroundColor="track" />
            )}
            {header ?? (
              <XStack paddingLeft={SPACE.large} paddingRight={SPACE.small} paddingVertical={SPACE.hair}>
                <Text role="heading" aria-level={2} variant="heading" grow numberOfLines={2}>
                  {title}
                </Text>
                <IconButton icon={X} color="muted" label={t('common.close')} onPress={onClose} />
              </XStack>
            )}
          </View>
        </DragDown>
        {body === 'list' ? (
          <View style={{ flex: 1 }}>{children}</View>
        ) : (
          <FormScrollView
            keyboardShouldPersistTaps="handled"
            style={{ flexGrow: 0 }}
            contentContainerStyle={
              body === 'form'
                ? { gap: SPACE.large, padding: SPACE.large, paddingTop: SPACE.small }
                : { paddingBottom: SPACE.small }
            }
          >
            {children}
          </FormScrollView>
        )}
        {footer && (
          <YStack gap={SPACE.small} padding={SPACE.large} paddingTop={SPACE.small}>
            {footer}
          </YStack>
        )}
      </Moving>
      {/* Last, so that a browser gives the first focus to the sheet's own controls. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="sheet-scrim"
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
    </KeyboardAvoidingView>
  );
}

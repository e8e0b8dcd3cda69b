// Draws toasts. One sits at the root and one in each open sheet, and the topmost is used.

import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';
import { raiseToast, type ToastContent, toast } from '../../services/toast';
import {
  AlwaysDark,
  FLOATING_SHADOW,
  PALETTES,
  RADIUS,
  SPACE,
  TARGET,
  TONES,
  useIsSplit,
  WIDTH,
} from '../../theme';
import { TONE_ICONS } from './Banner';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_OF = { success: 'accent', info: 'neutral', error: 'danger' } as const;

/** Centred on a phone, and on a wide screen over the thread, clear of the list's tabs. */
const BELOW_BAR = { marginTop: TARGET, alignSelf: 'flex-end', marginRight: '4%' } as const;

const useBarCount = create(() => 0);

/** For a bar of controls under the header, which toasts would otherwise cover. */
export function useToastsBelowBar(isShown = true): void {
  useEffect(() => {
    if (!isShown) return;
    useBarCount.setState((count) => count + 1);
    return () => useBarCount.setState((count) => count - 1);
  }, [isShown]);
}

/** The room to leave beneath toasts, or null while they belong at the top. */
const useFooterHeight = create<number | null>(() => null);

/** The Inbox has its controls at the top, so its toasts go to the bottom, or beside the list if there is room. */
export function ToastsClearOfList({ footerHeight }: { footerHeight: number }): null {
  const isFocused = useIsFocused();
  const split = useIsSplit();
  useToastsBelowBar(isFocused && split);
  useEffect(() => {
    if (!isFocused || split) return;
    useFooterHeight.setState(footerHeight);
    return () => useFooterHeight.setState(null);
  }, [isFocused, split, footerHeight]);
  return null;
}

function ToastCard({ kind, title, detail, action }: ToastContent): ReactNode {
  const tone = TONE_OF[kind];
  const isBelowBar = useBarCount() > 0;
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      testID="toast"
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.medium,
        ...(isBelowBar && BELOW_BAR),
        width: '92%',
        maxWidth: WIDTH.dialog,
        paddingLeft: SPACE.large,
        paddingRight: action ? 4 : 16,
        borderRadius: RADIUS.large,
        borderWidth: 1,
        borderColor: PALETTES.dark.divider,
        backgroundColor: PALETTES.dark.card,
        boxShadow: FLOATING_SHADOW,
      }}
    >
      <AlwaysDark>
        <Icon icon={TONE_ICONS[tone]} size={18} color={TONES[tone].ink} />
        <View style={{ flex: 1, paddingVertical: 14 }}>
          <Text variant="label">{title}</Text>
          {detail ? (
            <Text variant="small" color="muted" numberOfLines={3}>
              {detail}
            </Text>
          ) : null}
        </View>
        {action && (
          <Button
            kind="plain"
            label={action.label}
            onPress={() => {
              toast.hide();
              action.onPress();
            }}
          />
        )}
      </AlwaysDark>
    </View>
  );
}

const CONFIG: ToastConfig = { card: ({ props, isVisible }) => isVisible && <ToastCard {...props} /> };

/** Only the root's toasts go to the bottom, where they would cover a sheet's own controls. */
export function ToastHost({ isRoot }: { isRoot?: boolean }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const footerHeight = useFooterHeight((height) => (isRoot ? height : null));
  // A toast shown as a sheet closes would close with it.
  useEffect(() => raiseToast, []);
  // A toast takes its place as it is raised, so one that outlives its screen is raised again.
  useEffect(() => {
    if (isRoot) raiseToast();
  }, [isRoot, footerHeight]);
  return (
    <Toast
      config={CONFIG}
      position={footerHeight === null ? 'top' : 'bottom'}
      topOffset={top + 60}
      bottomOffset={bottom + 16 + (footerHeight ?? 0)}
    />
  );
}

// A layer over the whole window, which Escape and Android's back button close.
import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { AppTheme } from '../../theme';
import { ToastHost } from './ToastHost';

export function Overlay({
  label,
  onClose,
  children,
}: {
  label: string;
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  const layer = (
    <GestureHandlerRootView style={{ flex: 1 }} onAccessibilityEscape={onClose}>
      <AppTheme>
        {children}
        <ToastHost />
      </AppTheme>
    </GestureHandlerRootView>
  );
  // iOS presents one Modal at a time, and a confirmation must open over an editor.
  if (Platform.OS === 'ios')
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{layer}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {layer}
    </Modal>
  );
}

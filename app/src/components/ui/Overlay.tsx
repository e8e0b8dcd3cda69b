// A layer over the whole window, which Escape and Android's back button close.
import { type ReactNode, useEffect, useId } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { AppTheme } from '../../theme';
import { ToastHost } from './ToastHost';

/** The open overlays, lowest first. */
const useLayers = create<string[]>(() => []);

function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useLayers.setState((ids) => [...ids, id], true);
    return () => useLayers.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return useLayers((ids) => ids.slice(0, -1).includes(id));
}

export function Overlay({
  label,
  onClose,
  children,
}: {
  label: string;
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  const covered = useIsCovered();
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
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      {layer}
    </Modal>
  );
}

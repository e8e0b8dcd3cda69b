// A layer over the whole window, which Escape and Android's back button close.
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type ReactNode, use, useEffect, useId } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { AppTheme } from '../../theme';
import { GestureRoot } from './gestures';
import { useTakenFocus } from './keyboard';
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

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export function Overlay(props: OverlayProps): ReactNode {
  return use(NavigationContext) ? <ScreenLayer {...props} /> : <Layer {...props} />;
}

/** It waits beneath any screen that covers its own, or it would seem to belong to that one. */
function ScreenLayer(props: OverlayProps): ReactNode {
  return useIsFocused() ? <Layer {...props} /> : null;
}

function Layer({ label, onClose, children }: OverlayProps): ReactNode {
  const covered = useIsCovered();
  useTakenFocus();
  const layer = (
    <GestureRoot style={{ flex: 1 }} onAccessibilityEscape={onClose}>
      <AppTheme>
        {children}
        <ToastHost />
      </AppTheme>
    </GestureRoot>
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

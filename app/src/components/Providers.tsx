// What every screen relies on: gestures, safe areas, the keyboard, the theme, confirmations and toasts.
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { type Scheme, ThemeProvider } from '../theme';
import { ConfirmHost } from './ui/ConfirmHost';
import { GestureRoot } from './ui/gestures';
import { KeyboardProvider } from './ui/keyboard';
import { ToastHost } from './ui/ToastHost';

export function Providers({ scheme, children }: { scheme: Scheme; children: ReactNode }): ReactNode {
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider scheme={scheme}>
            {children}
            <ToastHost isRoot />
            <ConfirmHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

// The root: starts the client and crash reports, and draws the app in the chosen theme.
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { Providers } from './src/components/Providers';
import { AccountGate } from './src/navigation/AccountGate';
import { startCrashReports } from './src/services/crashReports';
import { startClient } from './src/stores/client';
import { useAccountStatus } from './src/stores/selectors';
import { useFontsReady } from './src/theme/fonts';
import { useChosenScheme } from './src/theme/useChosenScheme';

preventAutoHideAsync();
startCrashReports();
startClient();

export function App(): ReactNode {
  const scheme = useChosenScheme();
  const fontsReady = useFontsReady();
  const ready = useAccountStatus() !== 'loading' && fontsReady;
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  if (!fontsReady) return null;
  return (
    <Providers scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary>
        <AccountGate />
      </ErrorBoundary>
    </Providers>
  );
}

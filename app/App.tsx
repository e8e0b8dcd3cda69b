// The root: starts the client and crash reports, and draws the app in the chosen theme.
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { Providers } from './src/components/Providers';
import { useAccountStatus } from './src/hooks/selectors';
import { useChosenScheme } from './src/hooks/ui/useChosenScheme';
import { AccountGate } from './src/navigation/AccountGate';
import { startClient } from './src/services/client';
import { startCrashReports } from './src/services/crashReports';
import { useFontsReady } from './src/theme/fonts';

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

// Catches a failure to draw, reports it, and offers another try.
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode, useEffect, useState } from 'react';
import { noAnswer } from '../api/errors';
import { t } from '../locales';
import { reportCrash } from '../services/crashReports';
import { findUpgrade } from '../services/upgrade';
import { EmptyState, ErrorState, YStack } from './ui';

interface Props {
  /** Stays above the notice, so that there is still a way out. */
  header?: ReactNode;
  children: ReactNode;
}

interface State {
  error: Error | null;
}

/** In a browser, the screens other than Inbox are a second download. */
const isDownloadFailure = (error: Error): boolean => error.name === 'AsyncRequireError';

function DownloadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const [reload, setReload] = useState<(() => void) | null>(null);
  useEffect(() => {
    // With no answer, the failure was the connection's.
    findUpgrade().then(
      (found) => setReload(() => found),
      () => {},
    );
  }, []);
  if (!reload) return <ErrorState error={noAnswer('unreachable')} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={RefreshCw}
      title={t('common.upgraded.title')}
      message={t('common.upgraded.message')}
      action={{ label: t('common.upgraded.reload'), onPress: reload }}
    />
  );
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { error: null };

  static getDerivedStateFromError(error: Error): State {
    return { error };
  }

  override componentDidCatch(error: Error): void {
    if (!isDownloadFailure(error)) reportCrash(error);
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    const retry = (): void => this.setState({ error: null });
    return (
      <YStack flex={1} backgroundColor="page">
        {this.props.header}
        {isDownloadFailure(error) ? (
          <DownloadFailure onRetry={retry} />
        ) : (
          <EmptyState
            icon={TriangleAlert}
            title={t('common.crash.title')}
            message={t('common.crash.message')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        )}
      </YStack>
    );
  }
}

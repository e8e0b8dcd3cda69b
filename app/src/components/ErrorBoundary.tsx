// Catches a failure to draw, reports it, and offers another try.
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { t } from '../locales';
import { reportCrash } from '../services/crashReports';
import { EmptyState, YStack } from './ui';

interface Props {
  /** Stays above the notice, so that there is still a way out. */
  header?: ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <YStack flex={1} backgroundColor="page">
        {this.props.header}
        <EmptyState
          icon={TriangleAlert}
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.retry'), onPress: () => this.setState({ failed: false }) }}
        />
      </YStack>
    );
  }
}

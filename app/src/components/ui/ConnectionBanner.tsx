// The Offline strip, which says what is waiting to be sent.
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useConnection, useSelector } from '../../hooks/selectors';
import { t } from '../../locales';
import { Banner } from './Banner';

export function ConnectionBanner(): ReactNode {
  const count = useSelector((state) => state.outbox.filter((entry) => !entry.refusal).length);
  if (useConnection() !== 'offline') return null;
  const message = count > 0 ? t('inbox.banner.offlineUnsent', { count }) : t('inbox.banner.offline');
  return <Banner strip tone="warning" icon={WifiOff} message={message} testID="offline-banner" />;
}

// How many chats are open, as three tiles.
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { useCounts } from '../../stores/selectors';
import { formatCount } from '../../utils/format';
import { StatTile, XStack } from '../ui';

export function DrawerCounts(): ReactNode {
  const counts = useCounts();
  const figure = (count: number | undefined): string => (count === undefined ? '–' : formatCount(count));
  return (
    <XStack gap={4} alignItems="stretch">
      <StatTile label={t('account.drawer.mine')} value={figure(counts?.mine)} />
      <StatTile label={t('account.drawer.unassigned')} value={figure(counts?.unassigned)} />
      <StatTile label={t('account.drawer.open')} value={figure(counts?.all)} />
    </XStack>
  );
}

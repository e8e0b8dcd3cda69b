// How many chats are open, as three tiles.
import type { ReactNode } from 'react';
import { useCounts } from '../../hooks/data/useCounts';
import { t } from '../../locales';
import { setInboxFilter } from '../../services/client';
import { openSection } from '../../services/navigate';
import { SPACE } from '../../theme';
import { formatCount } from '../../utils/format';
import { StatTile, XStack } from '../ui';

function showChats(assignee?: 'me' | 'unassigned'): void {
  setInboxFilter({ assignee });
  openSection('Inbox');
}

export function DrawerCounts(): ReactNode {
  const counts = useCounts();
  const figure = (count: number | undefined): string => (count === undefined ? '–' : formatCount(count));
  return (
    <XStack gap={SPACE.tiny} alignItems="stretch">
      <StatTile
        label={t('account.drawer.mine')}
        value={figure(counts?.mine)}
        onPress={() => showChats('me')}
      />
      <StatTile
        label={t('account.drawer.unassigned')}
        value={figure(counts?.unassigned)}
        onPress={() => showChats('unassigned')}
      />
      <StatTile label={t('account.drawer.open')} value={figure(counts?.all)} onPress={() => showChats()} />
    </XStack>
  );
}

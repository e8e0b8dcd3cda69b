// The tabs with their counts, the filters in force, and "Take next".
import Hand from 'lucide-react-native/icons/hand';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { changeFilter, QUEUE, useActiveFilters, useInboxFilter } from '../../hooks/inbox/useInboxFilter';
import { useShortcuts } from '../../hooks/keys/useShortcuts';
import { useCounts } from '../../hooks/selectors';
import { t } from '../../locales';
import { setInboxFilter } from '../../services/client';
import { SPACE } from '../../theme';
import { formatCount } from '../../utils/format';
import { useTakeNext } from '../assignment/useTakeNext';
import { Button, Chip, ChipRow, Segmented, XStack, YStack } from '../ui';

const ALL = 'all';
const FULL_TABS_WIDTH = 375;

/** The queue is one list for everyone, so choosing it drops the tab and every other filter. */
function QueueChip({ selected }: { selected: boolean }): ReactNode {
  const count = useCounts(QUEUE)?.all ?? 0;
  return (
    <Chip
      label={t('inbox.filter.queue', { count, number: formatCount(count) })}
      selected={selected}
      onPress={() =>
        selected ? changeFilter({ queued: undefined, sort: undefined }) : setInboxFilter(QUEUE)
      }
    />
  );
}

export const InboxFilters = memo(function InboxFilters(): ReactNode {
  const filter = useInboxFilter();
  const active = useActiveFilters();
  const { width, fontScale } = useWindowDimensions();
  const tight = width / fontScale < FULL_TABS_WIDTH;
  const counts = useCounts(filter);
  const { takeNext, taking } = useTakeNext();
  useShortcuts({ takeNext });
  return (
    <YStack paddingHorizontal={SPACE.large}>
      <Segmented
        label={t('inbox.tabs.label')}
        value={filter.assignee ?? ALL}
        onChange={(tab) => changeFilter({ assignee: tab === ALL ? undefined : tab })}
        options={[
          { value: 'me', label: t(tight ? 'inbox.tabs.mineShort' : 'inbox.tabs.mine'), count: counts?.mine },
          { value: 'unassigned', label: t('inbox.tabs.unassigned'), count: counts?.unassigned },
          { value: ALL, label: t('inbox.tabs.all'), count: counts?.all },
        ]}
      />
      <XStack alignItems="flex-start" marginRight={-8} paddingTop={SPACE.hair}>
        <YStack flex={1}>
          <ChipRow>
            <Chip
              label={t('inbox.filter.needsReply')}
              selected={filter.needs_reply === true}
              onPress={() => changeFilter({ needs_reply: filter.needs_reply ? undefined : true })}
            />
            <QueueChip selected={filter.queued === true} />
          </ChipRow>
        </YStack>
        <Button kind="plain" icon={Hand} label={t('inbox.takeNext')} loading={taking} onPress={takeNext} />
      </XStack>
      <ChipRow>
        {active.map(({ label, off }) => (
          <Chip key={JSON.stringify(off) + label} label={label} onRemove={() => changeFilter(off)} />
        ))}
      </ChipRow>
    </YStack>
  );
});

// One live screen of who carries what, and what waits.
import type { Workload } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import {
  Banner,
  Button,
  ErrorState,
  Screen,
  Segmented,
  Skeleton,
  StatTile,
  XStack,
  YStack,
} from '../../components/ui';
import { useWorkload } from '../../hooks/assignment/useWorkload';
import { useNow } from '../../hooks/inbox/useNow';
import { useIsAdmin, useRouting } from '../../hooks/selectors';
import { t } from '../../locales';
import { openSection } from '../../services/navigate';
import { formatDuration, formatNumber } from '../../utils/format';
import { PeopleList } from './PeopleList';
import { QueueList } from './QueueList';
import { useServing } from './useServing';

type Tab = 'people' | 'queue';

function Summary({
  queue,
  tab,
  onTab,
}: {
  queue: Workload['queue'];
  tab: Tab;
  onTab: (tab: Tab) => void;
}): ReactNode {
  const now = useNow();
  const { serving } = useServing();
  const available = serving.filter(({ availability }) => availability === 'available').length;
  const { closing } = queue;
  const queueColor = queue.size > 0 ? 'warning' : 'accent';
  return (
    <YStack gap={8} paddingHorizontal={16} paddingTop={12} paddingBottom={8}>
      <XStack gap={8} alignItems="stretch">
        <StatTile color={queueColor} label={t('workload.inQueue')} value={formatNumber(queue.size)} />
        <StatTile
          color={queueColor}
          label={t('workload.longestWait')}
          value={queue.oldest_wait_since ? formatDuration(now - Date.parse(queue.oldest_wait_since)) : '–'}
        />
        <StatTile
          color={available > 0 ? 'accent' : 'warning'}
          label={t('workload.available')}
          value={t('workload.share', { part: available, whole: serving.length })}
        />
      </XStack>
      <Segmented
        label={t('common.screens.Workload')}
        options={[
          { value: 'people', label: t('workload.people') },
          { value: 'queue', label: t('workload.queue'), count: queue.size },
        ]}
        value={tab}
        onChange={onTab}
      />
      {closing > 0 && tab === 'people' && (
        <Banner
          tone="warning"
          message={t('workload.closingSoon', { count: closing })}
          action={{ label: t('workload.show'), onPress: () => onTab('queue') }}
        />
      )}
    </YStack>
  );
}

export function WorkloadScreen(): ReactNode {
  const { data, carried, error, refetch } = useWorkload();
  const routing = useRouting();
  const isAdmin = useIsAdmin();
  const [tab, setTab] = useState<Tab>('people');
  return (
    <Screen
      title={t('common.screens.Workload')}
      subtitle={routing ? t(routing.enabled ? 'workload.routingOn' : 'workload.routingOff') : undefined}
      actions={
        isAdmin && (
          <Button kind="plain" label={t('common.screens.Routing')} onPress={() => openSection('Routing')} />
        )
      }
    >
      {data ? (
        <>
          <Summary queue={data.queue} tab={tab} onTab={setTab} />
          {tab === 'people' ? <PeopleList carried={carried} /> : <QueueList queue={data.queue} />}
        </>
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

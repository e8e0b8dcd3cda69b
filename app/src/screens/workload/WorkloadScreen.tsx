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
import { QUEUE, showChats } from '../../hooks/inbox/useInboxFilter';
import { useNow } from '../../hooks/inbox/useNow';
import { useIsAdmin, useRouting } from '../../hooks/selectors';
import { t } from '../../locales';
import { openSection } from '../../services/navigate';
import { SPACE } from '../../theme';
import { formatDuration, formatNumber } from '../../utils/format';
import { DepartmentList } from './DepartmentList';
import { PeopleList } from './PeopleList';
import { QueueList } from './QueueList';
import { useServing } from './useServing';

type Tab = 'people' | 'departments' | 'queue';

function Summary({ workload: { queue, oldest_wait_since, lapsed } }: { workload: Workload }): ReactNode {
  const now = useNow();
  const { serving } = useServing();
  const available = serving.filter(({ availability }) => availability === 'available').length;
  return (
    <>
      <XStack gap={SPACE.small} alignItems="stretch">
        <StatTile
          color={queue.size > 0 ? 'warning' : 'accent'}
          label={t('workload.inQueue')}
          value={formatNumber(queue.size)}
          onPress={() => showChats(QUEUE)}
        />
        <StatTile
          color={oldest_wait_since ? 'warning' : 'accent'}
          label={t('workload.longestWait')}
          value={oldest_wait_since ? formatDuration(now - Date.parse(oldest_wait_since)) : '–'}
          onPress={() => showChats({ needs_reply: true, sort: 'waiting' })}
        />
        <StatTile
          color={available > 0 ? 'accent' : 'warning'}
          label={t('workload.available')}
          value={t('workload.share', { part: available, whole: serving.length })}
        />
      </XStack>
      {queue.closing > 0 && (
        <Banner
          tone="warning"
          message={t('workload.closingSoon', { count: queue.closing })}
          action={{
            label: t('workload.show'),
            onPress: () => showChats({ ...QUEUE, wait_stage: 'closing' }),
          }}
        />
      )}
      {lapsed > 0 && (
        <Banner
          testID="lapsed"
          message={t('workload.lapsed', { count: lapsed, number: formatNumber(lapsed) })}
          action={{ label: t('workload.show'), onPress: () => showChats({ wait_stage: 'lapsed' }) }}
        />
      )}
    </>
  );
}

export function WorkloadScreen(): ReactNode {
  const { data, carried, error, refetch } = useWorkload();
  const routing = useRouting();
  const isAdmin = useIsAdmin();
  const [chosenTab, setTab] = useState<Tab>('people');
  const tabs: Tab[] = data?.departments.length ? ['people', 'departments', 'queue'] : ['people', 'queue'];
  const tab = tabs.includes(chosenTab) ? chosenTab : 'people';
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
          <YStack
            gap={SPACE.small}
            paddingHorizontal={SPACE.large}
            paddingTop={SPACE.medium}
            paddingBottom={SPACE.small}
          >
            <Summary workload={data} />
            <Segmented
              label={t('common.screens.Workload')}
              options={tabs.map((value) => ({
                value,
                label: t(`workload.${value}`),
                count: value === 'queue' ? data.queue.size : undefined,
              }))}
              value={tab}
              onChange={setTab}
            />
          </YStack>
          {tab === 'people' && <PeopleList carried={carried} />}
          {tab === 'departments' && <DepartmentList outlooks={data.departments} />}
          {tab === 'queue' && <QueueList workload={data} />}
        </>
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

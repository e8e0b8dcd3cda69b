// Round-robin routing: the switch, what is waiting, the rules, the hours, the pools and the departments.
import type { Routing, Workload } from '@team-inbox/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Card, Divider, ListRow, Screen, Skeleton, SwitchRow, YStack } from '../../components/ui';
import { useWorkload } from '../../hooks/assignment/useWorkload';
import { useNow } from '../../hooks/inbox/useNow';
import { useRouting } from '../../hooks/selectors';
import { t } from '../../locales';
import { confirm } from '../../services/confirm';
import { openSection } from '../../services/navigate';
import { toast } from '../../services/toast';
import { SPACE } from '../../theme';
import { formatDuration, formatNumber } from '../../utils/format';
import { changeRouting } from './changeRouting';
import { DepartmentsCard } from './DepartmentsCard';
import { HoursCard } from './HoursCard';
import { PoolsCard } from './PoolsCard';
import { RECOMMENDED_LIMIT, RulesCard } from './RulesCard';

function SwitchCard({
  routing,
  queue,
}: {
  routing: Routing;
  queue: Workload['queue'] | undefined;
}): ReactNode {
  const now = useNow();
  const count = queue?.size ?? 0;
  const number = formatNumber(count);

  async function turn(enabled: boolean): Promise<void> {
    const floods = enabled && routing.limit === null && count > RECOMMENDED_LIMIT;
    const question = {
      title: t('routing.flood.title', { number }),
      message: t('routing.flood.message'),
      confirmLabel: t('routing.flood.confirm'),
    };
    if (!floods || (await confirm(question))) await changeRouting({ enabled }).catch(toast.failure);
  }

  return (
    <Card flush>
      <YStack padding={SPACE.large}>
        <SwitchRow
          label={t('routing.switch')}
          hint={t(routing.enabled ? 'routing.onHint' : 'routing.offHint')}
          value={routing.enabled}
          onChange={turn}
        />
      </YStack>
      <Divider />
      <ListRow
        chevron
        icon={Hourglass}
        title={queue ? t('routing.waiting', { count, number }) : t('common.screens.Workload')}
        subtitle={
          queue?.oldest_wait_since
            ? t('routing.longest', { duration: formatDuration(now - Date.parse(queue.oldest_wait_since)) })
            : undefined
        }
        onPress={() => openSection('Workload')}
      />
    </Card>
  );
}

export function RoutingScreen(): ReactNode {
  const routing = useRouting();
  const { data } = useWorkload();
  return (
    <Screen scroll title={t('common.screens.Routing')}>
      {routing ? (
        <>
          <SwitchCard routing={routing} queue={data?.queue} />
          <RulesCard routing={routing} />
          <HoursCard />
          <PoolsCard routing={routing} turns={data?.channels ?? []} />
          <DepartmentsCard routing={routing} turns={data?.departments ?? []} />
        </>
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

// Why the list has no rows, and what to do next.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plug from 'lucide-react-native/icons/plug';
import type { ReactNode } from 'react';
import { clearFilters, useActiveFilters, useInboxFilter } from '../../hooks/inbox/useInboxFilter';
import { useIsAdmin, useSelector } from '../../hooks/selectors';
import { t } from '../../locales';
import { navigate } from '../../services/navigate';
import { filterKey } from '../../stores/slices/inbox';
import { EmptyState } from '../ui';

export function NoChannel(): ReactNode {
  const isAdmin = useIsAdmin();
  return (
    <EmptyState
      icon={Plug}
      title={t('inbox.empty.noChannel')}
      message={t(isAdmin ? 'inbox.empty.noChannelAdmin' : 'inbox.empty.noChannelAgent')}
      action={
        isAdmin ? { label: t('inbox.empty.goToChannels'), onPress: () => navigate('Channels') } : undefined
      }
    />
  );
}

export function InboxEmpty({ loaded }: { loaded: boolean }): ReactNode {
  const filter = useInboxFilter();
  const isFiltered = useActiveFilters().length > 0 || filter.needs_reply;
  const hasOthers = useSelector(
    (state) => state.counts.get(filterKey({ ...filter, assignee: undefined }))?.all !== 0,
  );

  if (!loaded) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('inbox.empty.notSaved')}
        message={t('inbox.empty.notSavedMessage')}
      />
    );
  }
  if (filter.queued && !filter.assignee && !isFiltered) {
    return <EmptyState icon={CircleCheck} title={t('workload.emptyTitle')} message={t('workload.empty')} />;
  }
  if (isFiltered || filter.queued) {
    const action = { label: t('inbox.filter.clear'), onPress: clearFilters };
    return <EmptyState icon={ListFilter} title={t('inbox.empty.filtered')} action={action} />;
  }
  if (filter.assignee && hasOthers) {
    const tab = filter.assignee === 'me' ? 'mine' : 'unassigned';
    return (
      <EmptyState
        icon={CircleCheck}
        title={t(`inbox.empty.${tab}`)}
        message={t(`inbox.empty.${tab}Message`)}
      />
    );
  }
  return <EmptyState icon={Inbox} title={t('inbox.empty.none')} message={t('inbox.empty.noneMessage')} />;
}

// Each department, with how many of its people are free and how many chats wait for them.
import type { Workload } from '@team-inbox/contract';
import Network from 'lucide-react-native/icons/network';
import type { ReactNode } from 'react';
import { ListRow, PagedList, Skeleton } from '../../components/ui';
import { useDepartment } from '../../hooks/assignment/useDepartments';
import { QUEUE, showChats } from '../../hooks/inbox/useInboxFilter';
import { t } from '../../locales';
import { formatNumber } from '../../utils/format';
import { Figure } from './Figure';

type Outlook = Workload['departments'][number];

function DepartmentRow({
  outlook: { department_id, free, pool_size, queued },
}: {
  outlook: Outlook;
}): ReactNode {
  const name = useDepartment(department_id)?.name ?? '';
  return (
    <ListRow
      card
      icon={Network}
      title={name}
      subtitle={
        pool_size > 0 ? t('departments.free', { free, size: pool_size }) : t('departments.size', { count: 0 })
      }
      actions={
        <Figure
          value={formatNumber(queued)}
          label={t('workload.inQueue')}
          owner={name}
          warns={queued > 0}
          chats={{ ...QUEUE, department_id }}
        />
      }
      onPress={() => showChats({ department_id })}
    />
  );
}

export function DepartmentList({ outlooks }: { outlooks: readonly Outlook[] }): ReactNode {
  return (
    <PagedList
      source={{ items: outlooks }}
      keyExtractor={({ department_id }) => department_id}
      renderItem={({ item }) => <DepartmentRow outlook={item} />}
      empty={<Skeleton />}
    />
  );
}

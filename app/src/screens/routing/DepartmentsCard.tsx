// The departments, and whose turn is next in each. Until there is one, no other screen mentions them.
import type { Department, Routing, Workload } from '@team-inbox/contract';
import Network from 'lucide-react-native/icons/network';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Card, ListRow } from '../../components/ui';
import { useMembers } from '../../hooks/selectors';
import { t } from '../../locales';
import { DepartmentSheet } from './DepartmentSheet';
import { NextInTurn } from './PoolsCard';

export function DepartmentsCard({
  routing,
  turns,
}: {
  routing: Routing;
  turns: Workload['departments'];
}): ReactNode {
  const memberIds = new Set(useMembers().map(({ id }) => id));
  const [editing, setEditing] = useState<{ department?: Department } | null>(null);
  return (
    <Card flush title={t('departments.title')}>
      {routing.departments.map((department) => {
        const turn = turns.find(({ department_id }) => department_id === department.id);
        const count = department.member_ids.filter((id) => memberIds.has(id)).length;
        const tags = department.tags.join(', ');
        return (
          <ListRow
            key={department.id}
            chevron
            icon={Network}
            title={department.name}
            subtitle={[t('departments.size', { count }), tags && t('departments.tagged', { tags })]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => setEditing({ department })}
          >
            {turn && turn.pool_size > 0 && <NextInTurn turn={turn} enabled={routing.enabled} />}
          </ListRow>
        );
      })}
      <ListRow
        icon={Plus}
        title={t('departments.add')}
        subtitle={routing.departments.length === 0 ? t('departments.intro') : undefined}
        onPress={() => setEditing({})}
      />
      {editing && <DepartmentSheet {...editing} onClose={() => setEditing(null)} />}
    </Card>
  );
}

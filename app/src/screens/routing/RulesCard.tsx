// The limit per person and the unanswered timer.
import { api, chatLimitField, MINUTE, type Routing } from '@team-inbox/contract';
import Gauge from 'lucide-react-native/icons/gauge';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { NumberSheet } from '../../components/assignment/NumberSheet';
import { Card, ListRow } from '../../components/ui';
import { t } from '../../locales';
import { formatDuration } from '../../utils/format';
import { changeRouting } from './changeRouting';

export const RECOMMENDED_LIMIT = 10;

const LIMIT_PRESETS = [5, RECOMMENDED_LIMIT, 20].map((limit) => ({
  value: limit,
  label: limit === RECOMMENDED_LIMIT ? t('routing.limit.recommended', { limit }) : String(limit),
}));
const TIMER_PRESETS = [5, 15, 60].map((value) => ({ value, label: formatDuration(value * MINUTE) }));

export function RulesCard({
  routing: { limit, unanswered_minutes: minutes },
}: {
  routing: Routing;
}): ReactNode {
  const [editing, setEditing] = useState<'limit' | 'timer' | null>(null);
  const close = (): void => setEditing(null);
  return (
    <Card flush title={t('routing.rules')}>
      <ListRow
        chevron
        icon={Gauge}
        title={t('routing.limit.title')}
        subtitle={
          limit === null
            ? t('routing.limit.noneRecommend', { limit: RECOMMENDED_LIMIT })
            : t('routing.limit.value', { count: limit })
        }
        onPress={() => setEditing('limit')}
      />
      <ListRow
        chevron
        icon={Timer}
        title={t('routing.timer.title')}
        subtitle={
          minutes === null
            ? t('routing.timer.none')
            : t('routing.timer.value', { duration: formatDuration(minutes * MINUTE) })
        }
        onPress={() => setEditing('timer')}
      />
      {editing === 'limit' && (
        <NumberSheet
          title={t('routing.limit.title')}
          label={t('routing.limit.label')}
          hint={t('routing.limit.hint')}
          rule={chatLimitField}
          value={limit}
          presets={LIMIT_PRESETS}
          noneLabel={t('routing.limit.none')}
          onSave={(value) => changeRouting({ limit: value })}
          onClose={close}
        />
      )}
      {editing === 'timer' && (
        <NumberSheet
          title={t('routing.timer.title')}
          label={t('routing.timer.label')}
          hint={t('routing.timer.hint')}
          rule={api.updateRouting.body.shape.unanswered_minutes.unwrap()}
          value={minutes}
          presets={TIMER_PRESETS}
          noneLabel={t('routing.timer.none')}
          onSave={(value) => changeRouting({ unanswered_minutes: value })}
          onClose={close}
        />
      )}
    </Card>
  );
}

// The limit per person, the two timers, and whether customers keep their person.
import { api, chatLimitField, MINUTE, type Routing } from '@team-inbox/contract';
import Gauge from 'lucide-react-native/icons/gauge';
import Mail from 'lucide-react-native/icons/mail';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { NumberSheet } from '../../components/assignment/NumberSheet';
import { Card, Divider, ListRow, SwitchRow, YStack } from '../../components/ui';
import { t } from '../../locales';
import { toast } from '../../services/toast';
import { SPACE } from '../../theme';
import { formatDuration } from '../../utils/format';
import { changeRouting } from './changeRouting';

export const RECOMMENDED_LIMIT = 10;

const LIMIT_PRESETS = [5, RECOMMENDED_LIMIT, 20].map((limit) => ({
  value: limit,
  label: limit === RECOMMENDED_LIMIT ? t('routing.limit.recommended', { limit }) : String(limit),
}));
const timePreset = (value: number) => ({ value, label: formatDuration(value * MINUTE) });
const TIMER_PRESETS = [5, 15, 60].map(timePreset);
const UNOPENED_PRESETS = [15, 60, 240].map(timePreset);

export function RulesCard({
  routing: { limit, unanswered_minutes: minutes, unopened_minutes, sticky },
}: {
  routing: Routing;
}): ReactNode {
  const [editing, setEditing] = useState<'limit' | 'timer' | 'unopened' | null>(null);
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
      <ListRow
        chevron
        icon={Mail}
        title={t('routing.unopened.title')}
        subtitle={
          unopened_minutes === null
            ? t('routing.timer.none')
            : t('routing.unopened.value', { duration: formatDuration(unopened_minutes * MINUTE) })
        }
        onPress={() => setEditing('unopened')}
      />
      <Divider />
      <YStack paddingHorizontal={SPACE.large} paddingVertical={SPACE.medium}>
        <SwitchRow
          label={t('routing.sticky.label')}
          hint={t('routing.sticky.hint')}
          value={sticky}
          onChange={(on) => changeRouting({ sticky: on }).catch(toast.failure)}
        />
      </YStack>
      {editing === 'unopened' && (
        <NumberSheet
          title={t('routing.unopened.title')}
          label={t('routing.unopened.label')}
          hint={t('routing.unopened.hint')}
          rule={api.updateRouting.body.shape.unopened_minutes.unwrap()}
          value={unopened_minutes}
          presets={UNOPENED_PRESETS}
          noneLabel={t('routing.timer.none')}
          onSave={(value) => changeRouting({ unopened_minutes: value })}
          onClose={close}
        />
      )}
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

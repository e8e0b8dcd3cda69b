// The workspace's flows, each with its switch.
import { api, type BotFlow } from '@team-inbox/contract';
import Bot from 'lucide-react-native/icons/bot';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { flowSummary, useFlows } from '../../components/bots/flowSummary';
import { RemovalProgress } from '../../components/RemovalProgress';
import { EmptyState, IconButton, ListRow, PagedList, Screen, SwitchRow } from '../../components/ui';
import { t } from '../../locales';
import { call } from '../../services/call';
import { navigate } from '../../services/navigate';
import { toast } from '../../services/toast';
import { SPACE } from '../../theme';
import { CheckoutSheet } from './CheckoutSheet';

function FlowRow({ flow, onChanged }: { flow: BotFlow; onChanged: () => Promise<void> }): ReactNode {
  const [wanted, setWanted] = useState<{ id: string; active: boolean } | null>(null);
  async function toggle(active: boolean): Promise<void> {
    setWanted({ id: flow.id, active });
    await call(api.updateBotFlow, { params: { id: flow.id }, body: { active } }).then(
      onChanged,
      toast.failure,
    );
    setWanted(null);
  }
  return (
    <ListRow
      card
      title={flow.name}
      subtitle={flowSummary(flow)}
      onPress={() => navigate('BotFlow', { flowId: flow.id })}
      actions={
        <SwitchRow
          hideLabel
          label={t('bots.switchNamed', { name: flow.name })}
          value={wanted?.id === flow.id ? wanted.active : flow.active}
          onChange={toggle}
        />
      }
    />
  );
}

export function BotFlowsScreen(): ReactNode {
  const { data, ...state } = useFlows();
  const [settingCheckout, setSettingCheckout] = useState(false);
  const create = { label: t('bots.newFlow'), onPress: () => navigate('BotFlow') };
  return (
    <Screen
      title={t('common.screens.BotFlows')}
      actions={
        <>
          <IconButton
            icon={CalendarClock}
            label={t('common.screens.Bookings')}
            onPress={() => navigate('Bookings')}
          />
          <IconButton
            icon={CreditCard}
            label={t('bots.payments.title')}
            onPress={() => setSettingCheckout(true)}
          />
          <IconButton icon={Plus} {...create} />
        </>
      }
    >
      <RemovalProgress strip kind="flow" />
      <PagedList
        source={{ ...state, items: data?.items ?? [] }}
        contentContainerStyle={{ paddingTop: SPACE.medium }}
        keyExtractor={(flow) => flow.id}
        renderItem={({ item }) => <FlowRow flow={item} onChanged={state.refetch} />}
        empty={
          <EmptyState icon={Bot} title={t('bots.empty')} message={t('bots.emptyHint')} action={create} />
        }
      />
      {settingCheckout && <CheckoutSheet onClose={() => setSettingCheckout(false)} />}
    </Screen>
  );
}

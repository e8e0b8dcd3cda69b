// Who serves each channel, and whose turn is next there.
import { type Channel, isInPool, type Routing, type Workload } from '@team-inbox/contract';
import Plug from 'lucide-react-native/icons/plug';
import { type ReactNode, useState } from 'react';
import { passedOverText } from '../../components/assignment/assignmentSentence';
import { Card, CHANNEL_KINDS, Divider, ListRow, SwitchRow, Text, toggled, YStack } from '../../components/ui';
import { useChannels, useMember, useMembers, useMyId } from '../../hooks/selectors';
import { t } from '../../locales';
import { navigate } from '../../services/navigate';
import { toast } from '../../services/toast';
import { SPACE } from '../../theme';
import { formatNumber } from '../../utils/format';
import { changeRouting } from './changeRouting';
import { PoolSheet } from './PoolSheet';

type Turn = Workload['channels'][number];

export function NextInTurn({
  turn,
  enabled,
}: {
  turn: Omit<Turn, 'channel_id'>;
  enabled: boolean;
}): ReactNode {
  const next = useMember(turn.next_member_id);
  const nobody =
    turn.pool_size === 0
      ? t('routing.emptyPool')
      : t('routing.nobodyFree', { causes: passedOverText(turn.passed_over) });
  return (
    <Text variant="small" weight={500} color={next ? 'accent' : 'warning'}>
      {next ? t(enabled ? 'routing.next' : 'routing.wouldBeNext', { name: next.display_name }) : nobody}
    </Text>
  );
}

export function PoolsCard({ routing, turns }: { routing: Routing; turns: readonly Turn[] }): ReactNode {
  const channels = useChannels();
  const members = useMembers();
  const myId = useMyId() ?? '';
  const [editing, setEditing] = useState<Channel | null>(null);

  function poolText({ id }: Channel): string {
    if (!routing.pools[id]) return t('routing.pools.everyone');
    const count = members.filter((member) => isInPool(member, id, routing)).length;
    return t('routing.pools.chosen', { count, number: formatNumber(count) });
  }

  return (
    <Card flush title={t('routing.pools.title')}>
      {channels.length === 0 && (
        <ListRow
          chevron
          icon={Plug}
          title={t('routing.pools.noChannels')}
          onPress={() => navigate('Channels')}
        />
      )}
      {channels.map((channel) => {
        const turn = turns.find(({ channel_id }) => channel_id === channel.id);
        return (
          <ListRow
            key={channel.id}
            chevron
            icon={CHANNEL_KINDS[channel.kind].icon}
            title={channel.label}
            subtitle={poolText(channel)}
            onPress={() => setEditing(channel)}
          >
            {turn && <NextInTurn turn={turn} enabled={routing.enabled} />}
          </ListRow>
        );
      })}
      <Divider />
      <YStack paddingHorizontal={SPACE.large} paddingVertical={SPACE.medium}>
        <SwitchRow
          label={t('routing.pools.includeMe')}
          hint={t('routing.pools.includeMeHint')}
          value={routing.serving_admin_ids.includes(myId)}
          onChange={() =>
            changeRouting({ serving_admin_ids: toggled(routing.serving_admin_ids, myId) }).catch(
              toast.failure,
            )
          }
        />
      </YStack>
      {editing && <PoolSheet channel={editing} pools={routing.pools} onClose={() => setEditing(null)} />}
    </Card>
  );
}

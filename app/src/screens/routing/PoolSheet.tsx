// Narrowing a channel to chosen people. Saved whole, or the first one ticked would get the entire queue.
import type { Channel, Routing } from '@team-inbox/contract';
import { type ReactNode, useMemo, useState } from 'react';
import { Button, PickerSheet, toggled, XStack } from '../../components/ui';
import { useMembers } from '../../hooks/selectors';
import { t } from '../../locales';
import { confirmDiscard } from '../../services/confirm';
import { toast } from '../../services/toast';
import { SPACE } from '../../theme';
import { formatNumber } from '../../utils/format';
import { changeRouting } from './changeRouting';
import { memberOptions } from './memberOptions';

interface PoolSheetProps {
  channel: Channel;
  pools: Routing['pools'];
  onClose: () => void;
}

export function PoolSheet({ channel, pools, onClose }: PoolSheetProps): ReactNode {
  const members = useMembers();
  const { [channel.id]: pool, ...otherPools } = pools;
  const [saved] = useState(() => members.map(({ id }) => id).filter((id) => pool?.includes(id)));
  const [chosen, setChosen] = useState(saved);
  const options = useMemo(() => memberOptions(members, saved), [members, saved]);

  const save = (next: Routing['pools']): void =>
    void changeRouting({ pools: next }).then(onClose, toast.failure);

  async function leave(): Promise<void> {
    if (chosen === saved || (await confirmDiscard())) onClose();
  }

  return (
    <PickerSheet
      title={t('routing.pools.choose', { channel: channel.label })}
      options={options}
      selected={chosen}
      onPick={(id) => setChosen((ids) => toggled(ids, id))}
      onClose={leave}
      footer={
        <XStack gap={SPACE.small} alignItems="stretch">
          <Button
            grow
            kind="secondary"
            label={t('routing.pools.everyone')}
            onPress={() => save(otherPools)}
          />
          <Button
            grow
            label={t('routing.pools.save', { count: chosen.length, number: formatNumber(chosen.length) })}
            disabled={chosen.length === 0}
            onPress={() => save({ ...otherPools, [channel.id]: chosen })}
          />
        </XStack>
      }
    />
  );
}

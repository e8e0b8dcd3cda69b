// Choosing the channel that the Inbox shows, with how many chats wait on each.
import { api } from '@team-inbox/contract';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useCall } from '../../hooks/data/useCall';
import { useChannels, useSelectedChannelId } from '../../hooks/selectors';
import { t } from '../../locales';
import { selectChannel } from '../../services/client';
import { SPACE } from '../../theme';
import { formatNumber } from '../../utils/format';
import { Badge, CHANNEL_KINDS, channelMark, PickerSheet, YStack } from '../ui';

const ALL = 'all';

export function ChannelSheet({ onClose }: { onClose(): void }): ReactNode {
  const channels = useChannels();
  const selectedId = useSelectedChannelId();
  const counts = useCall(api.countWaiting, {}, { refetchOn: ['conversation.updated'] }).data?.items ?? [];

  function waitingOn(id: string): ReactNode {
    const total = counts.reduce(
      (sum, { channel_id, count }) => (id === ALL || id === channel_id ? sum + count : sum),
      0,
    );
    return total > 0 && <Badge label={t('triage.waiting', { number: formatNumber(total) })} />;
  }

  return (
    <PickerSheet
      onClose={onClose}
      title={t('inbox.channelTitle')}
      selected={selectedId ?? ALL}
      onPick={(id) => selectChannel(id === ALL ? null : id)}
      options={[
        { value: ALL, label: t('inbox.allChannels'), icon: Layers, trailing: waitingOn(ALL) },
        ...channels.map((channel) => ({
          value: channel.id,
          label: channel.label,
          hint: `${CHANNEL_KINDS[channel.kind].label} · ${channel.address}`,
          icon: CHANNEL_KINDS[channel.kind].icon,
          trailing: (
            <YStack alignItems="flex-end" gap={SPACE.tiny}>
              {waitingOn(channel.id)}
              {channel.status !== 'connected' && <Badge {...channelMark(channel)} />}
            </YStack>
          ),
        })),
      ]}
    />
  );
}

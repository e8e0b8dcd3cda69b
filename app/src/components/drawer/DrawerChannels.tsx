// The channels with their status. Choosing one narrows Inbox to it.
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useChannels, useSelectedChannelId } from '../../hooks/selectors';
import { t } from '../../locales';
import { selectChannel } from '../../services/client';
import { openSection } from '../../services/navigate';
import { SPACE } from '../../theme';
import { CHANNEL_KINDS, channelMark, GroupLabel, StatusDot, YStack } from '../ui';
import { DrawerRow } from './DrawerRow';

function showChannel(id: string | null): void {
  selectChannel(id);
  openSection('Inbox');
}

export function DrawerChannels(): ReactNode {
  const channels = useChannels();
  const selectedId = useSelectedChannelId();
  if (channels.length === 0) return null;
  return (
    <YStack>
      <YStack paddingHorizontal={SPACE.medium} paddingVertical={SPACE.snug}>
        <GroupLabel>{t('account.drawer.channels')}</GroupLabel>
      </YStack>
      <YStack role="radiogroup" aria-label={t('account.drawer.channels')}>
        <DrawerRow
          kind="radio"
          icon={Layers}
          label={t('account.drawer.allChannels')}
          active={selectedId === null}
          onPress={() => showChannel(null)}
        />
        {channels.map((channel) => (
          <DrawerRow
            key={channel.id}
            kind="radio"
            icon={CHANNEL_KINDS[channel.kind].icon}
            label={channel.label}
            trailing={<StatusDot {...channelMark(channel)} />}
            active={channel.id === selectedId}
            onPress={() => showChannel(channel.id)}
          />
        ))}
      </YStack>
    </YStack>
  );
}

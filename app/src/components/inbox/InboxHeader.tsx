// The Inbox's top bar: the channel switcher, incognito, notifications and the member's availability.
import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Layers from 'lucide-react-native/icons/layers';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { setIncognito } from '../../hooks/inbox/chatCommands';
import {
  useChannel,
  useChannels,
  useConnection,
  useMe,
  useNotificationCount,
  usePreference,
  useSelectedChannelId,
} from '../../hooks/selectors';
import { t } from '../../locales';
import { selectChannel } from '../../services/client';
import { navigate } from '../../services/navigate';
import type { Connection } from '../../stores/slices/connection';
import { RADIUS, TARGET, type Tone } from '../../theme';
import { AvailabilitySheet } from '../assignment/AvailabilitySheet';
import {
  AVAILABILITY_TONES,
  Avatar,
  Badge,
  CHANNEL_KINDS,
  channelMark,
  Header,
  Icon,
  IconButton,
  PickerSheet,
  StatusDot,
  Tappable,
  Text,
} from '../ui';

const ALL = 'all';
const CONNECTION_TONES: Record<Connection, Tone> = {
  online: 'accent',
  connecting: 'warning',
  offline: 'neutral',
};

function ChannelSwitcher(): ReactNode {
  const channels = useChannels();
  const selected = useChannel(useSelectedChannelId());
  const connection = useConnection();
  const [open, setOpen] = useState(false);
  const name = selected?.label ?? t('inbox.allChannels');
  const link = t(`inbox.connection.${connection}`);
  return (
    <>
      <Tappable
        aria-label={`${t('inbox.switchChannel', { name })}. ${link}`}
        onPress={() => setOpen(true)}
        style={styles.switcher}
      >
        <StatusDot tone={CONNECTION_TONES[connection]} />
        <Text variant="heading" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon icon={ChevronDown} size={16} color="muted" />
      </Tappable>
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('inbox.channelTitle')}
        selected={selected?.id ?? ALL}
        onPick={(id) => selectChannel(id === ALL ? null : id)}
        options={[
          { value: ALL, label: t('inbox.allChannels'), icon: Layers },
          ...channels.map((channel) => ({
            value: channel.id,
            label: channel.label,
            hint: `${CHANNEL_KINDS[channel.kind].label} · ${channel.address}`,
            icon: CHANNEL_KINDS[channel.kind].icon,
            trailing: channel.status !== 'connected' && <Badge {...channelMark(channel)} />,
          })),
        ]}
      />
    </>
  );
}

function OwnAvailability(): ReactNode {
  const me = useMe();
  const [open, setOpen] = useState(false);
  if (!me) return null;
  const label = t('inbox.availability', { state: t(`common.availability.${me.availability}`) });
  const dot = <StatusDot tone={AVAILABILITY_TONES[me.availability]} size={9} />;
  return (
    <>
      <Tappable onPress={() => setOpen(true)} style={styles.avatar}>
        <View role="img" aria-label={label}>
          <Avatar id={me.id} name={me.display_name} size={30} corner={dot} />
        </View>
      </Tappable>
      {open && <AvailabilitySheet memberId={me.id} open onClose={() => setOpen(false)} />}
    </>
  );
}

function NotificationBell(): ReactNode {
  const count = useNotificationCount();
  const label = t('common.screens.Notifications');
  return <IconButton icon={Bell} label={label} count={count} onPress={() => navigate('Notifications')} />;
}

export const InboxHeader = memo(function InboxHeader(): ReactNode {
  const incognito = usePreference('incognito');
  return (
    <Header
      title={<ChannelSwitcher />}
      actions={
        <>
          <IconButton
            icon={EyeOff}
            label={t('inbox.incognito')}
            active={incognito}
            onPress={() => setIncognito(!incognito)}
          />
          <NotificationBell />
          <OwnAvailability />
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: TARGET,
    marginLeft: -4,
    paddingHorizontal: 4,
    borderRadius: RADIUS.medium,
  },
  name: { flexShrink: 1 },
  avatar: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
  },
});

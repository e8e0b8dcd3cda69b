// The Inbox's top bar: the channel switcher, incognito, notifications and the member's availability.
import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { setIncognito } from '../../hooks/inbox/chatCommands';
import {
  useChannel,
  useConnection,
  useMe,
  useNotificationCount,
  usePreference,
  useSelectedChannelId,
} from '../../hooks/selectors';
import { t } from '../../locales';
import { navigate } from '../../services/navigate';
import type { Connection } from '../../stores/slices/connection';
import { RADIUS, SPACE, TARGET, type Tone } from '../../theme';
import { AvailabilitySheet } from '../assignment/AvailabilitySheet';
import { AVAILABILITY_TONES, Avatar, Header, Icon, IconButton, StatusDot, Tappable, Text } from '../ui';
import { ChannelSheet } from './ChannelSheet';

const CONNECTION_TONES: Record<Connection, Tone> = {
  online: 'accent',
  connecting: 'warning',
  offline: 'neutral',
};

function ChannelSwitcher(): ReactNode {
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
      {open && <ChannelSheet onClose={() => setOpen(false)} />}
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
      <Tappable tooltip={label} onPress={() => setOpen(true)} style={styles.avatar}>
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
    gap: SPACE.snug,
    minHeight: TARGET,
    marginLeft: -4,
    paddingHorizontal: SPACE.tiny,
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

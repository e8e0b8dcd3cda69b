// The notices under the Inbox's header, most pressing first.
import { api } from '@team-inbox/contract';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Coffee from 'lucide-react-native/icons/coffee';
import Moon from 'lucide-react-native/icons/moon';
import { memo, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  useChannels,
  useIsAdmin,
  useMe,
  usePreference,
  usePushPermission,
  useSelector,
} from '../../hooks/selectors';
import { t } from '../../locales';
import { call } from '../../services/call';
import { setPreferences } from '../../services/client';
import { openChat, openSection } from '../../services/navigate';
import { canOpenPushSettings, openPushSettings, requestPushPermission } from '../../services/push';
import { toast } from '../../services/toast';
import { formatUntil } from '../../utils/formatUntil';
import { ChannelBanner } from '../channels/ChannelBanner';
import { RemovalProgress } from '../RemovalProgress';
import { Banner } from '../ui';
import { ConnectionBanner } from '../ui/ConnectionBanner';

/** A refused message must not go unseen because its chat is under another tab. */
function RefusedBanner(): ReactNode {
  const chatIds = useSelector(
    useShallow(({ outbox }) => outbox.filter(({ refusal }) => refusal).map((entry) => entry.conversation_id)),
  );
  const [first] = chatIds;
  if (!first) return null;
  return (
    <Banner
      strip
      tone="danger"
      message={t('inbox.banner.refused', { count: chatIds.length })}
      action={{ label: t('inbox.banner.showRefused'), onPress: () => openChat(first) }}
    />
  );
}

function AwayBanner(): ReactNode {
  const me = useMe();
  if (!me || me.availability === 'available') return null;
  const until = me.availability === 'break' && me.break_until;
  const comeBack = () =>
    call(api.updateMember, { params: { id: me.id }, body: { availability: 'available' } }).catch(
      toast.failure,
    );
  return (
    <Banner
      strip
      tone="warning"
      icon={me.availability === 'off' ? Moon : Coffee}
      message={
        until
          ? t('inbox.banner.breakUntil', { time: formatUntil(until) })
          : t(`inbox.banner.${me.availability}`)
      }
      action={{ label: t('inbox.banner.back'), onPress: comeBack }}
    />
  );
}

function PushBanner(): ReactNode {
  const permission = usePushPermission();
  const closed = usePreference('pushBannerClosed') === permission;
  const hasChannel = useChannels().length > 0;
  if (closed || !hasChannel || (permission !== 'undetermined' && permission !== 'denied')) return null;
  const onDismiss = () => setPreferences({ pushBannerClosed: permission });
  if (permission === 'undetermined') {
    const action = {
      label: t('inbox.banner.pushAllow'),
      onPress: () => requestPushPermission().catch(toast.failure),
    };
    return (
      <Banner strip icon={Bell} message={t('inbox.banner.pushAsk')} action={action} onDismiss={onDismiss} />
    );
  }
  // A page cannot open the browser's settings, so our own Settings explains the way.
  const onPress = () =>
    canOpenPushSettings ? openPushSettings().catch(toast.failure) : openSection('Settings');
  const action = { label: t('inbox.banner.pushSettings'), onPress };
  return (
    <Banner
      strip
      icon={BellOff}
      message={t('inbox.banner.pushDenied')}
      action={action}
      onDismiss={onDismiss}
    />
  );
}

export const InboxBanners = memo(function InboxBanners(): ReactNode {
  const isAdmin = useIsAdmin();
  return (
    <>
      <ConnectionBanner />
      <ChannelBanner />
      <RefusedBanner />
      <AwayBanner />
      <PushBanner />
      {isAdmin && <RemovalProgress strip kind="quiet_chats" />}
    </>
  );
});

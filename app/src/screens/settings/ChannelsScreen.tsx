// The workspace's channels, and the webhook that they share.
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useConnectForm } from '../../components/channels/useConnectForm';
import { WebhookCard } from '../../components/channels/WebhookCard';
import { RemovalProgress } from '../../components/RemovalProgress';
import { EditorSheet, EmptyState, IconButton, Screen, Skeleton } from '../../components/ui';
import { useChannels, useDirectoryLoaded } from '../../hooks/selectors';
import { t } from '../../locales';
import { toast } from '../../services/toast';
import { ChannelCard } from './ChannelCard';

function ConnectSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { fields, submit } = useConnectForm((channel) => {
    onClose();
    toast.success(t('settings.channels.connected', { name: channel.label }));
  });
  return (
    <EditorSheet
      title={t('settings.channels.add')}
      saveLabel={t('settings.channels.connect')}
      onClose={onClose}
      {...submit}
    >
      {fields}
    </EditorSheet>
  );
}

export function ChannelsScreen(): ReactNode {
  const channels = useChannels();
  const loaded = useDirectoryLoaded();
  const [adding, setAdding] = useState(false);
  const add = { label: t('settings.channels.add'), onPress: () => setAdding(true) };
  return (
    <Screen scroll title={t('common.screens.Channels')} actions={<IconButton icon={Plus} {...add} />}>
      <RemovalProgress kind="channel" />
      {!loaded && <Skeleton rows={2} />}
      {loaded && channels.length === 0 && (
        <EmptyState
          icon={Plug}
          title={t('settings.channels.emptyTitle')}
          message={t('settings.channels.emptyMessage')}
          action={add}
        />
      )}
      {channels.map((channel) => (
        <ChannelCard key={channel.id} channel={channel} />
      ))}
      {channels.length > 0 && <WebhookCard />}
      {adding && <ConnectSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

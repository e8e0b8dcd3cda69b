// Every broadcast, newest first.
import { api, type Broadcast } from '@team-inbox/contract';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { RemovalProgress } from '../../components/RemovalProgress';
import { EmptyState, IconButton, ListRow, PagedList, Screen, Text } from '../../components/ui';
import { usePagedCall } from '../../hooks/data/usePagedCall';
import { t } from '../../locales';
import { navigate } from '../../services/navigate';
import { SPACE } from '../../theme';
import { formatDateTime, formatNumber } from '../../utils/format';
import { audienceText, StatusBadge } from './facts';

function broadcastRow({ item: broadcast }: { item: Broadcast }): ReactElement {
  const { id, template_name, started_at, send_at, created_at, counts } = broadcast;
  const when = formatDateTime(started_at ?? send_at ?? created_at);
  const progress = t('broadcasts.progress', {
    sent: formatNumber(counts.sent),
    recipients: formatNumber(counts.recipients),
  });
  return (
    <ListRow
      card
      chevron
      testID="broadcast-row"
      title={template_name}
      subtitle={audienceText(broadcast)}
      trailing={<StatusBadge broadcast={broadcast} />}
      onPress={() => navigate('Broadcast', { broadcastId: id })}
    >
      <Text variant="caption" color="muted">
        {started_at ? `${when} · ${progress}` : when}
      </Text>
    </ListRow>
  );
}

export function BroadcastsScreen(): ReactNode {
  const source = usePagedCall(
    api.listBroadcasts,
    { query: {} },
    { refetchOn: ['broadcast.updated', 'broadcast.deleted', 'channel.deleted'] },
  );
  const add = { label: t('broadcasts.add'), onPress: () => navigate('BroadcastBuilder') };
  return (
    <Screen title={t('common.screens.Broadcasts')} actions={<IconButton icon={Plus} {...add} />}>
      <RemovalProgress strip kind="broadcast" />
      <PagedList
        source={source}
        contentContainerStyle={{ paddingTop: SPACE.medium }}
        keyExtractor={(broadcast) => broadcast.id}
        renderItem={broadcastRow}
        empty={
          <EmptyState
            icon={Megaphone}
            title={t('broadcasts.emptyTitle')}
            message={t('broadcasts.emptyMessage')}
            action={add}
          />
        }
      />
    </Screen>
  );
}

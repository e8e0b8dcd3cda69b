// The recipients whose message failed, each with the reason.
import { api, type Broadcast } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { Button, Card, ErrorState, ListRow, Skeleton } from '../../components/ui';
import { usePagedCall } from '../../hooks/data/usePagedCall';
import { t } from '../../locales';
import { openChat } from '../../services/navigate';

export function Failures({ broadcast: { id } }: { broadcast: Broadcast }): ReactNode {
  const { items, error, loading, loadingMore, hasMore, loadMore, refetch } = usePagedCall(
    api.listBroadcastFailures,
    { params: { id }, query: {} },
    { refetchOn: ['broadcast.updated'] },
  );
  return (
    <Card flush testID="broadcast-failures" title={t('broadcasts.failures')}>
      {loading && <Skeleton />}
      {items.map((failure) => (
        <ListRow
          chevron
          key={failure.contact_id}
          title={failure.name}
          subtitle={failure.error}
          onPress={() => openChat(failure.conversation_id)}
        />
      ))}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {hasMore && (
        <Button kind="plain" label={t('broadcasts.moreFailures')} loading={loadingMore} onPress={loadMore} />
      )}
    </Card>
  );
}

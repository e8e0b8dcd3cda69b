// One broadcast: its results, its message, and what can still be done with it.
import { api, type Broadcast, type BroadcastCounts, broadcastRates, isUnstarted } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import {
  Banner,
  Button,
  Card,
  ConfirmedButton,
  ErrorState,
  ListRow,
  Screen,
  Skeleton,
  StatTile,
  XStack,
  YStack,
} from '../../components/ui';
import { useCall } from '../../hooks/data/useCall';
import { useChannel } from '../../hooks/selectors';
import { t } from '../../locales';
import { call } from '../../services/call';
import { navigate, openSection, type ScreenProps } from '../../services/navigate';
import { formatDateTime, formatNumber } from '../../utils/format';
import { audienceText, MessagePreview, StatusBadge } from './facts';

function Results({ counts }: { counts: BroadcastCounts }): ReactNode {
  const rates = broadcastRates(counts);
  const tile = (count: keyof BroadcastCounts, percent?: number): ReactNode => (
    <StatTile
      value={formatNumber(counts[count])}
      label={t(`broadcasts.counts.${count}`)}
      hint={percent === undefined ? undefined : t('broadcasts.rate', { percent })}
      color={count === 'failed' && counts.failed > 0 ? 'danger' : 'text'}
    />
  );
  return (
    <Card testID="broadcast-results" title={t('broadcasts.results')}>
      <XStack gap={8} alignItems="stretch">
        {tile('recipients')}
        {tile('sent')}
        {tile('failed')}
      </XStack>
      <XStack gap={8} alignItems="stretch">
        {tile('delivered', rates?.delivered)}
        {tile('read', rates?.read)}
        {tile('replied')}
      </XStack>
    </Card>
  );
}

function Actions({ broadcast, refetch }: { broadcast: Broadcast; refetch: () => Promise<void> }): ReactNode {
  const { id, status, counts } = broadcast;
  const params = { id };
  const isActive = status === 'scheduled' || status === 'sending';
  return (
    <YStack gap={8}>
      {isUnstarted(broadcast) && (
        <Button label={t('common.edit')} onPress={() => navigate('BroadcastBuilder', { broadcastId: id })} />
      )}
      {!isActive && counts.sent + counts.failed > counts.replied && (
        <Button
          label={t('broadcasts.retarget')}
          onPress={() => navigate('BroadcastBuilder', { parentId: id })}
        />
      )}
      {isActive ? (
        <ConfirmedButton
          label={t('broadcasts.cancel')}
          title={t('broadcasts.cancelTitle')}
          message={t('broadcasts.cancelMessage')}
          confirmLabel={t('broadcasts.cancelConfirm')}
          onConfirmed={() => call(api.cancelBroadcast, { params }).then(refetch)}
        />
      ) : (
        <ConfirmedButton
          label={t('broadcasts.delete')}
          title={t('broadcasts.deleteTitle')}
          message={t('broadcasts.deleteMessage')}
          onConfirmed={() => call(api.deleteBroadcast, { params }).then(() => openSection('Broadcasts'))}
        />
      )}
    </YStack>
  );
}

export function BroadcastScreen({ route: { params } }: ScreenProps<'Broadcast'>): ReactNode {
  const { data, error, refetch } = useCall(
    api.getBroadcast,
    { params: { id: params.broadcastId } },
    { refetchOn: ['broadcast.updated', 'broadcast.deleted'] },
  );
  const broadcast = error?.status === 404 ? undefined : data;
  const channel = useChannel(broadcast?.channel_id);
  const when = broadcast?.started_at ?? broadcast?.send_at;
  return (
    <Screen scroll title={broadcast?.template_name ?? t('common.screens.Broadcast')}>
      {!broadcast && (error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />)}
      {broadcast && (
        <>
          {broadcast.error && (
            <Banner tone="danger" message={t('broadcasts.stoppedBecause', { reason: broadcast.error })} />
          )}
          {broadcast.started_at && <Results counts={broadcast.counts} />}
          <Card
            flush
            title={t('broadcasts.message')}
            action={
              <YStack paddingRight={8}>
                <StatusBadge broadcast={broadcast} />
              </YStack>
            }
          >
            <YStack paddingHorizontal={16} paddingBottom={4}>
              <MessagePreview body={broadcast.template_body} vars={broadcast.vars} />
            </YStack>
            <ListRow title={t('broadcasts.to')} subtitle={audienceText(broadcast)} />
            {channel && (
              <ListRow title={t('broadcasts.from')} subtitle={`${channel.label} · ${channel.address}`} />
            )}
            {when && <ListRow title={t('broadcasts.when')} subtitle={formatDateTime(when)} />}
          </Card>
          <Actions broadcast={broadcast} refetch={refetch} />
        </>
      )}
    </Screen>
  );
}

// One broadcast: its results, its message, and what can still be done with it.
import { api, type Broadcast, type BroadcastCounts, broadcastRates, isUnstarted } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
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
import { useChannel, useTemplates } from '../../hooks/selectors';
import { t } from '../../locales';
import { call } from '../../services/call';
import { navigate, openSection, type ScreenProps } from '../../services/navigate';
import { toast } from '../../services/toast';
import { SPACE } from '../../theme';
import { formatDateTime, formatNumber } from '../../utils/format';
import { Failures } from './Failures';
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
      <XStack gap={SPACE.small} alignItems="stretch">
        {tile('recipients')}
        {tile('sent')}
        {tile('failed')}
      </XStack>
      <XStack gap={SPACE.small} alignItems="stretch">
        {tile('delivered', rates?.delivered)}
        {tile('read', rates?.read)}
        {tile('replied')}
      </XStack>
    </Card>
  );
}

function HoldUp({ broadcast: { status, error, waits_until } }: { broadcast: Broadcast }): ReactNode {
  if (status === 'sending' && waits_until)
    return (
      <Banner tone="warning" message={t('broadcasts.waitsForLimit', { when: formatDateTime(waits_until) })} />
    );
  if (!error) return null;
  if (status === 'sending')
    return <Banner tone="warning" message={t('broadcasts.waitsForMeta', { reason: error })} />;
  const because = status === 'paused' ? 'broadcasts.pausedBecause' : 'broadcasts.stoppedBecause';
  return <Banner tone="danger" message={t(because, { reason: error })} />;
}

interface ActionProps {
  broadcast: Broadcast;
  refetch: () => Promise<void>;
}

/** Unless the text on this screen is what would go, the way leads through the builder. */
function ResumeButton({ broadcast, refetch }: ActionProps): ReactNode {
  const { id, template_id, template_body, started_at, send_at } = broadcast;
  const [busy, setBusy] = useState(false);
  const template = useTemplates().find((one) => one.id === template_id);
  const review = (): void => navigate('BroadcastBuilder', { broadcastId: id });
  if (template?.approval !== 'approved' || template.body !== template_body)
    return <Button label={t('broadcasts.review')} onPress={review} />;

  async function resume(): Promise<void> {
    setBusy(true);
    await call(api.resumeBroadcast, { params: { id }, body: {} }).then(refetch, toast.failure);
    setBusy(false);
  }
  const isAhead = send_at !== null && Date.parse(send_at) > Date.now();
  const unstarted = isAhead ? 'broadcasts.keepSchedule' : 'broadcasts.builder.send';
  return (
    <>
      <Button label={t(started_at ? 'broadcasts.sendToRest' : unstarted)} loading={busy} onPress={resume} />
      <Button kind="plain" label={t('common.edit')} onPress={review} />
    </>
  );
}

function Actions({ broadcast, refetch }: ActionProps): ReactNode {
  const { id, status, counts } = broadcast;
  const params = { id };
  const isActive = status === 'scheduled' || status === 'sending' || status === 'paused';
  return (
    <YStack gap={SPACE.small}>
      {status === 'paused' && <ResumeButton broadcast={broadcast} refetch={refetch} />}
      {status !== 'paused' && isUnstarted(broadcast) && (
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
  const parts = useTemplates().find(({ id }) => id === broadcast?.template_id)?.parts ?? null;
  const when = broadcast?.started_at ?? broadcast?.send_at;
  return (
    <Screen scroll title={broadcast?.template_name ?? t('common.screens.Broadcast')}>
      {!broadcast && (error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />)}
      {broadcast && (
        <>
          <HoldUp broadcast={broadcast} />
          {broadcast.started_at && <Results counts={broadcast.counts} />}
          <Card
            flush
            title={t('broadcasts.message')}
            action={
              <YStack paddingRight={SPACE.small}>
                <StatusBadge broadcast={broadcast} />
              </YStack>
            }
          >
            <YStack paddingHorizontal={SPACE.large} paddingBottom={SPACE.tiny}>
              <MessagePreview template={{ body: broadcast.template_body, parts }} vars={broadcast.vars} />
            </YStack>
            <ListRow title={t('broadcasts.to')} subtitle={audienceText(broadcast)} />
            {channel && (
              <ListRow title={t('broadcasts.from')} subtitle={`${channel.label} · ${channel.address}`} />
            )}
            {when && <ListRow title={t('broadcasts.when')} subtitle={formatDateTime(when)} />}
          </Card>
          <Actions broadcast={broadcast} refetch={refetch} />
          {broadcast.counts.failed > 0 && <Failures broadcast={broadcast} />}
        </>
      )}
    </Screen>
  );
}

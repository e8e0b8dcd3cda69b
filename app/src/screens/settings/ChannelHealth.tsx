// What a fresh check says of a channel: when it last heard from Meta, its limit, and each problem.
import { api, type Channel } from '@team-inbox/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { Banner, Button, IconButton, Text, XStack, YStack } from '../../components/ui';
import { useCall } from '../../hooks/data/useCall';
import { t } from '../../locales';
import { SPACE } from '../../theme';
import { errorText } from '../../utils/errorText';
import { formatAgo, formatNumber } from '../../utils/format';

/** A ban or a billing block is not among these. */
const HELPED_BY_NEW_CREDENTIAL = ['credential', 'not_subscribed', 'bad_signature'];

interface ChannelHealthProps {
  channel: Channel;
  onReplaceCredential: () => void;
}

export function ChannelHealth({ channel, onReplaceCredential }: ChannelHealthProps): ReactNode {
  const { data, error, loading, refetch } = useCall(
    api.diagnoseChannel,
    { params: { id: channel.id } },
    { refetchOn: ['channel.updated'] },
  );
  const problems = data?.problems ?? [
    { code: '', message: channel.error, severity: 'error' },
    { code: '', message: channel.warning, severity: 'warning' },
  ];
  const lastEvent = data?.last_event_at
    ? t('settings.channels.lastEvent', { ago: formatAgo(data.last_event_at) })
    : t('settings.channels.noEvent');
  return (
    <>
      <XStack paddingLeft={SPACE.large} paddingRight={SPACE.small}>
        <YStack flex={1} paddingVertical={SPACE.small}>
          <Text variant="small" color="muted">
            {error ? errorText(error) : data ? lastEvent : t('common.loading')}
          </Text>
          {channel.daily_limit && !channel.error ? (
            <Text variant="small" color="muted">
              {t('settings.channels.dailyLimit', { limit: formatNumber(channel.daily_limit) })}
            </Text>
          ) : null}
        </YStack>
        <IconButton
          icon={RefreshCw}
          color="muted"
          label={t('settings.channels.recheck', { name: channel.label })}
          loading={loading}
          onPress={refetch}
        />
      </XStack>
      {problems.map(
        ({ message, severity }) =>
          message && (
            <YStack key={message} paddingHorizontal={SPACE.medium} paddingBottom={SPACE.medium}>
              <Banner tone={severity === 'error' ? 'danger' : 'warning'} message={message} />
            </YStack>
          ),
      )}
      {problems.some(({ code }) => HELPED_BY_NEW_CREDENTIAL.includes(code)) && (
        <YStack paddingHorizontal={SPACE.medium} paddingBottom={SPACE.medium}>
          <Button icon={KeyRound} label={t('settings.channels.replace')} onPress={onReplaceCredential} />
        </YStack>
      )}
    </>
  );
}

// What the test found for each way of reaching the member, and how to fix those that fail.
import type { ReachTest } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { Icon, Text, TONE_ICONS, XStack, YStack } from '../../components/ui';
import { useMe, usePushPermission, useSelector } from '../../hooks/selectors';
import { t } from '../../locales';
import { SPACE, TONES, type Tone } from '../../theme';

const GATEWAY_TONES: Record<ReachTest['gateway'], Tone> = {
  confirmed: 'accent',
  none: 'neutral',
  no_phone: 'neutral',
  unconfirmed: 'warning',
  no_answer: 'warning',
  refused: 'danger',
  dead_token: 'danger',
  not_sent: 'danger',
};
const MAIL_TONES: Record<ReachTest['mail'], Tone> = {
  sent: 'accent',
  just_sent: 'accent',
  off: 'warning',
  failed: 'danger',
};

function Way({ tone, name, finding }: { tone: Tone; name: string; finding: string }): ReactNode {
  return (
    <XStack testID="reach-result" gap={SPACE.medium} alignItems="flex-start">
      <Icon icon={TONE_ICONS[tone]} size={20} color={TONES[tone].ink} />
      <YStack flex={1}>
        <Text variant="label" weight={600}>
          {name}
        </Text>
        <Text variant="small" color="muted">
          {finding}
        </Text>
      </YStack>
    </XStack>
  );
}

export function ReachResults({ test }: { test: ReachTest }): ReactNode {
  const { gateway, gateway_error, mail, seq } = test;
  const email = useMe()?.email ?? '';
  const isPermitted = usePushPermission() === 'granted';
  const hasArrived = useSelector(({ cursor }) => (cursor ?? 0) >= seq);
  const device = !hasArrived ? 'waiting' : isPermitted ? 'works' : 'inAppOnly';
  return (
    <YStack role="status" gap={SPACE.medium}>
      <Way
        tone={device === 'works' ? 'accent' : 'warning'}
        name={t('notifications.reach.device.name')}
        finding={t(`notifications.reach.device.${device}`)}
      />
      <Way
        tone={GATEWAY_TONES[gateway]}
        name={t('notifications.reach.gateway.name')}
        finding={t(`notifications.reach.gateway.${gateway}`, { error: gateway_error ?? '' })}
      />
      <Way
        tone={MAIL_TONES[mail]}
        name={t('notifications.reach.mail.name')}
        finding={t(`notifications.reach.mail.${mail}`, { email })}
      />
    </YStack>
  );
}

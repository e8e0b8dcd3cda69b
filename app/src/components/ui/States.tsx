// What stands in for content that is empty, on its way, or failed to load.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { SPACE } from '../../theme';
import { errorText } from '../../utils/errorText';
import { Button } from './Button';
import { type Glyph, Icon } from './Icon';
import { Pulsing } from './motion';
import { XStack, YStack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <YStack
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap={SPACE.small}
      paddingHorizontal={SPACE.huge}
      paddingVertical={48}
    >
      <YStack padding={14} marginBottom={SPACE.small} borderRadius={26} backgroundColor="accentTint">
        <Icon icon={icon} size={24} color="accent" />
      </YStack>
      <Text role="heading" aria-level={2} variant="title" center>
        {title}
      </Text>
      {message ? (
        <Text color="muted" center style={{ maxWidth: 340 }}>
          {message}
        </Text>
      ) : null}
      {action && (
        <YStack marginTop={SPACE.medium}>
          <Button kind="tinted" {...action} />
        </YStack>
      )}
    </YStack>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      icon={CloudOff}
      title={t('common.loadFailed')}
      message={errorText(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function Skeleton({ rows = 6 }: { rows?: number }): ReactNode {
  return (
    <Pulsing accessible role="progressbar" aria-label={t('common.loading')}>
      {[...Array(rows).keys()].map((row) => (
        <XStack key={row} gap={SPACE.medium} padding={SPACE.large}>
          <YStack width={40} height={40} borderRadius={20} backgroundColor="track" />
          <YStack flex={1} gap={SPACE.small}>
            <YStack height={12} width="40%" borderRadius={6} backgroundColor="track" />
            <YStack height={12} width="85%" borderRadius={6} backgroundColor="track" />
          </YStack>
        </XStack>
      ))}
    </Pulsing>
  );
}

// A quoted message: who wrote it and how it began.
import type { Message } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSelector } from '../../hooks/selectors';
import { t } from '../../locales';
import { RADIUS, SPACE, TARGET, usePalette } from '../../theme';
import { Text } from '../ui';
import { senderName, summaryOf } from './wording';

export function Quote({ message }: { message: Message | undefined }): ReactNode {
  const palette = usePalette();
  const name = useSelector((state) => (message ? senderName(state, message) : ''));
  return (
    <View
      style={{
        justifyContent: 'center',
        minHeight: TARGET,
        paddingHorizontal: SPACE.small,
        paddingVertical: SPACE.tiny,
        borderRadius: RADIUS.small,
        borderLeftWidth: 3,
        borderColor: palette.accent,
        backgroundColor: palette.hovered,
      }}
    >
      {name ? (
        <Text variant="caption" weight={600} numberOfLines={1}>
          {name}
        </Text>
      ) : null}
      <Text variant="small" color="muted" numberOfLines={2}>
        {message ? summaryOf(message) : t('chat.message.quoteMissing')}
      </Text>
    </View>
  );
}

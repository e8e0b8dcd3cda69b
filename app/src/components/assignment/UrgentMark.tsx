// The mark of an urgent chat, in its row and its header.
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { RADIUS, SPACE } from '../../theme';
import { Icon, Text, XStack } from '../ui';

export function UrgentMark(): ReactNode {
  return (
    <XStack
      gap={SPACE.tiny}
      paddingHorizontal={SPACE.snug}
      borderRadius={RADIUS.pill}
      backgroundColor="danger"
    >
      <Icon icon={Flag} size={11} color="onAccent" />
      <Text variant="caption" weight={600} color="onAccent">
        {t('inbox.row.urgent')}
      </Text>
    </XStack>
  );
}

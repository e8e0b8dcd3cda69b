// A notice in the flow of a page, with at most one thing to do about it.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { RADIUS, SPACE, TARGET, TONES, type Tone } from '../../theme';
import { Button, IconButton } from './Button';
import { type Glyph, Icon } from './Icon';
import { XStack } from './Stack';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, Glyph> = {
  neutral: Info,
  accent: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: Glyph;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Edge to edge, for under a header. */
  strip?: boolean;
  testID?: string;
}

export function Banner({
  message,
  tone = 'neutral',
  icon,
  action,
  onDismiss,
  strip,
  testID,
}: BannerProps): ReactNode {
  const { ink, fill } = TONES[tone];
  return (
    <XStack
      testID={testID}
      role={tone === 'danger' ? 'alert' : 'status'}
      gap={SPACE.small}
      minHeight={strip ? 32 : TARGET}
      paddingLeft={strip ? 16 : 12}
      paddingRight={action || onDismiss ? 4 : 12}
      borderRadius={strip ? 0 : RADIUS.medium}
      backgroundColor={fill}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} size={16} color={ink} />
      <Text
        variant="small"
        weight={500}
        color={tone === 'danger' ? 'danger' : 'text'}
        grow
        style={{ paddingVertical: SPACE.small }}
      >
        {message}
      </Text>
      {action && <Button kind={tone === 'danger' ? 'dangerPlain' : 'plain'} {...action} />}
      {onDismiss && <IconButton icon={X} color="muted" label={t('common.close')} onPress={onDismiss} />}
    </XStack>
  );
}

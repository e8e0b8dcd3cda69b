// The mark of an alert's kind.
import type { NotificationKind } from '@team-inbox/contract';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import Bot from 'lucide-react-native/icons/bot';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Forward from 'lucide-react-native/icons/forward';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Timer from 'lucide-react-native/icons/timer';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { RADIUS, SPACE, TONES, type Tone } from '../../theme';
import { type Glyph, Icon, YStack } from '../ui';

const KINDS: Record<NotificationKind, { icon: Glyph; tone: Tone }> = {
  message: { icon: MessageCircle, tone: 'neutral' },
  assignment: { icon: UserPlus, tone: 'accent' },
  moved_away: { icon: Forward, tone: 'neutral' },
  handoff: { icon: Bot, tone: 'warning' },
  mention: { icon: AtSign, tone: 'accent' },
  send_failed: { icon: CircleAlert, tone: 'danger' },
  server: { icon: CircleAlert, tone: 'danger' },
  unopened: { icon: Timer, tone: 'warning' },
  closing: { icon: Timer, tone: 'danger' },
  unanswered: { icon: Timer, tone: 'warning' },
  summary: { icon: ListChecks, tone: 'accent' },
  payment: { icon: CreditCard, tone: 'accent' },
  broadcast: { icon: Megaphone, tone: 'danger' },
  test: { icon: Bell, tone: 'neutral' },
};

export function AlertIcon({ kind }: { kind: NotificationKind }): ReactNode {
  const { icon, tone } = KINDS[kind];
  return (
    <YStack padding={SPACE.small} borderRadius={RADIUS.pill} backgroundColor={TONES[tone].fill}>
      <Icon icon={icon} size={20} color={TONES[tone].ink} />
    </YStack>
  );
}

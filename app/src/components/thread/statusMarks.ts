// The mark for each state of a message.
import type { MessageStatus } from '@team-inbox/contract';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ColorName } from '../../theme';
import type { Glyph } from '../ui';

export interface Mark {
  icon: Glyph;
  color: ColorName;
}

export const STATUS_MARKS: Record<MessageStatus, Mark> = {
  scheduled: { icon: CalendarClock, color: 'muted' },
  queued: { icon: Clock, color: 'muted' },
  sent: { icon: Check, color: 'muted' },
  delivered: { icon: CheckCheck, color: 'muted' },
  read: { icon: CheckCheck, color: 'accent' },
  failed: { icon: CircleAlert, color: 'danger' },
  cancelled: { icon: Ban, color: 'muted' },
};

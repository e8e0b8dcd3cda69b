// Setting a member's availability. A break or an absence may end by itself, and going off asks about waiting chats.
import { type Availability, api, HOUR, type LeavingChoice, type Member, MINUTE } from '@team-inbox/contract';
import { addDays } from 'date-fns/addDays';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coffee from 'lucide-react-native/icons/coffee';
import Moon from 'lucide-react-native/icons/moon';
import { type ReactNode, useState } from 'react';
import { useMember, useMyId } from '../../hooks/selectors';
import { t } from '../../locales';
import { call } from '../../services/call';
import { haptic } from '../../services/haptics';
import { toast } from '../../services/toast';
import { SPACE } from '../../theme';
import { formatDateTime, formatDuration } from '../../utils/format';
import { AbsenceSheet } from '../hours/AbsenceSheet';
import { Button, Chip, ChipRow, DateTimeField, type Glyph, Icon, ListRow, Sheet, YStack } from '../ui';
import { LeavingSheet } from './LeavingSheet';
import { availabilityText } from './memberFacts';

const BREAK_LENGTHS = [15 * MINUTE, 30 * MINUTE, HOUR];
const ICONS: Record<Availability, Glyph> = { available: CircleCheck, break: Coffee, off: Moon };

interface AvailabilitySheetProps {
  memberId: string;
  open?: boolean;
  onClose: () => void;
}

export function AvailabilitySheet({ memberId, open = true, onClose }: AvailabilitySheetProps): ReactNode {
  const member = useMember(memberId);
  return open && member && <Choices member={member} onClose={onClose} />;
}

function Choices({ member, onClose }: { member: Member; onClose: () => void }): ReactNode {
  const isMine = useMyId() === member.id;
  const [choosingEnd, setChoosingEnd] = useState<'break' | 'off' | null>(null);
  const [leaving, setLeaving] = useState<{ count: number; until?: string } | null>(null);

  const params = { id: member.id };

  async function change(availability: Availability, until?: Date): Promise<void> {
    const body = { availability, break_until: until?.toISOString() ?? null };
    await call(api.updateMember, { params, body }).then(onClose, toast.failure);
  }

  async function goOff(choice: LeavingChoice, off_until?: string): Promise<void> {
    // Someone who is off already keeps the end of their absence.
    const body = {
      ...choice,
      off_until,
      availability: member.availability === 'off' ? undefined : ('off' as const),
    };
    await call(api.updateMember, { params, body }).then(onClose, toast.failure);
  }

  async function startLeaving(until?: string): Promise<void> {
    const { waiting_chats: count } = await call(api.memberHoldings, { params });
    if (count > 0) setLeaving({ count, until });
    else await goOff({}, until);
  }

  async function pick(availability: Availability): Promise<void> {
    haptic('select');
    if (availability !== 'off')
      return availability === member.availability ? onClose() : change(availability);
    await startLeaving();
  }

  function choice(availability: Availability): ReactNode {
    const chosen = member.availability === availability;
    return (
      <ListRow
        role="radio"
        aria-checked={chosen}
        selected={chosen}
        icon={ICONS[availability]}
        title={chosen ? availabilityText(member) : t(`common.availability.${availability}`)}
        subtitle={t(`assignment.availability.${availability}Hint`)}
        trailing={chosen && <Icon icon={Check} color="accent" />}
        onPress={() => pick(availability).catch(toast.failure)}
      />
    );
  }

  const going = t(isMine ? 'assignment.leaving.goOff' : 'assignment.leaving.setOff');
  const confirmLabel = member.availability === 'off' ? t('common.save') : going;
  if (leaving) {
    return (
      <LeavingSheet
        member={member}
        count={leaving.count}
        confirmLabel={confirmLabel}
        onConfirm={(choice) => goOff(choice, leaving.until)}
        onClose={() => setLeaving(null)}
      />
    );
  }
  if (choosingEnd === 'off') {
    return (
      <AbsenceSheet
        member={member}
        confirmLabel={confirmLabel}
        onConfirm={(until) => startLeaving(until).catch(toast.failure)}
        onClose={() => setChoosingEnd(null)}
      />
    );
  }
  if (choosingEnd === 'break')
    return <BreakEnd onStart={(until) => change('break', until)} onClose={() => setChoosingEnd(null)} />;
  return (
    <Sheet
      body="rows"
      title={
        isMine
          ? t('assignment.availability.title')
          : t('assignment.availability.titleOf', { name: member.display_name })
      }
      onClose={onClose}
    >
      {choice('available')}
      {choice('break')}
      <YStack paddingLeft={48} paddingRight={SPACE.small}>
        <ChipRow>
          {BREAK_LENGTHS.map((ms) => (
            <Chip
              key={ms}
              label={formatDuration(ms)}
              onPress={() => change('break', new Date(Date.now() + ms))}
            />
          ))}
          <Chip label={t('assignment.availability.breakUntil')} onPress={() => setChoosingEnd('break')} />
        </ChipRow>
      </YStack>
      {choice('off')}
      <YStack paddingLeft={48}>
        <ChipRow>
          <Chip label={t('hours.absence.open')} onPress={() => setChoosingEnd('off')} />
        </ChipRow>
      </YStack>
    </Sheet>
  );
}

/** The next moment at which the clock shows that time. */
function nextOccurrence(time: Date): Date {
  const today = new Date();
  today.setHours(time.getHours(), time.getMinutes(), 0, 0);
  return today.getTime() > Date.now() ? today : addDays(today, 1);
}

function BreakEnd({ onStart, onClose }: { onStart: (until: Date) => void; onClose: () => void }): ReactNode {
  const [time, setTime] = useState<Date | null>(() => new Date(Date.now() + HOUR));
  const until = time && nextOccurrence(time);
  return (
    <Sheet title={t('common.availability.break')} onClose={onClose}>
      <DateTimeField
        mode="time"
        label={t('assignment.availability.breakEnd')}
        hint={
          until
            ? t('assignment.availability.breakEndHint', { when: formatDateTime(until) })
            : t('assignment.availability.breakEndMissing')
        }
        value={time}
        onChange={setTime}
      />
      <Button
        label={t('assignment.availability.startBreak')}
        disabled={!until}
        onPress={() => until && onStart(until)}
      />
    </Sheet>
  );
}

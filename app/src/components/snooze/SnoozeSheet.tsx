// Choosing until when one chat, or a selection of them, is put away.
import { DAY, DEFAULT_ROUTING, LIMITS } from '@team-inbox/contract';
import { startOfHour } from 'date-fns/startOfHour';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { type ReactNode, useState } from 'react';
import { useNow } from '../../hooks/inbox/useNow';
import { useRouting } from '../../hooks/selectors';
import { t } from '../../locales';
import { store } from '../../services/client';
import { shownChat } from '../../stores/views';
import { SPACE } from '../../theme';
import { formatUntil } from '../../utils/formatUntil';
import { Button, DateTimeField, ListRow, Sheet, Text, YStack } from '../ui';
import { snoozeTimes } from './snoozeTimes';
import { agreesToSnooze, snoozeWithUndo } from './snoozeWithUndo';

const ICONS = { inAnHour: Clock, afternoon: Sun, tomorrow: Sunrise, opening: Sunrise, nextWeek: Calendar };

function OwnTime({ onChoose }: { onChoose: (at: number) => void }): ReactNode {
  const now = useNow();
  const [time, setTime] = useState<Date | null>(() => startOfHour(now + DAY));
  const [problem, setProblem] = useState<'missing' | 'past' | 'tooFar'>();

  function submit(): void {
    if (!time) setProblem('missing');
    else if (time.getTime() <= Date.now()) setProblem('past');
    else if (time.getTime() > Date.now() + LIMITS.snoozeMaxMs) setProblem('tooFar');
    else onChoose(time.getTime());
  }

  return (
    <YStack gap={SPACE.medium} paddingHorizontal={SPACE.large} paddingVertical={SPACE.small}>
      <DateTimeField
        label={t('snooze.until')}
        value={time}
        error={problem && t(`snooze.${problem}`)}
        min={new Date(now)}
        max={new Date(now + LIMITS.snoozeMaxMs)}
        onChange={(chosen) => {
          setTime(chosen);
          setProblem(undefined);
        }}
      />
      <Button label={t('snooze.action')} onPress={submit} />
    </YStack>
  );
}

interface SnoozeSheetProps {
  conversationIds: readonly string[];
  onClose: () => void;
  onSnoozed?: () => void;
}

export function SnoozeSheet({ conversationIds, onClose, onSnoozed }: SnoozeSheetProps): ReactNode {
  const now = useNow();
  const { hours } = useRouting() ?? DEFAULT_ROUTING;
  const [typing, setTyping] = useState(false);
  const chosen = conversationIds.flatMap((id) => shownChat(store.getState(), id) ?? []);

  async function choose(until: number): Promise<void> {
    if (!(await agreesToSnooze(chosen, until))) return;
    void snoozeWithUndo(chosen, until);
    if (store.getState().connection === 'offline') return;
    onClose();
    onSnoozed?.();
  }

  return (
    <Sheet
      body="rows"
      title={
        chosen.length === 1
          ? t('snooze.titleNamed', { name: chosen[0]?.contact.name ?? '' })
          : t('snooze.titleMany', { count: chosen.length })
      }
      onClose={onClose}
    >
      <Text
        variant="small"
        color="muted"
        style={{ paddingHorizontal: SPACE.large, paddingBottom: SPACE.small }}
      >
        {t('snooze.hint')}
      </Text>
      {snoozeTimes(hours, now).map(({ name, at }) => (
        <ListRow
          key={name}
          icon={ICONS[name]}
          title={t(`snooze.times.${name}`)}
          trailing={
            <Text variant="small" color="muted" style={{ maxWidth: '50%', textAlign: 'right' }}>
              {formatUntil(at, name === 'tomorrow' ? at : now)}
            </Text>
          }
          onPress={() => choose(at)}
        />
      ))}
      {typing ? (
        <OwnTime onChoose={choose} />
      ) : (
        <ListRow chevron icon={CalendarClock} title={t('snooze.choose')} onPress={() => setTyping(true)} />
      )}
    </Sheet>
  );
}

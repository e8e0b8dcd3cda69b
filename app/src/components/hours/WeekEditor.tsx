// A week of spans, for opening hours and shifts. A day is switched on, split, or copied to others.
import { minuteOfDay, WEEKDAYS, type Week, type Weekday, weekOf } from '@team-inbox/contract';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { t } from '../../locales';
import { SPACE, TARGET } from '../../theme';
import { ActionSheet, Chip, Field, IconButton, Text, XStack, YStack } from '../ui';
import { SpanFields } from './SpanFields';
import { type Spans, tidyTime, typedWeek, USUAL_DAY, WORKDAYS } from './weeks';

/** Two hours long, after an hour's pause. */
function spanAfter(spans: Spans): Spans[number] {
  const lastHour = Math.ceil(minuteOfDay(tidyTime(spans.at(-1)?.[1] ?? '')) / 60) || 0;
  const later = (hours: number): string => tidyTime(String((lastHour + hours) % 24));
  return [later(1), later(3)];
}

interface DaySpansProps {
  day: Weekday;
  spans: Spans;
  problemAt: (...path: (string | number)[]) => string | undefined;
  onChange: (spans: Spans) => void;
  onCopy: () => void;
}

function DaySpans({ day, spans, problemAt, onChange, onCopy }: DaySpansProps): ReactNode {
  const named = { day: t(`hours.days.${day}`) };
  return (
    <YStack flex={1} gap={SPACE.tiny}>
      {[...spans.entries()].map(([place, span]) => {
        const name = place === 0 ? named.day : t('hours.week.laterSpan', { ...named, number: place + 1 });
        return (
          <XStack key={place} alignItems="flex-start">
            <SpanFields
              name={name}
              span={span}
              errors={[problemAt(day, place, 0), problemAt(day, place, 1)]}
              onChange={(changed) =>
                onChange(spans.map((other, index) => (index === place ? changed : other)))
              }
            />
            <XStack width={2 * TARGET}>
              {place === 0 ? (
                <>
                  <IconButton
                    icon={Plus}
                    color="muted"
                    label={t('hours.week.add', named)}
                    onPress={() => onChange([...spans, spanAfter(spans)])}
                  />
                  <IconButton
                    icon={Copy}
                    color="muted"
                    label={t('hours.week.copy', named)}
                    onPress={onCopy}
                  />
                </>
              ) : (
                <IconButton
                  icon={X}
                  color="muted"
                  label={t('common.removeNamed', { name })}
                  onPress={() => onChange(spans.filter((_, index) => index !== place))}
                />
              )}
            </XStack>
          </XStack>
        );
      })}
    </YStack>
  );
}

interface WeekEditorProps {
  label: string;
  /** What a day with no span is called. */
  emptyDay: string;
  week: Week;
  /** Problems are shown only once a save has been refused. */
  refused: boolean;
  onChange: (week: Week) => void;
}

export function WeekEditor({ label, emptyDay, week, refused, onChange }: WeekEditorProps): ReactNode {
  const [copying, setCopying] = useState<Weekday | null>(null);
  const [switchedOff, setSwitchedOff] = useState<Partial<Week>>({});
  const problems = (refused && typedWeek.safeParse(week).error?.issues) || [];
  const setDays = (days: readonly Weekday[], spans: Spans): void =>
    onChange(weekOf((day) => (days.includes(day) ? spans : week[day])));

  function toggle(day: Weekday): void {
    const likeOthers = Object.values(week).find((spans) => spans.length > 0);
    const isOn = week[day].length > 0;
    if (isOn) setSwitchedOff({ ...switchedOff, [day]: week[day] });
    setDays([day], isOn ? [] : (switchedOff[day] ?? likeOthers ?? USUAL_DAY));
  }

  return (
    <Field
      label={label}
      hint={t('hours.week.hint')}
      error={problems.find(({ path }) => path.length < 2)?.message}
    >
      {WEEKDAYS.map((day) => (
        <XStack key={day} gap={SPACE.tiny} alignItems="flex-start">
          <XStack minWidth={76}>
            <Chip
              label={t(`hours.shortDays.${day}`)}
              selected={week[day].length > 0}
              onPress={() => toggle(day)}
            />
          </XStack>
          {week[day].length > 0 ? (
            <DaySpans
              day={day}
              spans={week[day]}
              problemAt={(...at) => problems.find(({ path }) => path.join() === at.join())?.message}
              onChange={(spans) => setDays([day], spans)}
              onCopy={() => setCopying(day)}
            />
          ) : (
            <Text color="muted" style={{ alignSelf: 'center' }}>
              {emptyDay}
            </Text>
          )}
        </XStack>
      ))}
      {copying && (
        <ActionSheet
          title={t('hours.week.copy', { day: t(`hours.days.${copying}`) })}
          actions={[
            { label: t('hours.week.toWeekdays'), onPress: () => setDays(WORKDAYS, week[copying]) },
            { label: t('hours.week.toAll'), onPress: () => setDays(WEEKDAYS, week[copying]) },
            ...WEEKDAYS.filter((day) => day !== copying).map((day) => ({
              label: t('hours.week.toDay', { day: t(`hours.days.${day}`) }),
              onPress: () => setDays([day], week[copying]),
            })),
          ]}
          onClose={() => setCopying(null)}
        />
      )}
    </Field>
  );
}

// Choosing the days that the log or a report covers.
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { type ReactNode, useState } from 'react';
import { t } from '../../locales';
import { formatDay } from '../../utils/format';
import { Button, Chip, ChipRow, DateTimeField, Sheet } from '../ui';

/** Both days are included, and either end may be open. */
export interface Days {
  first: Date | null;
  last: Date | null;
}

/** In days from today. */
const PRESETS = [
  { label: t('common.time.today'), from: 0, to: 0 },
  { label: t('common.time.yesterday'), from: -1, to: -1 },
  ...[7, 30].map((count) => ({ label: t('assignmentLog.lastDays', { count }), from: 1 - count, to: 0 })),
];

export function daysText({ first, last }: Days): string {
  if (!first || !last)
    return t(first ? 'assignmentLog.since' : 'assignmentLog.until', { day: formatDay(first ?? last ?? 0) });
  const ends = { first: formatDay(first), last: formatDay(last) };
  return ends.first === ends.last ? ends.first : t('assignmentLog.between', ends);
}

export function daysQuery({ first, last }: Days): { since?: string; until?: string } {
  return {
    since: first ? startOfDay(first).toISOString() : undefined,
    until: last ? endOfDay(last).toISOString() : undefined,
  };
}

export function DaysSheet({
  initial,
  onPick,
  onClose,
}: {
  /** The days to adjust, from a screen that offers the presets itself. */
  initial?: Days;
  onPick: (days: Days) => void;
  onClose: () => void;
}): ReactNode {
  const [first, setFirst] = useState(initial?.first ?? null);
  const [last, setLast] = useState(initial?.last ?? null);
  const backwards = first !== null && last !== null && startOfDay(last) < startOfDay(first);

  function pick(days: Days): void {
    onClose();
    onPick(days);
  }

  return (
    <Sheet title={t('assignmentLog.date')} onClose={onClose}>
      {!initial && (
        <ChipRow>
          {PRESETS.map(({ label, from, to }) => (
            <Chip
              key={label}
              label={label}
              onPress={() => pick({ first: addDays(new Date(), from), last: addDays(new Date(), to) })}
            />
          ))}
        </ChipRow>
      )}
      <DateTimeField mode="date" label={t('assignmentLog.from')} value={first} onChange={setFirst} />
      <DateTimeField
        mode="date"
        label={t('assignmentLog.to')}
        error={backwards ? t('assignmentLog.backwards') : undefined}
        value={last}
        onChange={setLast}
      />
      <Button
        label={t('assignmentLog.apply')}
        disabled={backwards || !(first || last)}
        onPress={() => pick({ first, last })}
      />
    </Sheet>
  );
}

// Choosing when the next message goes out.
import { HOUR, LIMITS } from '@team-inbox/contract';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { type ReactNode, useState } from 'react';
import { timeProblem } from '../../hooks/chat/outgoing';
import { t } from '../../locales';
import { formatDateTime } from '../../utils/format';
import { Button, Chip, ChipRow, DateTimeField, Sheet } from '../ui';
import type { ComposerSheetProps } from './sheetProps';

const MORNING_HOUR = 9;

export function ScheduleSheet({ composer, onClose }: ComposerSheetProps): ReactNode {
  const [now] = useState(Date.now);
  const inAnHour = startOfMinute(now + HOUR);
  const tomorrow = setHours(startOfDay(addDays(now, 1)), MORNING_HOUR);
  const [at, setAt] = useState<Date | null>(composer.sendAt ?? inAnHour);
  const [error, setError] = useState<string>();

  function choose(time: Date | null): void {
    const problem = time ? timeProblem(time) : t('chat.schedule.missing');
    setError(problem);
    if (problem) return;
    composer.setSendAt(time);
    onClose();
  }

  return (
    <Sheet
      title={t('chat.composer.schedule')}
      onClose={onClose}
      footer={<Button label={t('chat.schedule.set')} onPress={() => choose(at)} />}
    >
      <ChipRow>
        <Chip label={t('chat.schedule.inAnHour')} onPress={() => choose(inAnHour)} />
        <Chip label={formatDateTime(tomorrow)} onPress={() => choose(tomorrow)} />
      </ChipRow>
      <DateTimeField
        label={t('chat.schedule.when')}
        value={at}
        error={error}
        min={new Date(now)}
        max={new Date(now + LIMITS.scheduleMaxMs)}
        onChange={(time) => {
          setAt(time);
          setError(undefined);
        }}
      />
    </Sheet>
  );
}

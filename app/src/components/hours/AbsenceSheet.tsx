// Choosing when a holiday or other absence ends.
import type { Member } from '@team-inbox/contract';
import { addDays } from 'date-fns/addDays';
import { type ReactNode, useState } from 'react';
import { t } from '../../locales';
import { Button, DateTimeField, Sheet } from '../ui';

interface AbsenceSheetProps {
  member: Member;
  confirmLabel: string;
  onConfirm: (until: string) => void;
  onClose: () => void;
}

export function AbsenceSheet({ member, confirmLabel, onConfirm, onClose }: AbsenceSheetProps): ReactNode {
  const [until, setUntil] = useState<Date | null>(
    () => new Date(member.off_until ?? addDays(Date.now(), 1).setHours(9, 0, 0, 0)),
  );
  const [refused, setRefused] = useState(false);
  return (
    <Sheet title={t('hours.absence.open')} onClose={onClose}>
      <DateTimeField
        label={t('hours.absence.end')}
        hint={t(member.shifts ? 'hours.absence.shiftsHint' : 'hours.absence.hint')}
        error={refused ? t('hours.absence.problem') : undefined}
        min={new Date()}
        value={until}
        onChange={(chosen) => {
          setUntil(chosen);
          setRefused(false);
        }}
      />
      <Button
        label={confirmLabel}
        onPress={() => (until && until > new Date() ? onConfirm(until.toISOString()) : setRefused(true))}
      />
    </Sheet>
  );
}

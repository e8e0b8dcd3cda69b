// The log's filters: a chip for each, which opens its sheet or, once set, clears it.
import { AssignmentReason } from '@team-inbox/contract';
import Calendar from 'lucide-react-native/icons/calendar';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Network from 'lucide-react-native/icons/network';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { type Days, DaysSheet, daysText } from '../../components/assignment/DaysSheet';
import { namesakesAmong } from '../../components/assignment/memberFacts';
import { Avatar, Chip, ChipRow, type Glyph, PickerSheet, YStack } from '../../components/ui';
import { departmentName } from '../../hooks/assignment/names';
import { useDepartments } from '../../hooks/assignment/useDepartments';
import { useMember, useMembers, useMembersById } from '../../hooks/selectors';
import { t } from '../../locales';
import { SPACE } from '../../theme';

export interface LogFilter {
  person?: string;
  department?: string;
  reason?: AssignmentReason;
  date?: Days;
}

const REASONS = AssignmentReason.options.map((value) => ({
  value,
  label: t(`assignmentLog.reasons.${value}`),
}));

function PersonPicker(props: { onPick: (id: string) => void; onClose: () => void }): ReactNode {
  const current = useMembers().filter(({ status }) => status === 'active');
  const removed = [...useMembersById().values()].filter(({ status }) => status === 'removed');
  const namesakes = namesakesAmong([...current, ...removed]);
  const options = [...current, ...removed].map(({ id, display_name, email, status }) => ({
    value: id,
    label: display_name,
    hint: [namesakes.has(id) && email, status === 'removed' && t('assignmentLog.removed')]
      .filter(Boolean)
      .join(' · '),
    leading: <Avatar id={id} name={display_name} size={28} />,
  }));
  return <PickerSheet {...props} title={t('assignmentLog.person')} options={options} />;
}

export function LogFilters({
  filter,
  onChange,
}: {
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
}): ReactNode {
  const [choosing, setChoosing] = useState<keyof LogFilter | null>(null);
  const person = useMember(filter.person);
  const departments = useDepartments();
  const close = (): void => setChoosing(null);
  const set = (change: LogFilter): void => onChange({ ...filter, ...change });

  const chip = (name: keyof LogFilter, icon: Glyph, chosen: string | undefined): ReactNode =>
    chosen ? (
      <Chip icon={icon} label={chosen} onRemove={() => set({ [name]: undefined })} />
    ) : (
      <Chip icon={icon} label={t(`assignmentLog.${name}`)} onPress={() => setChoosing(name)} />
    );

  return (
    <YStack paddingHorizontal={SPACE.large} paddingVertical={SPACE.tiny}>
      <ChipRow>
        {chip('person', User, person?.display_name)}
        {(departments.length > 0 || filter.department !== undefined) &&
          chip('department', Network, filter.department && departmentName(filter.department))}
        {chip('reason', ListFilter, filter.reason && t(`assignmentLog.reasons.${filter.reason}`))}
        {chip('date', Calendar, filter.date && daysText(filter.date))}
      </ChipRow>
      {choosing === 'person' && <PersonPicker onPick={(id) => set({ person: id })} onClose={close} />}
      {choosing === 'department' && (
        <PickerSheet
          title={t('assignmentLog.department')}
          options={departments.map(({ id, name }) => ({ value: id, label: name }))}
          onPick={(department) => set({ department })}
          onClose={close}
        />
      )}
      {choosing === 'reason' && (
        <PickerSheet
          title={t('assignmentLog.reason')}
          options={REASONS}
          onPick={(reason) => set({ reason })}
          onClose={close}
        />
      )}
      {choosing === 'date' && <DaysSheet onPick={(date) => set({ date })} onClose={close} />}
    </YStack>
  );
}

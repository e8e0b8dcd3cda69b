// The opening hours and everyone's shifts, with a warning of opening time that no shift covers.
import { isAlwaysOpen, standingAt, uncoveredWeek } from '@team-inbox/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useMemo, useState } from 'react';
import { MemberAvatar } from '../../components/assignment/MemberAvatar';
import { ShiftsSheet } from '../../components/hours/ShiftsSheet';
import { weekText } from '../../components/hours/weeks';
import { Badge, Banner, Card, ListRow, PickerSheet } from '../../components/ui';
import { useHours } from '../../hooks/assignment/useHours';
import { useNow } from '../../hooks/inbox/useNow';
import { useMember, useMembers } from '../../hooks/selectors';
import { t } from '../../locales';
import { HoursSheet } from './HoursSheet';

export function HoursCard(): ReactNode {
  const hours = useHours();
  const members = useMembers();
  const { isOn } = standingAt(hours, useNow());
  const [sheet, setSheet] = useState<'hours' | 'people' | null>(null);
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = useMember(editedId);
  const { week, time_zone, closed_dates } = hours;
  const { active, count, gaps } = useMemo(() => {
    const active = members.filter(({ status }) => status === 'active');
    const weeks = active.flatMap(({ shifts }) => shifts ?? []);
    // A large team shares a few patterns.
    const patterns = new Map(weeks.map((shifts) => [JSON.stringify(shifts), shifts]));
    return { active, count: weeks.length, gaps: weekText(uncoveredWeek(week, [...patterns.values()])) };
  }, [members, week]);
  const summary = [
    week ? weekText(week) : t('hours.alwaysOpen'),
    !isAlwaysOpen(hours) && time_zone,
    closed_dates.length > 0 && t('hours.closedCount', { count: closed_dates.length }),
  ];
  return (
    <Card
      flush
      title={t('hours.title')}
      action={
        !isAlwaysOpen(hours) && (
          <Badge tone={isOn ? 'accent' : 'neutral'} label={t(isOn ? 'hours.openNow' : 'hours.closedNow')} />
        )
      }
    >
      <ListRow
        chevron
        icon={Store}
        title={t('hours.opening')}
        subtitle={summary.filter(Boolean).join(' · ')}
        onPress={() => setSheet('hours')}
      />
      <ListRow
        chevron
        icon={CalendarClock}
        title={t('hours.shifts.title')}
        subtitle={count > 0 ? t('hours.shifts.people', { count }) : t('hours.shifts.intro')}
        onPress={() => setSheet('people')}
      />
      {count > 0 && gaps !== '' && (
        <Banner strip tone="warning" message={t('hours.uncovered', { spans: gaps })} />
      )}
      {sheet === 'hours' && <HoursSheet onClose={() => setSheet(null)} />}
      {sheet === 'people' && (
        <PickerSheet
          title={t('hours.shifts.title')}
          options={active.map((member) => ({
            value: member.id,
            label: member.display_name,
            hint: member.shifts ? weekText(member.shifts) : t('hours.shifts.none'),
            leading: <MemberAvatar member={member} />,
          }))}
          onPick={setEditedId}
          onClose={() => setSheet(null)}
        />
      )}
      {edited && <ShiftsSheet member={edited} onClose={() => setEditedId(null)} />}
    </Card>
  );
}

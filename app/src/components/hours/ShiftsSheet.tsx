// One member's weekly shifts.
import { zodResolver } from '@hookform/resolvers/zod';
import { api, type Hours, type Member, standingAt } from '@team-inbox/contract';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useHours } from '../../hooks/assignment/useHours';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { call } from '../../services/call';
import { confirm } from '../../services/confirm';
import { toast } from '../../services/toast';
import { Chip, ChipRow, EditorSheet, SwitchRow } from '../ui';
import { useWeekSwitch } from './useWeekSwitch';
import { WeekEditor } from './WeekEditor';
import { typedWeek, USUAL_WEEK } from './weeks';

const shiftsForm = z.object({ shifts: typedWeek.nullable() });

/** New shifts take effect only as one starts or ends, which may be a weekend away. */
async function offerToFollow(member: Member, hours: Hours): Promise<void> {
  if (!member.shifts || member.off_until) return;
  const { isOn } = standingAt({ ...hours, week: member.shifts }, Date.now());
  if (isOn === (member.availability !== 'off')) return;
  const availability = isOn ? 'available' : 'off';
  const agreed = await confirm({
    title: t(`hours.shifts.${availability}`, { name: member.display_name }),
    message: t('hours.shifts.otherwise'),
    confirmLabel: t(`hours.shifts.set.${availability}`),
    cancelLabel: t('hours.shifts.notNow'),
  });
  if (agreed) await call(api.updateMember, { params: { id: member.id }, body: { availability } });
}

export function ShiftsSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactNode {
  const hours = useHours();
  const { time_zone } = hours;
  const form = useForm({ resolver: zodResolver(shiftsForm), defaultValues: { shifts: member.shifts } });
  const { field, fieldState } = useController({ control: form.control, name: 'shifts' });
  const switchWeek = useWeekSwitch(field, USUAL_WEEK);
  const submit = useSubmit(form, async ({ shifts }) => {
    const saved = await call(api.updateMember, { params: { id: member.id }, body: { shifts, time_zone } });
    onClose();
    offerToFollow(saved, hours).catch(toast.failure);
  });
  return (
    <EditorSheet
      {...submit}
      title={t('hours.shifts.titleOf', { name: member.display_name })}
      onClose={onClose}
    >
      <SwitchRow
        label={t('hours.shifts.works')}
        hint={t('hours.shifts.worksHint')}
        value={field.value !== null}
        onChange={switchWeek}
      />
      {hours.week && (
        <ChipRow>
          <Chip
            icon={Store}
            label={t('hours.shifts.sameAsOpening')}
            onPress={() => field.onChange(hours.week)}
          />
        </ChipRow>
      )}
      {field.value && (
        <WeekEditor
          label={t('hours.shifts.inZone', { zone: time_zone })}
          emptyDay={t('hours.shifts.dayOff')}
          week={field.value}
          refused={fieldState.invalid}
          onChange={field.onChange}
        />
      )}
    </EditorSheet>
  );
}

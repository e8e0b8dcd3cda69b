// The opening hours, their time zone, closed dates and the away message.
import { zodResolver } from '@hookform/resolvers/zod';
import { api } from '@team-inbox/contract';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useWeekSwitch } from '../../components/hours/useWeekSwitch';
import { WeekEditor } from '../../components/hours/WeekEditor';
import { typedWeek, USUAL_WEEK } from '../../components/hours/weeks';
import {
  Button,
  Chip,
  ChipRow,
  ControlledField,
  DateTimeField,
  EditorSheet,
  SwitchRow,
  toggled,
  VERBATIM_INPUT,
  YStack,
} from '../../components/ui';
import { useHours } from '../../hooks/assignment/useHours';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { call } from '../../services/call';
import { SPACE } from '../../theme';
import { deviceZone } from '../../utils/deviceZone';
import { formatDate } from '../../utils/format';

const HALF_TYPED = 'half typed';
const dateOf = (day: Date): string => lightFormat(day, 'yyyy-MM-dd');
const dayOf = (date: string): Date => new Date(`${date}T00:00`);

const hoursForm = api.updateHours.body.required().extend({
  week: typedWeek.nullable(),
  /** A date that is chosen and not yet added is saved with the rest. */
  new_date: z.iso
    .date(t('hours.wholeDate'))
    .refine((date) => date >= dateOf(new Date()), t('hours.pastDate'))
    .nullable(),
});

export function HoursSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useForm({
    resolver: zodResolver(hoursForm),
    defaultValues: { ...useHours(), new_date: null },
  });
  const { control } = form;
  const week = useController({ control, name: 'week' });
  const { field: dates, fieldState: datesState } = useController({ control, name: 'closed_dates' });
  const { field: newDate, fieldState: newDateState } = useController({ control, name: 'new_date' });
  const zone = useWatch({ control, name: 'time_zone' });
  const switchWeek = useWeekSwitch(week.field, USUAL_WEEK);
  const submit = useSubmit(form, async ({ new_date, closed_dates, ...rest }) => {
    await call(api.updateHours, { body: { ...rest, closed_dates: closed_dates.concat(new_date ?? []) } });
    // The store holds the hours as part of the routing settings.
    await call(api.getRouting);
    onClose();
  });

  async function addDate(): Promise<void> {
    if (!(await form.trigger('new_date'))) return;
    dates.onChange([...new Set(dates.value.concat(newDate.value ?? []))].sort());
    newDate.onChange(null);
  }

  return (
    <EditorSheet {...submit} title={t('hours.opening')} onClose={onClose}>
      <SwitchRow
        label={t('hours.alwaysOpen')}
        hint={t('hours.alwaysOpenHint')}
        value={week.field.value === null}
        onChange={(always) => switchWeek(!always)}
      />
      {week.field.value && (
        <WeekEditor
          label={t('hours.openOn')}
          emptyDay={t('hours.closed')}
          week={week.field.value}
          refused={week.fieldState.invalid}
          onChange={week.field.onChange}
        />
      )}
      <YStack>
        <ControlledField
          {...VERBATIM_INPUT}
          control={control}
          name="time_zone"
          label={t('hours.zone')}
          hint={t('hours.zoneHint')}
        />
        {zone !== deviceZone() && (
          <ChipRow>
            <Chip
              label={t('hours.useZone', { zone: deviceZone() })}
              onPress={() =>
                form.setValue('time_zone', deviceZone(), { shouldDirty: true, shouldValidate: true })
              }
            />
          </ChipRow>
        )}
      </YStack>
      <YStack gap={SPACE.small}>
        <DateTimeField
          mode="date"
          label={t('hours.closedDates')}
          hint={t('hours.closedDatesHint')}
          error={(newDateState.error ?? datesState.error)?.message}
          min={new Date()}
          value={newDate.value && newDate.value !== HALF_TYPED ? dayOf(newDate.value) : null}
          onChange={(day) => newDate.onChange(day && dateOf(day))}
          onUnreadable={() => newDate.onChange(HALF_TYPED)}
        />
        {newDate.value !== null && <Button kind="tinted" label={t('hours.addDate')} onPress={addDate} />}
        <ChipRow>
          {dates.value.map((date) => (
            <Chip
              key={date}
              label={formatDate(dayOf(date))}
              onRemove={() => dates.onChange(toggled(dates.value, date))}
            />
          ))}
        </ChipRow>
      </YStack>
      <ControlledField
        multiline
        control={control}
        name="away_message"
        label={t('hours.away')}
        hint={t('hours.awayHint')}
      />
    </EditorSheet>
  );
}

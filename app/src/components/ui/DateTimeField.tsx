// A date, a time or both, with the platform's picker: a wheel under the field on iOS, dialogs on Android.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { useScheme } from '../../theme';
import { formatDate, formatDateTime, formatTime } from '../../utils/format';
import type { DateTimeFieldProps } from './dateTimeProps';
import { SelectField } from './Field';

const WORDING = { datetime: formatDateTime, date: formatDate, time: formatTime };

export function DateTimeField({
  mode = 'datetime',
  value,
  onChange,
  min,
  max,
  ...field
}: DateTimeFieldProps): ReactNode {
  const scheme = useScheme();
  const [wheelOpen, setWheelOpen] = useState(false);
  const start = value ?? min ?? new Date();
  const range = { minimumDate: min, maximumDate: max };

  function askAndroid(part: 'date' | 'time', from: Date): void {
    DateTimePickerAndroid.open({
      ...range,
      mode: part,
      value: from,
      onValueChange: (_event, chosen) =>
        part === 'date' && mode === 'datetime' ? askAndroid('time', chosen) : onChange(chosen),
    });
  }

  function toggleWheel(): void {
    // The wheel reports only when turned, so what it first shows must count as chosen.
    if (!value) onChange(start);
    setWheelOpen(!wheelOpen);
  }

  return (
    <>
      <SelectField
        {...field}
        icon={CalendarClock}
        value={value && WORDING[mode](value)}
        onPress={
          Platform.OS === 'android' ? () => askAndroid(mode === 'time' ? 'time' : 'date', start) : toggleWheel
        }
      />
      {wheelOpen && (
        <DateTimePicker
          {...range}
          mode={mode}
          display="spinner"
          themeVariant={scheme}
          value={start}
          onValueChange={(_event, chosen) => onChange(chosen)}
        />
      )}
    </>
  );
}

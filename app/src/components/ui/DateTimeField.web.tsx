// A date, a time or both, with the browser's own input.
import { lightFormat } from 'date-fns/lightFormat';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { fontOf, SPACE, TYPE, usePalette, useScheme } from '../../theme';
import type { DateTimeFieldProps } from './dateTimeProps';
import { Field, fieldBox } from './Field';

// `read` gives a string with no zone, which Date takes as local time.
const INPUTS = {
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", read: (text: string) => text },
  date: { type: 'date', pattern: 'yyyy-MM-dd', read: (text: string) => `${text}T00:00` },
  time: {
    type: 'time',
    pattern: 'HH:mm',
    read: (text: string) => `${lightFormat(Date.now(), 'yyyy-MM-dd')}T${text}`,
  },
};

/** With no limit, a browser takes six digits for the year. */
const LAST_DAY = new Date(9999, 11, 31);

export function DateTimeField({
  mode = 'datetime',
  value,
  onChange,
  onUnreadable,
  min,
  max = mode === 'time' ? undefined : LAST_DAY,
  ...field
}: DateTimeFieldProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const { type, pattern, read } = INPUTS[mode];
  const write = (date: Date | null | undefined): string => (date ? lightFormat(date, pattern) : '');

  function report(input: HTMLInputElement): void {
    const date = new Date(read(input.value));
    if (!Number.isNaN(date.getTime())) onChange(date);
    else if (input.validity.badInput && onUnreadable) onUnreadable();
    else onChange(null);
  }

  return (
    <Field {...field}>
      <View style={fieldBox(palette, field.error, focused)}>
        <input
          type={type}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={write(value)}
          min={write(min)}
          max={write(max)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onChange={({ currentTarget }) => report(currentTarget)}
          // Empty and half typed are one value to a browser, so it reports no change between them.
          onKeyUp={({ currentTarget }) => currentTarget.value === '' && report(currentTarget)}
          style={{
            flex: 1,
            minWidth: 0,
            padding: SPACE.medium,
            border: 0,
            background: 'none',
            color: palette.text,
            colorScheme: useScheme(),
            fontFamily: fontOf(400).fontFamily,
            fontSize: TYPE.body.fontSize,
          }}
        />
      </View>
    </Field>
  );
}

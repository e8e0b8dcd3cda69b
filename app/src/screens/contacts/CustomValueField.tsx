// The input for one custom field's value. An empty value clears it.
import { type CustomField, readCustomValue } from '@team-inbox/contract';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { Button, DateTimeField, PickerSheet, SelectField, TextField, YStack } from '../../components/ui';
import { t } from '../../locales';

interface CustomValueFieldProps {
  field: CustomField;
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
  /** For text and numbers. */
  onBlur?: () => void;
}

/** iOS's number pads have no minus sign. */
const FIGURES = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

/** The value of a date field that holds something, but no date. */
const UNREADABLE_DATE = '\0';

export function valueProblem(field: CustomField, typed = ''): string | undefined {
  if (typed === UNREADABLE_DATE) return t('contacts.unreadableDate');
  const read = readCustomValue(field, typed);
  return typed.trim() !== '' && 'problem' in read ? read.problem : undefined;
}

function DateValueField({ field: { label }, value, error, onChange }: CustomValueFieldProps): ReactNode {
  // Only drawing it anew clears what is half typed in a browser's field.
  const [timesCleared, setTimesCleared] = useState(0);
  function clear(): void {
    setTimesCleared(timesCleared + 1);
    onChange('');
  }
  return (
    <YStack>
      <DateTimeField
        key={timesCleared}
        mode="date"
        label={label}
        error={error}
        value={value && value !== UNREADABLE_DATE ? parseISO(value) : null}
        onChange={(date) => onChange(date ? format(date, 'yyyy-MM-dd') : '')}
        onUnreadable={() => onChange(UNREADABLE_DATE)}
      />
      {value !== '' && (
        <Button kind="quiet" label={t('contacts.clearNamed', { name: label })} onPress={clear} />
      )}
    </YStack>
  );
}

export function CustomValueField(props: CustomValueFieldProps): ReactNode {
  const { field, value, error, onChange, onBlur } = props;
  const [picking, setPicking] = useState(false);
  const { label, type, options } = field;
  if (type === 'date') return <DateValueField {...props} />;
  if (type !== 'select') {
    return (
      <TextField
        label={label}
        keyboardType={type === 'text' ? 'default' : FIGURES}
        error={error}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    );
  }
  return (
    <>
      <SelectField
        label={label}
        value={value}
        error={error}
        placeholder={t('contacts.notSet')}
        onPress={() => setPicking(true)}
      />
      <PickerSheet
        open={picking}
        title={label}
        options={[
          { value: '', label: t('contacts.notSet') },
          ...options.map((option) => ({ value: option, label: option })),
        ]}
        selected={value}
        onPick={onChange}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

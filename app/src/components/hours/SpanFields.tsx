// The start and the end of one span.
import { timeOfDayField } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { t } from '../../locales';
import { SPACE, TARGET, usePalette } from '../../theme';
import { BareInput, ErrorText, fieldBox, Text, XStack } from '../ui';
import { useShownWhenFaulty } from '../ui/FormScrollView';
import { type Spans, tidyTime } from './weeks';

interface TimeInputProps {
  label: string;
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

function TimeInput({ label, value, error, onChange }: TimeInputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[fieldBox(usePalette(), error, focused), { flex: 1, minHeight: TARGET }]}>
      <BareInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          if (tidyTime(value) !== value) onChange(tidyTime(value));
        }}
        style={{ alignSelf: 'stretch', textAlign: 'center' }}
      />
    </View>
  );
}

interface SpanFieldsProps {
  /** For a screen reader. */
  name: string;
  span: Spans[number];
  /** Of the start and of the end. */
  errors: (string | undefined)[];
  onChange: (span: Spans[number]) => void;
}

export function SpanFields({ name, span, errors, onChange }: SpanFieldsProps): ReactNode {
  const [from, to] = span;
  const ref = useShownWhenFaulty(errors.some(Boolean));
  const [start, end] = span.map((time) => timeOfDayField.safeParse(tidyTime(time)).data);
  const passesMidnight = start && end && (end === start || (end < start && end !== '00:00'));
  return (
    <View ref={ref} collapsable={false} style={{ flex: 1, gap: SPACE.hair }}>
      <XStack gap={SPACE.tiny}>
        <TimeInput
          label={t('hours.week.from', { span: name })}
          value={from}
          error={errors[0]}
          onChange={(time) => onChange([time, to])}
        />
        <Text aria-hidden color="muted">
          –
        </Text>
        <TimeInput
          label={t('hours.week.to', { span: name })}
          value={to}
          error={errors[1]}
          onChange={(time) => onChange([from, time])}
        />
      </XStack>
      <ErrorText>{errors.find(Boolean)}</ErrorText>
      {passesMidnight ? (
        <Text variant="caption" color="muted">
          {t(end === start ? 'hours.week.roundTheClock' : 'hours.week.overnight')}
        </Text>
      ) : null}
    </View>
  );
}

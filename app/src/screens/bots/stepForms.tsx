// The fields of the steps that need more than a text.
import {
  api,
  ConditionOperator,
  decimalAmount,
  decimalsOf,
  FLOW_LIMITS,
  type FlowNode,
  MINUTE,
  minuteOfDay,
  type NodeOf,
  parseAmount,
} from '@team-inbox/contract';
import { lightFormat } from 'date-fns/lightFormat';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useController, useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import {
  Banner,
  Button,
  Chip,
  ChipRow,
  DateTimeField,
  ErrorText,
  Field,
  IconButton,
  TextField,
  toggled,
  VERBATIM_INPUT,
  YStack,
} from '../../components/ui';
import { useCall } from '../../hooks/data/useCall';
import { t } from '../../locales';
import { SPACE } from '../../theme';
import { CheckoutSheet } from './CheckoutSheet';
import { CustomFieldChoice, StepChoice, StepText, TargetChoice } from './stepControls';
import { dayName, WEEK } from './stepKinds';

interface BranchingProps {
  nodes: readonly FlowNode[];
}

const OPERATORS = ConditionOperator.options.map((value) => ({
  value,
  label: t(`bots.step.operators.${value}`),
}));
const SLOT_LENGTHS = [10, 15, 20, 30, 45, 60, 90, 120].map((count) => ({
  value: String(count),
  label: t('common.time.minutes', { count }),
}));

export function ButtonsFields({ nodes }: BranchingProps): ReactNode {
  const { fields, append, remove } = useFieldArray<NodeOf<'buttons'>>({ name: 'options' });
  const error = useFormState<NodeOf<'buttons'>>().errors.options;
  return (
    <>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        const label = t('bots.step.button', { number });
        const removal = { label: t('common.removeNamed', { name: label }), onPress: () => remove(index) };
        return (
          <YStack key={id} gap={SPACE.small}>
            <StepText
              name={`options.${index}.title`}
              label={label}
              trailing={fields.length > 1 && <IconButton icon={X} color="muted" {...removal} />}
            />
            <TargetChoice
              nodes={nodes}
              name={`options.${index}.next`}
              label={t('bots.target.button', { number })}
            />
          </YStack>
        );
      })}
      <ErrorText>{error?.root?.message ?? error?.message}</ErrorText>
      {fields.length < FLOW_LIMITS.choices && (
        <Button
          kind="tinted"
          icon={Plus}
          label={t('bots.step.addButton')}
          onPress={() => append({ title: '', next: null })}
        />
      )}
    </>
  );
}

export function ConditionFields({ nodes }: BranchingProps): ReactNode {
  const operator = useWatch<NodeOf<'condition'>>({ name: 'operator' });
  return (
    <>
      <CustomFieldChoice label={t('bots.step.field')} />
      <StepChoice name="operator" label={t('bots.step.operator')} options={OPERATORS} />
      {operator !== 'is_set' && <StepText name="value" label={t('bots.step.value')} />}
      <TargetChoice nodes={nodes} name="next" label={t('bots.target.yes')} />
      <TargetChoice nodes={nodes} name="otherwise" label={t('bots.target.no')} />
    </>
  );
}

function TimeOfDay({ name }: { name: 'from' | 'to' }): ReactNode {
  const { field, fieldState } = useController<NodeOf<'book_slot'>, typeof name>({ name });
  // Any day will do on which the clocks do not change.
  const midnight = new Date(2001, 0, 1).getTime();
  return (
    <DateTimeField
      mode="time"
      label={t(`bots.step.${name}`)}
      error={fieldState.error?.message}
      value={field.value ? new Date(midnight + minuteOfDay(field.value) * MINUTE) : null}
      onChange={(time) => field.onChange(time ? lightFormat(time, 'HH:mm') : '')}
    />
  );
}

export function HoursFields(): ReactNode {
  const { field: days, fieldState } = useController<NodeOf<'book_slot'>, 'days'>({ name: 'days' });
  return (
    <>
      <Field label={t('bots.step.days')} error={fieldState.error?.message}>
        <ChipRow>
          {WEEK.map((day) => (
            <Chip
              key={day}
              label={dayName(day)}
              selected={days.value.includes(day)}
              onPress={() => days.onChange(toggled(days.value, day))}
            />
          ))}
        </ChipRow>
      </Field>
      <TimeOfDay name="from" />
      <TimeOfDay name="to" />
      <StepChoice name="minutes" label={t('bots.step.length')} options={SLOT_LENGTHS} read={Number} />
      <StepText
        {...VERBATIM_INPUT}
        name="time_zone"
        label={t('bots.step.timeZone')}
        hint={t('bots.step.timeZoneHint')}
      />
    </>
  );
}

function CheckoutWarning(): ReactNode {
  const { data } = useCall(api.getPaymentSettings, {});
  const [settingUp, setSettingUp] = useState(false);
  const setUp = { label: t('bots.payments.setUp'), onPress: () => setSettingUp(true) };
  return (
    <>
      {data?.checkout_url === null && (
        <Banner tone="warning" message={t('bots.payments.missing')} action={setUp} />
      )}
      {data?.secret_lost && <Banner tone="warning" message={t('bots.payments.secretLost')} action={setUp} />}
      {settingUp && <CheckoutSheet onClose={() => setSettingUp(false)} />}
    </>
  );
}

export function PaymentFields({ nodes }: BranchingProps): ReactNode {
  const { getValues } = useFormContext<NodeOf<'payment_link'>>();
  const { field: cents, fieldState } = useController<NodeOf<'payment_link'>, 'amount_cents'>({
    name: 'amount_cents',
  });
  const currency = (): string => getValues('currency').trim().toUpperCase();
  const [typed, setTyped] = useState(cents.value ? decimalAmount(cents.value, currency()) : '');

  /** What the typed amount means depends on the currency, so a change to either reads it again. */
  function readAmount(amount: string): void {
    setTyped(amount);
    cents.onChange(parseAmount(amount, currency()) ?? Number.NaN);
  }
  const decimals = decimalsOf(currency());
  const unreadable =
    decimals === 0
      ? t('bots.step.wholeAmount', { currency: currency() })
      : t('bots.step.decimalAmount', { decimals });
  return (
    <>
      <TextField
        inputMode="decimal"
        label={t('bots.step.amount')}
        value={typed}
        onChangeText={readAmount}
        error={fieldState.error && (Number.isNaN(cents.value) ? unreadable : fieldState.error.message)}
      />
      <StepText
        {...VERBATIM_INPUT}
        autoCapitalize="characters"
        name="currency"
        label={t('bots.step.currency')}
        hint={t('bots.step.currencyHint')}
        onChangeText={() => readAmount(typed)}
      />
      <TargetChoice nodes={nodes} name="next" label={t('bots.target.paid')} />
      <TargetChoice
        nodes={nodes}
        name="otherwise"
        label={t('bots.target.unpaid')}
        unset={t('bots.target.handoff')}
      />
      <CheckoutWarning />
    </>
  );
}

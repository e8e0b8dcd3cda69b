// The controls that several kinds of step share. They read the step's form from context.
import { api, type CustomField, END, type FlowNode } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import { type FieldPath, useController, useFormContext } from 'react-hook-form';
import {
  ControlledField,
  type PickerOption,
  PickerSheet,
  SelectField,
  type TextFieldProps,
} from '../../components/ui';
import { useDepartments } from '../../hooks/assignment/useDepartments';
import { useCall } from '../../hooks/data/useCall';
import { t } from '../../locales';
import { STEP_ICONS, stepSummary, stepTitle } from './stepKinds';

interface ControlProps {
  name: FieldPath<FlowNode>;
  label: string;
}

export function useCustomFields(): CustomField[] {
  const refetchOn = ['custom_field.updated' as const, 'custom_field.deleted' as const];
  return useCall(api.listCustomFields, {}, { refetchOn }).data?.items ?? [];
}

export function StepText(props: ControlProps & Omit<TextFieldProps, 'value' | 'error'>): ReactNode {
  return <ControlledField control={useFormContext<FlowNode>().control} {...props} />;
}

interface StepChoiceProps extends ControlProps {
  options: PickerOption[];
  /** Turns the picked option into what the step stores. */
  read?: (picked: string) => unknown;
  /** Shown for a value that is none of the options. */
  unlisted?: string;
  emptyText?: string;
}

export function StepChoice({
  name,
  label,
  options,
  read = String,
  unlisted,
  emptyText,
}: StepChoiceProps): ReactNode {
  const { field, fieldState } = useController<FlowNode>({ name });
  const [picking, setPicking] = useState(false);
  const selected = String(field.value ?? '');
  return (
    <>
      <SelectField
        label={label}
        value={options.find(({ value }) => value === selected)?.label ?? unlisted ?? selected}
        error={fieldState.error?.message}
        onPress={() => setPicking(true)}
      />
      <PickerSheet
        open={picking}
        title={label}
        options={options}
        selected={selected}
        emptyText={emptyText}
        onPick={(picked) => field.onChange(read(picked))}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

export function CustomFieldChoice({ label }: { label: string }): ReactNode {
  const options = useCustomFields().map((field) => ({ value: field.key, label: field.label }));
  return <StepChoice name="field" label={label} options={options} emptyText={t('bots.step.noFields')} />;
}

export function DepartmentChoice(): ReactNode {
  const departments = useDepartments().map(({ id, name }) => ({ value: id, label: name }));
  const anyone = t('departments.botAnyone');
  return (
    <StepChoice
      name="department_id"
      label={t('departments.botTarget')}
      options={[{ value: '', label: anyone }, ...departments]}
      read={(picked) => picked || null}
      unlisted={anyone}
    />
  );
}

interface TargetChoiceProps extends ControlProps {
  nodes: readonly FlowNode[];
  unset?: string;
}

export function TargetChoice({
  nodes,
  unset = t('bots.target.next'),
  ...control
}: TargetChoiceProps): ReactNode {
  const fields = useCustomFields();
  const steps = nodes.map((node, index) => ({
    value: node.id,
    label: stepTitle(node, index),
    hint: stepSummary(node, fields),
    icon: STEP_ICONS[node.type],
  }));
  return (
    <StepChoice
      {...control}
      options={[{ value: '', label: unset }, { value: END, label: t('bots.target.end') }, ...steps]}
      read={(picked) => picked || null}
      unlisted={t('bots.target.missing')}
    />
  );
}

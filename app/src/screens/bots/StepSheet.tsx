// Edits one step. It changes only the editor's draft, which is saved as a whole.
import { zodResolver } from '@hookform/resolvers/zod';
import { type FlowNode, flowNodeField } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { EditorSheet } from '../../components/ui';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { CustomFieldChoice, DepartmentChoice, StepText, TargetChoice } from './stepControls';
import { ButtonsFields, ConditionFields, HoursFields, PaymentFields } from './stepForms';

interface StepSheetProps {
  node: FlowNode;
  nodes: readonly FlowNode[];
  onDone: (node: FlowNode) => void;
  onClose: () => void;
}

function StepFields({ node, nodes }: Pick<StepSheetProps, 'node' | 'nodes'>): ReactNode {
  const text = <StepText multiline name="text" label={t('bots.step.text')} />;
  const next = <TargetChoice nodes={nodes} name="next" label={t('bots.target.after')} />;
  switch (node.type) {
    case 'message':
      return (
        <>
          {text}
          {next}
        </>
      );
    case 'question':
      return (
        <>
          {text}
          <CustomFieldChoice label={t('bots.step.saveTo')} />
          {next}
        </>
      );
    case 'buttons':
      return (
        <>
          {text}
          <ButtonsFields nodes={nodes} />
        </>
      );
    case 'condition':
      return <ConditionFields nodes={nodes} />;
    case 'ai_answer':
      return (
        <>
          <StepText name="text" label={t('bots.step.aiText')} hint={t('bots.step.aiTextHint')} />
          <StepText
            multiline
            name="faq"
            label={t('bots.step.faq')}
            hint={t('bots.step.faqHint')}
            style={{ minHeight: 200 }}
          />
          {next}
        </>
      );
    case 'book_slot':
      return (
        <>
          {text}
          <HoursFields />
          {next}
        </>
      );
    case 'payment_link':
      return (
        <>
          {text}
          <PaymentFields nodes={nodes} />
        </>
      );
    case 'handoff':
      return <DepartmentChoice />;
  }
}

export function StepSheet({ node, nodes, onDone, onClose }: StepSheetProps): ReactNode {
  const form = useForm<z.input<typeof flowNodeField>, unknown, FlowNode>({
    resolver: zodResolver(flowNodeField),
    defaultValues: node,
  });
  const submit = useSubmit(form, (edited) => {
    onDone(edited);
    onClose();
  });
  return (
    <EditorSheet
      title={t(`bots.types.${node.type}.name`)}
      saveLabel={t('common.done')}
      onClose={onClose}
      {...submit}
    >
      <FormProvider {...form}>
        <StepFields node={node} nodes={nodes} />
      </FormProvider>
    </EditorSheet>
  );
}

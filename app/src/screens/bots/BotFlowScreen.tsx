// The editor of one flow, new or saved.
import { zodResolver } from '@hookform/resolvers/zod';
import { api, type BotFlow, type FlowNode, type FlowTrigger } from '@team-inbox/contract';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type FieldError, get, useController, useForm } from 'react-hook-form';
import {
  Banner,
  Button,
  Card,
  ControlledField,
  ErrorState,
  Field,
  IconButton,
  Screen,
  Segmented,
  Skeleton,
  SwitchRow,
  TextField,
} from '../../components/ui';
import { useCall } from '../../hooks/data/useCall';
import { useDiscardGuard } from '../../hooks/ui/useDiscardGuard';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { call } from '../../services/call';
import { confirm } from '../../services/confirm';
import { insistIfRefused } from '../../services/insist';
import { goBack, type ScreenProps } from '../../services/navigate';
import { toast } from '../../services/toast';
import { StepList } from './StepList';

const TRIGGERS = (['keyword', 'first_message', 'manual'] as const).map((value) => ({
  value,
  label: t(`bots.trigger.${value}`),
}));

type FlowFields = Pick<BotFlow, 'name' | 'trigger' | 'nodes' | 'active'>;

const NEW_FLOW: FlowFields = {
  name: '',
  trigger: { type: 'keyword', keywords: [] },
  nodes: [],
  active: true,
};

interface TriggerFieldsProps {
  trigger: FlowTrigger;
  error: string | undefined;
  onChange: (trigger: FlowTrigger) => void;
}

function TriggerFields({ trigger, error, onChange }: TriggerFieldsProps): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  const keywords = typed ?? (trigger.type === 'keyword' ? trigger.keywords.join(', ') : '');
  function change(type: FlowTrigger['type'], text: string): void {
    setTyped(text);
    const words = text.split(/[,;，、،]/).filter((word) => word.trim() !== '');
    onChange(type === 'keyword' ? { type, keywords: words } : { type });
  }
  const label = t('bots.trigger.label');
  return (
    <>
      <Field
        label={label}
        hint={trigger.type === 'keyword' ? undefined : t(`bots.trigger.hints.${trigger.type}`)}
      >
        <Segmented
          kind="choice"
          label={label}
          options={TRIGGERS}
          value={trigger.type}
          onChange={(type) => change(type, keywords)}
        />
      </Field>
      {trigger.type === 'keyword' && (
        <TextField
          autoCapitalize="none"
          label={t('bots.trigger.keywords')}
          hint={t('bots.trigger.keywordsHint')}
          error={error}
          value={keywords}
          onChangeText={(text) => change('keyword', text)}
        />
      )}
    </>
  );
}

/** Resolves to false if someone else has saved meanwhile, and the person chose to leave their version. */
function saveOver(id: string, fields: FlowFields, seq: number | undefined): Promise<boolean> {
  return insistIfRefused(
    'flow_changed',
    (insisting) =>
      call(api.updateBotFlow, {
        params: { id },
        body: { ...fields, expected_seq: insisting ? undefined : seq },
      }),
    {
      title: t('bots.editor.changedTitle'),
      message: t('bots.editor.changedMessage'),
      confirmLabel: t('bots.editor.replace'),
      cancelLabel: t('common.discard.keep'),
    },
  );
}

function FlowEditor({ flow, onSaved }: { flow?: BotFlow; onSaved: () => Promise<void> }): ReactNode {
  const { name, trigger, nodes, active } = flow ?? NEW_FLOW;
  const form = useForm({
    resolver: zodResolver(api.createBotFlow.body),
    defaultValues: { name, trigger, nodes, active },
  });
  const { control, formState } = form;
  const triggerField = useController({ control, name: 'trigger' }).field;
  const nodesField = useController({ control, name: 'nodes' }).field;
  const activeField = useController({ control, name: 'active' }).field;
  const [finished, setFinished] = useState(false);
  const editedSeq = useRef(flow?.seq);

  const { onSave, saving, dirty, error } = useSubmit(form, async (body, once) => {
    if (!flow) await call(api.createBotFlow, { body: { ...body, ...once } });
    else if (!(await saveOver(flow.id, body, editedSeq.current))) return;
    await onSaved();
    toast.success(t('common.saved'));
    setFinished(true);
  });
  // A remembered copy shows first. The fresh one replaces it, unless editing has begun.
  useEffect(() => {
    if (dirty) return;
    form.reset({ name, trigger, nodes, active }, { keepErrors: true });
    editedSeq.current = flow?.seq;
  }, [form, dirty, name, trigger, nodes, active, flow?.seq]);
  useDiscardGuard(dirty && !finished);
  useEffect(() => {
    if (finished) goBack();
  }, [finished]);

  async function remove({ id }: BotFlow): Promise<void> {
    const question = {
      title: t('bots.editor.deleteTitle', { name }),
      message: t('bots.editor.deleteMessage'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
    await call(api.deleteBotFlow, { params: { id } }).then(() => setFinished(true), toast.failure);
  }

  const { errors } = formState;
  const keywordErrors = [get(errors, 'trigger.keywords') as FieldError | FieldError[] | undefined].flat();
  const problem = errors.nodes?.message ?? errors.nodes?.root?.message ?? error;
  return (
    <Screen
      scroll
      title={flow ? name : t('bots.newFlow')}
      actions={
        flow && <IconButton icon={Trash} label={t('bots.editor.deleteFlow')} onPress={() => remove(flow)} />
      }
      footer={
        <>
          {problem ? <Banner tone="danger" message={problem} /> : null}
          <Button large label={t('common.save')} loading={saving} onPress={onSave} />
        </>
      }
    >
      <Card>
        <ControlledField control={control} name="name" label={t('bots.editor.name')} />
        <TriggerFields
          trigger={triggerField.value ?? trigger}
          error={keywordErrors.find(Boolean)?.message}
          onChange={triggerField.onChange}
        />
        <SwitchRow
          label={t('bots.editor.active')}
          value={activeField.value ?? active}
          onChange={activeField.onChange}
        />
      </Card>
      <StepList nodes={nodesField.value as FlowNode[]} onChange={nodesField.onChange} />
    </Screen>
  );
}

export function BotFlowScreen({ route }: ScreenProps<'BotFlow'>): ReactNode {
  const id = route.params?.flowId;
  const { data, error, refetch } = useCall(api.getBotFlow, id ? { params: { id } } : null);
  if (!id || data) return <FlowEditor flow={data} onSaved={refetch} />;
  return (
    <Screen title={t('common.screens.BotFlow')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}

// A flow's steps, top to bottom: adding, editing, moving and removing them.
import type { FlowNode } from '@team-inbox/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment, type ReactNode, useState } from 'react';
import { ActionSheet, Button, Card, Divider, IconButton, ListRow, Text, YStack } from '../../components/ui';
import { useDepartments } from '../../hooks/assignment/useDepartments';
import { t } from '../../locales';
import { SPACE } from '../../theme';
import { StepSheet } from './StepSheet';
import { useCustomFields } from './stepControls';
import {
  blankStep,
  STEP_ICONS,
  STEP_TYPES,
  type StepType,
  stepBranches,
  stepSummary,
  stepTitle,
} from './stepKinds';

interface StepListProps {
  nodes: FlowNode[];
  onChange: (nodes: FlowNode[]) => void;
}

function StepMenu({
  nodes,
  node,
  onChange,
  onClose,
}: StepListProps & { node: FlowNode; onClose: () => void }): ReactNode {
  const index = nodes.indexOf(node);
  const others = nodes.filter((other) => other !== node);
  const moveTo = (place: number) => () => onChange([...others.slice(0, place), node, ...others.slice(place)]);
  return (
    <ActionSheet
      title={stepTitle(node, index)}
      onClose={onClose}
      actions={[
        index > 0 && { label: t('bots.editor.moveUp'), icon: ArrowUp, onPress: moveTo(index - 1) },
        index < others.length && {
          label: t('bots.editor.moveDown'),
          icon: ArrowDown,
          onPress: moveTo(index + 1),
        },
        {
          label: t('bots.editor.removeStep'),
          icon: Trash,
          destructive: true,
          onPress: () => onChange(others),
        },
      ]}
    />
  );
}

export function StepList({ nodes, onChange }: StepListProps): ReactNode {
  const fields = useCustomFields();
  const hasDepartments = useDepartments().length > 0;
  const hasSettings = (type: StepType): boolean => type !== 'handoff' || hasDepartments;
  const [adding, setAdding] = useState(false);
  const [editing, setEditing] = useState<FlowNode | null>(null);
  const [menuFor, setMenuFor] = useState<FlowNode | null>(null);

  function put(node: FlowNode): void {
    const isNew = !nodes.some(({ id }) => id === node.id);
    onChange(isNew ? [...nodes, node] : nodes.map((other) => (other.id === node.id ? node : other)));
  }
  function add(type: StepType): void {
    if (hasSettings(type)) setEditing(blankStep(type));
    else put(blankStep(type));
  }

  return (
    <Card flush title={t('bots.editor.steps')}>
      {nodes.map((node, index) => {
        const branches = stepBranches(nodes, node).join('\n');
        return (
          <Fragment key={node.id}>
            <Divider />
            <ListRow
              testID="flow-step"
              icon={STEP_ICONS[node.type]}
              title={stepTitle(node, index)}
              subtitle={stepSummary(node, fields)}
              onPress={hasSettings(node.type) ? () => setEditing(node) : undefined}
              actions={
                <IconButton
                  icon={Ellipsis}
                  color="muted"
                  label={t('bots.editor.stepMenu', { number: index + 1 })}
                  onPress={() => setMenuFor(node)}
                />
              }
            >
              {branches !== '' && (
                <Text variant="small" weight={500} color="accent">
                  {branches}
                </Text>
              )}
            </ListRow>
          </Fragment>
        );
      })}
      <YStack padding={SPACE.large} paddingTop={SPACE.small}>
        <Button kind="tinted" icon={Plus} label={t('bots.editor.addStep')} onPress={() => setAdding(true)} />
      </YStack>
      <ActionSheet
        open={adding}
        title={t('bots.editor.addStep')}
        onClose={() => setAdding(false)}
        actions={STEP_TYPES.map((type) => ({
          label: t(`bots.types.${type}.name`),
          hint: t(`bots.types.${type}.hint`),
          icon: STEP_ICONS[type],
          onPress: () => add(type),
        }))}
      />
      {editing && <StepSheet node={editing} nodes={nodes} onDone={put} onClose={() => setEditing(null)} />}
      {menuFor && (
        <StepMenu nodes={nodes} node={menuFor} onChange={onChange} onClose={() => setMenuFor(null)} />
      )}
    </Card>
  );
}

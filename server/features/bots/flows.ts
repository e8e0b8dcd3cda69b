// Saving and deleting flows, so that no chat is left in one that cannot serve it.
import {
  type BotFlow,
  departmentOf,
  FLOW_LIMITS,
  type FlowNode,
  readCustomValue,
  writeCustomValue,
} from '@team-inbox/contract';
import { sql } from '../../core/database/reader';
import { conflict, invalid } from '../../core/errors';
import { newId } from '../../core/ids';
import type { Write } from '../../core/writes/write';
import { loadCustomFields } from '../contacts/customFields';
import { releaseChats } from './release';
import { botFlows } from './tables';

type FlowFields = Pick<BotFlow, 'name' | 'trigger' | 'nodes' | 'active'>;

/** Returns the nodes with each condition's value in the form that its field is stored in. */
async function checkedAgainstFields(write: Write, nodes: FlowNode[]): Promise<FlowNode[]> {
  const fields = await loadCustomFields(write);
  return nodes.map((node, index) => {
    // A department that has been deleted must not stop its flow from being saved.
    if (node.type === 'handoff' && node.department_id) {
      return {
        ...node,
        department_id: departmentOf(node.department_id, write.workspace.routing)?.id ?? null,
      };
    }
    if (node.type !== 'question' && node.type !== 'condition') return node;
    const field = fields.find(({ key }) => key === node.field);
    if (!field)
      throw invalid(
        `Step ${index + 1} uses the custom field “${node.field}”, which does not exist.`,
        'nodes',
      );
    if (node.type === 'question' || node.operator === 'is_set' || node.operator === 'contains') return node;
    const read = readCustomValue(field, node.value);
    if ('problem' in read)
      throw invalid(`Step ${index + 1}, value for ${field.label}: ${read.problem}`, 'nodes');
    return { ...node, value: writeCustomValue(read.value) };
  });
}

function rememberTrigger(write: Write, { id, trigger }: BotFlow, active: boolean): void {
  const others = write.workspace.flow_triggers.filter((other) => other.id !== id);
  const all = active && trigger.type !== 'manual' ? [...others, { id, trigger }] : others;
  write.updateWorkspace({ flow_triggers: all.sort((a, b) => (a.id < b.id ? -1 : 1)) });
}

export async function createFlow(write: Write, fields: FlowFields): Promise<BotFlow> {
  const workspace_id = write.workspace.id;
  const existing = await write.query(sql`select 1 from bot_flows where workspace_id = ${workspace_id}`);
  if (existing.length >= FLOW_LIMITS.flows)
    throw invalid(`A workspace has at most ${FLOW_LIMITS.flows} flows.`);
  const nodes = await checkedAgainstFields(write, fields.nodes);
  const flow = write.insert(botFlows, { id: newId(), seq: 0, workspace_id, ...fields, nodes });
  rememberTrigger(write, flow, flow.active);
  return flow;
}

export async function updateFlow(
  write: Write,
  flow: BotFlow,
  { expected_seq = flow.seq, ...patch }: Partial<FlowFields> & { expected_seq?: number },
): Promise<BotFlow> {
  if (expected_seq !== flow.seq)
    throw conflict('flow_changed', 'Someone has changed this flow since you opened it.');
  const nodes = patch.nodes && (await checkedAgainstFields(write, patch.nodes));
  write.update(botFlows, flow, { ...patch, nodes });
  rememberTrigger(write, flow, flow.active);
  await releaseChats(write, flow);
  return flow;
}

export async function deleteFlow(write: Write, flow: BotFlow): Promise<void> {
  write.delete(botFlows, flow);
  rememberTrigger(write, flow, false);
  await releaseChats(write, flow);
}

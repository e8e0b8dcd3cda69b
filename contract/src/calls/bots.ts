// Bot flows, and starting and stopping one in a chat.
import { z } from 'zod';
import { byId, idField, nameField, pageOf, pageQuery, repeatable } from '../fields';
import { BotFlow, FLOW_LIMITS, FlowNode, FlowTrigger } from '../records/bots';
import { Conversation } from '../records/conversations';
import { flowProblem } from '../rules/flows';
import { isCurrency } from '../rules/money';
import type { Call } from './call';
import { deleteCall, readCall } from './crud';

/** A step as it may be saved. One that is stored already stays readable whatever its currency. */
export const flowNodeField = FlowNode.refine(
  (node) => node.type !== 'payment_link' || isCurrency(node.currency),
  {
    path: ['currency'],
    error: 'No currency has this code. Use one such as EUR, USD or JPY',
  },
);

const nodesField = z
  .array(flowNodeField)
  .min(1, 'Add at least one step')
  .max(FLOW_LIMITS.nodes, `A flow has at most ${FLOW_LIMITS.nodes} steps`)
  .transform((given, context) => {
    const nodes = given.map((node, index) => ({ ...node, id: node.id || `step${index + 1}` }));
    const problem = flowProblem(nodes);
    if (problem) context.addIssue(problem.message);
    return nodes;
  });

const flowFields = z.object({
  name: nameField,
  trigger: FlowTrigger,
  nodes: nodesField,
  active: z.boolean(),
});

export const botCalls = {
  listBotFlows: {
    method: 'GET',
    path: '/bot-flows',
    access: 'member',
    summary: 'Flows, oldest first',
    query: pageQuery,
    response: pageOf(BotFlow),
  },
  getBotFlow: readCall('/bot-flows/:id', 'member', 'One flow', BotFlow),
  createBotFlow: {
    method: 'POST',
    path: '/bot-flows',
    access: 'admin',
    summary: 'Create a flow. One that could loop forever or points nowhere is refused',
    body: flowFields.extend({
      ...repeatable,
      trigger: FlowTrigger.default({ type: 'manual' }),
      active: z.boolean().default(true),
    }),
    response: BotFlow,
  },
  updateBotFlow: {
    method: 'PATCH',
    path: '/bot-flows/:id',
    access: 'admin',
    summary:
      'Change a flow, unless its `seq` is no longer `expected_seq`. Chats that it can no longer serve go to the team',
    params: byId,
    body: flowFields.extend({ expected_seq: z.number() }).partial(),
    response: BotFlow,
  },
  deleteBotFlow: deleteCall(
    '/bot-flows/:id',
    'admin',
    'Delete a flow. Chats that are running it go to the team',
  ),
  runBotFlow: {
    method: 'POST',
    path: '/conversations/:id/bot',
    access: 'member',
    summary: 'Start a flow in the chat, whatever its trigger',
    params: byId,
    body: z.object({ flow_id: idField }),
    response: Conversation,
  },
  stopBotFlow: {
    method: 'DELETE',
    path: '/conversations/:id/bot',
    access: 'member',
    summary: "Stop the chat's flow",
    params: byId,
    response: Conversation,
  },
} as const satisfies Record<string, Call>;

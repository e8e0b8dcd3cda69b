// How a flow's steps lead to one another, and what makes a flow unfit to run.
import { END, type FlowNode } from '../records/bots';

interface FlowProblem {
  index: number;
  message: string;
}

/** The id that a target of `node` stands for. */
export function resolveTarget(nodes: readonly FlowNode[], node: FlowNode, target: string | null): string {
  return target ?? nodes[nodes.indexOf(node) + 1]?.id ?? END;
}

function targetsOf(node: FlowNode): (string | null)[] {
  switch (node.type) {
    case 'handoff':
      return [END];
    case 'buttons':
      return node.options.map((option) => option.next);
    case 'condition':
      return [node.next, node.otherwise];
    case 'payment_link':
      return [node.next, node.otherwise ?? END];
    default:
      return [node.next];
  }
}

/** A payment does not count, since it expires with no word from the customer. */
function waitsForCustomer(node: FlowNode): boolean {
  if (node.type === 'ai_answer') return node.text !== '';
  return node.type === 'question' || node.type === 'buttons' || node.type === 'book_slot';
}

export function flowProblem(nodes: readonly FlowNode[]): FlowProblem | null {
  const byId = new Map(nodes.map((node) => [node.id, node]));
  const leadsTo = new Map(
    nodes.map((node) => [node, targetsOf(node).map((target) => resolveTarget(nodes, node, target))]),
  );

  function reachedFrom(start: FlowNode, passes: (node: FlowNode) => boolean): Set<string> {
    const reached = new Set(passes(start) ? leadsTo.get(start) : []);
    for (const id of reached) {
      const node = byId.get(id);
      if (node && passes(node)) for (const next of leadsTo.get(node) ?? []) reached.add(next);
    }
    return reached;
  }

  const faults: [string, (node: FlowNode) => boolean][] = [
    [`needs an id of its own, other than “${END}”`, (node) => node.id === END || byId.get(node.id) !== node],
    [
      'points to a step that does not exist',
      (node) => (leadsTo.get(node) ?? []).some((id) => id !== END && !byId.has(id)),
    ],
    [
      'could repeat forever without waiting for the customer',
      (node) => reachedFrom(node, (other) => !waitsForCustomer(other)).has(node.id),
    ],
    [
      'is caught in a loop with no way to the end or a handoff',
      (node) => !reachedFrom(node, () => true).has(END),
    ],
  ];
  for (const [fault, isAtFault] of faults) {
    const index = nodes.findIndex(isAtFault);
    if (index >= 0) return { index, message: `Step ${index + 1} ${fault}.` };
  }
  return null;
}

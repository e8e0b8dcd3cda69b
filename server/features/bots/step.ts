// One step of a bot, with no I/O. Its actions always end in a pause, a finish or a handoff.
import {
  END,
  FLOW_LIMITS,
  type FlowNode,
  formatMoney,
  type NodeOf,
  readCustomValue,
  resolveTarget,
} from '@team-inbox/contract';
import { titlesFit } from '../../adapters/graph/choices';
import { checkoutLink } from '../../adapters/payments';
import { type Choice, chosenFrom, holds, type Reply } from './matching';
import { freeSlots, slotTitle } from './slots';
import type { BotAction, BotInput, Pause, Surroundings } from './stepTypes';

type Scene = Surroundings & { nodes: readonly FlowNode[] };

const HAND_OFF: BotAction[] = [{ type: 'hand_off' }];
const LATER: Choice = { id: 'later', title: 'Later times' };
/** Beyond this, some channel shows the choices as a numbered list. */
const BUTTON_CHARS = 20;

const WORDS = {
  choose: 'Please choose one of these.',
  taken: 'Sorry, that time is no longer free. Please choose another.',
  pay: 'Please use the link above to pay, or write again to reach our team.',
  earlier: 'That button belongs to an earlier message. Please answer the last question.',
  write: 'Please answer in writing.',
};

function say(text: string, choices: Choice[] = [], id?: string): BotAction {
  return { type: 'say', id, text, ...(choices.length > 0 && { choices }) };
}

function pauseAt(node: FlowNode, waiting: Partial<Pause>): BotAction {
  const pause = {
    node_id: node.id,
    node_type: node.type,
    choices: [],
    missed: false,
    ticket: null,
    ...waiting,
  };
  return { type: 'pause', pause };
}

/** Each question's buttons have ids of their own, so that a tap on an earlier one's answers nothing. */
function stamped(choices: Choice[], ticket: string | null): Choice[] {
  return choices.map(({ id, title }) => ({ id: ticket ? `${id}#${ticket.slice(-8)}` : id, title }));
}

function unstamped(choice: Choice | undefined): string {
  return choice?.id.replace(/#\w{8}$/, '') ?? '';
}

function ask({ ticket, isGroup }: Scene, node: FlowNode, text: string, offered: Choice[] = []): BotAction[] {
  const choices = stamped(offered, ticket);
  const numbered =
    isGroup || node.type === 'book_slot' || !titlesFit(choices, FLOW_LIMITS.choices, BUTTON_CHARS);
  return [say(text, choices, ticket), pauseAt(node, { choices, numbered, ticket })];
}

/** A second unusable answer hands off. */
function askAgain(pause: Pause, text: string): BotAction[] {
  return pause.missed
    ? HAND_OFF
    : [say(text, pause.choices), { type: 'pause', pause: { ...pause, missed: true } }];
}

function askAi(scene: Scene, node: FlowNode): BotAction[] {
  return [{ type: 'ask_ai', ticket: scene.ticket }, pauseAt(node, { ticket: scene.ticket })];
}

function asChoices(titles: readonly string[]): Choice[] {
  return titles.map((title) => ({ id: title, title }));
}

function offerSlots(scene: Scene, node: NodeOf<'book_slot'>, text: string, after?: number): BotAction[] {
  const choices: Choice[] = [];
  for (const slot of freeSlots(node, scene.booked, scene.now, after)) {
    if (choices.length === FLOW_LIMITS.choices) {
      choices.splice(-1, 1, LATER);
      break;
    }
    choices.push({ id: slot.starts_at, title: slotTitle(slot, node.time_zone) });
  }
  return choices.length > 0
    ? ask(scene, node, `${text}\n\nTimes are for ${node.time_zone}.`, choices)
    : HAND_OFF;
}

/** Ends because a saved flow has no loop without a pause in it. */
function follow(scene: Scene, from: FlowNode, target: string | null): BotAction[] {
  const id = resolveTarget(scene.nodes, from, target);
  if (id === END) return [{ type: 'finish' }];
  const node = scene.nodes.find((other) => other.id === id);
  return node ? enter(scene, node) : HAND_OFF;
}

function enter(scene: Scene, node: FlowNode): BotAction[] {
  switch (node.type) {
    case 'message':
      return [say(node.text), ...follow(scene, node, node.next)];
    case 'question': {
      const field = scene.fields.find(({ key }) => key === node.field);
      return field ? ask(scene, node, node.text, asChoices(field.options)) : HAND_OFF;
    }
    case 'buttons':
      return ask(scene, node, node.text, asChoices(node.options.map(({ title }) => title)));
    case 'condition': {
      const stored = Object.hasOwn(scene.custom, node.field) ? scene.custom[node.field] : undefined;
      return follow(scene, node, holds(node, stored) ? node.next : node.otherwise);
    }
    case 'ai_answer':
      return node.text ? ask(scene, node, node.text) : askAi(scene, node);
    case 'book_slot':
      return offerSlots(scene, node, node.text);
    case 'payment_link': {
      if (!scene.checkoutUrl) return HAND_OFF;
      const charge = { id: scene.ticket, amount_cents: node.amount_cents, currency: node.currency };
      return [
        { type: 'charge', charge },
        say(`${node.text}\n\n${formatMoney(charge)}\n${checkoutLink(scene.checkoutUrl, charge)}`),
        pauseAt(node, { ticket: charge.id }),
      ];
    }
    case 'handoff':
      return [{ type: 'hand_off', departmentId: node.department_id }];
  }
}

function saveAnswer(scene: Scene, node: NodeOf<'question'>, pause: Pause, reply: Reply): BotAction[] {
  const field = scene.fields.find(({ key }) => key === node.field);
  if (!field) return HAND_OFF;
  const typed = chosenFrom(pause, reply)?.title ?? reply.text;
  if (!typed) return askAgain(pause, WORDS.write);
  const read = readCustomValue(field, typed);
  if ('problem' in read) return askAgain(pause, field.type === 'select' ? WORDS.choose : `${read.problem}.`);
  const { value } = read;
  const custom = { ...scene.custom, [field.key]: value };
  return [{ type: 'save', key: field.key, value }, ...follow({ ...scene, custom }, node, node.next)];
}

function book(scene: Scene, node: NodeOf<'book_slot'>, pause: Pause, reply: Reply): BotAction[] {
  const choice = chosenFrom(pause, reply);
  if (!choice) return askAgain(pause, WORDS.choose);
  const chosen = unstamped(choice);
  if (chosen === LATER.id)
    return offerSlots(scene, node, node.text, Date.parse(unstamped(pause.choices.at(-2))));
  const [slot] = freeSlots(node, scene.booked, scene.now, Date.parse(chosen) - 1);
  if (slot?.starts_at !== chosen) return offerSlots(scene, node, WORDS.taken);
  return [
    { type: 'book', nodeId: node.id, slot, timeZone: node.time_zone },
    say(`Booked: ${slotTitle(slot, node.time_zone)} (${node.time_zone}), ${node.minutes} minutes.`),
    ...follow({ ...scene, booked: [...scene.booked, slot] }, node, node.next),
  ];
}

function hear(scene: Scene, node: FlowNode, pause: Pause, reply: Reply): BotAction[] {
  const isEarlierTap = reply.choiceId !== undefined && !chosenFrom(pause, reply);
  if (isEarlierTap && node.type !== 'payment_link') return askAgain(pause, WORDS.earlier);
  switch (node.type) {
    case 'question':
      return saveAnswer(scene, node, pause, reply);
    case 'buttons': {
      // The flow may have been edited since the buttons were sent.
      const title = chosenFrom(pause, reply)?.title;
      const option = node.options.find((other) => other.title === title);
      const choices = stamped(asChoices(node.options.map((other) => other.title)), pause.ticket);
      return option ? follow(scene, node, option.next) : askAgain({ ...pause, choices }, WORDS.choose);
    }
    case 'ai_answer':
      // While the AI is thinking too: the new call reads everything that the customer has added.
      return reply.text ? askAi(scene, node) : askAgain(pause, WORDS.write);
    case 'book_slot':
      return book(scene, node, pause, reply);
    case 'payment_link':
      return askAgain(pause, WORDS.pay);
    default:
      return HAND_OFF;
  }
}

/** Undefined when an edit has taken the node away. */
export function pausedNode(nodes: readonly FlowNode[], pause: Pause): FlowNode | undefined {
  return nodes.find(({ id, type }) => id === pause.node_id && type === pause.node_type);
}

export function step(
  nodes: readonly FlowNode[],
  pause: Pause | null,
  input: BotInput,
  surroundings: Surroundings,
): BotAction[] {
  const scene = { ...surroundings, nodes };
  if (input.type === 'start') return nodes[0] ? enter(scene, nodes[0]) : HAND_OFF;
  const node = pause && pausedNode(nodes, pause);
  if (!pause || !node) return HAND_OFF;
  if (input.type === 'reply') return hear(scene, node, pause, input);
  if (input.type === 'ai' && node.type === 'ai_answer' && input.answer !== null) {
    return [say(input.answer), ...follow(scene, node, node.next)];
  }
  if (input.type === 'payment' && node.type === 'payment_link' && (input.paid || node.otherwise !== null)) {
    return follow(scene, node, input.paid ? node.next : node.otherwise);
  }
  return HAND_OFF;
}

// A bot flow: what starts it, and its steps in order.
import { z } from 'zod';
import { idField, recordBase, textField, timeOfDayField, timeZoneField } from '../fields';
import { LIMITS } from '../limits';
import { minuteOfDay } from '../rules/weeklySpans';
import { amountField, currencyField } from './payments';

export const FLOW_LIMITS = { flows: 200, nodes: 100, keywords: 20, choices: 10, faqChars: 20_000 } as const;

/** As a target, finishes the flow. */
export const END = 'end';

const keywordField = textField(60).regex(/[\p{L}\p{N}]/u, 'A keyword needs a letter or a digit');

export const FlowTrigger = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('keyword'),
    keywords: z.array(keywordField).min(1, 'Add a keyword').max(FLOW_LIMITS.keywords),
  }),
  z.object({ type: z.literal('first_message') }),
  z.object({ type: z.literal('manual') }),
]);
export type FlowTrigger = z.infer<typeof FlowTrigger>;

const nodeId = z.string().trim().max(40);
/** A node's id or `END`. Null means the node below, or the end after the last. */
const target = nodeId.nullable().default(null);
/** The most that the provider allows above buttons. */
const text = textField(LIMITS.captionChars);
const fieldKey = z.string().min(1, 'Choose a field').max(60);
const node = z.object({ id: nodeId.default(''), next: target });

export const ConditionOperator = z.enum(['equals', 'contains', 'greater_than', 'less_than', 'is_set']);
export type ConditionOperator = z.infer<typeof ConditionOperator>;

export const FlowNode = z.discriminatedUnion('type', [
  node.extend({ type: z.literal('message'), text }),
  node.extend({ type: z.literal('question'), text, field: fieldKey }),
  node.omit({ next: true }).extend({
    type: z.literal('buttons'),
    text,
    options: z
      .array(z.object({ title: textField(24), next: target }))
      .min(1, 'Add a button')
      .max(FLOW_LIMITS.choices)
      .refine(
        (options) => new Set(options.map(({ title }) => title.toLowerCase())).size === options.length,
        'Give each button different words',
      ),
  }),
  node
    .extend({
      type: z.literal('condition'),
      field: fieldKey,
      operator: ConditionOperator.default('equals'),
      value: z.string().trim().max(200).default(''),
      otherwise: target,
    })
    .refine(({ operator, value }) => operator === 'is_set' || value !== '', {
      path: ['value'],
      error: 'Give a value to compare with',
    }),
  node.extend({
    type: z.literal('ai_answer'),
    /** Asks for the question. When empty, the customer's last message is the question. */
    text: z.string().trim().max(LIMITS.captionChars).default(''),
    faq: textField(FLOW_LIMITS.faqChars),
  }),
  node
    .extend({
      type: z.literal('book_slot'),
      text: textField(900),
      time_zone: timeZoneField,
      /** 0 is Sunday. */
      days: z.array(z.number().int().min(0).max(6)).min(1, 'Choose a day').max(7).default([1, 2, 3, 4, 5]),
      from: timeOfDayField.default('09:00'),
      to: timeOfDayField.default('17:00'),
      minutes: z.number().int().min(5).max(480).default(30),
    })
    .refine(({ from, to, minutes }) => minuteOfDay(from) + minutes <= minuteOfDay(to), {
      path: ['to'],
      error: 'These hours leave no room for one slot',
    }),
  node.extend({
    type: z.literal('payment_link'),
    text,
    amount_cents: amountField,
    currency: currencyField,
    /** After a failure or expiry. Here null hands off. */
    otherwise: target,
  }),
  node.omit({ next: true }).extend({ type: z.literal('handoff'), department_id: idField.nullish() }),
]);
export type FlowNode = z.infer<typeof FlowNode>;
export type NodeOf<Type extends FlowNode['type']> = Extract<FlowNode, { type: Type }>;

export const BotFlow = recordBase.extend({
  workspace_id: z.string(),
  name: z.string(),
  trigger: FlowTrigger,
  nodes: z.array(FlowNode),
  active: z.boolean(),
});
export type BotFlow = z.infer<typeof BotFlow>;

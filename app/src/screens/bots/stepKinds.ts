// The eight kinds of step: their icons, how each starts out, and how each reads in the list.
import { type CustomField, END, type FlowNode, formatMoney } from '@team-inbox/contract';
import { format } from 'date-fns/format';
import { setDay } from 'date-fns/setDay';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Headset from 'lucide-react-native/icons/headset';
import List from 'lucide-react-native/icons/list';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Split from 'lucide-react-native/icons/split';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { Glyph } from '../../components/ui';
import { findDepartment } from '../../hooks/assignment/names';
import { t } from '../../locales';
import { deviceZone } from '../../utils/deviceZone';

export type StepType = FlowNode['type'];

export const STEP_ICONS: Record<StepType, Glyph> = {
  message: MessageSquare,
  question: TextCursorInput,
  buttons: List,
  condition: Split,
  ai_answer: Sparkles,
  book_slot: CalendarClock,
  payment_link: CreditCard,
  handoff: Headset,
};
export const STEP_TYPES = Object.keys(STEP_ICONS) as StepType[];

export const WEEK = [1, 2, 3, 4, 5, 6, 0];
export const dayName = (day: number): string => format(setDay(Date.now(), day), 'EEE');

export function blankStep(type: StepType): FlowNode {
  // Never an id that a removed step had, which targets and running chats may still name.
  const id = `${type}-${Date.now().toString(36)}`;
  const common = { id, text: '', next: null };
  switch (type) {
    case 'message':
      return { ...common, type };
    case 'question':
      return { ...common, type, field: '' };
    case 'buttons':
      return { id, type, text: '', options: [{ title: '', next: null }] };
    case 'condition':
      return { id, type, field: '', operator: 'equals', value: '', next: null, otherwise: END };
    case 'ai_answer':
      return { ...common, type, faq: '' };
    case 'book_slot': {
      const time_zone = deviceZone();
      return { ...common, type, time_zone, days: [1, 2, 3, 4, 5], from: '09:00', to: '17:00', minutes: 30 };
    }
    case 'payment_link':
      return { ...common, type, amount_cents: 0, currency: '', otherwise: null };
    case 'handoff':
      return { id, type };
  }
}

export function stepTitle(node: FlowNode, index: number): string {
  return t('bots.editor.numbered', { number: index + 1, name: t(`bots.types.${node.type}.name`) });
}

export function stepSummary(node: FlowNode, fields: readonly CustomField[]): string {
  switch (node.type) {
    case 'condition': {
      const label = fields.find(({ key }) => key === node.field)?.label ?? node.field;
      return `${label} ${t(`bots.step.operators.${node.operator}`)} ${node.operator === 'is_set' ? '' : node.value}`;
    }
    case 'book_slot': {
      const days = WEEK.filter((day) => node.days.includes(day)).map(dayName);
      return t('bots.step.hours', {
        days: days.join(' '),
        from: node.from,
        to: node.to,
        zone: node.time_zone,
      });
    }
    case 'payment_link':
      return `${formatMoney(node)} · ${node.text}`;
    case 'ai_answer':
      return node.text || t('bots.types.ai_answer.hint');
    case 'handoff': {
      const name = findDepartment(node.department_id)?.name;
      return name ? t('departments.botSummary', { name }) : t('bots.types.handoff.hint');
    }
    default:
      return node.text;
  }
}

/** `unset` is what null stands for. */
function targetName(
  nodes: readonly FlowNode[],
  target: string | null,
  unset: string = t('bots.target.next'),
): string {
  if (target === null) return unset;
  if (target === END) return t('bots.target.end');
  const node = nodes.find(({ id }) => id === target);
  return node ? stepTitle(node, nodes.indexOf(node)) : t('bots.target.missing');
}

/** Where a step leads, unless that is simply on to the next. */
export function stepBranches(nodes: readonly FlowNode[], node: FlowNode): string[] {
  const line = (label: string, target: string | null, unset?: string): string =>
    t('bots.target.line', { label, target: targetName(nodes, target, unset) });
  switch (node.type) {
    case 'handoff':
      return [];
    case 'buttons':
      return node.options.map(({ title, next }) => line(title, next));
    case 'condition':
      return [line(t('bots.target.yes'), node.next), line(t('bots.target.no'), node.otherwise)];
    case 'payment_link':
      return [
        line(t('bots.target.paid'), node.next),
        line(t('bots.target.unpaid'), node.otherwise, t('bots.target.handoff')),
      ];
    default:
      return node.next === null ? [] : [line(t('bots.target.after'), node.next)];
  }
}

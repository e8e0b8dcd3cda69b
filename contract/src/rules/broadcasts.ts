// A broadcast's values and rates.
import type { Broadcast, BroadcastCounts } from '../records/broadcasts';
import { type TemplateContent, templateSlots } from './templates';

/** In a value, this stands for each recipient's name. */
export const NAME_PLACEHOLDER = '{{name}}';
const NAME_AS_TYPED = /\{\{\s*name\s*\}\}/gi;

export const DEFAULT_NAME_FALLBACK = 'customer';

/** Whether someone can be greeted by it: it has a letter, and holds no phone number. */
export function isPersonalName(name: string): boolean {
  return /\p{L}/u.test(name) && !/(\p{Nd}[\s().-]*){7}/u.test(name);
}

/** In the template's order, with '' for a missing one. A variable goes by its slot's key or its place from 1. */
export function broadcastValues(
  template: TemplateContent,
  vars: Broadcast['vars'],
  contactName?: string,
): string[] {
  const given = new Map(Object.entries(vars));
  return templateSlots(template).map(({ key }, index) => {
    const value = given.get(key) ?? given.get(String(index + 1)) ?? '';
    const filled = contactName === undefined ? value : value.replace(NAME_AS_TYPED, () => contactName);
    return filled.replace(/\s+/g, ' ').trim();
  });
}

/** Whether a value holds something like {{first_name}}, which would reach every customer as typed. */
export function hasUnknownPlaceholder(value: string): boolean {
  return /\{\{|\}\}|\{\s*name\s*\}/i.test(value.replace(NAME_AS_TYPED, ' '));
}

/** Whole percentages of the messages sent; null while none has been. */
export function broadcastRates({
  sent,
  delivered,
  read,
}: BroadcastCounts): { delivered: number; read: number } | null {
  if (sent === 0) return null;
  return { delivered: Math.round((100 * delivered) / sent), read: Math.round((100 * read) / sent) };
}

export function isUnstarted({ status, started_at }: Pick<Broadcast, 'status' | 'started_at'>): boolean {
  return started_at === null && status !== 'cancelled';
}

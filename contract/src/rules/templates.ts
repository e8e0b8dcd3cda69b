// A template's variables: {{1}}, {{2}} or {{first_name}}.
import type { Place } from '../records/messages';
import type { Template } from '../records/templates';

const VARIABLE = /\{\{\s*(\w+)\s*\}\}/g;

/** In the order that values are given: numbers ascending, names as they first appear. */
export function templateVariableNames(body: string): string[] {
  const names = [...new Set(Array.from(body.matchAll(VARIABLE), (match) => match[1] ?? ''))];
  return names.every((name) => /^\d+$/.test(name)) ? names.sort((a, b) => Number(a) - Number(b)) : names;
}

/** A variable with no value stays as written, for previews. */
export function fillTemplate(body: string, values: readonly string[]): string {
  const names = templateVariableNames(body);
  return body.replace(VARIABLE, (written, name: string) => values[names.indexOf(name)] || written);
}

/** The provider knows a variable only in lower case and without spaces inside its braces. */
export function tidyVariables(body: string): string {
  return body.replace(VARIABLE, (_, name: string) => `{{${name.toLowerCase()}}}`);
}

/** Braces around anything else, such as {{first name}}, would reach the customer as they are. */
export function hasStrayBraces(body: string): boolean {
  return /\{\{|\}\}/.test(body.replace(VARIABLE, ' '));
}

export type TemplateContent = Pick<Template, 'body' | 'parts'>;

const PLACE_FIELDS = ['name', 'address', 'latitude', 'longitude'] as const;
const MAX_DEGREES = new Map([
  ['latitude', 90],
  ['longitude', 180],
]);

/** One value that a send needs. `key` names it in a broadcast's `vars`. */
export type TemplateSlot = { key: string } & (
  | { part: 'body' | 'header'; name: string }
  | { part: 'place'; name: (typeof PLACE_FIELDS)[number] }
  | { part: 'url' | 'copy_code'; name: string; index: number }
);

/** In the order that values are given. A button's `name` is its label. */
export function templateSlots({ body, parts }: TemplateContent): TemplateSlot[] {
  const place = parts?.header?.format === 'location' ? PLACE_FIELDS : [];
  return [
    ...templateVariableNames(body).map((name): TemplateSlot => ({ key: name, part: 'body', name })),
    ...templateVariableNames(parts?.header?.text ?? '').map(
      (name): TemplateSlot => ({ key: `header:${name}`, part: 'header', name }),
    ),
    ...place.map((name): TemplateSlot => ({ key: `header:${name}`, part: 'place', name })),
    ...(parts?.buttons ?? []).flatMap(({ type, text }, index): TemplateSlot[] =>
      type === 'url' || type === 'copy_code'
        ? [{ key: `button:${index}`, part: type, name: text, index }]
        : [],
    ),
  ];
}

/** The kind of file that every send of it needs, if any. */
export function templateFileKind({ parts }: TemplateContent): 'image' | 'video' | 'document' | undefined {
  const format = parts?.header?.format;
  return format === 'text' || format === 'location' ? undefined : format;
}

function degreesOf(value: string): number {
  return Number(value.replace(',', '.').replace('−', '-').replace('°', ''));
}

export function isBadCoordinate({ part, name }: TemplateSlot, value: string): boolean {
  const max = part === 'place' && MAX_DEGREES.get(name);
  return max ? !(Math.abs(degreesOf(value)) <= max) : false;
}

export interface FilledParts {
  header?: string;
  place?: Place;
  footer?: string;
  /** `value` is the link that it opens or the code that it copies. */
  buttons?: { text: string; value?: string }[];
}

/** What the customer sees beside the body. */
export function fillParts(template: TemplateContent, values: readonly string[]): FilledParts {
  const keys = templateSlots(template).map((slot) => slot.key);
  const valueAt = (key: string): string => values[keys.indexOf(key)] ?? '';
  const { header, footer, buttons } = template.parts ?? {};
  const place = {
    name: valueAt('header:name'),
    address: valueAt('header:address'),
    latitude: degreesOf(valueAt('header:latitude')),
    longitude: degreesOf(valueAt('header:longitude')),
  };
  return {
    header:
      header?.text.replace(VARIABLE, (written, name) => valueAt(`header:${name}`) || written) || undefined,
    place: header?.format === 'location' ? place : undefined,
    footer,
    buttons: buttons?.map(({ text, url }, index) => {
      const value = valueAt(`button:${index}`);
      return { text, value: (url ? fillTemplate(url, [value]) : value) || undefined };
    }),
  };
}

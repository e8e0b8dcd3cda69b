// Fills in a template as it is sent. Its body, its header and each button must get exactly their values.
import { z } from 'zod';
import { Refusal } from './refusal';
import { templatesOf, VARIABLE, variablesOf } from './templates';
import type { Account, Shown, StoredTemplate } from './types';
import type { World } from './world';

const parameter = z.looseObject({
  type: z.string(),
  text: z.string().default(''),
  parameter_name: z.string().optional(),
});
type Parameter = z.infer<typeof parameter>;

const sentTemplate = z.object({
  name: z.string(),
  language: z.object({ code: z.string() }),
  components: z
    .array(
      z.object({
        type: z.enum(['header', 'body', 'button']),
        sub_type: z.string().optional(),
        index: z.coerce.number().optional(),
        parameters: z.array(parameter),
      }),
    )
    .default([]),
});
const storedButtons = z
  .array(z.object({ type: z.string(), text: z.string().default('Copy code'), url: z.string().default('') }))
  .default([]);
const place = z.object({
  latitude: z.number(),
  longitude: z.number(),
  name: z.string(),
  address: z.string(),
});

function fill(text: string, parameters: Parameter[]): string {
  const values = new Map(
    parameters.map((value, index) => [value.parameter_name ?? `${index + 1}`, value.text]),
  );
  const names = variablesOf(text);
  if (parameters.length !== names.length || !names.every((name) => values.has(name)))
    throw new Refusal(132000, 'Number of parameters does not match');
  if (parameters.some((value) => /^$|[\n\t]| {5}/.test(value.text)))
    throw new Refusal(132018, 'Invalid parameter');
  return text.replace(VARIABLE, (_written, name: string) => values.get(name) ?? '');
}

function only(type: string, [given, ...others]: Parameter[]): unknown {
  if (given?.type !== type || others.length > 0) throw new Refusal(132012, `Expected one ${type} parameter`);
  return given[type];
}

function shownHeader(
  world: World,
  header: StoredTemplate['components'][number] | undefined,
  parameters: Parameter[],
): Pick<Shown, 'body' | 'media'> {
  const format = String(header?.format ?? 'TEXT').toLowerCase();
  if (format === 'text') return { body: fill(header?.text ?? '', parameters) };
  if (format === 'location') return { body: Object.values(place.parse(only(format, parameters))).join(', ') };
  const media = world.store.media.get(z.object({ id: z.string() }).parse(only(format, parameters)).id);
  if (!media) throw new Refusal(131053, 'No uploaded media has this id');
  return { body: '', media };
}

export function renderTemplate(world: World, account: Account, part: unknown): Shown {
  const sent = sentTemplate.parse(part);
  const template = templatesOf(world, account.ownerId).find(
    ({ name, language }) => name === sent.name && language === sent.language.code,
  );
  if (template?.status === 'PAUSED') throw new Refusal(132015, 'Template is paused');
  if (template?.status === 'DISABLED') throw new Refusal(132016, 'Template is disabled');
  if (template?.status !== 'APPROVED') throw new Refusal(132001, 'Template does not exist in that language');
  const [header, body, footer, buttonRow] = ['HEADER', 'BODY', 'FOOTER', 'BUTTONS'].map((wanted) =>
    template.components.find(({ type }) => type === wanted),
  );
  const given = (type: string, index?: number): Parameter[] =>
    sent.components.find((one) => (one.sub_type ?? one.type) === type && one.index === index)?.parameters ??
    [];

  const buttons = storedButtons.parse(buttonRow?.buttons).map(({ type, text, url }, index) => {
    const parameters = given(type.toLowerCase(), index);
    const value = type === 'COPY_CODE' ? only('coupon_code', parameters) : fill(url, parameters);
    return `[${text}] ${value}`.trim();
  });
  const top = shownHeader(world, header, given('header'));
  const lines = [top.body, fill(body?.text ?? '', given('body')), footer?.text, ...buttons];
  return { kind: 'template', body: lines.filter(Boolean).join('\n'), media: top.media };
}

// A template's header, footer and buttons, from Meta's components.
import { TemplateParts, templateVariableNames } from '@team-inbox/contract';
import { type Fields, itemsOf, textOf } from '../graph/loose';
import { wordsOf } from '../graph/notices';

type Button = TemplateParts['buttons'][number];

const HeaderFormat = TemplateParts.shape.header.unwrap().shape.format;
const COMPONENT_TYPES: unknown[] = ['HEADER', 'BODY', 'FOOTER', 'BUTTONS'];
const BUTTON_TYPES = new Map<unknown, Button['type']>([
  ['QUICK_REPLY', 'fixed'],
  ['PHONE_NUMBER', 'fixed'],
  ['URL', 'url'],
  ['COPY_CODE', 'copy_code'],
  ['OTP', 'one_time_code'],
]);

/** Meta lists an authentication template's button as a link. */
function buttonOf(button: Fields, isAuthentication: boolean): Button {
  const type = isAuthentication ? 'one_time_code' : (BUTTON_TYPES.get(button.type) ?? 'fixed');
  const text = textOf(button.text) || 'Copy code';
  if (type !== 'url') return { type, text };
  const url = textOf(button.url);
  return { type: templateVariableNames(url).length > 0 ? 'url' : 'fixed', text, url };
}

export function partsOf(components: Fields[], isAuthentication: boolean): TemplateParts | null {
  if (components.every(({ type }) => type === 'BODY')) return null;
  const [header, , footer, buttonRow] = COMPONENT_TYPES.map((wanted) =>
    components.find(({ type }) => type === wanted),
  );
  const buttons = itemsOf(buttonRow?.buttons);
  const format = HeaderFormat.safeParse(wordsOf(header?.format)).data;
  const [unsupported] = [
    ...components.filter(({ type }) => !COMPONENT_TYPES.includes(type)).map(({ type }) => wordsOf(type)),
    ...(header && !format ? [`${wordsOf(header.format)} header`] : []),
    ...buttons.filter(({ type }) => !BUTTON_TYPES.has(type)).map(({ type }) => `${wordsOf(type)} button`),
  ];
  return {
    ...(format && { header: { format, text: textOf(header?.text) } }),
    ...(footer && { footer: textOf(footer.text) }),
    buttons: buttons.map((button) => buttonOf(button, isAuthentication)),
    ...(unsupported && { unsupported }),
  };
}

import { isRightToLeft, passagesOf, spansOf } from './spans';

const drawn = (text, options = {}) =>
  spansOf(text, { styled: true, ...options })
    .map(({ text: part, marks, href }) =>
      marks.length || href ? `[${[...marks, href ?? []].flat()}|${part}]` : part,
    )
    .join('');

test.each([
  ['*a* _b_ ~c~ `d`', '[bold|a] [italic|b] [struck|c] [code|d]'],
  ['*bold _and_*!', '[bold|bold ][bold,italic|and]!'],
  ['```*a*\nb```', '[code|*a*\nb]'],
  ['snake_case_name, 2*3*4, * a *, **, *a\nb*', 'snake_case_name, 2*3*4, * a *, **, *a\nb*'],
  ['see example.com/_a_/b.', 'see [https://example.com/_a_/b|example.com/_a_/b].'],
  ['*example.com*', '[bold,https://example.com|example.com]'],
  ['*https://example.com/pay*', '[bold,https://example.com/pay|https://example.com/pay]'],
  ['javascript:alert(1) file:///etc/hosts', 'javascript:alert(1) file:///etc/hosts'],
])('%j', (text, expected) => expect(drawn(text)).toBe(expected));

test('other channels keep their asterisks, and the longest mention wins', () => {
  expect(drawn('*a*', { styled: false })).toBe('*a*');
  expect(drawn('Hi @Ana Li', { mentions: ['@Ana', '@Ana Li'] })).toBe('Hi [mention|@Ana Li]');
});

test('direction follows the first letter', () => {
  expect(['12 שלום', 'مرحبا ok', 'ok مرحبا', '123'].map(isRightToLeft)).toEqual([true, true, false, false]);
});

test.each([
  ['“https://example.com/menu”', 'https://example.com/menu'],
  ['https://example.com/menu…', 'https://example.com/menu'],
  ['https://example.com/menu؟', 'https://example.com/menu'],
  ['请看https://example.com/menu。谢谢', 'https://example.com/menu'],
  ['🎂 https://example.com/menu🙏', 'https://example.com/menu'],
  ['https://example.com/menú_(2020–2030)', 'https://example.com/menú_(2020–2030)'],
  ['my_file is at https://example.com/a_', 'https://example.com/a_'],
  ['_see https://example.com/a_', 'https://example.com/a'],
])('the link in %s is %s', (text, link) => {
  expect(spansOf(text, { styled: true }).filter(({ href }) => href)).toMatchObject([
    { text: link, href: link },
  ]);
});

test('each line has its own direction, and one without letters keeps the last', () => {
  const text = 'مرحبا\n12\nOrder *12* is ready.';
  const passages = passagesOf(text, spansOf(text, { styled: true }));
  expect(passages.map(({ rightToLeft, spans }) => [rightToLeft, ...spans.map((span) => span.text)])).toEqual([
    [true, 'مرحبا\n12'],
    [false, 'Order ', '12', ' is ready.'],
  ]);
});

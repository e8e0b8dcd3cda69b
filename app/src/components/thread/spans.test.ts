import { isRightToLeft, spansOf } from './spans';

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

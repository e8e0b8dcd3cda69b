// Values that no caller should send, and a way to put them into JSON text.
import fc from 'fast-check';

export const UNSTORABLE = ['a\0b', '\ud83d', 'x\udc00y'];
const DEEP = '<deep>';
const OVERFLOW = '<overflow>';

export const ODD_VALUES = [
  ...UNSTORABLE,
  ...[
    '',
    ' ',
    "'; -- \\ %_ $1 $& {{1}} {a,b}",
    '& | ! :* ( <->',
    '\n\t"',
    '__proto__',
    'constructor',
    '😀'.repeat(20),
  ],
  ...['İﬃﷺ'.repeat(9), '\u0301', 'x'.repeat(100), 'é'.repeat(100_000)],
  ...['0000-01-01T00:00:00Z', '2999-12-31T23:59:59-23:59', '_00000000-0000-0000-0000-000000000000'],
  ...[undefined, null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53 - 1, 1e300, OVERFLOW],
  ...[[], [null], {}, { constructor: 1, toString: 1 }, { 'a\0': 1 }, DEEP],
];

/** `JSON.stringify` cannot write the last two itself. */
export const toJson = (value) =>
  JSON.stringify(value)
    ?.replaceAll(`"${DEEP}"`, `${'['.repeat(20_000)}${']'.repeat(20_000)}`)
    .replaceAll(`"${OVERFLOW}"`, '1e999');

export const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...UNSTORABLE, ...'\\\'"&|!:*%_\n\t a1\u202e\u0301😀') }),
);
export const oddValue = fc.oneof(fc.constantFrom(...ODD_VALUES), oddText, fc.jsonValue({ maxDepth: 3 }));

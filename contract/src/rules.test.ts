import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advanceDelivery, DAY, fillTemplate, isWindowOpen, phoneField, tagsField } from '.';

test('in any order of statuses, a message ends at the furthest one reported', () => {
  const order = ['sent', 'delivered', 'read'];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...order), { minLength: 1 }), (reports) => {
      const { status } = reports.reduce(advanceDelivery, { status: 'queued', reached: 'queued' });
      expect(status).toBe(order.findLast((step) => reports.includes(step)));
    }),
    { seed: 1 },
  );
});

test('the window closes at exactly 24 hours', () => {
  const wrote = '2027-01-05T12:00:00.000Z';
  expect([DAY - 1, DAY].map((later) => isWindowOpen(wrote, Date.parse(wrote) + later))).toEqual([
    true,
    false,
  ]);
  expect(isWindowOpen(null, Date.parse(wrote))).toBe(false);
});

test.each([
  '+44 7700 900123',
  '0044 (0)7700-900.123',
  '\u202a+44\u00a07700\u2011900123\u202c',
  '＋４４７７００９００１２３',
])('the phone %s is cleaned', (typed) => expect(phoneField.parse(typed)).toBe('+447700900123'));

test('a phone without a country code asks for it', () => {
  expect(phoneField.safeParse('07700 900123').error.issues[0].message).toContain('country code');
});

test('tags are trimmed, lowercased and kept once', () => {
  expect(tagsField.parse([' VIP', 'vip ', 'Cafe\u0301', 'café'])).toEqual(['vip', 'café']);
});

test('a template value stays text, even one that looks like a variable', () => {
  expect(fillTemplate('{{2}} for {{1}}', ['$& {{2}}', 'Tea'])).toBe('Tea for $& {{2}}');
});

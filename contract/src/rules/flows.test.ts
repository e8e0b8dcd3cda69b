import { expect, test } from 'vitest';
import { api, decimalAmount, parseAmount } from '..';

const problemOf = (nodes) =>
  api.createBotFlow.body.safeParse({ name: 'Flow', nodes }).error?.issues[0].message;
const say = (more = {}) => ({ type: 'message', text: 'Hi', ...more });
const ask = (...targets) => ({
  type: 'buttons',
  text: 'Which?',
  options: targets.map((next, index) => ({ title: `Choice ${index}`, next })),
});

test.each([
  [[], /at least one step/],
  [[say(), say({ next: 'gone' })], /Step 2 points to a step that does not exist/],
  [[say({ id: 'a' }), say({ id: 'a' })], /id of its own/],
  [[say(), say({ next: 'step1' })], /Step 1 could repeat forever/],
  [[{ type: 'condition', field: 'age', operator: 'is_set', next: 'step1' }], /could repeat forever/],
  [[{ type: 'ai_answer', faq: 'Yes.', next: 'step1' }], /could repeat forever/],
  [
    [{ type: 'payment_link', text: 'Pay', amount_cents: 1, currency: 'eur', otherwise: 'step1' }],
    /repeat forever/,
  ],
  [[ask(null), say({ next: 'step1' })], /no way to the end/],
  [[{ type: 'book_slot', text: 'When?', time_zone: 'Mars/Olympus' }], /time zone/],
  [[{ type: 'book_slot', text: 'When?', time_zone: 'UTC', to: '09:10' }], /no room/],
])('an unfit flow is refused: %j', (nodes, problem) => {
  expect(problemOf(nodes)).toMatch(problem);
});

test('a menu may lead back to itself when it has a way out', () => {
  expect(problemOf([ask(null, 'end'), say({ next: 'step1' })])).toBeUndefined();
});

test.each([
  ['12.5', 'EUR', 1250, '12.50'],
  ['1 200,05', 'EUR', 120_005, '1200.05'],
  ['1500', 'JPY', 1500, '1500'],
  ['1.5', 'KWD', 1500, '1.500'],
])('%s %s is read exactly', (typed, currency, cents, shown) => {
  expect(parseAmount(typed, currency)).toBe(cents);
  expect(decimalAmount(cents, currency)).toBe(shown);
});

test.each([
  ['1,000', 'EUR'],
  ['1.5', 'JPY'],
  ['-3', 'EUR'],
  ['', 'EUR'],
])('“%s” %s is not an amount', (typed, currency) => {
  expect(parseAmount(typed, currency)).toBeNull();
});

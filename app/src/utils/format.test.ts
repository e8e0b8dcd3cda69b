import { formatAgo, formatCount, formatDay, formatDuration } from './format';

test.each([
  [-5, '0 s'],
  [59_999, '59 s'],
  [60_000, '1 min'],
  [3_600_000, '1 h'],
  [11_100_000, '3 h 5 min'],
  [50 * 3_600_000, '2 d'],
])('%d ms reads "%s"', (ms, text) => {
  expect(formatDuration(ms)).toBe(text);
});

test('days turn at midnight, not after 24 hours', () => {
  const now = new Date(2030, 5, 15, 0, 5);
  expect(formatDay(new Date(2030, 5, 14, 23, 55), now)).toBe('Yesterday');
  expect(formatDay(new Date(2030, 5, 15, 23, 55), now)).toBe('Today');
  expect(formatDay(new Date(2030, 0, 2), now)).not.toContain('2030');
  expect(formatDay(new Date(2029, 11, 31), now)).toContain('2029');
});

test('a time slightly ahead of this device’s clock is "just now"', () => {
  expect(formatAgo(5000, 0)).toBe('just now');
});

test('a count at the server’s cap is not shown as exact', () => {
  expect([999, 1000].map(formatCount)).toEqual(['999', '999+']);
});

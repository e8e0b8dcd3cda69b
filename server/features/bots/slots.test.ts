import { expect, test } from 'vitest';
import { freeSlots } from './slots';

const hours = { time_zone: 'America/New_York', days: [0, 6], from: '09:00', to: '10:30', minutes: 45 };
const starts = (now, booked = []) =>
  [...freeSlots(hours, booked, Date.parse(now))].slice(0, 4).map(({ starts_at }) => starts_at.slice(5, 16));

test('slots keep to local hours when the clocks change', () => {
  expect(starts('2030-03-08T12:00:00Z')).toEqual([
    '03-09T14:00',
    '03-09T14:45',
    '03-10T13:00',
    '03-10T13:45',
  ]);
});

test('past slots, and ones that overlap a booking of any length, are not offered', () => {
  const booked = [{ starts_at: '2030-03-10T13:30:00.000Z', ends_at: '2030-03-10T13:45:00.000Z' }];
  expect(starts('2030-03-09T14:00:00Z', booked)).toEqual([
    '03-09T14:45',
    '03-10T13:45',
    '03-16T13:00',
    '03-16T13:45',
  ]);
});

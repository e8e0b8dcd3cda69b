// Which times are offered, by the hour and the opening hours.
import { DEFAULT_ROUTING } from '@team-inbox/contract';
import { snoozeTimes } from './snoozeTimes';

const at = (local) => new Date(`2030-01-${local}`).getTime();
const offered = (hours, now) =>
  Object.fromEntries(snoozeTimes(hours, at(now)).map((time) => [time.name, time.at]));

const DAY = [
  ['08:00', '12:00'],
  ['13:00', '17:00'],
];
const OFFICE = {
  ...DEFAULT_ROUTING.hours,
  time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  week: { mon: DAY, tue: DAY, wed: DAY, thu: DAY, fri: DAY, sat: [], sun: [] },
  closed_dates: ['2030-01-14'],
};

test('with no opening hours, a Friday morning offers no opening', () => {
  expect(offered(DEFAULT_ROUTING.hours, '11T10:00')).toEqual({
    inAnHour: at('11T11:00'),
    afternoon: at('11T15:00'),
    tomorrow: at('12T09:00'),
    nextWeek: at('14T09:00'),
  });
});

test('late on a Thursday the afternoon is gone, and next week passes over a closed Monday', () => {
  expect(offered(OFFICE, '10T16:00')).toEqual({
    inAnHour: at('10T17:00'),
    opening: at('11T08:00'),
    nextWeek: at('15T08:00'),
  });
});

import { getCountries, getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import { expect, test } from 'vitest';
import { phoneWords } from './searchText';

test('in every country, a number is found as it is dialled at home', () => {
  const numbers = getCountries().flatMap((country) => getExampleNumber(country, examples) ?? []);
  const missed = numbers.filter(
    (phone) =>
      !phoneWords(phone.number).includes(phone.formatNational().replace(/\D/g, '').replace(/^0+/, '')),
  );
  expect(numbers.length).toBeGreaterThan(200);
  expect(missed.map(({ number }) => number)).toEqual([]);
});

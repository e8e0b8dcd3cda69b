import { expect, test } from 'vitest';
import { customValueOf, readCustomValue, writeCustomValue } from './customFields';

const read = (type, typed) => readCustomValue({ type, options: ['Café', 'Tea'] }, typed);

test.each([
  ['number', ' 3,5 ', 3.5],
  ['number', '-12', -12],
  ['number', '1 234', 1234],
  ['number', '1,234.50', 1234.5],
  ['number', '1.234,50', 1234.5],
  ['number', '1.234.567', 1234567],
  ['number', '0,125', 0.125],
  ['date', '2030-1-5', '2030-01-05'],
  ['date', '31.01.2030', '2030-01-31'],
  ['date', '1/31/2030', '2030-01-31'],
  ['date', '05/05/2030', '2030-05-05'],
  ['select', 'cafe', 'Café'],
  ['text', ' hello ', 'hello'],
])('a %s typed as "%s" is stored as %s', (type, typed, value) => {
  expect(read(type, typed)).toEqual({ value });
});

test.each([
  ['number', '1,000', /Write 1000 or 1$/],
  ['number', '1.000', /Write 1000 or 1$/],
  ['number', '-12.125', /Write -12125 or -12.1250$/],
  ['date', '0085-11-30', /year in full/],
  ['date', '11/31/1985', /real date/],
  ['number', '12 apples', /Enter a number/],
  ['number', '1234567890123456', /at most 15 digits/],
  ['date', '03/04/2030', /2030-04-03 or 2030-03-04/],
  ['date', '2030-02-30', /year-month-day/],
  ['date', '1/2/30', /year-month-day/],
  ['select', 'Milk', /Café, Tea/],
])('a %s typed as "%s" is refused', (type, typed, problem) => {
  expect(read(type, typed).problem).toMatch(problem);
});

test.each([1.125, -999.999, 0.125, 1125, 3.5])('the number %s is read back as it is written', (value) => {
  expect(read('number', writeCustomValue(value))).toEqual({ value });
});

test('a value left by a field of another type is not set', () => {
  const valueAs = (type, key = 'since') =>
    customValueOf({ custom: { since: 'last spring' } }, { key, type, options: ['Tea'] });
  expect(valueAs('text')).toBe('last spring');
  for (const type of ['date', 'number', 'select']) expect(valueAs(type)).toBeUndefined();
  expect(valueAs('text', 'constructor')).toBeUndefined();
});

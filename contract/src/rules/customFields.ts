// Reading what a person typed as a custom field's value.
import { z } from 'zod';
import type { Contact, CustomField } from '../records/contacts';
import { plainDigits } from './digits';

type CustomValue = { value: string | number } | { problem: string };

const CUSTOM_TEXT_CHARS = 1000;
const MAX_EXACT_DIGITS = 15;
const THOUSANDS_OR_DECIMALS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/** A stored value as it would be typed, so that reading it gives the same value. */
export function writeCustomValue(value: string | number): string {
  const text = String(value);
  return typeof value === 'number' && THOUSANDS_OR_DECIMALS.test(text) ? `${text}0` : text;
}

function readNumber(typed: string): CustomValue {
  const text = plainDigits(typed)
    .replace(/(?<=\d)[ '’](?=\d{3}\b)/g, '')
    .replace('−', '-');
  if (THOUSANDS_OR_DECIMALS.test(text)) {
    const decimal = writeCustomValue(Number(text.replace(',', '.')));
    return { problem: `“${typed}” can be read two ways. Write ${text.replace(/[.,]/, '')} or ${decimal}` };
  }
  let plain = text.replace(',', '.');
  if (/^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(text)) plain = text.replaceAll(',', '');
  else if (/^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d+|\.\d{3})$/.test(text))
    plain = text.replaceAll('.', '').replace(',', '.');
  if (!/^[+-]?\d*\.?\d+$/.test(plain)) return { problem: 'Enter a number, such as 42 or 3.5' };
  if (plain.replace(/\D/g, '').length > MAX_EXACT_DIGITS) {
    return { problem: `A number has at most ${MAX_EXACT_DIGITS} digits` };
  }
  return { value: Number(plain) };
}

function readDate(typed: string): CustomValue {
  const parts = /^(\d{1,4})[-./ ]+(\d{1,2})[-./ ]+(\d{1,4})$/.exec(plainDigits(typed)) ?? [];
  const [first = '', second = '', third = ''] = parts.slice(1).map((part) => part.padStart(2, '0'));
  const readings = [
    `${first}-${second}-${third}`,
    `${third}-${second}-${first}`,
    `${third}-${first}-${second}`,
  ];
  const [date, other] = new Set(readings.filter((reading) => z.iso.date().safeParse(reading).success));
  if (!date) return { problem: 'Enter a real date as year-month-day, such as 2030-01-31' };
  if (date.startsWith('0')) return { problem: 'Write the year in full, such as 1985' };
  return other ? { problem: `“${typed}” can be read two ways. Write ${date} or ${other}` } : { value: date };
}

function readOption(typed: string, options: readonly string[]): CustomValue {
  const value =
    options.find((option) => option === typed) ??
    options.find((option) => option.localeCompare(typed, 'en', { sensitivity: 'base' }) === 0);
  return value === undefined ? { problem: `Choose one of: ${options.join(', ')}` } : { value };
}

/** The value to store, or what is wrong in words fit for an agent or a customer. A date is stored as 2030-01-31. */
export function readCustomValue(
  field: Pick<CustomField, 'type' | 'options'>,
  given: string | number,
): CustomValue {
  const typed = String(given).trim();
  switch (field.type) {
    case 'number':
      return typeof given === 'number' ? { value: given } : readNumber(typed);
    case 'date':
      return readDate(typed);
    case 'select':
      return readOption(typed, field.options);
    case 'text':
      if (typed === '') return { problem: 'This cannot be empty' };
      return typed.length > CUSTOM_TEXT_CHARS
        ? { problem: `Use at most ${CUSTOM_TEXT_CHARS} characters` }
        : { value: typed };
  }
}

/** A cached contact may hold a value from an earlier field of the same key. One that does not fit is not set. */
export function customValueOf(
  { custom }: Pick<Contact, 'custom'>,
  field: Pick<CustomField, 'key' | 'type' | 'options'>,
): string | number | undefined {
  const stored = Object.hasOwn(custom, field.key) ? custom[field.key] : undefined;
  if (stored === undefined) return undefined;
  const read = readCustomValue(field, stored);
  return 'value' in read && read.value === stored ? stored : undefined;
}

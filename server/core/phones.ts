// The ways in which one phone number is written.
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { phoneKey } from './schema/derived';

/** People keep the trunk prefix after the country code, as in +44 020. In some countries that zero belongs. */
export function withoutTrunkPrefix(phone: string): string {
  const read = parsePhoneNumberFromString(phone);
  return read && phone.startsWith(`+${read.countryCallingCode}0`) ? read.number : phone;
}

/** With and without the extra digit of a Brazilian, Mexican or Argentine mobile: the reverse of `phoneKey`. */
export function phoneSpellings(phone: string): string[] {
  const short = phoneKey(phone);
  const long = short
    .replace(/^\+55(\d\d)([6-9]\d{7})$/, '+55$19$2')
    .replace(/^\+52(\d{10})$/, '+521$1')
    .replace(/^\+54(\d{10})$/, '+549$1');
  return long === short ? [short] : [short, long];
}

/** Everywhere else, a number is dialled at home as its last digits, after a zero or not. Parsing one is slow. */
const DIALLED_WITH_OTHER_DIGITS = /^\+(7|36|54|375|993)/;

/** As it is dialled within its country, where that adds digits, such as 8 916… in Russia or 011 15… in Argentina. */
export function nationalForms(phone: string): string[] {
  const read = DIALLED_WITH_OTHER_DIGITS.test(phone) && parsePhoneNumberFromString(phone);
  return read ? [read.formatNational()] : [];
}

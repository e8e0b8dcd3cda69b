// Words for search. PostgreSQL's own parser depends on the locale and misses non-Latin text.

import { plainDigits } from '@team-inbox/contract';
import { nationalForms, phoneSpellings, withoutTrunkPrefix } from './phones';

const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\u0640|[\ufe00-\ufe0f]/g;
const BEYOND_ASCII = /\P{ASCII}/u;
const OTHER_DIGITS = /[^\P{Nd}0-9]+/gu;
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
export const UNSPACED = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;
const LETTER = String.raw`[\p{L}\p{N}\p{M}]`;
const WORD = new RegExp(
  `((?:(?=${LETTER})[${UNSPACED}])+)|(?:(?![${UNSPACED}])${LETTER})+|\\p{Extended_Pictographic}`,
  'gu',
);
const MAX_WORD_CHARS = 40;
/** A `tsvector` holds at most a megabyte. */
const MAX_SEARCHED_CHARS = 120_000;
const MIN_TAIL_CHARS = 3;
/** Keeps a pasted table of figures from filling the index. */
const MAX_TAILS = 1000;
const GROUPED_DIGITS = /(?<!\d)\d+(?:[ ()./-]{1,2}\d+)+/g;
const DIGITS_OR_LETTERS = /\d+|\D+/g;
const PAIR = new RegExp(`^[${UNSPACED}]{2}$`, 'u');

export function foldText(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(OTHER_DIGITS, plainDigits)
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Scripts without spaces become overlapping pairs. A stored text also gets each run's last letter alone. */
function words(folded: string, isStored: boolean): string[] {
  return Array.from(folded.matchAll(WORD)).flatMap(([word, unspaced]) => {
    if (!unspaced) return word.length > MAX_WORD_CHARS ? [...word].slice(0, MAX_WORD_CHARS).join('') : word;
    const letters = [...word];
    const pairs = letters.map((letter, index) => letter + (letters[index + 1] ?? ''));
    return isStored || pairs.length === 1 ? pairs : pairs.slice(0, -1);
  });
}

function digitsOf(text: string): string {
  return text.replace(/\D/g, '').slice(0, MAX_WORD_CHARS);
}

/** The index matches only beginnings, so every tail of a code is a word, and any part of it begins one. */
function tailsOf(code: string): string[] {
  const letters = [...code];
  const tails = Array.from({ length: letters.length - MIN_TAIL_CHARS + 1 }, (_, start) =>
    letters.slice(start).join(''),
  );
  return [...tails, ...(code.match(/\d+$/) ?? [])];
}

/** A code is a word with a digit in it, or digits written in groups. */
export function storedWords(fullText: string): string[] {
  // Folding can make a text 18 times longer.
  const text = foldText(fullText.slice(0, MAX_SEARCHED_CHARS)).slice(0, MAX_SEARCHED_CHARS);
  const whole = words(text, true);
  const codes = whole.filter((word) => /\d/.test(word));
  if (codes.length === 0) return whole;
  const grouped = (text.match(GROUPED_DIGITS) ?? []).map(digitsOf);
  return [...whole, ...[...codes, ...grouped].slice(0, MAX_TAILS).flatMap(tailsOf).slice(0, MAX_TAILS)];
}

export function phoneWords(phone: string): string[] {
  return phoneSpellings(phone).flatMap((spelling) => [
    ...tailsOf(digitsOf(spelling)),
    ...nationalForms(spelling).map((form) => digitsOf(form).replace(/^0+(?=\d)/, '')),
  ]);
}

/** Typed digits as one number: without leading zeros, and read as an international one where they begin so. */
function dialledForms(typed: string): string[] {
  const digits = words(foldText(typed.replace('(0)', '')), false).join('');
  if (!/^0*[1-9]\d*$/.test(digits)) return [];
  const international = withoutTrunkPrefix(`+${digits.replace(/^(00|011)(?=\d{7})/, '')}`);
  const forms = [digits, digitsOf(international)].map((form) => form.replace(/^0+/, ''));
  return [...new Set(forms)].filter((form) => form.length >= MIN_TAIL_CHARS);
}

function termsOf(typed: string, minPrefixLetters: number): string[] {
  const wanted = words(foldText(typed), false);
  const term = (word: string, isLast: boolean): string => {
    const isLongEnough = word.length >= (/^\d+$/.test(word) ? MIN_TAIL_CHARS : minPrefixLetters);
    return (isLast || isLongEnough) && !PAIR.test(word) ? `${word}:*` : word;
  };
  const terms = wanted.map((word, index) => {
    const whole = term(word, index === wanted.length - 1);
    // INV20458 also finds INV-20458.
    const parts = word.match(DIGITS_OR_LETTERS) ?? [];
    return parts.length > 1 ? `(${whole} | ${parts.map((part) => term(part, false)).join(' & ')})` : whole;
  });
  const dialled = dialledForms(typed).map((digits) => `${digits}:*`);
  return dialled.length > 0 ? [`(${[...new Set([terms.join(' & '), ...dialled])].join(' | ')})`] : terms;
}

/**
 * `tsquery` literals that must all match: every word or its beginning, in any order. One letter begins too many
 * words of messages, so it counts as a beginning only while it is being typed.
 */
export function threadTerms(typed: string): string[] {
  return termsOf(typed, 2);
}

/** The same for contacts, where an initial may stand for a name. */
export function contactTerms(typed: string): string[] {
  return termsOf(typed, 1);
}

/** Null when nothing in it can be searched. */
export function contactQuery(typed: string): string | null {
  return contactTerms(typed).join(' & ') || null;
}

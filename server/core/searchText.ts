// Words for search. PostgreSQL's own parser depends on the locale and misses non-Latin text.

const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\u0640|[\ufe00-\ufe0f]/g;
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
const UNSPACED = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;
const LETTER = String.raw`[\p{L}\p{N}\p{M}]`;
const WORD = new RegExp(
  `((?:(?=${LETTER})[${UNSPACED}])+)|(?:(?![${UNSPACED}])${LETTER})+|\\p{Extended_Pictographic}`,
  'gu',
);
const MAX_WORD_CHARS = 40;
const MIN_PHONE_DIGITS = 3;

export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Scripts without spaces become overlapping pairs. A stored text also gets each run's last letter alone. */
function words(text: string, isStored: boolean): string[] {
  return Array.from(foldText(text).matchAll(WORD)).flatMap(([word, unspaced]) => {
    if (!unspaced) return word.length > MAX_WORD_CHARS ? [...word].slice(0, MAX_WORD_CHARS).join('') : word;
    const letters = [...word];
    const pairs = letters.map((letter, index) => letter + (letters[index + 1] ?? ''));
    return isStored || pairs.length === 1 ? pairs : pairs.slice(0, -1);
  });
}

/** A `tsvector` literal. Every tail of the phone is a word, so that any part of it matches as a prefix. */
export function searchVector(text: string, phone: string | null = null): string {
  const digits = phone?.replace(/\D/g, '') ?? '';
  const tails = Array.from({ length: digits.length - MIN_PHONE_DIGITS + 1 }, (_, start) =>
    digits.slice(start),
  );
  return [...words(text, true), ...tails].join(' ');
}

/** A `tsquery` literal that needs every word, the last as a prefix. Null when nothing in it can be searched. */
export function searchQuery(typed: string): string | null {
  const wanted = words(typed, false);
  return wanted.length > 0 ? `${wanted.join(' & ')}:*` : null;
}

/** The same for contacts, where every word may be a prefix and a phone may be typed in any way. */
export function contactQuery(typed: string): string | null {
  const wanted = words(typed, false);
  if (wanted.length === 0) return null;
  const byName = wanted.map((word) => `${word}:*`).join(' & ');
  const digits = words(typed.replace('(0)', ''), false).join('').replace(/^0+/, '');
  return /^\d+$/.test(digits) ? `(${byName}) | ${digits}:*` : byName;
}

// Digits of any script, as 0 to 9.

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in a row from zero, and some rows follow one another. */
function valueOfDigit(digit: string): number {
  const code = digit.codePointAt(0) as number;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) before += 1;
  return before % 10;
}

/** Arabic's own marks for decimals and thousands come along. */
export function plainDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/(?![0-9])\p{Nd}/gu, (digit) => String(valueOfDigit(digit)))
    .replaceAll('٫', '.')
    .replaceAll('٬', ' ');
}

// Reading what a customer wrote: as a keyword, as one of the choices offered, or against a condition.
import { type FlowTrigger, type NodeOf, plainDigits } from '@team-inbox/contract';
import { foldText, UNSPACED } from '../../core/searchText';

export interface Choice {
  id: string;
  title: string;
}

export interface Offer {
  choices: Choice[];
  /** A number means a place in the list, even if the titles hold numbers of their own. */
  numbered?: boolean;
}

export interface Reply {
  /** Empty for a message with no words. */
  text: string;
  choiceId?: string;
}

/** In a script without spaces each letter counts as a word, so that a keyword is found inside a sentence. */
const WORD = new RegExp(
  String.raw`(?=[\p{L}\p{M}])[${UNSPACED}]|(?:(?![${UNSPACED}])[\p{L}\p{M}\p{N}])+`,
  'gu',
);

/** Padded with spaces, so that `includes` finds only whole words. */
function wordsOf(text: string): string {
  return ` ${(foldText(plainDigits(text)).match(WORD) ?? []).join(' ')} `;
}

/** A workspace's triggers stay in memory between writes, so their keywords are folded once. */
const foldedKeywords = new WeakMap<FlowTrigger, string[]>();

export function firstWithKeyword<Flow extends { trigger: FlowTrigger }>(
  flows: readonly Flow[],
  text: string,
): Flow | undefined {
  const words = wordsOf(text);
  return flows.find(({ trigger }) => {
    if (trigger.type !== 'keyword') return false;
    const keywords = foldedKeywords.get(trigger) ?? trigger.keywords.map(wordsOf);
    foldedKeywords.set(trigger, keywords);
    return keywords.some((keyword) => words.includes(keyword));
  });
}

function numbersIn({ title }: Choice): number[] {
  return (plainDigits(title).match(/\d+(?:[.,]\d+)*/g) ?? []).map(Number);
}

/** Among sizes or amounts, a number is one of those and never a place. One that could be either chooses nothing. */
function chosenByNumber({ choices, numbered }: Offer, number: number): Choice | undefined {
  const named = choices.filter((choice) => numbersIn(choice).includes(number));
  const areAmounts = choices.filter((choice) => numbersIn(choice).length > 0).length > 1;
  if (areAmounts && !numbered) return named.length === 1 ? named[0] : undefined;
  const placed = choices[number - 1];
  return named.length === 0 ? placed : named.find((choice) => choice === placed);
}

/** A tap, the choice's words, or its number, which is all there is where buttons cannot be shown. */
export function chosenFrom(offer: Offer, { text, choiceId }: Reply): Choice | undefined {
  const { choices } = offer;
  if (choiceId !== undefined) return choices.find(({ id }) => id === choiceId);
  const words = wordsOf(text);
  const sameWords = choices.filter(({ title }) => words.trim() !== '' && wordsOf(title) === words);
  return (
    choices.find(({ title }) => title === text.trim()) ??
    (sameWords.length === 1 ? sameWords[0] : undefined) ??
    (/^ \d+ $/.test(words) ? chosenByNumber(offer, Number(words)) : undefined)
  );
}

/** Dates are stored year first, so they compare as text. */
export function holds(
  { operator, value }: NodeOf<'condition'>,
  stored: string | number | undefined,
): boolean {
  if (stored === undefined) return false;
  const [actual, wanted] =
    typeof stored === 'number' ? [stored, Number(value)] : [foldText(stored), foldText(value)];
  switch (operator) {
    case 'is_set':
      return true;
    case 'equals':
      return actual === wanted;
    case 'contains':
      return String(actual).includes(String(wanted));
    case 'greater_than':
      return actual > wanted;
    case 'less_than':
      return actual < wanted;
  }
}

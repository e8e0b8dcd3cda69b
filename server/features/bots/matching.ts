// Reading what a customer wrote: as a keyword, as one of the choices offered, or against a condition.
import type { FlowTrigger, NodeOf } from '@team-inbox/contract';
import { foldText } from '../../core/searchText';

export interface Choice {
  id: string;
  title: string;
}

export interface Reply {
  /** Empty for a message with no words. */
  text: string;
  choiceId?: string;
}

/** Padded with spaces, so that `includes` finds only whole words. */
function wordsOf(text: string): string {
  return ` ${(foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).join(' ')} `;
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

/** A tap, the choice's words, or its number, which is all there is where buttons cannot be shown. */
export function chosenFrom(choices: readonly Choice[], { text, choiceId }: Reply): Choice | undefined {
  const words = wordsOf(text);
  const sameWords = choices.filter(({ title }) => words.trim() !== '' && wordsOf(title) === words);
  return (
    choices.find(({ id, title }) => (choiceId === undefined ? title === text.trim() : id === choiceId)) ??
    (sameWords.length === 1 ? sameWords[0] : undefined) ??
    (choiceId === undefined && /^ \d+ $/.test(words) ? choices[Number(words) - 1] : undefined)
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

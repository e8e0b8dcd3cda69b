// Cuts a message that a search matched so that the matching word is in view.
import { foldText } from '../../utils/search';
import { spansOf } from '../thread/spans';
import { oneLine } from './previewLine';

const CHARS_BEFORE = 16;

/** The text before the first matching word, the word, and the text after. */
export function hitSnippet(body: string, typed: string): [before: string, hit: string, after: string] {
  const characters = [
    ...oneLine(
      spansOf(body, { styled: true })
        .map(({ text }) => text)
        .join(''),
    ),
  ];
  const folded = characters.map(foldText);
  const whole = folded.join('');
  // Folding changes lengths, so each folded unit remembers the character that it came from.
  const origins = folded.flatMap((piece, index) => Array<number>(piece.length).fill(index));
  const word = foldText(typed)
    .split(/\s+/)
    .find((candidate) => candidate && whole.includes(candidate));
  if (!word) return [characters.join(''), '', ''];

  const at = whole.indexOf(word);
  const start = origins[at] ?? 0;
  const end = origins[at + word.length] ?? characters.length;
  const lead = characters.slice(Math.max(0, start - CHARS_BEFORE), start).join('');
  const before = start > CHARS_BEFORE ? `…${lead.replace(/^\S*\s/, '')}` : lead;
  return [before, characters.slice(start, end).join(''), characters.slice(end, end + 120).join('')];
}

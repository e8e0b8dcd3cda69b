// Splits a message's text into spans: WhatsApp's *bold*, _italic_, ~struck~ and `code`, links and mentions.
import { find } from 'linkifyjs';

export type Mark = 'bold' | 'italic' | 'struck' | 'code' | 'mention';

export interface Span {
  start: number;
  text: string;
  marks: readonly Mark[];
  href?: string;
}

const MARKS: Record<string, Mark> = { '*': 'bold', _: 'italic', '~': 'struck' };
/** A marker counts only at the edge of a word, so snake_case and 2*3*4 stay as typed. */
const MARKED =
  /```([\s\S]+?)```|`([^`\n]+)`|(?<![\p{L}\p{N}])([*_~])(?!\s|\3)((?:(?!\3).)+)(?<!\s)\3(?![\p{L}\p{N}])/gu;
const SAFE_LINK = /^(https?:\/\/|mailto:)/i;
const RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

/** Punctuation outside ASCII, emoji and direction marks end a link. The few that page titles use do not. */
const ENDS_LINK = /(?![!-~–·・])[\p{P}\p{Bidi_Control}\p{Extended_Pictographic}]/gu;

interface Island {
  start: number;
  end: number;
  href?: string;
}

/** In *example.com/pay* the last asterisk closes the first, and is no part of the link. */
function withoutClosingMarker(text: string, link: Required<Island>): Island {
  const marker = text.charAt(link.end - 1);
  const line = text.slice(text.lastIndexOf('\n', link.start) + 1, link.start);
  const opener = line.lastIndexOf(marker);
  const closes =
    marker in MARKS &&
    opener >= 0 &&
    !/[\p{L}\p{N}]$/u.test(line.slice(0, opener)) &&
    !/^\s/.test(line.slice(opener + 1));
  return closes ? { start: link.start, end: link.end - 1, href: link.href.slice(0, -1) } : link;
}

/** Links and mentions, whose own characters are never markers. */
function islandsOf(text: string, mentions: readonly string[]): Island[] {
  const found: Island[] = /[.:]\S/.test(text)
    ? find(
        text.replace(ENDS_LINK, (mark) => ' '.repeat(mark.length)),
        { defaultProtocol: 'https' },
      )
        .filter(({ href }) => SAFE_LINK.test(href))
        .map((link) => withoutClosingMarker(text, link))
    : [];
  for (const mention of mentions) {
    for (let at = text.indexOf(mention); at >= 0; at = text.indexOf(mention, at + 1)) {
      found.push({ start: at, end: at + mention.length });
    }
  }
  found.sort((a, b) => a.start - b.start || b.end - a.end);
  return found.filter((island, index) => island.start >= (found[index - 1]?.end ?? 0));
}

export function spansOf(
  text: string,
  { styled, mentions = [] }: { styled: boolean; mentions?: readonly string[] },
): Span[] {
  const islands = islandsOf(text, mentions);
  const spans: Span[] = [];
  let masked = text;
  for (const { start, end } of islands)
    masked = masked.slice(0, start) + 'x'.repeat(end - start) + masked.slice(end);

  function addPlain(from: number, to: number, marks: readonly Mark[]): void {
    let at = from;
    for (const { start, end, href } of islands) {
      if (start < at || end > to) continue;
      if (start > at) spans.push({ start: at, text: text.slice(at, start), marks });
      spans.push({ start, text: text.slice(start, end), marks: href ? marks : [...marks, 'mention'], href });
      at = end;
    }
    if (to > at) spans.push({ start: at, text: text.slice(at, to), marks });
  }

  function addMarked(from: number, to: number, marks: readonly Mark[]): void {
    let at = from;
    for (const match of masked.slice(from, to).matchAll(MARKED)) {
      const start = from + match.index;
      const width = match[1] ? 3 : 1;
      const mark = MARKS[match[3] ?? ''];
      addPlain(at, start, marks);
      at = start + match[0].length;
      (mark ? addMarked : addPlain)(start + width, at - width, [...marks, mark ?? 'code']);
    }
    addPlain(at, to, marks);
  }

  (styled ? addMarked : addPlain)(0, text.length, []);
  return spans;
}

export function isSafeLink(href: string): boolean {
  return SAFE_LINK.test(href);
}

/** By its first letter, as the Unicode algorithm decides. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT.test(text);
}

interface Passage {
  start: number;
  rightToLeft: boolean;
  spans: Span[];
}

/** Cuts the spans wherever a line runs the other way from the last. A line without letters follows the one before. */
export function passagesOf(text: string, spans: readonly Span[]): Passage[] {
  const turns = [{ start: 0, rightToLeft: isRightToLeft(text) }];
  for (const { 0: line, index: start } of text.matchAll(/[^\n]+/g)) {
    const rightToLeft = isRightToLeft(line);
    if (rightToLeft !== turns.at(-1)?.rightToLeft && /\p{L}/u.test(line)) turns.push({ start, rightToLeft });
  }
  return turns.map((turn, index) => {
    const lineBreak = (turns[index + 1]?.start ?? Number.POSITIVE_INFINITY) - 1;
    const within = spans
      .filter((span) => span.start < lineBreak && span.start + span.text.length > turn.start)
      .map((span) => ({
        ...span,
        text: span.text.slice(Math.max(0, turn.start - span.start), lineBreak - span.start),
      }));
    return { ...turn, spans: within };
  });
}

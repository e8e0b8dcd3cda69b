// Finds the colleagues that a note names, whether they were picked from the list or typed out.
import { LIMITS, type Member } from '@team-inbox/contract';
import { foldText } from '../../utils/search';

type Named = Pick<Member, 'id' | 'display_name'>;

// Only cased letters join a word, since scripts such as Japanese put no space around a name.
const AT_SIGN = /(?<![\p{Lu}\p{Ll}\p{N}])[@＠]/gu;
const WORD_GOES_ON = /^[\p{Lu}\p{Ll}\p{N}\p{M}]/u;

const keyOf = (name: string): string => foldText(name).replace(/\s+/g, ' ');

/** By whole name, and by a first name that only one of them has. */
function byName(members: readonly Named[]): Map<string, Named[]> {
  const whole = new Map<string, Named[]>();
  const first = new Map<string, Named[]>();
  for (const member of members) {
    const key = keyOf(member.display_name);
    const [firstKey = key] = key.split(' ');
    whole.set(key, [...(whole.get(key) ?? []), member]);
    first.set(firstKey, [...(first.get(firstKey) ?? []), member]);
  }
  return new Map([...[...first].filter(([, named]) => named.length === 1), ...whole]);
}

function longestName(text: string, names: Map<string, Named[]>): { length: number; named: Named[] } | null {
  for (let length = Math.min(text.length, LIMITS.nameChars); length > 0; length--) {
    const named = WORD_GOES_ON.test(text.slice(length)) ? undefined : names.get(keyOf(text.slice(0, length)));
    if (named) return { length, named };
  }
  return null;
}

/** The body spells each name as its member does. Of namesakes, those picked are meant, or else all. */
export function withMentions(
  text: string,
  members: readonly Named[],
  pickedIds: readonly string[] = [],
): { body: string; mention_ids: string[] } {
  const names = byName(members);
  const ids = new Set<string>();
  let body = '';
  let copiedTo = 0;
  for (const { index } of text.matchAll(AT_SIGN)) {
    const found = index < copiedTo ? null : longestName(text.slice(index + 1), names);
    if (!found) continue;
    const picked = found.named.filter(({ id }) => pickedIds.includes(id));
    const meant = picked.length > 0 ? picked : found.named;
    for (const { id } of meant) ids.add(id);
    body += `${text.slice(copiedTo, index)}@${meant[0]?.display_name}`;
    copiedTo = index + 1 + found.length;
  }
  return { body: body + text.slice(copiedTo), mention_ids: [...ids] };
}

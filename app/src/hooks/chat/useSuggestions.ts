// What the composer offers while typing: quick replies after "/", and colleagues after "@" in a note.
import { useState } from 'react';
import { t } from '../../locales';
import { filterByWords, foldText } from '../../utils/search';
import { useMembers, useMyId, useQuickReplies } from '../selectors';
import { knownNames, withNames } from './knownNames';
import type { ComposerState } from './useComposer';

const SHOWN = 5;
const SLASH = /^\/(\S*)$/;
const MENTION = /(?<=^|[\s(])@((?:[^\s@]+ ?){0,2})$/;

export interface Suggestion {
  id: string;
  title: string;
  detail?: string;
  pick(): void;
}

export interface Suggestions {
  label: string;
  items: Suggestion[];
  activeIndex: number;
  /** Shown in place of an empty list. */
  hint: string | undefined;
  /** True if the key was for the list. */
  handleKey(key: string): boolean;
}

/** Where the caret is after an edit: at the start of what both texts end with. */
function endOfEdit(before: string, after: string): number {
  let shared = 0;
  while (shared < Math.min(before.length, after.length) && before.at(-1 - shared) === after.at(-1 - shared))
    shared++;
  return after.length - shared;
}

export function useSuggestions({ chat, draft, mode, change, focus }: ComposerState): Suggestions {
  const quickReplies = useQuickReplies();
  const members = useMembers();
  const myId = useMyId();
  const { text, mention_ids = [] } = draft;
  const [cursor, setCursor] = useState({ text, caret: text.length, index: 0, dismissed: false });
  if (cursor.text !== text)
    setCursor({ text, caret: endOfEdit(cursor.text, text), index: 0, dismissed: false });
  const { caret, index, dismissed } = cursor;
  const slash = mode === 'closed' || dismissed ? null : SLASH.exec(text);
  const mention = mode === 'note' && !dismissed ? MENTION.exec(text.slice(0, caret)) : null;

  function accept(patch: Parameters<typeof change>[0]): void {
    change(patch);
    setCursor({ ...cursor, text: patch.text ?? '', dismissed: true });
    focus();
  }

  function replies(typed: string): Suggestion[] {
    const rank = (shortcut: string): number => Number(!foldText(shortcut).startsWith(foldText(typed)));
    return [...filterByWords(quickReplies, typed, ({ shortcut, body }) => `${shortcut} ${body}`)]
      .sort((a, b) => rank(a.shortcut) - rank(b.shortcut))
      .slice(0, SHOWN)
      .map(({ id, shortcut, body }) => {
        const filled = withNames(body, knownNames(chat.contact));
        return { id, title: `/${shortcut}`, detail: filled, pick: () => accept({ text: filled }) };
      });
  }

  function colleagues(typed: string, at: number): Suggestion[] {
    const others = members.filter(({ id, status }) => id !== myId && status === 'active');
    return filterByWords(others, typed, (member) => member.display_name)
      .slice(0, SHOWN)
      .map(({ id, display_name }) => ({
        id,
        title: display_name,
        pick: () =>
          accept({
            text: `${text.slice(0, at)}@${display_name} ${text.slice(caret).replace(/^ /, '')}`,
            mention_ids: [...new Set([...mention_ids, id])],
          }),
      }));
  }

  const items = slash ? replies(slash[1] ?? '') : mention ? colleagues(mention[1] ?? '', mention.index) : [];
  return {
    items,
    label: t(slash ? 'chat.composer.quickReplies' : 'chat.composer.mentions'),
    hint: slash && quickReplies.length === 0 ? t('chat.composer.noQuickReplies') : undefined,
    activeIndex: index,
    handleKey(key) {
      if (items.length === 0) return false;
      if (key === 'Enter' || key === 'Tab') items[index]?.pick();
      else if (key === 'Escape') setCursor({ ...cursor, dismissed: true });
      else if (key === 'ArrowDown') setCursor({ ...cursor, index: (index + 1) % items.length });
      else if (key === 'ArrowUp') setCursor({ ...cursor, index: (index || items.length) - 1 });
      else return false;
      return true;
    },
  };
}

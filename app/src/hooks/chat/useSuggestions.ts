// What the composer offers while typing: quick replies after "/", and colleagues after "@" in a note.
import { useState } from 'react';
import { t } from '../../locales';
import { filterByWords, foldText } from '../../utils/search';
import { useMembers, useMyId, useQuickReplies } from '../selectors';
import type { ComposerState } from './useComposer';

const SHOWN = 5;
const SLASH = /^\/(\S*)$/;
const MENTION = /(?<=^|\s)@((?:[^\s@]+ ?){0,2})$/;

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

export function useSuggestions({ draft, mode, change, input }: ComposerState): Suggestions {
  const quickReplies = useQuickReplies();
  const members = useMembers();
  const myId = useMyId();
  const { text, mention_ids = [] } = draft;
  const [cursor, setCursor] = useState({ text, index: 0, dismissed: false });
  const { index, dismissed } = cursor.text === text ? cursor : { index: 0, dismissed: false };
  const slash = mode === 'closed' || dismissed ? null : SLASH.exec(text);
  const mention = mode === 'note' && !dismissed ? MENTION.exec(text) : null;

  function accept(patch: Parameters<typeof change>[0]): void {
    change(patch);
    setCursor({ text: patch.text ?? '', index: 0, dismissed: true });
    input.current?.focus();
  }

  function replies(typed: string): Suggestion[] {
    const rank = (shortcut: string): number => Number(!foldText(shortcut).startsWith(foldText(typed)));
    return [...filterByWords(quickReplies, typed, ({ shortcut, body }) => `${shortcut} ${body}`)]
      .sort((a, b) => rank(a.shortcut) - rank(b.shortcut))
      .slice(0, SHOWN)
      .map(({ id, shortcut, body }) => ({
        id,
        title: `/${shortcut}`,
        detail: body,
        pick: () => accept({ text: body }),
      }));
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
            text: `${text.slice(0, at)}@${display_name} `,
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
      else if (key === 'Escape') setCursor({ text, index, dismissed: true });
      else if (key === 'ArrowDown') setCursor({ text, index: (index + 1) % items.length, dismissed });
      else if (key === 'ArrowUp') setCursor({ text, index: (index || items.length) - 1, dismissed });
      else return false;
      return true;
    },
  };
}

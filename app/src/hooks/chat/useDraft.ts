// One chat's draft as the composer edits it. It is held here too, so that typing redraws nothing else.
import { useEffect, useRef, useState } from 'react';
import { drafts } from '../../services/client';
import { type Returned, withReturned } from '../../stores/draftEdits';
import type { Draft } from '../../stores/slices/outbox';
import { stagedIn } from './useStagedFiles';

export interface DraftEditor {
  draft: Draft;
  /** Ahead of the drawn draft, so that a second press of Send finds it empty. */
  latest(): Draft;
  change(patch: Partial<Draft>): void;
  putBack(returned: Returned): void;
}

const storedDraft = (chatId: string): Draft => drafts.get(chatId) ?? { text: '' };

export function useDraft(chatId: string): DraftEditor {
  const [draft, setDraft] = useState(() => storedDraft(chatId));
  const latest = useRef(draft);

  // Or words sent from another tab would stay here, to be sent again.
  useEffect(
    () =>
      drafts.changedElsewhere.listen((changedId) => {
        if (changedId !== chatId) return;
        latest.current = storedDraft(chatId);
        setDraft(latest.current);
      }),
    [chatId],
  );

  function change(patch: Partial<Draft>): void {
    latest.current = { ...latest.current, ...patch };
    setDraft(latest.current);
    drafts.set(chatId, latest.current);
  }

  return {
    draft,
    change,
    latest: () => latest.current,
    putBack(returned) {
      drafts.setFiles(chatId, [...(returned.files ?? []), ...stagedIn(chatId)]);
      change(withReturned(latest.current, returned));
    },
  };
}

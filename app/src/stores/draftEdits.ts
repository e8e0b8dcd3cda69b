// A chat's draft holds a reply and a note side by side, and the words of one never become the other's.
import type { Draft } from './slices/outbox';

/** A message or note that goes back into the composer. */
export type Returned = Omit<Draft, 'other_text'>;

export function holdsContent({ text, other_text, files }: Draft): boolean {
  return Boolean(text.trim() || other_text?.trim() || files);
}

export function inMode(draft: Draft, note: boolean): Draft {
  if (Boolean(draft.note) === note) return draft;
  return { ...draft, note, text: draft.other_text ?? '', other_text: draft.text };
}

export function withReturned(draft: Draft, returned: Returned): Draft {
  const shown = inMode(draft, Boolean(returned.note));
  return {
    ...shown,
    text: [returned.text, shown.text].filter(Boolean).join('\n'),
    send_at: returned.send_at ?? shown.send_at,
    reply_to_id: returned.reply_to_id ?? shown.reply_to_id,
    mention_ids: [...(returned.mention_ids ?? []), ...(shown.mention_ids ?? [])],
  };
}

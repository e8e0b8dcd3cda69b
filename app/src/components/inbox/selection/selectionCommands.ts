// What can be done to a selection besides assigning and snoozing it, each with its toast and Undo.
import { api, type Clearing, type Conversation } from '@team-inbox/contract';
import { t } from '../../../locales';
import { call } from '../../../services/call';
import { attention, chats } from '../../../services/client';
import { toast } from '../../../services/toast';
import { toastWithUndo } from '../../../services/undoToast';

function report(
  what: Clearing | 'tagged',
  count: number,
  detail: string | undefined,
  undo: () => Promise<void>,
): void {
  if (count > 0) toastWithUndo(t(`triage.selection.${what}`, { count }), detail, undo);
  else toast.info(t('triage.selection.unchanged'), { detail });
}

export async function clearWithUndo(seen: readonly Conversation[], action: Clearing): Promise<void> {
  const { changed_ids, refused_ids } = await chats.clearMany(seen, action);
  const spared =
    refused_ids.length > 0 ? t('triage.selection.wroteSince', { count: refused_ids.length }) : undefined;
  report(action, changed_ids.length, spared, async () => {
    const { length: count } = (await chats.undoClearMany(changed_ids)).refused_ids;
    if (count > 0) toast.error(t('triage.selection.notUndone', { count }));
    else toast.info(t('triage.selection.undone'));
  });
}

/** In incognito. */
export function markReadPrivately(seen: readonly Conversation[]): void {
  const unread = seen.filter((chat) => chat.unread_count > 0);
  for (const { id } of unread) attention.markRead(id);
  report('mark_read', unread.length, undefined, async () => {
    for (const { id } of unread) attention.forgetLocalRead(id);
  });
}

/** A call for each tag, so that Undo takes a tag only from those who gained it. */
export async function tagWithUndo(seen: readonly Conversation[], tags: readonly string[]): Promise<void> {
  const contact_ids = seen.map((chat) => chat.contact_id);
  const outcomes = await Promise.all(
    tags.map(async (tag) => ({ tag, ...(await call(api.tagMany, { body: { contact_ids, add: [tag] } })) })),
  );
  const countOf = (ids: 'changed_ids' | 'refused_ids') =>
    new Set(outcomes.flatMap((outcome) => outcome[ids])).size;
  const full =
    countOf('refused_ids') > 0
      ? t('triage.selection.tooManyTags', { count: countOf('refused_ids') })
      : undefined;
  report('tagged', countOf('changed_ids'), full, async () => {
    for (const { tag, changed_ids } of outcomes) {
      if (changed_ids.length > 0)
        await call(api.tagMany, { body: { contact_ids: changed_ids, remove: [tag] } });
    }
    toast.info(t('triage.selection.undone'));
  });
}

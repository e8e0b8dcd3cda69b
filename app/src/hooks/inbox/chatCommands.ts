// Chat actions as a screen offers them: with their toast, their Undo and a worded refusal.
import { api, type Contact } from '@team-inbox/contract';
import { t } from '../../locales';
import { call } from '../../services/call';
import { chats, setPreferences } from '../../services/client';
import { toast } from '../../services/toast';
import { toastWithUndo } from '../../services/undoToast';

export async function archiveWithUndo(chatId: string): Promise<void> {
  const undo = () => chats.unarchive(chatId);
  await chats
    .archive(chatId)
    .then(({ contact }) => toastWithUndo(t('inbox.archived'), contact.name, undo), toast.failure);
}

export async function markNeedsReply(chatId: string): Promise<void> {
  await chats.needsReply(chatId).then(() => toast.success(t('assignment.holding.marked')), toast.failure);
}

export async function markNoReplyNeeded(chatId: string): Promise<void> {
  await chats.noReplyNeeded(chatId).then(() => toast.success(t('chat.header.noReplyNeeded')), toast.failure);
}

export async function wake(chatId: string): Promise<void> {
  await chats.snooze(chatId, null).then(() => toast.success(t('snooze.woken')), toast.failure);
}

export async function unarchive(chatId: string): Promise<void> {
  await chats.unarchive(chatId).then(() => toast.success(t('inbox.unarchived')), toast.failure);
}

/** Resolves to whether it was done, and never rejects. */
export async function setBlocked({ id, name }: Contact, blocked: boolean): Promise<boolean> {
  const save = (value: boolean) => call(api.updateContact, { params: { id }, body: { blocked: value } });
  const saved = await save(blocked).catch(toast.failure);
  if (saved)
    toastWithUndo(t(`triage.block.${blocked ? 'done' : 'undone'}`, { name }), undefined, () =>
      save(!blocked),
    );
  return Boolean(saved);
}

export function setIncognito(incognito: boolean): void {
  setPreferences({ incognito });
  if (incognito) toast.info(t('inbox.incognitoOn'), { detail: t('inbox.incognitoOnDetail') });
  else toast.info(t('inbox.incognitoOff'));
}

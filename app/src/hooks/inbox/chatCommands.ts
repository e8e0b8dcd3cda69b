// Chat actions as a screen offers them: with their toast, their Undo and a worded refusal.
import { t } from '../../locales';
import { chats, setPreferences } from '../../services/client';
import { toast } from '../../services/toast';
import { toastWithUndo } from '../../services/undoToast';

export async function archiveWithUndo(chatId: string): Promise<void> {
  const undo = () => chats.unarchive(chatId);
  await chats.archive(chatId).then(() => toastWithUndo(t('inbox.archived'), undefined, undo), toast.failure);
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

export function setIncognito(incognito: boolean): void {
  setPreferences({ incognito });
  if (incognito) toast.info(t('inbox.incognitoOn'), { detail: t('inbox.incognitoOnDetail') });
  else toast.info(t('inbox.incognitoOff'));
}

// Chat actions as a screen offers them: with their toast, their Undo and a worded refusal.
import { t } from '../../locales';
import { chats, setPreferences } from '../../services/client';
import { toast } from '../../services/toast';

export async function archiveWithUndo(chatId: string): Promise<void> {
  const undo = { label: t('common.undo'), onPress: () => void chats.unarchive(chatId).catch(toast.failure) };
  await chats.archive(chatId).then(() => toast.success(t('inbox.archived'), { action: undo }), toast.failure);
}

export async function unarchive(chatId: string): Promise<void> {
  await chats.unarchive(chatId).then(() => toast.success(t('inbox.unarchived')), toast.failure);
}

export function setIncognito(incognito: boolean): void {
  setPreferences({ incognito });
  if (incognito) toast.info(t('inbox.incognitoOn'), { detail: t('inbox.incognitoOnDetail') });
  else toast.info(t('inbox.incognitoOff'));
}

// Moving one chat: the questions first, then a toast that offers Undo or says why it was refused.
import type { Conversation } from '@team-inbox/contract';
import { isMe, nameOf } from '../../hooks/assignment/names';
import { t } from '../../locales';
import { chats, store } from '../../services/client';
import { toast } from '../../services/toast';
import { shownChat } from '../../stores/views';
import { agreesToMove } from './questions';

function outcomeText(memberId: string | null): string {
  if (memberId === null) return t('assignment.done.released');
  return isMe(memberId) ? t('assignment.done.toMe') : t('assignment.done.to', { name: nameOf(memberId) });
}

export function offerUndo(moved: Conversation, backTo?: string | null): void {
  const undo = (): void =>
    void chats.undoAssign(moved, backTo).then(() => toast.info(t('assignment.done.undone')), toast.failure);
  toast.success(outcomeText(moved.assignee_id), {
    detail: moved.contact.name,
    action: { label: t('common.undo'), onPress: undo },
  });
}

/** `seen` is the chat as it was before any question, so a move made meanwhile is not overridden. */
export async function moveAgreed(
  seen: Conversation,
  memberId: string | null,
  note?: string,
): Promise<boolean> {
  if (seen.assignee_id === memberId) return true;
  try {
    offerUndo(
      await chats.assign(seen.id, memberId, { note, expectedVersion: seen.assignment_version }),
      seen.assignee_id,
    );
    return true;
  } catch (error) {
    toast.failure(error);
    return false;
  }
}

/** Resolves to whether the chat is now that member's, and never rejects. A null member releases it. */
export async function assignWithUndo(chatId: string, memberId: string | null): Promise<boolean> {
  const seen = shownChat(store.getState(), chatId);
  return seen !== undefined && (await agreesToMove([seen], memberId)) && moveAgreed(seen, memberId);
}

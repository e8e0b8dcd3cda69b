// Moving chats: the questions first, then a toast that offers Undo or says why it was refused.
import type { Conversation } from '@team-inbox/contract';
import { ApiError } from '../../api/errors';
import type { AssignOptions, BulkResult, MoveOptions } from '../../client/chatActions';
import { departmentName, isMe, nameOf } from '../../hooks/assignment/names';
import { t } from '../../locales';
import { chats, store } from '../../services/client';
import { toast } from '../../services/toast';
import { toastWithUndo } from '../../services/undoToast';
import { shownChat } from '../../stores/views';
import { agreesToMove } from './questions';

function outcomeText(memberId: string | null, departmentId?: string | null): string {
  if (departmentId) return t('departments.handedTo', { name: departmentName(departmentId) });
  if (departmentId === null) return t('departments.left');
  if (memberId === null) return t('assignment.done.released');
  return isMe(memberId) ? t('assignment.done.toMe') : t('assignment.done.to', { name: nameOf(memberId) });
}

function sayFailure(error: unknown): void {
  const mayHaveMoved = error instanceof ApiError && error.kind === 'unreachable' && error.code !== 'offline';
  if (mayHaveMoved) toast.error(t('assignment.unsure.title'), { detail: t('assignment.unsure.detail') });
  else toast.failure(error);
}

export function offerUndo(moved: Conversation, backTo?: string | null, departmentId?: string | null): void {
  toastWithUndo(outcomeText(moved.assignee_id, departmentId), moved.contact.name, async () => {
    await chats.undoAssign(moved, backTo);
    toast.info(t('assignment.done.undone'));
  });
}

/** `seen` is the chat as it was before any question, so a move made meanwhile is not overridden. */
export async function moveAgreed(
  seen: Conversation,
  memberId: string | null,
  options: AssignOptions = {},
): Promise<boolean> {
  const expectedVersion = seen.assignment_version;
  try {
    const moved = await chats.assign(seen.id, memberId, { ...options, expectedVersion });
    if (moved.assignment_version !== expectedVersion)
      offerUndo(moved, seen.assignee_id, options.departmentId);
    return true;
  } catch (error) {
    sayFailure(error);
    return false;
  }
}

/** Resolves to whether the chat is now that member's, and never rejects. A null member releases it. */
export async function assignWithUndo(chatId: string, memberId: string | null): Promise<boolean> {
  const seen = shownChat(store.getState(), chatId);
  return seen !== undefined && (await agreesToMove([seen], memberId)) && moveAgreed(seen, memberId);
}

async function undoMany(moved: readonly Conversation[], seen: readonly Conversation[]): Promise<void> {
  // An undo that is repeated after a lost answer is refused, though its chats are back.
  const isBack = ({ id, error, conversation: now }: BulkResult): boolean =>
    !error ||
    seen.some(
      (was) =>
        was.id === id && was.assignee_id === now?.assignee_id && was.department_id === now.department_id,
    );
  const count = (await chats.undoAssignMany(moved)).filter(isBack).length;
  const left = moved.length - count;
  const title = t('assignment.bulk.undone', { count });
  if (left > 0) toast.error(title, { detail: t('assignment.bulk.notUndone', { count: left }) });
  else toast.info(title);
}

/** Resolves to a result for each chat, or to nothing after a failure that it has reported. */
export async function moveManyAgreed(
  seen: readonly Conversation[],
  memberId: string | null,
  options: MoveOptions,
): Promise<BulkResult[] | undefined> {
  const results = await chats.assignMany(seen, memberId, options).catch(sayFailure);
  if (!results) return undefined;
  const moved = results.flatMap((result) => (result.moved && result.conversation) || []);
  const stayed = results.filter((result) => !result.moved && !result.error).length;
  const already = stayed > 0 && t('assignment.bulk.already', { count: stayed });
  if (moved.length > 0) {
    const detail = [outcomeText(memberId, options.departmentId), already].filter(Boolean).join(' · ');
    toastWithUndo(t('assignment.bulk.moved', { count: moved.length }), detail, () => undoMany(moved, seen));
  } else if (already) {
    toast.info(already);
  }
  return results;
}

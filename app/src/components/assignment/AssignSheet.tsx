// Assigning one chat or a selection of them.
import type { Conversation } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import type { BulkResult } from '../../client/chatActions';
import { isMe, nameOf } from '../../hooks/assignment/names';
import { useChat, useIsAdmin, useMyId } from '../../hooks/selectors';
import { t } from '../../locales';
import { chats, store } from '../../services/client';
import { toast } from '../../services/toast';
import { shownChat } from '../../stores/views';
import { Banner } from '../ui';
import { moveAgreed } from './assignWithUndo';
import { BulkResultsSheet } from './BulkResultsSheet';
import { type Choice, PersonSheet } from './PersonSheet';
import { agreesToMove } from './questions';

interface AssignSheetProps {
  conversationIds: readonly string[];
  open?: boolean;
  onClose: () => void;
  onAssigned?: () => void;
}

const RELEASE = { label: t('assignment.sheet.release'), hint: t('assignment.sheet.releaseHint') };

export function AssignSheet({ open = true, ...props }: AssignSheetProps): ReactNode {
  if (!open) return null;
  return props.conversationIds.length === 1 ? <AssignOne {...props} /> : <AssignMany {...props} />;
}

function AssignOne({ conversationIds, onClose, onAssigned }: AssignSheetProps): ReactNode {
  const chat = useChat(conversationIds[0]);
  const myId = useMyId();
  const isAdmin = useIsAdmin();
  const [sending, setSending] = useState<Conversation | null>(null);
  // While a move is on its way, the sheet keeps showing the chat as it was.
  const seen = sending ?? chat;
  if (!seen) return null;
  const holderId = seen.assignee_id;
  const onlyTakeOver = !isAdmin && holderId !== null && holderId !== myId;

  const choose = async ({ memberId, note, carried }: Choice): Promise<void> => {
    if (!(await agreesToMove([seen], memberId, carried))) return;
    // A refusal must not lose the note, so with one the sheet waits for the answer.
    if (note) setSending(seen);
    else onClose();
    const moved = await moveAgreed(seen, memberId, note);
    setSending(null);
    if (!moved) return;
    if (note) onClose();
    onAssigned?.();
  };

  return (
    <PersonSheet
      withNote
      title={t('assignment.sheet.titleNamed', { name: seen.contact.name })}
      notice={onlyTakeOver && <Banner message={t('assignment.sheet.heldBy', { name: nameOf(holderId) })} />}
      currentId={holderId}
      offers={onlyTakeOver ? ({ id }) => id === myId || id === holderId : undefined}
      nobody={holderId === null || onlyTakeOver ? undefined : RELEASE}
      onChoose={choose}
      onClose={onClose}
    />
  );
}

function bulkOutcomeText(memberId: string | null, count: number): string {
  if (memberId === null) return t('assignment.done.manyReleased', { count });
  if (isMe(memberId)) return t('assignment.done.manyToMe', { count });
  return t('assignment.done.manyTo', { count, name: nameOf(memberId) });
}

function AssignMany({ conversationIds, onClose, onAssigned }: AssignSheetProps): ReactNode {
  const [results, setResults] = useState<BulkResult[] | null>(null);

  function finish(): void {
    onClose();
    onAssigned?.();
  }

  async function choose({ memberId, note, carried }: Choice): Promise<void> {
    const seen = conversationIds.flatMap((id) => shownChat(store.getState(), id) ?? []);
    if (!(await agreesToMove(seen, memberId, carried))) return;
    try {
      const answer = await chats.assignMany(conversationIds, memberId, note);
      if (answer.some((result) => result.error)) return setResults(answer);
      finish();
      toast.success(bulkOutcomeText(memberId, answer.length));
    } catch (error) {
      toast.failure(error);
    }
  }

  if (results) return <BulkResultsSheet results={results} onClose={finish} />;
  return (
    <PersonSheet
      withNote
      title={t('assignment.sheet.titleMany', { count: conversationIds.length })}
      nobody={RELEASE}
      onChoose={choose}
      onClose={onClose}
    />
  );
}

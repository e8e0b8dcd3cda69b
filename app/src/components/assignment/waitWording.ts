// Why a chat in the queue waits, in words.
import type { Conversation, WaitCause, Workload } from '@team-inbox/contract';
import { isMe, nameOf } from '../../hooks/assignment/names';
import { t } from '../../locales';
import { passedOverText } from './assignmentSentence';

export function waitCauseText(
  { assignee_id, department_id }: Conversation,
  cause: WaitCause | undefined,
): string {
  const cover = isMe(assignee_id)
    ? t('assignment.wait.coverMe')
    : assignee_id && t('assignment.wait.cover', { name: nameOf(assignee_id) });
  if (!cause || cause.state === 'not_queued') return cover ?? t('assignment.wait.unknown');
  const state = cause.state === 'empty_pool' && department_id ? 'empty_department' : cause.state;
  const why = t(`assignment.wait.${state}`, { causes: passedOverText(cause.passed_over) });
  return cover ? `${cover} ${why}` : why;
}

/** The workload explains the head of the queue. A chat further down waits for what its pool does. */
export function queueReason(chat: Conversation, workload: Workload | undefined): string {
  const cause =
    workload?.queue.reasons[chat.id] ??
    workload?.departments.find(({ department_id }) => department_id === chat.department_id) ??
    workload?.channels.find(({ channel_id }) => channel_id === chat.channel_id);
  return waitCauseText(chat, cause);
}

// Snoozing chats: a warning if a reply window would close meanwhile, then a toast with Undo.
import { type Conversation, isWindowOpen, windowClosesAt } from '@team-inbox/contract';
import { t } from '../../locales';
import { chats, store } from '../../services/client';
import { confirm } from '../../services/confirm';
import { toast } from '../../services/toast';
import { toastWithUndo } from '../../services/undoToast';
import { formatUntil } from '../../utils/formatUntil';

export async function agreesToSnooze(chosen: readonly Conversation[], until: number): Promise<boolean> {
  const closing = chosen.filter(
    ({ last_inbound_at }) =>
      isWindowOpen(last_inbound_at, Date.now()) && !isWindowOpen(last_inbound_at, until),
  );
  const [first] = closing;
  if (!first) return true;
  return confirm({
    title: t('snooze.pastWindow.title'),
    message:
      chosen.length === 1
        ? t('snooze.pastWindow.message', { when: formatUntil(windowClosesAt(first.last_inbound_at)) })
        : t('snooze.pastWindow.messageMany', { count: closing.length }),
    confirmLabel: t('snooze.pastWindow.confirm'),
  });
}

async function undo(snoozed: readonly Conversation[]): Promise<void> {
  const asleep = snoozed.filter(({ id }) => store.getState().chats.get(id)?.snoozed_until !== null);
  await Promise.all(asleep.map(({ id }) => chats.undoSnooze(id)));
  toast.info(t('snooze.undone'));
}

export async function snoozeWithUndo(chosen: readonly Conversation[], until: number): Promise<void> {
  const answers = await Promise.allSettled(
    chosen.map(({ id }) => chats.snooze(id, new Date(until).toISOString())),
  );
  const snoozed = chosen.filter((_, index) => answers[index]?.status === 'fulfilled');
  if (snoozed.length === 0)
    return toast.failure(answers.find((answer) => answer.status === 'rejected')?.reason);
  const when = formatUntil(until);
  const names = chosen.flatMap((chat) => (snoozed.includes(chat) ? [] : chat.contact.name)).join(', ');
  const [title, detail] =
    chosen.length === 1
      ? [t('snooze.done', { when }), chosen[0]?.contact.name]
      : [t('snooze.doneMany', { count: snoozed.length, when }), names && t('snooze.failed', { names })];
  toastWithUndo(title, detail, () => undo(snoozed));
}

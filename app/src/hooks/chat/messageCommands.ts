// What can be done to one message, with its question and its worded refusal.
import { api, hasReached } from '@team-inbox/contract';
import { setStringAsync } from 'expo-clipboard';
import { ApiError } from '../../api/errors';
import { t } from '../../locales';
import { call } from '../../services/call';
import { outbox } from '../../services/client';
import { confirm } from '../../services/confirm';
import { toast } from '../../services/toast';
import type { Written } from '../../stores/threadRows';
import { formatDateTime } from '../../utils/format';
import { isTooSoon } from './outgoing';

export function copyText(text: string): void {
  setStringAsync(text).then(() => toast.success(t('common.copied')), toast.failure);
}

/** The send time of a refused message that can no longer be scheduled. */
function missedTimeOf({ unsent }: Written): string | undefined {
  const sendAt = unsent?.type === 'message' && unsent.refusal && unsent.input.send_at;
  return sendAt && (unsent.refusal?.field === 'send_at' || isTooSoon(sendAt)) ? sendAt : undefined;
}

export function retryLabel(entry: Written): string {
  return t(missedTimeOf(entry) ? 'chat.schedule.now' : 'chat.menu.retry');
}

/** Why it did not go out, or null if it has not failed. */
export function failureOf(entry: Written): string | null {
  const refusal = entry.unsent?.refusal;
  if (refusal) {
    const missed = refusal.field === 'send_at' && missedTimeOf(entry);
    const reason = missed ? t('chat.schedule.missed', { when: formatDateTime(missed) }) : refusal.message;
    return t('chat.message.notSent', { reason });
  }
  if (entry.type === 'note' || entry.data.status !== 'failed') return null;
  return entry.data.error || t('chat.status.failed');
}

export async function retrySending(entry: Written): Promise<void> {
  const now = missedTimeOf(entry) !== undefined;
  if (entry.unsent) return outbox.retry(entry.unsent.client_id, { now }).catch(toast.failure);
  if (entry.type === 'note') return;
  const { id, meta } = entry.data;
  const arrived = hasReached(entry.data, 'delivered');
  const confirmed = arrived || meta.failure === 'uncertain';
  const question = {
    title: t('chat.menu.againTitle'),
    message: t(arrived ? 'chat.menu.againArrived' : 'chat.menu.againUncertain'),
    confirmLabel: t('chat.menu.again'),
  };
  if (confirmed && !(await confirm(question))) return;
  await call(api.retryMessage, { params: { id }, body: { confirmed } }).catch((error) => {
    // An earlier click, or a colleague, has already done what was asked.
    if (!(error instanceof ApiError && error.code === 'not_failed')) toast.failure(error);
  });
}

/** A cancelled message stays in the thread. One that only this device has would be lost, so that asks first. */
export async function cancelSending({ unsent, data }: Written): Promise<void> {
  if (!unsent) {
    await call(api.cancelMessage, { params: { id: data.id } }).catch(toast.failure);
    return;
  }
  const sure = await confirm({
    title: t('chat.menu.discardTitle'),
    message: t('chat.menu.discardMessage'),
    confirmLabel: t('chat.menu.discard'),
    destructive: true,
  });
  if (sure && !outbox.discard(unsent.client_id)) toast.info(t('chat.menu.onItsWay'));
}

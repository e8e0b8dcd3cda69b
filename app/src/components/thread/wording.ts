// How a thread names people, messages and files.
import type { MediaFile, Message } from '@team-inbox/contract';
import { t } from '../../locales';
import type { AppState } from '../../stores/state';
import { formatNumber } from '../../utils/format';

export function memberName({ me, members }: AppState, id: string): string {
  return id === me?.id ? t('chat.you') : (members.get(id)?.display_name ?? t('chat.formerMember'));
}

export function senderName(
  state: AppState,
  { direction, author_id, meta, conversation_id }: Message,
): string {
  if (direction === 'in') return meta.sender_name ?? state.chats.get(conversation_id)?.contact.name ?? '';
  if (meta.source) return t(`chat.source.${meta.source}`);
  return author_id ? memberName(state, author_id) : '';
}

export function summaryOf({ kind, body, meta }: Message): string {
  if (meta.deleted) return t('chat.message.deleted');
  return body.slice(0, 200).replace(/\s+/g, ' ') || meta.files?.[0]?.filename || t(`inbox.kind.${kind}`);
}

export function fileTitle({ kind, voice, filename }: MediaFile): string {
  if (voice) return t('chat.file.voice');
  return ((kind === 'document' || kind === 'audio') && filename) || t(`inbox.kind.${kind}`);
}

export function formatMoney(amount: number, currency: string): string {
  if (!/^[A-Z]{3}$/i.test(currency)) return `${formatNumber(amount)} ${currency}`.trim();
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(amount);
}

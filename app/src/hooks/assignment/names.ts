// Who a member id stands for, outside a component.
import { t } from '../../locales';
import { store } from '../../services/client';

export function nameOf(memberId: string | null): string {
  return store.getState().members.get(memberId ?? '')?.display_name ?? t('assignment.sentence.someone');
}

export function isMe(memberId: string | null): boolean {
  return memberId === store.getState().me?.id;
}

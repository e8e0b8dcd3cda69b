// Who or what an id stands for, outside a component.
import type { Department } from '@team-inbox/contract';
import { t } from '../../locales';
import { store } from '../../services/client';

export function nameOf(memberId: string | null): string {
  return store.getState().members.get(memberId ?? '')?.display_name ?? t('assignment.sentence.someone');
}

export function findDepartment(departmentId: string | null | undefined): Department | undefined {
  return store.getState().routing?.departments.find(({ id }) => id === departmentId);
}

export function departmentName(departmentId: string): string {
  return findDepartment(departmentId)?.name ?? t('departments.deleted');
}

export function isMe(memberId: string | null): boolean {
  return memberId === store.getState().me?.id;
}

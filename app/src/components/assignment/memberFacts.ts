// How a member's availability and load are worded and ordered.
import { type Availability, DEFAULT_ROUTING, type Member, nextIn } from '@team-inbox/contract';
import type { Carried } from '../../hooks/assignment/useWorkload';
import { t } from '../../locales';
import { store } from '../../services/client';
import { formatUntil } from '../../utils/formatUntil';
import { foldText } from '../../utils/search';

const READINESS: Record<Availability, number> = { available: 0, break: 1, off: 2 };

export function availabilityText(member: Member): string {
  const { availability, break_until } = member;
  const { hours } = store.getState().routing ?? DEFAULT_ROUTING;
  const backAt = availability === 'off' && nextIn(hours, member, Date.now());
  if (backAt) return t('hours.absence.until', { time: formatUntil(backAt) });
  return availability === 'break' && break_until
    ? t('assignment.breakUntil', { time: formatUntil(break_until) })
    : t(`common.availability.${availability}`);
}

export function loadText({ load, limit }: Carried): string {
  return limit === null
    ? t('assignment.load', { count: load })
    : t('assignment.loadOfLimit', { load, limit });
}

export function isAtLimit({ load, limit }: Carried): boolean {
  return limit !== null && load >= limit;
}

/** The ids of those who share their name with another, and so need their address shown. */
export function namesakesAmong(members: readonly Member[]): Set<string> {
  const idsByName = new Map<string, string[]>();
  for (const { id, display_name } of members) {
    const name = foldText(display_name);
    idsByName.set(name, [...(idsByName.get(name) ?? []), id]);
  }
  return new Set([...idsByName.values()].filter((ids) => ids.length > 1).flat());
}

/** Those who can be assigned: me, then the available, those on a break and those who are off. */
export function assignable(members: readonly Member[], myId?: string): Member[] {
  const rank = (member: Member): number => (member.id === myId ? -1 : READINESS[member.availability]);
  return members.filter((member) => member.status === 'active').sort((a, b) => rank(a) - rank(b));
}

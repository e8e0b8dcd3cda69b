// The active members, split by whether routing can give them chats.
import { isInPool, type Member } from '@team-inbox/contract';
import { useMemo } from 'react';
import { assignable } from '../../components/assignment/memberFacts';
import { useChannels, useMembers, useRouting } from '../../hooks/selectors';

/** With routing off, anyone may take a chat, so everyone serves. */
export function useServing(): { serving: Member[]; others: Member[] } {
  const members = useMembers();
  const channels = useChannels();
  const routing = useRouting();
  return useMemo(() => {
    const serves = (member: Member): boolean =>
      !routing?.enabled ||
      [...channels, ...routing.departments].some(({ id }) => isInPool(member, id, routing));
    const active = assignable(members);
    return { serving: active.filter(serves), others: active.filter((member) => !serves(member)) };
  }, [members, channels, routing]);
}

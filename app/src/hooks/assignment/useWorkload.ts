// The live workload: who carries what, and what waits.
import { api, type EventType, type Workload } from '@team-inbox/contract';
import { useEffect, useMemo } from 'react';
import { type CallState, useCall } from '../data/useCall';

export type Carried = Workload['members'][number];

export const WORKLOAD_EVENTS: readonly EventType[] = [
  'conversation.updated',
  'member.updated',
  'routing.updated',
  'channel.updated',
  'channel.deleted',
  'contact.deleted',
];

/** No event announces that someone has not been reached. */
const REFRESH_MS = 30_000;

export function useWorkload(): CallState<Workload> & { carried: ReadonlyMap<string, Carried> } {
  const state = useCall(api.getWorkload, {}, { refetchOn: WORKLOAD_EVENTS });
  const { data, refetch } = state;
  useEffect(() => {
    const timer = setInterval(refetch, REFRESH_MS);
    return () => clearInterval(timer);
  }, [refetch]);
  const carried = useMemo(() => new Map(data?.members.map((one) => [one.member_id, one])), [data]);
  return { ...state, carried };
}

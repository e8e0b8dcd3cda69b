// The size of each tab, kept fresh from the server.
import type { EventType, InboxFilter } from '@team-inbox/contract';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { client, store } from '../../services/client';
import { type Counts, filterKey } from '../../stores/slices/inbox';
import { useRefetch } from './useRefetch';

const COUNTED: EventType[] = [
  'conversation.updated',
  'contact.updated',
  'contact.deleted',
  'channel.deleted',
];

/** With no filter: the open chats of the selected channel. Each count stops at 1,000. */
export function useCounts(filter: InboxFilter = {}): Counts | null {
  const channel_id = useStore(store, (state) => state.selectedChannelId ?? undefined);
  const counted = { channel_id, ...filter, assignee: undefined };
  const key = filterKey(counted);

  function fetchCounts(): void {
    // On a failure the last counts stay, and the Offline banner says why.
    if (store.getState().connection === 'online') client.loaders.counts(counted).catch(() => {});
  }
  const fetchFor = useLatestCallback((_key: string) => fetchCounts());
  const online = useStore(store, (state) => state.connection === 'online');

  useEffect(() => {
    if (online) fetchFor(key);
  }, [key, online, fetchFor]);
  useRefetch(fetchCounts, { refetchOn: COUNTED });

  return useStore(
    store,
    useShallow((state) => state.counts.get(key) ?? null),
  );
}

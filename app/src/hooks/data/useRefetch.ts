// Runs a fetch again when the server says that something it depends on has changed.
import type { EventType } from '@team-inbox/contract';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { throttle } from '../../realtime/timing';
import { client } from '../../services/client';

export interface RefetchOptions {
  refetchOn?: readonly EventType[];
  /** The least time between two fetches. Default: a second. */
  throttleMs?: number;
}

/** Calls `refetch`, throttled, on the named events and after every reconnect. */
export function useRefetch(
  refetch: () => unknown,
  { refetchOn = [], throttleMs = 1000 }: RefetchOptions,
): void {
  const run = useLatestCallback(refetch);
  const concernsUs = useLatestCallback(({ type }: { type: EventType }) => refetchOn.includes(type));

  useEffect(() => {
    const soon = throttle(() => void run(), throttleMs);
    const stopEvents = client.sync.events.listen(
      (events) => events.some((event) => concernsUs(event)) && soon(),
    );
    const stopSyncs = client.store.subscribe(
      (state, previous) => state.syncCount > previous.syncCount && soon(),
    );
    return () => {
      stopEvents();
      stopSyncs();
      soon.cancel();
    };
  }, [throttleMs, run, concernsUs]);
}

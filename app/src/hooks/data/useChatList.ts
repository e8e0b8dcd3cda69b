// The chats under a filter, live, with endless paging.
import type { Conversation, InboxFilter } from '@team-inbox/contract';
import { useCallback, useEffect, useMemo } from 'react';
import type { ApiError } from '../../api/errors';
import { client } from '../../services/client';
import { filterKey } from '../../stores/slices/inbox';
import { listSelector } from '../../stores/views';
import { useSelector } from '../selectors';
import { useLoad } from './useLoad';

/** When events have emptied a list to below this, its next page is fetched without scrolling. */
const LOW_WATER = 15;

export interface ChatList {
  chats: Conversation[];
  /** False until the first page has arrived, now or in an earlier run. */
  loaded: boolean;
  error: ApiError | undefined;
  hasMore: boolean;
  loadMore(): void;
  refetch(): Promise<void>;
}

/** Keep `filter` stable between renders. */
export function useChatList(filter: InboxFilter): ChatList {
  const key = filterKey(filter);
  const chats = useSelector(useMemo(() => listSelector(filter), [filter]));
  const floor = useSelector((state) => state.lists.get(key)?.floor);
  const syncCount = useSelector((state) => state.syncCount);
  const first = useLoad(useCallback(() => client.loaders.firstListPage(filter), [filter]));
  const next = useLoad(useCallback(() => client.loaders.nextListPage(filter), [filter]));
  const loaded = floor !== undefined;
  const isLow = chats.length < LOW_WATER;

  useEffect(() => {
    if (syncCount > 0) void first.run();
  }, [first.run, syncCount]);
  // The reducer unloads a list that it can no longer vouch for. The loader merges the two requests.
  useEffect(() => {
    if (syncCount > 0 && !loaded) void first.run();
  }, [first.run, syncCount, loaded]);
  useEffect(() => {
    if (syncCount > 0 && floor && isLow) void next.run();
  }, [next.run, syncCount, floor, isLow]);

  return {
    chats,
    loaded,
    error: first.error ?? next.error,
    hasMore: Boolean(floor),
    loadMore: useCallback(() => void (floor && next.run()), [floor, next.run]),
    refetch: next.error ? next.run : first.run,
  };
}

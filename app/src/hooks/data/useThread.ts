// One chat's thread: the cache at once, then the server's newest page, and pages either way.
import { api, type ThreadItem } from '@team-inbox/contract';
import { useCallback, useEffect, useMemo } from 'react';
import type { ApiError } from '../../api/errors';
import { attention, client, store } from '../../services/client';
import { itemsInRange, unloadedThread } from '../../stores/slices/threads';
import { afterPaint } from '../../utils/afterPaint';
import { useSelector } from '../selectors';
import { useLoad } from './useLoad';
import { useRefetch } from './useRefetch';

export interface ThreadState {
  /** Oldest first. */
  items: ThreadItem[];
  /** False until there is a page to show, at `position` or else at the live end. */
  loaded: boolean;
  /** The server has confirmed the chat and its rows since it was opened. */
  isFresh: boolean;
  error: ApiError | undefined;
  hasOlder: boolean;
  /** True when the rows stop short of the live end, after opening at a position. */
  hasNewer: boolean;
  loadingOlder: boolean;
  loadingNewer: boolean;
  loadOlder(): void;
  loadNewer(): void;
  /** Brings the rows around a position, or with none the newest, into `items`. Throws on failure. */
  jumpTo(position?: string): Promise<void>;
  retry(): Promise<void>;
}

const { loaders } = client;

/** Also fetches the chat itself, so that `useChat` has it after a link or a notification. */
export function useThread(chatId: string, position?: string): ThreadState {
  const thread = useSelector((state) => state.threads.get(chatId) ?? unloadedThread);
  const jumpTo = useCallback((to?: string) => loaders.thread(chatId, to), [chatId]);
  const opening = useLoad(
    useCallback(
      () => Promise.all([jumpTo(position), client.call(api.getConversation, { params: { id: chatId } })]),
      [chatId, position, jumpTo],
    ),
  );
  const older = useLoad(useCallback(() => loaders.olderRows(chatId), [chatId]));
  const newer = useLoad(useCallback(() => loaders.newerRows(chatId), [chatId]));

  useEffect(() => {
    if (store.getState().threads.get(chatId)?.range) return afterPaint(opening.run);
    void opening.run();
  }, [chatId, opening.run]);
  // Events keep a loaded range current, so a reconnect need not move the reader.
  useRefetch(() => {
    if (opening.error || !store.getState().threads.get(chatId)?.range) void opening.run();
  }, {});

  const items = useMemo(() => itemsInRange(thread), [thread]);
  const { range } = thread;
  const hasOlder = Boolean(range?.from);
  const hasNewer = Boolean(range?.to);
  const holdsGoal = position
    ? range && range.from <= position && position <= (range.to ?? position)
    : !hasNewer;

  return {
    items,
    loaded: range !== null && (Boolean(holdsGoal) || opening.settled),
    isFresh: range !== null && opening.settled && !opening.busy && !opening.error,
    error: opening.error ?? older.error ?? newer.error,
    hasOlder,
    hasNewer,
    loadingOlder: older.busy,
    loadingNewer: newer.busy,
    loadOlder: useCallback(() => void (hasOlder && older.run()), [hasOlder, older.run]),
    loadNewer: useCallback(() => void (hasNewer && newer.run()), [hasNewer, newer.run]),
    jumpTo,
    retry: older.error ? older.run : newer.error ? newer.run : opening.run,
  };
}

/** While `shown`, the chat can be read, colleagues see it open and it raises no push. */
export function useChatOnScreen(chatId: string, shown: boolean): void {
  useEffect(() => {
    if (!shown) return;
    let stop = afterPaint(() => {
      stop = attention.show(chatId);
    });
    return () => stop();
  }, [chatId, shown]);
}

// Fetches the threads at the top of the list ahead of time, so they open at once and can be read offline.
import type { Conversation } from '@team-inbox/contract';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { client, store } from '../../services/client';

const TOP = 10;
/** A pause keeps the list's own drawing first, and a busy list from fetching without end. */
const PAUSE_MS = 1500;
const REST_MS = 15_000;

export function usePrefetchThreads(chats: readonly Conversation[]): void {
  const missing = useLatestCallback(() => {
    const { threads, connection, inFront } = store.getState();
    if (connection !== 'online' || !inFront) return [];
    return chats.slice(0, TOP).filter(({ id }) => !threads.get(id)?.range);
  });

  useEffect(() => {
    let restUntil = 0;
    const timer = setInterval(() => {
      const wanted = Date.now() < restUntil ? [] : missing();
      if (wanted.length > 0) restUntil = Date.now() + REST_MS;
      // Opening the chat fetches it again, and shows any failure.
      for (const { id } of wanted) client.loaders.thread(id).catch(() => {});
    }, PAUSE_MS);
    return () => clearInterval(timer);
  }, [missing]);
}

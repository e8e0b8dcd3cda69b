// Fetches the threads at the top of the list ahead of time, so they open at once and can be read offline.
import type { Conversation } from '@team-inbox/contract';
import { useEffect } from 'react';
import { create } from 'zustand';
import { client, store } from '../../services/client';

const TOP = 10;
/** A pause keeps the list's own drawing first, and a busy list from fetching without end. */
const PAUSE_MS = 1500;
const REST_MS = 15_000;

export const useTopChatIds = create<readonly string[]>(() => []);

function missing(): string[] {
  const { threads, connection, inFront } = store.getState();
  if (connection !== 'online' || !inFront) return [];
  return useTopChatIds.getState().filter((id) => !threads.get(id)?.range);
}

export function usePrefetchThreads(chats: readonly Conversation[]): void {
  useEffect(() => {
    const ids = chats.slice(0, TOP).map(({ id }) => id);
    useTopChatIds.setState(ids, true);
  }, [chats]);

  useEffect(() => {
    let restUntil = 0;
    const timer = setInterval(() => {
      const wanted = Date.now() < restUntil ? [] : missing();
      if (wanted.length > 0) restUntil = Date.now() + REST_MS;
      // Opening the chat fetches it again, and shows any failure.
      for (const id of wanted) client.loaders.thread(id).catch(() => {});
    }, PAUSE_MS);
    return () => clearInterval(timer);
  }, []);
}

// What was unread when a chat was opened. After a link or a cold start, that is known only once the server answers.
import { useEffect, useState } from 'react';
import { store } from '../../services/client';
import type { Unread } from '../../stores/threadRows';
import { shownChat } from '../../stores/views';

export function useUnread(chatId: string, isFresh: boolean): Unread {
  const [unread, setUnread] = useState<Unread>(() => {
    const chat = shownChat(store.getState(), chatId);
    return { count: chat?.unread_count ?? 0, upTo: chat?.preview?.position ?? '' };
  });
  const [readHere] = useState(() => store.getState().localReads.get(chatId)?.count ?? 0);

  useEffect(() => {
    if (isFresh) return;
    // The server's own count is read, since the shown one is cleared the moment that it arrives.
    function recount(): void {
      const chat = store.getState().chats.get(chatId);
      if (!chat?.unread_count) return;
      const count = chat.unread_count - readHere;
      setUnread((last) => (count > last.count ? { count, upTo: chat.preview?.position ?? '' } : last));
    }
    // The chat may have arrived between the first drawing and now.
    recount();
    return store.subscribe(({ chats }, previous) => {
      if (chats.get(chatId) !== previous.chats.get(chatId)) recount();
    });
  }, [chatId, isFresh, readHere]);

  return unread;
}

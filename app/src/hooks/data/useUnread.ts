// A chat's unread messages: where it opens, which are marked new, and when they count as read.
import { arrivalOf, type Conversation } from '@team-inbox/contract';
import { useCallback, useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { attention, store } from '../../services/client';
import { unloadedThread } from '../../stores/slices/threads';
import type { Row, Unread } from '../../stores/threadRows';
import { NOTHING_UNSEEN, type Unseen, unseenIn, type Viewed } from '../../stores/unread';
import { shownChat } from '../../stores/views';
import { useChat, useSelector } from '../selectors';
import { type ThreadState, useThread } from './useThread';

interface OpenedThread {
  thread: ThreadState;
  /** What the unread lines mark. They stay when the chat is read. */
  unread: Unread | undefined;
  /** A search hit, or else the first unread message. */
  opensAt: string | undefined;
}

function unreadOf(chat: Conversation | undefined): Unread | undefined {
  return chat?.unread_from && chat.unread_count > 0
    ? { from: chat.unread_from, count: chat.unread_count }
    : undefined;
}

export function useOpenedThread(chatId: string, hit: string | undefined): OpenedThread {
  const chat = useChat(chatId);
  const current = unreadOf(chat);
  const [unread, setUnread] = useState(current);
  const [firstUnread, setFirstUnread] = useState(current?.from);
  const [isOpening, setIsOpening] = useState(true);
  const opensAt = hit ?? firstUnread;
  const thread = useThread(chatId, opensAt);

  // After a link or a cold start, what is unread is known only once the server has answered.
  if (isOpening && thread.isFresh && chat) setIsOpening(false);
  if (isOpening && current && current.from !== firstUnread) setFirstUnread(current.from);
  const arrivedLate = current && arrivalOf(current.from) > arrivalOf(chat?.preview?.position ?? '');
  if (current && (isOpening || arrivedLate) && !shallow(current, unread)) setUnread(current);
  return { thread, unread, opensAt };
}

/** Tell it which rows are in view. It has the chat marked read once what is unread has been among them. */
export function useUnseen(chatId: string): [Unseen, (inView: readonly Row[]) => void] {
  const [viewed] = useState<Viewed>(() => ({ ids: new Set(), top: '' }));
  const [unseen, setUnseen] = useState(NOTHING_UNSEEN);
  const counted = useRef(unseen);
  const drawnChat = useChat(chatId);
  const drawnThread = useSelector((state) => state.threads.get(chatId));

  const recount = useCallback(() => {
    const state = store.getState();
    const chat = shownChat(state, chatId);
    if (!chat) return;
    const next = unseenIn(chat, state.threads.get(chatId) ?? unloadedThread, viewed);
    // Every drawing reports its rows, so only a change may cause another.
    if (!shallow(counted.current, next)) setUnseen(next);
    counted.current = next;
    if (next.isCaughtUp) attention.caughtUp(chatId);
  }, [chatId, viewed]);
  useEffect(recount, [recount, drawnChat, drawnThread]);

  const noteInView = useCallback(
    (rows: readonly Row[]) => {
      const records = rows.flatMap((row) => (row.type === 'entry' ? row.entry.data : []));
      for (const { id } of records) viewed.ids.add(id);
      viewed.top = records[0]?.position || viewed.top;
      recount();
    },
    [viewed, recount],
  );
  return [unseen, noteInView];
}

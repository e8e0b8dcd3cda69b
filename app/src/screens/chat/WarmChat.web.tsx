// A browser compiles code as it first runs, which would double the time to open the first chat. So one chat is
// drawn outside the page while the app is idle. A hidden Activity runs no effects: nothing is fetched or marked read.
import { Activity, type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { store } from '../../stores/client';
import { ChatView } from './ChatView';

const AFTER_MS = 150;
const KEPT_MS = 3000;

export function WarmChat(): ReactNode {
  const [chatId, setChatId] = useState<string>();
  const [outside] = useState(() => document.createElement('div'));

  useEffect(() => {
    const timers = [
      setTimeout(() => {
        const { threads, chats } = store.getState();
        setChatId([...threads.keys()].at(-1) ?? [...chats.keys()][0]);
      }, AFTER_MS),
      setTimeout(() => setChatId(undefined), KEPT_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, []);

  if (!chatId) return null;
  return createPortal(
    <Activity mode="hidden">
      <ChatView conversationId={chatId} />
    </Activity>,
    outside,
  );
}

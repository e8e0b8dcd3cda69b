// A browser compiles code and finds fonts as it first needs them, which would double the time to open the first
// chat. So one chat is drawn outside the page while the app is idle. A hidden Activity runs no effects: nothing
// is fetched or marked read.
import { Activity, type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { store } from '../../services/client';
import { afterPaint } from '../../utils/afterPaint';
import { ChatView } from './ChatView';

function layOutOnce(drawn: Element): void {
  const copy = drawn.cloneNode(true) as HTMLElement;
  copy.style.cssText = 'position: fixed; inset: 0; visibility: hidden';
  document.body.append(copy);
  copy.getBoundingClientRect();
  copy.remove();
}

export function WarmChat(): ReactNode {
  const [chatId, setChatId] = useState<string>();
  const [outside] = useState(() => document.createElement('div'));

  useEffect(() => {
    const drawing = new MutationObserver(() => {
      drawing.disconnect();
      if (outside.firstElementChild) layOutOnce(outside.firstElementChild);
      setChatId(undefined);
    });
    drawing.observe(outside, { childList: true });
    const cancel = afterPaint(() => {
      const { threads, chats } = store.getState();
      setChatId([...threads.keys()].at(-1) ?? [...chats.keys()][0]);
    });
    return () => {
      drawing.disconnect();
      cancel();
    };
  }, [outside]);

  if (!chatId) return null;
  return createPortal(
    <Activity mode="hidden">
      <ChatView conversationId={chatId} />
    </Activity>,
    outside,
  );
}

// Lets the rows beneath it say why their chats wait, while the list is the queue.
import type { Conversation } from '@team-inbox/contract';
import { createContext, type ReactNode, use, useMemo } from 'react';
import { useWorkload } from '../../hooks/assignment/useWorkload';
import { queueReason } from '../assignment/waitWording';

const Explain = createContext<((chat: Conversation) => string) | null>(null);

export function QueueReasons({ isQueue, children }: { isQueue: boolean; children: ReactNode }): ReactNode {
  const { data } = useWorkload(isQueue);
  const explain = useMemo(
    () => (isQueue ? (chat: Conversation) => queueReason(chat, data) : null),
    [isQueue, data],
  );
  return <Explain value={explain}>{children}</Explain>;
}

export function useQueueReason(chat: Conversation): string | undefined {
  const explain = use(Explain);
  return chat.queued ? explain?.(chat) : undefined;
}

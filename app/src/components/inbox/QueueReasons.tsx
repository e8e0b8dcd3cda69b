// Lets the rows beneath it say why their chats wait, while the list is the queue.
import type { Conversation, Workload } from '@team-inbox/contract';
import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { useWorkload } from '../../hooks/assignment/useWorkload';
import { queueReason } from '../assignment/waitWording';

const Explain = createContext<((chat: Conversation) => string) | null>(null);

/** Apart from the list, so that no other list pays for it or is drawn anew on becoming the queue. */
function WorkloadFeed({ onData }: { onData: (data: Workload | undefined) => void }): null {
  const { data } = useWorkload();
  useEffect(() => onData(data), [data, onData]);
  return null;
}

export function QueueReasons({ isQueue, children }: { isQueue: boolean; children: ReactNode }): ReactNode {
  const [data, setData] = useState<Workload>();
  const explain = useMemo(
    () => (isQueue ? (chat: Conversation) => queueReason(chat, data) : null),
    [isQueue, data],
  );
  return (
    <Explain value={explain}>
      {isQueue && <WorkloadFeed onData={setData} />}
      {children}
    </Explain>
  );
}

export function useQueueReason(chat: Conversation): string | undefined {
  const explain = use(Explain);
  return chat.queued ? explain?.(chat) : undefined;
}

// "Take next": takes the queue's first chat, and opens it.
import { useRef, useState } from 'react';
import { ApiError } from '../../api/errors';
import { useMyId } from '../../hooks/selectors';
import { chats } from '../../services/client';
import { openChat } from '../../services/navigate';
import { toast } from '../../services/toast';
import { offerUndo } from './assignWithUndo';
import { agreesToGive } from './questions';

export function useTakeNext(): { takeNext: () => Promise<void>; taking: boolean } {
  const myId = useMyId();
  const [taking, setTaking] = useState(false);
  // A second press can come before the first has been drawn as busy, and would take a second chat.
  const running = useRef(false);

  async function takeNext(): Promise<void> {
    if (running.current || !myId) return;
    running.current = true;
    setTaking(true);
    try {
      if (!(await agreesToGive(myId, 1))) return;
      const taken = await chats.takeNext();
      openChat(taken.id);
      offerUndo(taken);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'queue_empty') toast.info(error.message);
      else toast.failure(error);
    } finally {
      running.current = false;
      setTaking(false);
    }
  }
  return { takeNext, taking };
}

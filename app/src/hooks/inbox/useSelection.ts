// Choosing chats to act on together.
import { type Conversation, type InboxFilter, LIMITS } from '@team-inbox/contract';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { t } from '../../locales';
import { client, store } from '../../services/client';
import { toast } from '../../services/toast';
import { filterKey } from '../../stores/slices/inbox';
import { listSelector, shownChat } from '../../stores/views';

export interface Selection {
  /** Null when not selecting. */
  ids: readonly string[] | null;
  /** Each chat as it was when its row was ticked, so that a move or a message since is not overridden. */
  ticked: readonly Conversation[];
  start(): void;
  stop(): void;
  toggle(chatId: string): void;
  /** The top of the list, up to the limit, fetching as much as that needs. */
  selectAll(): Promise<void>;
}

const sayLimit = () => toast.info(t('inbox.selection.limit', { count: LIMITS.bulkAssign }));

export function useSelection(filter: InboxFilter): Selection {
  const [ticked, setTicked] = useState<readonly Conversation[] | null>(null);
  const ids = useMemo(() => ticked?.map(({ id }) => id) ?? null, [ticked]);
  const stop = useCallback(() => setTicked(null), []);
  const selecting = ids !== null;

  useEffect(() => {
    if (!selecting || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      stop();
      return true;
    });
    return () => back.remove();
  }, [selecting, stop]);

  function toggle(chatId: string): void {
    const chosen = ticked ?? [];
    const chat = shownChat(store.getState(), chatId);
    if (ids?.includes(chatId)) setTicked(chosen.filter(({ id }) => id !== chatId));
    else if (chosen.length >= LIMITS.bulkAssign) sayLimit();
    else if (chat) setTicked([...chosen, chat]);
  }

  async function selectAll(): Promise<void> {
    const list = listSelector(filter);
    const floor = () => store.getState().lists.get(filterKey(filter))?.floor;
    try {
      while (floor() && list(store.getState()).length < LIMITS.bulkAssign) {
        await client.loaders.nextListPage(filter);
      }
    } catch (error) {
      toast.failure(error);
    }
    const chats = list(store.getState());
    const top = chats.slice(0, LIMITS.bulkAssign);
    setTicked((earlier) => earlier && top.map((chat) => earlier.find(({ id }) => id === chat.id) ?? chat));
    if (chats.length > LIMITS.bulkAssign) sayLimit();
  }

  return { ids, ticked: ticked ?? [], start: () => setTicked([]), stop, toggle, selectAll };
}

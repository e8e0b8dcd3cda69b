// Choosing chats to assign together.
import { type InboxFilter, LIMITS } from '@team-inbox/contract';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { t } from '../../locales';
import { client, store } from '../../services/client';
import { toast } from '../../services/toast';
import { filterKey } from '../../stores/slices/inbox';
import { listSelector } from '../../stores/views';

export interface Selection {
  /** Null when not selecting. */
  ids: readonly string[] | null;
  start(): void;
  stop(): void;
  toggle(chatId: string): void;
  /** The top of the list, up to the limit, fetching as much as that needs. */
  selectAll(): Promise<void>;
}

const sayLimit = () => toast.info(t('inbox.selection.limit', { count: LIMITS.bulkAssign }));

export function useSelection(filter: InboxFilter): Selection {
  const [ids, setIds] = useState<readonly string[] | null>(null);
  const stop = useCallback(() => setIds(null), []);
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
    const chosen = ids ?? [];
    if (chosen.includes(chatId)) setIds(chosen.filter((id) => id !== chatId));
    else if (chosen.length < LIMITS.bulkAssign) setIds([...chosen, chatId]);
    else sayLimit();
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
    setIds((now) => now && chats.slice(0, LIMITS.bulkAssign).map(({ id }) => id));
    if (chats.length > LIMITS.bulkAssign) sayLimit();
  }

  return { ids, start: () => setIds([]), stop, toggle, selectAll };
}

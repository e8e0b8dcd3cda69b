// The chats that a list shows: live at its top, steady while it is scrolled, and left alone while it is covered.
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Conversation, InboxFilter } from '@team-inbox/contract';
import {
  type RefObject,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useReducer,
  useRef,
  useState,
} from 'react';
import { store } from '../../services/client';
import { steadyOrder } from '../../stores/steadyOrder';

interface SteadyChats {
  shown: readonly Conversation[];
  onScroll(): void;
}

/** A new `topic` starts afresh. */
export function useSteadyChats(
  live: readonly Conversation[],
  topic: string,
  list: RefObject<FlashListRef<Conversation> | null>,
  sort?: InboxFilter['sort'],
): SteadyChats {
  const navigation = useNavigation();
  const [atTop, setAtTop] = useState(true);
  const [returns, countReturn] = useReducer((count: number) => count + 1, 0);
  const last = useRef({ topic, shown: live });
  useEffect(() => navigation.addListener('focus', countReturn), [navigation]);

  const shown = useMemo(() => {
    const { shown: before, topic: topicBefore } = last.current;
    if (topic !== topicBefore || before.length === 0 || !list.current) return live;
    if (!navigation.isFocused()) return before;
    if (atTop) return live;
    const { chats } = store.getState();
    const steady = steadyOrder(
      before,
      live,
      list.current.computeVisibleIndices(),
      (id) => chats.has(id),
      sort,
    );
    return steady.length === before.length && steady.every((chat, at) => chat === before[at])
      ? before
      : steady;
  }, [live, topic, atTop, returns, navigation, list, sort]);

  useLayoutEffect(() => {
    last.current = { topic, shown };
  });

  const onScroll = useCallback(() => setAtTop((list.current?.getFirstVisibleIndex() ?? 0) <= 0), [list]);
  return { shown, onScroll };
}

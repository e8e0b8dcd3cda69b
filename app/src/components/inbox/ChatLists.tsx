// The two lists that the Inbox shows: the chats under its filter, and what a search found.
import type { FlashListRef } from '@shopify/flash-list';
import type { FoundConversation, InboxFilter } from '@team-inbox/contract';
import Search from 'lucide-react-native/icons/search';
import {
  memo,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useCallback,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { Platform } from 'react-native';
import { useChatList } from '../../hooks/data/useChatList';
import type { ListSource } from '../../hooks/data/usePagedCall';
import { useFoundChats } from '../../hooks/inbox/useFoundChats';
import { usePrefetchThreads } from '../../hooks/inbox/usePrefetchThreads';
import { useSteadyChats } from '../../hooks/inbox/useSteadyChats';
import { useShortcuts } from '../../hooks/keys/useShortcuts';
import { useConnection } from '../../hooks/selectors';
import { t } from '../../locales';
import { currentChat } from '../../services/navigate';
import { filterKey } from '../../stores/slices/inbox';
import { SPACE } from '../../theme';
import { EmptyState, PagedList, Text } from '../ui';
import { ChatRow } from './ChatRow';
import { HiddenMatches } from './HiddenMatches';
import { InboxEmpty } from './InboxEmpty';
import type { RowHandlers } from './rowActions';
import { closeSwipedRow } from './SwipeRow';

interface RowsProps {
  handlers: RowHandlers;
  currentId: string | undefined;
  selectedIds: readonly string[] | null;
}

interface ListProps extends RowsProps {
  list: RefObject<FlashListRef<FoundConversation> | null>;
  onScroll?(): void;
  source: ListSource<FoundConversation>;
  empty: ReactElement;
  /** The list returns to its top when this changes. */
  topic: string;
  typed?: string;
}

const idOf = (chat: FoundConversation) => chat.id;

const Rows = memo(function Rows(props: ListProps): ReactNode {
  const { list, source, empty, topic, typed, handlers, currentId, selectedIds, onScroll } = props;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [list, topic]);

  function step(by: 1 | -1): void {
    // Not `currentId`, which lags behind a quick run of keys.
    const { id } = currentChat();
    const index = Math.max(0, source.items.findIndex((chat) => chat.id === id) + by);
    const chat = source.items[index];
    if (!chat) return;
    handlers.open(chat.id, chat.match?.position);
    const { startIndex = 0, endIndex = 0 } = list.current?.computeVisibleIndices() ?? {};
    if (index <= startIndex || index >= endIndex)
      void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }
  useShortcuts({ nextChat: () => step(1), previousChat: () => step(-1) });

  const renderItem = useCallback(
    ({ item }: { item: FoundConversation }) => (
      <ChatRow
        chat={item}
        match={item.match}
        typed={typed}
        handlers={handlers}
        current={item.id === currentId}
        checked={selectedIds?.includes(item.id)}
      />
    ),
    [typed, handlers, currentId, selectedIds],
  );

  return (
    <PagedList
      ref={list}
      testID="chat-list"
      source={source}
      empty={empty}
      keyExtractor={idOf}
      renderItem={renderItem}
      // A phone's default. A browser's is twice this, and every row drawn ahead is redrawn in a flood.
      drawDistance={250}
      // A browser would blur the composer at every scroll, and what is typed next would act as shortcuts.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      onScroll={onScroll}
      onScrollBeginDrag={closeSwipedRow}
    />
  );
});

export const FilteredChats = memo(function FilteredChats({
  filter,
  ...rows
}: RowsProps & { filter: InboxFilter }): ReactNode {
  const { chats, loaded, error, hasMore, loadMore, refetch } = useChatList(filter);
  const offline = useConnection() === 'offline';
  const list = useRef<FlashListRef<FoundConversation>>(null);
  const topic = filterKey(filter);
  const { shown, onScroll } = useSteadyChats(chats, topic, list, filter.sort);
  usePrefetchThreads(chats);
  const source = useMemo(
    () => ({
      items: shown,
      loading: (!loaded || hasMore) && !offline,
      // The Offline banner has said it already.
      error: offline ? undefined : error,
      hasMore,
      loadMore,
      refetch,
    }),
    [shown, loaded, hasMore, offline, error, loadMore, refetch],
  );
  const isWhole = loaded && !hasMore;
  const empty = useMemo(() => <InboxEmpty loaded={isWhole} />, [isWhole]);
  return <Rows {...rows} list={list} source={source} topic={topic} empty={empty} onScroll={onScroll} />;
});

interface FoundProps extends RowsProps {
  typed: string;
  /** Called once the search has answered, with its first hit if there is one. */
  onAnswer?(first: FoundConversation | undefined): void;
}

export function FoundChats({ typed, onAnswer, ...rows }: FoundProps): ReactNode {
  const source = useFoundChats(typed);
  useEffect(() => {
    if (!source.loading) onAnswer?.(source.error ? undefined : source.items[0]);
  });
  const list = useRef<FlashListRef<FoundConversation>>(null);
  const offline = useConnection() === 'offline';
  const empty = (
    <EmptyState icon={Search} title={t('inbox.empty.search')} message={t('inbox.empty.searchMessage')} />
  );
  return (
    <>
      {!offline && <HiddenMatches q={source.q} />}
      {offline && (
        <Text
          variant="small"
          color="muted"
          style={{ paddingHorizontal: SPACE.large, paddingBottom: SPACE.small }}
        >
          {t('inbox.searchOffline')}
        </Text>
      )}
      <Rows {...rows} list={list} source={source} topic={typed} typed={typed} empty={empty} />
    </>
  );
}

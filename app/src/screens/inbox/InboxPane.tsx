// The list side of the Inbox: its bars, search, rows and their sheets.
import { type FoundConversation, LIMITS } from '@team-inbox/contract';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { memo, type ReactNode, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AssignSheet } from '../../components/assignment/AssignSheet';
import { assignWithUndo } from '../../components/assignment/assignWithUndo';
import { FilteredChats, FoundChats } from '../../components/inbox/ChatLists';
import { FilterSheet } from '../../components/inbox/FilterSheet';
import { InboxBanners } from '../../components/inbox/InboxBanners';
import { NoChannel } from '../../components/inbox/InboxEmpty';
import { InboxFilters } from '../../components/inbox/InboxFilters';
import { InboxHeader } from '../../components/inbox/InboxHeader';
import { NEXT_CHAT_HEIGHT, NextChatBar, useOfferedChat } from '../../components/inbox/NextChatBar';
import { QueueReasons } from '../../components/inbox/QueueReasons';
import { type RowHandlers, rowActions } from '../../components/inbox/rowActions';
import {
  SELECTION_FOOTER_HEIGHT,
  SelectionFooter,
  SelectionHeader,
} from '../../components/inbox/SelectionBars';
import { closeSwipedRow } from '../../components/inbox/SwipeRow';
import { SelectionMenu } from '../../components/inbox/selection/SelectionMenu';
import { SnoozeSheet } from '../../components/snooze/SnoozeSheet';
import { ActionSheet, IconButton, SearchField, XStack, YStack } from '../../components/ui';
import { ToastsClearOfList } from '../../components/ui/ToastHost';
import { useActiveFilters, useInboxFilter } from '../../hooks/inbox/useInboxFilter';
import { useSelection } from '../../hooks/inbox/useSelection';
import { useShortcuts } from '../../hooks/keys/useShortcuts';
import { useChat, useSelector } from '../../hooks/selectors';
import { t } from '../../locales';
import { store } from '../../services/client';
import { openChat } from '../../services/navigate';
import { SPACE, useIsSplit } from '../../theme';

type OpenSheet =
  | { type: 'filter' | 'selection' }
  | { type: 'menu'; chatId: string }
  | { type: 'assign' | 'snooze'; chatIds: readonly string[] };

function RowMenu(props: { chatId: string; handlers: RowHandlers; onClose(): void }): ReactNode {
  const chat = useChat(props.chatId);
  if (!chat) return null;
  const actions = rowActions(chat, props.handlers).map(({ label, icon, onPress }) => ({
    label,
    icon,
    onPress,
  }));
  return <ActionSheet title={chat.contact.name} actions={actions} onClose={props.onClose} />;
}

export const InboxPane = memo(function InboxPane({
  currentId,
}: {
  currentId: string | undefined;
}): ReactNode {
  const filter = useInboxFilter();
  const filterCount = useActiveFilters().length;
  const hasNoChannel = useSelector((state) => state.directoryLoaded && state.channels.size === 0);
  const selection = useSelection(filter);
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const typed = search.trim();
  const { ids } = selection;
  const offered = useOfferedChat();
  const { bottom } = useSafeAreaInsets();
  const searchField = useRef<TextInput>(null);
  useShortcuts({ search: () => searchField.current?.focus() });

  // A search would hide the list that another screen has just asked for.
  const askedFor = useSelector((state) => state.inboxFilter);
  useEffect(() => setSearch(''), [askedFor]);

  const toggle = useRef(selection.toggle);
  useLayoutEffect(() => {
    toggle.current = selection.toggle;
  });
  const handlers = useMemo<RowHandlers>(
    () => ({
      open(chatId, position) {
        closeSwipedRow();
        Keyboard.dismiss();
        openChat(chatId, position);
      },
      take(chatId) {
        const { me } = store.getState();
        if (me) void assignWithUndo(chatId, me.id);
      },
      assign: (chatId) => setSheet({ type: 'assign', chatIds: [chatId] }),
      snooze: (chatId) => setSheet({ type: 'snooze', chatIds: [chatId] }),
      select: (chatId) => toggle.current(chatId),
      showMenu: (chatId) => setSheet({ type: 'menu', chatId }),
    }),
    [],
  );
  const rows = { handlers, currentId, selectedIds: ids };

  // On a phone, the search key only puts the keyboard away from the hits.
  const split = useIsSplit();
  const [opensHit, setOpensHit] = useState(false);
  function openHit(hit: FoundConversation | undefined): void {
    setOpensHit(false);
    if (hit) handlers.open(hit.id, hit.match?.position);
  }

  return (
    <YStack flex={1} backgroundColor="page">
      {ids ? <SelectionHeader selection={selection} offerAll={!typed} /> : <InboxHeader />}
      <InboxBanners />
      {hasNoChannel ? (
        <NoChannel />
      ) : (
        <YStack flex={1}>
          <XStack
            paddingLeft={SPACE.large}
            paddingRight={typed ? 16 : 4}
            paddingVertical={SPACE.small}
            gap={SPACE.tiny}
          >
            <YStack flex={1}>
              <SearchField
                ref={searchField}
                label={t('inbox.search')}
                onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && searchField.current?.blur()}
                value={search}
                onChangeText={(text) => {
                  setSearch(text);
                  setOpensHit(false);
                }}
                onSubmitEditing={() => setOpensHit(split && !ids)}
                maxLength={LIMITS.searchChars}
              />
            </YStack>
            {!typed && (
              <>
                <IconButton
                  icon={ListFilter}
                  label={t('inbox.filter.open')}
                  count={filterCount}
                  onPress={() => setSheet({ type: 'filter' })}
                />
                <IconButton
                  icon={ListChecks}
                  label={t('inbox.selection.start')}
                  color={ids ? 'accent' : 'text'}
                  onPress={ids ? selection.stop : selection.start}
                />
              </>
            )}
          </XStack>
          {!typed && <InboxFilters />}
          <QueueReasons isQueue={filter.queued === true && !typed}>
            {typed ? (
              <FoundChats {...rows} typed={typed} onAnswer={opensHit ? openHit : undefined} />
            ) : (
              <FilteredChats {...rows} filter={filter} />
            )}
          </QueueReasons>
        </YStack>
      )}
      {ids && (
        <SelectionFooter
          count={ids.length}
          onAssign={() => setSheet({ type: 'assign', chatIds: ids })}
          onSnooze={() => setSheet({ type: 'snooze', chatIds: ids })}
          onMore={() => setSheet({ type: 'selection' })}
        />
      )}
      {offered && !ids && <NextChatBar chat={offered} onOpen={handlers.open} paddingBottom={bottom} />}
      <ToastsClearOfList footerHeight={ids ? SELECTION_FOOTER_HEIGHT : offered ? NEXT_CHAT_HEIGHT : 0} />

      {sheet?.type === 'filter' && <FilterSheet onClose={closeSheet} />}
      {sheet?.type === 'menu' && <RowMenu chatId={sheet.chatId} handlers={handlers} onClose={closeSheet} />}
      {sheet?.type === 'selection' && (
        <SelectionMenu ticked={selection.ticked} onClose={closeSheet} onDone={selection.stop} />
      )}
      {sheet?.type === 'snooze' && (
        <SnoozeSheet conversationIds={sheet.chatIds} onClose={closeSheet} onSnoozed={selection.stop} />
      )}
      {sheet?.type === 'assign' && (
        <AssignSheet
          conversationIds={sheet.chatIds}
          ticked={sheet.chatIds === ids ? selection.ticked : undefined}
          onClose={closeSheet}
          onAssigned={selection.stop}
        />
      )}
    </YStack>
  );
});

// One chat: its header, its thread and the composer.
import { useIsFocused } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { memo, type ReactNode, useReducer, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WaitReasonStrip } from '../../components/assignment/WaitReasonStrip';
import { RunningFlowStrip } from '../../components/bots/RunningFlowStrip';
import { Composer } from '../../components/composer/Composer';
import { BlockedBanner } from '../../components/contacts/BlockedBanner';
import { NextChatBar, useOfferedChat } from '../../components/inbox/NextChatBar';
import { Thread } from '../../components/thread/Thread';
import { Banner, EmptyState, ErrorState, KeyboardAvoidingView, Screen, Skeleton } from '../../components/ui';
import { ConnectionBanner } from '../../components/ui/ConnectionBanner';
import type { ComposerHandle } from '../../hooks/chat/useComposer';
import { useChatOnScreen } from '../../hooks/data/useThread';
import { useOpenedThread } from '../../hooks/data/useUnread';
import { useChannel, useChat, useIsDeleted } from '../../hooks/selectors';
import { t } from '../../locales';
import { closeChat, replaceScreen } from '../../services/navigate';
import { usePalette } from '../../theme';
import { ChatHeader } from './ChatHeader';
import { Presence } from './Presence';

export interface ChatViewProps {
  conversationId: string;
  /** A search hit to open at. */
  position?: string;
  /** Given when the chat sits beside the list. */
  onClose?: () => void;
}

/** A chat that was handed on stays open on a phone, so that the customer can still be told. */
function NextAfter({ chatId }: { chatId: string }): ReactNode {
  const offered = useOfferedChat(chatId);
  return (
    offered && (
      <NextChatBar chat={offered} onOpen={(conversationId) => replaceScreen('Chat', { conversationId })} />
    )
  );
}

/** Apart from the chat, so that covering or uncovering it redraws nothing. */
function OnScreen({ chatId }: { chatId: string }): null {
  useChatOnScreen(chatId, useIsFocused());
  return null;
}

/** Key it by `conversationId`. */
export const ChatView = memo(function ChatView({
  conversationId,
  position,
  onClose,
}: ChatViewProps): ReactNode {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const chat = useChat(conversationId);
  const channel = useChannel(chat?.channel_id);
  const { thread, unread, opensAt } = useOpenedThread(conversationId, position);
  const gone = useIsDeleted(conversationId) || thread.error?.status === 404;
  const composer = useRef<ComposerHandle>(null);
  const [sentCount, countSent] = useReducer((count: number) => count + 1, 0);

  if (gone || !chat || !channel) {
    const leave = { label: t('chat.header.close'), onPress: closeChat };
    return (
      <Screen title={t('common.screens.Chat')} leading={onClose ? 'none' : 'back'}>
        {gone && (
          <EmptyState
            icon={MessageCircleOff}
            title={t('chat.gone')}
            message={t('chat.goneMessage')}
            action={leave}
          />
        )}
        {!gone && <OnScreen chatId={conversationId} />}
        {!gone && (thread.error ? <ErrorState error={thread.error} onRetry={thread.retry} /> : <Skeleton />)}
      </Screen>
    );
  }
  return (
    // The keyboard covers the home bar, so the room kept for that bar is given back while it is up.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1, backgroundColor: palette.page }}
    >
      <OnScreen chatId={conversationId} />
      <ChatHeader chat={chat} onClose={onClose} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ flexGrow: 0, flexShrink: 0, maxHeight: '20%' }}
      >
        {!onClose && <ConnectionBanner />}
        <BlockedBanner strip contact={chat.contact} />
        {chat.status === 'archived' && !chat.blocked && (
          <Banner strip icon={Archive} message={t('chat.header.archived')} />
        )}
        <RunningFlowStrip conversationId={conversationId} />
        <WaitReasonStrip conversationId={conversationId} />
      </ScrollView>
      <Thread
        key={opensAt}
        chatId={conversationId}
        contactName={chat.contact.name}
        thread={thread}
        unread={unread}
        position={position}
        composer={composer}
        sentCount={sentCount}
      />
      <View style={{ flexShrink: 1, paddingBottom: bottom }}>
        <NextAfter chatId={conversationId} />
        <Presence chatId={conversationId} />
        <Composer ref={composer} chat={chat} channel={channel.kind} onSent={countSent} />
      </View>
    </KeyboardAvoidingView>
  );
});

// The Inbox. Where there is room, the open chat sits beside the list.
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useDeferredValue } from 'react';
import { EmptyState, XStack, YStack } from '../../components/ui';
import { t } from '../../locales';
import { closeChat, type ScreenProps } from '../../services/navigate';
import { useIsSplit } from '../../theme';
import { ChatView } from '../chat/ChatView';
import { WarmChat } from '../chat/WarmChat';
import { InboxPane } from './InboxPane';

const LIST_WIDTH = 390;

export function InboxScreen({ route }: ScreenProps<'Inbox'>): ReactNode {
  const split = useIsSplit();
  const { conversationId, position } = route.params ?? {};
  // The chat is drawn first, and its row is marked a moment later.
  const currentId = useDeferredValue(split ? conversationId : undefined);
  return (
    <XStack flex={1} alignItems="stretch" backgroundColor="page">
      <YStack width={split ? LIST_WIDTH : '100%'}>
        <InboxPane currentId={currentId} />
      </YStack>
      {split && (
        <YStack flex={1} borderLeftWidth={1} borderColor="divider">
          {conversationId ? (
            <ChatView
              key={conversationId}
              conversationId={conversationId}
              position={position}
              onClose={closeChat}
            />
          ) : (
            <EmptyState
              icon={MessageCircle}
              title={t('inbox.empty.pickChat')}
              message={t('inbox.empty.pickChatMessage')}
            />
          )}
        </YStack>
      )}
      <WarmChat />
    </XStack>
  );
}

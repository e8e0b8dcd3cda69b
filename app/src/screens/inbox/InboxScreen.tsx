// The Inbox. Where there is room, the open chat sits beside the list.
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { Platform } from 'react-native';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { ShortcutsSheet } from '../../components/keys/ShortcutsSheet';
import { EmptyState, Skeleton, XStack, YStack } from '../../components/ui';
import { useShortcuts } from '../../hooks/keys/useShortcuts';
import { usePreference } from '../../hooks/selectors';
import { t } from '../../locales';
import { closeChat, type ScreenProps } from '../../services/navigate';
import { pressUndo } from '../../services/undoToast';
import { useFitsCustomer, useIsSplit } from '../../theme';
import { laterPart } from '../laterPart';
import { InboxPane } from './InboxPane';

const ChatSlot = laterPart('ChatSlot', <Skeleton />);
const CustomerPanel = laterPart('CustomerPanel');

const LIST_WIDTH = 376;

export function InboxScreen({ route }: ScreenProps<'Inbox'>): ReactNode {
  const split = useIsSplit();
  const { conversationId, position } = route.params ?? {};
  // The chat is drawn first, and its row and its customer follow a moment later.
  const currentId = useDeferredValue(split ? conversationId : undefined);
  const fitsCustomer = useFitsCustomer();
  const customerHidden = usePreference('customerHidden');
  const [showsKeys, setShowsKeys] = useState(false);
  const help = { label: t('triage.keys.title'), onPress: () => setShowsKeys(true) };
  useShortcuts({ help: help.onPress, undo: pressUndo });
  return (
    <XStack flex={1} alignItems="stretch" backgroundColor="page">
      <YStack width={split ? LIST_WIDTH : '100%'}>
        <InboxPane currentId={currentId} />
      </YStack>
      {split && (
        <YStack flex={1} borderLeftWidth={1} borderColor="divider">
          {conversationId ? (
            <ErrorBoundary key={conversationId}>
              <ChatSlot conversationId={conversationId} position={position} onClose={closeChat} />
            </ErrorBoundary>
          ) : (
            <EmptyState
              icon={MessageCircle}
              title={t('inbox.empty.pickChat')}
              message={t('inbox.empty.pickChatMessage')}
              action={Platform.OS === 'web' ? help : undefined}
            />
          )}
        </YStack>
      )}
      {conversationId && fitsCustomer && !customerHidden && <CustomerPanel chatId={currentId} />}
      {showsKeys && <ShortcutsSheet onClose={() => setShowsKeys(false)} />}
    </XStack>
  );
}

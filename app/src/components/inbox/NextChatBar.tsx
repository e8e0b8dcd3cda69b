// Where the next chat cannot open beside the list, it is one tap away.
import type { Conversation } from '@team-inbox/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { endOffer, useFinishedChat } from '../../hooks/inbox/goOn';
import { useChat, useSelector } from '../../hooks/selectors';
import { t } from '../../locales';
import { chatAfter } from '../../stores/nextChat';
import { useIsSplit } from '../../theme';
import { Avatar, IconButton, ListRow, YStack } from '../ui';

export const NEXT_CHAT_HEIGHT = 64;

/** With `afterId`, only while that is the chat which was finished. */
export function useOfferedChat(afterId?: string): Conversation | undefined {
  const finished = useFinishedChat();
  const isOffered = !useIsSplit() && finished !== null && finished.id === (afterId ?? finished.id);
  return useChat(useSelector((state) => (isOffered ? chatAfter(state, finished)?.id : undefined)));
}

interface NextChatBarProps {
  chat: Conversation;
  onOpen(chatId: string): void;
  paddingBottom?: number;
}

export function NextChatBar({ chat: { id, contact }, onOpen, paddingBottom }: NextChatBarProps): ReactNode {
  return (
    <YStack backgroundColor="accentTint" paddingBottom={paddingBottom}>
      <ListRow
        chevron
        testID="next-chat"
        leading={<Avatar id={contact.id} name={contact.name} size={34} />}
        title={t('triage.next', { name: contact.name })}
        subtitle={t('triage.nextHint')}
        actions={<IconButton icon={X} color="muted" label={t('triage.hideNext')} onPress={endOffer} />}
        onPress={() => onOpen(id)}
      />
    </YStack>
  );
}

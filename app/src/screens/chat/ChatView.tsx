// One chat: its header, its thread and the composer.
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { Button, Screen, Text, TextField, XStack } from '../../components/ui';
import { useChatOnScreen, useThread } from '../../hooks/data/useThread';
import { toast } from '../../services/toast';
import { outbox } from '../../stores/client';
import { useChat } from '../../stores/selectors';

interface ChatViewProps {
  conversationId: string;
  position?: string;
  onClose?: () => void;
}

export function ChatView({ conversationId, position, onClose }: ChatViewProps): ReactNode {
  const chat = useChat(conversationId);
  const { items } = useThread(conversationId, position);
  const [body, setBody] = useState('');
  useChatOnScreen(conversationId, useIsFocused());
  const send = (kind: 'sendMessage' | 'sendNote') => () =>
    outbox[kind](conversationId, { body }).then(() => setBody(''), toast.failure);
  const footer = (
    <>
      <TextField label="Message" value={body} onChangeText={setBody} />
      <XStack gap={8}>
        <Button grow kind="secondary" label="Add note" onPress={send('sendNote')} />
        <Button grow label="Send" onPress={send('sendMessage')} />
      </XStack>
    </>
  );
  return (
    <Screen title={chat?.contact.name ?? ''} leading="back" onBack={onClose} footer={footer}>
      <ScrollView contentContainerStyle={{ gap: 8, padding: 16 }}>
        {items.map(({ type, data }) =>
          type === 'assignment' ? null : (
            <Text key={data.id}>{`${data.body} (${type === 'note' ? 'Internal' : data.status})`}</Text>
          ),
        )}
      </ScrollView>
    </Screen>
  );
}

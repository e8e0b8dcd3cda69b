// A chat as a screen of its own, where there is no room for it beside the list.
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../services/navigate';
import { ChatSlot } from './ChatSlot';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const { conversationId, position } = route.params;
  return <ChatSlot key={conversationId} conversationId={conversationId} position={position} />;
}

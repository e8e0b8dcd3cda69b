// What a row may ask of the chat around it. The value never changes, so rows do not redraw for it.
import type { Message } from '@team-inbox/contract';
import { createContext, use } from 'react';
import type { ShownFile } from '../../hooks/chat/fileLinks';
import type { Written } from '../../stores/threadRows';

export interface ThreadActions {
  showMenu(entry: Written): void;
  showFile(shown: ShownFile): void;
  goTo(message: Message): void;
  quote(messageId: string): void;
}

export const ThreadActionsContext = createContext<ThreadActions | null>(null);

export function useThreadActions(): ThreadActions {
  const actions = use(ThreadActionsContext);
  if (!actions) throw new Error('A thread row was drawn outside a thread');
  return actions;
}

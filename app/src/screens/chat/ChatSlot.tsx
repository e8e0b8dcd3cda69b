// Where a screen shows a chat. A phone draws it there and then, and only a browser has any ready.
import type { ReactNode } from 'react';

export { ChatView as ChatSlot } from './ChatView';

export function DrawnChats(): ReactNode {
  return null;
}

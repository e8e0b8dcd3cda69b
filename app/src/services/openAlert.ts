// Where a tap on an alert leads, from the list, the banner or the system's tray.
import type { AlertTarget } from '@team-inbox/contract';
import { navigate, navigationRef, openChat, openSection } from './navigate';

/** A chat opens over these at any width, so that Back returns to the list. */
const ALERT_LISTS = ['Notifications', 'AlertChats'];

export function openAlert({
  conversation_id: conversationId,
  position,
  group_id,
  screen,
}: AlertTarget): void {
  const onTop = ALERT_LISTS.includes(navigationRef.getCurrentRoute()?.name ?? '');
  if (screen) openSection('Broadcasts');
  else if (group_id) navigate('AlertChats', { alertId: group_id });
  else if (!conversationId) navigate('Notifications');
  else if (onTop) navigate('Chat', { conversationId, position, onTop });
  else openChat(conversationId, position);
}

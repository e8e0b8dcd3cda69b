// These screens load together.
export { AlertChatsScreen } from './AlertChatsScreen';
export { NotificationsScreen } from './NotificationsScreen';

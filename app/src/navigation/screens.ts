// The component behind each route.
import type { ComponentType } from 'react';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { lazyScreen } from './lazyScreen';
import type { ScreenProps } from './navigate';
import type { RouteName } from './routes';

export const SCREENS: { [Name in RouteName]?: ComponentType<ScreenProps<Name>> } = {
  Inbox: InboxScreen,
  Chat: ChatScreen,
  Notifications: lazyScreen(
    async () => (await import('../screens/notifications/NotificationsScreen')).NotificationsScreen,
  ),
  Workload: lazyScreen(async () => (await import('../screens/workload/WorkloadScreen')).WorkloadScreen),
  Routing: lazyScreen(async () => (await import('../screens/routing/RoutingScreen')).RoutingScreen),
  AssignmentLog: lazyScreen(
    async () => (await import('../screens/assignmentLog/AssignmentLogScreen')).AssignmentLogScreen,
  ),
  Team: lazyScreen(async () => (await import('../screens/team/TeamScreen')).TeamScreen),
  Settings: lazyScreen(async () => (await import('../screens/settings/SettingsScreen')).SettingsScreen),
  Channels: lazyScreen(async () => (await import('../screens/settings/ChannelsScreen')).ChannelsScreen),
};

// The component behind each route.
import type { ComponentType } from 'react';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import type { ScreenProps } from '../services/navigate';
import type { RouteName } from '../services/routes';
import { lazyScreen } from '../utils/lazyScreen';

export const SCREENS: { [Name in RouteName]?: ComponentType<ScreenProps<Name>> } = {
  Inbox: InboxScreen,
  Chat: ChatScreen,
  Notifications: lazyScreen(async () => (await import('../screens/notifications')).NotificationsScreen),
  AlertChats: lazyScreen(async () => (await import('../screens/notifications')).AlertChatsScreen),
  Workload: lazyScreen(async () => (await import('../screens/workload/WorkloadScreen')).WorkloadScreen),
  Reports: lazyScreen(async () => (await import('../screens/reports/ReportsScreen')).ReportsScreen),
  Routing: lazyScreen(async () => (await import('../screens/routing/RoutingScreen')).RoutingScreen),
  AssignmentLog: lazyScreen(
    async () => (await import('../screens/assignmentLog/AssignmentLogScreen')).AssignmentLogScreen,
  ),
  Team: lazyScreen(async () => (await import('../screens/team/TeamScreen')).TeamScreen),
  BotFlows: lazyScreen(async () => (await import('../screens/bots')).BotFlowsScreen),
  Bookings: lazyScreen(async () => (await import('../screens/bots')).BookingsScreen),
  BotFlow: lazyScreen(async () => (await import('../screens/bots')).BotFlowScreen),
  Contacts: lazyScreen(async () => (await import('../screens/contacts/ContactsScreen')).ContactsScreen),
  Contact: lazyScreen(async () => (await import('../screens/contacts/ContactScreen')).ContactScreen),
  CustomFields: lazyScreen(
    async () => (await import('../screens/contacts/CustomFieldsScreen')).CustomFieldsScreen,
  ),
  Templates: lazyScreen(async () => (await import('../screens/templates/TemplatesScreen')).TemplatesScreen),
  Broadcasts: lazyScreen(
    async () => (await import('../screens/broadcasts/BroadcastsScreen')).BroadcastsScreen,
  ),
  Broadcast: lazyScreen(async () => (await import('../screens/broadcasts/BroadcastScreen')).BroadcastScreen),
  BroadcastBuilder: lazyScreen(
    async () => (await import('../screens/broadcasts/BuilderScreen')).BuilderScreen,
  ),
  Settings: lazyScreen(async () => (await import('../screens/settings/SettingsScreen')).SettingsScreen),
  Channels: lazyScreen(async () => (await import('../screens/settings/ChannelsScreen')).ChannelsScreen),
};

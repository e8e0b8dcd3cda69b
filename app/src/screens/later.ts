// Everything that the Inbox does not need. It is one download, since whatever two downloads share joins the first.

export { AssignmentLogScreen } from './assignmentLog/AssignmentLogScreen';
export { BookingsScreen } from './bots/BookingsScreen';
export { BotFlowScreen } from './bots/BotFlowScreen';
export { BotFlowsScreen } from './bots/BotFlowsScreen';
export { BroadcastScreen } from './broadcasts/BroadcastScreen';
export { BroadcastsScreen } from './broadcasts/BroadcastsScreen';
export { BuilderScreen } from './broadcasts/BuilderScreen';
export { ChatScreen } from './chat/ChatScreen';
export { ChatSlot, DrawnChats } from './chat/ChatSlot';
export { CustomerPanel } from './chat/customer/CustomerPanel';
export { ContactScreen } from './contacts/ContactScreen';
export { ContactsScreen } from './contacts/ContactsScreen';
export { CustomFieldsScreen } from './contacts/CustomFieldsScreen';
export { AlertChatsScreen } from './notifications/AlertChatsScreen';
export { NotificationsScreen } from './notifications/NotificationsScreen';
export { ReportsScreen } from './reports/ReportsScreen';
export { RoutingScreen } from './routing/RoutingScreen';
export { ChannelsScreen } from './settings/ChannelsScreen';
export { SettingsScreen } from './settings/SettingsScreen';
export { TeamScreen } from './team/TeamScreen';
export { TemplatesScreen } from './templates/TemplatesScreen';
export { WorkloadScreen } from './workload/WorkloadScreen';

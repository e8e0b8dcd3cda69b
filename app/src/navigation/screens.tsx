// The component behind each route.
import { useRoute } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { Screen, Skeleton } from '../components/ui';
import { t } from '../locales';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { laterPart } from '../screens/laterPart';
import type { ScreenProps } from '../services/navigate';
import type { RouteName } from '../services/routes';

function LoadingScreen(): ReactNode {
  return (
    <Screen title={t(`common.screens.${useRoute().name as RouteName}`)}>
      <Skeleton />
    </Screen>
  );
}

const loading = <LoadingScreen />;

export const SCREENS: { [Name in RouteName]?: ComponentType<ScreenProps<Name>> } = {
  Inbox: InboxScreen,
  Chat: laterPart('ChatScreen', loading),
  Notifications: laterPart('NotificationsScreen', loading),
  AlertChats: laterPart('AlertChatsScreen', loading),
  Workload: laterPart('WorkloadScreen', loading),
  Reports: laterPart('ReportsScreen', loading),
  Routing: laterPart('RoutingScreen', loading),
  AssignmentLog: laterPart('AssignmentLogScreen', loading),
  Team: laterPart('TeamScreen', loading),
  BotFlows: laterPart('BotFlowsScreen', loading),
  Bookings: laterPart('BookingsScreen', loading),
  BotFlow: laterPart('BotFlowScreen', loading),
  Contacts: laterPart('ContactsScreen', loading),
  Contact: laterPart('ContactScreen', loading),
  CustomFields: laterPart('CustomFieldsScreen', loading),
  Templates: laterPart('TemplatesScreen', loading),
  Broadcasts: laterPart('BroadcastsScreen', loading),
  Broadcast: laterPart('BroadcastScreen', loading),
  BroadcastBuilder: laterPart('BuilderScreen', loading),
  Settings: laterPart('SettingsScreen', loading),
  Channels: laterPart('ChannelsScreen', loading),
};

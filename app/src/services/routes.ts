// Every route: its params, its web address under /app/, and who may open it.
import type { Access } from '@team-inbox/contract';

export type RouteParams = {
  /** The params name the chat beside the list, on a wide screen. */
  Inbox: { conversationId?: string; position?: string } | undefined;
  /** `onTop` keeps it a screen of its own on a wide screen too. */
  Chat: { conversationId: string; position?: string; onTop?: boolean };
  Notifications: undefined;
  AlertChats: { alertId: string };
  Contacts: undefined;
  Contact: { contactId: string };
  Workload: undefined;
  Reports: undefined;
  Routing: undefined;
  AssignmentLog: undefined;
  Team: undefined;
  Templates: undefined;
  Broadcasts: undefined;
  Broadcast: { broadcastId: string };
  /** With `parentId`, the new broadcast goes to that one's non-repliers. */
  BroadcastBuilder: { broadcastId?: string; parentId?: string } | undefined;
  BotFlows: undefined;
  BotFlow: { flowId?: string } | undefined;
  Bookings: undefined;
  Settings: undefined;
  Channels: undefined;
  CustomFields: undefined;
};
export type RouteName = keyof RouteParams;

interface Route {
  path: string;
  access: Access;
  /** The screen that Back leads to when this one was opened by a link. The drawer's screens have none. */
  parent?: RouteName;
}

export const ROUTES: Record<RouteName, Route> = {
  Inbox: { path: 'inbox/:conversationId?', access: 'member' },
  Chat: { path: 'chats/:conversationId', access: 'member', parent: 'Inbox' },
  Notifications: { path: 'notifications', access: 'member', parent: 'Inbox' },
  AlertChats: { path: 'notifications/:alertId', access: 'member', parent: 'Notifications' },
  Contacts: { path: 'contacts', access: 'member' },
  Contact: { path: 'contacts/:contactId', access: 'member', parent: 'Contacts' },
  Workload: { path: 'workload', access: 'member' },
  Reports: { path: 'reports', access: 'member' },
  Routing: { path: 'routing', access: 'admin' },
  AssignmentLog: { path: 'assignment-log', access: 'admin' },
  Team: { path: 'team', access: 'admin' },
  Templates: { path: 'templates', access: 'member' },
  Broadcasts: { path: 'broadcasts', access: 'admin' },
  Broadcast: { path: 'broadcasts/:broadcastId', access: 'admin', parent: 'Broadcasts' },
  BroadcastBuilder: { path: 'broadcast-builder/:broadcastId?', access: 'admin', parent: 'Broadcasts' },
  BotFlows: { path: 'bot-flows', access: 'admin' },
  BotFlow: { path: 'bot-flow/:flowId?', access: 'admin', parent: 'BotFlows' },
  Bookings: { path: 'bookings', access: 'admin', parent: 'BotFlows' },
  Settings: { path: 'settings', access: 'member' },
  Channels: { path: 'settings/channels', access: 'admin', parent: 'Settings' },
  CustomFields: { path: 'settings/custom-fields', access: 'admin', parent: 'Settings' },
};

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];

// The caller's notifications.
import { z } from 'zod';
import { byId, done, idField, pageOf, pageQuery } from '../fields';
import { LIMITS } from '../limits';
import { Conversation } from '../records/conversations';
import { Notification, ReachTest } from '../records/notifications';
import { AlertPreferences } from '../records/team';
import type { Call } from './call';

export const notificationCalls = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'member',
    summary: 'What the caller has yet to look at, newest first',
    query: pageQuery,
    response: pageOf(Notification),
  },
  listAlertChats: {
    method: 'GET',
    path: '/notifications/:id/conversations',
    access: 'member',
    summary: 'The chats that an alert still counts; 404 once it is over',
    params: byId,
    query: pageQuery,
    response: pageOf(Conversation),
  },
  dismissNotifications: {
    method: 'POST',
    path: '/notifications/dismiss',
    access: 'member',
    summary: 'Dismiss some, or with no ids all',
    body: z.object({ ids: z.array(idField).max(LIMITS.maxPageSize).optional() }),
    response: done,
  },
  sendTestNotification: {
    method: 'POST',
    path: '/notifications/test',
    access: 'member',
    summary: 'Send yourself a test, and learn what became of its push and its mail',
    response: ReachTest,
  },
  updatePreferences: {
    method: 'PATCH',
    path: '/me/preferences',
    access: 'member',
    summary: 'Switch off kinds of alert, sound or mail, or hide previews',
    body: AlertPreferences.partial(),
    response: AlertPreferences,
  },
} as const satisfies Record<string, Call>;

// Every REST call, by name.
import { accountCalls } from './calls/account';
import { assignmentCalls } from './calls/assignment';
import { channelCalls } from './calls/channels';
import { contactCalls } from './calls/contacts';
import { conversationCalls } from './calls/conversations';
import { messageCalls } from './calls/messages';
import { notificationCalls } from './calls/notifications';
import { teamCalls } from './calls/team';
import { templateCalls } from './calls/templates';

export const api = {
  ...accountCalls,
  ...teamCalls,
  ...channelCalls,
  ...conversationCalls,
  ...messageCalls,
  ...assignmentCalls,
  ...notificationCalls,
  ...contactCalls,
  ...templateCalls,
} as const;

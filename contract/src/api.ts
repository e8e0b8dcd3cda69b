// Every REST call, by name.
import { accountCalls } from './calls/account';
import { assignmentCalls } from './calls/assignment';
import { bookingCalls } from './calls/bookings';
import { botCalls } from './calls/bots';
import { broadcastCalls } from './calls/broadcasts';
import { channelCalls } from './calls/channels';
import { contactCalls } from './calls/contacts';
import { conversationCalls } from './calls/conversations';
import { customFieldCalls } from './calls/customFields';
import { departmentCalls } from './calls/departments';
import { hoursCalls } from './calls/hours';
import { messageCalls } from './calls/messages';
import { notificationCalls } from './calls/notifications';
import { paymentCalls } from './calls/payments';
import { reportCalls } from './calls/reports';
import { selectionCalls } from './calls/selections';
import { teamCalls } from './calls/team';
import { templateCalls } from './calls/templates';

export const api = {
  ...accountCalls,
  ...teamCalls,
  ...channelCalls,
  ...conversationCalls,
  ...selectionCalls,
  ...messageCalls,
  ...assignmentCalls,
  ...departmentCalls,
  ...hoursCalls,
  ...reportCalls,
  ...notificationCalls,
  ...contactCalls,
  ...customFieldCalls,
  ...templateCalls,
  ...broadcastCalls,
  ...botCalls,
  ...bookingCalls,
  ...paymentCalls,
} as const;

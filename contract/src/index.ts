// What the app and the server agree on. No I/O.
// The calls are exported by name, so that the app builds their schemas only after its first screen.
export { api } from './api';
export { codeField } from './calls/account';
export { flowNodeField } from './calls/bots';
export { broadcastBody } from './calls/broadcasts';
export type { Call, CallInput, CallResult, CheckedInput, ErrorBody } from './calls/call';
export { connectChannelBody } from './calls/channels';
export { contactBody } from './calls/contacts';
export { CUSTOM_KEY_CHARS } from './calls/customFields';
export { departmentFields } from './calls/departments';
export { weekField } from './calls/hours';
export { sendMessageBody } from './calls/messages';
export { webhookSecretField } from './calls/payments';
export type { PeriodQuery } from './calls/reports';
export { chatLimitField, type LeavingChoice } from './calls/team';
export {
  type Change,
  type ChangesFrame,
  ClientFrame,
  type EventType,
  HelloFrame,
  type PresenceFrame,
  type ServerFrame,
  SOCKET_UNAUTHORIZED,
  type Viewer,
  type WorkspaceEvent,
} from './events';
export * from './fields';
export * from './limits';
export * from './records/assignments';
export * from './records/bookings';
export * from './records/bots';
export * from './records/broadcasts';
export * from './records/channels';
export * from './records/contacts';
export * from './records/conversations';
export * from './records/hours';
export * from './records/messages';
export * from './records/notifications';
export * from './records/payments';
export * from './records/removals';
export * from './records/reports';
export * from './records/routing';
export * from './records/team';
export * from './records/templates';
export * from './rules/alerts';
export * from './rules/audience';
export * from './rules/broadcasts';
export * from './rules/customFields';
export * from './rules/digits';
export * from './rules/flows';
export * from './rules/handOver';
export * from './rules/inbox';
export * from './rules/money';
export * from './rules/plainProblems';
export * from './rules/roles';
export * from './rules/sending';
export * from './rules/templates';
export * from './rules/unread';
export * from './rules/weeklySpans';

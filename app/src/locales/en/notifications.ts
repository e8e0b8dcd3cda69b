// The Notifications screen. The server words each notification itself.
export const notifications = {
  clearAll: 'Clear all',
  dismiss: 'Dismiss: {{title}}',
  messages: '{{count}} messages',
  emptyTitle: 'You are all caught up',
  empty: 'New messages, chats assigned to you and mentions appear here until you open them.',
} as const;

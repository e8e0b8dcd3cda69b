// The Inbox, and pushes that the app words itself.
export const inbox = {
  push: {
    channel: 'Chats and assignments',
    summary_one: '{{count}} notification is waiting',
    summary_other: '{{count}} notifications are waiting',
  },
} as const;

// Putting chats away until later.
export const snooze = {
  action: 'Snooze',
  titleNamed: 'Snooze {{name}}',
  titleMany: 'Snooze {{count}} chats',
  hint: 'A snoozed chat comes back needing a reply, and sooner if the customer writes.',
  times: {
    inAnHour: 'In an hour',
    afternoon: 'This afternoon',
    tomorrow: 'Tomorrow morning',
    opening: 'Next opening',
    nextWeek: 'Next week',
  },
  choose: 'Choose a time',
  until: 'Snooze until',
  missing: 'Choose a day and a time.',
  past: 'Choose a time in the future.',
  tooFar: 'A chat can be snoozed for at most 90 days.',
  pastWindow: {
    title: 'Snooze past the reply window?',
    message:
      'You can reply freely until {{when}}. After that the customer has to write first, or on WhatsApp be sent a template.',
    messageMany:
      'The 24-hour reply window closes before then on {{count}} of these chats. After that the customer has to write first, or on WhatsApp be sent a template.',
    confirm: 'Snooze anyway',
  },
  done: 'Snoozed until {{when}}',
  doneMany: '{{count}} snoozed until {{when}}',
  failed: 'Not snoozed: {{names}}',
  undone: 'Snooze undone',
  wake: 'Wake now',
  woken: 'Back in the inbox',
  line: '{{name}} snoozed this chat (until {{when}})',
  endedLine: '{{name}} ended the snooze',
} as const;

// Large removals that are under way.
export const removals = {
  member: 'Handing over what {{name}} held: {{percent}}%',
  hand_over: 'Handing over the waiting chats of {{name}}: {{percent}}%',
  channel: 'Erasing the chats of {{name}}: {{percent}}%',
  contact: 'Erasing a deleted contact’s messages: {{percent}}%',
  custom_field: 'Clearing {{name}} from your contacts: {{percent}}%',
  broadcast: 'Deleting the broadcast {{name}}: {{percent}}%',
  quiet_chats: 'Archiving quiet chats: {{percent}}%',
  flow: 'Taking chats out of {{name}}: {{percent}}%',
} as const;

// Second migration: keeps the steps of upkeep short, since each stops the embedded database.

const UNSEARCHED = [
  'preview',
  'wait',
  'ended_wait',
  'hand_over',
  'news',
  'undo',
  'group_alerts',
  'bot_state',
];

/** Sorting JSON is most of what an analyze takes, and no plan depends on it. A write files the pending list whole. */
export const upkeepSchema = `
alter table conversations ${UNSEARCHED.map((column) => `alter ${column} set statistics 0`)};
alter table messages alter meta set statistics 0, alter body set statistics 0;
alter index messages_search set (gin_pending_list_limit = 128);
alter index contacts_search set (gin_pending_list_limit = 128);
`;

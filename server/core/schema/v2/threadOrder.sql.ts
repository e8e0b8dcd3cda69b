// Where a chat's unread messages start, and how far in time its thread has come.
export const threadOrderSchema = `
alter table conversations add column unread_from text, add column thread_end timestamptz;

update conversations chat set unread_from = (
  select min(position) from (
    select position from messages
    where conversation_id = chat.id and direction = 'in' and kind <> 'notice'
    order by position desc limit chat.unread_count
  ) unread
) where unread_count > 0;
`;

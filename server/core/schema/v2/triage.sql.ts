// Second migration: blocked contacts, and what a chat knows of its scheduled and newest messages.

/** The census holds null for a contact who is not blocked, which keeps the ids of its rows. */
export const triageSchema = `
alter table contacts add column blocked boolean not null default false;
alter table contact_census add column blocked boolean;
alter table conversations add column blocked boolean not null default false,
  add column scheduled_count int not null default 0,
  add column inbound_seq bigint not null default 0;

update conversations set scheduled_count = scheduled.count
from (select conversation_id, count(*) from messages where status = 'scheduled' group by 1) scheduled
where id = scheduled.conversation_id;

create index inbox_blocked on conversations (workspace_id, status, last_message_at, id) where blocked;
create index inbox_scheduled on conversations (workspace_id, status, last_message_at, id) where scheduled_count > 0;
`;

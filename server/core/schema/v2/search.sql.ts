// Second migration: search covers notes and more of the other rows. Stored rows catch up in the background.

export const searchSchema = `
alter table notes add column search tsvector;
create index notes_search on notes using gin (search) with (gin_pending_list_limit = 128) where search is not null;

-- The rows of a table, up to this id, whose search words are an earlier version's.
create table search_backlog (
  table_name text primary key,
  up_to uuid not null
);
insert into search_backlog
  (select 'contacts', id from contacts order by id desc limit 1)
  union all (select 'messages', id from messages order by id desc limit 1)
  union all (select 'notes', id from notes order by id desc limit 1);
`;

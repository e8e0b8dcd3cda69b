// Second migration: large removals that are under way, and what lets their steps and a page of flows stay small.

export const removalsSchema = `
create table removals (
  id uuid primary key,
  seq bigint not null,
  workspace_id uuid not null references workspaces on delete cascade,
  kind text not null,
  label text not null,
  done int not null,
  total int not null,
  state jsonb not null,
  hidden_id uuid
);
create index parked_events_by_channel on parked_events (channel_id);
alter table bot_flows add node_bytes int generated always as (octet_length(nodes::text)) stored;
`;

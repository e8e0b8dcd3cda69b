// First migration: segments, custom fields, quick replies and broadcasts.

export const outreachSchema = `
create table segments (
  id uuid primary key,
  seq bigint not null,
  workspace_id uuid not null references workspaces on delete cascade,
  name text not null,
  include_tags text[] not null,
  exclude_tags text[] not null
);
create index segments_by_workspace on segments (workspace_id);

create table custom_fields (
  id uuid primary key,
  seq bigint not null,
  workspace_id uuid not null references workspaces on delete cascade,
  key text not null,
  label text not null,
  type text not null,
  options text[] not null,
  unique (workspace_id, key)
);

create table quick_replies (
  id uuid primary key,
  seq bigint not null,
  workspace_id uuid not null references workspaces on delete cascade,
  shortcut text not null,
  body text not null,
  unique (workspace_id, shortcut)
);

create table broadcasts (
  id uuid primary key,
  seq bigint not null,
  workspace_id uuid not null,
  channel_id uuid not null references channels on delete cascade,
  template_id uuid not null,
  template_name text not null,
  template_body text not null,
  include_tags text[] not null,
  exclude_tags text[] not null,
  vars jsonb not null,
  send_at timestamptz,
  status text not null,
  error text,
  parent_id uuid,
  counts jsonb not null,
  created_at timestamptz not null,
  started_at timestamptz,
  listed_up_to uuid,
  fed_up_to uuid,
  fed_at timestamptz,
  unreported boolean not null
) with (fillfactor = 50);
create index broadcasts_by_workspace on broadcasts (workspace_id, id);
create index broadcasts_by_channel on broadcasts (channel_id);
create index broadcasts_active on broadcasts (workspace_id) where status in ('scheduled', 'sending') or unreported;

-- contact_id has no foreign key: a contact deleted before their turn is taken off the count when it comes.
create table broadcast_recipients (
  broadcast_id uuid not null references broadcasts on delete cascade,
  contact_id uuid not null,
  conversation_id uuid,
  message_id uuid references messages on delete cascade,
  status text not null default 'pending',
  replied boolean not null default false,
  queued_at timestamptz,
  primary key (broadcast_id, contact_id)
);
create unique index recipients_by_message on broadcast_recipients (message_id) where message_id is not null;
create index recipients_by_chat on broadcast_recipients (conversation_id, queued_at) where conversation_id is not null;
create index recipients_leaving on broadcast_recipients (broadcast_id) where status = 'queued';
create index contacts_in_order on contacts (workspace_id, id);
`;

// First migration: contacts, their chats, and what the chats hold.

export const conversationsSchema = `
create table contacts (
  id uuid primary key,
  seq bigint not null,
  workspace_id uuid not null references workspaces on delete cascade,
  name text not null,
  has_name boolean not null,
  phone text,
  handle text,
  is_group boolean not null,
  tags text[] not null,
  assignee_id uuid,
  custom jsonb not null,
  opted_in boolean not null,
  marketing_stopped boolean not null,
  marketing_changed_at timestamptz,
  created_at timestamptz not null,
  phone_key text,
  sort_name text collate "C" not null,
  search tsvector not null
);
create unique index contacts_by_phone on contacts (workspace_id, phone_key) where phone_key is not null;
create index contacts_by_name on contacts (workspace_id, sort_name, id);
create index contacts_by_assignee on contacts (assignee_id) where assignee_id is not null;
create index contacts_by_tag on contacts using gin (tags) with (fastupdate = off);
create index contacts_search on contacts using gin (search) with (gin_pending_list_limit = 256);
create index contacts_without_phone on contacts (workspace_id) where phone is null and opted_in;

-- How many contacts are alike in these columns.
create table contact_census (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  tags text[] not null,
  opted_in boolean not null,
  marketing_stopped boolean not null,
  is_group boolean not null,
  has_phone boolean not null,
  count int not null
) with (fillfactor = 50);
create index contact_census_by_workspace on contact_census (workspace_id);

create table contact_identities (
  id text collate "C" primary key,
  contact_id uuid not null references contacts on delete cascade
);
create index contact_identities_by_contact on contact_identities (contact_id);

create table conversations (
  id uuid primary key,
  seq bigint not null,
  workspace_id uuid not null,
  channel_id uuid not null references channels on delete cascade,
  contact_id uuid not null references contacts on delete cascade,
  customer_user_id text,
  customer_phone text,
  is_group boolean not null,
  status text not null,
  unread_count int not null,
  unmarked_external_id text,
  last_message_at timestamptz,
  last_inbound_at timestamptz,
  last_reply_at timestamptz,
  preview jsonb,
  assignee_id uuid,
  assignment_version int not null,
  assigned_at timestamptz,
  routed boolean not null,
  new_to_assignee boolean not null,
  needs_cover boolean not null,
  needed_cover boolean not null default false,
  shared_alert_id uuid,
  waiting_since timestamptz,
  wait_order bigint not null,
  ended_wait jsonb,
  passed_over uuid[] not null,
  held_by uuid[] not null,
  rest_until timestamptz,
  timer_moves int not null,
  timer_alerted boolean not null,
  bot_flow_id uuid,
  bot_node_id text,
  bot_state jsonb,
  queued boolean not null,
  busy_until timestamptz,
  timer_from timestamptz,
  tags text[] not null,
  unique (contact_id, channel_id)
) with (fillfactor = 85);
create index inbox on conversations (workspace_id, status, last_message_at, id) where last_message_at is not null;
create index inbox_by_assignee on conversations (assignee_id, status, last_message_at, id) where assignee_id is not null;
create index inbox_unassigned on conversations (workspace_id, status, last_message_at, id)
  where assignee_id is null and last_message_at is not null;
create index inbox_by_channel on conversations (channel_id, status, last_message_at, id);
create index inbox_unread on conversations (workspace_id, status, last_message_at, id) where unread_count > 0;
create index inbox_groups on conversations (workspace_id, status, last_message_at, id) where is_group;
create index inbox_waiting on conversations (workspace_id, status, last_message_at, id) where waiting_since is not null;
create index inbox_by_tag on conversations using gin (tags) with (gin_pending_list_limit = 128) where tags <> '{}';
create index routing_queue on conversations (channel_id, waiting_since, wait_order) where queued;
create index routing_load on conversations (assignee_id, busy_until) include (waiting_since) where busy_until is not null;
create index routing_timer on conversations (workspace_id, timer_from) where timer_from is not null;

create table messages (
  id uuid primary key,
  seq bigint not null,
  workspace_id uuid not null,
  channel_id uuid not null,
  conversation_id uuid not null references conversations on delete cascade,
  client_id uuid,
  position text collate "C" not null,
  direction text not null,
  author_id uuid,
  kind text not null,
  body text not null,
  media_url text,
  meta jsonb not null,
  external_id text collate "C",
  status text not null,
  reached text not null,
  send_at timestamptz,
  error text,
  resends int not null,
  started_at timestamptz,
  created_at timestamptz not null,
  search tsvector
);
create index messages_in_thread on messages (conversation_id, position);
create unique index messages_by_external_id on messages (external_id, channel_id) where external_id is not null;
create unique index messages_by_client_id on messages (client_id, conversation_id) where client_id is not null;
create index messages_search on messages using gin (search) with (gin_pending_list_limit = 512) where search is not null;

-- A status, edit or unsend that overtook its message. With no event: the id of an erased message, kept for good.
create table parked_events (
  id uuid primary key,
  channel_id uuid not null references channels on delete cascade,
  external_id text collate "C" not null,
  event jsonb,
  at timestamptz not null
);
create index parked_events_by_message on parked_events (external_id);
create index parked_events_by_age on parked_events (at) where event is not null;

create table media_files (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  conversation_id uuid references conversations on delete cascade,
  message_id uuid,
  kind text not null,
  mime_type text not null,
  filename text,
  size bigint,
  state text not null,
  source text,
  created_at timestamptz not null
);
create index media_files_by_conversation on media_files (conversation_id, created_at);

create table notes (
  id uuid primary key,
  seq bigint not null,
  conversation_id uuid not null references conversations on delete cascade,
  client_id uuid,
  position text collate "C" not null,
  author_id uuid,
  body text not null,
  mention_ids uuid[] not null,
  created_at timestamptz not null
);
create index notes_in_thread on notes (conversation_id, position);

create table assignments (
  id uuid primary key,
  seq bigint not null,
  workspace_id uuid not null,
  conversation_id uuid references conversations on delete cascade,
  contact_id uuid references contacts on delete cascade,
  from_member_id uuid,
  member_id uuid,
  by_id uuid,
  reason text not null,
  note text,
  explanation jsonb,
  position text collate "C" not null,
  at timestamptz not null,
  check ((conversation_id is null) <> (contact_id is null))
);
create index assignments_in_thread on assignments (conversation_id, position) where conversation_id is not null;
create index assignments_by_contact on assignments (contact_id, position) where contact_id is not null;
create index assignments_log on assignments (workspace_id, position);
create index assignments_by_reason on assignments (workspace_id, reason, position);

create table notifications (
  id uuid primary key,
  seq bigint not null,
  workspace_id uuid not null,
  kind text not null,
  member_id uuid,
  audience text,
  seen_by uuid[] not null,
  channel_id uuid,
  conversation_id uuid references conversations on delete cascade,
  message_id uuid,
  actor_id uuid,
  count int not null,
  title text not null,
  body text not null,
  follow_up text,
  assigned_at timestamptz,
  at timestamptz not null
);
create index notifications_by_chat on notifications (conversation_id) where conversation_id is not null;
create index notifications_by_member on notifications (member_id, at, id) where member_id is not null;
create index notifications_by_audience on notifications (workspace_id, at, id) where audience is not null;
create index notifications_to_follow_up on notifications (assigned_at) where follow_up = 'due';
`;

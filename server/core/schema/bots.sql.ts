// First migration: bot flows, and the bookings and payments that they make.

export const botsSchema = `
create table bot_flows (
  id uuid primary key,
  seq bigint not null,
  workspace_id uuid not null references workspaces on delete cascade,
  name text not null,
  trigger jsonb not null,
  nodes jsonb not null,
  active boolean not null
);
create index bot_flows_by_workspace on bot_flows (workspace_id, id);
create index conversations_with_bot on conversations (bot_flow_id) where bot_flow_id is not null;

create table bookings (
  id uuid primary key,
  workspace_id uuid not null,
  conversation_id uuid not null references conversations on delete cascade,
  starts_at timestamptz not null,
  ends_at timestamptz not null
);
create index bookings_by_end on bookings (workspace_id, ends_at);
create index bookings_by_conversation on bookings (conversation_id);

create table checkouts (
  workspace_id uuid primary key references workspaces on delete cascade,
  url text not null,
  secret_ref text not null
);

create table payments (
  id uuid primary key,
  workspace_id uuid not null,
  conversation_id uuid not null references conversations on delete cascade,
  amount_cents int not null,
  currency text not null,
  provider_id text,
  status text not null,
  created_at timestamptz not null
);
create index payments_by_conversation on payments (conversation_id, id);
`;

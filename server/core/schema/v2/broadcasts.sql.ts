// Second migration: broadcasts that pause, wait out an outage and keep to the daily limit.

export const broadcastPacingSchema = `
alter table broadcasts
  add column author_id uuid,
  add column name_fallback text not null default 'customer',
  add column waits_until timestamptz,
  add column step_at timestamptz,
  add column outage jsonb,
  add column allowance int not null default 0;
update broadcasts set step_at = coalesce(fed_at, started_at);

create index recipients_unsettled on broadcast_recipients (broadcast_id, status, contact_id)
  where status in ('pending', 'unconfirmed', 'failed');
create index template_messages on messages (workspace_id, greatest(created_at, send_at)) where kind = 'template';
`;

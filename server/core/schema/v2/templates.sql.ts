// A template's header, footer and buttons. Those stored without them are read again from the provider.
export const templatePartsSchema = `
alter table templates add column parts jsonb;
alter table broadcasts add column media_id uuid;
insert into jobs (workspace_id, kind, payload, run_at)
  select workspace_id, 'sync_templates', jsonb_build_object('channelId', id), created_at
  from channels where kind = 'whatsapp';
`;

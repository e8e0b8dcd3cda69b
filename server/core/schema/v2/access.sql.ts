// Second migration: sign-in limits by client, what a change of key ends, and who invited whom.

export const accessSchema = `
-- A code lasts ten minutes, so none is carried over.
drop table sign_in_codes;
create table sign_in_codes (
  email text primary key,
  seed text,
  expires_at timestamptz not null,
  attempts jsonb not null
);

alter table sessions add key_id text;
alter table checkouts add secret_lost boolean not null default false;
alter table members add invited_by uuid;
alter table workspaces add client_id uuid, add invitations int not null default 0, add invitations_since timestamptz;
create index media_files_by_workspace on media_files (workspace_id) include (size);
`;

// Second migration: which record each recent `client_id` made.

export const creationsSchema = `
create table creations (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  record_id uuid not null,
  input_digest uuid not null,
  at timestamptz not null
);
`;

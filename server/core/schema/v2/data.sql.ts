// Second migration: files that are still to be copied, and what a restore has undone.

export const dataSchema = `
create index media_files_failed on media_files (workspace_id, created_at) where state = 'failed';

-- It stays until an admin has been told.
create table restore_gaps (
  workspace_id uuid primary key references workspaces on delete cascade,
  backed_up_at timestamptz not null,
  restored_at timestamptz not null
);
`;

// Second migration: who has been reached, and what has been mailed to those who were not.

export const reachSchema = `
alter table sessions drop reached_at;
alter table notifications drop follow_up, drop assigned_at, add follow_up_at timestamptz;
create index notifications_to_follow_up on notifications (follow_up_at) where follow_up_at is not null;
delete from jobs where kind = 'mail_missed_assignments';
update members set preferences = preferences || '{"sound": true, "mail": true}';

create table member_reach (
  member_id uuid primary key references members on delete cascade,
  reached_at timestamptz,
  connected_at timestamptz,
  missed_at timestamptz,
  mailed_at timestamptz,
  test_mailed_at timestamptz,
  mail_accepted_at timestamptz,
  mail_failed_at timestamptz
) with (fillfactor = 50);

create table mailed_matters (
  conversation_id uuid references conversations on delete cascade,
  matter text,
  member_ids uuid[] not null,
  at timestamptz not null,
  primary key (conversation_id, matter)
);
`;
